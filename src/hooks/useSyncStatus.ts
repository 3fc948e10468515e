import { useStore } from 'zustand';

import { useAccount } from '@/providers/accountContext';
import type { Upload, UploadRefusal } from '@/services/media/mediaLibrary';

import { useDatabaseState } from './useDatabase';
import { useSyncState } from './useSyncState';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'error' | 'needsReview';
export type RefusedUpload = Upload & { refusal: UploadRefusal };

/** The state of records and uploads together. */
export function useSyncStatus() {
  const failure = useSyncState((state) => state.failure);
  const pendingWriteCount = useDatabaseState((state) => state.pendingWriteCount);
  const rejections = useDatabaseState((state) => state.rejections);
  const uploads = useStore(useAccount().media.store, (state) => state.uploads);
  const refusedUploads = uploads.filter(
    (upload): upload is RefusedUpload => upload.refusal !== null,
  );
  const pendingUploadCount = uploads.length - refusedUploads.length;
  const problems = [...rejections, ...refusedUploads];

  function getStatus(): SyncStatus {
    if (problems.length > 0) return 'needsReview';
    return failure ?? (pendingWriteCount + pendingUploadCount > 0 ? 'syncing' : 'synced');
  }

  return { status: getStatus(), pendingWriteCount, pendingUploadCount, problems };
}
