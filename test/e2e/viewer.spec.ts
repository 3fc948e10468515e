import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Point } from '@/core/homography';
import { createBlankCellGrid } from '@/core/pattern';
import { selectProjects } from '@/db/selectors/projects';

import { drawGrid } from '../../dev/sampleData/drawing';
import { createTestGrid, createTestUsage, getColourId } from '../factories';
import { getButton, pickColour } from './controls';
import { expect, test } from './fixtures';
import {
  createTouchscreen,
  getElementCentre,
  openViewer,
  translatePoint,
  waitForCurrentCell,
} from './viewerPage';

/** In points, after "Go to current cell". */
const CELL_SIZE = 31;
const SIX_COLOURS = createTestGrid(['A1 A2 A3', 'A4 A5 A6']);
const STRIPES = drawGrid(40, 40, (col) => (col % 8 < 5 ? 'A1' : 'B2'));
const CENTRE_CELL = { currentCell: 20 * 40 + 20 };

const pressLastButton = (page: Page, name: string | RegExp) => getButton(page, name).last().click();
const selectTool = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const getDistance = (first: Point, second: Point) =>
  Math.hypot(first.x - second.x, first.y - second.y);

async function goToCurrentCell(page: Page) {
  await pressLastButton(page, 'Go to current cell');
  const centre = await getElementCentre(page, 'pattern-canvas');
  await expect
    .poll(async () => getDistance(await waitForCurrentCell(page), centre))
    .toBeLessThan(2);
  return centre;
}

test('replacing a colour moves its planned usage', { tag: '@acceptance' }, async ({ page }) => {
  const { pullProject } = await openViewer(
    page,
    drawGrid(10, 5, (_, row) => (row < 4 ? 'B2' : 'B3')),
  );

  await selectTool(page, 'Replace');
  await pressLastButton(page, 'B2, 40 beads');
  await pressLastButton(page, 'Choose the new colour');
  await pickColour(page, 'B3');

  await expect(page.getByRole('button', { name: 'B3, 50 beads' })).toBeVisible();
  await expect
    .poll(async () => (await pullProject()).plannedUsage)
    .toEqual(createTestUsage({ B3: 50 }));
});

test('a toast lies above the canvas buttons', async ({ page }) => {
  await openViewer(page, SIX_COLOURS, { currentCell: 0 });
  const getBounds = (element: Element) => element.getBoundingClientRect().toJSON();
  const buttonBounds = await getButton(page, 'Go to current cell').evaluate(getBounds);

  for (const name of ['A1', 'A2', 'A3', 'A4', 'A5', 'A6'])
    await page.getByRole('checkbox', { name }).click();

  const toast = page.getByRole('status').filter({ hasText: 'Up to 5 colours' });
  await expect
    .poll(async () => (await toast.evaluate(getBounds)).bottom)
    .toBeLessThan(buttonBounds.top);
});

test('a sixth highlight is refused', { tag: '@acceptance' }, async ({ page }) => {
  await openViewer(page, SIX_COLOURS);

  for (const name of ['A1', 'A2', 'A3', 'A4', 'A5', 'A6'])
    await page.getByRole('checkbox', { name }).click();

  await expect(page.getByText('Up to 5 colours')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'A6' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  await expect(page.getByTestId('highlight-outlines')).toHaveAttribute('d', /^(M[^M]+){5}$/);
});

test('a third highlight shows a free user the paywall', async ({ page }) => {
  await openViewer(
    page,
    SIX_COLOURS,
    { highlights: [getColourId('A1'), getColourId('A2')] },
    'free',
  );

  await page.getByRole('checkbox', { name: 'A3' }).click();

  await expect(page).toHaveURL(/paywall/);
});

test(
  'going to the current cell centres the view on it',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openViewer(page, STRIPES, { currentCell: 9 * 40 + 26 });
    const touchscreen = await createTouchscreen(page);
    const centre = await goToCurrentCell(page);
    await touchscreen.pressPointers([translatePoint(centre, 3 * CELL_SIZE, 2 * CELL_SIZE)]);
    await expect(page.getByText('Row 12, column 30 · B2 × 3 in a row')).toBeVisible();
    await touchscreen.releasePointers();
    await touchscreen.dragPointers([centre], [translatePoint(centre, 150, 200)]);
    expect(getDistance(await waitForCurrentCell(page), centre)).toBeGreaterThan(200);

    await goToCurrentCell(page);

    await expect(page.getByText('Row 12, column 30')).toBeVisible();
  },
);

