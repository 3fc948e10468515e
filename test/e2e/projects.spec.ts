import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { completeProject } from '@/actions/completion';
import { pauseProject } from '@/actions/projectLifecycle';
import type { NewProject } from '@/actions/projects';
import type { Tier } from '@/core/entitlement';
import { selectProject } from '@/db/selectors/projects';
import { selectLedgers, selectStockCounts } from '@/db/selectors/stock';
import { i18n } from '@/i18n';

import { drawGrid } from '../../dev/sampleData/drawing';
import { addTestStock, createTestProject, createTestUsage, getColourId } from '../factories';
import { getButton, pressButtonTwice } from './controls';
import {
  createAccountAtProjectLimit,
  createTestAccount,
  expect,
  openSignedIn,
  test,
  type TestAccount,
} from './fixtures';
import { addPhoto, createTestPhoto } from './photos';

/** An account with 100 beads of A1, and a project that by default plans 90. */
async function createAccountWithProject(tier: Tier = 'free', project: Partial<NewProject> = {}) {
  const account = await createTestAccount(tier);
  const { database, syncDatabase } = account;
  addTestStock(database, { A1: 100 });
  const pattern = drawGrid(10, 9, () => 'A1');
  const projectId = createTestProject(database, { title: 'Coaster', pattern, ...project });
  await syncDatabase();

  async function pullProject() {
    await syncDatabase();
    return selectProject(database.getTables(), projectId);
  }

  async function pullLastLedgerEntry() {
    await syncDatabase();
    return selectLedgers(database.getTables()).get(getColourId('A1'))?.at(-1);
  }

  return { ...account, projectId, path: `/project/${projectId}`, pullProject, pullLastLedgerEntry };
}

test(
  'using more than is in stock warns, stops at 0 and logs the deficit',
  { tag: '@acceptance' },
  async ({ page }) => {
    const account = await createAccountWithProject();
    await openSignedIn(page, account, account.path);
    await getButton(page, 'Complete').click();
    await expect(page.getByLabel('A1 used')).toHaveValue('90');

    await page.getByLabel('A1 used').fill('120');
    await expect(page.getByText('Stock 100 → 0')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('1 colour will stop at 0');
    await getButton(page, 'Complete project').click();

    await expect(page.getByRole('status')).toContainText('1 colour ran short and stopped at 0');
    await expect.poll(account.pullLastLedgerEntry).toMatchObject({
      change: { reason: 'projectComplete', delta: -120 },
      countAfter: 0,
      deficit: 20,
    });
  },
);

test(
  'a fourth active project on the free plan opens the paywall',
  { tag: '@acceptance' },
  async ({ page }) => {
    const account = await createAccountAtProjectLimit();
    await openSignedIn(page, account, '/projects');

    await getButton(page, 'New project').click();
    await getButton(page, /^Blank pattern/).click();

    await expect(page).toHaveURL('/paywall');
  },
);

test('making a project again counts towards the free limit', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);

  for (const title of ['Coaster', 'Coaster (copy)', 'Coaster (copy) (copy)']) {
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await getButton(page, 'More options').click();
    await getButton(page, /^Make again/).click();
  }

  await expect(page).toHaveURL('/paywall');
});

test('undo returns a completed project and its beads', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);
  await getButton(page, 'Complete').click();
  await getButton(page, 'Complete project').click();

  await getButton(page, 'Undo').click();

  await getButton(page, 'Complete').click();
  await expect(page.getByText('Stock 100 → 10')).toBeVisible();
});

test('stock and stats follow a correction of the usage', async ({ page }) => {
  const account = await createAccountWithProject();
  const input = { actualUsage: createTestUsage({ A1: 90 }), deductsStock: true };
  completeProject(account.database, { id: account.projectId, title: 'Coaster' }, input);
  await account.syncDatabase();
  await openSignedIn(page, account, '/stats');
  await getButton(page, /^Coaster/).click();
  await getButton(page, 'Edit usage').click();

  await page.getByLabel('A1 used').fill('7.5');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a whole number');
  await page.getByLabel('A1 used').fill('75');
  await expect(page.getByText('Stock 10 → 25')).toBeVisible();
  await getButton(page, 'Add another colour').click();
  await getButton(page, /^A2 /).click();
  await page.getByLabel('A2 used').fill('5');
  await getButton(page, 'Save').click();

  await expect.poll(account.pullLastLedgerEntry).toMatchObject({ countAfter: 25 });
  await getButton(page, 'Back').click();
  const chart = page.getByRole('slider', { name: 'Beads used' });
  const chartWidth = await chart.evaluate((element) => element.clientWidth);
  await chart.tap({ position: { x: chartWidth - 4, y: 60 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /80 beads$/);
});

test('a blank pattern opens in the viewer, and can be renamed, found and deleted', async ({
  page,
}) => {
  await openSignedIn(page, await createAccountWithProject(), '/projects');
  await getButton(page, 'New project').click();
  await getButton(page, /^Blank pattern/).click();
  await page.getByLabel('Title').fill('Cat');
  await page.getByLabel('Rows').fill('301');
  await getButton(page, 'Create pattern').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 300');
  await page.getByLabel('Rows').fill('20');
  await getButton(page, 'Create pattern').click();
  await expect(page).toHaveURL(/\/pattern$/);

  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Open pattern')).toBeVisible();
  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Tabby');
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Search projects').click();
  await page.getByRole('textbox').fill('tab');
  await expect(page.getByText('1 found')).toBeVisible();

  await getButton(page, /^Tabby 29 × 20/).click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Delete project').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No projects match')).toBeVisible();
});

