import type { Page } from '@playwright/test';

import { addEditableProject } from '../createTestEditor';
import { addTestStock, createTestGrid, createTestProject, createTestUsage } from '../factories';
import { getButton, pressButton, pressButtonTwice } from './controls';
import {
  createAccountAtProjectLimit,
  createTestAccount,
  expect,
  openSignedIn,
  test,
} from './fixtures';

type CountsByCode = Record<string, number>;

async function openPlanCheck(
  page: Page,
  stockCounts: CountsByCode,
  neededCounts: CountsByCode,
  inPlan = true,
) {
  let projectId = '';
  const account = await createTestAccount('free', (database) => {
    addTestStock(database, stockCounts);
    projectId = createTestProject(database, { manualUsage: createTestUsage(neededCounts), inPlan });
  });
  await openSignedIn(page, account, `/project/${projectId}`);
  await page.getByRole('button', { name: 'Plan check' }).click();
}

test(
  'a colour with too few beads is short and on the shopping list',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openPlanCheck(page, { A1: 100 }, { A1: 150 });
    await expect(page.getByTestId('plan-row')).toHaveText(
      /^A1 .*Short by 50Need 150 · Stock 100 · Reserved 150/,
    );

    await page.getByRole('button', { name: 'Add shortages to list' }).click();

    await expect(
      page.getByRole('checkbox', { name: 'A1 Cream Test project 50 1 bag' }),
    ).toBeVisible();
  },
);

test(
  'marking the shortfall bought restocks it and empties the list',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openPlanCheck(page, { A1: 100 }, { A1: 150 });
    await page.getByRole('button', { name: 'Add shortages to list' }).click();

    await page.getByRole('checkbox', { name: /^A1 / }).click();
    await page.getByRole('button', { name: 'Mark bought · 1' }).click();
    await expect(page.getByRole('textbox', { name: 'MARD A1' })).toHaveValue('50');
    await page.getByRole('button', { name: 'Add 50 beads to stock' }).click();

    await expect(page.getByText('Nothing missing.')).toBeVisible();
    await page.getByRole('tab', { name: 'Stock' }).click();
    await expect(page.getByTestId('stock-row')).toHaveText([/^A1MARD.*150$/]);
  },
);

test(
  'similar colours are the stocked ones by ascending ΔE',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openPlanCheck(page, { F5: 900, C8: 500, C26: 20, C3: 300 }, { C5: 40 });

    await page.getByRole('button', { name: 'Find similar' }).click();

    const rows = page.getByTestId('similar-row');
    await expect(rows).toHaveText([/^C26 .*too few/, /^C3 .*300 available/, /^C8 /, /^F5 /]);
    const distances = (await rows.allTextContents()).map((text) =>
      Number(/ΔE (\d+\.\d)/.exec(text)?.[1]),
    );
    expect(distances[0]).toBeGreaterThan(0);
    expect(distances).toEqual([...distances].sort((first, second) => first - second));
  },
);

test('using a similar colour covers the project until the swap is removed', async ({ page }) => {
  await openPlanCheck(page, { C3: 300 }, { C5: 40 });

  await page.getByRole('button', { name: 'Find similar' }).click();
  await page.getByRole('button', { name: 'Use C3' }).click();
  await expect(page.getByText('You have every colour')).toBeVisible();

  await page.getByRole('button', { name: 'Go back to C5' }).click();
  await expect(page.getByTestId('plan-row')).toHaveText([/^C5 .*Missing/]);
});

test.describe('using a similar colour for a partly placed one', () => {
  test.beforeEach(async ({ page }) => {
    const account = await createTestAccount();
    addTestStock(account.database, { C5: 6, C3: 300 });
    const grid = createTestGrid(['C5 C5 C5', 'C5 C5 C5', 'C5 C5 C5']);
    const { editor, projectId } = addEditableProject(account.database, grid);
    editor.markCells([0, 1, 2, 3, 4, 5], true);
    await account.syncDatabase();
    await openSignedIn(page, account, `/project/${projectId}/plan`);
    await getButton(page, /Find similar/).click();
    await getButton(page, 'Use C3').click();
  });

  test('can replace only the unplaced beads, with Undo', async ({ page }) => {
    const rows = page.getByTestId('plan-row');

    await getButton(page, /^Only the 3 not placed/).click();
    await expect(rows.filter({ hasText: /^C5 / })).toContainText('Need 6');
    await expect(rows.filter({ hasText: /^C3 / })).toContainText('Need 3');

    await getButton(page, 'Undo').click();
    await expect(rows).toHaveText([/^C5 .*Need 9/]);
  });

  test('can swap all the beads', async ({ page }) => {
    await getButton(page, /^All 9/).click();

    await expect(page.getByTestId('plan-row')).toHaveText([/^C3 .*Need 9/]);
    await expect(getButton(page, 'Go back to C5')).toBeVisible();
  });
});