for (const tool of ['Mark', 'Edit']) {
  test(`a pan or pinch changes no cell in the ${tool} tool`, async ({ page }) => {
    await openViewer(page, STRIPES, CENTRE_CELL);
    const touchscreen = await createTouchscreen(page);
    const undoButton = page.getByRole('button', { name: 'Undo' });
    await selectTool(page, tool);
    if (tool === 'Edit') await page.getByRole('radio', { name: 'Erase' }).click();
    const centre = await goToCurrentCell(page);
    const [left, right] = [translatePoint(centre, -60), translatePoint(centre, 60)];

    const getCellWidth = async () =>
      (await page.getByTestId('current-cell').boundingBox())?.width ?? 0;
    const initialCellWidth = await getCellWidth();

    await touchscreen.dragPointers([centre], [right]);
    await touchscreen.pinchAround(centre, 60, 200);
    await touchscreen.pressPointers([left, right]);
    await touchscreen.releasePointers();
    await page.getByRole('checkbox', { name: 'Drag' }).click();
    await touchscreen.dragPointers([left, centre], [centre, right]);
    // A pinch whose first pointer moves before the second one lands.
    await touchscreen.pressPointers([centre]);
    await touchscreen.movePointers([centre], [left]);
    await touchscreen.dragPointers([left, right], [centre, right]);

    expect(await waitForCurrentCell(page)).not.toEqual(centre);
    expect(await getCellWidth()).not.toBeCloseTo(initialCellWidth);
    await expect(undoButton).toBeDisabled();
    await goToCurrentCell(page);
    await page.touchscreen.tap(centre.x, centre.y);
    await expect(undoButton).toBeEnabled();
  });
}

test('a pinch and a double tap zoom about their focal point', async ({ page }) => {
  await openViewer(page, STRIPES, { currentCell: 10 * 40 + 14 });
  const minimap = page.getByRole('img', { name: 'Map of the pattern' });
  const focalPoint = await waitForCurrentCell(page);

  await (await createTouchscreen(page)).pinchAround(focalPoint, 60, 200);
  await expect(minimap).toBeVisible();
  expect(getDistance(await waitForCurrentCell(page), focalPoint)).toBeLessThan(CELL_SIZE / 2);

  await page.mouse.dblclick(focalPoint.x, focalPoint.y);
  await expect(minimap).toBeHidden();
  await page.mouse.dblclick(focalPoint.x, focalPoint.y);
  await expect(minimap).toBeVisible();
  expect(getDistance(await waitForCurrentCell(page), focalPoint)).toBeLessThan(CELL_SIZE / 2);
});

test('the viewer reopens where it was left', async ({ page }) => {
  await openViewer(page, STRIPES, { currentCell: 3 * 40 + 35 });
  const centre = await goToCurrentCell(page);

  await page.reload();

  expect(getDistance(await waitForCurrentCell(page), centre)).toBeLessThan(2);
});

test('a blank pattern is drawn by dragging and filling, with undo and redo', async ({ page }) => {
  const { pullProject } = await openViewer(page, createBlankCellGrid(40, 40), CENTRE_CELL);
  const centre = await goToCurrentCell(page);

  await (
    await createTouchscreen(page)
  ).dragPointers([centre], [translatePoint(centre, 4 * CELL_SIZE)]);
  await pickColour(page, 'H7');
  await page.getByRole('radio', { name: 'Fill' }).click();
  await pressLastButton(page, 'H7, Brush');
  await pickColour(page, 'B3');
  await page.touchscreen.tap(centre.x, centre.y - CELL_SIZE);
  const fillChip = page.getByRole('button', { name: 'B3, 1,595 beads' });
  await expect(fillChip).toBeVisible();
  await pressLastButton(page, 'Undo');
  await expect(fillChip).toBeHidden();
  await pressLastButton(page, 'Redo');

  await expect
    .poll(async () => (await pullProject()).plannedUsage)
    .toEqual(createTestUsage({ H7: 5, B3: 1595 }));
});

