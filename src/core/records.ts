import type { components } from '@/generated/api';

export type ApiSchemas = components['schemas'];

export type SyncRecord = ApiSchemas['PushRequest']['records'][number];
export type RecordType = SyncRecord['type'];
export type RecordData<Type extends RecordType> = NonNullable<
  Extract<SyncRecord, { type: Type }>['data']
>;
/** A record as the server returns it. */
export type StoredRecord = SyncRecord & { revision: number };

export type ColourData = RecordData<'colour'>;
export type StockItemData = RecordData<'stockItem'>;
export type StockChangeData = RecordData<'stockChange'>;
export type ProjectData = RecordData<'project'>;
export type CompletionData = RecordData<'completion'>;
export type TimerRunData = RecordData<'timerRun'>;
export type PatternData = RecordData<'pattern'>;
export type PatternProgressData = RecordData<'patternProgress'>;
export type PlacedRowData = RecordData<'placedRow'>;
export type SwapData = RecordData<'swap'>;
export type SettingsData = RecordData<'settings'>;

export function getRecordKey({ type, id }: Pick<SyncRecord, 'type' | 'id'>): string {
  return `${type}/${id}`;
}
