import { minBy, uniq } from 'es-toolkit';

import type { Catalogue } from '@/core/catalogue';
import type { Colour } from '@/core/colour';
import { computeDeltaE } from '@/core/colourSpace';

import { listCellIndices, type CellGroup } from '../clustering/cellGroup';
import type { Task } from '../task';
import type { CellCluster } from '../types';
import {
  computeFillDensity,
  fitFillModel,
  getTableFill,
  listFillTables,
  type FillModel,
  type FillTable,
} from './fillModel';
import { rankColours } from './rankColours';

/** A fill that is farther from every colour stays unmatched. */
const MAX_MATCH_DELTA_E = 15;
/** How much more likely a colour is for being in the legend, which may be cut off. */
const LEGEND_FACTOR = 100;
const FITTED_GROUP_COUNT = 12;
/** Another table replaces the catalogue's only if this many fills match it almost exactly. */
const MIN_FITTED_GROUP_COUNT = 4;
const MAX_EXACT_DELTA_E = 1;

export function listSolidColours({ colours }: Catalogue): Colour[] {
  return colours.filter((colour) => colour.surfaceFinish === 'solid');
}

function* selectFillModel(
  groups: CellGroup[],
  colours: Colour[],
  catalogue: Catalogue,
): Task<FillModel> {
  const models: FillModel[] = [];
  for (const table of listFillTables(catalogue)) {
    yield { stage: 'reading', fraction: 0 };
    const observations = groups.slice(0, FITTED_GROUP_COUNT).map(({ fill }) => ({
      colour:
        minBy(colours, (colour) => computeDeltaE(fill.lab, getTableFill(table, colour))) ??
        colours[0],
      fill: fill.lab,
    }));
    models.push(fitFillModel(observations, [table]));
  }
  const best = minBy(models, (model) => model.medianError) ?? models[0];
  const isExact = groups.length >= MIN_FITTED_GROUP_COUNT && best.medianError < MAX_EXACT_DELTA_E;
  return isExact ? best : models[0];
}

/** Gives each group the colour with the nearest fill: a solid colour, or one that the legend names. */
export function* matchFills(
  groups: CellGroup[],
  catalogue: Catalogue,
  legendFills: FillTable,
): Task<CellCluster[]> {
  const colours = uniq([...listSolidColours(catalogue), ...legendFills.keys()]);
  const { table, scale } = yield* selectFillModel(groups, colours, catalogue);
  const clusters: CellCluster[] = [];
  for (const group of groups) {
    yield { stage: 'reading', fraction: clusters.length / groups.length };
    const measureError = (colour: Colour) =>
      computeDeltaE(group.fill.lab, legendFills.get(colour) ?? getTableFill(table, colour));
    const { colour, weight, totalWeight, alternativeColourIds } = rankColours(
      colours,
      (candidate) =>
        computeFillDensity(measureError(candidate), scale) *
        (legendFills.has(candidate) && measureError(candidate) <= MAX_MATCH_DELTA_E
          ? LEGEND_FACTOR
          : 1),
    );
    const isMatched = measureError(colour) <= MAX_MATCH_DELTA_E;
    clusters.push({
      colourId: isMatched ? colour.id : null,
      confidence: isMatched ? weight / totalWeight : 0,
      alternativeColourIds: isMatched ? alternativeColourIds : [colour.id, ...alternativeColourIds],
      cellIndices: listCellIndices(group),
    });
  }
  return clusters;
}
