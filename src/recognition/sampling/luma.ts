import { computeLuma, flattenPixel, getPackedPixels } from '../packedPixels';
import type { Task } from '../task';
import type { RgbaImage } from '../types';
import type { GreyImage } from './greyImage';

/** The least difference in luma between text and its background. */
export const MIN_TEXT_CONTRAST = 30;

const PIXELS_PER_STEP = 80_000;
const WHITE = 0xffffff;

/** Converts each run of equal pixels once, because most of a chart is flat. */
function convertPixels(pixels: Int32Array, output: Uint8Array, start: number, end: number): void {
  for (let index = start; index < end;) {
    const pixel = pixels[index];
    const luma = computeLuma(pixel >>> 24 === 255 ? pixel : flattenPixel(pixel, WHITE));
    do output[index++] = luma;
    while (index < end && pixels[index] === pixel);
  }
}

/** Transparent pixels are composited on white. */
export function* convertToLuma(image: RgbaImage): Task<GreyImage> {
  const pixels = getPackedPixels(image);
  const data = new Uint8Array(pixels.length);
  for (let start = 0; start < data.length; start += PIXELS_PER_STEP) {
    yield { stage: 'sampling', fraction: 0 };
    convertPixels(pixels, data, start, Math.min(data.length, start + PIXELS_PER_STEP));
  }
  return { width: image.width, height: image.height, data };
}
