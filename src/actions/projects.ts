import { once, without } from 'es-toolkit';

import { MAX_PHOTO_COUNT } from '@/core/limits';
import type { CellGrid } from '@/core/pattern';
import type { PatternData, ProjectData, SwapData } from '@/core/records';
import { removeUnstorableCharacters } from '@/core/text';
import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import type { RecordChange } from '@/db/tables';

import { buildSwapWrite } from './swaps';
import type { Undo } from './undo';

export interface NewProject {
  title: string;
  pattern?: (CellGrid & Partial<PatternData>) | null;
  /** The colours and counts of a project without a pattern. */
  manualUsage?: Usage | null;
  inPlan?: boolean;
  notes?: string;
  photoKeys?: string[];
  swaps?: readonly Omit<SwapData, 'projectId'>[];
}

/** Returns the new project's id. `otherChanges` are written in the same queue entry. */
export function createProject(
  database: Database,
  project: NewProject,
  otherChanges: readonly RecordChange[] = [],
): string {
  const { title, pattern, manualUsage = null, inPlan = true, notes, photoKeys = [] } = project;
  const projectId = database.createId();
  const patternId = pattern ? database.createId() : null;
  const createdAt = database.getNow().toISOString();
  const changes = [...otherChanges];
  if (pattern && patternId) {
    const data = { sourceImageKey: null, sourceCorners: null, ...pattern };
    changes.push({ type: 'pattern', id: patternId, data });
  }
  if (notes) changes.push({ type: 'projectNotes', id: projectId, data: { projectId, notes } });
  for (const swap of project.swaps ?? []) changes.push(buildSwapWrite({ ...swap, projectId }));
  const data = { title, paused: false, patternId, photoKeys, inPlan, createdAt, manualUsage };
  database.write([...changes, { type: 'project', id: projectId, data }]);
  return projectId;
}

/** Builds no change for a project that another device has deleted. */
export function buildProjectUpdate(
  database: Database,
  projectId: string,
  values: Partial<ProjectData>,
): RecordChange[] {
  const data = database.getTables().project.get(projectId);
  return data ? [{ type: 'project', id: projectId, data: { ...data, ...values } }] : [];
}

export function updateProject(
  database: Database,
  projectId: string,
  values: Partial<ProjectData>,
): void {
  database.write(buildProjectUpdate(database, projectId, values));
}

/** Writes nothing for a project that was deleted while the user typed. */
export function saveProjectNotes(database: Database, projectId: string, text: string): void {
  if (!database.getTables().project.has(projectId)) return;
  const data = { projectId, notes: removeUnstorableCharacters(text) };
  database.write([{ type: 'projectNotes', id: projectId, data }]);
}

function getPhotoKeys(database: Database, projectId: string): string[] {
  return database.getTables().project.get(projectId)?.photoKeys ?? [];
}

/** Inserts the photo at `index`, by default at the end. */
export function addProjectPhoto(
  database: Database,
  projectId: string,
  photoKey: string,
  index = MAX_PHOTO_COUNT,
): 'added' | 'duplicate' | 'limitReached' {
  const photoKeys = [...getPhotoKeys(database, projectId)];
  if (photoKeys.includes(photoKey)) return 'duplicate';
  if (photoKeys.length >= MAX_PHOTO_COUNT) return 'limitReached';
  photoKeys.splice(index, 0, photoKey);
  updateProject(database, projectId, { photoKeys });
  return 'added';
}

/** The undo restores only the photo, and keeps other changes made to the project since. */
export function removeProjectPhoto(database: Database, projectId: string, photoKey: string): Undo {
  const photoKeys = getPhotoKeys(database, projectId);
  updateProject(database, projectId, { photoKeys: without(photoKeys, photoKey) });
  return once(() => addProjectPhoto(database, projectId, photoKey, photoKeys.indexOf(photoKey)));
}
