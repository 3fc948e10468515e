import type { Page } from '@playwright/test';
import { sum, zipObject } from 'es-toolkit';
import sharp from 'sharp';

import { confirmRecognition, getRecognitionUsage } from '@/actions/recognition';
import { MAX_IMAGE_BYTES } from '@/core/limits';
import { selectProjects } from '@/db/selectors/projects';

import { PLAIN_CHART_OPTIONS } from '../charts/chartOptions';
import { generateCodedChart } from '../charts/codedChart';
import { generateChart } from '../charts/generateChart';
import { createTestUsage, getColourId } from '../factories';
import { pickColour } from './controls';
import { createTestAccount, expect, openSignedIn, test } from './fixtures';
import {
  createBlankPng,
  createRecognitionSteps,
  enableFakeCamera,
  stallImageDecoding,
} from './recognitionSteps';

enableFakeCamera();

async function openRecognition(page: Page, ...accountArgs: Parameters<typeof createTestAccount>) {
  const account = await createTestAccount(...accountArgs);
  await openSignedIn(page, account, '/recognition');
  const steps = createRecognitionSteps(page);

  /** Submits the open sheet, and returns the project as another device receives it. */
  async function saveProject() {
    await steps.pressButton('Save project');
    await expect(page).toHaveURL(/\/project\/[\da-f-]{36}$/);
    const getProjects = () => selectProjects(account.database.getTables());
    await expect.poll(() => account.syncDatabase().then(getProjects)).toHaveLength(1);
    return getProjects()[0];
  }

  return { ...steps, account, saveProject };
}

async function openReview(page: Page) {
  const chart = await generateCodedChart();
  const flow = await openRecognition(page);
  await flow.chooseImage(chart.encoded);
  await flow.readChart();
  await page.getByTestId('empty-row').waitFor();
  return { ...flow, labels: chart.labels };
}

async function readRowCounts(page: Page) {
  const rows = page.getByTestId('colour-row');
  await rows.first().waitFor();
  const counts = await rows.getByTestId('row-count').allTextContents();
  return zipObject(await rows.getByTestId('row-title').allTextContents(), counts.map(Number));
}

async function changeColour(page: Page, code: string) {
  await page.getByRole('button', { name: 'Change colour' }).click();
  await pickColour(page, code);
}

function getRow(page: Page, code: string) {
  return page.getByTestId('colour-row').filter({ has: page.getByText(code, { exact: true }) });
}

test(
  'a two-colour image of 10 × 10 becomes a pattern of 100 cells',
  { tag: '@acceptance' },
  async ({ page }) => {
    const options = { ...PLAIN_CHART_OPTIONS, cols: 10, rows: 10, pitch: 32, colourCount: 2 };
    const chart = await generateChart(1, options);
    const flow = await openRecognition(page);

    await flow.chooseImage(chart.encoded);
    await flow.readChart();

    await expect(page.getByTestId('colour-row')).toHaveCount(2);
    expect(sum(Object.values(await readRowCounts(page)))).toBe(100);
    await flow.pressButton('Create pattern');
    const project = await flow.saveProject();
    expect(project.pattern?.cells).toHaveLength(100);
    expect(project.plannedUsage).toEqual(createTestUsage(chart.labels.counts));
  },
);

test('a coded chart gives its printed codes and can stay out of the plan', async ({ page }) => {
  const flow = await openReview(page);
  await expect.poll(() => readRowCounts(page)).toEqual(flow.labels.counts);

  await flow.pressButton('Create pattern');
  await page.getByRole('switch', { name: 'Add to my plan' }).click();
  const project = await flow.saveProject();

  expect(project).toMatchObject({ title: 'Sunflower', inPlan: false });
  expect(project.plannedUsage).toEqual(createTestUsage(flow.labels.counts));
  expect(getRecognitionUsage(flow.account.database).count).toBe(1);
});

test('a sideways photo is stored upright and without its location', async ({ page }) => {
  const { encoded, image, labels } = await generateCodedChart();
  const photo = await sharp(encoded)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const flow = await openRecognition(page);

  await flow.chooseImage(photo, 'IMG_0042.jpg', 'file');
  await flow.readChart();
  await flow.pressButton('Create pattern');
  const pattern = (await flow.saveProject()).pattern!;

  expect(pattern).toMatchObject({ cols: 20, rows: 22 });
  expect(pattern.sourceCorners?.bottomRight.y).toBeCloseTo(
    labels.grid.corners.bottomRight.y / image.height,
  );
  await expect(async () => {
    const { data } = await flow.account.client.get(`/media/${pattern.sourceImageKey}`, {
      responseType: 'arraybuffer',
    });
    const { width, height, exif } = await sharp(data).metadata();
    expect([width, height, exif]).toEqual([image.width, image.height, undefined]);
  }).toPass();
});

test('edits of rows and of single cells reach the pattern', async ({ page }) => {
  const flow = await openReview(page);
  const counts = await readRowCounts(page);
  const [mergedCode, targetCode, emptiedCode, editedCode] = Object.keys(counts);
  const { [mergedCode]: mergedCount, ...expectedCounts } = counts;

  await getRow(page, mergedCode).click();
  await flow.pressButton('Merge with another colour');
  await page.getByRole('dialog').getByText(targetCode, { exact: true }).click();
  expectedCounts[targetCode] += mergedCount;

  await getRow(page, emptiedCode).click();
  await flow.pressButton('Mark empty');
  delete expectedCounts[emptiedCode];

  await getRow(page, editedCode).click();
  await flow.pressButton('See the cells');
  await page.getByRole('checkbox').first().click();
  await changeColour(page, 'M15');
  expectedCounts[editedCode] -= 1;

  await flow.pressButton('Back');
  await flow.pressButton('Create pattern');
  const project = await flow.saveProject();
  expect(project.plannedUsage).toEqual(createTestUsage({ ...expectedCounts, M15: 1 }));
});

