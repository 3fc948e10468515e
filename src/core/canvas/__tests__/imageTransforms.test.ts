import { createRectangleCorners, mapCorners, type Point } from '../../homography';
import { computeImageTransforms, type TransformOperation } from '../imageTransforms';

const IMAGE_SIZE = 1000;

function applyOperation({ x, y, z }: Point & { z: number }, operation: TransformOperation) {
  if ('translateX' in operation) return { x: x + operation.translateX, y, z };
  if ('translateY' in operation) return { x, y: y + operation.translateY, z };
  if ('scaleX' in operation) return { x: x * operation.scaleX, y, z };
  if ('scaleY' in operation) return { x, y: y * operation.scaleY, z };
  if ('perspective' in operation) {
    const divisor = 1 - z / operation.perspective;
    return { x: x / divisor, y: y / divisor, z };
  }
  const angle = parseFloat('rotate' in operation ? operation.rotate : operation.rotateY);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return 'rotate' in operation
    ? { x: x * cos - y * sin, y: x * sin + y * cos, z }
    : { x: x * cos, y, z: -x * sin };
}

/** Each view flattens its result into its parent's plane. */
function applyView(point: Point, transform: TransformOperation[]): Point {
  const { x, y } = transform.reduceRight(applyOperation, { ...point, z: 0 });
  return { x, y };
}

const rectangle = createRectangleCorners(0.1, 0.2, 0.8, 0.7);

test.each([
  ['a rectangle', rectangle],
  ['a parallelogram', mapCorners(rectangle, ({ x, y }) => ({ x: x + y / 5, y }))],
  ['a quarter turn', mapCorners(rectangle, ({ x, y }) => ({ x: 1 - y, y: x }))],
  [
    'a view in perspective',
    { ...rectangle, topLeft: { x: 0.3, y: 0.1 }, topRight: { x: 0.7, y: 0.25 } },
  ],
])('maps the corners of %s to the corners of the grid', (_, corners) => {
  const transforms = computeImageTransforms(corners, IMAGE_SIZE, 600, 400);

  const mappedCorners = mapCorners(corners, ({ x, y }) =>
    transforms.reduceRight(applyView, { x: (x - 0.5) * IMAGE_SIZE, y: (y - 0.5) * IMAGE_SIZE }),
  );

  expect(mappedCorners).toEqual(
    mapCorners(createRectangleCorners(0, 0, 600, 400), ({ x, y }) => ({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    })),
  );
});
