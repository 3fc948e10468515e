import { sum } from 'es-toolkit';
import { measureContrast } from '../packedPixels';
import type { CellFeatures } from './cellFeatures';
import type { Extent } from './lattice';
import { STRIPS_PER_STEP, type Steps } from './steps';

export type EdgeName = 'hasLeftEdge' | 'hasTopEdge';

/**
 * Returns the share of neighbouring inner cells of about `fill` with a line on the named edge. It
 * is low in a gridless chart, and for a fill that has the colour of the lines.
 */
export type LineVisibility = (fill: number, edgeName: EdgeName) => number;

const MAX_SAME_FILL_CONTRAST = 8;
const FILL_BIN_COUNT = 64;
/** A fill with fewer pairs of cells than this takes most of its line visibility from the mean. */
const PRIOR_PAIR_COUNT = 3;

/** Keeps the top two bits of each channel. */
function getFillBin(fill: number): number {
  return ((fill >> 18) & 0x30) | ((fill >> 12) & 0x0c) | ((fill >> 6) & 0x03);
}

export function hasSameFill(first: CellFeatures, second: CellFeatures): boolean {
  return measureContrast(first.fill, second.fill) <= MAX_SAME_FILL_CONTRAST;
}

function* measureVisibilityByBin(
  cells: CellFeatures[][],
  { cols, rows }: Extent,
  edgeName: EdgeName,
): Steps<number[]> {
  const [rowStep, colStep] = edgeName === 'hasLeftEdge' ? [0, 1] : [1, 0];
  const pairCounts = new Array<number>(FILL_BIN_COUNT).fill(0);
  const lineCounts = new Array<number>(FILL_BIN_COUNT).fill(0);
  for (let row = rows.start + 1 + rowStep; row < rows.end - 1; row++) {
    for (let col = cols.start + 1 + colStep; col < cols.end - 1; col++) {
      const cell = cells[row][col];
      const neighbour = cells[row - rowStep][col - colStep];
      if (cell.content === 'roundBead' || !hasSameFill(cell, neighbour)) continue;
      const bin = getFillBin(cell.fill);
      pairCounts[bin]++;
      if (cell[edgeName]) lineCounts[bin]++;
    }
    if (row % STRIPS_PER_STEP === 0) yield;
  }
  const priorLineCount = (PRIOR_PAIR_COUNT * sum(lineCounts)) / (sum(pairCounts) || 1);
  return lineCounts.map(
    (lineCount, bin) => (lineCount + priorLineCount) / (pairCounts[bin] + PRIOR_PAIR_COUNT),
  );
}

/** Measures each direction separately, because resampling can leave faint lines in only one. */
export function* measureLineVisibility(
  cells: CellFeatures[][],
  extent: Extent,
): Steps<LineVisibility> {
  const visibilityByEdge = {
    hasLeftEdge: yield* measureVisibilityByBin(cells, extent, 'hasLeftEdge'),
    hasTopEdge: yield* measureVisibilityByBin(cells, extent, 'hasTopEdge'),
  };
  return (fill, edgeName) => visibilityByEdge[edgeName][getFillBin(fill)];
}
