import { createTestGrid } from '@test/factories';

import { computeBoards, countBoardCells } from '../boards';
import { mirrorBoardLayout, mirrorCells, mirrorGrid } from '../mirror';

test('reverses each row', () => {
  expect(mirrorCells([1, 2, 3, 4, 5, 6], 3)).toEqual([3, 2, 1, 6, 5, 4]);
});

test.each([0, 1, 2])('keeps the cells of each board together at offset %i', (boardOffsetCols) => {
  const grid = createTestGrid(['A1 A2 A3 A4 A5']);
  const layout = { boardSize: 3, boardOffsetCols, boardOffsetRows: 0 };
  const expectedUsages = computeBoards(grid, layout).map((board) => countBoardCells(grid, board));

  const mirroredGrid = mirrorGrid(grid);
  const boards = computeBoards(mirroredGrid, mirrorBoardLayout(layout, grid.cols));

  expect(boards.map((board) => countBoardCells(mirroredGrid, board))).toEqual(
    expectedUsages.reverse(),
  );
});
