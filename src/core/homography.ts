export interface Point {
  x: number;
  y: number;
}

export interface Corners {
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}

/** Maps (u, v) to x = (a·u + b·v + c) / w and y = (d·u + e·v + f) / w, where w = g·u + h·v + 1. */
export type Homography = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** Returns the projective transform from the unit square to `corners`, which must be convex. */
export function computeHomography(corners: Corners): Homography {
  const { topLeft, topRight, bottomRight, bottomLeft } = corners;
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = rightEdge.x * bottomEdge.y - rightEdge.y * bottomEdge.x;
  const g = (skewX * bottomEdge.y - skewY * bottomEdge.x) / determinant;
  const h = (rightEdge.x * skewY - rightEdge.y * skewX) / determinant;
  return {
    a: topRight.x * (1 + g) - topLeft.x,
    b: bottomLeft.x * (1 + h) - topLeft.x,
    c: topLeft.x,
    d: topRight.y * (1 + g) - topLeft.y,
    e: bottomLeft.y * (1 + h) - topLeft.y,
    f: topLeft.y,
    g,
    h,
  };
}

export function invertHomography({ a, b, c, d, e, f, g, h }: Homography): Homography {
  const divisor = a * e - b * d;
  return {
    a: (e - f * h) / divisor,
    b: (c * h - b) / divisor,
    c: (b * f - c * e) / divisor,
    d: (f * g - d) / divisor,
    e: (a - c * g) / divisor,
    f: (c * d - a * f) / divisor,
    g: (d * h - e * g) / divisor,
    h: (b * g - a * h) / divisor,
  };
}

export function projectPoint({ a, b, c, d, e, f, g, h }: Homography, u: number, v: number): Point {
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}

export function createRectangleCorners(
  left: number,
  top: number,
  right: number,
  bottom: number,
): Corners {
  return {
    topLeft: { x: left, y: top },
    topRight: { x: right, y: top },
    bottomRight: { x: right, y: bottom },
    bottomLeft: { x: left, y: bottom },
  };
}

export function mapCorners(corners: Corners, transform: (point: Point) => Point): Corners {
  return {
    topLeft: transform(corners.topLeft),
    topRight: transform(corners.topRight),
    bottomRight: transform(corners.bottomRight),
    bottomLeft: transform(corners.bottomLeft),
  };
}
