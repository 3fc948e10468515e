import { Mutex } from 'es-toolkit';
import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '@/core/entitlement';
import { getRecordKey, type RecordType, type StoredRecord, type SyncRecord } from '@/core/records';
import { getTimestampAfter } from '@/core/timestamps';

import { migrateStore } from './migrations';
import { SUPERSEDED, type PushOutcome, type Rejection } from './rejections';
import { loadReplica } from './replica';
import { buildStaleCheckboxResets } from './shoppingCheckboxes';
import type { AccountStorage } from './storage';
import { applyRecords, EMPTY_TABLES, type RecordChange, type Tables } from './tables';

/** Values that belong to this device and are not synced. */
interface Metadata {
  /** Every revision up to this one has been received. */
  cursor: number;
  /** Null until the first pull has ended. */
  lastSyncedAt: string | null;
  entitlement: Entitlement;
  /** View state by name, such as a list's sort order. */
  preferences: Record<string, unknown>;
}

export interface DatabaseState extends Metadata {
  tables: Tables;
  pendingWriteCount: number;
  rejections: readonly Rejection[];
  /** Some writes are only in memory. `flush` tries to store them again. */
  hasStorageError: boolean;
}

interface PushBatch {
  records: SyncRecord[];
  /** Stores the server's answer to each of `records` and removes them from the queue. */
  complete(outcomes: readonly PushOutcome[]): Promise<void>;
}

interface DatabaseDependencies {
  storage: AccountStorage;
  createId(): string;
  getNow(): Date;
}

export interface Database extends Pick<DatabaseDependencies, 'createId' | 'getNow'> {
  store: StoreApi<DatabaseState>;
  getTables(): Tables;
  /** Returns the record, even if it is a tombstone. */
  getRecord(type: RecordType, id: string): SyncRecord | undefined;
  /** Returns every record, tombstones included. */
  getAllRecords(): SyncRecord[];
  /**
   * Applies one user action at once, then stores it as one queue entry. Shopping items that the
   * action takes off the list are unchecked in a second entry.
   */
  write(changes: readonly RecordChange[]): void;
  /** Applies and stores exactly `records`, each with its own `updatedAt`. */
  writeRecords(records: readonly SyncRecord[]): void;
  /** Resolves when all writes are stored or `hasStorageError` is set. */
  flush(): Promise<void>;
  updateMetadata(values: Partial<Metadata>): Promise<void>;
  takePushBatch(): PushBatch | null;
  savePulledRecords(records: readonly StoredRecord[]): Promise<void>;
  retryRejection(rejection: Rejection): Promise<void>;
  discardRejection(rejection: Rejection): Promise<void>;
}

const INITIAL_METADATA: Metadata = {
  cursor: 0,
  lastSyncedAt: null,
  entitlement: FREE_ENTITLEMENT,
  preferences: {},
};

export async function openDatabase(dependencies: DatabaseDependencies): Promise<Database> {
  const { storage, createId, getNow } = dependencies;
  await migrateStore(storage);
  const metadataCollection = storage.getCollection<unknown>('metadata');
  const [replica, metadata] = await Promise.all([
    loadReplica(storage),
    metadataCollection.readAll(),
  ]);
  const storageMutex = new Mutex();
  const store = createStore<DatabaseState>(() => ({
    ...INITIAL_METADATA,
    ...Object.fromEntries(metadata),
    tables: applyRecords(EMPTY_TABLES, replica.getAllRecords()),
    pendingWriteCount: replica.queue.getEntryCount(),
    rejections: replica.getRejections(),
    hasStorageError: false,
  }));

  const getRecord = (type: RecordType, id: string) => replica.getRecord(getRecordKey({ type, id }));

  function publishRecords(affectedRecords: readonly SyncRecord[]): void {
    const currentRecords = affectedRecords.map(
      (record) => getRecord(record.type, record.id) ?? { ...record, data: null },
    );
    const rejections = replica.getRejections();
    store.setState((state) => ({
      tables: applyRecords(state.tables, currentRecords),
      pendingWriteCount: replica.queue.getEntryCount(),
      rejections: shallow(state.rejections, rejections) ? state.rejections : rejections,
    }));
  }

  /** Runs storage operations one at a time, and publishes even the part of one that failed. */
  async function updateStorage(
    operation: () => Promise<unknown>,
    affectedRecords: readonly SyncRecord[] = [],
  ): Promise<void> {
    await storageMutex.acquire();
    try {
      await operation();
    } finally {
      storageMutex.release();
      if (affectedRecords.length > 0) publishRecords(affectedRecords);
    }
  }

  function flush(): Promise<void> {
    return updateStorage(replica.queue.persist).then(
      () => store.setState({ hasStorageError: false }),
      () => store.setState({ hasStorageError: true }),
    );
  }

  function writeRecords(records: readonly SyncRecord[]): void {
    if (records.length === 0) return;
    replica.queue.enqueue(records);
    publishRecords(records);
    void flush();
  }

  function createRecord({ type, id, data }: RecordChange): SyncRecord {
    const updatedAt = getTimestampAfter(getNow(), [getRecord(type, id)?.updatedAt]);
    return { type, id, updatedAt, deleted: data === null, data } as SyncRecord;
  }

  function write(changes: readonly RecordChange[]): void {
    writeRecords(changes.map(createRecord));
    writeRecords(buildStaleCheckboxResets(store.getState().tables).map(createRecord));
  }

  function updateMetadata(values: Partial<Metadata>): Promise<void> {
    store.setState(values);
    return updateStorage(async () => {
      for (const [name, value] of Object.entries(values))
        await metadataCollection.write(name, value);
    });
  }

  function takePushBatch(): PushBatch | null {
    const entries = replica.queue.takeBatch();
    if (entries.length === 0) return null;
    const allVersions = entries.flatMap((entry) => entry.records);
    const latestVersions = new Map(allVersions.map((record) => [getRecordKey(record), record]));
    const records = [...latestVersions.values()];
    return {
      records,
      complete: (outcomes) =>
        updateStorage(() => replica.savePushOutcomes(entries, outcomes), records),
    };
  }

  function discardRejection({ record }: Rejection): Promise<void> {
    return updateStorage(() => replica.removeRejection(getRecordKey(record)), [record]);
  }

  function retryRejection({ record, cause }: Rejection): Promise<void> {
    const recordKey = getRecordKey(record);
    // A refused version stays visible, so a queued write was made on top of it and includes it.
    const isAlreadyQueued = cause !== SUPERSEDED && replica.queue.get(recordKey) !== undefined;
    if (!isAlreadyQueued) writeRecords([createRecord(record)]);
    // One operation, so that the removal cannot hit a new rejection of the retried write.
    return updateStorage(async () => {
      await replica.queue.persist();
      await replica.removeRejection(recordKey);
    }, [record]);
  }

  return {
    store,
    createId,
    getNow,
    getTables: () => store.getState().tables,
    getRecord,
    getAllRecords: replica.getAllRecords,
    write,
    writeRecords,
    flush,
    updateMetadata,
    takePushBatch,
    savePulledRecords: (records) =>
      updateStorage(() => replica.savePulledRecords(records), records),
    retryRejection,
    discardRejection,
  };
}
