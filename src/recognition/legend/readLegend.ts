import { clamp, minBy, range, sortBy, sumBy, takeWhile, uniqBy } from 'es-toolkit';

import type { Colour } from '@/core/colour';
import { computeDeltaE, type Lab } from '@/core/colourSpace';

import { findLikelyColour } from '../matching/fillModel';
import {
  computeTextProbability,
  decodeBestPath,
  encodeStates,
  OTHER_CLASS,
  type ClassProbabilities,
} from '../reading/ctc';
import { scoreCodes, type Lexicon } from '../reading/lexicon';
import { readText } from '../reading/readText';
import {
  getBoxHeight,
  getBoxWidth,
  isWithinBox,
  type Box,
  type GreyImage,
  type TextRegion,
} from '../sampling/greyImage';
import type { SampledChart } from '../sampling/sampleCells';
import { sampleFill } from '../sampling/sampleFill';
import { mapProgress, type Task } from '../task';
import type { RgbaImage } from '../types';
import { findWords } from './findWords';
import { listCountCandidates } from './legendCounts';
import type { LegendEntry, LegendWord } from './types';

/** In cells. */
const RULER_WIDTH = 0.8;
const MAX_WORD_COUNT = 300;
const MIN_ENTRY_COUNT = 2;
/** Distances from a code to a swatch on its left, in text heights. */
const SWATCH_DISTANCES = [1.1, 1.8, 2.8];
/** Distance from a code to the samples of the colour behind it, in text heights. */
const TEXT_CLEARANCE = 0.15;
const MAX_SWATCH_DELTA_E = 35;
/** Points along the top and bottom edges of a frame. */
const SWATCH_POINTS = range(20).map((index) => ({ x: index / 20 - 0.5, y: (index % 2) - 0.5 }));

function getRuledBox({ grid, luma, pitch }: SampledChart): Box {
  const corners = Object.values(grid.corners);
  const getRange = (axis: 'x' | 'y', size: number) => {
    const values = corners.map((corner) => corner[axis]);
    return [
      Math.min(...values) - RULER_WIDTH * pitch,
      Math.max(...values) + RULER_WIDTH * pitch,
    ].map((value) => clamp(Math.round(value), 0, size));
  };
  const [left, right] = getRange('x', luma.width);
  const [top, bottom] = getRange('y', luma.height);
  return { left, top, right, bottom };
}

function readWord(luma: GreyImage, region: TextRegion, lexicon: Lexicon): LegendWord {
  const steps = readText(luma, region);
  const text = decodeBestPath(steps);
  const probability = computeTextProbability(steps, encodeStates(text));
  return { box: region.box, text, probability, codes: scoreCodes(takeLeadingWord(steps), lexicon) };
}

/** Drops the `(12)` of `A1(12)`. */
function takeLeadingWord(steps: ClassProbabilities): ClassProbabilities {
  return takeWhile(steps, (probabilities) => probabilities[OTHER_CLASS] < 0.5);
}

/** The spaces inside and between characters are found as words of the opposite polarity. */
function isWithinLegibleWord(box: Box, word: LegendWord): boolean {
  return isWithinBox(box, word.box) && word.probability > 0.5 && /\d/.test(word.text);
}

/** Returns the colour behind the word, then the colours at each of `SWATCH_DISTANCES`. */
function sampleSwatchCandidates(image: RgbaImage, box: Box): (Lab | undefined)[] {
  const height = getBoxHeight(box);
  const clearance = 1 + TEXT_CLEARANCE * height;
  const sampleRectangle = (x: number, frameWidth: number, frameHeight: number) => {
    const centre = { x, y: box.top + height / 2 };
    const frame = { centre, xAxis: { x: frameWidth, y: 0 }, yAxis: { x: 0, y: frameHeight } };
    return sampleFill(image, frame, SWATCH_POINTS)?.lab;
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
function findEntries(image: RgbaImage, words: LegendWord[]): LegendEntry[] {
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

/** Reads the codes, swatches and numbers that are printed around the grid. */
export function* readLegend(chart: SampledChart, lexicon: Lexicon): Task<LegendEntry[]> {
  const search = findWords(chart.luma, getRuledBox(chart));
  const allRegions = yield* mapProgress(search, 'reading', 0, 0.4);
  const regions = sortBy(allRegions, [({ box }) => -getBoxWidth(box)]).slice(0, MAX_WORD_COUNT);
  const words: LegendWord[] = [];
  for (const region of regions) {
    yield { stage: 'reading', fraction: 0.4 + (0.6 * words.length) / regions.length };
    if (words.some((word) => isWithinLegibleWord(region.box, word))) continue;
    words.push(readWord(chart.luma, region, lexicon));
  }
  const entries = findEntries(chart.image, words);
  return entries.length >= MIN_ENTRY_COUNT ? entries : [];
}
