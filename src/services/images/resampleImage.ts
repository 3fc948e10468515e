import type { Point } from '@/core/homography';
import { getPackedPixels } from '@/recognition/packedPixels';
import type { ImageSize, RgbaImage } from '@/recognition/types';

/**
 * Nearest-neighbour resampling. `locateSource` maps fractions of `size` to a position in `source`.
 * Positions outside `source` stay transparent.
 */
export function resampleImage(
  source: RgbaImage,
  { width, height }: ImageSize,
  locateSource: (u: number, v: number) => Point,
): RgbaImage {
  const image = { width, height, data: new Uint8Array(4 * width * height) };
  const sourcePixels = getPackedPixels(source);
  const pixels = getPackedPixels(image);
  for (let row = 0; row < height; row++) {
    for (let col = 0; col < width; col++) {
      const { x, y } = locateSource((col + 0.5) / width, (row + 0.5) / height);
      if (x < 0 || y < 0 || x >= source.width || y >= source.height) continue;
      pixels[row * width + col] = sourcePixels[Math.floor(y) * source.width + Math.floor(x)];
    }
  }
  return image;
}
