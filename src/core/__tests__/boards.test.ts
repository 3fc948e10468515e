import { createTestGrid, createTestUsage } from '@test/factories';

import { computeBoards, countBoardCells, getCentredOffset } from '../boards';

const grid = createTestGrid(['A1 A1 B2', 'A1 B2 B2', '.  .  A1']);
const layout = { boardSize: 2, boardOffsetCols: 0, boardOffsetRows: 0 };

test('clips boards to the pattern and skips the empty ones', () => {
  expect(computeBoards(grid, layout)).toMatchObject([
    { number: 1, col: 0, row: 0, cols: 2, rows: 2 },
    { number: 2, col: 2, row: 0, cols: 1, rows: 2 },
    { number: 3, col: 2, row: 2, cols: 1, rows: 1 },
  ]);
});

test('leaves the offset free on the first board', () => {
  const [first, second] = computeBoards(grid, { ...layout, boardOffsetCols: 1 });

  expect(first).toMatchObject({ col: 0, cols: 1, pegCol: 1, pegRow: 0 });
  expect(second).toMatchObject({ col: 1, cols: 2, pegCol: 0 });
});

test('ignores whole boards in an offset', () => {
  expect(computeBoards(grid, { ...layout, boardOffsetRows: 5 })).toEqual(
    computeBoards(grid, { ...layout, boardOffsetRows: 1 }),
  );
});

test('centres a pattern on the fewest boards', () => {
  expect([20, 29, 40].map((cellCount) => getCentredOffset(cellCount, 29))).toEqual([4, 0, 9]);
});

test('counts the colours of each board', () => {
  const usages = computeBoards(grid, layout).map((board) => countBoardCells(grid, board));

  expect(usages).toEqual([
    createTestUsage({ A1: 3, B2: 1 }),
    createTestUsage({ B2: 2 }),
    createTestUsage({ A1: 1 }),
  ]);
});
