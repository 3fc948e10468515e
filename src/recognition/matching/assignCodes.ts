import type { Colour } from '@/core/colour';

import { listCellIndices, type CellGroup } from '../clustering/cellGroup';
import type { GroupReading } from '../reading/readGroups';
import { pickEvenly } from '../statistics';
import type { Task } from '../task';
import type { CellCluster, Grid } from '../types';
import type { ChartEvidence } from './chartEvidence';
import {
  computeColourWeight,
  computeEmptyWeight,
  computeUnknownCodeWeight,
  hasBeadAppearance,
} from './codeWeights';
import { markDoubtful } from './confidence';
import { rankColours } from './rankColours';

export interface CodedChart {
  grid: Grid;
  colours: readonly Colour[];
  /** The largest group first: large groups read best and become references for the small ones. */
  readings: GroupReading[];
  blankGroups: CellGroup[];
  evidence: ChartEvidence;
}

/** By cell index: null for an empty cell, undefined for one that is not assigned yet. */
type CellColours = (Colour | null | undefined)[];

const NEIGHBOURHOOD_CELL_COUNT = 16;
/** Support for a colour that no neighbouring cell has. If all have it, the support is 1 higher. */
const MIN_NEIGHBOUR_SUPPORT = 0.05;
/** Weighs down a colour for which the legend leaves too few beads. */
const EXCESS_COUNT_FACTOR = 0.05;
const MIN_LEGIBLE_PROBABILITY = 0.2;

/** Returns a function that tells how common a colour, or null for empty, is around `group`. */
function measureNeighbourSupport(
  group: CellGroup,
  cellColours: CellColours,
  cols: number,
): (colour: Colour | null) => number {
  const neighbours = pickEvenly(group.cells, NEIGHBOURHOOD_CELL_COUNT)
    .flatMap(({ cellIndex }) => [
      cellColours[cellIndex - cols],
      cellColours[cellIndex + cols],
      cellIndex % cols > 0 ? cellColours[cellIndex - 1] : undefined,
      (cellIndex + 1) % cols > 0 ? cellColours[cellIndex + 1] : undefined,
    ])
    .filter((colour) => colour !== undefined);
  const shares = new Map<Colour | null, number>();
  for (const colour of neighbours)
    shares.set(colour, (shares.get(colour) ?? 0) + 1 / neighbours.length);
  return (colour) => MIN_NEIGHBOUR_SUPPORT + (shares.get(colour) ?? 0);
}

/** A colour that no group spells with some probability rests on its fill, which is unreliable. */
function findLegibleColours(readings: GroupReading[]): Set<Colour> {
  return new Set(
    readings.flatMap(({ codes }) =>
      [...codes].flatMap(([colour, probability]) =>
        probability >= MIN_LEGIBLE_PROBABILITY ? [colour] : [],
      ),
    ),
  );
}

/** Gives each group its most probable colour, or drops it as empty. */
export function* assignCodes(
  { grid, colours, readings, blankGroups, evidence }: CodedChart,
  legendCounts: Readonly<Record<string, number>>,
): Task<CellCluster[]> {
  const cellColours: CellColours = new Array(grid.cols * grid.rows);
  for (const { cells } of blankGroups) for (const cell of cells) cellColours[cell.cellIndex] = null;
  const usages = new Map<Colour, { reference: CellGroup; count: number }>();
  const legibleColours = findLegibleColours(readings);
  const clusters: CellCluster[] = [];

  for (const [index, reading] of readings.entries()) {
    yield { stage: 'reading', fraction: index / readings.length };
    const { group } = reading;
    const getSupport = measureNeighbourSupport(group, cellColours, grid.cols);
    const { colour, weight, totalWeight, alternativeColourIds } = rankColours(
      colours,
      (candidate) => {
        const usage = usages.get(candidate);
        const isExcess =
          (usage?.count ?? 0) + group.cells.length / 2 > (legendCounts[candidate.id] ?? Infinity);
        const factor = isExcess ? EXCESS_COUNT_FACTOR : 1;
        return (
          factor *
          computeColourWeight(candidate, reading, usage?.reference, getSupport(candidate), evidence)
        );
      },
    );
    // The limit keeps the group as beads, with a confidence of at most 0.5.
    const maxEmptyWeight = hasBeadAppearance(reading, evidence) ? totalWeight : Infinity;
    const emptyWeight = Math.min(
      maxEmptyWeight,
      computeEmptyWeight(reading, getSupport(null), evidence),
    );
    const isEmpty = emptyWeight > totalWeight;
    for (const { cellIndex } of group.cells) cellColours[cellIndex] = isEmpty ? null : colour;
    if (isEmpty) continue;

    const { reference, count } = usages.get(colour) ?? { reference: group, count: 0 };
    usages.set(colour, { reference, count: count + group.cells.length });
    const cluster = {
      colourId: colour.id,
      confidence: weight / (totalWeight + emptyWeight + computeUnknownCodeWeight(reading)),
      alternativeColourIds,
      cellIndices: listCellIndices(group),
    };
    clusters.push(legibleColours.has(colour) ? cluster : markDoubtful(cluster));
  }
  return clusters;
}
