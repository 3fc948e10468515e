import { range } from 'es-toolkit';

import { convertRgbToLab } from '@/core/colourSpace';
import type { Point } from '@/core/homography';

import { computeLuma, getPackedPixels } from '../packedPixels';
import type { RgbaImage } from '../types';
import type { Frame } from './cellFrames';
import type { Fill } from './fill';

const MIN_OPAQUE_ALPHA = 96;
/** The fill is the mean of this share of the samples, those closest together in luma. */
const MODE_SHARE = 0.4;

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
 * Returns a function that gives the dominant colour at up to 256 `points`, which are offsets from
 * the centre of a frame in units of its axes. It gives null where most of them are transparent or
 * outside `image`.
 */
export function createFillSampler(
  image: RgbaImage,
  points: readonly Point[],
): (frame: Frame) => Fill | null {
  const { width, height } = image;
  const pixels = getPackedPixels(image);
  const pointCount = points.length;
  const samples = new Int32Array(pointCount);
  // Luma in the high byte and an index into `samples` in the low byte: sorting needs no comparator.
  const keys = new Uint16Array(pointCount);
  return ({ centre, xAxis, yAxis }) => {
    let sampleCount = 0;
    for (let index = 0; index < pointCount; index++) {
      const { x: u, y: v } = points[index];
      const x = centre.x + u * xAxis.x + v * yAxis.x;
      const y = centre.y + u * xAxis.y + v * yAxis.y;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const pixel = pixels[(y | 0) * width + (x | 0)];
      if (pixel >>> 24 < MIN_OPAQUE_ALPHA) continue;
      keys[sampleCount] = (computeLuma(pixel) << 8) | sampleCount;
      samples[sampleCount++] = pixel;
    }
    if (sampleCount < pointCount / 2) return null;
    return averageMode(samples, keys.subarray(0, sampleCount).sort());
  };
}

function averageMode(samples: Int32Array, sortedKeys: Uint16Array): Fill {
  const count = Math.ceil(sortedKeys.length * MODE_SHARE);
  const start = findNarrowestRange(sortedKeys, count);
  let red = 0;
  let green = 0;
  let blue = 0;
  let luma = 0;
  for (let index = start; index < start + count; index++) {
    const key = sortedKeys[index];
    const pixel = samples[key & 255];
    red += pixel & 255;
    green += (pixel >> 8) & 255;
    blue += (pixel >> 16) & 255;
    luma += key >> 8;
  }
  return { lab: convertRgbToLab([red / count, green / count, blue / count]), luma: luma / count };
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
