import { range } from 'es-toolkit';

import { convertRgbToLab, type Lab } from '@/core/colourSpace';
import type { Point } from '@/core/homography';

import type { RgbaImage } from '../types';
import type { Frame } from './cellFrames';
import { computeLuma } from './luma';

export interface Fill {
  lab: Lab;
  luma: number;
}

const MIN_OPAQUE_ALPHA = 96;
/** The fill is the mean of this share of the samples, those closest together in luma. */
const MODE_SHARE = 0.4;
const MIN_PAGE_LIGHTNESS = 86;
const MAX_PAGE_CHROMA = 5;

export function hasPageColour({ fill: { lab } }: { fill: Fill }): boolean {
  return lab[0] > MIN_PAGE_LIGHTNESS && Math.hypot(lab[1], lab[2]) < MAX_PAGE_CHROMA;
}

function createCircle(radius: number, pointCount: number): Point[] {
  return range(pointCount).map((index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / pointCount;
    return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) };
  });
}

/**
 * An annulus that avoids the hole of a ring and the background around a round bead, without the
 * horizontal band where the code is densest.
 */
export const CELL_FILL_POINTS = [
  ...createCircle(0.28, 18),
  ...createCircle(0.325, 20),
  ...createCircle(0.37, 22),
].filter((point) => Math.abs(point.y) > 0.14);

/**
 * Returns the dominant colour at up to 256 `points`, which are offsets from the centre of `frame`
 * in units of its axes. Returns null where most of them are transparent or outside `image`.
 */
export function sampleFill(
  { width, height, data }: RgbaImage,
  { centre, xAxis, yAxis }: Frame,
  points: readonly Point[],
): Fill | null {
  const offsets: number[] = [];
  // Luma in the high byte and an index into `offsets` in the low byte: sorting needs no comparator.
  const keyBuffer = new Uint16Array(points.length);
  for (let index = 0; index < points.length; index++) {
    const { x: u, y: v } = points[index];
    const x = centre.x + u * xAxis.x + v * yAxis.x;
    const y = centre.y + u * xAxis.y + v * yAxis.y;
    const offset = 4 * ((y | 0) * width + (x | 0));
    if (x < 0 || y < 0 || x >= width || y >= height || data[offset + 3] < MIN_OPAQUE_ALPHA)
      continue;
    const luma = computeLuma(data[offset], data[offset + 1], data[offset + 2]);
    keyBuffer[offsets.length] = (luma << 8) | offsets.length;
    offsets.push(offset);
  }
  if (offsets.length < points.length / 2) return null;

  const keys = keyBuffer.subarray(0, offsets.length).sort();
  const count = Math.ceil(keys.length * MODE_SHARE);
  const start = findNarrowestRange(keys, count);
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = start; index < start + count; index++) {
    const offset = offsets[keys[index] & 0xff];
    red += data[offset];
    green += data[offset + 1];
    blue += data[offset + 2];
  }
  return {
    lab: convertRgbToLab([red / count, green / count, blue / count]),
    luma: computeLuma(red, green, blue) / count,
  };
}

/** Returns the start of the `count` consecutive values of `sorted` that span the least. */
function findNarrowestRange(sorted: Uint16Array, count: number): number {
  let bestStart = 0;
  let bestSpan = Infinity;
  for (let start = 0; start + count <= sorted.length; start++) {
    const span = sorted[start + count - 1] - sorted[start];
    if (span < bestSpan) {
      bestStart = start;
      bestSpan = span;
    }
  }
  return bestStart;
}
