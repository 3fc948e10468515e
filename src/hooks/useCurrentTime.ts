import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

/** The time, updated when the screen gains focus and every `intervalMs` after. Null freezes it. */
export function useCurrentTime(intervalMs: number | null): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      if (intervalMs === null) return;
      const updateTime = () => setNow(new Date());
      updateTime();
      const interval = setInterval(updateTime, intervalMs);
      return () => clearInterval(interval);
    }, [intervalMs]),
  );
  return now;
}
