import { range } from 'es-toolkit';
import { computeMedianFill, readPatch, type CellPatch } from './cellPatch';
import {
  getRangeLength,
  transposeLattice,
  type CellRange,
  type Extent,
  type Lattice,
} from './lattice';
import { transposeRaster, type Raster } from './raster';
import { assessRuler, type RulerEvidence } from './rulerEvidence';
import type { Steps } from './steps';

interface OuterStrip {
  evidence: RulerEvidence;
  fillLuma: number;
}

/** Cells examined at each end of a strip. */
const STRIP_END_LENGTH = 20;
/** A multiple of every interval at which rulers print numbers. */
const LABEL_PERIOD = 10;
const MAX_RULER_FILL_DIFFERENCE = 30;
const EVIDENCE_SCORES: Record<RulerEvidence, number> = { none: 0, weak: 1, moderate: 2, strong: 3 };

/** Skips whole label periods in the middle of a long row, so that the labels keep their phase. */
function readRow(raster: Raster, lattice: Lattice, cols: CellRange, row: number): CellPatch[] {
  const middleLength = Math.max(0, getRangeLength(cols) - 2 * STRIP_END_LENGTH);
  const skipCount = middleLength - (middleLength % LABEL_PERIOD);
  return range(getRangeLength(cols) - skipCount).map((index) =>
    readPatch(
      raster,
      lattice,
      cols.start + index + (index < STRIP_END_LENGTH ? 0 : skipCount),
      row,
    ),
  );
}

function* assessOuterRows(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  { start, end }: CellRange,
): Steps<OuterStrip[]> {
  const strips = [];
  for (const [row, innerRow] of [
    [start, start + 1],
    [end - 1, end - 2],
  ]) {
    const patches = readRow(raster, lattice, cols, row);
    yield;
    const evidence = assessRuler(patches, readRow(raster, lattice, cols, innerRow));
    yield;
    strips.push({ evidence, fillLuma: computeMedianFill(patches) });
  }
  return strips;
}

/** A watermark or a row of beads can pass for one ruler, but rulers come alike on both axes. */
function isRuler({ evidence, fillLuma }: OuterStrip, crossStrips: OuterStrip[]): boolean {
  const crossScores = crossStrips
    .filter((strip) => Math.abs(strip.fillLuma - fillLuma) <= MAX_RULER_FILL_DIFFERENCE)
    .map((strip) => EVIDENCE_SCORES[strip.evidence]);
  return (
    evidence !== 'none' &&
    EVIDENCE_SCORES[evidence] + Math.max(0, ...crossScores) >= EVIDENCE_SCORES.strong
  );
}

function trimRange(
  { start, end }: CellRange,
  [first, last]: OuterStrip[],
  crossStrips: OuterStrip[],
): CellRange {
  return {
    start: isRuler(first, crossStrips) ? start + 1 : start,
    end: isRuler(last, crossStrips) ? end - 1 : end,
  };
}

/**
 * Removes each outer row and column that has one fill and carries numbers at a regular interval.
 */
export function* trimRulers(
  raster: Raster,
  lattice: Lattice,
  { cols, rows }: Extent,
): Steps<Extent> {
  const outerRows = yield* assessOuterRows(raster, lattice, cols, rows);
  const outerCols = yield* assessOuterRows(
    transposeRaster(raster),
    transposeLattice(lattice),
    rows,
    cols,
  );
  return {
    cols: trimRange(cols, outerCols, outerRows),
    rows: trimRange(rows, outerRows, outerCols),
  };
}