test('Compare changes the cell that is tapped', async ({ page }) => {
  const flow = await openReview(page);
  const { topLeft } = flow.labels.grid.corners;
  await flow.pressButton('Compare');
  const image = page.getByTestId('chart-image').filter({ visible: true });
  const box = (await image.boundingBox())!;
  const scale = box.width / (await image.evaluate((element) => element.clientWidth));

  await page.mouse.click(box.x + (topLeft.x + 54) * scale, box.y + (topLeft.y + 18) * scale);
  await expect(page.getByText('Row 1, column 2')).toBeVisible();
  await changeColour(page, 'M15');

  await flow.pressButton('Back');
  await flow.pressButton('Create pattern');
  const { palette, cells } = (await flow.saveProject()).pattern!;
  expect(palette[cells[1]]).toBe(getColourId('M15'));
});

test('going back asks before it discards edits, and spends no recognition', async ({ page }) => {
  const flow = await openReview(page);
  await page.getByTestId('colour-row').first().click();
  await flow.pressButton('Mark empty');

  await flow.pressButton('Back');
  await flow.pressButton('Keep editing');
  await expect(page.getByText('MARD · 4 colours')).toBeVisible();
  await flow.pressButton('Back');
  await flow.pressButton('Discard');
  await expect(page.getByRole('heading', { name: 'Check the grid' })).toBeVisible();
  await flow.pressButton('Back');

  await expect(page.getByText('You have one free chart a day')).toBeVisible();
});

test('dragging a corner crops the grid and recounts its cells', async ({ page }) => {
  const { encoded, image, labels, options } = await generateCodedChart();
  const { x, y } = labels.grid.corners.bottomRight;
  const flow = await openRecognition(page);
  await flow.chooseImage(encoded);

  await flow.dragCorner(
    'bottomRight',
    { x: x - 4 * options.pitch, y: y - 7 * options.pitch },
    image.width,
  );

  await expect(page.getByRole('button', { name: 'Columns: 16' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rows: 15' })).toBeVisible();
});

test('an image without a grid asks for one to be set', async ({ page }) => {
  const flow = await openRecognition(page);

  await flow.chooseImage(await createBlankPng(900, 700));
  await expect(page.getByRole('heading', { name: 'Set grid manually' })).toBeVisible();
  await flow.pressButton('Increase Columns');
  await flow.readChart();

  await expect(page.getByText(/^30 × 29/)).toBeVisible();
});

test('a second chart of the day opens the paywall and continues after a purchase', async ({
  page,
}) => {
  const flow = await openRecognition(page, 'free', (database) =>
    confirmRecognition(database, { title: 'First chart' }),
  );
  await expect(page.getByText('You have used today’s free chart')).toBeVisible();
  await flow.chooseImage((await generateCodedChart()).encoded);

  await flow.pressButton('Read the chart');
  await page.getByRole('button', { name: /^Get VIP/ }).click();

  await expect(page.getByRole('heading', { name: 'Check colours' })).toBeVisible();
});

test('oversized files and other files are refused, each with its reason', async ({ page }) => {
  const flow = await openRecognition(page);

  await flow.chooseImage(Buffer.alloc(MAX_IMAGE_BYTES + 1), 'large.png', 'file');
  await expect(page.getByRole('alert')).toContainText('larger than 20 MB');
  await flow.chooseImage(await createBlankPng(10_001, 10_000), 'huge.png', 'file');
  await expect(page.getByRole('alert')).toContainText('more than 100 megapixels');
  await flow.chooseImage(Buffer.from('A1,500'), 'stock.png', 'file');
  await expect(page.getByRole('alert')).toContainText('not an image');
});

test('a denied camera offers Settings, and a file still works', async ({ page }) => {
  const flow = await openRecognition(page);

  await flow.pressButton('Take a photo');
  await expect(page.getByRole('alert').getByRole('button', { name: 'Settings' })).toBeVisible();
  await flow.chooseImage((await generateCodedChart()).encoded, 'chart.png', 'file');

  await expect(page.getByRole('heading', { name: 'Check the grid' })).toBeVisible();
});

test('a photo from the camera goes on to the grid', async ({ page }) => {
  await page.context().grantPermissions(['camera']);
  const flow = await openRecognition(page);

  await flow.pressButton('Take a photo');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await flow.pressButton('Take photo');

  await expect(page.getByText('Step 2 of 3')).toBeVisible();
});

test('another image can be chosen after Cancel', async ({ page }) => {
  const flow = await openRecognition(page);
  await stallImageDecoding(page);
  await flow.chooseImage(await createBlankPng(900, 700));

  await flow.pressButton('Cancel');
  await flow.chooseImage((await generateCodedChart()).encoded);

  await expect(page.getByRole('button', { name: 'Columns: 20' })).toBeVisible();
});

test('rotating a sideways chart detects its grid again', async ({ page }) => {
  const { encoded } = await generateCodedChart();
  const flow = await openRecognition(page);
  await flow.chooseImage(await sharp(encoded).rotate(-90).toBuffer());

  await flow.pressButton('Rotate the image');

  await expect(page.getByRole('button', { name: 'Columns: 20' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rows: 22' })).toBeVisible();
});
