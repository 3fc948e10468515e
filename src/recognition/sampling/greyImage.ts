import type { ImageSize } from '../types';
import type { Frame } from './cellFrames';

/** One value a pixel, row-major. */
export interface GreyImage extends ImageSize {
  data: Uint8Array | Float32Array;
}

/** In pixels, where pixel (0, 0) covers 0 to 1 on both axes. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getBoxWidth(box: Box): number {
  return box.right - box.left;
}

export function getBoxHeight(box: Box): number {
  return box.bottom - box.top;
}

/** Whether the centre of `inner` lies within `outer`. */
export function isWithinBox(inner: Box, outer: Box): boolean {
  const x = (inner.left + inner.right) / 2;
  const y = (inner.top + inner.bottom) / 2;
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

export function extendBox(box: Box, other: Box): void {
  box.left = Math.min(box.left, other.left);
  box.top = Math.min(box.top, other.top);
  box.right = Math.max(box.right, other.right);
  box.bottom = Math.max(box.bottom, other.bottom);
}

export interface TextRegion {
  box: Box;
  backgroundLuma: number;
  /** 1 for text lighter than its background, -1 for darker text. */
  polarity: number;
}

export function createGreyImage(width: number, height: number) {
  return { width, height, data: new Float32Array(width * height) };
}

/** Adds `weight` times the bilinear resampling of `frame` to `target`. Edge pixels repeat. */
export function accumulateFrame(
  source: GreyImage,
  { centre, xAxis, yAxis }: Frame,
  target: GreyImage,
  weight = 1,
): void {
  const { data, width } = source;
  const { data: output, width: outputWidth, height: outputHeight } = target;
  const maxX = width - 1.001;
  const maxY = source.height - 1.001;
  const stepX = xAxis.x / outputWidth;
  const stepY = xAxis.y / outputWidth;
  const firstU = 0.5 / outputWidth - 0.5;
  for (let row = 0, index = 0; row < outputHeight; row++) {
    const v = (row + 0.5) / outputHeight - 0.5;
    let x = centre.x + firstU * xAxis.x + v * yAxis.x - 0.5;
    let y = centre.y + firstU * xAxis.y + v * yAxis.y - 0.5;
    for (const end = index + outputWidth; index < end; index++, x += stepX, y += stepY) {
      // Conditionals, because an interpreter pays for each call of Math.min and Math.max.
      const clampedX = x < 0 ? 0 : x > maxX ? maxX : x;
      const clampedY = y < 0 ? 0 : y > maxY ? maxY : y;
      const left = clampedX | 0;
      const top = clampedY | 0;
      const offset = top * width + left;
      const topLeft = data[offset];
      const bottomLeft = data[offset + width];
      const fractionX = clampedX - left;
      const upper = topLeft + fractionX * (data[offset + 1] - topLeft);
      const lower = bottomLeft + fractionX * (data[offset + width + 1] - bottomLeft);
      output[index] += weight * (upper + (clampedY - top) * (lower - upper));
    }
  }
}
