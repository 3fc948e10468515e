import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { getRecordKey } from '@/core/records';
import type { Database } from '@/db/database';
import { selectLedgers } from '@/db/selectors/stock';
import { selectTimerRuns } from '@/db/selectors/timer';
import { buildStaleCheckboxResets } from '@/db/shoppingCheckboxes';
import type { Tables } from '@/db/tables';
import { createPublicClient } from '@/services/api/client';
import { synchronise } from '@/services/sync/synchronise';

import { createSessionClient, signInTestUser } from '../../dev/testUsers';
import { createTestDatabase } from '../factories';
import { startApiServer } from './apiServer';
import type { Device, WriteLogEntry } from './device';
import { runSimulation } from './runSimulation';
import { COLOUR_IDS } from './userActions';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);

let server: Awaited<ReturnType<typeof startApiServer>>;

beforeAll(async () => {
  server = await startApiServer();
});
afterAll(() => server.stopServer());

async function expectConvergence({ database, storage }: Device, expectedTables: Tables) {
  const { tables, pendingWriteCount, rejections } = database.store.getState();
  expect(pendingWriteCount).toBe(0);
  expect(rejections.filter(({ cause }) => cause !== 'superseded')).toEqual([]);
  expect(tables).toEqual(expectedTables);
  expect((await createTestDatabase({ storage })).getTables()).toEqual(expectedTables);
}

/** An unacknowledged action may be lost in a kill, but only as a whole. */
function expectEachStockChangeOnce(tables: Tables, writeLog: WriteLogEntry[]) {
  const expectedChanges = writeLog.flatMap(({ records, isAcknowledged }) => {
    const changes = records.filter(({ type }) => type === 'stockChange');
    return isAcknowledged || changes.some(({ id }) => tables.stockChange.has(id)) ? changes : [];
  });
  expect(tables.stockChange).toEqual(new Map(expectedChanges.map(({ id, data }) => [id, data])));
}

function expectLatestWritesStored(serverCopy: Database, writeLog: WriteLogEntry[]) {
  const storedTimes = new Map(
    serverCopy.getAllRecords().map((record) => [getRecordKey(record), record.updatedAt]),
  );
  const lostRecords = writeLog
    .flatMap(({ records, isAcknowledged }) => (isAcknowledged ? records : []))
    .filter((record) => record.updatedAt > (storedTimes.get(getRecordKey(record)) ?? ''));
  expect(lostRecords).toEqual([]);
}

function expectConsistentLedger(tables: Tables, colourId: string) {
  const ledger = selectLedgers(tables).get(colourId) ?? [];
  const deductions = ledger
    .filter(({ change }) => change.reason === 'projectComplete')
    .map(({ change }) => [change.projectId, -change.delta]);
  const expectedDeductions = [...tables.completion.values()]
    .filter(({ deductsStock, actualUsage }) => deductsStock && colourId in actualUsage)
    .map(({ projectId, actualUsage }) => [projectId, actualUsage[colourId]]);
  expect(deductions.sort()).toEqual(expectedDeductions.sort());
  expect(ledger.filter(({ countAfter }) => countAfter < 0)).toEqual([]);
}

function expectNoTimerOverlap(tables: Tables) {
  const runs = selectTimerRuns(tables);
  const overlappingRuns = runs
    .slice(0, -1)
    .filter(({ stoppedAt }, index) => stoppedAt === null || stoppedAt > runs[index + 1].startedAt);
  expect(overlappingRuns).toEqual([]);
}

test.each(range(1, SEED_COUNT + 1))('three devices converge with seed %i', async (seed) => {
  const publicClient = createPublicClient(server.url);
  const session = await signInTestUser(publicClient, `${randomUUID()}@example.com`);
  const client = createSessionClient(publicClient, session);

  const { devices, writeLog } = await runSimulation(seed, client);

  const serverCopy = await createTestDatabase();
  await synchronise(serverCopy, client);
  const tables = serverCopy.getTables();
  for (const device of devices) await expectConvergence(device, tables);
  expectEachStockChangeOnce(tables, writeLog);
  expectLatestWritesStored(serverCopy, writeLog);
  for (const colourId of COLOUR_IDS) expectConsistentLedger(tables, colourId);
  expectNoTimerOverlap(tables);
  expect(buildStaleCheckboxResets(tables)).toEqual([]);
});
