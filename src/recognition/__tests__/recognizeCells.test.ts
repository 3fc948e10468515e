import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { createRectangleCorners } from '@/core/homography';

import { recognizeCells } from '../recognizeCells';
import { summariseClusters } from '../summariseClusters';
import { runTaskSync } from '../task';

test('an uncoded red and white image gives two rows that cover every cell', () => {
  const data = new Uint8Array(100 * 100 * 4).fill(255);
  for (let index = 0; index < 3000; index++) data.set([231, 0, 47], index * 4);
  const grid = { cols: 10, rows: 10, corners: createRectangleCorners(0, 0, 100, 100) };
  const image = { width: 100, height: 100, data };
  const { clusters } = runTaskSync(recognizeCells(image, grid, DEFAULT_CATALOGUE));
  expect(
    summariseClusters(clusters, {})
      .map((row) => row.count)
      .sort(),
  ).toEqual([30, 70]);
});
