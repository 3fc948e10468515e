import { getRecordKey, type StoredRecord, type SyncRecord } from '@/core/records';

import { loadReceivedRecords } from './receivedRecords';
import { createRejection, SUPERSEDED, type PushOutcome, type Rejection } from './rejections';
import type { AccountStorage } from './storage';
import { loadWriteQueue, type QueueEntry, type WriteQueue } from './writeQueue';

/** The device's copy of the records: those received, with unsent and rejected ones over them. */
interface Replica {
  queue: WriteQueue;
  /** Returns the version that the user sees, which may be a tombstone. */
  getRecord(recordKey: string): SyncRecord | undefined;
  getAllRecords(): SyncRecord[];
  getRejections(): Rejection[];
  removeRejection(recordKey: string): Promise<void>;
  savePulledRecords(records: readonly StoredRecord[]): Promise<void>;
  savePushOutcomes(entries: readonly QueueEntry[], outcomes: readonly PushOutcome[]): Promise<void>;
}

/** Decides as the server will: on equal times, the version that it already has stays. */
function selectLatest(base?: SyncRecord, overlay?: SyncRecord): SyncRecord | undefined {
  return overlay && (!base || overlay.updatedAt > base.updatedAt) ? overlay : base;
}

function getStoredRecords(outcome: PushOutcome): StoredRecord[] {
  if (outcome.status === 'rejected') return [];
  if (outcome.status === 'superseded') return [outcome.storedRecord];
  // Keeping the sent `data` object spares selectors and screens a recomputation.
  return [{ ...outcome.sentRecord, revision: outcome.storedRecord.revision }];
}

export async function loadReplica(storage: AccountStorage): Promise<Replica> {
  const rejectionCollection = storage.getCollection<Rejection>('rejections');
  const [received, queue, rejections] = await Promise.all([
    loadReceivedRecords(storage),
    loadWriteQueue(storage),
    rejectionCollection.readAll(),
  ]);

  function getRecord(recordKey: string): SyncRecord | undefined {
    const unsentRecord = queue.get(recordKey) ?? rejections.get(recordKey)?.record;
    return selectLatest(received.get(recordKey), unsentRecord);
  }

  function getAllRecords(): SyncRecord[] {
    const unsentKeys = new Set([...queue.getAll().map(getRecordKey), ...rejections.keys()]);
    if (unsentKeys.size === 0) return received.getAll();
    return [
      ...received.getAll().filter((record) => !unsentKeys.has(getRecordKey(record))),
      ...[...unsentKeys].flatMap((recordKey) => getRecord(recordKey) ?? []),
    ];
  }

  async function removeRejection(recordKey: string): Promise<void> {
    await rejectionCollection.remove(recordKey);
    rejections.delete(recordKey);
  }

  async function updateRejection(outcome: PushOutcome): Promise<void> {
    const recordKey = getRecordKey(outcome.sentRecord);
    const hasLaterWrite = queue.get(recordKey) !== outcome.sentRecord;
    if (hasLaterWrite) return;
    const rejection = createRejection(outcome);
    const previousCause = rejections.get(recordKey)?.cause;
    if (rejection) {
      await rejectionCollection.write(recordKey, rejection);
      rejections.set(recordKey, rejection);
    } else if (previousCause !== undefined && previousCause !== SUPERSEDED) {
      await removeRejection(recordKey);
    }
  }

  async function savePulledRecords(records: readonly StoredRecord[]): Promise<void> {
    // A queued edit that a pulled version hides is listed now: the next edit would replace it unsent.
    for (const storedRecord of records) {
      const sentRecord = queue.get(getRecordKey(storedRecord));
      if (sentRecord && selectLatest(storedRecord, sentRecord) === storedRecord) {
        await updateRejection({ status: 'superseded', sentRecord, storedRecord });
      }
    }
    await received.save(records);
  }

  return {
    queue,
    getRecord,
    getAllRecords,
    getRejections: () => [...rejections.values()],
    removeRejection,
    savePulledRecords,
    async savePushOutcomes(entries, outcomes) {
      await received.save(outcomes.flatMap(getStoredRecords));
      for (const outcome of outcomes) await updateRejection(outcome);
      await queue.remove(entries);
    },
  };
}
