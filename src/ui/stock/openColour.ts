import { router } from 'expo-router';

export function openColour(colourId: string): void {
  router.push(`/colour/${colourId}`);
}
