import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { showToast } from '@/providers/toasts';

import type { ReviewDraft } from './useRecognitionDraft';

/** Returns a function that gives cells a colour, or empties them, and offers to undo that. */
export function useCellAssignment({ assignCells, undoEdit }: ReviewDraft) {
  const { t } = useTranslation();
  return (cellIndices: readonly number[], colour: Colour | null) => {
    const count = cellIndices.length;
    const message = colour
      ? t('recognition.edit.assigned', { count, code: colour.code })
      : t('recognition.edit.emptied', { count });
    assignCells(cellIndices, colour?.id ?? null);
    showToast({ message, onUndo: undoEdit });
  };
}
