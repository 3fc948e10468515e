import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { confirmRecognition } from '@/actions/recognition';

import { generateCodedChart } from '../charts/codedChart';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import {
  createBlankPng,
  createRecognitionSteps,
  enableFakeCamera,
  stallImageDecoding,
} from '../e2e/recognitionSteps';
import { defineScreen, defineState } from './defineScene';

/** Without codes, fills that deviate from the catalogue give flagged rows. */
const UNCODED_CHART = { showCodes: false, legend: null, fillDeviation: 12 };

enableFakeCamera();

async function openSource(page: Page, t: TFunction) {
  await openSignedIn(page, await createTestAccount(), '/recognition');
  return createRecognitionSteps(page, t);
}

async function openGrid(page: Page, t: TFunction, overrides = {}) {
  const chart = await generateCodedChart({ colourCount: 7, ...overrides });
  const steps = await openSource(page, t);
  await steps.chooseImage(chart.encoded);
  await page.getByRole('heading', { name: t('recognition.grid.title') }).waitFor();
  return { ...steps, chart };
}

async function openReview(page: Page, t: TFunction, overrides = {}) {
  const steps = await openGrid(page, t, overrides);
  await steps.readChart();
  return steps;
}

async function openRow(page: Page, t: TFunction, overrides = {}) {
  const steps = await openReview(page, t, overrides);
  await page.getByTestId('colour-row').first().click();
  return steps;
}

defineScreen('recognition-source', openSource);

defineState('recognition-source-locked', async (page) => {
  const account = await createTestAccount('free', (database) =>
    confirmRecognition(database, { title: 'First chart' }),
  );
  await openSignedIn(page, account, '/recognition');
});

defineState('recognition-source-denied', async (page, t) => {
  await (await openSource(page, t)).pressButton(t('images.sources.camera'));
  await page.getByRole('alert').waitFor();
});

defineState('recognition-camera', async (page, t) => {
  await page.context().grantPermissions(['camera']);
  await (await openSource(page, t)).pressButton(t('images.sources.camera'));
  await page.getByRole('button', { name: t('images.camera.shutter'), disabled: false }).waitFor();
});

defineState('recognition-progress', async (page, t) => {
  const steps = await openSource(page, t);
  await stallImageDecoding(page);
  await steps.chooseImage(await createBlankPng(900, 700));
  await page.getByRole('progressbar').waitFor();
});

defineScreen('recognition-grid', openGrid);

defineState('recognition-grid-dragging', async (page, t) => {
  const { holdCorner, chart } = await openGrid(page, t);
  await holdCorner('bottomRight', { x: 580, y: 680 }, chart.image.width);
});

defineState('recognition-grid-manual', async (page, t) => {
  await (await openSource(page, t)).chooseImage(await createBlankPng(900, 700));
  await page.getByRole('heading', { name: t('recognition.grid.manualTitle') }).waitFor();
});

defineScreen('recognition-review', openReview);

defineState('recognition-review-flagged', (page, t) => openReview(page, t, UNCODED_CHART));

defineScreen('recognition-row', (page, t) => openRow(page, t, UNCODED_CHART));

defineScreen('recognition-cells', async (page, t) => {
  await (await openRow(page, t)).pressButton(t('recognition.edit.showCells'));
  await page.getByRole('checkbox').nth(6).click();
});

defineScreen('recognition-compare', async (page, t) => {
  await (await openReview(page, t)).pressButton(t('recognition.compare.title'));
  await page.getByTestId('chart-image').filter({ visible: true }).click({ force: true });
});

defineState('recognition-confirm', async (page, t) => {
  await (await openReview(page, t, UNCODED_CHART)).pressButton(t('recognition.review.create'));
});
