import { computeAxisTicks } from '../chartAxis';

test.each([
  [0, [0, 1]],
  [3, [0, 1, 2, 3]],
  [400, [0, 100, 200, 300, 400]],
  [1420, [0, 500, 1000, 1500]],
  [2001, [0, 1000, 2000, 3000]],
])('the axis for a maximum of %s is %j', (maxValue, expectedTicks) => {
  expect(computeAxisTicks(maxValue)).toEqual(expectedTicks);
});
