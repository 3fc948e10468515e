import { range } from 'es-toolkit';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Returns 0 when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, quantile: number): number {
  return new Float32Array(values).sort()[Math.round(quantile * (values.length - 1))] ?? 0;
}

/** Returns up to `count` indices below `length`, spread evenly but with no period to alias with. */
export function spreadIndices(length: number, count: number): number[] {
  if (length <= count) return range(length);
  return range(count).map((index) =>
    Math.floor(((index + ((index * GOLDEN_RATIO) % 1)) * length) / count),
  );
}

export function pickEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  return spreadIndices(items.length, maxCount).map((index) => items[index]);
}
