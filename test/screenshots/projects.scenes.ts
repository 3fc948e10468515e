import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { updatePatternProgress } from '@/actions/patternProgress';
import { updateProject } from '@/actions/projects';
import { startTimer } from '@/actions/timer';
import type { Tier } from '@/core/entitlement';
import type { Database } from '@/db/database';

import { drawGrid } from '../../dev/sampleData/drawing';
import { pressButton } from '../e2e/controls';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import { addPhoto, createTestPhoto } from '../e2e/photos';
import { createTestProject, createTestUsage } from '../factories';
import { createDemoAccount, defineScreen, defineState } from './defineScene';

async function openDemoPath(page: Page, path: string, tier?: Tier) {
  await openSignedIn(page, await createDemoAccount(tier), path);
}

async function openDemoProject(page: Page, subpath = '', title?: string, tier?: Tier) {
  const account = await createDemoAccount(tier);
  await openSignedIn(page, account, `/project/${account.getProjectId(title)}${subpath}`);
}

/** Opens the project whose id `seed` returns, in an otherwise empty account. */
async function openSeededProject(page: Page, seed: (database: Database) => string, subpath = '') {
  const account = await createTestAccount('svip');
  const projectId = seed(account.database);
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}${subpath}`);
}

function createColourList(database: Database) {
  const manualUsage = createTestUsage({ C5: 1240, H2: 610, A6: 380, F2: 240, H7: 96 });
  return createTestProject(database, { title: 'Lighthouse from the magazine', manualUsage });
}

function createUnsyncedProject(database: Database) {
  const projectId = createTestProject(database, { title: 'Made on the tablet' });
  updateProject(database, projectId, { patternId: database.createId() });
  return projectId;
}

function createLargeIronedProject(database: Database) {
  const codes = ['C5', 'H2', 'A6', 'F2'];
  const pattern = drawGrid(300, 240, (col, row) => {
    const distance = Math.hypot(col - 150, row - 120);
    return distance < 150 ? codes[Math.floor(distance / 14) % codes.length] : undefined;
  });
  const projectId = createTestProject(database, { title: 'Wall target', pattern });
  const [patternId] = database.getTables().pattern.keys();
  updatePatternProgress(database, patternId, { ironProgress: 104 });
  return projectId;
}

async function openProjectWithPhotos(page: Page, t: TFunction) {
  await openDemoProject(page);
  await addPhoto(page, t, await createTestPhoto('#F77C31'));
  await addPhoto(page, t, await createTestPhoto('#2BA8E0'));
}

defineScreen('projects-list', (page) => openDemoPath(page, '/projects'));

defineState('projects-list-empty', async (page) => {
  await openSignedIn(page, await createTestAccount(), '/projects');
});

defineState('projects-list-completed', async (page, t) => {
  await openDemoPath(page, '/projects');
  await page.getByRole('radio', { name: t('projects.status.completed') }).click();
});

defineState('projects-list-search', async (page, t) => {
  await openDemoPath(page, '/projects');
  await pressButton(page, t('projects.search.open'));
  await page.getByRole('textbox').fill('mandala');
});

defineState('projects-list-without-patterns', async (page) => {
  const account = await createTestAccount('free', (database) => {
    startTimer(database, createColourList(database));
    createUnsyncedProject(database);
  });
  await openSignedIn(page, account, '/projects');
});

defineScreen('projects-new', (page) => openDemoPath(page, '/project/new', 'free'));
defineScreen('projects-new-blank', (page) => openDemoPath(page, '/project/new-blank'));
defineScreen('projects-detail', (page) => openDemoProject(page));
defineState('projects-detail-completed', (page) => openDemoProject(page, '', 'Jam jar tag'));
defineState('projects-detail-colour-list', (page) => openSeededProject(page, createColourList));
defineState('projects-detail-unsynced', (page) => openSeededProject(page, createUnsyncedProject));

defineState('projects-detail-menu', async (page, t) => {
  await openDemoProject(page);
  await pressButton(page, t('common.more'));
});

defineState('projects-detail-time', async (page, t) => {
  await openDemoProject(page);
  await page.getByText(t('projects.timer.timeSpent')).click();
});

defineState('projects-detail-photos', async (page, t) => {
  await openProjectWithPhotos(page, t);
  await page.getByText(t('projects.notes.hint')).scrollIntoViewIfNeeded();
});

defineState('projects-photo', async (page, t) => {
  await openProjectWithPhotos(page, t);
  await pressButton(page, t('projects.photos.position', { number: 1, total: 2 }));
});

defineScreen('projects-complete', (page) => openDemoProject(page, '/complete'));

defineScreen('projects-iron-intro', (page) => openDemoProject(page, '/iron'));
defineState('projects-iron-locked', (page) => openDemoProject(page, '/iron', undefined, 'vip'));
defineState('projects-iron-empty', (page) => openSeededProject(page, createColourList, '/iron'));
defineState('projects-iron-large', (page) =>
  openSeededProject(page, createLargeIronedProject, '/iron'),
);

defineScreen('projects-iron-zone', async (page, t) => {
  await openDemoProject(page, '/iron');
  for (const name of [t('iron.start'), t('common.next'), t('common.next')]) {
    await pressButton(page, name);
  }
});

defineState('projects-iron-finished', async (page, t) => {
  await openDemoProject(page, '/iron');
  const next = t('common.next');
  for (const name of [t('iron.start'), next, next, next, t('common.done')]) {
    await pressButton(page, name);
  }
});

defineScreen('projects-stats', (page) => openDemoPath(page, '/stats'));

defineState('projects-stats-empty', async (page) => {
  await openSignedIn(page, await createTestAccount(), '/stats');
});

defineState('projects-stats-year', async (page, t) => {
  await openDemoPath(page, '/stats');
  await page.getByRole('radio', { name: t('stats.periods.365') }).click();
  await page.getByRole('slider').tap();
});

defineState('projects-stats-pieces', async (page) => {
  await openDemoPath(page, '/stats');
  await page.getByRole('slider').hover();
  await page.mouse.wheel(0, 800);
});

defineState('projects-stats-locked', async (page, t) => {
  await openDemoPath(page, '/stats', 'free');
  await page.getByRole('radio', { name: t('stats.periods.90') }).click();
});
