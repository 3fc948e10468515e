import { createStore, del, get, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/db/storage';

/** Uses IndexedDB, because AsyncStorage's web build is limited to localStorage's 5 MB. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('pegwise-storage', 'values');
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async multiGet(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
  };
}
