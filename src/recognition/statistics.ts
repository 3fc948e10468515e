/** Returns 0 when `values` is empty. */
export function computeQuantile(values: ArrayLike<number>, quantile: number): number {
  return new Float32Array(values).sort()[Math.round(quantile * (values.length - 1))] ?? 0;
}

/** Returns at most `maxCount` items, at uneven steps so that no period of the grid aliases. */
export function pickEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
  if (items.length <= maxCount) return items;
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return Array.from(
    { length: maxCount },
    (_, index) =>
      items[Math.floor(((index + ((index * goldenRatio) % 1)) * items.length) / maxCount)],
  );
}
