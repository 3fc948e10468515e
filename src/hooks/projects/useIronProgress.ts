import { useState } from 'react';

import { updatePatternProgress } from '@/actions/patternProgress';
import { selectPatternProgress } from '@/db/selectors/patterns';
import { playHaptic } from '@/services/device/haptics';

import { useDatabase, useTables } from '../useDatabase';

/** The index of the advice that precedes the first zone. */
export const INTRO_INDEX = -1;

/** The position on the route: from `INTRO_INDEX` to `zoneCount`, which means that all are ironed. */
export function useIronProgress(patternId: string, zoneCount: number) {
  const database = useDatabase();
  const ironedCount = useTables((tables) => selectPatternProgress(tables, patternId).ironProgress);
  /** Null until the user acts: a guide that opens at saved progress does not count down at once. */
  const [countdown, setCountdown] = useState<{ zoneIndex: number; startedAtMs: number } | null>(
    null,
  );
  // Another device may have moved on to a different zone.
  const countdownStartedAtMs = countdown?.zoneIndex === ironedCount ? countdown.startedAtMs : null;
  const isAtIntro = ironedCount === 0 && countdownStartedAtMs === null;

  function goToZone(zoneIndex: number) {
    playHaptic('selection');
    setCountdown({ zoneIndex, startedAtMs: database.getNow().getTime() });
    const ironProgress = Math.max(0, zoneIndex);
    if (ironProgress !== ironedCount) updatePatternProgress(database, patternId, { ironProgress });
  }

  // An edit of the pattern may have left fewer zones than were ironed.
  const zoneIndex = isAtIntro ? INTRO_INDEX : Math.min(ironedCount, zoneCount);
  return { zoneIndex, countdownStartedAtMs, goToZone };
}
