import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { confirmDiscard } from '@/providers/confirmations';

/**
 * Asks before a screen with unsaved input closes, whether by button, gesture or Android's back.
 * Call the returned function after saving, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const [isReleased, setIsReleased] = useState(false);

  const disablePrevention = usePreventRemove(hasUnsavedInput && !isReleased, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setIsReleased(true);
    repeat();
  });

  return () => {
    setIsReleased(true);
    disablePrevention();
  };
}
