import { range } from 'es-toolkit';

import { MAX_PHOTO_COUNT } from '@/core/limits';
import { derivePlacedRowId } from '@/core/recordIds';
import type { Database } from '@/db/database';
import { EMPTY_TABLES } from '@/db/tables';
import { createTestGrid, createTestProject, createTestUsage, getColourId } from '@test/factories';
import { createClockedDevice } from '@test/clockedDevice';

import { updatePatternProgress } from '../patternProgress';
import { deleteProject, duplicateProject } from '../projectLifecycle';
import { addProjectPhoto, removeProjectPhoto, saveProjectNotes, updateProject } from '../projects';
import { correctTimer } from '../timer';

function createStartedProject(database: Database) {
  const projectId = createTestProject(database, {
    pattern: createTestGrid(['A1 A1', 'B2 .']),
    notes: 'A gift',
    photoKeys: ['first', 'second'],
    swaps: [{ fromColourId: getColourId('B2'), toColourId: getColourId('B3'), deltaE: 5 }],
  });
  const patternId = database.getTables().project.get(projectId)!.patternId!;
  updatePatternProgress(database, patternId, { currentCell: 1 });
  const data = { patternId, row: 0, placedCols: [0] };
  database.write([{ type: 'placedRow', id: derivePlacedRowId(patternId, 0), data }]);
  return projectId;
}

test('deleting a project removes all of its records and no others', async () => {
  const { database } = await createClockedDevice();
  createStartedProject(database);
  const expectedTables = database.getTables();

  deleteProject(database, createStartedProject(database));

  expect(database.getTables()).toEqual(expectedTables);
});

test('notes that are saved after the deletion are dropped', async () => {
  const { database } = await createClockedDevice();
  const projectId = createStartedProject(database);
  deleteProject(database, projectId);

  saveProjectNotes(database, projectId, 'Typed late');

  expect(database.getTables()).toEqual(EMPTY_TABLES);
});

test('a copy has the design without the progress, and outlives the original', async () => {
  const { database, getProject } = await createClockedDevice();
  const projectId = createStartedProject(database);
  correctTimer(database, projectId, 600);

  const copyId = duplicateProject(database, getProject(projectId), 'Copy');
  deleteProject(database, projectId);

  expect(getProject(copyId)).toEqual(
    expect.objectContaining({
      status: 'inProgress',
      notes: 'A gift',
      plannedUsage: createTestUsage({ A1: 2, B3: 1 }),
      placedUsage: {},
      photoKeys: [],
      timerSeconds: 0,
    }),
  );
});

test('undoing the removal of a photo restores its index and keeps a later rename', async () => {
  const { database, getProject } = await createClockedDevice();
  const projectId = createStartedProject(database);
  const undo = removeProjectPhoto(database, projectId, 'first');
  updateProject(database, projectId, { title: 'Renamed' });

  undo();

  expect(getProject(projectId)).toMatchObject({ title: 'Renamed', photoKeys: ['first', 'second'] });
});

test.each([
  ['0', 'duplicate'],
  ['new', 'limitReached'],
])('adding the photo %s to a full project reports %s', async (photoKey, expectedOutcome) => {
  const { database, getProject } = await createClockedDevice();
  const projectId = createTestProject(database, { photoKeys: range(MAX_PHOTO_COUNT).map(String) });

  expect(addProjectPhoto(database, projectId, photoKey)).toBe(expectedOutcome);
  expect(getProject(projectId).photoKeys).toHaveLength(MAX_PHOTO_COUNT);
});