test('the timer survives a restart, and stops when another device pauses the project', async ({
  page,
}) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);
  const push = page.waitForResponse('**/sync/push');
  await getButton(page, 'Start').click();
  await push;

  await page.reload();
  await expect(getButton(page, /^Timer running/)).not.toContainText('0:00:00');

  // This device has not pulled the run, so it cannot stop it.
  pauseProject(account.database, account.projectId);
  await account.syncDatabase();
  await expect(getButton(page, 'Start')).toBeVisible();
});

test('the time can be corrected', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);

  await getButton(page, /^Time spent/).click();
  await page.getByLabel('Hours').fill('2');
  await page.getByLabel('Minutes').fill('5');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Time spent/)).toContainText('2:05:00');
});

test('notes save while the field still has focus', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  // In a browser, the scroll to the field blurs it, so only the second edit keeps the focus.
  await notesField.fill('For');
  await expect.poll(account.pullProject).toMatchObject({ notes: 'For' });

  await notesField.click();
  await page.keyboard.type(' Mum');

  await expect.poll(account.pullProject).toMatchObject({ notes: 'For Mum' });
  await expect(notesField).toBeFocused();
});

test('a photo is resized, loses its location, opens and can be removed', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);

  await addPhoto(page, i18n.t, await createTestPhoto('orange'));

  await expect(async () => {
    const photoKey = (await account.pullProject())?.photoKeys[0];
    const { data } = await account.client.get(`/media/${photoKey}`, {
      responseType: 'arraybuffer',
    });
    const { width, exif } = await sharp(data).metadata();
    expect({ width, exif }).toEqual({ width: 2048, exif: undefined });
  }).toPass();
  await getButton(page, 'Photo 1 of 1').click();
  await getButton(page, 'Remove photo').click();
  await expect.poll(account.pullProject).toMatchObject({ photoKeys: [] });
});

test('a swipe shows the next photo', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);
  await addPhoto(page, i18n.t, await createTestPhoto('orange'));
  await addPhoto(page, i18n.t, await createTestPhoto('teal'));
  await getButton(page, 'Photo 1 of 2').click();
  await getButton(page, 'Next photo').waitFor();

  await page.getByRole('img', { name: 'Photo 1 of 2' }).waitFor();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('a double press on Make again makes one copy', async ({ page }) => {
  const account = await createAccountWithProject();
  await openSignedIn(page, account, account.path);
  await getButton(page, 'More options').click();

  await pressButtonTwice(page, /^Make again/);

  await expect(async () => {
    await account.syncDatabase();
    expect(account.database.getTables().project.size).toBe(2);
  }).toPass();
});

test('the iron guide counts down, keeps its progress and ends with advice', async ({ page }) => {
  // Three zones of one bead each, which take the shortest time.
  const pattern = drawGrid(41, 1, (col) => (col % 20 === 0 ? 'A1' : undefined));
  const account = await createAccountWithProject('svip', { pattern });
  await openSignedIn(page, account, account.path);
  await getButton(page, 'Iron guide').click();
  await getButton(page, 'Start ironing').click();
  await expect(page.getByText('Move on')).toBeVisible();
  await getButton(page, 'Next').click();

  await getButton(page, 'Done').click();
  await getButton(page, 'Iron guide').click();
  await expect(page.getByText('Zone 2 of 3')).toBeVisible();

  await getButton(page, 'Next').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Cool it under a weight')).toBeVisible();
});

test('the iron guide leads a VIP to the paywall', async ({ page }) => {
  const account = await createAccountWithProject('vip');
  await openSignedIn(page, account, `${account.path}/iron`);
  await getButton(page, 'Unlock with SVIP').click();
  await expect(page).toHaveURL('/paywall');
});

test('a long stats period leads a VIP to the paywall', async ({ page }) => {
  await openSignedIn(page, await createAccountWithProject('vip'), '/stats');

  await page.getByRole('radio', { name: '90 days' }).click();
  await getButton(page, 'Unlock with SVIP').click();
  await expect(page).toHaveURL('/paywall');
});

test.describe('marking a project as not finished', () => {
  async function reopenCompletedProject(page: Page, account: TestAccount) {
    const { database } = account;
    addTestStock(database, { A1: 100 });
    const id = createTestProject(database, { title: 'Coaster' });
    const input = { actualUsage: createTestUsage({ A1: 90 }), deductsStock: true };
    completeProject(database, { id, title: 'Coaster' }, input);
    await account.syncDatabase();
    await openSignedIn(page, account, `/project/${id}`);
    await getButton(page, 'More options').click();
    await getButton(page, /^Mark as not finished/).click();
  }

  test('returns its beads on every device', async ({ page }) => {
    const account = await createTestAccount();
    await reopenCompletedProject(page, account);

    await expect(getButton(page, 'Complete')).toBeVisible();
    await expect
      .poll(async () => {
        await account.syncDatabase();
        return selectStockCounts(account.database.getTables());
      })
      .toEqual(createTestUsage({ A1: 100 }));
  });

  test('opens the paywall at the project limit', async ({ page }) => {
    await reopenCompletedProject(page, await createAccountAtProjectLimit());

    await expect(page).toHaveURL('/paywall');
  });
});

test('a double press creates one pattern, which the tab switches from Completed to show', async ({
  page,
}) => {
  await openSignedIn(page, await createTestAccount(), '/projects');
  await page.getByRole('radio', { name: 'Completed' }).click();
  await getButton(page, 'New project').click();
  await getButton(page, /^Blank pattern/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Coaster');

  await pressButtonTwice(page, 'Create pattern');

  await expect(page).toHaveURL(/pattern$/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Complete')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('radio', { name: 'In progress' })).toBeChecked();
  await expect(page.getByText('1 in progress')).toBeVisible();
});
