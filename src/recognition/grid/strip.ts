import { range } from 'es-toolkit';
import { computeLuma } from '../packedPixels';
import {
  getPosition,
  transposeLattice,
  type CellRange,
  type Extent,
  type Lattice,
} from './lattice';
import { transposeRaster, type Raster } from './raster';

/** A row of cells. For a column, `raster` and `lattice` are transposed. */
export interface Strip {
  raster: Raster;
  lattice: Lattice;
  isTransposed: boolean;
  cols: CellRange;
  row: number;
  /** The change of `row` towards the middle of the grid. */
  inwardStep: 1 | -1;
}

/** Above the dots and checkerboards that mark empty cells. */
export const MIN_CODE_CONTRAST = 70;
/** Positions on the diagonals of a cell, close enough together to hit a single digit. */
const PROBE_OFFSETS = range(13).map((index) => 0.29 + 0.035 * index);

/** Returns the top, bottom, left and right strips of an extent. */
export function listOuterStrips(raster: Raster, lattice: Lattice, { cols, rows }: Extent): Strip[] {
  const rowView = { raster, lattice, isTransposed: false, cols };
  const colView = {
    raster: transposeRaster(raster),
    lattice: transposeLattice(lattice),
    isTransposed: true,
    cols: rows,
  };
  return [
    { ...rowView, row: rows.start, inwardStep: 1 },
    { ...rowView, row: rows.end - 1, inwardStep: -1 },
    { ...colView, row: cols.start, inwardStep: 1 },
    { ...colView, row: cols.end - 1, inwardStep: -1 },
  ];
}

/** Removes strips from the sides, in the order of `listOuterStrips`. A negative count adds them. */
export function insetExtent({ cols, rows }: Extent, [top, bottom, left, right]: number[]): Extent {
  return {
    cols: { start: cols.start + left, end: cols.end - right },
    rows: { start: rows.start + top, end: rows.end - bottom },
  };
}

/** Returns the strip `depth` rows further in, or further out if `depth` is negative. */
export function shiftStrip(strip: Strip, depth: number): Strip {
  return { ...strip, row: strip.row + depth * strip.inwardStep };
}

function measureCentreContrast({ raster, lattice, row }: Strip, col: number): number {
  const lumas = [];
  for (const offset of PROBE_OFFSETS) {
    const x = getPosition(lattice.x, col + offset);
    lumas.push(
      computeLuma(raster.readPixel(x, getPosition(lattice.y, row + offset))),
      computeLuma(raster.readPixel(x, getPosition(lattice.y, row + 1 - offset))),
    );
  }
  return Math.max(...lumas) - Math.min(...lumas);
}

/** Lists the columns of the cells whose luma varies by at least `minContrast` near their centre. */
export function listInkedCols(strip: Strip, minContrast: number): number[] {
  return range(strip.cols.start, strip.cols.end).filter(
    (col) => measureCentreContrast(strip, col) >= minContrast,
  );
}
