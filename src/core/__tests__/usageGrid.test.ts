import { countCells } from '../pattern';
import { createUsageGrid } from '../usageGrid';

test('fills the grid in the proportions of the usage', () => {
  expect(countCells(createUsageGrid({ red: 100, blue: 300 }, 4, 4))).toEqual({ red: 4, blue: 12 });
});

test('is empty for a usage without beads', () => {
  expect(countCells(createUsageGrid({}, 4, 4))).toEqual({});
});
