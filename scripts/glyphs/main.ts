import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Layer } from '@/recognition/reading/network';
import type { StoredLayer } from '@/recognition/reading/storedLayer';
import { createRandom } from '@test/charts/random';

import { createLayers } from './layers';
import { ROUND_COUNT, trainNetwork } from './trainNetwork';

const INITIALISATION_SEED = 1;
const ROUNDS_PER_REPORT = 10;
/** Two digits a weight keep the JSON file small. */
const MAX_QUANTISED_WEIGHT = 99;

function encodeLayer({ weights, biases, ...shape }: Layer): StoredLayer {
  const maxWeight = Math.max(...weights.map((row) => Math.max(...row.map(Math.abs))));
  const scale = maxWeight / MAX_QUANTISED_WEIGHT;
  const quantiseRow = (row: Float32Array) => Array.from(row, (value) => Math.round(value / scale));
  return { ...shape, scale, parameters: JSON.stringify([biases, ...weights].map(quantiseRow)) };
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { output: { type: 'string', default: 'src/generated/glyphNetwork.json' } },
  });
  const random = createRandom(INITIALISATION_SEED);
  const layers = createLayers((fanIn) => random.nextFloat(-1, 1) * Math.sqrt(6 / fanIn));
  for await (const { round, loss } of trainNetwork(layers)) {
    if (round % ROUNDS_PER_REPORT !== 0) continue;
    console.log(`round ${round} of ${ROUND_COUNT}: loss ${loss.toFixed(3)}`);
  }
  writeFileSync(values.output, `${JSON.stringify(layers.map(encodeLayer), null, 2)}\n`);
}

void main();
