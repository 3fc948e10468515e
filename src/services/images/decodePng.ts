import { convertIndexedToRgb, decode } from 'fast-png';

import { getPackedPixels } from '@/recognition/packedPixels';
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
  const image = { width, height, data: new Uint8Array(4 * width * height) };
  const pixels = getPackedPixels(image);
  const pixelCount = pixels.length;
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += channelCount) {
    const red = samples[offset] >> shift;
    const green = samples[offset + channelStride] >> shift;
    const blue = samples[offset + 2 * channelStride] >> shift;
    const alpha = hasAlpha ? samples[offset + channelCount - 1] >> shift : 255;
    pixels[index] = red | (green << 8) | (blue << 16) | (alpha << 24);
  }
  return image;
}
