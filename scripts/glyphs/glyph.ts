import { clamp } from 'es-toolkit';

import { createGreyImage, type GreyImage } from '@/recognition/sampling/greyImage';

/** Lengths are in cap heights, from the pen position on the cap line. */
interface GlyphMetrics {
  /** Raster pixels in one cap height. */
  resolution: number;
  left: number;
  top: number;
  advance: number;
}

export interface Glyph extends GlyphMetrics {
  width: number;
  height: number;
  /** Summed-area table of the raster, which gives exact antialiasing at any scale. */
  integral: GreyImage;
}

/** The alternative forms of each character. */
export type Typeface = Map<string, Glyph[]>;

export function createGlyph(raster: GreyImage, metrics: GlyphMetrics): Glyph {
  const integral = createGreyImage(raster.width + 1, raster.height + 1);
  for (let y = 0; y < raster.height; y++) {
    let rowSum = 0;
    for (let x = 0; x < raster.width; x++) {
      rowSum += raster.data[y * raster.width + x];
      const aboveIndex = y * integral.width + x + 1;
      integral.data[aboveIndex + integral.width] = integral.data[aboveIndex] + rowSum;
    }
  }
  const { resolution, left, top, advance } = metrics;
  const width = raster.width / resolution;
  return { resolution, left, top, advance, width, height: raster.height / resolution, integral };
}

/** Returns the inked area, in square cap heights, above and to the left of (`x`, `y`). */
export function integrateGlyph(glyph: Glyph, x: number, y: number): number {
  const { data, width, height } = glyph.integral;
  const rasterX = clamp((x - glyph.left) * glyph.resolution, 0, width - 1.0001);
  const rasterY = clamp((y - glyph.top) * glyph.resolution, 0, height - 1.0001);
  const column = rasterX | 0;
  const row = rasterY | 0;
  const index = row * width + column;
  const belowIndex = index + width;
  const upper = data[index] + (rasterX - column) * (data[index + 1] - data[index]);
  const lower = data[belowIndex] + (rasterX - column) * (data[belowIndex + 1] - data[belowIndex]);
  return (upper + (rasterY - row) * (lower - upper)) / (glyph.resolution * glyph.resolution);
}
