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
import { assessRuler, type RulerAssessment, type RulerEvidence } from './rulerEvidence';
import { assessLabels, type Strip } from './rulerLabels';
import type { Steps } from './steps';

/** Cells examined at each end of a strip. */
const STRIP_END_LENGTH = 20;
/** A multiple of every interval at which rulers print numbers. */
const LABEL_PERIOD = 10;
const MAX_RULER_FILL_DIFFERENCE = 30;
const EVIDENCE_SCORES: Record<RulerEvidence, number> = { none: 0, weak: 1, moderate: 2, strong: 3 };

/** Skips whole label periods in the middle of a long row, so that the labels keep their phase. */
function readRow({ raster, lattice, cols, row }: Strip): CellPatch[] {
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

/** Judges a strip whose labels are illegible by its fill and the distribution of its ink. */
function* assessPatches(strip: Strip, innerRow: number): Steps<RulerAssessment> {
  const patches = readRow(strip);
  yield;
  const evidence = assessRuler(patches, readRow({ ...strip, row: innerRow }));
  yield;
  return { evidence, fillLuma: computeMedianFill(patches) };
}

function* assessOuterRows(
  view: Omit<Strip, 'row'>,
  { start, end }: CellRange,
): Steps<RulerAssessment[]> {
  const assessments = [];
  for (const [row, innerRow] of [
    [start, start + 1],
    [end - 1, end - 2],
  ]) {
    const strip = { ...view, row };
    assessments.push((yield* assessLabels(strip)) ?? (yield* assessPatches(strip, innerRow)));
  }
  return assessments;
}

/** A watermark or a row of beads can pass for one ruler, but rulers come alike on both axes. */
function isRuler({ evidence, fillLuma }: RulerAssessment, crossStrips: RulerAssessment[]): boolean {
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
  [first, last]: RulerAssessment[],
  crossStrips: RulerAssessment[],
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
  const outerRows = yield* assessOuterRows({ raster, lattice, isTransposed: false, cols }, rows);
  const outerCols = yield* assessOuterRows(
    {
      raster: transposeRaster(raster),
      lattice: transposeLattice(lattice),
      isTransposed: true,
      cols: rows,
    },
    cols,
  );
  return {
    cols: trimRange(cols, outerCols, outerRows),
    rows: trimRange(rows, outerRows, outerCols),
  };
}
