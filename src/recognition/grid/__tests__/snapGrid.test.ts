import { createRectangleCorners, mapCorners } from '@/core/homography';
import { measureCornerError } from '@test/charts/cornerError';
import { createImage } from '@test/charts/images';
import { createRandom } from '@test/charts/random';
import { runTaskSync } from '../../task';
import { refineGrid, snapGrid } from '../snapGrid';

const SIZE = { cols: 18, rows: 14 };
const PITCH = 20;
const MARGIN = 30;
const TILT = 0.0006;
const BACKGROUND = 0x504030;
const BEAD_FILLS = [0xe03030, 0x30a0e0, 0xf0e060];

const EXACT_CORNERS = mapCorners(
  createRectangleCorners(0, 0, SIZE.cols * PITCH, SIZE.rows * PITCH),
  ({ x, y }) => {
    const depth = 1 + TILT * (x + y);
    return { x: MARGIN + x / depth, y: MARGIN + y / depth };
  },
);

/** Rings in perspective, drawn through the inverse of the projection of `EXACT_CORNERS`. */
const PHOTO = createImage(370, 310, (pixelX, pixelY) => {
  const [x, y] = [pixelX + 0.5 - MARGIN, pixelY + 0.5 - MARGIN];
  const [col, row] = [x, y].map((value) => value / (1 - TILT * (x + y)) / PITCH);
  if (col < 0 || row < 0 || col >= SIZE.cols || row >= SIZE.rows) return BACKGROUND;
  const radius = Math.hypot((col % 1) - 0.5, (row % 1) - 0.5);
  if (radius < 0.15 || radius > 0.48) return BACKGROUND;
  return createRandom(Math.floor(row) * SIZE.cols + Math.floor(col)).pickItem(BEAD_FILLS);
});

const random = createRandom(1);
const ROUGH_CORNERS = mapCorners(EXACT_CORNERS, ({ x, y }) => ({
  x: x + random.pickItem([-3, 3]),
  y: y + random.pickItem([-3, 3]),
}));

describe('snapGrid', () => {
  test('counts the beads of a photo in perspective from rough corners', () => {
    expect(runTaskSync(snapGrid(PHOTO, ROUGH_CORNERS))).toMatchObject(SIZE);
  });

  test('returns null for a blank area', () => {
    const image = createImage(370, 310, () => BACKGROUND);

    expect(runTaskSync(snapGrid(image, ROUGH_CORNERS))).toBeNull();
  });

  test('returns null for a folded quadrilateral', () => {
    const corners = createRectangleCorners(30, 30, 300, 250);
    const folded = { ...corners, bottomLeft: corners.bottomRight, bottomRight: corners.bottomLeft };

    expect(runTaskSync(snapGrid(PHOTO, folded))).toBeNull();
  });

  test('returns null for corners that enclose nothing', () => {
    expect(runTaskSync(snapGrid(PHOTO, createRectangleCorners(50, 50, 50, 50)))).toBeNull();
  });
});

describe('refineGrid', () => {
  test('at least halves the error of rough corners', () => {
    const { corners } = runTaskSync(refineGrid(PHOTO, { ...SIZE, corners: ROUGH_CORNERS }));

    expect(measureCornerError(corners, EXACT_CORNERS)).toBeLessThan(
      measureCornerError(ROUGH_CORNERS, EXACT_CORNERS) / 2,
    );
  });

  test('keeps a grid whose size differs from the lattice', () => {
    const grid = { cols: 9, rows: 7, corners: ROUGH_CORNERS };

    expect(runTaskSync(refineGrid(PHOTO, grid))).toBe(grid);
  });
});
