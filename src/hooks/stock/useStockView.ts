import { useMemo, useState } from 'react';

import {
  matchesStockFilter,
  sortStockEntries,
  splitSearchResults,
  type StockEntry,
  type StockFilter,
  type StockOrder,
} from '@/core/stockView';
import { selectVisibleColours } from '@/db/selectors/colours';
import {
  selectOwnBrands,
  selectStockEntries,
  selectStockEntriesById,
} from '@/db/selectors/stockEntries';

import { useColourSearch } from '../useColours';
import { useTables } from '../useDatabase';
import { usePreference } from '../usePreference';

export type StockView = ReturnType<typeof useStockView>;

/** Returns the entries of every brand that match `query`, an exact code first. */
export function useStockSearch(query: string): readonly StockEntry[] {
  // Indexing the colours, not the entries, keeps the index when a count changes.
  const colours = useColourSearch(useTables(selectVisibleColours), query);
  const entriesById = useTables(selectStockEntriesById);
  return useMemo(
    () => colours.flatMap(({ id }) => entriesById.get(id) ?? []),
    [colours, entriesById],
  );
}

function useStockFilter() {
  const ownBrands = useTables(selectOwnBrands);
  const [brand, setBrand] = useState<string | null>(null);
  const [isInStockOnly, setIsInStockOnly] = usePreference('stock.inStockOnly', true);
  const [isLowOnly, setIsLowOnly] = useState(false);
  const [favouritesOnly, setFavouritesOnly] = useState(false);
  const canHaveStock = brand === null || ownBrands.includes(brand);
  const usualLevel = isInStockOnly && canHaveStock ? 'inStock' : 'any';
  // "Low" includes colours that have run out, so it overrides "In stock".
  const level = isLowOnly ? 'low' : usualLevel;
  const filter = useMemo(
    (): StockFilter => ({ brands: brand === null ? ownBrands : [brand], level, favouritesOnly }),
    [brand, ownBrands, level, favouritesOnly],
  );

  return {
    filter,
    /** Null selects all of the user's own brands. */
    brand,
    setBrand,
    toggleLow: () => setIsLowOnly(!isLowOnly),
    toggleFavourites: () => setFavouritesOnly(!favouritesOnly),
    toggleInStock() {
      setIsInStockOnly(level !== 'inStock');
      setIsLowOnly(false);
      if (!canHaveStock) setBrand(null);
    },
    clearFilter() {
      setBrand(null);
      setIsLowOnly(false);
      setFavouritesOnly(false);
      if (!isLowOnly && !favouritesOnly) setIsInStockOnly(false);
    },
  };
}

/** The state of the Stock tab and the entries that it lists. */
export function useStockView() {
  const [query, setQuery] = useState('');
  const [order, setOrder] = usePreference<StockOrder>('stock.order', 'code');
  const [isGrid, setIsGrid] = usePreference('stock.isGrid', false);
  const filterState = useStockFilter();
  const { filter } = filterState;
  const allEntries = useTables(selectStockEntries);
  const searchResults = useStockSearch(query);
  const isSearching = query.trim() !== '';

  const lists = useMemo(() => {
    if (isSearching) return splitSearchResults(searchResults, filter);
    const entries = allEntries.filter((entry) => matchesStockFilter(entry, filter));
    return { entries: sortStockEntries(entries, order), catalogueEntries: [] };
  }, [isSearching, searchResults, allEntries, filter, order]);

  return {
    ...filterState,
    ...lists,
    query,
    setQuery,
    isSearching,
    order,
    setOrder,
    isGrid,
    setIsGrid,
  };
}
