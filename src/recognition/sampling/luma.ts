import type { Task } from '../task';
import type { RgbaImage } from '../types';
import type { GreyImage } from './greyImage';

const PIXELS_PER_STEP = 80_000;

/** The luma of JPEG and WebP, which they keep at full resolution while they subsample colour. */
export function computeLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue) >> 8;
}

function convertPixels(rgba: Uint8Array, output: Uint8Array, start: number, end: number): void {
  for (let index = start, offset = 4 * start; index < end; index++, offset += 4) {
    const luma = computeLuma(rgba[offset], rgba[offset + 1], rgba[offset + 2]);
    output[index] = 255 - (((255 - luma) * (rgba[offset + 3] + 1)) >> 8);
  }
}

/** Transparent pixels are composited on white. */
export function* convertToLuma({ width, height, data }: RgbaImage): Task<GreyImage> {
  const output = new Uint8Array(width * height);
  for (let start = 0; start < output.length; start += PIXELS_PER_STEP) {
    yield { stage: 'sampling', fraction: 0 };
    convertPixels(data, output, start, Math.min(output.length, start + PIXELS_PER_STEP));
  }
  return { width, height, data: output };
}
