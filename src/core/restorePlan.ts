import { getRecordKey, type SyncRecord } from './records';

interface DeletedProject {
  id: string;
  title: string;
  /** The exported records that would bring the project back. */
  records: SyncRecord[];
}

interface RestorePlan {
  /** Absent from the account, or newer than its version. */
  newerRecords: SyncRecord[];
  /** In the export, but deleted in the account. */
  deletedProjects: DeletedProject[];
}

/** Returns the id of the project or pattern with which `record` is deleted, if any. */
function getParentId(record: SyncRecord | undefined): string | undefined {
  switch (record?.type) {
    case 'project':
    case 'projectNotes':
    case 'pattern':
    case 'patternProgress':
      return record.id;
    case 'swap':
      return record.data?.projectId;
    case 'placedRow':
      return record.data?.patternId;
    default:
      return undefined;
  }
}

/** Returns the projects of `records` that `otherRecords` has deleted, by project and pattern id. */
function findProjectsDeletedIn(
  records: readonly SyncRecord[],
  otherRecords: readonly SyncRecord[],
) {
  const deletedIds = new Set(
    otherRecords.filter(({ type, deleted }) => type === 'project' && deleted).map(({ id }) => id),
  );
  const projects = new Map<string | undefined, DeletedProject>();
  for (const { type, id, data } of records) {
    if (type !== 'project' || !data || !deletedIds.has(id)) continue;
    const project = { id, title: data.title, records: [] };
    projects.set(id, project).set(data.patternId ?? id, project);
  }
  return projects;
}

/**
 * The newer version of each record wins, as in sync. A project that only one side has deleted is
 * exempt, with all its parts: merging those one by one could leave it without its pattern.
 */
export function planRestore(
  accountRecords: readonly SyncRecord[],
  exportedRecords: readonly SyncRecord[],
): RestorePlan {
  const accountVersions = new Map(accountRecords.map((record) => [getRecordKey(record), record]));
  const deletedInAccount = findProjectsDeletedIn(exportedRecords, accountRecords);
  const deletedInExport = findProjectsDeletedIn(accountRecords, exportedRecords);
  const newerRecords: SyncRecord[] = [];
  for (const record of exportedRecords) {
    const accountVersion = accountVersions.get(getRecordKey(record));
    if (deletedInExport.has(getParentId(accountVersion))) continue;
    const deletedProject = deletedInAccount.get(getParentId(record));
    if (deletedProject) deletedProject.records.push(record);
    else if (record.updatedAt > (accountVersion?.updatedAt ?? '')) newerRecords.push(record);
  }
  return { newerRecords, deletedProjects: [...new Set(deletedInAccount.values())] };
}
