import type { ColourList } from '@/core/colourList/types';
import type { Project } from '@/core/project';
import { createUsage, type Usage } from '@/core/usage';
import type { Database } from '@/db/database';

import { buildColourWrite } from './colourRecords';
import { buildProjectUpdate, createProject } from './projects';
import { buildSwapRemoval } from './swaps';

function getListUsage({ entries }: ColourList): Usage {
  return createUsage(entries.map(({ colour, count }) => [colour.id, count]));
}

/** Creates a project without a pattern and returns its id. */
export function createColourListProject(
  database: Database,
  title: string,
  list: ColourList,
): string {
  const project = { title, manualUsage: getListUsage(list) };
  return createProject(database, project, list.newColours.map(buildColourWrite));
}

/** Also removes the swaps of colours that left the list. */
export function updateColourListProject(
  database: Database,
  project: Project,
  title: string,
  list: ColourList,
): void {
  const manualUsage = getListUsage(list);
  database.write([
    ...list.newColours.map(buildColourWrite),
    ...project.swaps.filter((swap) => !(swap.fromColourId in manualUsage)).map(buildSwapRemoval),
    ...buildProjectUpdate(database, project.id, { title, manualUsage }),
  ]);
}
