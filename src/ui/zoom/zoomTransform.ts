import type { Point } from '@/core/homography';

export interface Size {
  width: number;
  height: number;
}

/** A content point p is drawn at `p * scale + (x, y)` in the viewport. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomLimits {
  viewport: Size;
  content: Size;
  maxScale: number;
  /** Free space around the content when all of it is shown. */
  padding: number;
  /** Lets any content point reach the viewport's centre. Otherwise a pan stops at `padding`. */
  canCentreEdges: boolean;
}

/** A worklet cannot call es-toolkit's `clamp`. */
function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function getFitScale({ viewport, content, padding, maxScale }: ZoomLimits): number {
  'worklet';
  return Math.min(
    Math.max(1, viewport.width - 2 * padding) / content.width,
    Math.max(1, viewport.height - 2 * padding) / content.height,
    maxScale,
  );
}

export function getOffsetRange(
  limits: ZoomLimits,
  dimension: keyof Size,
  scale: number,
): [min: number, max: number] {
  'worklet';
  const viewportLength = limits.viewport[dimension];
  const freeLength = viewportLength - limits.content[dimension] * scale;
  const maxOffset = limits.canCentreEdges
    ? viewportLength / 2
    : Math.max(limits.padding, freeLength / 2);
  return [freeLength - maxOffset, maxOffset];
}

export function getContentPoint({ x, y, scale }: ZoomTransform, viewportPoint: Point): Point {
  'worklet';
  return { x: (viewportPoint.x - x) / scale, y: (viewportPoint.y - y) / scale };
}

export function getCentre({ width, height }: Size): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

export function clampTransform(limits: ZoomLimits, transform: ZoomTransform): ZoomTransform {
  'worklet';
  const scale = clampNumber(transform.scale, getFitScale(limits), limits.maxScale);
  const rangeX = getOffsetRange(limits, 'width', scale);
  const rangeY = getOffsetRange(limits, 'height', scale);
  return {
    x: clampNumber(transform.x, rangeX[0], rangeX[1]),
    y: clampNumber(transform.y, rangeY[0], rangeY[1]),
    scale,
  };
}

/** Returns the transform within `limits` that draws `contentPoint` nearest to `viewportPoint`. */
export function alignPoints(
  limits: ZoomLimits,
  contentPoint: Point,
  viewportPoint: Point,
  requestedScale: number,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(requestedScale, getFitScale(limits), limits.maxScale);
  return clampTransform(limits, {
    x: viewportPoint.x - contentPoint.x * scale,
    y: viewportPoint.y - contentPoint.y * scale,
    scale,
  });
}

export function getFitTransform(limits: ZoomLimits): ZoomTransform {
  'worklet';
  return alignPoints(limits, getCentre(limits.content), getCentre(limits.viewport), 0);
}
