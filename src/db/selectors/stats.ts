import { computeStats, type StatsPeriod } from '@/core/stats';

import type { Tables } from '../tables';
import { createSelector } from './memoize';
import { selectTimerRuns } from './timer';

export const selectStats = createSelector(
  [
    (tables: Tables) => tables.completion,
    (tables: Tables) => selectTimerRuns(tables),
    (_tables: Tables, period: StatsPeriod) => period,
    (_tables: Tables, _period: StatsPeriod, now: Date) => now,
  ],
  (completions, timerRuns, period, now) =>
    computeStats([...completions.values()], timerRuns, period, now),
);
