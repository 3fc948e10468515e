import { createTestGrid } from '@test/factories';

import { buildRunPaths, downsampleGrid } from '../previewPaths';

const grid = createTestGrid(['A1 A1 B2', '. B2 C5']);

test('a preview draws adjacent cells of one colour as one line', () => {
  expect(buildRunPaths(grid)[0]).toBe('M0 0.5H2');
});

test('downsampling keeps every n-th row and column', () => {
  expect(downsampleGrid(grid, 2)).toMatchObject({ cols: 2, rows: 1, cells: [0, 1] });
});
