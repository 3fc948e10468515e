import type { RgbaImage } from '@/recognition/types';

/** Returns an opaque image. `getPixel` returns 0xRRGGBB. */
export function createImage(
  width: number,
  height: number,
  getPixel: (x: number, y: number) => number,
): RgbaImage {
  const view = new DataView(new ArrayBuffer(4 * width * height));
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      view.setUint32(4 * (y * width + x), (getPixel(x, y) << 8) | 0xff);
  }
  return { width, height, data: new Uint8Array(view.buffer) };
}
