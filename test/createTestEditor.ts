import { createPatternEditor } from '@/actions/patternEditor';
import { swapColour } from '@/actions/swaps';
import { getCellColourId, type CellGrid } from '@/core/pattern';
import { hasPattern } from '@/core/project';
import type { PatternData } from '@/core/records';
import type { Database } from '@/db/database';
import { selectProject } from '@/db/selectors/projects';

import { createTestDatabase, createTestProject } from './factories';

/** Adds a project of `pattern` to `database`, with an editor for it. */
export function addEditableProject(
  database: Database,
  pattern: CellGrid & Partial<PatternData>,
  title = 'Test project',
) {
  const projectId = createTestProject(database, { title, pattern });

  function getProject() {
    const project = selectProject(database.getTables(), projectId);
    if (!project || !hasPattern(project)) throw new Error(`project ${projectId} has no pattern`);
    return project;
  }

  function getShownColourIds() {
    const grid = getProject().swappedGrid;
    return grid.cells.map((_, cellIndex) => getCellColourId(grid, cellIndex));
  }

  const { patternId } = getProject();
  return {
    database,
    projectId,
    patternId,
    getProject,
    getShownColourIds,
    editor: createPatternEditor(database, projectId, patternId),
    /** Has its own history, like the editor of another device. */
    otherEditor: createPatternEditor(database, projectId, patternId),
    swapShownColour: (shownColourId: string, toColourId: string) =>
      swapColour(database, getProject(), shownColourId, toColourId),
  };
}

export async function createTestEditor(pattern: CellGrid & Partial<PatternData>) {
  return addEditableProject(await createTestDatabase(), pattern);
}
