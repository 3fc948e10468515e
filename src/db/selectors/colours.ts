import { weakMapMemoize } from 'reselect';

import { BUILT_IN_COLOURS } from '@/core/catalogue';
import { createCustomColour, createUnknownColour, sortColours, type Colour } from '@/core/colour';

import type { Tables } from '../tables';
import { createSelector } from './memoize';

const getCustomColour = weakMapMemoize(createCustomColour);

/** Built-in and custom colours by id, hidden ones included. */
export const selectColoursById = createSelector(
  [(tables: Tables) => tables.colour],
  (customColours): ReadonlyMap<string, Colour> => {
    const colours = new Map(BUILT_IN_COLOURS);
    for (const [id, data] of customColours) {
      if (!colours.has(id)) colours.set(id, getCustomColour(data, id));
    }
    return colours;
  },
);

/** The colours that the user can choose, by brand and natural code order. */
export const selectVisibleColours = createSelector([selectColoursById], (colours) =>
  sortColours([...colours.values()].filter((colour) => !colour.hidden)),
);

/** Returns a lookup that never fails: a colour whose record has not synced yet is a grey `?`. */
export const selectColourLookup = createSelector(
  [selectColoursById],
  (colours) =>
    (colourId: string): Colour =>
      colours.get(colourId) ?? createUnknownColour(colourId),
);
