import { partition } from 'es-toolkit';

import { CATALOGUES } from './catalogue';
import { groupByBrand, type Colour } from './colour';
import { computeHueAngle, isNeutralColour } from './colourDescription';
import { groupIntoMap } from './groupIntoMap';
import type { StockItem } from './stock';

export interface StockEntry extends StockItem {
  colour: Colour;
}

export const STOCK_ORDERS = ['code', 'mostBeads', 'fewestBeads', 'hue'] as const;
export type StockOrder = (typeof STOCK_ORDERS)[number];

export interface StockFilter {
  brands: readonly string[];
  level: 'any' | 'inStock' | 'low';
  favouritesOnly: boolean;
}

export interface Series {
  brand: string;
  /** The letters that the codes start with. Empty for a brand without series and for custom colours. */
  prefix: string;
  entries: StockEntry[];
}

/** Colours within one band of hue are ordered from light to dark. */
const HUE_BAND_DEGREES = 20;
const NEUTRAL_BAND_INDEX = 360 / HUE_BAND_DEGREES;
const MAX_LIGHTNESS = 100;

function computeHueRank(colour: Colour): number {
  const bandIndex = isNeutralColour(colour)
    ? NEUTRAL_BAND_INDEX
    : Math.floor(computeHueAngle(colour.hex) / HUE_BAND_DEGREES);
  return bandIndex * (MAX_LIGHTNESS + 1) - colour.lab[0];
}

const RANK_FUNCTIONS: Record<Exclude<StockOrder, 'code'>, (entry: StockEntry) => number> = {
  mostBeads: ({ count }) => -count,
  fewestBeads: ({ count }) => count,
  hue: ({ colour }) => computeHueRank(colour),
};

/** `entries` must be in code order, which also breaks ties. */
export function sortStockEntries(
  entries: readonly StockEntry[],
  order: StockOrder,
): readonly StockEntry[] {
  if (order === 'code') return entries;
  return entries
    .map((entry) => ({ entry, rank: RANK_FUNCTIONS[order](entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

export function matchesStockFilter(entry: StockEntry, filter: StockFilter): boolean {
  return (
    filter.brands.includes(entry.colour.brand) &&
    (filter.level !== 'inStock' || entry.count > 0) &&
    (filter.level !== 'low' || entry.isLow) &&
    (!filter.favouritesOnly || entry.favourite)
  );
}

/**
 * Splits search results into those that pass `filter` and those to offer from the catalogue.
 * Other brands are offered only if the filter's brands have no result at all.
 */
export function splitSearchResults(results: readonly StockEntry[], filter: StockFilter) {
  const brandResults = results.filter(({ colour }) => filter.brands.includes(colour.brand));
  const [entries, catalogueEntries] = partition(
    brandResults.length > 0 ? brandResults : results,
    (entry) => matchesStockFilter(entry, filter),
  );
  return { entries, catalogueEntries };
}

function getSeriesPrefix({ brand, code, builtIn }: Colour): string {
  // A prefix that every code of the brand shares marks no series.
  const hasSeries =
    builtIn && !CATALOGUES.find((catalogue) => catalogue.brand === brand)?.optionalCodePrefix;
  return hasSeries ? code.replace(/\d.*/, '') : '';
}

export function groupBySeries(entries: readonly StockEntry[]): Series[] {
  return groupByBrand(entries).flatMap(([brand, brandEntries]) => {
    const entriesByPrefix = groupIntoMap(brandEntries, ({ colour }) => getSeriesPrefix(colour));
    return [...entriesByPrefix].map(([prefix, group]) => ({ brand, prefix, entries: group }));
  });
}
