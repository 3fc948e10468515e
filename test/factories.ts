import { randomUUID } from 'node:crypto';

import { createProject, type NewProject } from '@/actions/projects';
import { buildStockChanges } from '@/actions/stockChanges';
import { createCellGrid } from '@/core/pattern';
import type { ColourData } from '@/core/records';
import { openDatabase, type Database } from '@/db/database';
import { selectProject } from '@/db/selectors/projects';
import { createAccountStorage } from '@/db/storage';

import { createMemoryStorage } from '../dev/memoryStorage';
import { getColourId } from '../dev/sampleData/drawing';

export { createMemoryStorage, getColourId };

export const TEST_USER_ID = '00000000-0000-4000-8000-000000000001';

export const CUSTOM_COLOUR: ColourData = {
  brand: 'Studio',
  code: 'X1',
  name: 'Moonlight 月光',
  hex: '#C8E6FF',
  surfaceFinish: 'glow',
  beadSizeMm: 2.6,
  hidden: false,
};

export function createTestDatabase({
  storage = createMemoryStorage(),
  userId = TEST_USER_ID,
  getNow = () => new Date(),
} = {}) {
  return openDatabase({
    storage: createAccountStorage(storage, userId),
    createId: randomUUID,
    getNow,
  });
}

/** Converts counts by MARD code to counts by colour id. */
export function createTestUsage(countsByCode: Record<string, number>) {
  return Object.fromEntries(
    Object.entries(countsByCode).map(([code, count]) => [getColourId(code), count]),
  );
}

/** Each string is a row of MARD codes separated by spaces; `.` is an empty cell. */
export function createTestGrid(rowTexts: string[]) {
  const codes = rowTexts.flatMap((rowText) => rowText.trim().split(/\s+/));
  const colourIds = codes.map((code) => (code === '.' ? null : getColourId(code)));
  return createCellGrid(codes.length / rowTexts.length, rowTexts.length, colourIds);
}

export function addTestStock(database: Database, deltasByCode: Record<string, number>) {
  database.write(buildStockChanges(database, createTestUsage(deltasByCode), 'manual'));
}

export function createTestProject(database: Database, project: Partial<NewProject> = {}) {
  return createProject(database, { title: 'Test project', ...project });
}

export function getProject(database: Database, projectId: string) {
  const project = selectProject(database.getTables(), projectId);
  if (!project) throw new Error(`no project has the id ${projectId}`);
  return project;
}
