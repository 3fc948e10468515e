import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';

import type { ChartProgress } from '@/services/images/loadChart';

interface Job<Result> {
  firstStage: ChartProgress['stage'];
  run: (signal: AbortSignal, onProgress: (progress: ChartProgress) => void) => Promise<Result>;
  onSuccess: (result: Result) => void;
  onError: () => void;
}

export type RecognitionJob = ReturnType<typeof useRecognitionJob>;

/** Runs one job at a time. A job that is cancelled, replaced or unmounted calls back no more. */
export function useRecognitionJob() {
  // In a store, so that each report renders only the view that shows it and not the whole screen.
  const [progressStore] = useState(() => createStore<ChartProgress | null>(() => null));
  const setProgress = progressStore.setState;
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelJob() {
    controllerRef.current?.abort();
    setProgress(null);
  }

  function startJob<Result>({ firstStage, run, onSuccess, onError }: Job<Result>) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function finishJob(callback: () => void) {
      if (signal.aborted) return;
      setProgress(null);
      callback();
    }
    setProgress({ stage: firstStage, fraction: 0 });
    run(signal, (nextProgress) => !signal.aborted && setProgress(nextProgress)).then(
      (result) => finishJob(() => onSuccess(result)),
      () => finishJob(onError),
    );
  }

  return { progressStore, startJob, cancelJob };
}
