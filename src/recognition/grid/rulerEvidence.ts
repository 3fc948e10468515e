import { mean, median, range } from 'es-toolkit';
import {
  computeMedianFill,
  computeMedianInk,
  measureInkDifference,
  measureLumaDifference,
  type CellPatch,
} from './cellPatch';

export type RulerEvidence = 'strong' | 'moderate' | 'weak' | 'none';

export interface RulerAssessment {
  evidence: RulerEvidence;
  fillLuma: number;
}

const MAX_FILL_DEVIATION = 8;
/** Share of its ink by which a small label darkens the fill around it. */
const INK_BLUR_SHARE = 0.35;
/** Share of a strip's cells that must fit a ruler. A watermark or logo may cover the rest. */
const MIN_CONFORMING_SHARE = 0.8;
const SPARSE_LABEL_INTERVALS = [2, 5, 10];
export const MIN_LABEL_COUNT = 2;
/** More than the dot that marks an empty cell. */
const MIN_LABEL_INK = 4;
const MAX_INNER_DIFFERENCE_RATIO = 1.3;
/** Ink difference between neighbours. Compression alone takes a repeated code up to about 0.15. */
const MIN_DIFFERENCES = { weak: 0.09, moderate: 0.13, strong: 0.25 };
/** As a share of a label's ink. */
const MIN_CORNER_DEVIATION = 0.5;
const ONE_DIGIT_LABEL_COUNT = 9;
const MAX_ONE_DIGIT_INK_RATIO = 0.85;

function isMostlyTrue(patches: CellPatch[], predicate: (patch: CellPatch) => boolean): boolean {
  return patches.filter(predicate).length >= MIN_CONFORMING_SHARE * patches.length;
}

function hasFillOf(patches: CellPatch[], references: CellPatch[]): boolean {
  const referenceLuma = computeMedianFill(references);
  return isMostlyTrue(
    patches,
    ({ fillLuma, meanInk }) =>
      Math.abs(fillLuma - referenceLuma) <= MAX_FILL_DEVIATION + INK_BLUR_SHARE * meanInk,
  );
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
function assessConsecutiveNumbers(patches: CellPatch[]): RulerEvidence {
  const labels = patches.slice(1, -1);
  const difference = compareNeighbours(labels, measureInkDifference);
  if (difference < MIN_DIFFERENCES.weak) return 'none';
  const hasDigitStep = hasSecondDigitStep(labels) || hasSecondDigitStep([...labels].reverse());
  if (hasDigitStep || difference >= MIN_DIFFERENCES.strong) return 'strong';
  if (!hasBlankCorner(patches)) return 'none';
  return difference >= MIN_DIFFERENCES.moderate ? 'moderate' : 'weak';
}

function hasLabelsAt(patches: CellPatch[], interval: number, phase: number): boolean {
  const labels = patches.slice(1, -1).filter((_, index) => (index + 1) % interval === phase);
  // The first and last numbers are often printed whatever the interval.
  const others = patches.slice(2, -2).filter((_, index) => (index + 2) % interval !== phase);
  const minLabelInk = MIN_LABEL_INK + 2 * computeMedianInk(others);
  const maxBlankInk = computeMedianInk(labels) / 2;
  return (
    labels.length >= MIN_LABEL_COUNT &&
    isMostlyTrue(labels, ({ hasText, meanInk }) => hasText && meanInk >= minLabelInk) &&
    isMostlyTrue(others, ({ meanInk }) => meanInk <= maxBlankInk) &&
    hasFillOf(labels, others)
  );
}

/** Judges whether an outer strip of cells is a ruler. `innerPatches` is the strip beside it. */
export function assessRuler(patches: CellPatch[], innerPatches: CellPatch[]): RulerEvidence {
  // Either end may be a corner between two rulers.
  const middle = patches.slice(1, -1);
  const innerMiddle = innerPatches.slice(1, -1);
  if (middle.length < MIN_LABEL_COUNT || !hasFillOf(middle, middle)) return 'none';
  if (isMostlyTrue(middle, ({ hasText, meanInk }) => hasText && meanInk >= MIN_LABEL_INK)) {
    return resemblesInnerStrip(middle, innerMiddle) ? 'none' : assessConsecutiveNumbers(patches);
  }
  const hasSparseLabels = SPARSE_LABEL_INTERVALS.some((interval) =>
    range(interval).some((phase) => hasLabelsAt(patches, interval, phase)),
  );
  return hasSparseLabels ? 'moderate' : 'none';
}
