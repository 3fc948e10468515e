import { maxBy, range } from 'es-toolkit';

import { computeTextProbability, encodeStates } from '../reading/ctc';
import { summariseClusters } from '../summariseClusters';
import type { CellCluster } from '../types';
import type { CountCandidate, LegendEntry } from './types';

/** The legend's numbers are counts if this share of them lies within the tolerance of the cells'. */
const MIN_AGREEING_SHARE = 0.5;
const COUNT_TOLERANCE = 0.1;
/** About the chance that wrong cells add up to a number that looks like the printed one. */
const MIN_MISREADING_PROBABILITY = 0.002;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** Tests whether a number that differs from `cellCount` could also be read as `cellCount`. */
function isLikelyMisread({ count, word }: CountCandidate, cellCount: number): boolean {
  if (count === cellCount) return false;
  const states = encodeStates(word.text.replace(LAST_NUMBER_PATTERN, String(cellCount)));
  return computeTextProbability(word.steps, states) >= MIN_MISREADING_PROBABILITY;
}

/** Returns counts by colour id, from the candidate position that agrees best with `clusters`. */
export function selectLegendCounts(
  legend: readonly LegendEntry[],
  clusters: readonly CellCluster[],
): Record<string, number> {
  const cellCounts = new Map(
    summariseClusters(clusters, {}).map((row) => [row.colourId, row.count]),
  );
  const layouts = range(legend[0]?.countCandidates.length ?? 0).map((position) => {
    const counts = legend.flatMap(({ colour, countCandidates }) => {
      const candidate = countCandidates[position];
      if (!candidate || isLikelyMisread(candidate, cellCounts.get(colour.id) ?? 0)) return [];
      return [[colour.id, candidate.count] as const];
    });
    const agreeingCount = counts.filter(
      ([id, count]) => Math.abs(count - (cellCounts.get(id) ?? 0)) <= COUNT_TOLERANCE * count,
    ).length;
    return { counts, agreeingCount };
  });
  const best = maxBy(layouts, (layout) => layout.agreeingCount);
  const isTrusted = best && best.agreeingCount >= MIN_AGREEING_SHARE * best.counts.length;
  return isTrusted ? Object.fromEntries(best.counts) : {};
}
