import { createMemoryStorage } from '../dev/memoryStorage';

/** Memory storage whose writes can be made to fail. Reopening it after a failure models a kill. */
export function createFaultyStorage(values = new Map<string, string>()) {
  const storage = createMemoryStorage(values);
  let remainingWriteCount = Infinity;

  async function runWrite(write: () => Promise<void>) {
    remainingWriteCount--;
    if (remainingWriteCount < 0) throw new Error('simulated storage failure');
    await write();
  }

  return {
    ...storage,
    values,
    setItem: (key: string, value: string) => runWrite(() => storage.setItem(key, value)),
    removeItem: (key: string) => runWrite(() => storage.removeItem(key)),
    /** The next `writeCount` writes succeed and all later ones fail. */
    limitWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
    hasFailed: () => remainingWriteCount < 0,
  };
}
