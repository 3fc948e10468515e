import type { Entitlement } from '@/core/entitlement';
import { addTestStock, createTestProject } from '@test/factories';
import { holdNextResponse } from '@test/fakeApi';
import { createTestDevice, readNotes, TEST_EMAIL, writeNotes } from '@test/testDevice';

import { createServerBilling } from '../../billing/serverBilling';
import { startSyncEngine } from '../syncEngine';

const VIP_ENTITLEMENT: Entitlement = { tier: 'vip', period: 'lifetime', expiresAt: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTestEngine() {
  const device = await createTestDevice();
  const createSocket = jest.fn().mockReturnValue({ connect: jest.fn(), disconnect: jest.fn() });
  const billing = createServerBilling(device.client);
  const engine = startSyncEngine({ ...device, billing, createSocket });
  const other = await createTestDevice({ api: device.api });
  await jest.advanceTimersByTimeAsync(0);
  device.api.requestedPaths = [];
  return { ...device, engine, other, emitChanged: createSocket.mock.calls[0][0] };
}

test('sends a burst of writes as one push', async () => {
  const { api, database } = await startTestEngine();

  addTestStock(database, { A1: 1 });
  await jest.advanceTimersByTimeAsync(100);
  addTestStock(database, { A1: 1 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.countRequests('/sync/push')).toBe(1);
  expect(database.store.getState().pendingWriteCount).toBe(0);
});

test('pulls on a changed event', async () => {
  const { database, other, emitChanged } = await startTestEngine();
  writeNotes(other.database, 'remote');
  await other.syncRecords();

  emitChanged(1);
  await jest.advanceTimersByTimeAsync(0);

  expect(readNotes(database)).toBe('remote');
});

test('ignores a changed event for a revision that it has', async () => {
  const { api, emitChanged } = await startTestEngine();

  emitChanged(0);
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.requestedPaths).toEqual([]);
});

test('polls records and the Entitlement every 60 s', async () => {
  const { api, database } = await startTestEngine();
  api.getAccount(TEST_EMAIL).entitlement = VIP_ENTITLEMENT;

  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.countRequests('/sync/pull')).toBe(2);
  expect(database.store.getState().entitlement).toEqual(VIP_ENTITLEMENT);
});

test('sends the queue within 30 s of the network returning', async () => {
  const { api, database, engine } = await startTestEngine();
  api.isOffline = true;
  writeNotes(database, 'offline');
  await jest.advanceTimersByTimeAsync(601_000);
  expect(engine.store.getState().failure).toBe('offline');

  api.isOffline = false;
  await jest.advanceTimersByTimeAsync(30_000);

  expect(database.store.getState().pendingWriteCount).toBe(0);
  expect(engine.store.getState()).toMatchObject({ failure: null, failureCount: 0 });
});

test('waits for Retry-After despite polls, events and writes', async () => {
  const { api, database, engine, emitChanged } = await startTestEngine();
  api.overrides['/sync/push'] = () => ({ status: 429, headers: { 'retry-after': '200' } });
  writeNotes(database, 'first');
  await jest.advanceTimersByTimeAsync(1000);
  api.overrides = {};

  engine.syncNow();
  emitChanged(Infinity);
  writeNotes(database, 'second');
  await jest.advanceTimersByTimeAsync(199_000);
  expect(api.countRequests('/sync/push')).toBe(1);

  await jest.advanceTimersByTimeAsync(1000);
  expect(database.store.getState().pendingWriteCount).toBe(0);
});

test('keeps a purchase that ends while an older Entitlement is being fetched', async () => {
  const { api, database, engine } = await startTestEngine();
  const heldResponse = holdNextResponse(api, '/entitlement');
  engine.syncNow();
  const sendResponse = await heldResponse;

  await database.updateMetadata({ entitlement: VIP_ENTITLEMENT });
  sendResponse();
  await jest.advanceTimersByTimeAsync(0);

  expect(database.store.getState().entitlement).toEqual(VIP_ENTITLEMENT);
});

test("downloads a pulled project's photo before any screen asks for it", async () => {
  const { api, media, engine, other } = await startTestEngine();
  const bytes = Uint8Array.of(1, 2, 3);
  const key = await other.media.addImage(bytes);
  createTestProject(other.database, { photoKeys: [key] });
  await other.media.uploadPending();
  await other.syncRecords();

  engine.syncNow();
  await jest.advanceTimersByTimeAsync(1000);

  api.isOffline = true;
  expect(await media.readBytes(key)).toEqual(bytes);
});

test('uploads an added image', async () => {
  const { api, media } = await startTestEngine();

  await media.addImage(Uint8Array.of(1));
  await jest.advanceTimersByTimeAsync(1000);

  expect(api.requestedPaths).toEqual(['/media']);
});

test('sends nothing after it has stopped', async () => {
  const { api, database, engine } = await startTestEngine();

  engine.stop();
  writeNotes(database, 'late');
  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.requestedPaths).toEqual([]);
});
