import type { Page } from '@playwright/test';

import { updateProject } from '@/actions/projects';
import { swapColour } from '@/actions/swaps';
import { i18n } from '@/i18n';

import {
  addTestStock,
  createTestProject,
  createTestUsage,
  getColourId,
  getProject,
} from '../factories';
import { getCountButton, pickColour, pressButton, typeCount } from './controls';
import { createTestAccount, expect, openSignedIn, test } from './fixtures';
import { createNotesConflict } from './notesConflict';
import { addPhoto, createTestPhoto } from './photos';
import { API_URL } from './servers';

const COLOUR_PATH = `/colour/${getColourId('A1')}`;

const createStockedAccount = () =>
  createTestAccount('free', (database) => addTestStock(database, { A1: 100 }));
const blockApi = (page: Page) => page.route(`${API_URL}/**`, (route) => route.abort());

async function setCount(page: Page, count: string) {
  await typeCount(page, count);
  await expect(getCountButton(page)).toContainText(count);
}

test(
  'an offline edit reaches a second device within a minute of reconnecting',
  { tag: '@acceptance' },
  async ({ page, secondPage }) => {
    const account = await createStockedAccount();
    for (const device of [page, secondPage]) {
      await openSignedIn(device, account, COLOUR_PATH);
      await expect(getCountButton(device)).toContainText('100');
    }
    await page.context().setOffline(true);
    await setCount(page, '350');
    await expect(getCountButton(secondPage)).toContainText('100');

    await page.context().setOffline(false);

    await expect(getCountButton(secondPage)).toContainText('350', { timeout: 60_000 });
  },
);

test('a cached session opens its data while the API is unreachable', async ({ page }) => {
  await openSignedIn(page, await createStockedAccount(), COLOUR_PATH);
  await expect(getCountButton(page)).toContainText('100');
  await blockApi(page);
  const failedPush = page.waitForRequest(`${API_URL}/sync/push`);
  await setCount(page, '350');
  await failedPush;

  await page.reload();

  await expect(getCountButton(page)).toContainText('350');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Offline. Your changes will sync later.')).toBeVisible();
});

test('a new device shows no stock until its first pull succeeds', async ({ page }) => {
  await blockApi(page);
  await openSignedIn(page, await createStockedAccount(), COLOUR_PATH);
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  await expect(getCountButton(page)).toBeHidden();

  await page.unrouteAll();

  await expect(getCountButton(page)).toContainText('100', { timeout: 60_000 });
});

test('a rejected change is announced and can be sent again', async ({ page }) => {
  const account = await createStockedAccount();
  await openSignedIn(page, account, COLOUR_PATH);
  await page.route(`${API_URL}/sync/push`, (route) => route.fulfill({ status: 422 }), { times: 1 });
  await setCount(page, '350');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Stock change · A1')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Up to date')).toBeVisible();
  await account.syncDatabase();
  expect(account.database.getTables().stockChange.size).toBe(2);
});

test('notes that lost to another device can be restored', async ({ page }) => {
  const { pullNotes } = await createNotesConflict(page, i18n.t, 'For Mum');

  await page.getByRole('button', { name: 'Restore' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await expect.poll(pullNotes).toBe('For Mum');
});

test('a refused photo is kept, and uploads when it is sent again', async ({ page }) => {
  const account = await createTestAccount('free', createTestProject);
  const [projectId] = account.database.getTables().project.keys();
  await openSignedIn(page, account, `/project/${projectId}`);
  const refusal = { status: 413, json: { code: 'quotaExceeded' } };
  await page.route(`${API_URL}/media`, (route) => route.fulfill(refusal), { times: 1 });
  await addPhoto(page, i18n.t, await createTestPhoto('orange'));
  await expect(page.getByRole('button', { name: 'Photo 1 of 1, Not synced' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByText('Your account has no room for more images')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Up to date')).toBeVisible();
  await account.syncDatabase();
  const photoKey = account.database.getTables().project.get(projectId)?.photoKeys[0];
  expect((await account.client.get(`/media/${photoKey}`)).status).toBe(200);
});

test.describe('an open completion form, after a swap on another device,', () => {
  async function swapDuringCompletion(page: Page, editForm: () => Promise<unknown>) {
    const account = await createTestAccount();
    const manualUsage = createTestUsage({ A1: 10, B2: 20 });
    const projectId = createTestProject(account.database, { manualUsage });
    await account.syncDatabase();
    await openSignedIn(page, account, `/project/${projectId}/complete`);
    await editForm();
    const project = getProject(account.database, projectId);
    swapColour(account.database, project, getColourId('B2'), getColourId('B3'));
    await account.syncDatabase();
    await page.getByLabel('B3 used').waitFor();
  }

  test('lists the substitute in place of the swapped colour', async ({ page }) => {
    await swapDuringCompletion(page, () => page.getByLabel('B2 used').waitFor());
    await expect(page.getByLabel('B3 used')).toHaveValue('20');
    await expect(page.getByLabel('B2 used')).toBeHidden();
  });

  test('keeps a typed count', async ({ page }) => {
    await swapDuringCompletion(page, () => page.getByLabel('A1 used').fill('12'));
    await expect(page.getByLabel('A1 used')).toHaveValue('12');
  });

  test('keeps an added colour', async ({ page }) => {
    await swapDuringCompletion(page, async () => {
      await pressButton(page, i18n.t('projects.complete.addColour'));
      await pickColour(page, 'C5');
    });
    await expect(page.getByLabel('C5 used')).toHaveValue('0');
  });
});

test('an open colour list follows a rename on another device', async ({ page }) => {
  const account = await createTestAccount();
  const manualUsage = createTestUsage({ A1: 10 });
  const projectId = createTestProject(account.database, { manualUsage });
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/colour-list`);
  await expect(page.getByLabel('Title')).toHaveValue('Test project');

  updateProject(account.database, projectId, { title: 'Coaster' });
  await account.syncDatabase();

  await expect(page.getByLabel('Title')).toHaveValue('Coaster');
});
