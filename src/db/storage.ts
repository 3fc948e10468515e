/** The part of AsyncStorage that the app uses. Only a write to a single key is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** JSON values of one kind, stored under one key prefix. */
export interface Collection<Value> {
  read(name: string): Promise<Value | null>;
  readAll(): Promise<Map<string, Value>>;
  write(name: string, value: Value): Promise<void>;
  remove(name: string): Promise<void>;
}

async function findKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** The keys of one account. The user id prefix keeps one account's queue from another's. */
export interface AccountStorage {
  getCollection<Value>(collectionName: string): Collection<Value>;
  clear(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  function getCollection<Value>(collectionName: string): Collection<Value> {
    const prefix = `${userId}/${collectionName}/`;
    return {
      async read(name) {
        return JSON.parse((await storage.getItem(prefix + name)) ?? 'null') as Value | null;
      },
      async readAll() {
        const values = new Map<string, Value>();
        for (const [key, json] of await storage.multiGet(await findKeys(storage, prefix))) {
          if (json !== null) values.set(key.slice(prefix.length), JSON.parse(json) as Value);
        }
        return values;
      },
      write: (name, value) => storage.setItem(prefix + name, JSON.stringify(value)),
      remove: (name) => storage.removeItem(prefix + name),
    };
  }

  async function clear(): Promise<void> {
    const keys = await findKeys(storage, `${userId}/`);
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  return { getCollection, clear };
}
