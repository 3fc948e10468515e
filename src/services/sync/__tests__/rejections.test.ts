import { updateSettings } from '@/actions/settings';
import type { Database } from '@/db/database';
import { addTestStock } from '@test/factories';
import { holdNextResponse } from '@test/fakeApi';
import { createTestDevice, readNotes, writeNotes } from '@test/testDevice';

const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

const getRejections = (database: Database) => database.store.getState().rejections;

async function createDeviceWithRefusedNotes() {
  const device = await createTestDevice();
  writeNotes(device.database, 'accepted');
  await device.syncRecords();
  device.api.isValidRecord = ({ type }) => type !== 'projectNotes';
  writeNotes(device.database, 'refused');
  addTestStock(device.database, { A1: 1 });
  await device.syncRecords();
  device.api.isValidRecord = () => true;
  return device;
}

async function createDeviceBehindNewerNotes() {
  const other = await createTestDevice();
  writeNotes(other.database, 'newer', FUTURE_TIME);
  await other.syncRecords();
  return createTestDevice({ api: other.api });
}

describe('a refused record', () => {
  test('does not block the writes after it', async () => {
    const { database } = await createDeviceWithRefusedNotes();

    expect(database.store.getState()).toMatchObject({ pendingWriteCount: 0, cursor: 2 });
  });

  test('stays visible and listed after a relaunch', async () => {
    const { database } = await createTestDevice(await createDeviceWithRefusedNotes());

    expect(readNotes(database)).toBe('refused');
    expect(getRejections(database)).toMatchObject([{ cause: 'invalidData' }]);
  });

  test("is replaced by the server's version when discarded", async () => {
    const { database } = await createDeviceWithRefusedNotes();

    await database.discardRejection(getRejections(database)[0]);

    expect(readNotes(database)).toBe('accepted');
  });

  test('is pushed again when retried', async () => {
    const { database, syncRecords } = await createDeviceWithRefusedNotes();

    await database.retryRejection(getRejections(database)[0]);
    await syncRecords();

    expect(readNotes(database)).toBe('refused');
    expect(database.store.getState()).toMatchObject({ pendingWriteCount: 0, rejections: [] });
  });

  test('does not overwrite a later edit when retried', async () => {
    const { database } = await createDeviceWithRefusedNotes();
    writeNotes(database, 'corrected');

    await database.retryRejection(getRejections(database)[0]);

    expect(readNotes(database)).toBe('corrected');
  });

  test('stays listed when its retry cannot be stored', async () => {
    const { storage, database } = await createDeviceWithRefusedNotes();
    storage.limitWrites(0);

    await expect(database.retryRejection(getRejections(database)[0])).rejects.toThrow();

    expect(getRejections(database)).toHaveLength(1);
  });

  test('leaves the list when a later edit is accepted', async () => {
    const { database, syncRecords } = await createDeviceWithRefusedNotes();

    writeNotes(database, 'corrected');
    await syncRecords();

    expect(getRejections(database)).toEqual([]);
  });
});

describe('unsent notes that lose to a newer write', () => {
  const expectedRejections = [{ cause: 'superseded', record: { data: { notes: 'older' } } }];

  test('are listed while the newer ones show', async () => {
    const { database, syncRecords } = await createDeviceBehindNewerNotes();

    writeNotes(database, 'older');
    await syncRecords();

    expect(readNotes(database)).toBe('newer');
    expect(getRejections(database)).toMatchObject(expectedRejections);
  });

  test('win when restored', async () => {
    const { database, syncRecords } = await createDeviceBehindNewerNotes();
    writeNotes(database, 'older');
    await syncRecords();

    await database.retryRejection(getRejections(database)[0]);
    await syncRecords();

    expect(readNotes(database)).toBe('older');
    expect(getRejections(database)).toEqual([]);
  });

  test('are listed even if a pull hides them and an edit replaces them before any push', async () => {
    const { api, database, syncRecords } = await createDeviceBehindNewerNotes();
    const heldResponse = holdNextResponse(api, '/sync/pull');
    const sync = syncRecords();
    const sendResponse = await heldResponse;
    writeNotes(database, 'older');
    sendResponse();
    await sync;

    writeNotes(database, 'newer, edited');
    await syncRecords();

    expect(getRejections(database)).toMatchObject(expectedRejections);
  });
});

test('does not list a setting that loses to a newer write', async () => {
  const { api, database, syncRecords } = await createTestDevice();
  const other = await createTestDevice({ api });
  updateSettings(database, { language: 'ja' });
  updateSettings(other.database, { language: 'zh' });
  updateSettings(other.database, { language: 'ko' });
  await other.syncRecords();

  await syncRecords();

  expect(database.getTables()).toEqual(other.database.getTables());
  expect(getRejections(database)).toEqual([]);
});
