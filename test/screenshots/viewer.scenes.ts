import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { range } from 'es-toolkit';
import sharp from 'sharp';

import { updatePatternProgress } from '@/actions/patternProgress';
import { BUILT_IN_COLOURS } from '@/core/catalogue';
import { getCellPosition } from '@/core/cellRect';
import { computeHomography, createRectangleCorners, projectPoint } from '@/core/homography';
import { createBlankCellGrid, type CellGrid } from '@/core/pattern';
import type { PatternProgressData } from '@/core/records';

import { drawMountainLake } from '../../dev/sampleData/scenes';
import { drawFox } from '../../dev/sampleData/sprites';
import { drawElement } from '../charts/svg';
import { addEditableProject } from '../createTestEditor';
import { uploadImage } from '../e2e/files';
import { createTestAccount, openSignedIn } from '../e2e/fixtures';
import {
  createTouchscreen,
  getElementCentre,
  openViewer,
  translatePoint,
  waitForCurrentCell,
} from '../e2e/viewerPage';
import { createTestProject, getColourId } from '../factories';
import { defineScreen, defineState } from './defineScene';

const PHOTO_SIZE = 1200;
const PHOTO_CORNERS = {
  topLeft: { x: 0.2, y: 0.1 },
  topRight: { x: 0.85, y: 0.18 },
  bottomRight: { x: 0.95, y: 0.9 },
  bottomLeft: { x: 0.05, y: 0.8 },
};
const FOX_PROGRESS = { currentCell: 18 * 29 + 9 };
const LAKE_PROGRESS = { splitIntoBoards: true, currentCell: 15 * drawMountainLake().cols + 3 };

/** Draws `grid` as if it were photographed at an angle. */
function drawPhoto(grid: CellGrid) {
  const homography = computeHomography(PHOTO_CORNERS);
  const polygons = grid.cells.map((paletteIndex, cellIndex) => {
    const { col, row } = getCellPosition(grid, cellIndex);
    const points = Object.values(createRectangleCorners(col, row, col + 1, row + 1))
      .map(({ x, y }) => projectPoint(homography, x / grid.cols, y / grid.rows))
      .map(({ x, y }) => `${x * PHOTO_SIZE},${y * PHOTO_SIZE}`);
    const fill = BUILT_IN_COLOURS.get(grid.palette[paletteIndex])?.hex ?? '#E4DCC8';
    return drawElement('polygon', { points: points.join(' '), fill, stroke: '#334' });
  });
  const svg = drawElement('svg', { width: PHOTO_SIZE, height: PHOTO_SIZE }, polygons.join(''));
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Opens `grid` with an original image and with its first 15 rows placed. */
async function openHalfPlaced(
  page: Page,
  title: string,
  grid: CellGrid,
  progress: Partial<PatternProgressData>,
) {
  const account = await createTestAccount('vip');
  const sourceImageKey = await uploadImage(account.client, await drawPhoto(grid));
  const pattern = { ...grid, sourceImageKey, sourceCorners: PHOTO_CORNERS };
  const { editor, projectId, patternId } = addEditableProject(account.database, pattern, title);
  editor.markCells(range(15 * grid.cols), true);
  updatePatternProgress(account.database, patternId, progress);
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/pattern`);
}

const openFox = (page: Page, progress = {}) =>
  openHalfPlaced(page, 'Autumn fox', drawFox(), { ...FOX_PROGRESS, ...progress });
const openLake = (page: Page) =>
  openHalfPlaced(page, 'Mountain lake', drawMountainLake(), LAKE_PROGRESS);
const pressControl = (page: Page, role: 'button' | 'tab' | 'radio', name: string) =>
  page.getByRole(role, { name }).first().click();

async function zoomToCurrentCell(page: Page, t: TFunction) {
  await pressControl(page, 'button', t('viewer.goToCurrentCell'));
  await waitForCurrentCell(page);
}

defineScreen('viewer', async (page, t) => {
  await openFox(page, { highlights: [getColourId('H2'), getColourId('H7')] });
  await zoomToCurrentCell(page, t);
});

defineScreen('viewer-boards', async (page, t) => {
  await openLake(page);
  await pressControl(page, 'tab', t('viewer.tools.boards'));
});

defineScreen('viewer-row', async (page, t) => {
  await openLake(page);
  await pressControl(page, 'button', t('viewer.boards.next'));
  await pressControl(page, 'button', t('viewer.startTimer'));
  await pressControl(page, 'tab', t('viewer.tools.mark'));
  await pressControl(page, 'radio', t('viewer.mark.modes.row'));
});

defineScreen('viewer-edit', async (page, t) => {
  await openFox(page);
  await pressControl(page, 'tab', t('viewer.tools.edit'));
  await zoomToCurrentCell(page, t);
});

defineState('viewer-original', async (page, t) => {
  await openFox(page);
  await pressControl(page, 'tab', t('viewer.tools.original'));
  await page.getByTestId('original-image').waitFor();
});

defineState('viewer-original-mirrored-board', async (page, t) => {
  await openLake(page);
  await pressControl(page, 'button', t('viewer.boards.previous'));
  await pressControl(page, 'button', t('common.more'));
  await pressControl(page, 'button', t('viewer.menu.mirror'));
  await pressControl(page, 'tab', t('viewer.tools.original'));
  await page.getByTestId('original-image').waitFor();
});

defineState('viewer-shift', async (page, t) => {
  await openLake(page);
  await pressControl(page, 'tab', t('viewer.tools.boards'));
  await pressControl(page, 'button', t('viewer.boards.shift'));
  await pressControl(page, 'button', t('viewer.boards.centre'));
});

defineState('viewer-replace', async (page, t) => {
  await openFox(page);
  await pressControl(page, 'tab', t('viewer.tools.replace'));
  await pressControl(page, 'button', 'A10');
});

defineState('viewer-menu', async (page, t) => {
  await openFox(page, { highlights: [getColourId('H2')] });
  await pressControl(page, 'button', t('common.more'));
});

defineState('viewer-copy', async (page, t) => {
  await openFox(page, { highlights: [getColourId('H2')] });
  await pressControl(page, 'button', t('common.more'));
  await pressControl(page, 'button', t('viewer.menu.copy'));
  const start = await waitForCurrentCell(page);
  await (await createTouchscreen(page)).dragPointers([start], [translatePoint(start, 140, -120)]);
});

defineState('viewer-blank', async (page) => {
  await openViewer(page, createBlankCellGrid(16, 16));
  const touchscreen = await createTouchscreen(page);
  const start = await getElementCentre(page, 'pattern-canvas');
  await touchscreen.pressPointers([start]);
  await touchscreen.movePointers([start], [translatePoint(start, 110, 50)]);
});

defineState('viewer-long-codes', async (page, t) => {
  const fox = drawFox();
  const perlerIds = [...BUILT_IN_COLOURS.values()]
    .filter(({ brand }) => brand === 'Perler')
    .map(({ id }) => id);
  await openViewer(page, { ...fox, palette: perlerIds.slice(0, fox.palette.length) }, FOX_PROGRESS);
  await zoomToCurrentCell(page, t);
});

defineState('viewer-no-pattern', async (page) => {
  const account = await createTestAccount();
  const projectId = createTestProject(account.database, { manualUsage: {} });
  await account.syncDatabase();
  await openSignedIn(page, account, `/project/${projectId}/pattern`);
});
