import { computeChroma, type Lab } from '@/core/colourSpace';

import type { ChartAnalysis } from '../analyseChart';
import { countGroupCells, type CellGroup } from '../clustering/cellGroup';
import { hasText, type GroupReading } from '../reading/readGroups';
import { hasPageColour } from '../sampling/fill';
import { computeQuantile } from '../statistics';
import {
  findLikelyColour,
  fitFillModel,
  listFillTables,
  type FillModel,
  type FillTable,
} from './fillModel';

export interface ChartEvidence {
  fillModel: FillModel;
  legendFills: FillTable;
  /** Typical ΔE between two groups of one colour. */
  fillNoise: number;
  /** Typical ink contrast of a code. */
  codeContrast: number;
  /** Fills of the empty cells. */
  backgrounds: Lab[];
}

const FITTED_GROUP_COUNT = 40;
const BACKGROUND_GROUP_COUNT = 8;
const MIN_SYMBOL_CELL_COUNT = 8;
const MAX_BACKGROUND_CHROMA = 15;
const MAX_SYMBOL_CONTRAST_RATIO = 0.6;
const MIN_CLEAR_SYMBOL_PROBABILITY = 0.9;
const WHITE: Lab = [100, 0, 0];

/** An illegible code can also read as a symbol, but on any fill, less clearly and in strong ink. */
function isEmptyCellSymbol(reading: GroupReading, codeContrast: number): boolean {
  const { group, noTextProbability } = reading;
  if (hasText(reading) || group.cells.length < MIN_SYMBOL_CELL_COUNT) return false;
  if (computeChroma(group.fill.lab) > MAX_BACKGROUND_CHROMA) return false;
  return (
    hasPageColour(group) ||
    noTextProbability >= MIN_CLEAR_SYMBOL_PROBABILITY ||
    group.ink.contrast <= MAX_SYMBOL_CONTRAST_RATIO * codeContrast
  );
}

/** Returns the fills of empty cells, which are blank or all carry one symbol. */
function listBackgrounds(
  readings: GroupReading[],
  blankGroups: CellGroup[],
  codeContrast: number,
): Lab[] {
  const groups = blankGroups.slice(0, BACKGROUND_GROUP_COUNT);
  const symbolGroups = readings
    .filter((reading) => isEmptyCellSymbol(reading, codeContrast))
    .map(({ group }) => group);
  if (countGroupCells(symbolGroups) > countGroupCells(groups)) groups.push(symbolGroups[0]);
  return [WHITE, ...groups.map(({ fill }) => fill.lab)];
}

export function collectEvidence(
  { catalogue, tolerance, legendFills }: ChartAnalysis,
  readings: GroupReading[],
  blankGroups: CellGroup[],
): ChartEvidence {
  const observations = readings
    .flatMap(({ codes, group: { fill, ink } }) => {
      const colour = findLikelyColour(codes, fill.lab);
      return colour ? [{ colour, fill: fill.lab, contrast: ink.contrast }] : [];
    })
    .slice(0, FITTED_GROUP_COUNT);
  const contrasts = observations.map(({ contrast }) => contrast);
  const codeContrast = computeQuantile(contrasts, 0.5);
  // A chart for printing in black and white has codes but no fills.
  const whiteTable = new Map(catalogue.colours.map((colour) => [colour, WHITE]));
  return {
    fillModel: fitFillModel(observations, [...listFillTables(catalogue), whiteTable]),
    legendFills,
    fillNoise: tolerance.chroma / 3,
    codeContrast,
    backgrounds: listBackgrounds(readings, blankGroups, codeContrast),
  };
}
