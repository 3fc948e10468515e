import { useEffect, useState } from 'react';

import type { Project } from '@/core/project';
import { formatTimerText } from '@/core/timer';

const TICK_INTERVAL_MS = 1000;

/** The project's total time as `h:mm:ss`. While the timer runs, the caller renders every second. */
export function useTimerText({
  timerSeconds,
  timerStartedAt,
}: Pick<Project, 'timerSeconds' | 'timerStartedAt'>): string {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (timerStartedAt === null) return;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timerStartedAt]);

  const runningMs = timerStartedAt === null ? 0 : Math.max(0, nowMs - Date.parse(timerStartedAt));
  return formatTimerText(timerSeconds + runningMs / 1000);
}
