import { alignPoints, clampTransform, getContentPoint, getFitTransform } from '../zoomTransform';

const limits = {
  viewport: { width: 220, height: 400 },
  content: { width: 100, height: 50 },
  maxScale: 20,
  padding: 10,
  canCentreEdges: false,
};

test('fits and centres the content inside the padding', () => {
  expect(getFitTransform(limits)).toEqual({ x: 10, y: 150, scale: 2 });
});

test('keeps the content point under the focal point when the scale is clamped', () => {
  const focalPoint = { x: 60, y: 200 };

  const transform = alignPoints(limits, { x: 40, y: 25 }, focalPoint, 99);

  expect(transform.scale).toBe(20);
  expect(getContentPoint(transform, focalPoint)).toEqual({ x: 40, y: 25 });
});

test('stops a pan at the padding and centres an axis that fits', () => {
  expect(clampTransform(limits, { x: 500, y: 0, scale: 4 })).toEqual({ x: 10, y: 100, scale: 4 });
});

test('lets a corner reach the centre with canCentreEdges', () => {
  expect(clampTransform({ ...limits, canCentreEdges: true }, { x: 500, y: 500, scale: 4 })).toEqual(
    { x: 110, y: 200, scale: 4 },
  );
});
