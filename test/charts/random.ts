export interface Random {
  /** From `min` up to, but excluding, `max`. */
  nextFloat(min: number, max: number): number;
  /** From `min` to `max` inclusive. */
  nextInt(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Returns a deterministic generator: an integer hash of a counter that starts at `seed`. */
export function createRandom(seed: number): Random {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  const nextFloat = (min: number, max: number) => {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return min + (((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  };
  const nextInt = (min: number, max: number) => Math.floor(nextFloat(min, max + 1));
  return {
    nextFloat,
    nextInt,
    nextBoolean: (probability) => nextFloat(0, 1) < probability,
    pickItem: (items) => items[nextInt(0, items.length - 1)],
  };
}
