import { debounce } from 'es-toolkit';
import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomTransform } from './zoomTransform';

/** The canvas is redrawn when it has not moved for this long. */
const SETTLE_DELAY_MS = 90;

/** Calls `onSettle`, which must be stable, once no gesture is active and `transform` is at rest. */
export function useSettleReaction(
  transform: DerivedValue<ZoomTransform>,
  isGestureActive: DerivedValue<boolean>,
  onSettle: (transform: ZoomTransform) => void,
) {
  // Null, sent when a gesture starts, supersedes a pending transform.
  const [scheduleSettle] = useState(() =>
    debounce((next: ZoomTransform | null) => next && onSettle(next), SETTLE_DELAY_MS),
  );
  useAnimatedReaction(
    () => (isGestureActive.get() ? null : transform.get()),
    (next, previous) => {
      const isSame =
        next?.x === previous?.x && next?.y === previous?.y && next?.scale === previous?.scale;
      if (!isSame) scheduleOnRN(scheduleSettle, next);
    },
  );
}
