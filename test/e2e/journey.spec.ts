import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_CODE } from '../../dev/testUsers';
import { generateCodedChart } from '../charts/codedChart';
import { expect, test } from './fixtures';
import { createRecognitionSteps } from './recognitionSteps';

const PROJECT_TITLE = 'Sunflower';
const SHORTFALL = 5;

const getButton = (page: Page, name: string) => page.getByRole('button', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function signInByEmail(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send a code').click();
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(TEST_CODE);
}

async function expectStockCounts(page: Page, expectedCounts: Record<string, number>) {
  await openTab(page, 'Stock');
  const rows = page.getByTestId('stock-row');
  await expect(rows).toHaveCount(Object.keys(expectedCounts).length);
  for (const [code, count] of Object.entries(expectedCounts)) {
    const row = rows.filter({ hasText: new RegExp(`^${code}MARD`) });
    await expect(row.getByText(String(count), { exact: true })).toBeVisible();
  }
}

test('a newcomer buys what a chart needs and finds the same data on a second device', async ({
  page,
  secondPage,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const chart = await generateCodedChart();
  const neededCounts = chart.labels.counts;
  const [shortCode] = Object.keys(neededCounts);
  const initialCounts = { ...neededCounts, [shortCode]: neededCounts[shortCode] - SHORTFALL };

  await test.step('sign in', () => signInByEmail(page, email));

  await test.step('add stock', async () => {
    await expect(page.getByText('Set counts for your colours')).toBeVisible();
    for (const [code, count] of Object.entries(initialCounts)) {
      await page.getByRole('textbox', { name: 'Code or name' }).fill(code);
      await page.getByRole('button', { name: new RegExp(`^${code} MARD`) }).click();
      await getButton(page, 'Count: 0').click();
      await page.getByRole('textbox', { name: 'Count' }).fill(String(count));
      await getButton(page, 'Save').click();
      await getButton(page, 'Back').click();
    }
    await page.getByRole('button', { name: 'Clear', exact: true }).click();
    await expectStockCounts(page, initialCounts);
  });

  await test.step('turn the chart into a pattern', async () => {
    const steps = createRecognitionSteps(page);
    await openTab(page, 'Projects');
    await getButton(page, 'Start a project').click();
    await getButton(page, 'From an image').click();
    await steps.chooseImage(chart.encoded, `${PROJECT_TITLE}.png`);
    await steps.readChart();
    await steps.pressButton('Create pattern');
    await steps.pressButton('Save project');
  });

  await test.step('see the shortfall', async () => {
    await getButton(page, 'Plan check 1 colour short').click();
    await expect(page.getByTestId('plan-row').first()).toHaveText(
      new RegExp(`^${shortCode} .*Short by ${SHORTFALL}Need ${neededCounts[shortCode]} `),
    );
  });

  await test.step('buy the shortfall', async () => {
    await getButton(page, 'Add shortages to list').click();
    await page.getByRole('checkbox', { name: new RegExp(`^${shortCode} `) }).click();
    await getButton(page, 'Mark bought · 1').click();
    await getButton(page, `Add ${SHORTFALL} beads to stock`).click();
    await expect(page.getByText('Nothing missing.')).toBeVisible();
    await expectStockCounts(page, neededCounts);
  });

  await test.step('find the same data on a second device', async () => {
    await signInByEmail(secondPage, email);
    await expectStockCounts(secondPage, neededCounts);
    await openTab(secondPage, 'Shopping');
    await expect(secondPage.getByText('Nothing missing.')).toBeVisible();
    await openTab(secondPage, 'Projects');
    await getButton(secondPage, PROJECT_TITLE).click();
    await expect(getButton(secondPage, 'Plan check Stock covers it')).toBeVisible();
    await getButton(secondPage, 'Open pattern').last().click();
    const { cols, rows } = chart.options;
    await expect(secondPage.getByLabel(`Pattern, ${cols} columns by ${rows} rows`)).toBeVisible();
  });
});
