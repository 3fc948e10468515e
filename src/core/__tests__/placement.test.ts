import { createTestGrid, getColourId } from '@test/factories';

import { getGridRect } from '../cellRect';
import {
  countPlacedCellsInRect,
  createPlacedMask,
  findAdjacentRow,
  findFirstUnplacedRow,
  listRowRuns,
} from '../placement';

const [A1, B2] = [getColourId('A1'), getColourId('B2')];
const grid = createTestGrid(['. A1 A1 B2', '. . . .', 'B2 . . .']);
const rect = getGridRect(grid);
const mask = createPlacedMask([{ patternId: '', row: 0, placedCols: [0, 1, 2, 3] }], 4, 3);

test('lists a row as runs with its leading gap', () => {
  expect(listRowRuns(grid, rect, 0)).toEqual([
    { colourId: null, cellIndices: [0] },
    { colourId: A1, cellIndices: [1, 2] },
    { colourId: B2, cellIndices: [3] },
  ]);
});

test('lists a mirrored row from the other end, without the trailing gap', () => {
  expect(listRowRuns(grid, rect, 0, true).map((run) => run.colourId)).toEqual([B2, A1]);
});

test('joins the runs of colours that a swap made equal', () => {
  expect(listRowRuns({ ...grid, palette: [A1, A1] }, rect, 0)[1].cellIndices).toEqual([1, 2, 3]);
});

test('steps over empty rows and stops at the edges', () => {
  expect(findAdjacentRow(grid, rect, 0, 1)).toBe(2);
  expect(findAdjacentRow(grid, rect, 2, -1)).toBe(0);
  expect(findAdjacentRow(grid, rect, 0, -1)).toBeUndefined();
});

test('finds the first row with a bead to place', () => {
  expect(findFirstUnplacedRow(grid, mask, rect)).toBe(2);
});

test('counts the marked beads of a rectangle, but no marked empty cell', () => {
  expect(countPlacedCellsInRect(grid, mask, { ...rect, cols: 2 })).toEqual({ [A1]: 1 });
});
