import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { meanBy } from 'es-toolkit';

import type { Layer } from '@/recognition/reading/network';

import { listParameterRows } from './layers';
import type { RoundRequest, RoundResult } from './trainingWorker';

export const ROUND_COUNT = 900;
/** Reached after the warm-up. The learning rate then falls linearly to 0. */
const PEAK_LEARNING_RATE = 0.002;
/** One worker thread runs for each seed. */
const WORKER_SEEDS = [2, 3];
const WARM_UP_ROUND_COUNT = 6;

async function runRound(worker: Worker, request: RoundRequest): Promise<RoundResult> {
  worker.postMessage(request);
  const [result] = await once(worker, 'message');
  return result;
}

/**
 * Trains `layers` in place. In each round every worker trains a copy, and then the copies are
 * averaged. No sample is used twice, so `loss` is also a validation loss.
 */
export async function* trainNetwork(
  layers: Layer[],
): AsyncGenerator<{ round: number; loss: number }> {
  const parameterRows = listParameterRows(layers);
  const workerPath = require.resolve('./trainingWorker');
  const workers = WORKER_SEEDS.map((seed) => new Worker(workerPath, { workerData: seed }));
  try {
    for (let round = 1; round <= ROUND_COUNT; round++) {
      const schedule = Math.min(round / WARM_UP_ROUND_COUNT, 1 - (round - 1) / ROUND_COUNT);
      const request = { parameterRows, learningRate: PEAK_LEARNING_RATE * schedule };
      const results = await Promise.all(workers.map((worker) => runRound(worker, request)));
      parameterRows.forEach((parameters, row) => {
        const copies = results.map((result) => result.parameterRows[row]);
        parameters.set(parameters.map((_, index) => meanBy(copies, (copy) => copy[index])));
      });
      yield { round, loss: meanBy(results, (result) => result.loss) };
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
