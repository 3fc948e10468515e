import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import type { Layer } from '@/recognition/reading/network';

import { trainNetwork } from './trainNetwork';

const ROUNDS_PER_CHECKPOINT = 25;
/** Two digits a weight keep the JSON file small. */
const MAX_QUANTISED_WEIGHT = 99;

function quantiseLayer({ weights, biases, ...shape }: Layer) {
  const maxWeight = Math.max(...weights.map((row) => Math.max(...row.map(Math.abs))));
  const scale = maxWeight / MAX_QUANTISED_WEIGHT;
  const quantiseRow = (row: Float32Array) => Array.from(row, (value) => Math.round(value / scale));
  return { ...shape, scale, parameters: JSON.stringify([biases, ...weights].map(quantiseRow)) };
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      rounds: { type: 'string', default: '1400' },
      output: { type: 'string', default: 'src/generated/glyphNetwork.json' },
    },
  });
  const roundCount = Number(values.rounds);
  if (!Number.isInteger(roundCount) || roundCount < 1) {
    throw new Error(`--rounds is ${values.rounds}, expected a positive integer`);
  }
  for await (const { round, layers, loss } of trainNetwork(roundCount)) {
    if (round % ROUNDS_PER_CHECKPOINT !== 0 && round < roundCount) continue;
    writeFileSync(values.output, `${JSON.stringify(layers.map(quantiseLayer), null, 2)}\n`);
    console.log(`round ${round} of ${roundCount}: loss ${loss.toFixed(3)}`);
  }
}

void main();
