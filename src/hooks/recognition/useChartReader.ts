import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { hideToast, showToast } from '@/providers/toasts';
import { refineGrid } from '@/recognition/grid/snapGrid';
import { recognizeCells } from '@/recognition/recognizeCells';
import type { Review } from '@/recognition/review';
import { runTask, type Task } from '@/recognition/task';
import { playHaptic } from '@/services/device/haptics';
import type { Chart } from '@/services/images/loadChart';

import type { GridEditor } from './useGridEditor';
import { useRecognitionDraft } from './useRecognitionDraft';
import { useRecognitionGuard } from './useRecognitionGuard';
import { useRecognitionJob } from './useRecognitionJob';

/** `readChart` recognises the cells of the editor's grid and opens the review. */
export function useChartReader({ pixels }: Chart, editor: GridEditor) {
  const { t } = useTranslation();
  const { catalogue, startReview } = useRecognitionDraft();
  const runWithinLimits = useRecognitionGuard();
  const job = useRecognitionJob();

  function* recognizeChart(): Task<Review> {
    const isSnapped = editor.status === 'detected';
    const grid = isSnapped ? editor.grid : yield* refineGrid(pixels, editor.grid);
    return { ...(yield* recognizeCells(pixels, grid, catalogue)), grid };
  }

  function startReading() {
    job.startJob({
      firstStage: 'grid',
      run: (signal, onProgress) => runTask(recognizeChart(), signal, onProgress),
      onSuccess(review) {
        // A toast of an earlier review would offer to undo an edit of this one.
        hideToast();
        playHaptic('success');
        startReview(review);
        router.push('/recognition/review');
      },
      onError: () => showToast({ tone: 'error', message: t('recognition.grid.readFailed') }),
    });
  }

  return { job, readChart: () => runWithinLimits(startReading) };
}
