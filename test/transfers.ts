import { keyBy, mapValues, omit, pick, sortBy } from 'es-toolkit';

import { addCustomColour } from '@/actions/customColours';
import { swapColour } from '@/actions/swaps';
import { createCellGrid } from '@/core/pattern';
import type { Project } from '@/core/project';
import { getRecordKey } from '@/core/records';
import type { Database } from '@/db/database';

import { createTestProject, CUSTOM_COLOUR, getColourId, getProject } from './factories';
import { computeSha256 } from './fakeApi';
import { createTestDevice } from './testDevice';

/** A device of a new, empty account. */
export async function createTransferContext() {
  return { ...(await createTestDevice()), computeSha256, reportProgress: async () => {} };
}

/** Adds a project with every part that a package holds. */
export function createFullProject(database: Database, [sourceImageKey, ...photoKeys]: string[]) {
  const [a1, b2, b3] = ['A1', 'B2', 'B3'].map((code) => getColourId(code));
  const customId = addCustomColour(database, CUSTOM_COLOUR, 40);
  const sourceCorners = {
    topLeft: { x: 0.1, y: 0 },
    topRight: { x: 1, y: 0 },
    bottomRight: { x: 1, y: 0.9 },
    bottomLeft: { x: 0.1, y: 0.9 },
  };
  const grid = createCellGrid(3, 2, [a1, a1, b2, customId, null, b2]);
  const projectId = createTestProject(database, {
    title: 'Fox 狐狸 🦊',
    notes: 'Iron the back only.',
    pattern: { ...grid, sourceImageKey, sourceCorners },
    photoKeys,
  });
  swapColour(database, getProject(database, projectId), b2, b3);
  return getProject(database, projectId);
}

/** What must be equal in a project and its imported copy. */
export function getSharedValues(project: Project) {
  const { pattern, swaps } = project;
  return {
    ...pick(project, ['title', 'notes', 'photoKeys', 'manualUsage', 'plannedUsage']),
    pattern: pattern && {
      ...omit(pattern, ['palette']),
      cells: pattern.cells.map((cell) => pattern.palette[cell] ?? null),
    },
    swaps: sortBy(swaps, ['fromColourId']).map((swap) => omit(swap, ['projectId'])),
  };
}

/** Every record by its key, without the revision that each account gives it. */
export function getRecordsByKey(database: Database) {
  const records = keyBy(database.getAllRecords(), getRecordKey);
  return mapValues(records, (record) => pick(record, ['updatedAt', 'deleted', 'data']));
}
