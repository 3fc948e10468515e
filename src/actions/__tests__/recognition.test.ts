import { createTestDatabase, createTestGrid } from '@test/factories';

import { confirmRecognition, getRecognitionUsage } from '../recognition';

const PROJECT = { title: 'Fox', pattern: createTestGrid(['A1 B2']) };

test('writes the project, its pattern and the usage as one queue entry', async () => {
  const database = await createTestDatabase();

  confirmRecognition(database, PROJECT);
  await database.flush();

  const types = database.getAllRecords().map((record) => record.type);
  expect(types.sort()).toEqual(['pattern', 'project', 'recognitionUsage']);
  expect(database.store.getState().pendingWriteCount).toBe(1);
});

test('counts the recognitions of one local date', async () => {
  const database = await createTestDatabase({ getNow: () => new Date(2026, 2, 1, 23, 59) });

  confirmRecognition(database, PROJECT);
  confirmRecognition(database, PROJECT);

  expect(getRecognitionUsage(database)).toEqual({ localDate: '2026-03-01', count: 2 });
});

test('restarts the count at local midnight', async () => {
  let now = new Date(2026, 2, 1, 23, 59);
  const database = await createTestDatabase({ getNow: () => now });
  confirmRecognition(database, PROJECT);

  now = new Date(2026, 2, 2, 0, 1);

  expect(getRecognitionUsage(database).count).toBe(0);
});
