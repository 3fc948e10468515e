import { pickEvenly } from '../statistics';
import { measureLumaDifference, readPatch } from './cellPatch';
import { listInkedCols, MIN_CODE_CONTRAST, type Strip } from './strip';

/** As a share of the ink of both cells. */
const MAX_REPEAT_DIFFERENCE = 0.25;
/** A line or a long swatch matches itself at any distance, not only at that of one cell. */
const MIN_HALF_CELL_DIFFERENCE_RATIO = 2;
const MAX_COMPARED_CELL_COUNT = 24;

function repeatsInnerCell({ raster, lattice, row, inwardStep }: Strip, col: number): boolean {
  const patch = readPatch(raster, lattice, col, row);
  const innerPatch = readPatch(raster, lattice, col, row + inwardStep);
  const difference = measureLumaDifference(patch, innerPatch);
  if (difference >= MAX_REPEAT_DIFFERENCE * (patch.meanInk + innerPatch.meanInk)) return false;
  const halfwayPatch = readPatch(raster, lattice, col, row + inwardStep / 2);
  return measureLumaDifference(patch, halfwayPatch) > MIN_HALF_CELL_DIFFERENCE_RATIO * difference;
}

/**
 * Samples the inked cells of `strip` for those with the fill and ink of the next cell inwards.
 * Beads often repeat in this way, and a ruler, title or legend does not.
 */
export function findRepeatedCells(strip: Strip): { repeatedCols: number[]; sampleCount: number } {
  const cols = pickEvenly(listInkedCols(strip, MIN_CODE_CONTRAST), MAX_COMPARED_CELL_COUNT);
  return {
    repeatedCols: cols.filter((col) => repeatsInnerCell(strip, col)),
    sampleCount: cols.length,
  };
}
