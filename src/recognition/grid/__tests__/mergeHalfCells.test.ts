import { createImage } from '@test/charts/images';
import { mergeHalfCells } from '../mergeHalfCells';
import { createRaster } from '../raster';

const RASTER = createRaster(
  createImage(200, 200, (x, y) => (x % 20 === 10 || y % 20 === 10 ? 0xdddddd : 0xffffff)),
);
const AXIS = { origin: 10, pitch: 20 };

test('doubles a pitch at which only every second boundary has a line', () => {
  const halfAxis = { origin: 0, pitch: 10 };

  expect(mergeHalfCells(RASTER, { x: halfAxis, y: halfAxis })).toEqual({ x: AXIS, y: AXIS });
});

test('keeps a pitch at which every boundary has a line', () => {
  expect(mergeHalfCells(RASTER, { x: AXIS, y: AXIS })).toEqual({ x: AXIS, y: AXIS });
});
