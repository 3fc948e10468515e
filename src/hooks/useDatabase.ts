import { useStore } from 'zustand';

import type { Database, DatabaseState } from '@/db/database';
import type { Tables } from '@/db/tables';
import { useAccount } from '@/providers/accountContext';

/** Returns the database to pass to actions. It causes no render. */
export function useDatabase(): Database {
  return useAccount().database;
}

export function useDatabaseState<Value>(selector: (state: DatabaseState) => Value): Value {
  return useStore(useDatabase().store, selector);
}

/** `selector` must return the same value for the same tables, as those in `db/selectors` do. */
export function useTables<Value>(selector: (tables: Tables) => Value): Value {
  return useDatabaseState((state) => selector(state.tables));
}
