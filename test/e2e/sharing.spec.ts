import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';

import { deleteProject } from '@/actions/projectLifecycle';
import type { Tier } from '@/core/entitlement';
import { selectProjects } from '@/db/selectors/projects';

import { addTestStock, createTestProject } from '../factories';
import { createFullProject, getRecordsByKey, getSharedValues } from '../transfers';
import { chooseFile, downloadFile, uploadTestImages } from './files';
import {
  createAccountAtProjectLimit,
  createTestAccount,
  expect,
  openSignedIn,
  test,
  type TestAccount,
} from './fixtures';

const PACKAGE_PATH = 'test/fixtures/packageV1.pegwise.zip';
const EXPORT_PATH = 'test/fixtures/exportV1.zip';

async function createSender(tier: Tier) {
  const account = await createTestAccount(tier);
  const imageKeys = await uploadTestImages(account.client);
  const project = createFullProject(account.database, imageKeys);
  await account.syncDatabase();
  return { ...account, imageKeys, project, sharePath: `/project/${project.id}/share` };
}

async function pullProjects({ database, syncDatabase }: TestAccount) {
  await syncDatabase();
  return selectProjects(database.getTables());
}

async function pullRecords({ database, syncDatabase }: TestAccount) {
  await syncDatabase();
  return getRecordsByKey(database);
}

function downloadImages({ client }: TestAccount, imageKeys: string[]) {
  const options = { responseType: 'arraybuffer', validateStatus: null } as const;
  return Promise.all(
    imageKeys.map(async (key) => (await client.get(`/media/${key}`, options)).data),
  );
}

function readManifest(path: string) {
  return JSON.parse(strFromU8(unzipSync(readFileSync(path))['manifest.json']));
}

test(
  'a package gives another account the same project, pattern, swaps and images',
  { tag: '@acceptance' },
  async ({ page, secondPage }) => {
    const sender = await createSender('vip');
    const recipient = await createTestAccount('free', (database) =>
      addTestStock(database, { A1: 10, B3: 10 }),
    );
    await openSignedIn(secondPage, sender, `/project/${sender.project.id}`);
    await secondPage.getByRole('button', { name: 'Share' }).click();
    const file = await downloadFile(secondPage, 'Share package');
    expect(file.name).toBe('Fox 狐狸 🦊.pegwise.zip');

    await openSignedIn(page, recipient, '/project/new');
    await page.getByRole('button', { name: 'Import a package' }).click();
    await chooseFile(page, 'Choose a file', file.path);
    await expect(page.getByText('1 colour short')).toBeVisible();
    await page.getByRole('button', { name: 'Add to my projects' }).click();

    await expect(page.getByRole('heading', { name: sender.project.title })).toBeVisible();
    await expect.poll(() => pullProjects(recipient)).toHaveLength(1);
    const [copy] = await pullProjects(recipient);
    expect(getSharedValues(copy)).toEqual(getSharedValues(sender.project));
    expect(copy.status).toBe('inProgress');
    await expect
      .poll(() => downloadImages(recipient, sender.imageKeys))
      .toEqual(await downloadImages(sender, sender.imageKeys));
  },
);

test('an export restored into an empty account gives the same data', async ({
  page,
  secondPage,
}) => {
  const source = await createSender('free');
  const target = await createTestAccount();
  await openSignedIn(secondPage, source, '/settings/data');
  const file = await downloadFile(secondPage, 'Export all data');

  await openSignedIn(page, target, '/settings/data');
  await chooseFile(page, 'Choose an export', file.path);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Your data has been restored').last()).toBeVisible();
  await expect.poll(() => pullRecords(target)).toEqual(await pullRecords(source));
  await expect
    .poll(() => downloadImages(target, source.imageKeys))
    .toEqual(await downloadImages(source, source.imageKeys));
});

test('a project deleted since an export comes back only on request', async ({ page }) => {
  const account = await createSender('free');
  await openSignedIn(page, account, '/settings/data');
  const file = await downloadFile(page, 'Export all data');
  deleteProject(account.database, account.project.id);
  await account.syncDatabase();
  await expect(page.getByText('0Projects')).toBeVisible();

  await chooseFile(page, 'Choose an export', file.path);
  await expect(page.getByText('It stays deleted unless')).toBeVisible();
  await page.getByRole('switch', { name: account.project.title }).click();
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect.poll(() => pullProjects(account)).toEqual([account.project]);
});

test('a free user prints, and shares without notes or photos after subscribing', async ({
  page,
}) => {
  const sender = await createSender('free');
  await openSignedIn(page, sender, sender.sharePath);
  await page.getByRole('radio', { name: 'Printable PDF' }).click();
  const pdf = await downloadFile(page, 'Create PDF');
  expect(readFileSync(pdf.path, 'utf8')).toContain('>B3<');

  await page.getByRole('radio', { name: 'Package' }).click();
  await page.getByRole('switch', { name: 'Notes' }).click();
  await page.getByRole('switch', { name: 'Photos' }).click();
  await page.getByRole('button', { name: 'Share package' }).click();
  const file = await downloadFile(page, 'Get VIP');

  expect(readManifest(file.path)).toMatchObject({
    project: { notes: '', photoKeys: [] },
    images: [sender.imageKeys[0]],
  });
});

test('an export asks before leaving out an image that cannot be downloaded', async ({ page }) => {
  const photoKeys = ['0'.repeat(64)];
  const account = await createTestAccount('free', (database) =>
    createTestProject(database, { photoKeys }),
  );
  await openSignedIn(page, account, '/settings/data');

  await page.getByRole('button', { name: 'Export all data' }).click();

  await expect(page.getByText('1 image is not on this device')).toBeVisible();
  const file = await downloadFile(page, 'Continue without it');
  expect(readManifest(file.path).omittedImages).toEqual(photoKeys);
});

test('import refuses an export, and then accepts another file', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), '/project/import');

  await chooseFile(page, 'Choose a file', EXPORT_PATH);
  await expect(page.getByRole('alert')).toContainText('That is an export of a whole account');

  await chooseFile(page, 'Choose another file', PACKAGE_PATH);
  await expect(page.getByRole('button', { name: 'Add to my projects' })).toBeVisible();
});

test('import stops at the project limit', async ({ page }) => {
  const account = await createAccountAtProjectLimit();
  await openSignedIn(page, account, '/project/import');

  await chooseFile(page, 'Choose a file', PACKAGE_PATH);
  await page.getByRole('button', { name: 'Add to my projects' }).click();
  await expect(page).toHaveURL(/paywall/);
  expect(await pullProjects(account)).toHaveLength(3);
});
