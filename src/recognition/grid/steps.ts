import type { Task } from '../task';

/** A computation that yields between slices of work but does not know the overall progress. */
export type Steps<Result> = Generator<void, Result, void>;

/** The number of slices after which half of the stage is reported as complete. */
const HALF_PROGRESS_SLICE_COUNT = 100;

/** Runs `steps` as the grid stage. The slice count is unknown, so progress only approaches 1. */
export function* reportProgress<Result>(steps: Steps<Result>): Task<Result> {
  for (let sliceCount = 0; ; sliceCount++) {
    yield { stage: 'grid', fraction: 1 - 0.5 ** (sliceCount / HALF_PROGRESS_SLICE_COUNT) };
    const step = steps.next();
    if (step.done) return step.value;
  }
}