test('a toast outlives the form that raised it, but not the screen that follows', async ({
  page,
}) => {
  await page.clock.install();
  await openPlanCheck(page, { C3: 300 }, { C5: 40 });
  await getButton(page, /Find similar/).click();
  await getButton(page, 'Use C3').click();
  await expect(page.getByText('You have every colour')).toBeVisible();
  await page.clock.runFor(1000);
  await expect(getButton(page, 'Undo')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getButton(page, /^Plan check/)).toBeVisible();
  // A retrying assertion would also pass when the toast times out.
  expect(await getButton(page, 'Undo').count()).toBe(0);
});

test('a purchase rounds up to bags, and buying too few leaves the rest', async ({ page }) => {
  await openPlanCheck(page, {}, { A1: 150, B2: 1200 }, false);
  await page.getByRole('button', { name: 'Add shortages to list' }).click();

  await page.getByRole('button', { name: 'Mark bought' }).click();
  await page.getByRole('button', { name: 'Round up to whole bags' }).click();
  await expect(page.getByRole('textbox', { name: 'MARD B2' })).toHaveValue('2000');
  await page.getByRole('textbox', { name: 'MARD B2' }).fill('900');
  await page.getByRole('button', { name: 'Add 1,900 beads to stock' }).click();

  await expect(page.getByRole('checkbox', { name: /^B2 .* 300 1 bag/ })).toBeVisible();
  await expect(page.getByTestId('shopping-row')).toHaveCount(1);
});

test('a typed colour list becomes a project once every line can be read', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), '/project/new-list');
  const listField = page.getByRole('textbox', { name: 'Colours and counts' });

  await page.getByRole('textbox', { name: 'Title' }).fill('Party favours');
  await listField.pressSequentially('a1 120\nK77 30');
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByText('Correct or remove the lines')).toBeVisible();

  await listField.fill('a1 120\nB7 30');
  await page.getByRole('button', { name: 'Create project' }).click();
  await expect(page.getByRole('button', { name: 'Plan check 2 colours short' })).toBeVisible();
});

test('a double press records one purchase and closes one screen', async ({ page }) => {
  await openPlanCheck(page, { A1: 100 }, { A1: 124 });
  await pressButton(page, 'Add shortages to list');
  await pressButton(page, 'Mark bought');

  await pressButtonTwice(page, 'Add 24 beads to stock');

  await expect(page).toHaveURL('/shopping');
  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(page.getByTestId('stock-row')).toHaveText([/^A1MARD.*124$/]);
});

test('a double press creates one colour list project', async ({ page }) => {
  await openSignedIn(page, await createTestAccount(), '/project/new-list');
  await page.getByRole('textbox', { name: 'Title' }).fill('Party favours');
  await page.getByRole('textbox', { name: 'Colours and counts' }).fill('A1 120');

  await pressButtonTwice(page, 'Create project');

  await expect(getButton(page, /^Plan check/)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Projects' }).click();
  await expect(page.getByText('1 in progress')).toBeVisible();
});

test('a form submits again after its paywall was dismissed', async ({ page }) => {
  await openSignedIn(page, await createAccountAtProjectLimit(), '/project/new-list');
  await page.getByRole('textbox', { name: 'Title' }).fill('Party favours');
  await page.getByRole('textbox', { name: 'Colours and counts' }).fill('A1 120');
  await pressButtonTwice(page, 'Create project');
  await pressButton(page, 'Close');
  await expect(page).toHaveURL('/project/new-list');

  await pressButton(page, 'Create project');

  await expect(page).toHaveURL('/paywall');
});

test('several short colours are swapped at once', async ({ page }) => {
  await openPlanCheck(page, { C26: 100, F4: 100 }, { C5: 40, F5: 30 });

  await pressButton(page, 'Use what I have');
  await pressButton(page, 'Swap 2 colours');

  await expect(page.getByTestId('plan-row')).toHaveText([/^C26 .*OK/, /^F4 .*OK/]);
});
