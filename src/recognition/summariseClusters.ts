import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';

import type { CellCluster } from './types';

/** Rows with a lower confidence are flagged for review. */
export const WARNING_CONFIDENCE = 0.7;

/** A row has the confidence of the cell at this quantile, so one stray cell cannot flag hundreds. */
const ROW_CONFIDENCE_QUANTILE = 0.05;
const LEGEND_MATCH_CONFIDENCE = 0.95;
const LEGEND_MISMATCH_CONFIDENCE = 0.6;

export interface ClusterSummary {
  /** Null for the cells that match no colour. */
  colourId: string | null;
  count: number;
  confidence: number;
  /** Other likely colours, the most likely first. */
  alternativeColourIds: string[];
  /** Row-major cell indices. The first is the clearest example of the row. */
  cellIndices: number[];
  legendCount: number | null;
}

function countClusterCells(clusters: readonly CellCluster[]): number {
  return sumBy(clusters, (cluster) => cluster.cellIndices.length);
}

function computeRowConfidence(clusters: CellCluster[], legendCount: number | null): number {
  const count = countClusterCells(clusters);
  let cumulativeCount = 0;
  let confidence = 0;
  for (const cluster of sortBy(clusters, ['confidence'])) {
    confidence = cluster.confidence;
    cumulativeCount += cluster.cellIndices.length;
    if (cumulativeCount > count * ROW_CONFIDENCE_QUANTILE) break;
  }
  if (legendCount === null) return confidence;
  return legendCount === count
    ? Math.max(confidence, LEGEND_MATCH_CONFIDENCE)
    : Math.min(confidence, LEGEND_MISMATCH_CONFIDENCE);
}

function summariseColour(
  clusters: CellCluster[],
  legendCounts: Readonly<Record<string, number>>,
): ClusterSummary {
  const { colourId } = clusters[0];
  const legendCount = colourId === null ? null : (legendCounts[colourId] ?? null);
  const largestFirst = sortBy(clusters, [(cluster) => -cluster.cellIndices.length]);
  const alternativeIds = largestFirst.flatMap((cluster) => cluster.alternativeColourIds);
  return {
    colourId,
    count: countClusterCells(clusters),
    confidence: computeRowConfidence(clusters, legendCount),
    alternativeColourIds: uniq(alternativeIds).filter((id) => id !== colourId),
    cellIndices: largestFirst.flatMap((cluster) => cluster.cellIndices),
    legendCount,
  };
}

/** Returns one row a colour: flagged rows first, the least confident leading, then by count. */
export function summariseClusters(
  clusters: readonly CellCluster[],
  legendCounts: Readonly<Record<string, number>>,
): ClusterSummary[] {
  const clustersByColourId = groupBy(
    clusters.filter((cluster) => cluster.cellIndices.length > 0),
    (cluster) => cluster.colourId ?? '',
  );
  const rows = Object.values(clustersByColourId).map((group) =>
    summariseColour(group, legendCounts),
  );
  return sortBy(rows, [(row) => Math.min(row.confidence, WARNING_CONFIDENCE), (row) => -row.count]);
}
