import type { ImageSize } from './types';

/**
 * Decoding on Hermes takes about 0.5 s a megapixel. This limit leaves phone and tablet screenshots
 * unscaled, and gives a chart of 104 × 104 cells about 20 pixels a cell.
 */
const MAX_WORKING_PIXELS = 5_000_000;

/** Returns the size to which an image is resized before its pixels are decoded. Never enlarges. */
export function computeWorkingSize(width: number, height: number): ImageSize {
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXELS / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
