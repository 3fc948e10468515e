/** The weights of a group's possible explanations: prior × likelihood of fill × likelihood of text. */

import type { Colour } from '@/core/colour';
import { computeDeltaE, type Lab } from '@/core/colourSpace';

import type { CellGroup } from '../clustering/cellGroup';
import { MIN_CODE_PROBABILITY } from '../reading/lexicon';
import { hasText, type GroupReading } from '../reading/readGroups';
import { computeInkDistance } from '../sampling/sampleInk';
import type { ChartEvidence } from './chartEvidence';
import { computeFillDensity, getTableFill } from './fillModel';

/** Tempers the network, which is overconfident on typefaces that it has not seen. */
const READING_EXPONENT = 0.85;
/** Probability of each code for a text that reads as none. */
const ILLEGIBLE_CODE_PROBABILITY = 5e-4;

const NEW_COLOUR_PRIOR = 0.003;
const SPECIAL_FINISH_FACTOR = 0.3;
const LEGEND_FACTOR = 20;
/** A chart has one fill for each code, so a second one is unlikely. */
const SECOND_FILL_FACTOR = 0.1;

const REPEATED_COLOUR_PRIOR = 1;
const REPEATED_INK_SCALE = 0.15;
/** Different codes may share a fill, so even an exact match is limited evidence. */
const MIN_REPEATED_FILL_SCALE = 1.5;
const GROUP_SIZE_EXPONENT = 1.7;
const OBSCURED_COLOUR_PRIOR = 3;
const OBSCURED_INK_SCALE = 0.5;
/** Typical ΔE by which a watermark shifts a fill. */
const OBSCURED_FILL_SCALE = 7;
const OVERLAY_OPACITY = 0.35;
const OVERLAY_LIGHTNESSES = [100, 50];
/** In ΔE. */
const OVERLAY_PENALTY = 4;

const EMPTY_PRIOR = 0.05;
const EMPTY_FILL_SCALE = 3;
/** Probability that a watermark over an empty cell reads as characters of a code. */
const STRAY_TEXT_PROBABILITY = 0.05;
/** Probability that such characters spell a valid code. */
const STRAY_CODE_PROBABILITY = 0.01;
/** Ink of half the usual contrast is 2 to this power times as likely to be no code. */
const FAINTNESS_EXPONENT = 4;
/** A watermark seldom makes this many empty cells alike, or shifts their fill this far. */
const MIN_BEAD_CELL_COUNT = 8;
const MIN_BEAD_FILL_DELTA_E = 25;

const UNKNOWN_CODE_WEIGHT = 2e-10;

function computeNewColourWeight(colour: Colour, fill: Lab, evidence: ChartEvidence): number {
  const { fillModel, legendFills, fillNoise } = evidence;
  const deltaE = computeDeltaE(fill, getTableFill(fillModel.table, colour));
  const prior = NEW_COLOUR_PRIOR * (colour.surfaceFinish === 'solid' ? 1 : SPECIAL_FINISH_FACTOR);
  const weight = prior * computeFillDensity(deltaE, fillModel.scale);
  const legendFill = legendFills.get(colour);
  if (!legendFill) return weight;
  // A bounded factor, because the legend may be misread just as the cells are.
  const scale = 3 * fillNoise + 2;
  const similarity =
    computeFillDensity(computeDeltaE(fill, legendFill), scale) / computeFillDensity(0, scale);
  return weight * (1 + LEGEND_FACTOR * similarity);
}

/** Returns the ΔE from `original` to `fill`, discounting what a translucent watermark explains. */
function measureOverlayError(fill: Lab, original: Lab): number {
  const [lightness, a, b] = original;
  const remainder = 1 - OVERLAY_OPACITY;
  const errors = OVERLAY_LIGHTNESSES.map((overlay) =>
    computeDeltaE(fill, [
      remainder * lightness + OVERLAY_OPACITY * overlay,
      remainder * a,
      remainder * b,
    ]),
  );
  return Math.min(computeDeltaE(fill, original), Math.min(...errors) + OVERLAY_PENALTY);
}

