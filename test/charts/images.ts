import type { RgbaImage } from '@/recognition/types';
import type { Rect } from './svg';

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

export function fillRectangle(
  image: RgbaImage,
  { x, y, width, height }: Rect,
  rgba: number[],
): void {
  const pixels = Array.from({ length: width }, () => rgba).flat();
  for (let row = 0; row < height; row++) {
    image.data.set(pixels, 4 * ((Math.round(y) + row) * image.width + Math.round(x)));
  }
}
