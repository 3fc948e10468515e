import { noop } from 'es-toolkit';
import { useCallback } from 'react';

import { useDatabase, useDatabaseState } from './useDatabase';

/** Like `useState`, for view state that this device keeps between launches. It is not synced. */
export function usePreference<Value>(
  name: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const database = useDatabase();
  const storedValue = useDatabaseState((state) => state.preferences[name] as Value | undefined);
  const setValue = useCallback(
    (value: Value) => {
      const preferences = { ...database.store.getState().preferences, [name]: value };
      // If the write fails, the value still holds until the app closes.
      database.updateMetadata({ preferences }).catch(noop);
    },
    [database, name],
  );
  return [storedValue === undefined ? defaultValue : storedValue, setValue];
}