/** The weight that `group` differs from `reference` only by noise or by a watermark. */
function computeVariantWeight(
  group: CellGroup,
  reference: CellGroup,
  neighbourSupport: number,
  fillNoise: number,
): number {
  const deltaE = computeDeltaE(group.fill.lab, reference.fill.lab);
  const inkDistance = computeInkDistance(group.ink, reference.ink);
  const repeatedWeight =
    REPEATED_COLOUR_PRIOR *
    computeFillDensity(deltaE, Math.max(fillNoise, MIN_REPEATED_FILL_SCALE)) *
    Math.exp(-inkDistance / REPEATED_INK_SCALE);
  const obscuredWeight =
    OBSCURED_COLOUR_PRIOR *
    neighbourSupport *
    computeFillDensity(
      measureOverlayError(group.fill.lab, reference.fill.lab),
      OBSCURED_FILL_SCALE,
    ) *
    Math.exp(-inkDistance / OBSCURED_INK_SCALE);
  // The more cells share a deviation, the less likely it is to be an accident.
  return (repeatedWeight + obscuredWeight) / group.cells.length ** GROUP_SIZE_EXPONENT;
}

/** `reference` is a larger group that already has `colour`. */
export function computeColourWeight(
  colour: Colour,
  { group, codes, codeProbability }: GroupReading,
  reference: CellGroup | undefined,
  neighbourSupport: number,
  evidence: ChartEvidence,
): number {
  const newWeight = computeNewColourWeight(colour, group.fill.lab, evidence);
  const weight = reference
    ? SECOND_FILL_FACTOR * newWeight +
      computeVariantWeight(group, reference, neighbourSupport, evidence.fillNoise)
    : newWeight;
  const minProbability = MIN_CODE_PROBABILITY + ILLEGIBLE_CODE_PROBABILITY * (1 - codeProbability);
  return weight * ((codes.get(colour) ?? 0) + minProbability) ** READING_EXPONENT;
}

function measureBackgroundDistance(group: CellGroup, backgrounds: Lab[]): number {
  return Math.min(...backgrounds.map((lab) => computeDeltaE(group.fill.lab, lab)));
}

/** Many cells that share an unusual fill or a strong text are beads, even if that is illegible. */
export function hasBeadAppearance(reading: GroupReading, evidence: ChartEvidence): boolean {
  const { group, text } = reading;
  const hasBeadFill =
    measureBackgroundDistance(group, evidence.backgrounds) >= MIN_BEAD_FILL_DELTA_E;
  const hasStrongText =
    hasText(reading) && text.length > 1 && group.ink.contrast >= evidence.codeContrast;
  return group.cells.length >= MIN_BEAD_CELL_COUNT && (hasBeadFill || hasStrongText);
}

export function computeEmptyWeight(
  { group, codeProbability, noTextProbability }: GroupReading,
  neighbourSupport: number,
  { backgrounds, fillNoise, codeContrast }: ChartEvidence,
): number {
  const deltaE = measureBackgroundDistance(group, backgrounds);
  const strayLikelihood = STRAY_TEXT_PROBABILITY * (1 - codeProbability + STRAY_CODE_PROBABILITY);
  return (
    EMPTY_PRIOR *
    neighbourSupport *
    computeFillDensity(deltaE, fillNoise + EMPTY_FILL_SCALE) *
    (codeContrast / group.ink.contrast) ** FAINTNESS_EXPONENT *
    (noTextProbability + strayLikelihood / group.cells.length)
  );
}

/** The weight that the cells print a code that the catalogue lacks. */
export function computeUnknownCodeWeight({ codeProbability }: GroupReading): number {
  return UNKNOWN_CODE_WEIGHT * (1 - codeProbability);
}
