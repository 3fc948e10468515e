import { useMemo } from 'react';

import { parseColourList } from '@/core/colourList/parseColourList';
import type { ColourList } from '@/core/colourList/types';
import { selectVisibleColours } from '@/db/selectors/colours';
import { selectSettings } from '@/db/selectors/settings';

import { useTables } from '../useDatabase';

/** Parses `text` with the account's colours and bag sizes. */
export function useColourList(text: string, defaultBrand: string): ColourList {
  const colours = useTables(selectVisibleColours);
  const settings = useTables(selectSettings);
  return useMemo(
    () => parseColourList(text, { colours, defaultBrand, settings }),
    [text, colours, defaultBrand, settings],
  );
}
