export type RecognitionStage = 'grid' | 'sampling' | 'clustering' | 'reading';

export interface Progress {
  stage: RecognitionStage;
  /** Completed share of the stage, from 0 to 1. */
  fraction: number;
}

/** A long computation that yields often, so that its caller can render or cancel between steps. */
export type Task<Result> = Generator<Progress, Result, void>;

const TIME_SLICE_MS = 40;

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** Reports the progress of `task` as the part of `stage` from `start` to `end`. */
export function* mapProgress<Result>(
  task: Task<Result>,
  stage: RecognitionStage,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  for (; !step.done; step = task.next()) {
    yield { stage, fraction: start * (1 - step.value.fraction) + end * step.value.fraction };
  }
  return step.value;
}

export class TaskCancelledError extends Error {}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TaskCancelledError('signal was aborted');
}

/** Runs `task` in time slices. Rejects with `TaskCancelledError` once `signal` is aborted. */
export async function runTask<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (progress: Progress) => void,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfCancelled(signal);
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) return step.value;
    onProgress(step.value);
  }
}
