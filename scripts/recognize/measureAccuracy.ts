// Recognises generated charts with codes and prints the figures of docs/recognition.md.

import { parseArgs } from 'node:util';
import { mapValues, meanBy, omitBy, range, sumBy } from 'es-toolkit';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import type { ChartOptions } from '@test/charts/chartOptions';
import { generateChart } from '@test/charts/generateChart';

import { parseBrand } from './parseBrand';
import { recognizeFile } from './recognizeFile';
import { scoreChart } from './scoreChart';

const DISC_SEED_INTERVAL = 7;
const EMPTY_RESULT = { cols: 0, rows: 0, cells: [], colours: [] };

async function scoreSeed(seed: number, overrides: Partial<ChartOptions>) {
  const { encoded, labels, options } = await generateChart(seed, {
    showCodes: true,
    beadShape: seed % DISC_SEED_INTERVAL === 0 ? 'disc' : 'square',
    ...overrides,
  });
  const result = await recognizeFile(encoded, options.catalogue).catch((error: Error) => {
    console.error(`seed ${seed}: ${error.message}`);
    return EMPTY_RESULT;
  });
  return { isRuled: options.lines !== null, ...scoreChart(result, labels) };
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      count: { type: 'string', default: '40' },
      brand: { type: 'string', default: DEFAULT_CATALOGUE.brand },
      options: { type: 'string', default: '{}' },
    },
  });
  const overrides = { catalogue: parseBrand(values.brand), ...JSON.parse(values.options) };
  const scores = [];
  for (const offset of range(Number(values.count))) {
    scores.push(await scoreSeed(Number(values.seed) + offset, overrides));
  }
  const ruledScores = scores.filter((score) => score.isRuled);
  const exactCount = ruledScores.filter((score) => score.isGridExact).length;
  const shares = {
    countsAgree: meanBy(scores, (score) => score.countAgreement),
    cellsRight: meanBy(ruledScores, (score) => score.cellAccuracy),
    wrongUnflagged: meanBy(scores, (score) => score.unflaggedError),
    rowsFlagged:
      sumBy(scores, (score) => score.flaggedRowCount) / sumBy(scores, (score) => score.rowCount),
  };
  console.log({
    gridExact: `${exactCount} of ${ruledScores.length}`,
    ...mapValues(omitBy(shares, Number.isNaN), (share = 0) => `${(100 * share).toFixed(2)}%`),
  });
}

void main();
