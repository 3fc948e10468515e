import { createMemoryStorage } from '@test/factories';

import { migrateStore, UnsupportedStoreVersionError } from '../migrations';
import { createAccountStorage } from '../storage';

const createStorage = () => createAccountStorage(createMemoryStorage(), 'user');

test('runs no migration on a new store', async () => {
  const migration = jest.fn();

  await migrateStore(createStorage(), [migration]);

  expect(migration).not.toHaveBeenCalled();
});

test('resumes at the migration that failed', async () => {
  const storage = createStorage();
  await migrateStore(storage, []);
  const migrations = [jest.fn(), jest.fn().mockRejectedValueOnce(new Error('killed'))];
  await expect(migrateStore(storage, migrations)).rejects.toThrow('killed');

  await migrateStore(storage, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([1, 2]);
});

test('refuses a store of a newer format version', async () => {
  const storage = createStorage();
  await migrateStore(storage, [jest.fn()]);

  await expect(migrateStore(storage, [])).rejects.toThrow(UnsupportedStoreVersionError);
});
