import { computeHomography, invertHomography, mapCorners, type Corners } from '../homography';

const MAX_CAMERA_DISTANCE = 1000;
/** The sine of the greatest rotation about the y axis. */
const MAX_TILT = 0.5;

export type TransformOperation =
  | { translateX: number }
  | { translateY: number }
  | { scaleX: number }
  | { scaleY: number }
  | { rotate: string }
  | { rotateY: string }
  | { perspective: number };

/** Fixed notation, since a tiny angle would otherwise be written with an exponent. */
const formatAngle = (radians: number) => `${radians.toFixed(8)}rad`;

/** Singular value decomposition of [[a, b], [d, e]]: a rotation, a scale and a rotation. */
function decomposeLinearMap(a: number, b: number, d: number, e: number): TransformOperation[][] {
  const similarity = { length: Math.hypot(a + e, d - b) / 2, angle: Math.atan2(d - b, a + e) };
  const reflection = { length: Math.hypot(a - e, d + b) / 2, angle: Math.atan2(d + b, a - e) };
  return [
    [{ rotate: formatAngle((similarity.angle + reflection.angle) / 2) }],
    [
      { scaleX: similarity.length + reflection.length },
      { scaleY: similarity.length - reflection.length },
    ],
    [{ rotate: formatAngle((similarity.angle - reflection.angle) / 2) }],
  ];
}

/**
 * Returns the transforms of nested square views of side `imageSize`, outermost first. Together
 * they map `corners`, fractions of an image that fills the innermost view, to a rectangle of
 * `width` by `height` whose top left corner is the views' centre.
 *
 * One matrix would not work on Android, which keeps only a matrix's translation, rotation, scale
 * and camera distance. Each of these transforms consists of nothing else.
 */
export function computeImageTransforms(
  corners: Corners,
  imageSize: number,
  width: number,
  height: number,
): TransformOperation[][] {
  const centredCorners = mapCorners(corners, ({ x, y }) => ({
    x: (x - 0.5) * imageSize,
    y: (y - 0.5) * imageSize,
  }));
  const { a, b, c, d, e, f, g, h } = invertHomography(computeHomography(centredCorners));

  // After a rotation by -angle the divisor is 1 + gradient * x, as for a view tilted about y.
  const angle = Math.atan2(h, g);
  const gradient = Math.hypot(g, h);
  const cameraDistance = Math.min(MAX_CAMERA_DISTANCE, MAX_TILT / gradient);
  const tilt = Math.asin(gradient * cameraDistance);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  // The numerators that remain once the translation (c, f) is taken out.
  const [xx, xy] = [width * (a - c * g), width * (b - c * h)];
  const [yx, yy] = [height * (d - f * g), height * (e - f * h)];
  return [
    [{ translateX: c * width }, { translateY: f * height }],
    ...decomposeLinearMap(
      (xx * cos + xy * sin) / Math.cos(tilt),
      xy * cos - xx * sin,
      (yx * cos + yy * sin) / Math.cos(tilt),
      yy * cos - yx * sin,
    ),
    [{ perspective: cameraDistance }, { rotateY: formatAngle(tilt) }],
    [{ rotate: formatAngle(-angle) }],
  ];
}
