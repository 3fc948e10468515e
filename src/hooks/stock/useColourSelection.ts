import { useCallback, useState } from 'react';

import { playHaptic } from '@/services/device/haptics';

export type ColourSelection = ReturnType<typeof useColourSelection>;

export function useColourSelection(getInitialIds: () => string[]) {
  const [initialIds] = useState<ReadonlySet<string>>(() => new Set(getInitialIds()));
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const toggleColour = useCallback((colourId: string) => {
    playHaptic('selection');
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(colourId)) ids.add(colourId);
      return ids;
    });
  }, []);

  /** Of `scopeIds`, leaves only `colourIds` selected. */
  function replaceSelection(scopeIds: readonly string[], colourIds: readonly string[]) {
    const ids = new Set(selectedIds);
    for (const id of scopeIds) ids.delete(id);
    for (const id of colourIds) ids.add(id);
    setSelectedIds(ids);
  }

  const isChanged = selectedIds !== initialIds && selectedIds.size > 0;
  return { selectedIds, isChanged, toggleColour, replaceSelection };
}
