import { mean, median, range, sum } from 'es-toolkit';
import {
  getPosition,
  getRangeLength,
  transposeLattice,
  type CellRange,
  type Extent,
  type Lattice,
} from './lattice';
import { computeLuma, transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

/** Whether a strip has a number in every cell, in every few cells, or is no ruler. */
type Numbering = 'full' | 'sparse' | 'none';

interface CellPatch {
  lumas: number[];
  fillLuma: number;
  /** Luma difference from the fill at each sample point. */
  ink: number[];
  meanInk: number;
}

/** Sample positions along each axis of a cell, clear of its lines. */
const PATCH_OFFSETS = range(10).map((index) => 0.2 + (0.6 * index) / 9);
const FILL_OFFSETS = [0.17, 0.83];
/** Cells examined at each end of a strip. */
const STRIP_END_LENGTH = 20;
const MAX_FILL_DEVIATION = 8;
/** Share of its ink by which a small label darkens the fill around it. */
const INK_BLEED = 0.35;
/** Share of a strip's cells that must fit a ruler. A watermark or logo may cover the rest. */
const MIN_CONFORMING_SHARE = 0.8;
const SPARSE_LABEL_INTERVALS = [2, 5, 10];
/** A multiple of every label interval. */
const LABEL_PERIOD = 10;
const MIN_LABEL_COUNT = 2;
const MAX_INNER_DIFFERENCE_RATIO = 1.3;
const MIN_LABEL_INK = 3;
const MIN_LABEL_DIFFERENCE = 0.1;
/** Above what compression makes of one repeated code. */
const CONCLUSIVE_LABEL_DIFFERENCE = 0.25;
/** As a share of a label's ink. */
const MIN_CORNER_DEVIATION = 0.5;
const ONE_DIGIT_LABEL_COUNT = 9;
const MAX_ONE_DIGIT_INK_RATIO = 0.85;

function interpolateLuma({ readPixel }: Raster, x: number, y: number): number {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  const weightX = x - 0.5 - left;
  const weightY = y - 0.5 - top;
  const readRow = (row: number) =>
    computeLuma(readPixel(left, row)) * (1 - weightX) +
    computeLuma(readPixel(left + 1, row)) * weightX;
  return readRow(top) * (1 - weightY) + readRow(top + 1) * weightY;
}

function readPatch(raster: Raster, { x, y }: Lattice, col: number, row: number): CellPatch {
  const readLumas = (rowOffsets: number[]) =>
    rowOffsets.flatMap((rowOffset) =>
      PATCH_OFFSETS.map((offset) =>
        interpolateLuma(raster, getPosition(x, col + offset), getPosition(y, row + rowOffset)),
      ),
    );
  const fillLuma = median(readLumas(FILL_OFFSETS));
  const lumas = readLumas(PATCH_OFFSETS);
  const ink = lumas.map((luma) => Math.abs(luma - fillLuma));
  return { lumas, fillLuma, ink, meanInk: sum(ink) / ink.length };
}

function isMostlyTrue(patches: CellPatch[], predicate: (patch: CellPatch) => boolean): boolean {
  return patches.filter(predicate).length >= MIN_CONFORMING_SHARE * patches.length;
}

function computeMedianInk(patches: CellPatch[]): number {
  return median(patches.map(({ meanInk }) => meanInk));
}

/** Returns 0 for identical ink and 1 for ink that does not overlap. */
function measureInkDifference(first: CellPatch, second: CellPatch): number {
  const difference = sum(first.ink.map((value, index) => Math.abs(value - second.ink[index])));
  return difference / ((first.meanInk + second.meanInk) * first.ink.length || 1);
}

/** Returns the mean luma difference between two cells, fills included. */
function measureLumaDifference(first: CellPatch, second: CellPatch): number {
  return mean(first.lumas.map((luma, index) => Math.abs(luma - second.lumas[index])));
}

function compareNeighbours(patches: CellPatch[], measure: typeof measureInkDifference): number {
  return median(patches.slice(1).map((patch, index) => measure(patch, patches[index])));
}

/** Numbers too blurred to tell apart still gain ink with their second digit. */
function hasSecondDigitStep(labels: CellPatch[]): boolean {
  const oneDigitInk = computeMedianInk(labels.slice(0, ONE_DIGIT_LABEL_COUNT));
  const twoDigitInk = computeMedianInk(
    labels.slice(ONE_DIGIT_LABEL_COUNT, 2 * ONE_DIGIT_LABEL_COUNT),
  );
  return oneDigitInk < MAX_ONE_DIGIT_INK_RATIO * twoDigitInk;
}

/** A background of beads continues in the next strip, which a ruler does not. */
function resemblesInnerStrip(patches: CellPatch[], innerPatches: CellPatch[]): boolean {
  const innerDifference = median(
    patches.map((patch, index) => measureLumaDifference(patch, innerPatches[index])),
  );
  return (
    computeMedianInk(innerPatches) >= computeMedianInk(patches) / 2 &&
    innerDifference <=
      MAX_INNER_DIFFERENCE_RATIO * compareNeighbours(patches, measureLumaDifference)
  );
}

/** Two rulers meet in a cell without a number, whereas a frame of beads has a code there too. */
function hasBlankCorner(patches: CellPatch[]): boolean {
  const meanLumas = patches.map(({ lumas }) => mean(lumas));
  const minDeviation = MIN_CORNER_DEVIATION * computeMedianInk(patches);
  return [meanLumas[0], meanLumas[meanLumas.length - 1]].some(
    (luma) => Math.abs(luma - median(meanLumas)) >= minDeviation,
  );
}

/** Beads of one fill repeat one code, whereas each number differs from the one before it. */
function isFullyNumbered(patches: CellPatch[]): boolean {
  const labels = patches.slice(1, -1);
  if (!isMostlyTrue(labels, ({ meanInk }) => meanInk >= MIN_LABEL_INK)) return false;
  const isLikelyRuler =
    hasBlankCorner(patches) ||
    hasSecondDigitStep(labels) ||
    hasSecondDigitStep([...labels].reverse());
  const minDifference = isLikelyRuler ? MIN_LABEL_DIFFERENCE : CONCLUSIVE_LABEL_DIFFERENCE;
  return compareNeighbours(labels, measureInkDifference) >= minDifference;
}

function hasLabelsAt(patches: CellPatch[], interval: number, phase: number): boolean {
  const labels = patches.slice(1, -1).filter((_, index) => (index + 1) % interval === phase);
  // The first and last numbers are often printed whatever the interval.
  const others = patches.slice(2, -2).filter((_, index) => (index + 2) % interval !== phase);
  const minLabelInk = MIN_LABEL_INK + 2 * computeMedianInk(others);
  const maxBlankInk = computeMedianInk(labels) / 2;
  return (
    labels.length >= MIN_LABEL_COUNT &&
    isMostlyTrue(labels, ({ meanInk }) => meanInk >= minLabelInk) &&
    isMostlyTrue(others, ({ meanInk }) => meanInk <= maxBlankInk) &&
    hasFillOf(labels, others)
  );
}

function hasFillOf(patches: CellPatch[], references: CellPatch[]): boolean {
  const referenceLuma = median(references.map(({ fillLuma }) => fillLuma));
  return isMostlyTrue(
    patches,
    ({ fillLuma, meanInk }) =>
      Math.abs(fillLuma - referenceLuma) <= MAX_FILL_DEVIATION + INK_BLEED * meanInk,
  );
}

function* readStrip(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  row: number,
): Steps<CellPatch[]> {
  // Skips whole label periods in the middle of a long strip, so that the labels keep their phase.
  const skipCount =
    LABEL_PERIOD *
    Math.max(0, Math.floor((getRangeLength(cols) - 2 * STRIP_END_LENGTH) / LABEL_PERIOD));
  const patches = [];
  for (const index of range(getRangeLength(cols) - skipCount)) {
    const col = cols.start + index + (index < STRIP_END_LENGTH ? 0 : skipCount);
    patches.push(readPatch(raster, lattice, col, row));
  }
  yield;
  return patches;
}

function* classifyRow(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  row: number,
  innerRow: number,
): Steps<Numbering> {
  const patches = yield* readStrip(raster, lattice, cols, row);
  // Either end may be a corner between two rulers.
  const middle = patches.slice(1, -1);
  if (middle.length < MIN_LABEL_COUNT || !hasFillOf(middle, middle)) return 'none';
  if (isFullyNumbered(patches)) {
    const innerPatches = yield* readStrip(raster, lattice, cols, innerRow);
    if (!resemblesInnerStrip(patches, innerPatches)) return 'full';
  }
  const hasSparseLabels = SPARSE_LABEL_INTERVALS.some((interval) =>
    range(interval).some((phase) => hasLabelsAt(patches, interval, phase)),
  );
  return hasSparseLabels ? 'sparse' : 'none';
}

function* classifyOuterRows(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  { start, end }: CellRange,
): Steps<Numbering[]> {
  return [
    yield* classifyRow(raster, lattice, cols, start, start + 1),
    yield* classifyRow(raster, lattice, cols, end - 1, end - 2),
  ];
}

function trimRange(
  { start, end }: CellRange,
  sides: Numbering[],
  crossSides: Numbering[],
): CellRange {
  // A tiled watermark can pass for sparse labels on one side, but rulers come on both axes.
  const hasCrossRuler = crossSides.some((numbering) => numbering !== 'none');
  const [trimsStart, trimsEnd] = sides.map(
    (numbering) => numbering === 'full' || (numbering === 'sparse' && hasCrossRuler),
  );
  return { start: trimsStart ? start + 1 : start, end: trimsEnd ? end - 1 : end };
}

/** Removes each outer row and column that has one fill and carries numbers at a regular interval. */
export function* trimRulers(
  raster: Raster,
  lattice: Lattice,
  { cols, rows }: Extent,
): Steps<Extent> {
  const outerRows = yield* classifyOuterRows(raster, lattice, cols, rows);
  const outerCols = yield* classifyOuterRows(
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