for (const [device, viewport] of Object.entries({
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
})) {
  test(`a two-board pattern is worked through on a ${device}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    const { pullProject } = await openViewer(
      page,
      drawGrid(40, 2, (col) => (col < 22 ? 'A1' : 'B2')),
    );
    await pressLastButton(page, 'Start timer');
    await selectTool(page, 'Boards');
    await page.getByRole('radio', { name: '29' }).click();
    await pressLastButton(page, 'Next board');
    await expect(page.getByRole('checkbox', { name: 'B2, 14 left' })).toBeVisible();

    await selectTool(page, 'Mark');
    await page.getByRole('radio', { name: 'Row' }).click();
    await page.getByRole('checkbox', { name: 'B2 × 7' }).click();
    await pressLastButton(page, 'Row 1 done');
    await pressLastButton(page, 'Row 2 done');
    await expect(page.getByText('Board 1 of 2 · 100% placed')).toBeVisible();
    await pressLastButton(page, 'Next board');
    await pressLastButton(page, 'Row 1 done');
    await expect(page.getByText('Row 2, column 30 · B2 × 11 in a row')).toBeVisible();
    await expect(page.getByText('Row 2, column 1 on board 2')).toBeVisible();
    await page.getByRole('radio', { name: 'Colour' }).click();
    await pressLastButton(page, 'B2, 11 left');

    await expect.poll(pullProject).toMatchObject({
      placedUsage: createTestUsage({ A1: 44, B2: 36 }),
      timerStartedAt: expect.any(String),
    });
  });
}

test('a drag marks only highlighted beads, and the unplaced rest is replaced', async ({ page }) => {
  const { pullProject } = await openViewer(page, STRIPES, {
    ...CENTRE_CELL,
    highlights: [getColourId('B2')],
  });
  await selectTool(page, 'Mark');
  await page.getByRole('checkbox', { name: 'Drag' }).click();
  const centre = await goToCurrentCell(page);
  const touchscreen = await createTouchscreen(page);

  await touchscreen.dragPointers([centre], [translatePoint(centre, 5 * CELL_SIZE)]);
  await expect(page.getByRole('checkbox', { name: 'B2, 597 left' })).toBeVisible();
  await selectTool(page, 'Replace');
  await pressLastButton(page, 'B2, 600 beads');
  await page.getByRole('switch', { name: 'Only beads not placed yet' }).click();
  await pressLastButton(page, 'Choose the new colour');
  await pickColour(page, 'B3');

  await expect
    .poll(async () => (await pullProject()).plannedUsage)
    .toEqual(createTestUsage({ A1: 1000, B2: 3, B3: 597 }));
  expect((await pullProject()).placedUsage).toEqual(createTestUsage({ B2: 3 }));
});

test('a rectangle of the mirrored view is copied to a new project', async ({ page }) => {
  const { database, syncDatabase } = await openViewer(page, STRIPES, CENTRE_CELL);
  await pressLastButton(page, 'More options');
  await pressLastButton(page, /Mirror the view/);
  await pressLastButton(page, 'More options');
  await pressLastButton(page, /Copy a part/);
  const centre = await goToCurrentCell(page);

  await (
    await createTouchscreen(page)
  ).dragPointers([centre], [translatePoint(centre, -2 * CELL_SIZE, CELL_SIZE)]);
  await pressLastButton(page, 'Copy to a new project');
  await pressLastButton(page, 'Save');

  await expect
    .poll(() => syncDatabase().then(() => selectProjects(database.getTables())[0]))
    .toMatchObject({
      title: 'Test project (part)',
      plannedUsage: createTestUsage({ A1: 2, B2: 4 }),
    });
});

for (const [name, viewportSize] of Object.entries({
  'a phone in landscape': { width: 844, height: 390 },
  'a tablet': { width: 1180, height: 820 },
})) {
  test(`the centred cell stays centred when the window becomes ${name}`, async ({ page }) => {
    await openViewer(page, STRIPES, CENTRE_CELL);
    await goToCurrentCell(page);

    await page.setViewportSize(viewportSize);

    await expect(async () => {
      const cellCentre = await waitForCurrentCell(page);
      expect(getDistance(cellCentre, await getElementCentre(page, 'pattern-canvas'))).toBeLessThan(
        2,
      );
    }).toPass();
  });
}

test('placing the last bead offers to complete the project', async ({ page }) => {
  await openViewer(page, createTestGrid(['A1']));
  await selectTool(page, 'Mark');

  await page.getByTestId('pattern-canvas').tap();
  await getButton(page, 'Complete').click();

  await expect(page.getByLabel('A1 used')).toHaveValue('1');
});

test('the row list scrolls to the next run to place', async ({ page }) => {
  await openViewer(
    page,
    drawGrid(20, 1, (col) => `A${col + 1}`),
  );
  await selectTool(page, 'Mark');
  await page.getByRole('radio', { name: 'Row' }).click();
  const getRun = (number: number) => page.getByRole('checkbox', { name: `A${number} × 1` });
  await expect(getRun(13)).not.toBeInViewport();

  for (const number of range(1, 13)) await getRun(number).dispatchEvent('click');

  await expect(getRun(13)).toBeInViewport({ ratio: 1 });
});

test('the iron guide follows the mirrored view', async ({ page }) => {
  await openViewer(page, createTestGrid(['A1 . . .']), {}, 'svip');
  await pressLastButton(page, 'More options');
  await pressLastButton(page, /^Mirror the view/);
  await selectTool(page, 'Mark');
  await page.getByRole('radio', { name: 'Row' }).click();
  await pressLastButton(page, 'Row 1 done');

  await pressLastButton(page, 'Iron guide');
  await pressLastButton(page, 'Start ironing');

  await expect(page.getByText('Columns 4–4')).toBeVisible();
});
