import type { RecordData, RecordType, SyncRecord } from '@/core/records';

/** The data of every record that is not deleted, by type and id. A changed table is a new Map. */
export type Tables = { readonly [Type in RecordType]: ReadonlyMap<string, RecordData<Type>> };

/** New data for one record; null deletes it. */
export type RecordChange = {
  [Type in RecordType]: { type: Type; id: string; data: RecordData<Type> | null };
}[RecordType];

export const EMPTY_TABLES: Tables = {
  colour: new Map(),
  stockItem: new Map(),
  stockChange: new Map(),
  project: new Map(),
  projectNotes: new Map(),
  completion: new Map(),
  timerRun: new Map(),
  pattern: new Map(),
  patternProgress: new Map(),
  placedRow: new Map(),
  swap: new Map(),
  shoppingItem: new Map(),
  recognitionUsage: new Map(),
  settings: new Map(),
};

export function buildRecordDeletion({ type, id }: RecordChange): RecordChange {
  return { type, id, data: null };
}

export function applyRecords(
  tables: Tables,
  records: readonly (RecordChange | SyncRecord)[],
): Tables {
  const changedTables = new Map<RecordType, Map<string, unknown>>();
  for (const { type, id, data } of records) {
    const table: ReadonlyMap<string, unknown> | undefined = changedTables.get(type) ?? tables[type];
    // A newer release on another device may write types that this one has no table for.
    if (!table || (table.get(id) ?? null) === data) continue;
    const changedTable = changedTables.get(type) ?? new Map(table);
    changedTables.set(type, changedTable);
    if (data === null) changedTable.delete(id);
    else changedTable.set(id, data);
  }
  return changedTables.size === 0 ? tables : { ...tables, ...Object.fromEntries(changedTables) };
}
