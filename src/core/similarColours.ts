import type { Colour } from './colour';
import { computeDeltaE } from './colourSpace';
import { getReservedCountWith } from './plan';
import type { Project } from './project';
import type { Usage } from './usage';

const SUGGESTION_COUNT = 5;

export interface SimilarColour {
  colour: Colour;
  deltaE: number;
  stockCount: number;
  /** The stock that neither another project nor the rest of this one needs. */
  availableCount: number;
  /** Too few for `countBeadsToReplace`. */
  hasTooFew: boolean;
  /** Too few for a swap, which also counts the placed beads as this colour. */
  hasTooFewForSwap: boolean;
  hasOtherFinish: boolean;
}

interface StockState {
  stockCounts: Usage;
  reservedCounts: Usage;
  getColour(colourId: string): Colour;
}

/** The beads of the colour that are not placed yet, or all of them if none is left to place. */
export function countBeadsToReplace(project: Project, colourId: string): number {
  const plannedCount = project.plannedUsage[colourId] ?? 0;
  const unplacedCount = plannedCount - (project.placedUsage[colourId] ?? 0);
  return unplacedCount > 0 ? unplacedCount : plannedCount;
}

/** Returns the nearest stocked colours of the same bead size, by ΔE and then by greater count. */
export function findSimilarColours(
  target: Colour,
  project: Project,
  { stockCounts, reservedCounts, getColour }: StockState,
): SimilarColour[] {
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
      const reservedCount = getReservedCountWith(project, reservedCounts, id);
      const availableCount = Math.max(0, candidate.stockCount - reservedCount);
      return {
        ...candidate,
        availableCount,
        hasTooFew: availableCount < countBeadsToReplace(project, target.id),
        hasTooFewForSwap: availableCount < project.plannedUsage[target.id],
        hasOtherFinish: surfaceFinish !== target.surfaceFinish,
      };
    });
}

export interface Substitution {
  target: Colour;
  substitute: SimilarColour;
}

/**
 * Gives each of `targets` that has no placed bead the nearest suggestion of its own finish with
 * enough beads, if there is one. Beads that an earlier target takes are not offered again.
 */
export function proposeSubstitutions(
  targets: readonly Colour[],
  project: Project,
  stock: StockState,
): Substitution[] {
  const reservedCounts = { ...stock.reservedCounts };
  return targets.flatMap((target) => {
    if (target.id in project.placedUsage) return [];
    const substitute = findSimilarColours(target, project, { ...stock, reservedCounts }).find(
      ({ hasTooFewForSwap, hasOtherFinish }) => !hasTooFewForSwap && !hasOtherFinish,
    );
    if (!substitute) return [];
    const { id } = substitute.colour;
    reservedCounts[id] = (reservedCounts[id] ?? 0) + project.plannedUsage[target.id];
    return [{ target, substitute }];
  });
}
