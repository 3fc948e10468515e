import type { Colour } from './colour';
import { computeDeltaE } from './colourSpace';
import { isReservingStock } from './plan';
import type { Project } from './project';
import type { Usage } from './usage';

const SUGGESTION_COUNT = 5;

export interface SimilarColour {
  colour: Colour;
  deltaE: number;
  stockCount: number;
  /** The stock that neither another project nor the rest of this one needs. */
  availableCount: number;
  hasTooFew: boolean;
  hasOtherFinish: boolean;
}

interface StockState {
  stockCounts: Usage;
  reservedCounts: Usage;
  getColour(colourId: string): Colour;
}

/** Returns the nearest stocked colours of the same bead size, by ΔE and then by greater count. */
export function findSimilarColours(
  target: Colour,
  project: Project,
  { stockCounts, reservedCounts, getColour }: StockState,
): SimilarColour[] {
  const unreservedUsage = isReservingStock(project) ? {} : project.plannedUsage;
  return Object.keys(stockCounts)
    .map(getColour)
    .filter(
      ({ id, hidden, beadSizeMm }) =>
        id !== target.id && !hidden && beadSizeMm === target.beadSizeMm,
    )
    .map((colour) => ({
      colour,
      deltaE: computeDeltaE(target.lab, colour.lab),
      stockCount: stockCounts[colour.id],
    }))
    .sort((first, second) => first.deltaE - second.deltaE || second.stockCount - first.stockCount)
    .slice(0, SUGGESTION_COUNT)
    .map((candidate) => {
      const { id, surfaceFinish } = candidate.colour;
      const neededElsewhereCount = (reservedCounts[id] ?? 0) + (unreservedUsage[id] ?? 0);
      const availableCount = Math.max(0, candidate.stockCount - neededElsewhereCount);
      return {
        ...candidate,
        availableCount,
        hasTooFew: availableCount < project.plannedUsage[target.id],
        hasOtherFinish: surfaceFinish !== target.surfaceFinish,
      };
    });
}
