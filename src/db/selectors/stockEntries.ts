import { uniq } from 'es-toolkit';

import { CATALOGUES } from '@/core/catalogue';
import { groupByBrand } from '@/core/colour';
import type { StockEntry } from '@/core/stockView';

import { selectVisibleColours } from './colours';
import { createSelector } from './memoize';
import { selectStockItemLookup } from './stock';

/** Every colour that the user can choose, with its stock, by brand and natural code order. */
export const selectStockEntries = createSelector(
  [selectVisibleColours, selectStockItemLookup],
  (colours, getStockItem) =>
    colours.map((colour): StockEntry => ({ ...getStockItem(colour.id), colour })),
);

export const selectStockEntriesById = createSelector(
  [selectStockEntries],
  (entries): ReadonlyMap<string, StockEntry> =>
    new Map(entries.map((entry) => [entry.colourId, entry])),
);

/** The user's own collection: colours that are or were in stock, favourites and custom colours. */
export const selectOwnEntries = createSelector([selectStockEntries], (entries) =>
  entries.filter(({ wasStocked, favourite, colour }) => wasStocked || favourite || !colour.builtIn),
);

/** The brands of the user's own collection, the one with the most colours first. */
export const selectOwnBrands = createSelector([selectOwnEntries], (entries) =>
  groupByBrand(entries)
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([brand]) => brand),
);

/** The user's own brands, then the other built-in ones. The first is the default of any form. */
export const selectBrands = createSelector([selectOwnBrands], (ownBrands) =>
  uniq([...ownBrands, ...CATALOGUES.map(({ brand }) => brand)]),
);

/** One colour of each of `selectBrands`, which stands for the brand's bead size. */
export const selectBrandSamples = createSelector(
  [selectBrands, selectVisibleColours],
  (brands, colours) =>
    brands.flatMap(
      (brand) =>
        CATALOGUES.find((catalogue) => catalogue.brand === brand)?.colours[0] ??
        colours.find((colour) => colour.brand === brand) ??
        [],
    ),
);
