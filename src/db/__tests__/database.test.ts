import { range } from 'es-toolkit';

import {
  addTestStock,
  createTestDatabase,
  createTestGrid,
  createTestProject,
} from '@test/factories';
import { createFaultyStorage } from '@test/faultyStorage';
import { readNotes, writeNotes } from '@test/testDevice';

async function createStoredDatabase() {
  const storage = createFaultyStorage();
  const reopenDatabase = () => createTestDatabase({ storage });
  return { storage, database: await reopenDatabase(), reopenDatabase };
}

test('stores an action of several records in one storage write', async () => {
  const { storage, database, reopenDatabase } = await createStoredDatabase();
  storage.limitWrites(1);

  createTestProject(database, { pattern: createTestGrid(['A1']), notes: 'notes' });
  await database.flush();

  expect((await reopenDatabase()).getTables()).toEqual(database.getTables());
});

test('reports a failed storage write and keeps the change in memory', async () => {
  const { storage, database } = await createStoredDatabase();
  storage.limitWrites(0);

  writeNotes(database, 'unsaved');
  await database.flush();

  expect(database.store.getState().hasStorageError).toBe(true);
  expect(readNotes(database)).toBe('unsaved');
});

test('stores a failed write together with the next one', async () => {
  const { storage, database, reopenDatabase } = await createStoredDatabase();
  storage.limitWrites(0);
  writeNotes(database, 'unsaved');
  await database.flush();
  storage.limitWrites(Infinity);

  addTestStock(database, { A1: 1 });
  await database.flush();

  expect(database.store.getState().hasStorageError).toBe(false);
  expect(readNotes(await reopenDatabase())).toBe('unsaved');
});

test('replaces an unsent entry that writes the same records', async () => {
  const { database, reopenDatabase } = await createStoredDatabase();

  for (const notes of ['a', 'ab', 'abc']) writeNotes(database, notes);
  await database.flush();

  expect(database.store.getState().pendingWriteCount).toBe(1);
  expect(readNotes(await reopenDatabase())).toBe('abc');
});

test('does not replace an entry that was sent', async () => {
  const { database } = await createStoredDatabase();
  writeNotes(database, 'sent');
  database.takePushBatch();

  writeNotes(database, 'unsent');

  expect(database.store.getState().pendingWriteCount).toBe(2);
});

test('does not replace an entry of an earlier launch, which may have been sent', async () => {
  const { database, reopenDatabase } = await createStoredDatabase();
  writeNotes(database, 'before');
  await database.flush();
  const reopened = await reopenDatabase();
  writeNotes(reopened, 'after');
  expect(reopened.store.getState().pendingWriteCount).toBe(2);
});

test('keeps showing a queued edit when the push of the previous version is answered', async () => {
  const { database } = await createStoredDatabase();
  writeNotes(database, 'sent');
  const { records, complete } = database.takePushBatch()!;
  const [sentRecord] = records;
  writeNotes(database, 'unsent');
  await complete([{ status: 'applied', sentRecord, storedRecord: { ...sentRecord, revision: 1 } }]);
  expect(readNotes(database)).toBe('unsent');
});

test('shows a pulled version instead of a queued one with the same updatedAt', async () => {
  const [database, otherDatabase] = await Promise.all([createTestDatabase(), createTestDatabase()]);
  writeNotes(otherDatabase, 'pulled');
  const [pulledRecord] = otherDatabase.getAllRecords();
  writeNotes(database, 'queued', pulledRecord.updatedAt);
  await database.savePulledRecords([{ ...pulledRecord, revision: 1 }]);
  expect(readNotes(database)).toBe('pulled');
});

test('reopens the queue in numeric order', async () => {
  const { storage, database } = await createStoredDatabase();
  const expectedDeltas = range(1, 13);
  for (const delta of expectedDeltas) addTestStock(database, { A1: delta });
  await database.flush();
  const sortedValues = new Map([...storage.values].sort());

  const reopened = await createTestDatabase({ storage: createFaultyStorage(sortedValues) });

  expect(reopened.takePushBatch()?.records).toMatchObject(
    expectedDeltas.map((delta) => ({ data: { delta } })),
  );
});

test.each([
  { bound: '1,000 records', recordCount: 1001, notes: '' },
  { bound: '1 MB', recordCount: 20, notes: '豆'.repeat(20_000) },
])('splits a write of more than $bound', async ({ recordCount, notes }) => {
  const { database } = await createStoredDatabase();
  const ids = range(recordCount).map(() => database.createId());

  database.write(ids.map((id) => ({ type: 'projectNotes', id, data: { projectId: id, notes } })));

  expect(database.store.getState().pendingWriteCount).toBe(2);
});

test('times an edit after the version that it replaces when the clock is behind', async () => {
  const { database } = await createStoredDatabase();
  writeNotes(database, 'first', '2999-01-01T00:00:00.000Z');

  writeNotes(database, 'second');

  expect(database.getAllRecords()).toMatchObject([{ updatedAt: '2999-01-01T00:00:00.001Z' }]);
});

test('gives another account on the device neither the records nor the queue', async () => {
  const { storage, database } = await createStoredDatabase();
  writeNotes(database, 'private');
  await database.flush();

  const otherDatabase = await createTestDatabase({ storage, userId: database.createId() });

  expect(otherDatabase.getAllRecords()).toEqual([]);
  expect(otherDatabase.takePushBatch()).toBeNull();
});
