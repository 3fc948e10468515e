import { selectProjects } from '@/db/selectors/projects';
import { selectSettings } from '@/db/selectors/settings';
import { selectStockItemLookup } from '@/db/selectors/stock';
import { readStoredSession } from '@/services/auth/sessionManager';

import { createTestUsage, getColourId, TEST_USER_ID } from './factories';
import { createFakeApi } from './fakeApi';
import { createFaultyStorage } from './faultyStorage';
import storeFixture from './fixtures/deviceStoreV1.json';
import { createTestDevice, TEST_EMAIL } from './testDevice';

// The fixture is what version 1.0.0 leaves on a device. Never edit it: add a migration instead.

function createFixtureStorage() {
  const entries = Object.entries(storeFixture);
  return createFaultyStorage(new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])));
}

function openFixture() {
  const api = createFakeApi();
  api.getAccount(TEST_EMAIL).user.id = TEST_USER_ID;
  return createTestDevice({ api, storage: createFixtureStorage() });
}

test('opens the session', async () => {
  expect(await readStoredSession(createFixtureStorage())).toEqual({
    accessToken: 'access',
    refreshToken: 'refresh',
    user: { id: TEST_USER_ID, email: TEST_EMAIL },
  });
});

test('opens the records of every type', async () => {
  const { database } = await openFixture();

  const recordCounts = Object.entries(database.getTables()).map(([type, { size }]) => [type, size]);

  expect(Object.fromEntries(recordCounts)).toMatchObject({
    colour: 1,
    stockItem: 1,
    stockChange: 2,
    project: 2,
    projectNotes: 2,
    completion: 1,
    timerRun: 1,
    pattern: 1,
    patternProgress: 1,
    placedRow: 1,
    swap: 1,
    shoppingItem: 1,
    recognitionUsage: 1,
    settings: 1,
  });
});

test('derives stock, projects and settings from received and queued records', async () => {
  const tables = (await openFixture()).database.getTables();

  expect(selectStockItemLookup(tables)(getColourId('A1'))).toMatchObject({
    count: 500 - 120 + 25,
    lowThreshold: 50,
    favourite: true,
  });
  expect(selectProjects(tables).find(({ title }) => title === 'Keyring')).toMatchObject({
    notes: 'Newer notes',
    plannedUsage: createTestUsage({ A1: 2, B3: 1 }),
    placedUsage: createTestUsage({ A1: 1 }),
    timerSeconds: 600,
    photoKeys: [expect.any(String)],
  });
  expect(selectSettings(tables).language).toBe('ja');
});

test('opens the queue, the rejection, the upload and the metadata', async () => {
  const { database, media } = await openFixture();

  expect(database.takePushBatch()?.records).toMatchObject([
    { type: 'stockChange' },
    { type: 'project' },
  ]);
  expect(media.store.getState().uploads).toMatchObject([{ refusal: null }]);
  expect(database.store.getState()).toMatchObject({
    rejections: [{ cause: 'superseded', record: { data: { notes: 'Older notes' } } }],
    cursor: 17,
    lastSyncedAt: '2027-01-01T10:10:00.000Z',
    entitlement: { tier: 'vip' },
    preferences: { stockLayout: 'grid' },
  });
});
