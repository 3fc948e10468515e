import { createSteps } from '@test/charts/readings';

import { computeTextProbability, decodeBestPath, encodeStates } from '../ctc';

test('sums the probabilities of all alignments of a text', () => {
  const steps = createSteps([
    { A: 0.5, _: 0.5 },
    { A: 0.5, _: 0.5 },
  ]);
  expect(computeTextProbability(steps, encodeStates('A'))).toBe(0.75);
});

test.each([
  ['A11_', 'A1'],
  ['A1_1', 'A11'],
])('the path %s spells %s', (path, expectedText) => {
  const steps = createSteps([...path].map((character) => ({ [character]: 1 })));
  expect(decodeBestPath(steps)).toBe(expectedText);
  expect(computeTextProbability(steps, encodeStates('A11'))).toBe(expectedText === 'A11' ? 1 : 0);
});
