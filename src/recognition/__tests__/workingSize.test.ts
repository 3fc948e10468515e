import { computeWorkingSize } from '../workingSize';

test('a phone screenshot keeps its size', () => {
  expect(computeWorkingSize(1290, 2796)).toEqual({ width: 1290, height: 2796 });
});

test('a 42-megapixel image shrinks to 5 megapixels at the same aspect ratio', () => {
  const { width, height } = computeWorkingSize(6000, 7000);

  expect((width * height) / 1e6).toBeCloseTo(5, 2);
  expect(width / height).toBeCloseTo(6 / 7, 3);
});

test('no side shrinks to zero', () => {
  expect(computeWorkingSize(90_000_000, 1).height).toBe(1);
});
