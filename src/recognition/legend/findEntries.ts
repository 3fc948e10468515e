import { minBy, range, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Colour } from '@/core/colour';
import { computeDeltaE, type Lab } from '@/core/colourSpace';

import { findLikelyColour } from '../matching/fillModel';
import { getBoxHeight, getBoxWidth, type Box } from '../sampling/greyImage';
import { createFillSampler } from '../sampling/sampleFill';
import type { RgbaImage } from '../types';
import { listCountCandidates } from './countCandidates';
import type { LegendEntry, LegendWord } from './types';

/** Distances from a code to a swatch on its left, in text heights. */
const SWATCH_DISTANCES = [1.1, 1.8, 2.8];
/** Distance from a code to the samples of the colour behind it, in text heights. */
const TEXT_CLEARANCE = 0.15;
const MAX_SWATCH_DELTA_E = 35;
/** Points along the top and bottom edges of a frame. */
const SWATCH_POINTS = range(20).map((index) => ({ x: index / 20 - 0.5, y: (index % 2) - 0.5 }));

/** Returns the colour behind the word, then the colours at each of `SWATCH_DISTANCES`. */
function sampleSwatchCandidates(image: RgbaImage, box: Box): (Lab | undefined)[] {
  const height = getBoxHeight(box);
  const clearance = 1 + TEXT_CLEARANCE * height;
  const sampleFill = createFillSampler(image, SWATCH_POINTS);
  const sampleRectangle = (x: number, frameWidth: number, frameHeight: number) => {
    const centre = { x, y: box.top + height / 2 };
    const frame = { centre, xAxis: { x: frameWidth, y: 0 }, yAxis: { x: 0, y: frameHeight } };
    return sampleFill(frame)?.lab;
  };
  return [
    sampleRectangle((box.left + box.right) / 2, getBoxWidth(box), height + 2 * clearance),
    ...SWATCH_DISTANCES.map((distance) =>
      sampleRectangle(box.left - distance * height, height / 2, height / 2),
    ),
  ];
}

/** Returns the likeliest code of `word` given `fill`, unless it is doubtful or unlike the fill. */
function identifyColour(
  word: LegendWord,
  fill: Lab | undefined,
): { colour: Colour; fill: Lab; error: number } | null {
  const colour = fill && findLikelyColour(word.codes, fill);
  if (!colour) return null;
  const error = computeDeltaE(fill, colour.lab);
  return error < MAX_SWATCH_DELTA_E ? { colour, fill, error } : null;
}

/** All swatches of a legend lie at one position from their codes: the one that fits them best. */
export function findEntries(image: RgbaImage, words: LegendWord[]): LegendEntry[] {
  const candidates = words
    .filter((word) => word.codes.size > 0)
    .map((word) => ({
      word,
      matches: sampleSwatchCandidates(image, word.box).map((fill) => identifyColour(word, fill)),
    }));
  const position =
    minBy(range(SWATCH_DISTANCES.length + 1), (index) =>
      sumBy(candidates, ({ matches }) => matches[index]?.error ?? MAX_SWATCH_DELTA_E),
    ) ?? 0;
  const matchedEntries = candidates.flatMap(({ word, matches }) => {
    const match = matches[position];
    return match ? [{ ...match, word }] : [];
  });
  const entries = uniqBy(sortBy(matchedEntries, ['error']), (entry) => entry.colour);
  const codeWords = new Set(entries.map((entry) => entry.word));
  return entries.map(({ word, colour, fill }) => ({
    colour,
    fill,
    countCandidates: listCountCandidates(word, words, codeWords),
  }));
}
