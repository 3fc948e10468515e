import { sum } from 'es-toolkit';

import type { Colour } from '@/core/colour';

const ALTERNATIVE_COUNT = 5;

export interface ColourRanking {
  colour: Colour;
  weight: number;
  totalWeight: number;
  /** The next best colours, the best first. */
  alternativeColourIds: string[];
}

/** `colours` must not be empty. */
export function rankColours(
  colours: readonly Colour[],
  computeWeight: (colour: Colour) => number,
): ColourRanking {
  const weights = colours.map(computeWeight);
  // A typed array sorts natively, so only the best few colours need the slower comparator.
  const minWeight = new Float64Array(weights).sort().reverse()[ALTERNATIVE_COUNT] ?? 0;
  const [best, ...others] = colours
    .map((colour, index) => ({ colour, weight: weights[index] }))
    .filter(({ weight }) => weight >= minWeight)
    .sort((first, second) => second.weight - first.weight);
  return {
    ...best,
    totalWeight: sum(weights),
    alternativeColourIds: others.slice(0, ALTERNATIVE_COUNT).map(({ colour }) => colour.id),
  };
}
