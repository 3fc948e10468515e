import { router } from 'expo-router';

import type { Project } from '@/core/project';

/** Closes the current screen. One that a link opened has no history, so the tabs replace it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openColour(colourId: string): void {
  router.push(`/colour/${colourId}`);
}

/** Opens the project's pattern, or its colour list if it has none. */
export function openDesign({ id, patternId }: Project): void {
  router.push(`/project/${id}/${patternId === null ? 'colour-list' : 'pattern'}`);
}
