import { range } from 'es-toolkit';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { createSteps } from '@test/charts/readings';

import { selectLegendCounts } from '../legendCounts';

const [COLOUR] = DEFAULT_CATALOGUE.colours;

/** The legend's only number reads as 26, but could be 25. */
function selectCount(cellCount: number): number | undefined {
  const word = {
    box: { left: 0, top: 0, right: 6, bottom: 10 },
    text: '26',
    probability: 0.95,
    steps: createSteps([{ 2: 1 }, { 6: 0.95, 5: 0.05 }]),
    codes: new Map(),
  };
  const entry = { colour: COLOUR, fill: COLOUR.lab, countCandidates: [{ count: 26, word }] };
  const cellIndices = range(cellCount);
  const cluster = { colourId: COLOUR.id, confidence: 1, alternativeColourIds: [], cellIndices };
  return selectLegendCounts([entry], [cluster])[COLOUR.id];
}

test('keeps a number that equals the count of the cells', () => {
  expect(selectCount(26)).toBe(26);
});

test('drops a number that may be a misreading of the count of the cells', () => {
  expect(selectCount(25)).toBeUndefined();
});

test('keeps a number that clearly differs from the count of the cells', () => {
  expect(selectCount(27)).toBe(26);
});
