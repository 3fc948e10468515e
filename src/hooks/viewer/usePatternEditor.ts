import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createPatternEditor, type EditOutcome, type PatternEditor } from '@/actions/patternEditor';
import { MAX_PROJECT_COLOUR_COUNT } from '@/core/limits';
import type { PatternProject } from '@/core/project';
import { hideToast, showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { useDatabase } from '../useDatabase';

/** Runs one edit and reports it. `message` is shown with an Undo button if the edit applies. */
export type RunEdit = (
  edit: (editor: PatternEditor) => EditOutcome,
  message?: string,
) => EditOutcome;

export function usePatternEditor({ id, patternId }: PatternProject) {
  const { t } = useTranslation();
  const database = useDatabase();
  const [editor] = useState(() => createPatternEditor(database, id, patternId));
  const { undoSteps, redoSteps } = useStore(editor.history);

  function confirmStep() {
    // The Undo button of an earlier toast would now undo a different step.
    hideToast();
    playHaptic('selection');
  }

  function replayStep(direction: 'undo' | 'redo') {
    if (editor[direction]() === 'applied') confirmStep();
    else showToast({ message: t('viewer.stepOverwritten'), tone: 'warning' });
  }

  const runEdit: RunEdit = (edit, message) => {
    const outcome = edit(editor);
    if (outcome === 'tooManyColours') {
      showToast({
        message: t('viewer.colourLimit', { max: MAX_PROJECT_COLOUR_COUNT }),
        tone: 'error',
      });
    } else if (outcome === 'applied') {
      if (message) showToast({ message, onUndo: () => replayStep('undo') });
      else confirmStep();
    }
    return outcome;
  };

  return { runEdit, replayStep, canUndo: undoSteps.length > 0, canRedo: redoSteps.length > 0 };
}
