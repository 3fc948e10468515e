import type { Point } from '@/core/homography';
import type { RgbaImage } from '@/recognition/types';

import type { ImageSize } from './imageFile';

/**
 * Nearest-neighbour resampling. `locateSource` maps fractions of `size` to a position in `source`.
 * Positions outside `source` stay transparent.
 */
export function resampleImage(
  source: RgbaImage,
  { width, height }: ImageSize,
  locateSource: (u: number, v: number) => Point,
): RgbaImage {
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    for (let col = 0; col < width; col++) {
      const { x, y } = locateSource((col + 0.5) / width, (row + 0.5) / height);
      if (x < 0 || y < 0 || x >= source.width || y >= source.height) continue;
      const sourceOffset = 4 * (Math.floor(y) * source.width + Math.floor(x));
      const targetOffset = 4 * (row * width + col);
      for (let channel = 0; channel < 4; channel++) {
        data[targetOffset + channel] = source.data[sourceOffset + channel];
      }
    }
  }
  return { width, height, data };
}
