import { groupBy } from 'es-toolkit';

import type { StockChangeData } from '@/core/records';
import type { StockChange } from '@/core/stock';

import type { Tables } from '../tables';

type ChangesByColour = ReadonlyMap<string, readonly StockChange[]>;

function getCommonPrefixLength<Item>(first: readonly Item[], second: readonly Item[]): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

function groupByColour<Change extends StockChangeData>(changes: Change[]): [string, Change[]][] {
  return Object.entries(groupBy(changes, ({ colourId }) => colourId));
}

/**
 * Returns a function that groups the stock changes by colour id. The table is long and changes
 * almost only at its end, so each call regroups from the first record that differs from the
 * previous call. The groups of other colours keep their identity.
 */
export function createStockChangeGrouper(): (table: Tables['stockChange']) => ChangesByColour {
  let previousValues: StockChangeData[] = [];
  let previousGroups: ChangesByColour = new Map();
  return (table) => {
    const ids = [...table.keys()];
    const values = [...table.values()];
    const startIndex = getCommonPrefixLength(previousValues, values);
    const removedValues = previousValues.slice(startIndex);
    const addedChanges = values
      .slice(startIndex)
      .map((data, index) => ({ ...data, id: ids[startIndex + index] }));

    const groups = new Map(previousGroups);
    for (const [colourId, removed] of groupByColour(removedValues)) {
      const remainingChanges = groups.get(colourId)?.slice(0, -removed.length) ?? [];
      if (remainingChanges.length > 0) groups.set(colourId, remainingChanges);
      else groups.delete(colourId);
    }
    for (const [colourId, added] of groupByColour(addedChanges)) {
      groups.set(colourId, [...(groups.get(colourId) ?? []), ...added]);
    }
    previousValues = values;
    previousGroups = groups;
    return groups;
  };
}
