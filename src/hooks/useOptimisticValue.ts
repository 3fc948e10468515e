import { useState } from 'react';

import { runAfterFrame } from './runAfterFrame';

/**
 * Lets a control show a new value one frame before `onChange` applies it. React's `useOptimistic`
 * cannot, because a write to a store renders all of its subscribers at once.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [pendingChange, setPendingChange] = useState<{ value: Value } | null>(null);

  function changeValue(nextValue: Value) {
    const change = { value: nextValue };
    setPendingChange(change);
    runAfterFrame(() => {
      onChange(nextValue);
      setPendingChange((latestChange) => (latestChange === change ? null : latestChange));
    });
  }

  return [pendingChange ? pendingChange.value : value, changeValue];
}
