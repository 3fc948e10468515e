import type { CellGrid } from '@/core/pattern';
import { deriveSwapId } from '@/core/recordIds';
import type { PatternData, ProjectData, SwapData } from '@/core/records';
import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import type { RecordChange } from '@/db/tables';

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
  for (const swap of project.swaps ?? []) {
    const id = deriveSwapId(projectId, swap.fromColourId);
    changes.push({ type: 'swap', id, data: { ...swap, projectId } });
  }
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
