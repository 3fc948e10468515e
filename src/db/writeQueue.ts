import { getRecordKey, type SyncRecord } from '@/core/records';

import type { AccountStorage } from './storage';

// Bounds of one entry and of one push. 1 MB uploads within the request timeout on a slow network.
const MAX_RECORD_COUNT = 1000;
const MAX_BYTE_COUNT = 1_000_000;

/** The records of one user action, stored under one key so that a kill leaves all or none. */
export interface QueueEntry {
  sequence: number;
  records: SyncRecord[];
  wasSent: boolean;
  isPersisted: boolean;
}

export interface WriteQueue {
  /** Returns the latest queued version of a record. */
  get(recordKey: string): SyncRecord | undefined;
  getAll(): SyncRecord[];
  getEntryCount(): number;
  enqueue(records: readonly SyncRecord[]): void;
  /** Stores the entries that are only in memory, in order. */
  persist(): Promise<void>;
  /** Returns the oldest entries that fit in one push and marks them as sent. */
  takeBatch(): QueueEntry[];
  remove(entries: readonly QueueEntry[]): Promise<void>;
}

/** Yields consecutive groups of `items` within the bounds. An oversized item is its own group. */
function* splitIntoGroups<Item>(
  items: readonly Item[],
  getRecords: (item: Item) => SyncRecord[],
): Generator<Item[], undefined> {
  let group: Item[] = [];
  let recordCount = 0;
  let byteCount = 0;
  for (const item of items) {
    const records = getRecords(item);
    const itemByteCount = new TextEncoder().encode(JSON.stringify(records)).length;
    recordCount += records.length;
    byteCount += itemByteCount;
    if (group.length > 0 && (recordCount > MAX_RECORD_COUNT || byteCount > MAX_BYTE_COUNT)) {
      yield group;
      group = [];
      recordCount = records.length;
      byteCount = itemByteCount;
    }
    group.push(item);
  }
  if (group.length > 0) yield group;
}

function canReplaceEntry(entry: QueueEntry, records: readonly SyncRecord[]): boolean {
  return (
    !entry.wasSent &&
    entry.records.length === records.length &&
    entry.records.every((record, index) => getRecordKey(record) === getRecordKey(records[index]))
  );
}

export async function loadWriteQueue(storage: AccountStorage): Promise<WriteQueue> {
  const collection = storage.getCollection<SyncRecord[]>('queue');
  const entries: QueueEntry[] = [];
  const latestRecords = new Map<string, SyncRecord>();
  let lastSequence = 0;

  function appendEntry(entry: QueueEntry): void {
    entries.push(entry);
    lastSequence = entry.sequence;
    for (const record of entry.records) latestRecords.set(getRecordKey(record), record);
  }

  function enqueue(allRecords: readonly SyncRecord[]): void {
    for (const records of splitIntoGroups(allRecords, (record) => [record])) {
      const lastEntry = entries.at(-1);
      const replacesLastEntry = lastEntry !== undefined && canReplaceEntry(lastEntry, records);
      if (replacesLastEntry) entries.pop();
      const sequence = replacesLastEntry ? lastEntry.sequence : lastSequence + 1;
      appendEntry({ sequence, records, wasSent: false, isPersisted: false });
    }
  }

  async function persist(): Promise<void> {
    for (const entry of entries.filter(({ isPersisted }) => !isPersisted)) {
      await collection.write(String(entry.sequence), entry.records);
      entry.isPersisted = true;
    }
  }

  function takeBatch(): QueueEntry[] {
    const batch = splitIntoGroups(entries, (entry) => entry.records).next().value ?? [];
    for (const entry of batch) entry.wasSent = true;
    return batch;
  }

  async function remove(removedEntries: readonly QueueEntry[]): Promise<void> {
    for (const entry of removedEntries.filter((candidate) => entries.includes(candidate))) {
      await collection.remove(String(entry.sequence));
      entries.splice(entries.indexOf(entry), 1);
      for (const record of entry.records) {
        const recordKey = getRecordKey(record);
        if (latestRecords.get(recordKey) === record) latestRecords.delete(recordKey);
      }
    }
  }

  // An entry from an earlier launch may have reached the server, so it counts as sent.
  [...(await collection.readAll())]
    .map(([name, records]) => ({
      sequence: Number(name),
      records,
      wasSent: true,
      isPersisted: true,
    }))
    .sort((first, second) => first.sequence - second.sequence)
    .forEach(appendEntry);

  return {
    get: (recordKey) => latestRecords.get(recordKey),
    getAll: () => [...latestRecords.values()],
    getEntryCount: () => entries.length,
    enqueue,
    persist,
    takeBatch,
    remove,
  };
}
