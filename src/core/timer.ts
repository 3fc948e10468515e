import { compareStrings } from './compareStrings';
import type { Project } from './project';
import type { TimerRunData } from './records';

/** Keeps `addedSeconds` within the server's limit of 10,000 hours. */
export const MAX_TIMER_HOURS = 9999;

export interface TimerRun extends TimerRunData {
  id: string;
}

export type ProjectTimer = Pick<Project, 'timerSeconds' | 'timerStartedAt'>;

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

/** 0 for a run that is still going. */
function getElapsedMs({ startedAt, stoppedAt }: TimerRunData): number {
  return stoppedAt === null ? 0 : Math.max(0, Date.parse(stoppedAt) - Date.parse(startedAt));
}

/** A run that is still going counts only its added time. */
export function getRunSeconds(run: TimerRunData): number {
  return getElapsedMs(run) / 1000 + run.addedSeconds;
}

/**
 * Adjusts stopped `runs`, oldest first, to add up to `totalSeconds`. Excess time is trimmed from
 * the latest runs and missing time is added to the last, so earlier days keep their statistics.
 */
export function adjustRunsToTotal(runs: readonly TimerRun[], totalSeconds: number): TimerRun[] {
  let remainingMs = totalSeconds * 1000;
  return runs.map((run, index) => {
    const elapsedMs = Math.min(getElapsedMs(run), remainingMs);
    const maxAddedSeconds = index === runs.length - 1 ? Infinity : run.addedSeconds;
    const addedSeconds = Math.min(maxAddedSeconds, Math.round((remainingMs - elapsedMs) / 1000));
    remainingMs = Math.max(0, remainingMs - elapsedMs - addedSeconds * 1000);
    const stoppedAt = new Date(Date.parse(run.startedAt) + elapsedMs).toISOString();
    return { ...run, stoppedAt, addedSeconds };
  });
}

/** Includes the run that is still going. */
export function getTotalTimerSeconds(
  { timerSeconds, timerStartedAt }: ProjectTimer,
  now: Date,
): number {
  const runningMs = timerStartedAt === null ? 0 : now.getTime() - Date.parse(timerStartedAt);
  return timerSeconds + Math.max(0, runningMs) / 1000;
}

/** Formats a duration as `h:mm:ss`. */
export function formatTimerText(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  const padUnit = (value: number) => String(Math.floor(value) % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 3600)}:${padUnit(wholeSeconds / 60)}:${padUnit(wholeSeconds)}`;
}
