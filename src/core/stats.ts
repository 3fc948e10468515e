import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { subDays } from 'date-fns/subDays';
import { sumBy } from 'es-toolkit';

import { compareStrings } from './compareStrings';
import type { CompletionData, TimerRunData } from './records';
import { getRunSeconds } from './timer';
import { countBeads, sortUsage, sumUsages } from './usage';

const TOP_COLOUR_COUNT = 10;
const DAYS_PER_WEEK = 7;

/** Period lengths in local days, today included. */
export const STATS_PERIODS = [7, 30, 90, 365] as const;
export type StatsPeriod = (typeof STATS_PERIODS)[number];

type BucketUnit = 'day' | 'week' | 'month';

/** Longer periods are grouped, so that each point of the chart is wide enough to touch. */
const BUCKET_UNITS: Record<StatsPeriod, BucketUnit> = {
  7: 'day',
  30: 'day',
  90: 'week',
  365: 'month',
};

/** Consecutive local days, each given by its first instant. */
export interface ConsumptionBucket {
  firstDay: Date;
  lastDay: Date;
  beadCount: number;
}

export interface Stats extends ConsumptionBucket {
  bucketUnit: BucketUnit;
  /** Oldest first. */
  buckets: ConsumptionBucket[];
  topColours: [colourId: string, count: number][];
  /** Newest first. */
  completions: CompletionData[];
  timerSeconds: number;
}

function createBuckets(days: readonly Date[], unit: BucketUnit): ConsumptionBucket[] {
  const buckets: ConsumptionBucket[] = [];
  days.forEach((day, index) => {
    const startsBucket = {
      day: true,
      // Weeks count back from today, so that the last one is whole.
      week: (days.length - index) % DAYS_PER_WEEK === 0,
      month: day.getDate() === 1,
    }[unit];
    if (index === 0 || startsBucket) buckets.push({ firstDay: day, lastDay: day, beadCount: 0 });
    else buckets[buckets.length - 1].lastDay = day;
  });
  return buckets;
}

/** The part of `run` from `startTime` on. A run that is still going counts until `now`. */
function getSecondsSince(run: TimerRunData, startTime: string, now: Date): number {
  const stoppedAt = run.stoppedAt ?? now.toISOString();
  if (stoppedAt < startTime) return 0;
  const startedAt = run.startedAt < startTime ? startTime : run.startedAt;
  return getRunSeconds({ ...run, startedAt, stoppedAt });
}

/**
 * `timerRuns` must not overlap. A completion timed after `now`, by a device whose clock is ahead,
 * counts as today's.
 */
export function computeStats(
  allCompletions: readonly CompletionData[],
  timerRuns: readonly TimerRunData[],
  period: StatsPeriod,
  now: Date,
): Stats {
  const days = eachDayOfInterval({ start: subDays(now, period - 1), end: now });
  const startTime = days[0].toISOString();
  const completions = allCompletions
    .filter(({ completedAt }) => completedAt >= startTime)
    .sort((first, second) => compareStrings(second.completedAt, first.completedAt));

  const bucketUnit = BUCKET_UNITS[period];
  const buckets = createBuckets(days, bucketUnit);
  for (const { completedAt, actualUsage } of completions) {
    const completionTime = new Date(completedAt);
    const bucketIndex = buckets.findLastIndex(({ firstDay }) => firstDay <= completionTime);
    buckets[bucketIndex].beadCount += countBeads(actualUsage);
  }

  const usage = sumUsages(completions.map(({ actualUsage }) => actualUsage));
  return {
    firstDay: days[0],
    lastDay: days[days.length - 1],
    beadCount: countBeads(usage),
    bucketUnit,
    buckets,
    topColours: sortUsage(usage).slice(0, TOP_COLOUR_COUNT),
    completions,
    timerSeconds: sumBy(timerRuns, (run) => getSecondsSince(run, startTime, now)),
  };
}
