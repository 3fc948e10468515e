import { setImmediate as waitForPendingCallbacks } from 'node:timers/promises';

import { deleteProject } from '@/actions/projectLifecycle';
import { createTestDatabase, createTestProject } from '@test/factories';
import { FAKE_API_URL, holdNextResponse } from '@test/fakeApi';
import { createMemoryFiles } from '@test/memoryFiles';
import { createTestDevice, readNotes, TEST_EMAIL, writeNotes } from '@test/testDevice';

import { deleteAccount, openAccount, type Account } from '../account';
import { createServerBilling } from '../billing/serverBilling';
import type { AppServices } from '../types';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../device/crypto', () => jest.requireActual('@test/fakeApi'));
jest.mock('../sync/changeSocket', () => ({
  createChangeSocket: () => ({ connect: jest.fn(), disconnect: jest.fn() }),
}));

let lastOpenedAccount: Account;

afterEach(() => lastOpenedAccount.close());

async function openTestAccount() {
  const fileContents = new Map<string, Uint8Array>();
  const files = createMemoryFiles(fileContents);
  const { api, storage, sessionManager } = await createTestDevice({ files });
  const services: Partial<AppServices> = {
    apiUrl: FAKE_API_URL,
    storage,
    files,
    createBilling: createServerBilling,
  };
  const userId = api.getAccount(TEST_EMAIL).user.id;

  async function openAndSync() {
    lastOpenedAccount = await openAccount(services as AppServices, sessionManager, userId);
    await waitForPendingCallbacks();
    return lastOpenedAccount;
  }

  const readStoredNotes = async () => readNotes(await createTestDatabase({ storage, userId }));
  const account = await openAndSync();
  return { api, storage, fileContents, sessionManager, account, openAndSync, readStoredNotes };
}

test('keeps a new write when a push of the closed account is answered late', async () => {
  const { api, account, openAndSync, readStoredNotes } = await openTestAccount();
  writeNotes(account.database, 'before closing');
  const heldResponse = holdNextResponse(api, '/sync/push');
  account.sync.syncNow();
  const sendResponse = await heldResponse;
  await account.close();
  // The second opening empties the queue, so the third reuses the first one's sequence number.
  await (await openAndSync()).close();
  const { database } = await openAndSync();
  writeNotes(database, 'after reopening');
  await database.flush();

  sendResponse();
  await waitForPendingCallbacks();

  expect(await readStoredNotes()).toBe('after reopening');
});

test('stores no write that is made after closing', async () => {
  const { account, readStoredNotes } = await openTestAccount();
  await account.close();

  writeNotes(account.database, 'late');
  await account.database.flush();

  expect(await readStoredNotes()).toBeUndefined();
});

test('opens only after the previous opening has stored its last write', async () => {
  const { account, openAndSync } = await openTestAccount();
  const nextOpening = openAndSync();
  await waitForPendingCallbacks();

  writeNotes(account.database, 'last write');
  await account.close();

  expect(readNotes((await nextOpening).database)).toBe('last write');
});

describe('opening the account', () => {
  async function createPhotoFixture() {
    const fixture = await openTestAccount();
    const { account, openAndSync, fileContents } = fixture;
    const photoKeys = [await account.media.addImage(Uint8Array.of(1))];
    const projectId = createTestProject(account.database, { photoKeys });

    async function countFilesAfterReopening() {
      fixture.api.isOffline = true;
      await account.close();
      await openAndSync();
      return fileContents.size;
    }

    return { ...account, projectId, countFilesAfterReopening };
  }

  test("removes the file of a deleted project's photo", async () => {
    const { database, media, projectId, countFilesAfterReopening } = await createPhotoFixture();
    await media.uploadPending();
    deleteProject(database, projectId);

    expect(await countFilesAfterReopening()).toBe(0);
  });

  test("keeps the file of a project's photo", async () => {
    const { media, countFilesAfterReopening } = await createPhotoFixture();
    await media.uploadPending();

    expect(await countFilesAfterReopening()).toBe(1);
  });

  test('keeps a file that has not been uploaded', async () => {
    const { database, projectId, countFilesAfterReopening } = await createPhotoFixture();
    deleteProject(database, projectId);

    expect(await countFilesAfterReopening()).toBe(1);
  });
});

test('deleting the account leaves no key or file, even with a push in flight', async () => {
  const { api, storage, fileContents, sessionManager, account } = await openTestAccount();
  await account.media.addImage(Uint8Array.of(1));
  fileContents.set('temporary/export.zip', Uint8Array.of(2));
  writeNotes(account.database, 'in flight');
  const heldResponse = holdNextResponse(api, '/sync/push');
  account.sync.syncNow();
  const sendResponse = await heldResponse;

  await deleteAccount(account, sessionManager);
  sendResponse();
  await waitForPendingCallbacks();

  expect([...api.accounts.keys(), ...storage.values.keys(), ...fileContents.keys()]).toEqual([]);
});

test('a deletion that does not reach the server changes nothing', async () => {
  const { api, sessionManager, account, readStoredNotes } = await openTestAccount();
  api.isOffline = true;

  await expect(deleteAccount(account, sessionManager)).rejects.toThrow();
  writeNotes(account.database, 'still open');
  await account.database.flush();

  expect(await readStoredNotes()).toBe('still open');
  expect(sessionManager.store.getState().session).not.toBeNull();
});
