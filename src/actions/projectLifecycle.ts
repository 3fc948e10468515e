import { pick } from 'es-toolkit';

import type { Project } from '@/core/project';
import type { Database } from '@/db/database';
import { selectProjectRecords } from '@/db/selectors/projectRecords';
import { buildRecordDeletion } from '@/db/tables';

import { buildProjectUpdate, createProject } from './projects';
import { buildTimerStop } from './timer';

export function pauseProject(database: Database, projectId: string): void {
  database.write([
    ...buildTimerStop(database, projectId),
    ...buildProjectUpdate(database, projectId, { paused: true }),
  ]);
}

/** Copies the design, without progress, time or photos, and returns the new project's id. */
export function duplicateProject(database: Database, project: Project, title: string): string {
  return createProject(database, {
    ...pick(project, ['pattern', 'manualUsage', 'swaps', 'notes']),
    title,
  });
}

/** Keeps the completion and the timer runs, so that stock and statistics do not change. */
export function deleteProject(database: Database, projectId: string): void {
  const tables = database.getTables();
  const project = tables.project.get(projectId);
  if (!project) return;
  const changes = [
    ...buildTimerStop(database, projectId),
    ...selectProjectRecords(tables, projectId, project.patternId).map(buildRecordDeletion),
  ];
  const completion = tables.completion.get(projectId);
  if (completion && completion.projectTitle !== project.title) {
    const data = { ...completion, projectTitle: project.title };
    changes.push({ type: 'completion', id: projectId, data });
  }
  database.write(changes);
}
