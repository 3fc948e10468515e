import { readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Layer } from '@/recognition/reading/network';
import { decodeLayer, type StoredLayer } from '@/recognition/reading/storedLayer';
import { createRandom } from '@test/charts/random';

import { createLayers } from './layers';
import { trainNetwork, type TrainingPhase } from './trainNetwork';

const INITIALISATION_SEED = 1;
const MAIN_PHASE: TrainingPhase = {
  roundCount: 475,
  peakLearningRate: 0.002,
  decayRoundCount: 1400,
  workerSeeds: [2, 3],
};
const ANNEALING_PHASE: TrainingPhase = {
  roundCount: 180,
  peakLearningRate: 0.0008,
  decayRoundCount: 180,
  workerSeeds: [4, 5],
};
const ROUNDS_PER_REPORT = 10;
/** Two digits a weight keep the JSON file small. */
const MAX_QUANTISED_WEIGHT = 99;

function encodeLayer({ weights, biases, ...shape }: Layer): StoredLayer {
  const maxWeight = Math.max(...weights.map((row) => Math.max(...row.map(Math.abs))));
  const scale = maxWeight / MAX_QUANTISED_WEIGHT;
  const quantiseRow = (row: Float32Array) => Array.from(row, (value) => Math.round(value / scale));
  return { ...shape, scale, parameters: JSON.stringify([biases, ...weights].map(quantiseRow)) };
}

async function runPhase(layers: Layer[], phase: TrainingPhase, outputPath: string): Promise<void> {
  for await (const { round, loss } of trainNetwork(layers, phase)) {
    if (round % ROUNDS_PER_REPORT !== 0) continue;
    console.log(`round ${round} of ${phase.roundCount}: loss ${loss.toFixed(3)}`);
  }
  writeFileSync(outputPath, `${JSON.stringify(layers.map(encodeLayer), null, 2)}\n`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'src/generated/glyphNetwork.json' },
      'anneal-only': { type: 'boolean', default: false },
    },
  });
  if (!values['anneal-only']) {
    const random = createRandom(INITIALISATION_SEED);
    const layers = createLayers((fanIn) => random.nextFloat(-1, 1) * Math.sqrt(6 / fanIn));
    await runPhase(layers, MAIN_PHASE, values.output);
  }
  const storedLayers: StoredLayer[] = JSON.parse(readFileSync(values.output, 'utf8'));
  await runPhase(storedLayers.map(decodeLayer), ANNEALING_PHASE, values.output);
}

void main();
