import type { Database } from '@/db/database';

import type { FileService } from '../device/types';
import type { MediaLibrary } from '../media/mediaLibrary';

/** The dependencies of one operation that writes or reads a package or an export. */
export interface TransferContext {
  database: Database;
  files: FileService;
  media: MediaLibrary;
  computeSha256(bytes: Uint8Array): Promise<string>;
  /** Awaited between steps, so it can let the screen render, or reject to cancel. */
  reportProgress(fraction: number): Promise<void>;
}

/** Returns the function to await after each of `stepCount` steps. */
export function createStepCounter(context: TransferContext, stepCount: number) {
  let completedCount = 0;
  return (increment = 1) => context.reportProgress((completedCount += increment) / stepCount);
}

/** Downloads the images that are not on this device, and returns the keys of those that failed. */
export async function findUnavailableImages(
  context: TransferContext,
  imageKeys: readonly string[],
): Promise<string[]> {
  const completeStep = createStepCounter(context, imageKeys.length);
  const unavailableKeys: string[] = [];
  for (const key of imageKeys) {
    await context.media.getUri(key).catch(() => unavailableKeys.push(key));
    await completeStep();
  }
  return unavailableKeys;
}
