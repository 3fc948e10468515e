import { PLAIN_CHART_OPTIONS, type ChartOptions } from '@test/charts/chartOptions';
import { measureCornerError } from '@test/charts/cornerError';
import { generateChart } from '@test/charts/generateChart';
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
  'a title and a legend': { title: true, legend: LEGEND },
};

test.each(Object.entries(CHARTS))('finds the exact grid of a chart with %s', async (_, options) => {
  const { image, labels } = await generateChart(1, { ...RULED_CHART, ...options });

  const grid = runTaskSync(detectGrid(image));

  expect(grid).toMatchObject({ cols: labels.grid.cols, rows: labels.grid.rows });
  expect(measureCornerError(grid!.corners, labels.grid.corners)).toBeLessThan(1);
});
