import { usePreference } from '../usePreference';

const MAX_PATTERN_COUNT = 30;

/** `usePreference` for one pattern. Only the values of the latest patterns are kept. */
export function usePatternPreference<Value>(
  name: string,
  patternId: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const [entries, setEntries] = usePreference<{ patternId: string; value: Value }[]>(name, []);
  function setValue(value: Value) {
    const otherEntries = entries.filter((entry) => entry.patternId !== patternId);
    setEntries([{ patternId, value }, ...otherEntries].slice(0, MAX_PATTERN_COUNT));
  }
  return [entries.find((entry) => entry.patternId === patternId)?.value ?? defaultValue, setValue];
}

/** Whether the user places this pattern's beads mirrored. */
export function useMirrorPreference(patternId: string) {
  return usePatternPreference('viewerMirror', patternId, false);
}
