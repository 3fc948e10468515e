import { groupBy } from 'es-toolkit';

import { getRecordKey, type StoredRecord } from '@/core/records';

import type { AccountStorage } from './storage';

// Together these keep a segment under Android's 2 MB limit on one value, at 3 bytes a character.
const REVISIONS_PER_SEGMENT = 256;
const MAX_SHARED_RECORD_LENGTH = 2048;

/** The latest version of each record that the server has sent, tombstones included. */
interface ReceivedRecords {
  get(recordKey: string): StoredRecord | undefined;
  getAll(): StoredRecord[];
  /** Stores the records whose revision is new. Calls must not overlap. */
  save(records: readonly StoredRecord[]): Promise<void>;
}

/** Grouping by revision lets a pull append segments instead of rewriting all of them each page. */
function getSegmentName(record: StoredRecord): string {
  return JSON.stringify(record).length > MAX_SHARED_RECORD_LENGTH
    ? `single-${record.revision}`
    : `shared-${Math.floor(record.revision / REVISIONS_PER_SEGMENT)}`;
}

export async function loadReceivedRecords(storage: AccountStorage): Promise<ReceivedRecords> {
  const collection = storage.getCollection<StoredRecord[]>('records');
  const segments = await collection.readAll();
  const latestRecords = new Map<string, StoredRecord>();
  /** Segments that hold an outdated version, which a kill or a failed write can leave behind. */
  const outdatedSegmentNames = new Set<string>();

  function isNewer(record: StoredRecord, recordKey = getRecordKey(record)): boolean {
    return record.revision > (latestRecords.get(recordKey)?.revision ?? 0);
  }

  function indexRecords(records: readonly StoredRecord[]): void {
    for (const record of records) {
      const recordKey = getRecordKey(record);
      const knownRecord = latestRecords.get(recordKey);
      const isLatest = isNewer(record, recordKey);
      if (isLatest) latestRecords.set(recordKey, record);
      if (knownRecord) outdatedSegmentNames.add(getSegmentName(isLatest ? knownRecord : record));
    }
  }

  /** Writes the segment without its outdated records and with `addedRecords`. */
  async function rewriteSegment(name: string, addedRecords: StoredRecord[]): Promise<void> {
    const currentRecords = (segments.get(name) ?? []).filter(
      (record) => latestRecords.get(getRecordKey(record)) === record,
    );
    const records = [...currentRecords, ...addedRecords];
    await (records.length > 0 ? collection.write(name, records) : collection.remove(name));
    segments.set(name, records);
    outdatedSegmentNames.delete(name);
  }

  async function save(records: readonly StoredRecord[]): Promise<void> {
    const newRecords = records.filter((record) => isNewer(record));
    // Each new version is stored before its old one is removed, so a kill leaves at least one.
    for (const [name, addedRecords] of Object.entries(groupBy(newRecords, getSegmentName))) {
      await rewriteSegment(name, addedRecords);
      indexRecords(addedRecords);
    }
    for (const name of outdatedSegmentNames) await rewriteSegment(name, []);
  }

  segments.forEach((records) => indexRecords(records));
  return {
    get: (recordKey) => latestRecords.get(recordKey),
    getAll: () => [...latestRecords.values()],
    save,
  };
}
