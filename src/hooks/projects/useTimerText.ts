import { formatTimerText, getTotalTimerSeconds, type ProjectTimer } from '@/core/timer';

import { useCurrentTime } from '../useCurrentTime';

const TICK_INTERVAL_MS = 1000;

/** The project's total time as `h:mm:ss`. While the timer runs, the caller renders every second. */
export function useTimerText(project: ProjectTimer): string {
  const now = useCurrentTime(project.timerStartedAt === null ? null : TICK_INTERVAL_MS);
  return formatTimerText(getTotalTimerSeconds(project, now));
}
