import { router } from 'expo-router';

/** Closes the current screen. One that a link opened has no history, so the tabs replace it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openColour(colourId: string): void {
  router.push(`/colour/${colourId}`);
}
