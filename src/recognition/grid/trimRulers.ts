import { range } from 'es-toolkit';
import { computeMedianFill, readPatch, type CellPatch } from './cellPatch';
import { getRangeLength, type Extent, type Lattice } from './lattice';
import type { Raster } from './raster';
import { assessRuler, type RulerAssessment, type RulerEvidence } from './rulerEvidence';
import type { Steps } from './steps';
import { insetExtent, listOuterStrips, shiftStrip, type Strip } from './strip';
import { assessLabels } from './stripLabels';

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
function* assessPatches(strip: Strip): Steps<RulerAssessment> {
  const patches = readRow(strip);
  yield;
  const evidence = assessRuler(patches, readRow(shiftStrip(strip, 1)));
  yield;
  return { evidence, fillLuma: computeMedianFill(patches) };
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

/** Removes each outer row and column that has one fill and numbers at a regular interval. */
export function* trimRulers(raster: Raster, lattice: Lattice, extent: Extent): Steps<Extent> {
  const outerRows: RulerAssessment[] = [];
  const outerCols: RulerAssessment[] = [];
  for (const strip of listOuterStrips(raster, lattice, extent)) {
    const assessment = (yield* assessLabels(strip)) ?? (yield* assessPatches(strip));
    (strip.isTransposed ? outerCols : outerRows).push(assessment);
  }
  return insetExtent(extent, [
    ...outerRows.map((row) => Number(isRuler(row, outerCols))),
    ...outerCols.map((col) => Number(isRuler(col, outerRows))),
  ]);
}
