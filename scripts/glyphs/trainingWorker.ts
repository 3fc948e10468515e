import { parentPort, workerData } from 'node:worker_threads';

import { createRandom } from '@test/charts/random';

import { accumulateGradients } from './gradients';
import { createLayers, listParameterRows } from './layers';
import { createOptimiser } from './optimiser';
import { PIXEL_FAMILY } from './pixelTypefaces';
import { createTrainingSample } from './trainingSample';
import { loadFontFamilies } from './typefaces';

const BATCH_SIZE = 24;
const BATCHES_PER_ROUND = 50;

export interface RoundRequest {
  parameterRows: Float32Array[];
  learningRate: number;
}

export interface RoundResult {
  parameterRows: Float32Array[];
  /** Mean CTC loss of the round's samples. */
  loss: number;
}

async function serveRounds(seed: number): Promise<void> {
  const random = createRandom(seed);
  const families = [...(await loadFontFamilies()), PIXEL_FAMILY];
  const layers = createLayers();
  const gradients = createLayers();
  const parameterRows = listParameterRows(layers);
  const applyUpdate = createOptimiser(layers, gradients);

  parentPort?.on('message', (request: RoundRequest) => {
    parameterRows.forEach((parameters, row) => parameters.set(request.parameterRows[row]));
    let totalLoss = 0;
    for (let batch = 0; batch < BATCHES_PER_ROUND; batch++) {
      for (let index = 0; index < BATCH_SIZE; index++) {
        totalLoss += accumulateGradients(layers, gradients, createTrainingSample(families, random));
      }
      applyUpdate(request.learningRate);
    }
    const loss = totalLoss / (BATCHES_PER_ROUND * BATCH_SIZE);
    parentPort?.postMessage({ parameterRows, loss } satisfies RoundResult);
  });
}

void serveRounds(workerData);
