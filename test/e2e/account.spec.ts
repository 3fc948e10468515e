import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { selectSettings } from '@/db/selectors/settings';

import { TEST_CODE } from '../../dev/testUsers';
import { createTestAccount, expect, openSignedIn, test, type TestAccount } from './fixtures';
import { API_URL } from './servers';

async function requestCode(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send a code' }).click();
}

async function typeCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code', exact: true }).pressSequentially(code);
}

async function chooseOption(page: Page, rowName: string, optionName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function expectSyncedBoardSize(account: TestAccount, expectedSize: number) {
  await expect(async () => {
    await account.syncDatabase();
    expect(selectSettings(account.database.getTables()).defaultBoardSize).toBe(expectedSize);
  }).toPass();
}

test('signs in with a typed code after a wrong one', async ({ page }) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto('/');
  await requestCode(page, 'robin@nodomain');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await requestCode(page, ` ${email.toUpperCase()} `);

  await typeCode(page, '123456');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await typeCode(page, TEST_CODE);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('offers a new code once the countdown ends', async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  await requestCode(page, `${randomUUID()}@example.com`);
  await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();

  await page.clock.fastForward('00:30');
  await page.getByRole('button', { name: 'Send a new code' }).click();

  await expect(page.getByText(/Send a new code in \d+ s/)).toBeVisible();
});

test('a refused refresh returns to sign-in and keeps the queue', async ({ page }) => {
  const account = await createTestAccount();
  await openSignedIn(page, account, '/settings');
  await page.route(/\/(sync\/push|auth\/refresh)$/, (route) => route.fulfill({ status: 401 }));

  await chooseOption(page, 'Default board size', '52 × 52');
  await expect(page.getByRole('alert')).toContainText('Please sign in again');
  await page.unrouteAll();
  await expect(page.getByLabel('Email address')).toHaveValue(account.email);
  await page.getByRole('button', { name: 'Send a code' }).click();
  await typeCode(page, TEST_CODE);

  await expectSyncedBoardSize(account, 52);
});

test('signing out warns of an unsent change, which syncs after signing in', async ({ page }) => {
  const account = await createTestAccount();
  await openSignedIn(page, account, '/settings');
  await page.route(`${API_URL}/sync/push`, (route) => route.abort());
  await chooseOption(page, 'Default board size', 'Another size');
  await page.getByRole('textbox', { name: 'Default board size' }).fill('57');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change has not synced')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await requestCode(page, account.email);
  await page.unrouteAll();
  await typeCode(page, TEST_CODE);

  await expectSyncedBoardSize(account, 57);
});

test('deleting the account ends it on the server and returns to sign-in', async ({ page }) => {
  const account = await createTestAccount();
  await openSignedIn(page, account, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByLabel('Email address')).toHaveValue('');
  await expect(account.syncDatabase()).rejects.toThrow('401');
});

test('a chosen language applies at once and after a restart', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), '/settings');

  await chooseOption(page, 'Language', '日本語');
  await expect(page.getByText('最新の状態')).toBeVisible();
  await page.reload();
  await chooseOption(page, '言語', '端末に合わせる');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
