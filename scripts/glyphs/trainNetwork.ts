import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { meanBy } from 'es-toolkit';

import type { Layer } from '@/recognition/reading/network';
import { createRandom } from '@test/charts/random';

import { createLayers, listParameterRows } from './layers';
import type { RoundRequest, RoundResult } from './trainingWorker';

const INITIALISATION_SEED = 1;
const WORKER_SEEDS = [2, 3];
const PEAK_LEARNING_RATE = 0.002;
const WARM_UP_ROUND_COUNT = 6;

async function runRound(worker: Worker, request: RoundRequest): Promise<RoundResult> {
  worker.postMessage(request);
  const [result] = await once(worker, 'message');
  return result;
}

/**
 * Yields the network after each round, in which every worker trains a copy and the copies are
 * averaged. No sample is used twice, so `loss` is also a validation loss.
 */
export async function* trainNetwork(
  roundCount: number,
): AsyncGenerator<{ round: number; layers: Layer[]; loss: number }> {
  const random = createRandom(INITIALISATION_SEED);
  const layers = createLayers((fanIn) => random.nextFloat(-1, 1) * Math.sqrt(6 / fanIn));
  const parameterRows = listParameterRows(layers);
  const workerPath = require.resolve('./trainingWorker');
  const workers = WORKER_SEEDS.map((seed) => new Worker(workerPath, { workerData: seed }));
  try {
    for (let round = 1; round <= roundCount; round++) {
      const schedule = Math.min(round / WARM_UP_ROUND_COUNT, 1 - (round - 1) / roundCount);
      const request = { parameterRows, learningRate: PEAK_LEARNING_RATE * schedule };
      const results = await Promise.all(workers.map((worker) => runRound(worker, request)));
      parameterRows.forEach((parameters, row) => {
        const copies = results.map((result) => result.parameterRows[row]);
        parameters.set(parameters.map((_, index) => meanBy(copies, (copy) => copy[index])));
      });
      yield { round, layers, loss: meanBy(results, (result) => result.loss) };
    }
  } finally {
    await Promise.all(workers.map((worker) => worker.terminate()));
  }
}
