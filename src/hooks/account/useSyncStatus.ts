import { useStore } from 'zustand';

import { useAccount } from '@/providers/accountContext';
import type { Upload, UploadRefusal } from '@/services/media/mediaLibrary';

import { useDatabaseState } from '../useDatabase';
import { useSyncState } from './useSyncState';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'error' | 'needsReview';
export type RefusedUpload = Upload & { refusal: UploadRefusal };

function isRefusedUpload(upload: Upload): upload is RefusedUpload {
  return upload.refusal !== null;
}

/** What did not sync and waits for the user's decision. */
export function useSyncProblems() {
  const rejections = useDatabaseState((state) => state.rejections);
  const uploads = useStore(useAccount().media.store, (state) => state.uploads);
  return [...rejections, ...uploads.filter(isRefusedUpload)];
}

/** The state of records and uploads together. It changes with every write. */
export function useSyncStatus() {
  const failure = useSyncState((state) => state.failure);
  const pendingWriteCount = useDatabaseState((state) => state.pendingWriteCount);
  const pendingUploadCount = useStore(
    useAccount().media.store,
    ({ uploads }) => uploads.filter((upload) => !isRefusedUpload(upload)).length,
  );
  const problems = useSyncProblems();

  function getStatus(): SyncStatus {
    if (problems.length > 0) return 'needsReview';
    return failure ?? (pendingWriteCount + pendingUploadCount > 0 ? 'syncing' : 'synced');
  }

  return { status: getStatus(), pendingWriteCount, pendingUploadCount, problems };
}
