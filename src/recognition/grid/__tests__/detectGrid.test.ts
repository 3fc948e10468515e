import { PLAIN_CHART_OPTIONS, type ChartOptions } from '@test/charts/chartOptions';
import { measureCornerError } from '@test/charts/cornerError';
import { generateChart } from '@test/charts/generateChart';
import { createImage } from '@test/charts/images';
import { createRandom } from '@test/charts/random';
import { runTaskSync } from '../../task';
import { detectGrid } from '../detectGrid';

const LINES = { color: '#999999', opacity: 1, width: 1 };
const RULED_CHART = {
  ...PLAIN_CHART_OPTIONS,
  cols: 22,
  rows: 17,
  pitch: 20,
  margin: 1.3,
  fullCoverage: false,
  showCodes: true,
  lines: LINES,
};
const CELL_RULERS = {
  sides: ['top', 'right', 'bottom', 'left'],
  reversed: true,
  fill: '#E3EDFB',
  ruled: true,
  labelInterval: 1,
} as const;
const LEGEND = { style: 'chips', position: 'below', showCounts: true } as const;
const TWO_COLOUR_CHART = { ...PLAIN_CHART_OPTIONS, cols: 10, rows: 10, colourCount: 2 };

const CHARTS: Record<string, Partial<ChartOptions>> = {
  'two colours with lines': { ...TWO_COLOUR_CHART, lines: LINES },
  'two colours without lines': TWO_COLOUR_CHART,
  'rulers that look like cells': { rulers: CELL_RULERS },
  'rulers numbered every five cells': { rulers: { ...CELL_RULERS, labelInterval: 5 } },
  'rulers of one digit': { cols: 6, rows: 7, pitch: 60, rulers: CELL_RULERS },
  'a frame of beads that is no ruler': { frameWidth: 1 },
  'a title and a legend': { title: true, legend: LEGEND },
  'a legend beside the cells': { legend: { ...LEGEND, position: 'beside' } },
  'bold lines': {
    boldLines: { ...LINES, color: '#000000', width: 3, interval: 5, offset: 0, dashed: false },
  },
  'a checkerboard finer than its cells': { emptyStyle: 'fineCheckerboard' },
  'rings and no lines': { beadShape: 'ring', lines: null, fullCoverage: true },
  'a compressed fractional pitch': { scale: 0.63, jpegQuality: 70 },
  'five pixels a cell': { cols: 50, rows: 40, scale: 0.26, fullCoverage: true, showCodes: false },
  'a watermark and app chrome': { watermark: 'tiledText', screenshot: true },
  'three pixels a cell': { ...PLAIN_CHART_OPTIONS, pitch: 3 },
  'one pixel a cell': { ...PLAIN_CHART_OPTIONS, pitch: 1 },
  'compressed pixel art on a plain background': {
    ...PLAIN_CHART_OPTIONS,
    frameWidth: 3,
    jpegQuality: 85,
  },
};

test.each(Object.entries(CHARTS))('finds the exact grid of a chart with %s', async (_, options) => {
  const { image, labels } = await generateChart(1, { ...RULED_CHART, ...options });

  const grid = runTaskSync(detectGrid(image));

  expect(grid).toMatchObject({ cols: labels.grid.cols, rows: labels.grid.rows });
  expect(measureCornerError(grid!.corners, labels.grid.corners)).toBeLessThan(1);
});

test('finds a small chart above a legend that is three times as tall', async () => {
  const { image, labels } = await generateChart(70042, { showCodes: true, beadShape: 'disc' });
  const { cols, rows } = labels.grid;

  expect(runTaskSync(detectGrid(image))).toMatchObject({ cols, rows });
});

function createRuledCheckerboard(cols: number, rows: number, pitch: number) {
  return createImage(cols * pitch, rows * pitch, (x, y) => {
    if (x % pitch === 0 || y % pitch === 0) return 0x000000;
    return (Math.floor(x / pitch) + Math.floor(y / pitch)) % 2 ? 0xe03030 : 0xf0e060;
  });
}

