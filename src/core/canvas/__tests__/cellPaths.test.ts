import { range } from 'es-toolkit';

import { createTestGrid, getColourId } from '@test/factories';

import { BUILT_IN_COLOURS } from '../../catalogue';
import { getGridRect } from '../../cellRect';
import { buildWindowFills, buildWindowOverlay } from '../cellPaths';
import { buildOverview, computeCellStyles } from '../cellStyles';

const grid = createTestGrid(['H2 H2 H7 .']);
const colours = grid.palette.map((id) => BUILT_IN_COLOURS.get(id)!);
const styles = computeCellStyles(colours, [getColourId('H2')], '#FFFFFF');
const cells = { grid, placedMask: [1, 0, 0, 1] };
const listOrigins = (path: string) => path.match(/M\d+ \d+/g);

test('draws only the cells of the window, from its own corner', () => {
  const fills = buildWindowFills(grid, styles, { col: 1, row: 0, cols: 1, rows: 1 });

  expect(fills).toEqual([[colours[0].hex, 'M0 0.5H1']]);
});

test('ticks placed beads, outlines highlighted ones and dims the rest', () => {
  const paths = buildWindowOverlay(cells, styles, getGridRect(grid), true);

  expect(listOrigins(paths.ticks)).toEqual(['M0 0']);
  expect(listOrigins(paths.outlines)).toEqual(['M1 0']);
  expect(listOrigins(paths.labels.dark)).toEqual(['M600 200']);
  expect(listOrigins(paths.labels.dimmed)).toEqual(['M1000 200']);
});

test('outlines only the edge of a region when zoomed out', () => {
  const paths = buildWindowOverlay(
    { grid, placedMask: [0, 0, 0, 0] },
    styles,
    getGridRect(grid),
    false,
  );

  expect(paths.outlines.match(/M\d \dv1/g)).toEqual(['M0 0v1', 'M2 0v1']);
});

test('an overview of 200 colours has 24 paths', () => {
  const manyColours = [...BUILT_IN_COLOURS.values()].slice(0, 200);
  const largeGrid = {
    cols: 20,
    rows: 10,
    palette: manyColours.map(({ id }) => id),
    cells: range(200),
  };

  const overview = buildOverview(largeGrid, computeCellStyles(manyColours, [], '#FFFFFF'), 20);

  expect(overview.fillPaths).toHaveLength(24);
});
