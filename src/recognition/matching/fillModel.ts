import { clamp, minBy, once, range, sum, sumBy } from 'es-toolkit';

import { DEFAULT_CATALOGUE, type Catalogue } from '@/core/catalogue';
import type { Colour } from '@/core/colour';
import { computeDeltaE, convertHexToLab, type Lab } from '@/core/colourSpace';

import type { CodeProbabilities } from '../reading/lexicon';
import { computeQuantile } from '../statistics';
import mardFillTables from './mardFillTables.json';
import { rankColours } from './rankColours';

/** The fill with which a chart generator draws each colour. */
export type FillTable = Map<Colour, Lab>;

export interface FillObservation {
  colour: Colour;
  fill: Lab;
}

export interface FillModel {
  table: FillTable;
  /** Median ΔE between the observed fills and `table`. */
  medianError: number;
  /** Scale of the distribution of fills around `table`. */
  scale: number;
}

const SCALE_PER_MEDIAN_ERROR = 0.7;
const MIN_SCALE = 0.7;
const MAX_SCALE = 20;
/** The ΔE between a fill and its catalogue colour in a typical chart. */
const TYPICAL_FILL_ERROR = 5;
const MIN_LIKELY_PROBABILITY = 0.5;
/** The fill may choose between plausible readings, but not overrule a clear one. */
const MIN_PLAUSIBLE_PROBABILITY = 0.01;
/** Real charts draw a few colours far from every published table. */
const OUTLIER_SHARE = 0.2;
const OUTLIER_SCALE = 8;

/** MARD publishes no colour values, so generators draw from several community tables. */
const loadMardTables = once((): FillTable[] => {
  const hexesByCode: Record<string, string[]> = mardFillTables;
  return range(mardFillTables.A1.length).map(
    (tableIndex) =>
      new Map(
        DEFAULT_CATALOGUE.colours.map((colour) => [
          colour,
          convertHexToLab(hexesByCode[colour.code][tableIndex] || colour.hex),
        ]),
      ),
  );
});

/** The first table holds the catalogue's own values. */
export function listFillTables(catalogue: Catalogue): FillTable[] {
  const ownTable = new Map(catalogue.colours.map((colour) => [colour, colour.lab]));
  return catalogue === DEFAULT_CATALOGUE ? [ownTable, ...loadMardTables()] : [ownTable];
}

export function getTableFill(table: FillTable, colour: Colour): Lab {
  return table.get(colour) ?? colour.lab;
}

/** The trivariate Cauchy density, whose heavy tail never lets a fill veto a clear code. */
function computeCauchyDensity(deltaE: number, scale: number): number {
  const spread = Math.PI * (scale * scale + deltaE * deltaE);
  return scale / (spread * spread);
}

/** Returns the probability density in Lab space of a fill that is `deltaE` from its expected value. */
export function computeFillDensity(deltaE: number, scale: number): number {
  return (
    (1 - OUTLIER_SHARE) * computeCauchyDensity(deltaE, scale) +
    OUTLIER_SHARE * computeCauchyDensity(deltaE, scale + OUTLIER_SCALE)
  );
}

/** Returns the likeliest of `codes` for `fill` while the chart's table is unknown, unless in doubt. */
export function findLikelyColour(codes: CodeProbabilities, fill: Lab): Colour | null {
  if (sum([...codes.values()]) < MIN_LIKELY_PROBABILITY) return null;
  const { colour, weight, totalWeight } = rankColours(
    [...codes.keys()],
    (candidate) =>
      (codes.get(candidate) ?? 0) *
      computeFillDensity(computeDeltaE(fill, candidate.lab), TYPICAL_FILL_ERROR),
  );
  const isRead = (codes.get(colour) ?? 0) >= MIN_PLAUSIBLE_PROBABILITY;
  return isRead && weight > MIN_LIKELY_PROBABILITY * totalWeight ? colour : null;
}

/** Finds the table that a chart was drawn from, and how closely the chart follows it. */
export function fitFillModel(observations: FillObservation[], tables: FillTable[]): FillModel {
  const fits = tables.map((table) => ({
    table,
    errors: observations.map(({ colour, fill }) =>
      computeDeltaE(fill, getTableFill(table, colour)),
    ),
  }));
  const { table, errors } = minBy(fits, (fit) => sumBy(fit.errors, Math.log1p)) ?? fits[0];
  const medianError = errors.length > 0 ? computeQuantile(errors, 0.5) : TYPICAL_FILL_ERROR;
  return {
    table,
    medianError,
    scale: clamp(SCALE_PER_MEDIAN_ERROR * medianError, MIN_SCALE, MAX_SCALE),
  };
}
