import { compareStrings } from './compareStrings';
import type { TimerRunData } from './records';

export interface TimerRun extends TimerRunData {
  id: string;
}

/**
 * Orders the runs of all projects and ends each at its stop or at the next run's start, whichever
 * is first. Runs that two devices started offline therefore never overlap.
 */
export function resolveTimerRuns(runs: readonly TimerRun[]): TimerRun[] {
  const orderedRuns = [...runs].sort(
    (first, second) =>
      compareStrings(first.startedAt, second.startedAt) || compareStrings(first.id, second.id),
  );
  return orderedRuns.map((run, index) => {
    const nextRun = orderedRuns.at(index + 1);
    const overlapsNext = nextRun && (run.stoppedAt === null || run.stoppedAt > nextRun.startedAt);
    return overlapsNext ? { ...run, stoppedAt: nextRun.startedAt } : run;
  });
}

/** A run that is still going counts only its added time. */
export function getRunSeconds({ startedAt, stoppedAt, addedSeconds }: TimerRunData): number {
  const elapsedMs = stoppedAt === null ? 0 : Date.parse(stoppedAt) - Date.parse(startedAt);
  return Math.max(0, elapsedMs) / 1000 + addedSeconds;
}
