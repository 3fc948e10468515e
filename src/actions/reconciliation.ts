// Sync merges each record by itself. These writes restore the rules that span several records.

import type { ProjectData } from '@/core/records';
import type { Database } from '@/db/database';
import { selectProjectRecords } from '@/db/selectors/projectRecords';
import { buildRecordDeletion, type RecordChange, type Tables } from '@/db/tables';

import { stopOrphanedTimer } from './timer';

/**
 * Where one device deleted a project and another edited it, the `project` record decides: the
 * project's other records are all written again if it remains, and all deleted if it does not.
 */
function buildProjectRepairs(
  previousTables: Tables,
  tables: Tables,
  projectId: string,
  { patternId }: ProjectData,
): RecordChange[] {
  if (!tables.project.has(projectId)) {
    return selectProjectRecords(tables, projectId, patternId)
      .filter(({ data }) => data !== null)
      .map(buildRecordDeletion);
  }
  const wasDeleted = (type: RecordChange['type'], id: string | null) =>
    id !== null && previousTables[type].has(id) && !tables[type].has(id);
  // Unlike a swap, these two are only ever deleted with their project.
  if (!wasDeleted('pattern', patternId) && !wasDeleted('projectNotes', projectId)) return [];
  const previousRecords = selectProjectRecords(previousTables, projectId, patternId);
  return previousRecords.filter(({ type, id }) => wasDeleted(type, id));
}

/** Call after the last page of a pull. `previousTables` are those from before the sync. */
export function reconcileRecords(database: Database, previousTables: Tables): void {
  const projectRepairs = [...previousTables.project].flatMap(([projectId, project]) =>
    buildProjectRepairs(previousTables, database.getTables(), projectId, project),
  );
  // Even without repairs, this unchecks the shopping items that the pull took off the list.
  database.write(projectRepairs);
  stopOrphanedTimer(database);
}
