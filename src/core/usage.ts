import { sum } from 'es-toolkit';

import type { SwapData } from './records';

/** Bead counts by colour id. */
export type Usage = Readonly<Record<string, number>>;

export function countBeads(usage: Usage): number {
  return sum(Object.values(usage));
}

/** Adds up the counts of each colour id. Counts of 0 are omitted. */
export function createUsage(entries: Iterable<readonly [colourId: string, count: number]>): Usage {
  const usage: Record<string, number> = {};
  for (const [colourId, count] of entries) {
    if (count > 0) usage[colourId] = (usage[colourId] ?? 0) + count;
  }
  return usage;
}

export function sumUsages(usages: readonly Usage[]): Usage {
  return createUsage(usages.flatMap((usage) => Object.entries(usage)));
}

/** Returns the entries of `usage`, the greatest count first. */
export function sortUsage(usage: Usage): [colourId: string, count: number][] {
  return Object.entries(usage).sort((first, second) => second[1] - first[1]);
}

/** Swaps apply in one step: with A to B and B to C, A becomes B. */
export function getSwappedColourId(colourId: string, swaps: readonly SwapData[]): string {
  return swaps.find((swap) => swap.fromColourId === colourId)?.toColourId ?? colourId;
}

export function applySwapsToUsage(usage: Usage, swaps: readonly SwapData[]): Usage {
  return createUsage(
    Object.entries(usage).map(([colourId, count]) => [getSwappedColourId(colourId, swaps), count]),
  );
}
