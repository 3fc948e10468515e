import { delay } from 'es-toolkit';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/ServicesProvider';
import { computeSha256 } from '@/services/device/crypto';
import { ArchiveError, type ArchiveProblem } from '@/services/sharing/archiveError';
import type { TransferContext } from '@/services/sharing/transfer';

const RENDER_INTERVAL_MS = 80;

export interface TransferState {
  /** From 0 to 1; null while nothing runs. */
  progress: number | null;
  problem: ArchiveProblem | 'failed' | null;
}

type Operation = (context: TransferContext) => Promise<unknown>;

const IDLE_STATE: TransferState = { progress: null, problem: null };

function createProgressReporter(signal: AbortSignal, onProgress: (fraction: number) => void) {
  let lastRenderTime = Date.now();
  return async (fraction: number) => {
    if (Date.now() - lastRenderTime >= RENDER_INTERVAL_MS) {
      onProgress(fraction);
      await delay(0);
      lastRenderTime = Date.now();
    }
    if (signal.aborted) throw new Error('the transfer was cancelled');
  };
}

/** Runs one file operation at a time. Starting another, or leaving the screen, cancels it. */
export function useTransfer() {
  const { database, media } = useAccount();
  const { files } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTransfer = useCallback(
    async (operation: Operation) => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      function publishState(values: Partial<TransferState>): void {
        if (!signal.aborted) setState({ ...IDLE_STATE, ...values });
      }
      const reportProgress = createProgressReporter(signal, (progress) =>
        publishState({ progress }),
      );
      publishState({ progress: 0 });
      try {
        await operation({ database, media, files, computeSha256, reportProgress });
        publishState(IDLE_STATE);
      } catch (error) {
        publishState({ problem: error instanceof ArchiveError ? error.problem : 'failed' });
      }
    },
    [database, media, files],
  );

  function cancelTransfer(): void {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { state, runTransfer, cancelTransfer };
}
