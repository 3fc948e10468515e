import { createTestGrid } from '@test/factories';

import { getGridRect } from '../cellRect';
import { blendCells, findConnectedCells, interpolateCells } from '../cellSelection';

const grid = createTestGrid(['A1 A1 .', 'B2 . A1']);

test('a fill does not cross a diagonal', () => {
  expect(findConnectedCells(grid, getGridRect(grid), 0)).toEqual([0, 1]);
});

test('a fill stays inside its rectangle', () => {
  expect(findConnectedCells(grid, { col: 1, row: 0, cols: 2, rows: 2 }, 1)).toEqual([1]);
});

test('a blended cell takes the most frequent neighbouring colour', () => {
  const strayGrid = createTestGrid(['A1 C5 B2', '. B2 .']);

  expect(blendCells(strayGrid, [1])[1]).toBe(strayGrid.cells[2]);
});

test('interpolation fills the gaps of a fast drag', () => {
  const cells = interpolateCells([
    { col: 0, row: 0 },
    { col: 3, row: 1 },
  ]);

  expect(cells.map(({ col, row }) => `${col},${row}`)).toEqual(['0,0', '1,0', '2,1', '3,1']);
});
