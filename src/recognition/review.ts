import { partition, range, sortBy, sumBy, uniq } from 'es-toolkit';

import { createCellGrid, EMPTY_CELL, type CellGrid } from '@/core/pattern';

import { summariseClusters, WARNING_CONFIDENCE, type ClusterSummary } from './summariseClusters';
import type { CellCluster, Grid, RecognitionResult } from './types';

interface ReviewCluster extends CellCluster {
  /** The user chose or confirmed `colourId`. */
  edited?: boolean;
}

/** A recognition result with the user's edits. It stores no count: all derive from the cells. */
export interface Review extends RecognitionResult {
  grid: Grid;
  clusters: ReviewCluster[];
}

export interface RecognitionRow extends ClusterSummary {
  /** `colourId`, or else `kind`. */
  id: string;
  /** Unmatched cells are empty in the pattern until the user gives them a colour. */
  kind: 'colour' | 'unmatched' | 'empty';
  /** The least confident first. */
  cellIndices: number[];
  exampleCellIndex: number;
  /** Number of leading `cellIndices` whose confidence is below `WARNING_CONFIDENCE`. */
  flaggedCellCount: number;
  /** The user chose or confirmed the colour of every cell. */
  edited: boolean;
  isFlagged: boolean;
}

export interface ReviewSummary {
  pattern: CellGrid;
  /** Flagged rows first, and the empty cells last. Each cell is in exactly one row. */
  rows: RecognitionRow[];
  /** Colours that the legend counts and that no cell has. */
  missingColourIds: string[];
}

/**
 * Gives `cellIndices` the colour `colourId`, or empties them if it is null. This is the only edit:
 * changing, merging, confirming and emptying a row each assign all of its cells.
 */
export function assignCells(
  review: Review,
  cellIndices: readonly number[],
  colourId: string | null,
): Review {
  const assignedIndices = new Set(cellIndices);
  const clusters = review.clusters.map((cluster) => {
    const keptIndices = cluster.cellIndices.filter((cellIndex) => !assignedIndices.has(cellIndex));
    // The undo history shares the clusters that did not change.
    const isUnchanged = keptIndices.length === cluster.cellIndices.length;
    return isUnchanged ? cluster : { ...cluster, cellIndices: keptIndices };
  });
  if (colourId !== null) {
    clusters.push({
      colourId,
      confidence: 1,
      alternativeColourIds: [],
      cellIndices: [...assignedIndices],
      edited: true,
    });
  }
  return { ...review, clusters: clusters.filter((cluster) => cluster.cellIndices.length > 0) };
}

/** Returns the cells of `row` with its example first, so that assigning them keeps the example. */
export function listRowCells(row: RecognitionRow): number[] {
  return uniq([row.exampleCellIndex].concat(row.cellIndices));
}

/** Returns whether some but not all cells of `row` are flagged. */
export function hasMixedConfidence({ flaggedCellCount, count }: RecognitionRow): boolean {
  return flaggedCellCount > 0 && flaggedCellCount < count;
}

/** Returns `cellIndices` together with every cell that is in a cluster with one of them. */
export function expandToClusters(review: Review, cellIndices: ReadonlySet<number>): Set<number> {
  const clusterIndices = review.clusters
    .filter((cluster) => cluster.cellIndices.some((cellIndex) => cellIndices.has(cellIndex)))
    .flatMap((cluster) => cluster.cellIndices);
  return new Set([...cellIndices, ...clusterIndices]);
}

function buildPattern({ grid: { cols, rows }, clusters }: Review): CellGrid {
  const colourIds = new Array<string | null>(cols * rows).fill(null);
  for (const { colourId, cellIndices } of clusters) {
    for (const cellIndex of cellIndices) colourIds[cellIndex] = colourId;
  }
  return createCellGrid(cols, rows, colourIds);
}

function buildClusterRow(summary: ClusterSummary, review: Review): RecognitionRow {
  const { colourId, confidence } = summary;
  const clusters = review.clusters.filter((cluster) => cluster.colourId === colourId);
  const flaggedClusters = clusters.filter((cluster) => cluster.confidence < WARNING_CONFIDENCE);
  const edited = clusters.every((cluster) => cluster.edited);
  return {
    ...summary,
    id: colourId ?? 'unmatched',
    kind: colourId === null ? 'unmatched' : 'colour',
    cellIndices: sortBy(clusters, ['confidence']).flatMap((cluster) => cluster.cellIndices),
    exampleCellIndex: summary.cellIndices[0],
    flaggedCellCount: sumBy(flaggedClusters, (cluster) => cluster.cellIndices.length),
    edited,
    isFlagged: !edited && (colourId === null || confidence < WARNING_CONFIDENCE),
  };
}

function buildEmptyRow(cellIndices: number[]): RecognitionRow {
  return {
    id: 'empty',
    kind: 'empty',
    colourId: null,
    count: cellIndices.length,
    confidence: 1,
    alternativeColourIds: [],
    legendCount: null,
    cellIndices,
    exampleCellIndex: cellIndices[0],
    flaggedCellCount: 0,
    edited: false,
    isFlagged: false,
  };
}

export function summariseReview(review: Review): ReviewSummary {
  const { clusters, legendCounts } = review;
  const pattern = buildPattern(review);
  const clusterRows = summariseClusters(clusters, legendCounts).map((summary) =>
    buildClusterRow(summary, review),
  );
  const [flaggedRows, otherRows] = partition(clusterRows, (row) => row.isFlagged);
  const rows = [...flaggedRows, ...sortBy(otherRows, [(row) => -row.count])];
  const unmatchedIndices = new Set(rows.find((row) => row.kind === 'unmatched')?.cellIndices);
  const emptyIndices = range(pattern.cells.length).filter(
    (cellIndex) => pattern.cells[cellIndex] === EMPTY_CELL && !unmatchedIndices.has(cellIndex),
  );
  if (emptyIndices.length > 0) rows.push(buildEmptyRow(emptyIndices));
  const missingColourIds = Object.keys(legendCounts).filter(
    (colourId) => legendCounts[colourId] > 0 && !pattern.palette.includes(colourId),
  );
  return { pattern, rows, missingColourIds };
}

/** Returns the other colours that the cells of `row` may have, the most likely first. */
export function listLikelyColourIds(row: RecognitionRow, summary: ReviewSummary): string[] {
  const undercountedIds = summary.rows
    .filter(({ count, legendCount }) => legendCount !== null && count < legendCount)
    .map(({ id }) => id);
  const colourIds = [...row.alternativeColourIds, ...summary.missingColourIds, ...undercountedIds];
  return uniq(colourIds).filter((colourId) => colourId !== row.colourId);
}
