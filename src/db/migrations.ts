import type { AccountStorage } from './storage';

/** Must be safe to repeat, since the app can be killed before the new version is stored. */
type Migration = (storage: AccountStorage) => Promise<void>;

/** The migration at index 0 upgrades format version 1 to 2, and so on. */
const MIGRATIONS: readonly Migration[] = [];

export class UnsupportedStoreVersionError extends Error {}

export async function migrateStore(
  storage: AccountStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const format = storage.getCollection<number>('format');
  const currentVersion = migrations.length + 1;
  const storedVersion = await format.read('version');
  if (storedVersion === null) return format.write('version', currentVersion);
  if (storedVersion > currentVersion) {
    throw new UnsupportedStoreVersionError(
      `store format version is ${storedVersion}, expected at most ${currentVersion}`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version++) {
    await migrations[version - 1](storage);
    await format.write('version', version + 1);
  }
}
