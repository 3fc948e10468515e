import type { Page } from '@playwright/test';

import {
  createAccountAtProjectLimit,
  createTestAccount,
  expect,
  openSignedIn,
  test,
} from './fixtures';

async function reachProjectLimit(page: Page) {
  const account = await createAccountAtProjectLimit();
  await openSignedIn(page, account, '/project/new');
  await page.getByRole('button', { name: 'Blank pattern' }).click();
  await expect(page.getByText('Free holds 3 unfinished projects')).toBeVisible();
  return account;
}

test('a purchase continues the action that a limit stopped', async ({ page }) => {
  const { client } = await reachProjectLimit(page);

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('button', { name: 'Get VIP · £1.99 a month' }).click();

  await expect(page).toHaveURL('/project/new-blank');
  expect((await client.get('/entitlement')).data).toMatchObject({ tier: 'vip', period: 'month' });
});

test('closing the paywall drops the action, so a later restore does not run it', async ({
  page,
}) => {
  const { client } = await reachProjectLimit(page);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Subscription' }).click();
  await client.put('/dev/entitlement', { tier: 'svip', period: 'lifetime', expiresAt: null });

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('button', { name: 'Subscription' })).toContainText('SVIP');
  await expect(page).toHaveURL('/settings');
});

test('a subscription lapses offline while the app is open', async ({ page }) => {
  const account = await createTestAccount();
  const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
  await account.client.put('/dev/entitlement', { tier: 'vip', period: 'month', expiresAt });
  await page.clock.install();
  await openSignedIn(page, account, '/settings');
  const subscriptionRow = page.getByRole('button', { name: 'Subscription' });
  await expect(subscriptionRow).toContainText('Until');

  await page.context().setOffline(true);
  await page.clock.fastForward('02:00:00');

  await expect(subscriptionRow).toContainText(/VIP ended on.*Free/);
});
