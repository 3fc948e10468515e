import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Tier } from '@/core/entitlement';
import type { Database } from '@/db/database';
import { createPublicClient } from '@/services/api/client';
import { synchronise } from '@/services/sync/synchronise';

import { createSessionClient, signInTestUser } from '../../dev/testUsers';
import { createTestDatabase, createTestProject } from '../factories';
import { API_URL } from './servers';

export { expect };

const publicClient = createPublicClient(API_URL);

/** Creates an account on the real server, with a device in this process to set up and read data. */
export async function createTestAccount(
  tier: Tier = 'free',
  seed?: (database: Database) => unknown,
) {
  const email = `${randomUUID()}@example.com`;
  const client = createSessionClient(publicClient, await signInTestUser(publicClient, email));
  await client.put('/dev/entitlement', { tier, period: 'lifetime', expiresAt: null });
  const database = await createTestDatabase();
  const syncDatabase = () => synchronise(database, client);
  await seed?.(database);
  await syncDatabase();
  return { email, client, database, syncDatabase };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** A free account with as many active projects as it may have. */
export function createAccountAtProjectLimit() {
  return createTestAccount('free', (database) => {
    for (const title of ['First', 'Second', 'Third']) createTestProject(database, { title });
  });
}

/** Opens `path` as a new device of the account, skipping the sign-in screen. */
export async function openSignedIn(page: Page, account: { email: string }, path = '/') {
  const session = await signInTestUser(publicClient, account.email);
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate(async (json) => {
    const request = indexedDB.open('pegwise-storage');
    request.onupgradeneeded = () => request.result.createObjectStore('values');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('values', 'readwrite');
    transaction.objectStore('values').put(json, 'session');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }, JSON.stringify(session));
  await page.goto(path);
}

export const test = baseTest.extend<{ secondPage: Page }>({
  /** An uncaught error in the app fails the test. */
  page: async ({ page }, provide) => {
    await provide(page);
    expect(await page.pageErrors()).toEqual([]);
  },
  /** Another device: it shares no storage with `page`. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});
