import { isEqual } from 'es-toolkit';

import { adjustRunsToTotal, type TimerRun } from '@/core/timer';
import { getTimestampAfter } from '@/core/timestamps';
import type { Database } from '@/db/database';
import { selectProject } from '@/db/selectors/projects';
import { selectActiveTimerRun, selectTimerRuns } from '@/db/selectors/timer';
import type { RecordChange } from '@/db/tables';

import { buildProjectUpdate } from './projects';
import { writeWithUndo, type Undo } from './undo';

function buildRunChange({ id, ...data }: TimerRun): RecordChange {
  return { type: 'timerRun', id, data };
}

function getStoppedRun(run: TimerRun, now: Date): TimerRun {
  return { ...run, stoppedAt: run.stoppedAt ?? getTimestampAfter(now, [run.startedAt]) };
}

/** Builds no change unless the timer of `projectId` is running. */
export function buildTimerStop(database: Database, projectId: string): RecordChange[] {
  const run = selectActiveTimerRun(database.getTables());
  return run?.projectId === projectId
    ? [buildRunChange(getStoppedRun(run, database.getNow()))]
    : [];
}

/** Stops any other timer and resumes a paused project. A completed project cannot be timed. */
export function startTimer(database: Database, projectId: string): void {
  const project = selectProject(database.getTables(), projectId);
  if (!project || project.status === 'completed' || project.timerStartedAt !== null) return;
  // Only the latest run can be active, so this one must sort last even if the clock is behind.
  const lastRun = selectTimerRuns(database.getTables()).at(-1);
  const knownTimes = [lastRun?.startedAt, lastRun?.stoppedAt ?? undefined];
  const startedAt = getTimestampAfter(database.getNow(), knownTimes);
  const id = database.createId();
  database.write([
    ...(lastRun ? buildTimerStop(database, lastRun.projectId) : []),
    ...(project.paused ? buildProjectUpdate(database, projectId, { paused: false }) : []),
    buildRunChange({ id, projectId, startedAt, stoppedAt: null, addedSeconds: 0 }),
  ]);
}

export function stopTimer(database: Database, stopTime = database.getNow()): void {
  const run = selectActiveTimerRun(database.getTables());
  if (run) database.write([buildRunChange(getStoppedRun(run, stopTime))]);
}

/**
 * Stops a timer whose project was paused, completed or deleted by a device that had not received
 * the run. The run ends at that change, or now if it started after the change.
 */
export function stopOrphanedTimer(database: Database): void {
  const tables = database.getTables();
  const run = selectActiveTimerRun(tables);
  if (!run || selectProject(tables, run.projectId)?.status === 'inProgress') return;
  const projectRecord = database.getRecord('project', run.projectId);
  // Without even a tombstone, the project has not arrived yet.
  if (!projectRecord) return;
  const changedAt = tables.completion.get(run.projectId)?.completedAt ?? projectRecord.updatedAt;
  stopTimer(database, changedAt > run.startedAt ? new Date(changedAt) : database.getNow());
}

/** A run without elapsed time, placed outside every other run because its start would end one. */
function createEmptyRun(database: Database, projectId: string): TimerRun {
  const tables = database.getTables();
  const time = tables.completion.get(projectId)?.completedAt ?? database.getNow().toISOString();
  const enclosingRun = selectTimerRuns(tables).find(
    ({ startedAt, stoppedAt }) => startedAt <= time && (stoppedAt === null || stoppedAt > time),
  );
  const startedAt = enclosingRun
    ? new Date(Date.parse(enclosingRun.startedAt) - 1).toISOString()
    : time;
  return { id: database.createId(), projectId, startedAt, stoppedAt: startedAt, addedSeconds: 0 };
}

/** Sets the project's total time, and stops its timer. */
export function correctTimer(database: Database, projectId: string, totalSeconds: number): Undo {
  const runs = selectTimerRuns(database.getTables()).filter((run) => run.projectId === projectId);
  const stoppedRuns =
    runs.length > 0
      ? runs.map((run) => getStoppedRun(run, database.getNow()))
      : [createEmptyRun(database, projectId)];
  const changedRuns = adjustRunsToTotal(stoppedRuns, totalSeconds).filter(
    (run, index) => !isEqual(run, runs[index]),
  );
  return writeWithUndo(database, changedRuns.map(buildRunChange));
}
