import { randomUUID } from 'expo-crypto';

import { stopOrphanedTimer } from '@/actions/timer';
import { openDatabase, type Database } from '@/db/database';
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
}

/** Opens the local data, which needs no network, and starts syncing. Stop `sync` when done. */
export async function openAccount(
  services: AppServices,
  sessionManager: SessionManager,
  userId: string,
): Promise<Account> {
  const storage = createAccountStorage(services.storage, userId);
  const tokens = sessionManager.createTokenSource(userId);
  const client = createAuthorisedClient(sessionManager.publicClient, tokens);
  const database = await openDatabase({ storage, createId: randomUUID, getNow: () => new Date() });
  const media = await openMediaLibrary({
    userId,
    storage,
    files: services.files,
    client,
    computeSha256,
  });
  const billing = services.createBilling(client);
  database.store.subscribe((state, previousState) => {
    if (state.lastSyncedAt !== previousState.lastSyncedAt) stopOrphanedTimer(database);
  });
  const sync = startSyncEngine({
    database,
    client,
    media,
    billing,
    createSocket: (onChanged) => createChangeSocket(services.apiUrl, tokens, onChanged),
  });
  return { storage, database, client, media, billing, sync };
}
