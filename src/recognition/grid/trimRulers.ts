import { median, range, sum } from 'es-toolkit';
import {
  getPosition,
  transposeLattice,
  type CellRange,
  type Extent,
  type Lattice,
} from './lattice';
import { computeLuma, transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

interface CellPatch {
  fillLuma: number;
  /** Luma difference from the fill at each sample point. */
  ink: number[];
  meanInk: number;
}

/** Sample positions along each axis of a cell, clear of its lines. */
const PATCH_OFFSETS = range(10).map((index) => 0.2 + (0.6 * index) / 9);
const FILL_OFFSETS = [0.17, 0.83];
/** Cells examined at the start of a strip: enough to tell numbers from codes. */
const MAX_STRIP_LENGTH = 42;
const MAX_FILL_DEVIATION = 16;
/** Share of a strip's cells that must fit a ruler. A watermark or logo may cover the rest. */
const MIN_CONFORMING_SHARE = 0.8;
const LABEL_INTERVALS = [1, 2, 5, 10];
const MIN_LABEL_INK = 3;
const MIN_LABEL_DIFFERENCE = 0.2;
const ONE_DIGIT_LABEL_COUNT = 9;
const MAX_ONE_DIGIT_INK_RATIO = 0.75;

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
  const ink = readLumas(PATCH_OFFSETS).map((luma) => Math.abs(luma - fillLuma));
  return { fillLuma, ink, meanInk: sum(ink) / ink.length };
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

/** Beads of one fill repeat one code, whereas each number differs from the one before it. */
function areNumbers(labels: CellPatch[]): boolean {
  const differences = labels
    .slice(1)
    .map((label, index) => measureInkDifference(label, labels[index]));
  if (median(differences) >= MIN_LABEL_DIFFERENCE) return true;
  // Numbers too blurred to tell apart still gain ink with their second digit.
  return (
    computeMedianInk(labels.slice(0, ONE_DIGIT_LABEL_COUNT)) <
    MAX_ONE_DIGIT_INK_RATIO * computeMedianInk(labels.slice(ONE_DIGIT_LABEL_COUNT))
  );
}

function hasNumbersAt(patches: CellPatch[], interval: number, phase: number): boolean {
  const labels = patches.filter((_, index) => index % interval === phase);
  if (labels.length < 2 || !isMostlyTrue(labels, ({ meanInk }) => meanInk >= MIN_LABEL_INK))
    return false;
  const maxBlankInk = computeMedianInk(labels) / 3;
  const others = patches.filter((_, index) => index % interval !== phase);
  return isMostlyTrue(others, ({ meanInk }) => meanInk <= maxBlankInk) && areNumbers(labels);
}

function* isRulerRow(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  row: number,
): Steps<boolean> {
  yield;
  const patches = range(cols.start, Math.min(cols.end, cols.start + MAX_STRIP_LENGTH)).map((col) =>
    readPatch(raster, lattice, col, row),
  );
  const stripLuma = median(patches.map(({ fillLuma }) => fillLuma));
  return (
    isMostlyTrue(patches, ({ fillLuma }) => Math.abs(fillLuma - stripLuma) <= MAX_FILL_DEVIATION) &&
    LABEL_INTERVALS.some((interval) =>
      range(interval).some((phase) => hasNumbersAt(patches, interval, phase)),
    )
  );
}

function* trimRulerRows(
  raster: Raster,
  lattice: Lattice,
  cols: CellRange,
  { start, end }: CellRange,
): Steps<CellRange> {
  return {
    start: (yield* isRulerRow(raster, lattice, cols, start)) ? start + 1 : start,
    end: (yield* isRulerRow(raster, lattice, cols, end - 1)) ? end - 1 : end,
  };
}

/** Removes each outer row and column that has one fill and carries numbers at a regular interval. */
export function* trimRulers(
  raster: Raster,
  lattice: Lattice,
  { cols, rows }: Extent,
): Steps<Extent> {
  return {
    rows: yield* trimRulerRows(raster, lattice, cols, rows),
    cols: yield* trimRulerRows(transposeRaster(raster), transposeLattice(lattice), rows, cols),
  };
}
