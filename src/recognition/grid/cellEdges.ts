import { computeLuma } from '../packedPixels';
import { spreadIndices } from '../statistics';
import { countAxisCells, getPosition, type Lattice } from './lattice';
import type { Raster } from './raster';

/** Offsets along a side from its middle, in cells, that are clear of codes and crossing lines. */
const EDGE_INNER_OFFSET = 0.26;
const EDGE_OUTER_OFFSET = 0.36;
/** Distance from a line at which the fill beside it is read. */
const EDGE_CLEARANCE_CELLS = 0.1;
const MIN_EDGE_CLEARANCE_PIXELS = 2;
const MIN_LINE_CONTRAST = 3;
const MIN_CHECKERBOARD_CONTRAST = 12;
/** Opposite squares of a checkerboard agree within this share of its contrast. */
const MAX_DIAGONAL_ERROR_RATIO = 0.25;
/** The contrast at one end of a line is at most this multiple of that at the other end. */
const MAX_LINE_CONTRAST_RATIO = 3;

/** Returns the mean luma near the lower end of a side, or its upper end if `height` is negative. */
function readEndLuma({ readPixel }: Raster, x: number, y: number, height: number): number {
  const inner = computeLuma(readPixel(x, y + EDGE_INNER_OFFSET * height));
  return (inner + computeLuma(readPixel(x, y + EDGE_OUTER_OFFSET * height))) / 2;
}

function isConsistentContrast(upper: number, lower: number): boolean {
  if (upper < 0) return isConsistentContrast(-upper, -lower);
  return (
    upper >= MIN_LINE_CONTRAST &&
    lower >= MIN_LINE_CONTRAST &&
    upper <= lower * MAX_LINE_CONTRAST_RATIO &&
    lower <= upper * MAX_LINE_CONTRAST_RATIO
  );
}

/** Tests whether a line or a change of fill runs along the left side of a cell. */
export function hasLeftEdge(raster: Raster, lattice: Lattice, col: number, row: number): boolean {
  const x = getPosition(lattice.x, col);
  const y = getPosition(lattice.y, row + 0.5);
  const height = lattice.y.pitch;
  const clearance = Math.max(MIN_EDGE_CLEARANCE_PIXELS, EDGE_CLEARANCE_CELLS * lattice.x.pitch);
  const upperLeft = readEndLuma(raster, x - clearance, y, -height);
  const lowerLeft = readEndLuma(raster, x - clearance, y, height);
  const upperRight = readEndLuma(raster, x + clearance, y, -height);
  const lowerRight = readEndLuma(raster, x + clearance, y, height);
  let lineTotal = 0;
  // A line of one pixel may lie on either side of the boundary.
  for (let offset = -0.5; offset <= 0.5; offset++) {
    const upper = readEndLuma(raster, x + offset, y, -height);
    const lower = readEndLuma(raster, x + offset, y, height);
    if (isConsistentContrast(upper - upperLeft, lower - lowerLeft)) return true;
    if (isConsistentContrast(upper - upperRight, lower - lowerRight)) return true;
    lineTotal += upper + lower;
  }
  // On a checkerboard the sides swap their shades, so a line shows only in the mean of both ends.
  const shadeContrast = Math.abs(upperLeft - upperRight);
  const diagonalError = Math.abs(upperLeft - lowerRight) + Math.abs(upperRight - lowerLeft);
  const isCheckerboard =
    shadeContrast >= MIN_CHECKERBOARD_CONTRAST &&
    diagonalError <= MAX_DIAGONAL_ERROR_RATIO * shadeContrast;
  const sideTotal = upperLeft + upperRight + lowerLeft + lowerRight;
  return isCheckerboard && Math.abs(lineTotal - sideTotal) / 4 >= MIN_LINE_CONTRAST;
}

/** Returns the share of the raster's cells that have an edge on their left side. */
export function measureEdgeShare(raster: Raster, lattice: Lattice, sampleCount: number): number {
  const colCount = countAxisCells(lattice.x, raster.width);
  const rowCount = countAxisCells(lattice.y, raster.height);
  const cellIndices = spreadIndices(colCount * rowCount, sampleCount);
  const edgeIndices = cellIndices.filter((index) =>
    hasLeftEdge(raster, lattice, index % colCount, Math.floor(index / colCount)),
  );
  return edgeIndices.length / (cellIndices.length || 1);
}
