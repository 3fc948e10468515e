import type { Colour } from '@/core/colour';
import { getUnswappedColourIds, type Project } from '@/core/project';
import type { ColourData } from '@/core/records';
import type { Database } from '@/db/database';
import { selectProjects } from '@/db/selectors/projects';
import { selectStockCounts } from '@/db/selectors/stock';
import type { RecordChange } from '@/db/tables';

import { buildColourWrite } from './colourRecords';
import { buildCountChanges } from './stock';
import { writeWithUndo, type Undo } from './undo';

/** Returns the projects whose cells, colour list, swaps or actual usage hold the colour. */
export function findProjectsUsingColour(database: Database, colourId: string): Project[] {
  return selectProjects(database.getTables()).filter(
    (project) =>
      colourId in project.plannedUsage ||
      (project.completion?.actualUsage[colourId] ?? 0) > 0 ||
      (project.swaps.length > 0 && getUnswappedColourIds(project).includes(colourId)),
  );
}

/** The record is only hidden, since another device may be using the colour. */
function buildDeletion(database: Database, colour: Colour): RecordChange[] {
  return [
    buildColourWrite({ ...colour, hidden: true }),
    ...buildCountChanges(database, { [colour.id]: 0 }, 'set', 'manual'),
  ];
}

/** Returns the colour's id. */
export function addCustomColour(database: Database, data: ColourData, count: number): string {
  const colourWrite = buildColourWrite(data);
  database.write([
    colourWrite,
    ...buildCountChanges(database, { [colourWrite.id]: count }, 'set', 'manual'),
  ]);
  return colourWrite.id;
}

/**
 * Returns the colour's id. Another brand or code gives another id, to which the stock moves, so
 * they may change only while no project uses the colour.
 */
export function updateCustomColour(database: Database, colour: Colour, data: ColourData): string {
  const changes = [buildColourWrite(data)];
  const colourId = changes[0].id;
  if (colourId !== colour.id) {
    const tables = database.getTables();
    const count = selectStockCounts(tables)[colour.id] ?? 0;
    const stockItem = tables.stockItem.get(colour.id);
    changes.push(
      ...buildDeletion(database, colour),
      ...buildCountChanges(database, { [colourId]: count }, 'set', 'manual'),
    );
    if (stockItem)
      changes.push({ type: 'stockItem', id: colourId, data: { ...stockItem, colourId } });
  }
  database.write(changes);
  return colourId;
}

/** Deletes nothing if a project uses the colour, and returns those projects instead. */
export function deleteCustomColour(
  database: Database,
  colour: Colour,
): { undo: Undo } | { blockingProjects: Project[] } {
  const blockingProjects = findProjectsUsingColour(database, colour.id);
  if (blockingProjects.length > 0) return { blockingProjects };
  return { undo: writeWithUndo(database, buildDeletion(database, colour)) };
}
