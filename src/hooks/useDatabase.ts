import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Database, DatabaseState } from '@/db/database';
import type { Tables } from '@/db/tables';
import { useAccount } from '@/providers/accountContext';

import { runAfterFrame } from './runAfterFrame';

/** Returns the database to pass to actions. It causes no render. */
export function useDatabase(): Database {
  return useAccount().database;
}

export function useDatabaseState<Value>(selector: (state: DatabaseState) => Value): Value {
  return useStore(useDatabase().store, selector);
}

/**
 * `selector` must return the same value for the same tables, as those in `db/selectors` do.
 * A covered screen is not rendered for each write; it catches up when it regains focus.
 */
export function useTables<Value>(selector: (tables: Tables) => Value): Value {
  const { store, getTables } = useDatabase();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromStore = store.subscribe((state, previousState) => {
        if (state.tables !== previousState.tables && navigation.isFocused()) onChange();
      });
      // The screen is revealed first, so that going back starts at once.
      const unsubscribeFromFocus = navigation.addListener('focus', () => runAfterFrame(onChange));
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(getTables()));
}
