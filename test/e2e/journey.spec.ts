import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TEST_CODE } from '../../dev/testUsers';
import { generateCodedChart } from '../charts/codedChart';
import { getButton, pressButton, typeCount } from './controls';
import { expect, test } from './fixtures';
import { createRecognitionSteps } from './recognitionSteps';

const PROJECT_TITLE = 'Sunflower';
const SHORTFALL = 5;

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function signInByEmail(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send a code');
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
      await pressButton(page, new RegExp(`^${code} MARD`));
      await typeCount(page, String(count));
      await pressButton(page, 'Back');
    }
    await pressButton(page, 'Clear');
    await expectStockCounts(page, initialCounts);
  });

  await test.step('turn the chart into a pattern', async () => {
    const steps = createRecognitionSteps(page);
    await openTab(page, 'Projects');
    await pressButton(page, 'Start a project');
    await pressButton(page, /^From an image/);
    await steps.chooseImage(chart.encoded, `${PROJECT_TITLE}.png`);
    await steps.readChart();
    await pressButton(page, 'Create pattern');
    await pressButton(page, 'Save project');
  });

  await test.step('see the shortfall', async () => {
    await pressButton(page, 'Plan check 1 colour short');
    await expect(page.getByTestId('plan-row').first()).toHaveText(
      new RegExp(`^${shortCode} .*Short by ${SHORTFALL}Need ${neededCounts[shortCode]} `),
    );
  });

  await test.step('buy the shortfall', async () => {
    await pressButton(page, 'Add shortages to list');
    await page.getByRole('checkbox', { name: new RegExp(`^${shortCode} `) }).click();
    await pressButton(page, 'Mark bought · 1');
    await pressButton(page, `Add ${SHORTFALL} beads to stock`);
    await expect(page.getByText('Nothing missing.')).toBeVisible();
    await expectStockCounts(page, neededCounts);
  });

  await test.step('find the same data on a second device', async () => {
    await signInByEmail(secondPage, email);
    await expectStockCounts(secondPage, neededCounts);
    await openTab(secondPage, 'Shopping');
    await expect(secondPage.getByText('Nothing missing.')).toBeVisible();
    await openTab(secondPage, 'Projects');
    await pressButton(secondPage, new RegExp(`^${PROJECT_TITLE}`));
    await expect(getButton(secondPage, 'Plan check Stock covers it')).toBeVisible();
    await pressButton(secondPage, 'Open pattern');
    const { cols, rows } = chart.options;
    await expect(secondPage.getByLabel(`Pattern, ${cols} columns by ${rows} rows`)).toBeVisible();
  });
});
