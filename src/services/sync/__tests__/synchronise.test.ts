import { noop, range } from 'es-toolkit';

import { selectStockCounts } from '@/db/selectors/stock';
import { addTestStock, createTestUsage } from '@test/factories';
import { holdNextResponse, throwNetworkError } from '@test/fakeApi';
import { createTestDevice, readNotes, writeNotes } from '@test/testDevice';

test('sums the stock changes that two devices made offline', async () => {
  const first = await createTestDevice();
  const second = await createTestDevice({ api: first.api });
  addTestStock(first.database, { A1: 100 });
  addTestStock(second.database, { A1: 50 });

  for (const device of [first, second, first]) await device.syncRecords();

  expect(selectStockCounts(first.database.getTables())).toEqual(createTestUsage({ A1: 150 }));
  expect(second.database.getTables()).toEqual(first.database.getTables());
});

test('stores a change once when the response to its push is lost', async () => {
  const { api, database, syncRecords } = await createTestDevice();
  addTestStock(database, { A1: 100 });
  api.overrides['/sync/push'] = (handleRequest) => handleRequest().then(throwNetworkError);
  await expect(syncRecords()).rejects.toThrow();
  api.overrides = {};

  await syncRecords();

  expect(database.store.getState()).toMatchObject({ pendingWriteCount: 0, cursor: 1 });
});

test.each([403, 404, 429, 500, 503])('keeps the queue after status %i', async (status) => {
  const { api, database, syncRecords } = await createTestDevice();
  addTestStock(database, { A1: 100 });
  api.overrides['/sync/push'] = () => ({ status });

  await expect(syncRecords()).rejects.toThrow();

  expect(database.store.getState()).toMatchObject({ pendingWriteCount: 1, rejections: [] });
});

test('pushes an edit that was made while its record was being pushed', async () => {
  const { api, database, syncRecords } = await createTestDevice();
  writeNotes(database, 'first');
  const heldResponse = holdNextResponse(api, '/sync/push');
  const sync = syncRecords();
  const sendResponse = await heldResponse;

  writeNotes(database, 'second');
  sendResponse();
  await sync;

  expect(database.store.getState().pendingWriteCount).toBe(0);
  expect(readNotes(database)).toBe('second');
});

test('rejects only the record that makes a whole push fail', async () => {
  const { api, database, syncRecords } = await createTestDevice();
  addTestStock(database, { A1: 1, A2: 2, A3: 3 });
  writeNotes(database, 'oversized');
  addTestStock(database, { A4: 4 });
  api.overrides['/sync/push'] = (handleRequest, { data }) =>
    data.includes('oversized') ? { status: 413 } : handleRequest();

  await syncRecords();

  expect(database.store.getState()).toMatchObject({
    cursor: 4,
    rejections: [{ cause: 'payloadTooLarge', record: { type: 'projectNotes' } }],
  });
});

test('does not count a first pull as ended before its last page', async () => {
  const source = await createTestDevice();
  addTestStock(source.database, { A1: 1, A2: 2 });
  await source.syncRecords();
  const { api, database, syncRecords } = await createTestDevice({ api: source.api });
  api.pageSize = 1;
  api.overrides['/sync/pull'] = (handleRequest, { params }) =>
    params.since === 0 ? handleRequest() : throwNetworkError();

  await expect(syncRecords()).rejects.toThrow();

  expect(database.store.getState()).toMatchObject({ cursor: 1, lastSyncedAt: null });
});

test.each(range(10))('loses nothing when killed after %i storage writes', async (writeCount) => {
  const other = await createTestDevice();
  addTestStock(other.database, { A1: 1, A2: 2 });
  await other.syncRecords();
  const device = await createTestDevice({ api: other.api });
  device.api.pageSize = 1;
  addTestStock(device.database, { A1: 10 });
  addTestStock(device.database, { A2: 20 });
  await device.database.flush();
  device.storage.limitWrites(writeCount);
  await expect(device.syncRecords()).rejects.toThrow('storage failure');

  const { database, syncRecords } = await createTestDevice(device);
  await syncRecords();

  expect(selectStockCounts(database.getTables())).toEqual(createTestUsage({ A1: 11, A2: 22 }));
  expect(database.store.getState().pendingWriteCount).toBe(0);
});

test('pushes a write that the device has no space to store', async () => {
  const { api, storage, database, syncRecords } = await createTestDevice();
  storage.limitWrites(0);
  writeNotes(database, 'unsaved');

  await syncRecords().catch(noop);

  const other = await createTestDevice({ api });
  await other.syncRecords();
  expect(readNotes(other.database)).toBe('unsaved');
});
