import { sortColours, type Colour } from '@/core/colour';
import { getPackaging, roundUpToBags } from '@/core/packaging';
import { isReservingStock } from '@/core/plan';
import type { Project } from '@/core/project';

import type { Tables } from '../tables';
import { selectColourLookup } from './colours';
import { createSelector, EMPTY_GROUP } from './memoize';
import { selectReservedCounts, selectShortfalls } from './plan';
import { selectProjects } from './projects';
import { selectSettings } from './settings';
import { selectStockEntries } from './stockEntries';

export interface ShoppingItem {
  colour: Colour;
  /** The shortfall, or for a low colour the whole bags that lift it above its threshold. */
  neededCount: number;
  bagSize: number;
  /** The checkbox. */
  bought: boolean;
  /** The projects that reserve a colour with a shortfall. */
  projects: readonly Project[];
}

/** The projects that reserve each colour, by colour id. */
export const selectReservingProjects = createSelector(
  [selectProjects],
  (projects): ReadonlyMap<string, readonly Project[]> => {
    const projectsByColour = new Map<string, Project[]>();
    for (const project of projects.filter(isReservingStock)) {
      for (const colourId of Object.keys(project.plannedUsage)) {
        const colourProjects = projectsByColour.get(colourId) ?? [];
        colourProjects.push(project);
        projectsByColour.set(colourId, colourProjects);
      }
    }
    return projectsByColour;
  },
);

/** Sorted apart from the counts, so that a count change does not sort again. */
const selectReservedColours = createSelector(
  [selectReservedCounts, selectColourLookup],
  (reservedCounts, getColour) => sortColours(Object.keys(reservedCounts).map(getColour)),
);

const selectCheckboxes = (tables: Tables) => tables.shoppingItem;

export const selectCheckedColourIds = createSelector([selectCheckboxes], (checkboxes) =>
  [...checkboxes.values()].filter(({ bought }) => bought).map(({ colourId }) => colourId),
);

/** The shortfalls, by brand and natural code order. */
export const selectShortItems = createSelector(
  [
    selectReservedColours,
    selectShortfalls,
    selectReservingProjects,
    selectCheckboxes,
    selectSettings,
  ],
  (colours, shortfalls, projectsByColour, checkboxes, settings) =>
    colours
      .filter((colour) => colour.id in shortfalls)
      .map((colour): ShoppingItem => ({
        colour,
        neededCount: shortfalls[colour.id],
        bagSize: getPackaging(settings, colour).bagSize,
        bought: checkboxes.get(colour.id)?.bought ?? false,
        projects: projectsByColour.get(colour.id) ?? EMPTY_GROUP,
      })),
);

/** The colours at or under their threshold that have no shortfall. */
export const selectLowItems = createSelector(
  [selectStockEntries, selectShortfalls, selectCheckboxes, selectSettings],
  (entries, shortfalls, checkboxes, settings) =>
    entries
      .filter(({ isLow, colourId }) => isLow && !(colourId in shortfalls))
      .map(({ colour, count, lowThreshold }): ShoppingItem => {
        const { bagSize } = getPackaging(settings, colour);
        return {
          colour,
          neededCount: roundUpToBags(lowThreshold + 1 - count, bagSize),
          bagSize,
          bought: checkboxes.get(colour.id)?.bought ?? false,
          projects: EMPTY_GROUP,
        };
      }),
);

/** What "Mark bought" applies to: the checked items, or every shortfall if none is checked. */
export const selectPurchaseItems = createSelector(
  [selectShortItems, selectLowItems],
  (shortItems, lowItems) => {
    const checkedItems = [...shortItems, ...lowItems].filter((item) => item.bought);
    return checkedItems.length > 0 ? checkedItems : shortItems;
  },
);
