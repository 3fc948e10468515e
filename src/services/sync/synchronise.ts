import { reconcileRecords } from '@/actions/reconciliation';
import type { ApiSchemas, StoredRecord, SyncRecord } from '@/core/records';
import type { Database } from '@/db/database';
import type { PushOutcome } from '@/db/rejections';

import type { ApiClient } from '../api/client';
import { getResponseStatus } from '../api/errors';

/** Statuses that blame the request body, so that sending it again cannot succeed. */
const INVALID_BODY_STATUSES = [400, 413, 422];

async function pushRecords(client: ApiClient, records: SyncRecord[]): Promise<PushOutcome[]> {
  try {
    const response = await client.post<ApiSchemas['PushResponse']>('/sync/push', { records });
    return records.map((sentRecord, index) => {
      const { status, record, error } = response.data.results[index];
      return status === 'rejected'
        ? { status, sentRecord, errorCode: error?.code ?? 'invalidData' }
        : { status, sentRecord, storedRecord: record as StoredRecord };
    });
  } catch (error) {
    const responseStatus = getResponseStatus(error) ?? 0;
    if (!INVALID_BODY_STATUSES.includes(responseStatus)) throw error;
    if (records.length > 1) return pushHalves(client, records);
    const errorCode = responseStatus === 413 ? 'payloadTooLarge' : 'invalidData';
    return [{ status: 'rejected', sentRecord: records[0], errorCode }];
  }
}

/** Bisects a refused push, so that only a record that is refused on its own is rejected. */
async function pushHalves(client: ApiClient, records: SyncRecord[]): Promise<PushOutcome[]> {
  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...(await pushRecords(client, records.slice(0, middleIndex))),
    ...(await pushRecords(client, records.slice(middleIndex))),
  ];
}

/** Moves the cursor over revisions that the push returned, so the pull does not fetch them again. */
async function advanceCursor(database: Database, outcomes: readonly PushOutcome[]): Promise<void> {
  const revisions = new Set(
    outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? [] : outcome.storedRecord.revision,
    ),
  );
  let { cursor } = database.store.getState();
  while (revisions.has(cursor + 1)) cursor++;
  await database.updateMetadata({ cursor });
}

async function pushQueue(database: Database, client: ApiClient): Promise<void> {
  for (let batch = database.takePushBatch(); batch; batch = database.takePushBatch()) {
    const outcomes = await pushRecords(client, batch.records);
    await batch.complete(outcomes);
    await advanceCursor(database, outcomes);
  }
}

/** Pushes the write queue in order, pulls every page after the cursor, and reconciles. */
export async function synchronise(
  database: Database,
  client: ApiClient,
  onRecordsPulled?: (recordCount: number) => void,
): Promise<void> {
  // Retries a failed storage write. If it fails again, the push still saves the records.
  await database.flush();
  const previousTables = database.getTables();
  await pushQueue(database, client);
  let hasMore = true;
  while (hasMore) {
    const params = { since: database.store.getState().cursor };
    const page = (await client.get<ApiSchemas['PullResponse']>('/sync/pull', { params })).data;
    await database.savePulledRecords(page.records as StoredRecord[]);
    await database.updateMetadata({ cursor: page.cursor });
    onRecordsPulled?.(page.records.length);
    hasMore = page.hasMore;
  }
  reconcileRecords(database, previousTables);
  await database.updateMetadata({ lastSyncedAt: database.getNow().toISOString() });
}
