import type { ChartOptions } from '@test/charts/chartOptions';
import { generateCodedChart } from '@test/charts/codedChart';
import { runTaskSync } from '../../task';
import { growExtent } from '../growExtent';
import { createRaster } from '../raster';
import { reportProgress } from '../steps';
import { insetExtent } from '../strip';
import { trimPage } from '../trimPage';

const PITCH = 24;
const SIZE = 14;

/** Returns the true extent of a chart without lines, and what `correct` makes of it after `insets`. */
async function correctExtent(
  correct: typeof growExtent,
  insets: number[],
  overrides: Partial<ChartOptions> = {},
) {
  const { image, labels } = await generateCodedChart({
    cols: SIZE,
    rows: SIZE,
    pitch: PITCH,
    margin: 3,
    lines: null,
    title: true,
    fullCoverage: true,
    ...overrides,
  });
  const { topLeft } = labels.grid.corners;
  const [x, y] = [topLeft.x, topLeft.y].map((start) => ({ origin: start % PITCH, pitch: PITCH }));
  const [cols, rows] = [topLeft.x, topLeft.y]
    .map((position) => Math.floor(position / PITCH))
    .map((start) => ({ start, end: start + SIZE }));
  const expected = { cols, rows };
  const steps = correct(createRaster(image), { x, y }, insetExtent(expected, insets));
  return { expected, actual: runTaskSync(reportProgress(steps)) };
}

test('growExtent adds the missing beads and stops at the rulers and the legend', async () => {
  const { expected, actual } = await correctExtent(growExtent, [3, 1, 2, 4]);

  expect(actual).toEqual(expected);
});

test.each(['#FFFFFF', '#1E1E24'])(
  'trimPage removes the title, legend, rulers and margin of a %s page',
  async (pageFill) => {
    const { expected, actual } = await correctExtent(trimPage, [-3, -3, -3, -2], { pageFill });

    expect(actual).toEqual(expected);
  },
);

test.each(['dot', 'checkerboard', 'offWhite'] as const)(
  'trimPage keeps the empty rows of style %s',
  async (emptyStyle) => {
    const overrides = { emptyStyle, fullCoverage: false };
    const { expected, actual } = await correctExtent(trimPage, [0, 0, 0, 0], overrides);

    expect(actual).toEqual(expected);
  },
);
