import type { StoredRecord } from '@/core/records';
import { createFaultyStorage } from '@test/faultyStorage';

import { loadReceivedRecords } from '../receivedRecords';
import { createAccountStorage } from '../storage';

/** The notes are long enough for each revision to get a segment of its own. */
function createRevision(revision: number): StoredRecord {
  const data = { projectId: 'id', notes: 'x'.repeat(3000) };
  const updatedAt = new Date(revision).toISOString();
  return { type: 'projectNotes', id: 'id', updatedAt, deleted: false, data, revision };
}

async function storeRevision(revision: number) {
  const storage = createFaultyStorage();
  const loadRecords = () => loadReceivedRecords(createAccountStorage(storage, 'user'));
  const received = await loadRecords();
  await received.save([createRevision(revision)]);
  return { storage, received, loadRecords };
}

test('ignores a revision that arrives after a greater one', async () => {
  const { received, loadRecords } = await storeRevision(2);

  await received.save([createRevision(1)]);

  expect((await loadRecords()).getAll()).toEqual([createRevision(2)]);
});

test('keeps the old revision when the new one cannot be stored', async () => {
  const { storage, received, loadRecords } = await storeRevision(1);
  storage.limitWrites(0);

  await expect(received.save([createRevision(2)])).rejects.toThrow();

  expect(received.getAll()).toEqual([createRevision(1)]);
  expect((await loadRecords()).getAll()).toEqual([createRevision(1)]);
});

test('removes an outdated segment that a kill left behind', async () => {
  const { storage, received, loadRecords } = await storeRevision(1);
  storage.limitWrites(1);
  await expect(received.save([createRevision(2)])).rejects.toThrow();
  storage.limitWrites(Infinity);

  await (await loadRecords()).save([]);

  expect([...storage.values.keys()]).toEqual(['user/records/single-2']);
});
