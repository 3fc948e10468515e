import { createRectangleCorners } from '@/core/homography';

import { decodePng } from '../decodePng';
import { encodeCellCrop } from '../encodeCellCrop';

/** The red channel of each pixel is its index. */
function createImage(width: number, height: number) {
  const data = new Uint8Array(4 * width * height).map((_, offset) =>
    offset % 4 === 0 ? offset / 4 : 255,
  );
  return { width, height, data };
}

const decodeDataUri = (uri: string) => decodePng(Buffer.from(uri.split(',')[1], 'base64'));

test('encodes exactly the pixels of the cell', () => {
  const grid = { cols: 2, rows: 2, corners: createRectangleCorners(0, 0, 4, 4) };

  const { data } = decodeDataUri(encodeCellCrop(createImage(4, 4), grid, 3));

  expect([...data].filter((_, offset) => offset % 4 === 0)).toEqual([10, 11, 14, 15]);
});

test('limits the size of a large cell', () => {
  const grid = { cols: 1, rows: 1, corners: createRectangleCorners(0, 0, 200, 200) };

  expect(decodeDataUri(encodeCellCrop(createImage(200, 200), grid, 0)).width).toBe(64);
});
