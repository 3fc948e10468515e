import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { deleteProject } from '@/actions/projectLifecycle';
import { updateProject } from '@/actions/projects';
import type { Tier } from '@/core/entitlement';

import { chooseFile, downloadFile, uploadTestImages } from '../e2e/files';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import { API_URL } from '../e2e/servers';
import { createDemoAccount, defineScreen, defineState } from './defineScene';

async function openShare(page: Page, tier: Tier = 'vip') {
  const account = await createDemoAccount(tier);
  const projectId = account.getProjectId();
  updateProject(account.database, projectId, { photoKeys: await uploadTestImages(account.client) });
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/share`);
}

async function openImport(page: Page) {
  await openSignedIn(page, await createTestAccount(), '/project/import');
}

async function previewPackage(page: Page, t: TFunction, path: string) {
  await chooseFile(page, t('sharing.import.pick'), path);
  await page.getByText(t('sharing.import.action')).waitFor();
}

defineScreen('sharing-package', async (page, t) => {
  await openShare(page);
  await page.getByText(t('sharing.package.privacy')).waitFor();
});

defineState('sharing-package-locked', async (page, t) => {
  await openShare(page, 'free');
  await page.getByText(t('sharing.package.locked')).waitFor();
});

defineState('sharing-package-progress', async (page, t) => {
  await page.route(`${API_URL}/media/*`, () => {});
  await openShare(page);
  await page.getByRole('button', { name: t('sharing.package.action') }).click();
});

defineState('sharing-package-offline', async (page, t) => {
  await page.route(`${API_URL}/media/*`, (route) => route.abort());
  await openShare(page);
  await page.getByRole('button', { name: t('sharing.package.action') }).click();
  await page.getByText(t('sharing.unavailableImages.title', { count: 2 })).waitFor();
});

defineScreen('sharing-print', async (page, t) => {
  await openShare(page);
  await page.getByRole('radio', { name: t('sharing.print.label') }).click();
  await page.getByRole('switch', { name: t('sharing.print.trueSize') }).click();
});

defineState('sharing-import-start', async (page, t) => {
  await openImport(page);
  await page.getByText(t('sharing.import.title')).waitFor();
});

defineState('sharing-import-refused', async (page, t) => {
  await openImport(page);
  await chooseFile(page, t('sharing.import.pick'), 'test/fixtures/exportV1.zip');
  await page.getByRole('alert').waitFor();
});

defineScreen('sharing-import', async (page, t) => {
  await openShare(page);
  const { path } = await downloadFile(page, t('sharing.package.action'));
  await page.goto('/project/import');
  await previewPackage(page, t, path);
});

defineState('sharing-import-custom-colour', async (page, t) => {
  await openImport(page);
  await previewPackage(page, t, 'test/fixtures/packageV1.pegwise.zip');
});

defineScreen('sharing-data', async (page, t) => {
  await openSignedIn(page, await createDemoAccount(), '/settings/data');
  await page.getByText(t('sharing.export.title')).waitFor();
});

defineScreen('sharing-restore', async (page, t) => {
  const { database, syncDatabase, getProjectId, ...account } = await createDemoAccount();
  await openSignedIn(page, account, '/settings/data');
  const { path } = await downloadFile(page, t('sharing.export.action'));
  for (const title of ['Autumn fox', 'Ringed planet']) deleteProject(database, getProjectId(title));
  await syncDatabase();
  await page
    .getByText(`${database.getTables().project.size}${t('sharing.counts.projects')}`)
    .waitFor();
  await chooseFile(page, t('sharing.restore.pick'), path);
  await page.getByRole('switch', { name: 'Autumn fox' }).click();
});
