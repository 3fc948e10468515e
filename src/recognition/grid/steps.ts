import type { Task } from '../task';

/** A computation that yields between short steps but does not know the overall progress. */
export type Steps<Result> = Generator<void, Result, void>;

export const STRIPS_PER_STEP = 32;

/** The number of steps after which half of the stage is reported as complete. */
const HALF_PROGRESS_STEP_COUNT = 100;

/** Runs `steps` as the grid stage. The step count is unknown, so progress only approaches 1. */
export function* reportProgress<Result>(steps: Steps<Result>): Task<Result> {
  for (let stepCount = 0; ; stepCount++) {
    yield { stage: 'grid', fraction: 1 - 0.5 ** (stepCount / HALF_PROGRESS_STEP_COUNT) };
    const step = steps.next();
    if (step.done) return step.value;
  }
}
