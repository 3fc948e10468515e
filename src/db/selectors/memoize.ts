import { createSelectorCreator, lruMemoize } from 'reselect';

import { groupIntoMap } from '@/core/groupIntoMap';

/** Caches only the latest result: screens read the current tables, and old results can be large. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

function hasSameItems<Item>(first: readonly Item[], second: readonly Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/**
 * Returns a function that groups items by key. A group whose items are those of the previous call
 * keeps its identity, so values memoised on it are not computed again.
 */
export function createStableGrouper<Item>(
  getKey: (item: Item) => string,
): (items: Iterable<Item>) => ReadonlyMap<string, readonly Item[]> {
  let previousGroups = new Map<string, Item[]>();
  return (items) => {
    const groups = groupIntoMap(items, getKey);
    for (const [key, group] of groups) {
      const previousGroup = previousGroups.get(key);
      if (previousGroup && hasSameItems(previousGroup, group)) groups.set(key, previousGroup);
    }
    previousGroups = groups;
    return groups;
  };
}

/** The group of a key without items. One instance, so that it can be a memoisation key. */
export const EMPTY_GROUP: readonly never[] = [];
