import { range } from 'es-toolkit';

import { summariseClusters, WARNING_CONFIDENCE } from '../summariseClusters';

function createCluster(colourId: string | null, cellIndices: number[], confidence = 0.99) {
  return { colourId, cellIndices, confidence, alternativeColourIds: ['red', 'pink'] };
}

test('merges the clusters of one colour, the largest first', () => {
  const rows = summariseClusters([createCluster('red', [9]), createCluster('red', [4, 2])], {});
  expect(rows).toEqual([
    {
      colourId: 'red',
      count: 3,
      confidence: 0.99,
      alternativeColourIds: ['pink'],
      cellIndices: [4, 2, 9],
      legendCount: null,
    },
  ]);
});

test('orders flagged rows first and the others by count', () => {
  const clusters = [
    createCluster('red', [0]),
    createCluster('blue', [1, 2], 0.8),
    createCluster('green', [3], 0.5),
    createCluster(null, [4], 0),
  ];
  const colourIds = summariseClusters(clusters, {}).map((row) => row.colourId);
  expect(colourIds).toEqual([null, 'green', 'blue', 'red']);
});

test.each([
  [1, 0.99],
  [20, 0.4],
])('with %i doubtful cells beside 100 clear ones, confidence is %f', (count, expected) => {
  const doubtfulCluster = createCluster('red', range(100, 100 + count), 0.4);
  const [row] = summariseClusters([createCluster('red', range(100)), doubtfulCluster], {});
  expect(row.confidence).toBe(expected);
});

test('flags a count that differs from the legend', () => {
  const [row] = summariseClusters([createCluster('red', [0, 1])], { red: 3 });
  expect(row.legendCount).toBe(3);
  expect(row.confidence).toBeLessThan(WARNING_CONFIDENCE);
});

test('clears the flag of a count that the legend confirms', () => {
  const [row] = summariseClusters([createCluster('red', [0, 1], 0.5)], { red: 2 });
  expect(row.confidence).toBeGreaterThan(WARNING_CONFIDENCE);
});

test('omits a colour without cells', () => {
  expect(summariseClusters([createCluster('red', [])], {})).toEqual([]);
});
