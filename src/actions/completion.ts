import type { Project } from '@/core/project';
import type { CompletionData } from '@/core/records';
import type { Database } from '@/db/database';

import { buildProjectUpdate } from './projects';
import { getStockChangeTime } from './stockChanges';
import { buildTimerStop } from './timer';
import { writeWithUndo, type Undo } from './undo';

type CompletionInput = Pick<CompletionData, 'actualUsage' | 'deductsStock'>;

/** A correction keeps the time of the completion, and so its day in the statistics. */
export function createCompletion(
  database: Database,
  project: Pick<Project, 'id' | 'title'>,
  input: CompletionInput,
): CompletionData {
  const completedAt =
    database.getTables().completion.get(project.id)?.completedAt ??
    getStockChangeTime(database, Object.keys(input.actualUsage));
  return { ...input, projectId: project.id, projectTitle: project.title, completedAt };
}

/** Completes the project and stops its timer, or corrects the usage of a completed one. */
export function completeProject(
  database: Database,
  project: Pick<Project, 'id' | 'title'>,
  input: CompletionInput,
): Undo {
  return writeWithUndo(database, [
    ...buildTimerStop(database, project.id),
    { type: 'completion', id: project.id, data: createCompletion(database, project, input) },
  ]);
}

/** Deletes the completion, and with it the stock deductions and statistics that derive from it. */
export function reopenProject(database: Database, projectId: string): Undo {
  const isPaused = database.getTables().project.get(projectId)?.paused;
  return writeWithUndo(database, [
    ...(isPaused ? buildProjectUpdate(database, projectId, { paused: false }) : []),
    { type: 'completion', id: projectId, data: null },
  ]);
}
