import type { Database } from '@/db/database';
import { createAccountStorage } from '@/db/storage';
import { createAuthorisedClient } from '@/services/api/client';
import { createSessionManager } from '@/services/auth/sessionManager';
import { openMediaLibrary } from '@/services/media/mediaLibrary';
import { synchronise } from '@/services/sync/synchronise';

import { signInTestUser } from '../dev/testUsers';
import { createTestDatabase } from './factories';
import { computeSha256, createFakeApi } from './fakeApi';
import { createFaultyStorage } from './faultyStorage';
import { createMemoryFiles } from './memoryFiles';

export const TEST_EMAIL = 'test@example.com';
const NOTES_ID = '00000000-0000-4000-8000-000000000002';

/** A device that is signed in to the fake API. Pass an earlier result to launch it again. */
export async function createTestDevice({
  api = createFakeApi(),
  storage = createFaultyStorage(),
  files = createMemoryFiles(),
} = {}) {
  const sessionManager = createSessionManager(storage, api.publicClient);
  const session = await signInTestUser(api.publicClient, TEST_EMAIL);
  storage.limitWrites(Infinity);
  await sessionManager.saveSession(session);
  const userId = session.user.id;
  const client = createAuthorisedClient(api.publicClient, sessionManager.createTokenSource(userId));
  const database = await createTestDatabase({ storage, userId });
  const accountStorage = createAccountStorage(storage, userId);
  const media = await openMediaLibrary({
    userId,
    storage: accountStorage,
    files,
    client,
    computeSha256,
  });
  const syncRecords = () => synchronise(database, client);
  return { api, storage, files, sessionManager, client, database, media, syncRecords };
}

/** Writes one fixed record, at `updatedAt` if that is given. */
export function writeNotes(database: Database, notes: string, updatedAt?: string) {
  const change = {
    type: 'projectNotes',
    id: NOTES_ID,
    data: { projectId: NOTES_ID, notes },
  } as const;
  if (updatedAt) database.writeRecords([{ ...change, updatedAt, deleted: false }]);
  else database.write([change]);
}

export function readNotes(database: Database) {
  return database.getTables().projectNotes.get(NOTES_ID)?.notes;
}
