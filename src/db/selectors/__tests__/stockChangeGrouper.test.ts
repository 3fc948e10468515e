import { groupBy, range } from 'es-toolkit';
import * as fc from 'fast-check';

import type { StockChangeData } from '@/core/records';

import { createStockChangeGrouper } from '../stockChangeGrouper';

const ENTRIES = range(8).map((index): [string, StockChangeData] => [
  `change ${index}`,
  { colourId: `colour ${index % 3}`, delta: index, reason: 'manual', projectId: null, at: '' },
]);

test('matches grouping from scratch after any sequence of tables', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.subarray(ENTRIES), fc.shuffledSubarray(ENTRIES))),
      (tableVersions) => {
        const groupChanges = createStockChangeGrouper();
        for (const entries of tableVersions) {
          const changes = entries.map(([id, data]) => ({ ...data, id }));
          expect(Object.fromEntries(groupChanges(new Map(entries)))).toEqual(
            groupBy(changes, ({ colourId }) => colourId),
          );
        }
      },
    ),
    { seed: 1 },
  );
});

test('an appended change keeps the identity of the groups of other colours', () => {
  const groupChanges = createStockChangeGrouper();
  const previousGroups = groupChanges(new Map(ENTRIES.slice(0, 3)));
  expect(groupChanges(new Map(ENTRIES.slice(0, 4))).get('colour 1')).toBe(
    previousGroups.get('colour 1'),
  );
});
