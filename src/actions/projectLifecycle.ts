import { pick } from 'es-toolkit';

import type { Project } from '@/core/project';
import type { Database } from '@/db/database';
import type { RecordChange, Tables } from '@/db/tables';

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

function buildDeletions(tables: Tables, projectId: string, patternId: string | null) {
  const patternIds = patternId === null ? [] : [patternId];
  const swaps = [...tables.swap].filter(([, swap]) => swap.projectId === projectId);
  const placedRows = [...tables.placedRow].filter(([, row]) => row.patternId === patternId);
  const idsByType = [
    ['project', [projectId]],
    ['projectNotes', [projectId]],
    ['swap', swaps.map(([id]) => id)],
    ['pattern', patternIds],
    ['patternProgress', patternIds],
    ['placedRow', placedRows.map(([id]) => id)],
  ] as const;
  return idsByType.flatMap(([type, ids]) =>
    ids.map((id): RecordChange => ({ type, id, data: null })),
  );
}

/** Keeps the completion and the timer runs, so that stock and statistics do not change. */
export function deleteProject(database: Database, projectId: string): void {
  const tables = database.getTables();
  const project = tables.project.get(projectId);
  if (!project) return;
  const changes = [
    ...buildTimerStop(database, projectId),
    ...buildDeletions(tables, projectId, project.patternId),
  ];
  const completion = tables.completion.get(projectId);
  if (completion && completion.projectTitle !== project.title) {
    const data = { ...completion, projectTitle: project.title };
    changes.push({ type: 'completion', id: projectId, data });
  }
  database.write(changes);
}
