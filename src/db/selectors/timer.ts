import { getRunSeconds, resolveTimerRuns, type TimerRun } from '@/core/timer';

import type { Tables } from '../tables';
import { createSelector } from './memoize';

/** The runs of all projects, oldest first, without overlaps. */
export const selectTimerRuns = createSelector([(tables: Tables) => tables.timerRun], (runs) =>
  resolveTimerRuns([...runs].map(([id, data]) => ({ ...data, id }))),
);

export function selectActiveTimerRun(tables: Tables): TimerRun | null {
  const lastRun = selectTimerRuns(tables).at(-1);
  return lastRun?.stoppedAt === null ? lastRun : null;
}

export const selectTimerSecondsByProject = createSelector(
  [selectTimerRuns],
  (runs): ReadonlyMap<string, number> => {
    const totals = new Map<string, number>();
    for (const run of runs) {
      totals.set(run.projectId, (totals.get(run.projectId) ?? 0) + getRunSeconds(run));
    }
    return totals;
  },
);
