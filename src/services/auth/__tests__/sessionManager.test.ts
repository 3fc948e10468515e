import { setImmediate as waitForPendingCallbacks } from 'node:timers/promises';

import { holdNextResponse, throwNetworkError } from '@test/fakeApi';
import { createTestDevice, TEST_EMAIL } from '@test/testDevice';

import { signInTestUser } from '../../../../dev/testUsers';
import { readStoredSession } from '../sessionManager';

async function createDeviceWithExpiredToken() {
  const device = await createTestDevice();
  device.api.accessTokens.clear();
  return device;
}

test('refreshes once for parallel requests', async () => {
  const { api, client } = await createDeviceWithExpiredToken();

  await Promise.all([client.get('/entitlement'), client.get('/entitlement')]);

  expect(api.countRequests('/auth/refresh')).toBe(1);
});

test('stores the refreshed session', async () => {
  const { api, storage, client } = await createDeviceWithExpiredToken();

  await client.get('/entitlement');

  expect([...api.accessTokens.keys()]).toEqual([(await readStoredSession(storage))?.accessToken]);
});

test('uses a refreshed session that cannot be stored', async () => {
  const { storage, client } = await createDeviceWithExpiredToken();
  storage.limitWrites(0);

  await expect(client.get('/entitlement')).resolves.toMatchObject({ status: 200 });
});

test.each([
  ['no response', throwNetworkError],
  ['status 503', () => ({ status: 503 })],
])('stays signed in when a refresh gets %s', async (_name, override) => {
  const { api, client } = await createDeviceWithExpiredToken();
  api.overrides['/auth/refresh'] = override;
  await expect(client.get('/entitlement')).rejects.toThrow();
  api.overrides = {};

  await expect(client.get('/entitlement')).resolves.toMatchObject({ status: 200 });
});

test('ends the session when a refresh gets status 401', async () => {
  const { api, client, sessionManager } = await createDeviceWithExpiredToken();
  api.refreshTokens.clear();

  await expect(client.get('/entitlement')).rejects.toThrow();

  expect(sessionManager.store.getState()).toMatchObject({
    session: null,
    expiredUser: { email: TEST_EMAIL },
  });
});

test('stays signed out when a refresh response arrives after signing out', async () => {
  const { api, storage, client, sessionManager } = await createDeviceWithExpiredToken();
  const heldResponse = holdNextResponse(api, '/auth/refresh');
  const request = client.get('/entitlement');
  const sendResponse = await heldResponse;

  await sessionManager.signOut();
  sendResponse();

  await expect(request).rejects.toThrow('not signed in');
  expect(await readStoredSession(storage)).toBeNull();
});

test('stays signed out when signing out while the refreshed session is being stored', async () => {
  const { storage, client, sessionManager } = await createDeviceWithExpiredToken();
  jest.spyOn(storage, 'setItem').mockImplementationOnce(sessionManager.signOut);

  await expect(client.get('/entitlement')).rejects.toThrow('not signed in');

  expect(sessionManager.store.getState().session).toBeNull();
});

test("does not send one account's request with the next account's token", async () => {
  const { api, client, sessionManager } = await createTestDevice();
  await sessionManager.saveSession(await signInTestUser(api.publicClient, 'other@example.com'));

  await expect(client.post('/sync/push', { records: [] })).rejects.toThrow('not signed in');

  expect(api.countRequests('/sync/push')).toBe(0);
});

test('revokes the refresh token on signing out', async () => {
  const { api, sessionManager } = await createTestDevice();

  await sessionManager.signOut();
  await waitForPendingCallbacks();

  expect(api.refreshTokens.size).toBe(0);
});

test('signs out offline', async () => {
  const { api, storage, sessionManager } = await createTestDevice();
  api.isOffline = true;

  await sessionManager.signOut();

  expect(await readStoredSession(storage)).toBeNull();
});

test('treats an unreadable stored session as signed out', async () => {
  const { storage, sessionManager } = await createTestDevice();
  await storage.setItem('session', '{');

  await sessionManager.loadSession();

  expect(sessionManager.store.getState()).toMatchObject({ isLoaded: true, session: null });
});
