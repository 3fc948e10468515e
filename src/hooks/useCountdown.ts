import { useEffect, useEffectEvent, useState } from 'react';

const TICK_INTERVAL_MS = 100;

/**
 * Returns the seconds left of `durationSeconds`, counted from `startedAtMs`; null has not started.
 * Mount the caller again for each new countdown.
 */
export function useCountdown(
  durationSeconds: number,
  startedAtMs: number | null,
  onEnd: () => void,
): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const notifyEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (startedAtMs === null) return;
    const interval = setInterval(() => {
      const seconds = Math.max(0, durationSeconds - (Date.now() - startedAtMs) / 1000);
      setRemainingSeconds(seconds);
      if (seconds > 0) return;
      clearInterval(interval);
      notifyEnd();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [durationSeconds, startedAtMs]);

  return remainingSeconds;
}
