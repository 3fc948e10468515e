/**
 * The part of AsyncStorage that the app uses. Writes take effect in call order, and only a write
 * to a single key is atomic.
 */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** JSON values of one kind, stored under one key prefix. */
interface Collection<Value> {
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
  /** Makes every later write to a collection fail. `clear` still works. */
  close(): void;
  clear(): Promise<void>;
}

export function createAccountStorage(storage: KeyValueStorage, userId: string): AccountStorage {
  let isClosed = false;

  async function writeKey(key: string, json: string | null): Promise<void> {
    if (isClosed) throw new Error(`cannot write ${key}: the account's storage is closed`);
    await (json === null ? storage.removeItem(key) : storage.setItem(key, json));
  }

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
      write: (name, value) => writeKey(prefix + name, JSON.stringify(value)),
      remove: (name) => writeKey(prefix + name, null),
    };
  }

  async function clear(): Promise<void> {
    const keys = await findKeys(storage, `${userId}/`);
    await Promise.all(keys.map((key) => storage.removeItem(key)));
  }

  function close(): void {
    isClosed = true;
  }

  return { getCollection, close, clear };
}
