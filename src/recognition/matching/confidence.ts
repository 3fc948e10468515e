import type { CellCluster } from '../types';

const MAX_DOUBTFUL_CONFIDENCE = 0.5;

/** Lowers the confidence for a reason that lies outside the model that computed it. */
export function markDoubtful(cluster: CellCluster): CellCluster {
  return { ...cluster, confidence: Math.min(cluster.confidence, MAX_DOUBTFUL_CONFIDENCE) };
}
