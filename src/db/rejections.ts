import { isEqual } from 'es-toolkit';

import type { RecordType, StoredRecord, SyncRecord } from '@/core/records';

/** The server's answer to one pushed record. */
export type PushOutcome =
  | { status: 'applied' | 'superseded'; sentRecord: SyncRecord; storedRecord: StoredRecord }
  | { status: 'rejected'; sentRecord: SyncRecord; errorCode: string };

/** A local write that the server did not store, kept until the user retries or discards it. */
export interface Rejection {
  record: SyncRecord;
  /** `SUPERSEDED`, or the server's error code. */
  cause: string;
}

export const SUPERSEDED = 'superseded';

/** Records that hold work which the user could not easily redo after losing to a newer write. */
const RESTORABLE_TYPES: readonly RecordType[] = ['projectNotes', 'pattern'];

export function createRejection(outcome: PushOutcome): Rejection | null {
  const record = outcome.sentRecord;
  if (outcome.status === 'rejected') return { record, cause: outcome.errorCode };
  const isRestorable =
    outcome.status === 'superseded' &&
    RESTORABLE_TYPES.includes(record.type) &&
    !record.deleted &&
    !isEqual(record.data, outcome.storedRecord.data);
  return isRestorable ? { record, cause: SUPERSEDED } : null;
}
