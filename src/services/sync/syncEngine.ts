import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { selectMediaKeys } from '@/db/selectors/media';

import type { ApiClient } from '../api/client';
import { isNetworkError } from '../api/errors';
import type { Billing } from '../billing/billing';
import type { MediaLibrary } from '../media/mediaLibrary';
import type { ChangeSocket } from './changeSocket';
import { createRetryingJob } from './retryingJob';
import { synchronise } from './synchronise';

const POLL_INTERVAL_MS = 60_000;
/** Lets a burst of edits go out as one push. */
const PUSH_DELAY_MS = 300;

export interface SyncState {
  isSyncing: boolean;
  /** Why the last attempt failed; null after a success. */
  failure: 'offline' | 'error' | null;
  /** Failed attempts since the last success. */
  failureCount: number;
  pulledRecordCount: number;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Syncs records, images and the Entitlement without waiting for a backoff. */
  syncNow(): void;
  stop(): void;
}

interface SyncDependencies {
  database: Database;
  client: ApiClient;
  media: MediaLibrary;
  billing: Billing;
  createSocket(onChanged: (cursor: number) => void): ChangeSocket;
}

async function refreshEntitlement(database: Database, billing: Billing): Promise<void> {
  const cachedEntitlement = database.store.getState().entitlement;
  const entitlement = await billing.getEntitlement();
  // A purchase that ended during the request is newer than the response.
  if (database.store.getState().entitlement !== cachedEntitlement) return;
  await database.updateMetadata({ entitlement });
}

export function startSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { database, client, media, billing, createSocket } = dependencies;
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    failure: null,
    failureCount: 0,
    pulledRecordCount: 0,
  }));
  let isStopped = false;

  const socket = createSocket((cursor) => {
    if (cursor > database.store.getState().cursor) recordJob.runNow();
  });

  function countPulledRecords(recordCount: number): void {
    store.setState((state) => ({ pulledRecordCount: state.pulledRecordCount + recordCount }));
  }

  const recordJob = createRetryingJob(async () => {
    const previousRecordCount = store.getState().pulledRecordCount;
    store.setState({ isSyncing: true });
    try {
      await synchronise(database, client, countPulledRecords);
    } catch (error) {
      store.setState((state) => ({
        isSyncing: false,
        failure: isNetworkError(error) ? 'offline' : 'error',
        failureCount: state.failureCount + 1,
      }));
      throw error;
    }
    store.setState({ isSyncing: false, failure: null, failureCount: 0 });
    // The socket gives up after a refused token, and this sync has just proved the current one.
    if (!isStopped) socket.connect();
    if (store.getState().pulledRecordCount > previousRecordCount) downloadJob.runNow();
  });
  const uploadJob = createRetryingJob(media.uploadPending);
  const downloadJob = createRetryingJob(() =>
    media.downloadMissing(selectMediaKeys(database.getTables())),
  );
  const entitlementJob = createRetryingJob(() => refreshEntitlement(database, billing));
  const jobs = [entitlementJob, recordJob, uploadJob, downloadJob];

  const syncNow = () => jobs.forEach((job) => job.runNow());
  const pollInterval = setInterval(syncNow, POLL_INTERVAL_MS);
  const unsubscribeFromWrites = database.store.subscribe(({ pendingWriteCount }) => {
    if (pendingWriteCount > 0) recordJob.schedule(PUSH_DELAY_MS);
  });
  const unsubscribeFromUploads = media.store.subscribe(() => uploadJob.schedule(PUSH_DELAY_MS));

  function stop(): void {
    isStopped = true;
    clearInterval(pollInterval);
    unsubscribeFromWrites();
    unsubscribeFromUploads();
    jobs.forEach((job) => job.stop());
    socket.disconnect();
  }

  syncNow();
  return { store, syncNow, stop };
}
