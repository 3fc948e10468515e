import type { Colour } from '@/core/colour';
import { computeDeltaE } from '@/core/colourSpace';

import type { ChartAnalysis } from './analyseChart';
import { countGroupCells } from './clustering/cellGroup';
import { MIN_LEGIBLE_PITCH } from './legibility';
import type { GroupReading } from './reading/readGroups';
import { getBoxHeight } from './sampling/greyImage';
import type { SampledChart } from './sampling/sampleCells';
import { hasPageColour } from './sampling/fill';

/** What the beads' cells hold besides their fill. `symbols` includes the holes of rings. */
export type MarkKind =
  'codes' | 'otherBrandCodes' | 'illegibleCodes' | 'photoTexture' | 'symbols' | 'none';

/** In pixels. */
const MIN_CLEAR_PITCH = 16;
const SMALL_TEXT_HEIGHT = 5;

const MIN_CLEAR_PROBABILITY = 0.3;
const MIN_CONFIRMED_PROBABILITY = 0.003;
const MAX_CONFIRMING_DELTA_E = 12;
/** This many confirmed codes are no accident, however many other marks outnumber them. */
const CONCLUSIVE_COLOUR_COUNT = 3;
/** Ink in a smaller share of the coloured cells is a watermark or the like. */
const MIN_MARKED_SHARE = 0.85;
/** Blur leaves no measurable ink in many of the smallest cells. */
const MIN_BLURRED_SHARE = 0.3;

/** In a photo most cells have texture, and neighbours differ in it and in lightness. */
const MIN_PHOTO_INK_TOLERANCE = 0.15;
const MIN_PHOTO_LIGHTNESS_TOLERANCE = 3;

/** The form of any brand's code. A single character is a symbol or the hole of a ring. */
const GENERIC_CODE_PATTERN = /^[A-Z\d][A-Z\d-]*\d$/;

/** Returns a colour that is read with at least `minProbability` and resembles the fill. */
function findConfirmedColour(
  { codes, group }: GroupReading,
  minProbability: number,
): Colour | undefined {
  return [...codes].find(
    ([colour, probability]) =>
      probability > minProbability &&
      computeDeltaE(colour.lab, group.fill.lab) < MAX_CONFIRMING_DELTA_E,
  )?.[0];
}

/** A weak reading counts if the fill confirms it. A bare digit may be a symbol, so it always must. */
function isCode(reading: GroupReading): boolean {
  return (
    (reading.codeProbability > MIN_CLEAR_PROBABILITY && reading.text.length > 1) ||
    findConfirmedColour(reading, MIN_CONFIRMED_PROBABILITY) !== undefined
  );
}

function countConfirmedColours(readings: GroupReading[]): number {
  return new Set(
    readings.flatMap((reading) => findConfirmedColour(reading, MIN_CLEAR_PROBABILITY) ?? []),
  ).size;
}

/** Whether `predicate` holds for most of the groups of `readings`, or for most of their cells. */
function isMajority(
  readings: GroupReading[],
  predicate: (reading: GroupReading) => boolean,
): boolean {
  const matches = readings.filter(predicate);
  const [matchCount, totalCount] = [matches, readings].map((list) =>
    countGroupCells(list.map(({ group }) => group)),
  );
  return matches.length > readings.length / 2 || matchCount > totalCount / 2;
}

function measureInkedShare({ inkedGroups, blankGroups }: ChartAnalysis): number {
  const [inkedCount, blankCount] = [inkedGroups, blankGroups].map((groups) =>
    countGroupCells(groups.filter((group) => !hasPageColour(group))),
  );
  return inkedCount / Math.max(1, inkedCount + blankCount);
}

function isPhoto({ tolerance, inkedGroups, blankGroups }: ChartAnalysis): boolean {
  return (
    tolerance.ink > MIN_PHOTO_INK_TOLERANCE &&
    tolerance.lightness > MIN_PHOTO_LIGHTNESS_TOLERANCE &&
    countGroupCells(inkedGroups) > countGroupCells(blankGroups)
  );
}

export function hasSmallText({ textWindow, pitch }: SampledChart): boolean {
  return pitch < MIN_CLEAR_PITCH && getBoxHeight(textWindow) * pitch < SMALL_TEXT_HEIGHT;
}

export function classifyMarks(analysis: ChartAnalysis): MarkKind {
  const { chart, probeReadings } = analysis;
  const inkedShare = measureInkedShare(analysis);
  if (chart.pitch < MIN_LEGIBLE_PITCH)
    return inkedShare > MIN_BLURRED_SHARE ? 'illegibleCodes' : 'none';
  // Leaves out the dots and checkerboards of empty cells.
  const readings = probeReadings.filter(
    (reading) => isCode(reading) || !hasPageColour(reading.group),
  );
  if (isMajority(readings, isCode)) return 'codes';
  if (countConfirmedColours(readings) >= CONCLUSIVE_COLOUR_COUNT) return 'codes';
  if (!hasSmallText(chart) && isPhoto(analysis)) return 'photoTexture';
  if (inkedShare < MIN_MARKED_SHARE) return 'none';
  if (hasSmallText(chart)) return 'illegibleCodes';
  return isMajority(readings, ({ text }) => GENERIC_CODE_PATTERN.test(text))
    ? 'otherBrandCodes'
    : 'symbols';
}
