import { clamp, sortBy, takeWhile } from 'es-toolkit';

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
  getBoxWidth,
  isWithinBox,
  type Box,
  type GreyImage,
  type TextRegion,
} from '../sampling/greyImage';
import type { SampledChart } from '../sampling/sampleCells';
import { mapProgress, type Task } from '../task';
import { findEntries } from './findEntries';
import { findWords } from './findWords';
import type { LegendEntry, LegendWord } from './types';

/** In cells. */
const RULER_WIDTH = 0.8;
const MAX_WORD_COUNT = 300;
const MIN_ENTRY_COUNT = 2;
const MIN_READ_PROBABILITY = 0.5;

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
  const codes = scoreCodes(takeLeadingWord(steps), lexicon);
  return { box: region.box, text, probability, steps, codes };
}

/** Drops the `(12)` of `A1(12)`. */
function takeLeadingWord(steps: ClassProbabilities): ClassProbabilities {
  return takeWhile(steps, (probabilities) => probabilities[OTHER_CLASS] < MIN_READ_PROBABILITY);
}

/** The spaces inside and between characters are found as words of the opposite polarity. */
function isWithinLegibleWord(box: Box, word: LegendWord): boolean {
  return (
    isWithinBox(box, word.box) && word.probability > MIN_READ_PROBABILITY && /\d/.test(word.text)
  );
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
