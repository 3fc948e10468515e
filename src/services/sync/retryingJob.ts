import { getRetryAfterMs } from '../api/errors';

const INITIAL_RETRY_DELAY_MS = 1000;
/** Below the poll interval, so that a write reaches other devices within a minute of reconnecting. */
const MAX_RETRY_DELAY_MS = 30_000;
/** Keeps a mistaken `Retry-After` header from stopping sync until the next launch. */
const MAX_RETRY_AFTER_MS = 3_600_000;

interface RetryingJob {
  /** Runs the task now, or after the current run. It cuts a backoff short, but not a `Retry-After`. */
  runNow(): void;
  /** Runs the task after `delayMs`, unless a run or a retry is already scheduled. */
  schedule(delayMs: number): void;
  stop(): void;
}

/** Exponential backoff. The jitter keeps devices from returning to a recovering server together. */
export function computeRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + jitter / 2);
}

/** Runs `task` one call at a time, and again with backoff for as long as it rejects. */
export function createRetryingJob(task: () => Promise<void>): RetryingJob {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRerunRequested = false;
  let isRateLimited = false;
  let isStopped = false;

  function cancelTimeout(): void {
    clearTimeout(timeout);
    timeout = undefined;
  }

  function handleTimeout(): void {
    isRateLimited = false;
    runNow();
  }

  function schedule(delayMs: number): void {
    if (!isStopped) timeout ??= setTimeout(handleTimeout, delayMs);
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    isRerunRequested = false;
    try {
      await task();
      failureCount = 0;
      if (isRerunRequested) schedule(0);
    } catch (error) {
      failureCount++;
      const retryAfterMs = Math.min(getRetryAfterMs(error), MAX_RETRY_AFTER_MS);
      isRateLimited = retryAfterMs > 0;
      cancelTimeout();
      schedule(Math.max(retryAfterMs, computeRetryDelayMs(failureCount, Math.random())));
    } finally {
      isRunning = false;
    }
  }

  function runNow(): void {
    if (isRateLimited) return;
    cancelTimeout();
    if (isRunning) isRerunRequested = true;
    else if (!isStopped) void runTask();
  }

  function stop(): void {
    isStopped = true;
    cancelTimeout();
  }

  return { runNow, schedule, stop };
}
