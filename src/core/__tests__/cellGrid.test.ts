import { applySwapsToGrid, countCells, countPlacedCells, createCellGrid } from '../pattern';

const grid = createCellGrid(3, 2, ['red', 'red', 'blue', null, 'blue', 'green']);

const createSwap = (fromColourId: string, toColourId: string) => ({
  projectId: 'project',
  fromColourId,
  toColourId,
  deltaE: 1,
});

test('counts the cells that are not empty', () => {
  expect(countCells(grid)).toEqual({ red: 2, blue: 2, green: 1 });
});

test('refuses a cell count other than cols * rows', () => {
  expect(() => createCellGrid(2, 2, ['red'])).toThrow('expected cols * rows = 4');
});

test('swaps apply in one step, not as a chain', () => {
  const swaps = [createSwap('red', 'blue'), createSwap('blue', 'green')];
  expect(countCells(applySwapsToGrid(grid, swaps))).toEqual({ blue: 2, green: 3 });
});

test('a mark on an empty cell is not counted as placed', () => {
  expect(countPlacedCells(grid, [{ patternId: 'pattern', row: 1, placedCols: [0, 1] }])).toEqual({
    blue: 1,
  });
});
