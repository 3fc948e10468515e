import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { createColourSearch } from '@/core/colourSearch';
import { selectColourLookup } from '@/db/selectors/colours';
import { getColourNamer } from '@/i18n/colourNames';

import { useTables } from './useDatabase';

export function useColourLookup(): (colourId: string) => Colour {
  return useTables(selectColourLookup);
}

/** Returns a function that gives a colour's own name, or else a translated description. */
export function useColourNamer(): (colour: Colour) => string {
  return getColourNamer(useTranslation().i18n.language).getName;
}

/** Returns those of `colours` whose code, name or description matches `query`. */
export function useColourSearch(colours: readonly Colour[], query: string): readonly Colour[] {
  const { getSearchText } = getColourNamer(useTranslation().i18n.language);
  const search = useMemo(
    () => createColourSearch(colours, getSearchText),
    [colours, getSearchText],
  );
  return useMemo(() => search(query), [search, query]);
}
