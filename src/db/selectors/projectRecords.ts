import type { RecordChange, Tables } from '../tables';

/** Returns the records that are deleted with a project. `data` is null for one that is absent. */
export function selectProjectRecords(
  tables: Tables,
  projectId: string,
  patternId: string | null,
): RecordChange[] {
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
    ids.map((id) => ({ type, id, data: tables[type].get(id) ?? null }) as RecordChange),
  );
}
