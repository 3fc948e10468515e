import { convertIndexedToRgb, decode } from 'fast-png';

import type { RgbaImage } from '@/recognition/types';

/** Decodes an indexed PNG, or one of 1 to 4 channels of 8 or 16 bits. */
export function decodePng(bytes: Uint8Array): RgbaImage {
  const png = decode(bytes);
  const { width, height, depth } = png;
  const isIndexed = png.palette !== undefined && png.channels === 1;
  if (depth < 8 && !isIndexed) throw new RangeError(`depth is ${depth}, expected 8 or 16`);

  const samples = isIndexed ? convertIndexedToRgb(png) : png.data;
  const channelCount = samples.length / (width * height);
  if (channelCount === 4 && samples instanceof Uint8Array) return { width, height, data: samples };

  const shift = depth === 16 ? 8 : 0;
  // A greyscale pixel has one sample for red, green and blue.
  const channelStride = channelCount >= 3 ? 1 : 0;
  const hasAlpha = channelCount % 2 === 0;
  const data = new Uint8Array(4 * width * height);
  for (let source = 0, target = 0; target < data.length; source += channelCount, target += 4) {
    data[target] = samples[source] >> shift;
    data[target + 1] = samples[source + channelStride] >> shift;
    data[target + 2] = samples[source + 2 * channelStride] >> shift;
    data[target + 3] = hasAlpha ? samples[source + channelCount - 1] >> shift : 255;
  }
  return { width, height, data };
}
