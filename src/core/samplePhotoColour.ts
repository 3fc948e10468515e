import { clamp, median, range } from 'es-toolkit';

import { convertRgbToHex } from './colourSpace';
import type { Point } from './homography';

const SAMPLE_RADIUS = 3;

interface Pixels {
  width: number;
  height: number;
  /** 8-bit RGBA, row-major. */
  data: Uint8Array;
}

function getSampleRange(fraction: number, length: number): number[] {
  const centre = clamp(Math.floor(fraction * length), 0, length - 1);
  return range(Math.max(0, centre - SAMPLE_RADIUS), Math.min(length, centre + SAMPLE_RADIUS + 1));
}

/**
 * Returns the hex value around a point given as fractions of the width and height. The median
 * ignores sensor noise and the glint on a bead.
 */
export function samplePhotoColour({ width, height, data }: Pixels, point: Point): string {
  const offsets = getSampleRange(point.y, height).flatMap((y) =>
    getSampleRange(point.x, width).map((x) => 4 * (y * width + x)),
  );
  const getMedian = (channel: number) => median(offsets.map((offset) => data[offset + channel]));
  return convertRgbToHex([getMedian(0), getMedian(1), getMedian(2)]);
}
