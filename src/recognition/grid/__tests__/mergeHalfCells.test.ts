import { createImage } from '@test/charts/images';
import { createRandom } from '@test/charts/random';
import { mergeHalfCells } from '../mergeHalfCells';
import { createRaster } from '../raster';

const RASTER = createRaster(
  createImage(200, 200, (x, y) => (x % 20 === 10 || y % 20 === 10 ? 0xdddddd : 0xffffff)),
);
const AXIS = { origin: 10, pitch: 20 };
const HALF_LATTICE = { x: { origin: 0, pitch: 10 }, y: { origin: 0, pitch: 10 } };

test('doubles a pitch at which only every second boundary has a line', () => {
  expect(mergeHalfCells(RASTER, HALF_LATTICE)).toEqual({ x: AXIS, y: AXIS });
});

test('keeps a pitch at which every boundary has a line', () => {
  expect(mergeHalfCells(RASTER, { x: AXIS, y: AXIS })).toEqual({ x: AXIS, y: AXIS });
});

test('doubles a pitch at which long codes pass for horizontal lines', () => {
  const image = createImage(200, 200, (x, y) => {
    if (x % 20 === 10 || y % 10 === 0) return 0x000000;
    const cellIndex = 11 * Math.round(y / 20) + Math.round(x / 20);
    return createRandom(cellIndex).pickItem([0xe03030, 0x30a0e0, 0xf0e060]);
  });

  expect(mergeHalfCells(createRaster(image), HALF_LATTICE)).toEqual({ x: AXIS, y: AXIS });
});
