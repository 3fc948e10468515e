import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import { createNotesConflict } from '../e2e/notesConflict';
import { API_URL } from '../e2e/servers';
import { defineScreen, defineState } from './defineScene';

async function requestCode(page: Page, t: TFunction) {
  await page.goto('/sign-in');
  await page.getByLabel(t('account.emailLabel')).fill('robin@example.com');
  await page.getByRole('button', { name: t('account.sendCode') }).click();
  await page.getByRole('heading', { name: t('account.code.title') }).waitFor();
}

async function openSettings(page: Page, t: TFunction) {
  await openSignedIn(page, { email: `robin.${randomUUID().slice(0, 4)}@example.com` }, '/settings');
  await page.getByText(t('sync.status.synced')).waitFor();
}

async function changeBoardSize(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('settings.boardSize') }).click();
  await page.getByRole('radio', { name: '52 × 52' }).click();
}

async function openRejectedChange(page: Page, t: TFunction) {
  await openSettings(page, t);
  await page.route(`${API_URL}/sync/push`, (route) => route.fulfill({ status: 422, json: {} }));
  await changeBoardSize(page, t);
  await page.getByText(t('sync.banner.review'), { exact: true }).waitFor();
}

defineScreen('account-sign-in', (page) => page.goto('/sign-in'));

defineScreen('account-code', async (page, t) => {
  await requestCode(page, t);
  await page.getByRole('textbox', { name: t('account.code.label') }).fill('4821');
});

defineState('account-code-wrong', async (page, t) => {
  await requestCode(page, t);
  await page.getByRole('textbox', { name: t('account.code.label') }).fill('482193');
  await page.getByRole('alert').waitFor();
});

defineState('account-first-sync', async (page) => {
  await page.route(`${API_URL}/sync/pull*`, () => {});
  await openSignedIn(page, await createTestAccount());
});

defineState('account-first-sync-offline', async (page, t) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openSignedIn(page, await createTestAccount());
  await page.getByText(t('sync.firstSync.offline')).waitFor();
});

defineScreen('account-settings', openSettings);

defineState('account-settings-offline', async (page, t) => {
  await openSettings(page, t);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await changeBoardSize(page, t);
  await page.getByText(t('sync.banner.offline')).waitFor();
});

defineState('account-settings-rejected', openRejectedChange);

defineState('account-delete', async (page, t) => {
  await openSettings(page, t);
  await page.getByRole('button', { name: t('account.deletion.action') }).click();
});

defineState('account-sync-up-to-date', async (page, t) => {
  await openSettings(page, t);
  await page.getByRole('button', { name: t('sync.title') }).click();
});

defineScreen('account-sync', (page, t) =>
  createNotesConflict(page, t, 'Use the darker orange for the ears, and iron the back twice.'),
);

defineScreen('account-about', async (page, t) => {
  await openSettings(page, t);
  await page.getByRole('button', { name: t('settings.about.title') }).click();
});

defineScreen('account-paywall', async (page, t) => {
  await openSignedIn(page, await createTestAccount(), '/paywall');
  await page.getByText(t('paywall.renewalTerms')).waitFor();
});

defineState('account-paywall-subscribed', async (page) => {
  await openSignedIn(page, await createTestAccount('svip'), '/paywall');
  await page.getByText('You have SVIP').waitFor();
});

defineState('account-paywall-offline', async (page, t) => {
  await openSettings(page, t);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole('button', { name: t('paywall.title') }).click();
  await page.getByText(t('paywall.notices.offline')).waitFor();
});

const PURCHASE_NOTICES = {
  pending: 'pending',
  cancel: 'cancelled',
  fail: 'purchaseFailed',
} as const;

for (const [outcome, notice] of Object.entries(PURCHASE_NOTICES)) {
  defineState(`account-paywall-${outcome}`, async (page, t) => {
    await openSignedIn(page, { email: `${outcome}-${randomUUID()}@example.com` }, '/paywall');
    await page.getByRole('button', { name: 'Get VIP' }).click();
    await page.getByText(t(`paywall.notices.${notice}`)).waitFor();
  });
}
