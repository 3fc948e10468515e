import type { RgbaImage } from './types';

/** Views each pixel as 0xAABBGGRR, so that one array access reads it. Phones are little-endian. */
export function getPackedPixels({ width, height, data }: RgbaImage): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** The luma of JPEG and WebP, which they keep at full resolution while they subsample colour. */
export function computeLuma(pixel: number): number {
  return (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;
}

/** Composites `pixel` on `backdrop`. The backdrop and the result are 0xBBGGRR. */
export function flattenPixel(pixel: number, backdrop: number): number {
  const alpha = pixel >>> 24;
  if (alpha === 0) return backdrop;
  let result = 0;
  for (let shift = 0; shift < 24; shift += 8) {
    const channel = (backdrop >> shift) & 255;
    result |= (channel + ((((pixel >> shift) & 255) - channel) * alpha) / 255) << shift;
  }
  return result;
}

/** Returns the largest channel difference of two 0xBBGGRR pixels. */
export function measureContrast(first: number, second: number): number {
  if (first === second) return 0;
  let red = (first & 255) - (second & 255);
  let green = ((first >> 8) & 255) - ((second >> 8) & 255);
  let blue = (first >> 16) - (second >> 16);
  // Conditionals, because an interpreter pays for each call of Math.abs and Math.max.
  if (red < 0) red = -red;
  if (green < 0) green = -green;
  if (blue < 0) blue = -blue;
  const larger = red > green ? red : green;
  return larger > blue ? larger : blue;
}