test('counts every square of a checkerboard pattern', () => {
  expect(runTaskSync(detectGrid(createRuledCheckerboard(10, 10, 20)))).toMatchObject({
    cols: 10,
    rows: 10,
  });
});

test.each([
  ['white', 0xffffff],
  ['black', 0x000000],
])('leaves out legend swatches that touch the cells on a %s page', (_, pageFill) => {
  const swatchFills = [0xe03030, 0x30a0e0, 0xf0e060, 0x40b050, 0xa060d0, 0xf09030, 0xf0a0c0];
  const image = createImage(300, 240, (pixelX, pixelY) => {
    const [x, y] = [pixelX - 20, pixelY - 20];
    const [col, row] = [Math.floor(x / 20), Math.floor(y / 20)];
    const isSwatch = col === 12 && row < swatchFills.length;
    if (x < 0 || y < 0 || y > 200 || (x > 240 && !isSwatch)) return pageFill;
    if (x % 20 === 0 || y % 20 === 0) return 0x000000;
    if (isSwatch) return swatchFills[row];
    if (Math.hypot(col - 6, row - 5) < 3) return 0x000000;
    return col > row ? swatchFills[0] : 0xffffff;
  });

  expect(runTaskSync(detectGrid(image))).toMatchObject({ cols: 12, rows: 10 });
});

test('keeps empty cells whose checkerboard is nearly as dark as the lines', () => {
  const image = createImage(360, 320, (pixelX, pixelY) => {
    const [x, y] = [pixelX - 25, pixelY - 25];
    if (x < 0 || y < 0 || x > 320 || y > 280) return 0xffffff;
    if (x % 20 === 0 || y % 20 === 0) return 0xc8c8c8;
    const [col, row] = [Math.floor(x / 20), Math.floor(y / 20)];
    if (Math.hypot(col - 8, row - 7) < 5)
      return createRandom(16 * row + col).pickItem([0xe03030, 0x3050c0]);
    return (Math.floor(x / 10) + Math.floor(y / 10)) % 2 ? 0xffffff : 0xd4d4d4;
  });

  expect(runTaskSync(detectGrid(image))).toMatchObject({ cols: 16, rows: 14 });
});

test('accepts 300 columns', () => {
  expect(runTaskSync(detectGrid(createRuledCheckerboard(300, 6, 8)))?.cols).toBe(300);
});

test('refuses 301 columns', () => {
  expect(runTaskSync(detectGrid(createRuledCheckerboard(301, 6, 8)))).toBeNull();
});

test('defaults to ten columns when two plain halves show no cell size', () => {
  const image = createImage(200, 200, (x) => (x < 100 ? 0xff0000 : 0x0000ff));

  expect(runTaskSync(detectGrid(image))).toMatchObject({ cols: 10, rows: 10 });
});

const random = createRandom(1);

test('defaults to ten columns when the two halves have compression noise', () => {
  const image = createImage(
    400,
    400,
    (x) => (x < 200 ? 0xf00000 : 0x0000f0) + random.nextInt(0, 3),
  );

  expect(runTaskSync(detectGrid(image))).toMatchObject({ cols: 10, rows: 10 });
});

test.each([
  ['a blank image', createImage(200, 200, () => 0xffffff)],
  ['a single pixel', createImage(1, 1, () => 0)],
  ['a gradient', createImage(250, 250, (x, y) => (x << 16) | y)],
  ['noise', createImage(320, 240, () => random.nextInt(0, 0xffffff))],
])('finds no grid in %s', (_, image) => {
  expect(runTaskSync(detectGrid(image))).toBeNull();
});

test('reports increasing progress below 1', () => {
  const fractions = [...detectGrid(createRuledCheckerboard(10, 10, 20))].map(
    ({ fraction }) => fraction,
  );

  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBeLessThan(1);
});
