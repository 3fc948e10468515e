import { Mutex, noop, once } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { openDatabase, type Database } from '@/db/database';
import { selectMediaKeys } from '@/db/selectors/media';
import { createAccountStorage, type AccountStorage } from '@/db/storage';

import { createAuthorisedClient, type ApiClient } from './api/client';
import type { SessionManager } from './auth/sessionManager';
import type { Billing } from './billing/billing';
import { computeSha256 } from './device/crypto';
import { openMediaLibrary, type MediaLibrary } from './media/mediaLibrary';
import { createChangeSocket } from './sync/changeSocket';
import { startSyncEngine, type SyncEngine } from './sync/syncEngine';
import type { AppServices } from './types';

/** The data and services of the signed-in user. */
export interface Account {
  storage: AccountStorage;
  database: Database;
  client: ApiClient;
  media: MediaLibrary;
  billing: Billing;
  sync: SyncEngine;
  /** Stops syncing and stores the last writes. The local data stays. */
  close(): Promise<void>;
}

/** Held while an account is open. Two replicas of one store would overwrite each other's keys. */
const openAccountMutex = new Mutex();

async function loadAccount(
  services: AppServices,
  sessionManager: SessionManager,
  userId: string,
): Promise<Account> {
  const { files, apiUrl } = services;
  const abortController = new AbortController();
  const storage = createAccountStorage(services.storage, userId);
  const tokens = sessionManager.createTokenSource(userId);
  const client = createAuthorisedClient(
    sessionManager.publicClient,
    tokens,
    abortController.signal,
  );
  const database = await openDatabase({ storage, createId: randomUUID, getNow: () => new Date() });
  const media = await openMediaLibrary({ userId, storage, files, client, computeSha256 });
  // Only now is no import or Undo about to refer to a file. A failure costs only disk space.
  await media.removeUnreferencedFiles(selectMediaKeys(database.getTables())).catch(noop);
  const billing = services.createBilling(client);
  const sync = startSyncEngine({
    database,
    client,
    media,
    billing,
    createSocket: (onChanged) => createChangeSocket(apiUrl, tokens, onChanged),
  });
  const close = once(async () => {
    sync.stop();
    abortController.abort();
    await database.flush();
    storage.close();
    openAccountMutex.release();
  });
  return { storage, database, client, media, billing, sync, close };
}

/** Once the previous account has closed, opens the local data, even offline, and starts syncing. */
export async function openAccount(
  services: AppServices,
  sessionManager: SessionManager,
  userId: string,
): Promise<Account> {
  await openAccountMutex.acquire();
  try {
    return await loadAccount(services, sessionManager, userId);
  } catch (error) {
    openAccountMutex.release();
    throw error;
  }
}

/** Deletes the account on the server and only then on this device. */
export async function deleteAccount(
  account: Account,
  sessionManager: SessionManager,
): Promise<void> {
  await account.client.delete('/account');
  await account.close();
  try {
    await Promise.all([account.storage.clear(), account.media.removeLocalFiles()]);
  } finally {
    await sessionManager.clearSession();
  }
}
