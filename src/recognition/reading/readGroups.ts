import { clamp, sum } from 'es-toolkit';

import { isLightFill } from '@/core/colourSpace';

import type { CellGroup } from '../clustering/cellGroup';
import { findCellText } from '../sampling/findCellText';
import {
  accumulateFrame,
  createGreyImage,
  getBoxHeight,
  type GreyImage,
  type TextRegion,
} from '../sampling/greyImage';
import type { SampledChart } from '../sampling/sampleCells';
import { pickEvenly } from '../statistics';
import type { Progress, Task } from '../task';
import { computeNoTextProbability, decodeBestPath } from './ctc';
import { isolateStrokes } from './isolateStrokes';
import { scoreCodes, type CodeProbabilities, type Lexicon } from './lexicon';
import { readText } from './readText';

export interface GroupReading {
  group: CellGroup;
  /** The most likely text, whether or not it is a code. */
  text: string;
  codes: CodeProbabilities;
  /** The probability that the text is any code of the catalogue. */
  codeProbability: number;
  noTextProbability: number;
}

/** Cells lie at different subpixel positions, so their mean holds more detail than each of them. */
const UPSAMPLING_FACTOR = 1.6;
const MIN_IMAGE_SIZE = 24;
const MAX_IMAGE_SIZE = 56;
const SAMPLES_PER_GROUP = 10_000;
/** Limits of a code's height, as multiples of the height that is usual in its chart. */
const MIN_HEIGHT_RATIO = 0.55;
const MAX_HEIGHT_RATIO = 1.5;
/** In text heights. */
const MAX_STROKE_RADIUS = 0.15;
/** A reading that is less likely to be a code is retried on the strokes alone. */
const MIN_ACCEPTED_PROBABILITY = 0.5;
const MIN_RETRY_GAIN = 0.15;

/** False for a blank cell, and for a symbol such as a dot or a cross. */
export function hasText(reading: GroupReading): boolean {
  return reading.noTextProbability < MIN_ACCEPTED_PROBABILITY;
}

function averageCellImages(chart: SampledChart, group: CellGroup): GreyImage {
  const size = clamp(Math.round(UPSAMPLING_FACTOR * chart.pitch), MIN_IMAGE_SIZE, MAX_IMAGE_SIZE);
  const image = createGreyImage(size, size);
  const cells = pickEvenly(group.cells, Math.ceil(SAMPLES_PER_GROUP / image.data.length));
  for (const { cellIndex } of cells) {
    accumulateFrame(chart.luma, chart.locateCell(cellIndex), image, 1 / cells.length);
  }
  return image;
}

/** A watermark can distort the measured box, which then gets the chart's usual rows. */
function findTextRegion(
  chart: SampledChart,
  image: GreyImage,
  backgroundLuma: number,
  polarity?: number,
): TextRegion {
  const region = findCellText(image, backgroundLuma, polarity);
  const top = chart.textWindow.top * image.height;
  const bottom = chart.textWindow.bottom * image.height;
  const heightRatio = getBoxHeight(region.box) / (bottom - top);
  const isPlausible = heightRatio >= MIN_HEIGHT_RATIO && heightRatio <= MAX_HEIGHT_RATIO;
  return isPlausible ? region : { ...region, box: { ...region.box, top, bottom } };
}

function readRegion(
  group: CellGroup,
  image: GreyImage,
  region: TextRegion,
  lexicon: Lexicon,
): GroupReading {
  const steps = readText(image, region);
  const codes = scoreCodes(steps, lexicon);
  return {
    group,
    text: decodeBestPath(steps),
    codes,
    codeProbability: Math.min(1, sum([...codes.values()])),
    noTextProbability: computeNoTextProbability(steps),
  };
}

/** Reads the mean image of the cells of each group. */
export function* readGroups(
  chart: SampledChart,
  groups: CellGroup[],
  lexicon: Lexicon,
): Task<GroupReading[]> {
  const readings: GroupReading[] = [];
  for (const group of groups) {
    const progress: Progress = { stage: 'reading', fraction: readings.length / groups.length };
    yield progress;
    const image = averageCellImages(chart, group);
    let reading = readRegion(group, image, findTextRegion(chart, image, group.fill.luma), lexicon);
    const radius = Math.ceil(MAX_STROKE_RADIUS * getBoxHeight(chart.textWindow) * image.height);
    for (const polarity of isLightFill(group.fill.lab) ? [-1, 1] : [1, -1]) {
      if (reading.codeProbability > MIN_ACCEPTED_PROBABILITY) break;
      yield progress;
      const strokes = isolateStrokes(image, radius, polarity);
      const region = findTextRegion(chart, strokes, 0, polarity);
      const retry = readRegion(group, strokes, region, lexicon);
      // The ringing around the dot of an empty cell can read as one character.
      if (retry.text.length < 2 && !hasText(reading)) continue;
      if (retry.codeProbability > reading.codeProbability + MIN_RETRY_GAIN) reading = retry;
    }
    readings.push(reading);
  }
  return readings;
}
