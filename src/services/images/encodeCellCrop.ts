import { clamp } from 'es-toolkit';
import { encode } from 'fast-png';
import { strFromU8 } from 'fflate';

import { computeCellPitch, createCellLocator } from '@/recognition/sampling/cellFrames';
import type { Grid, RgbaImage } from '@/recognition/types';

import { resampleImage } from './resampleImage';

const MAX_CROP_SIZE = 64;

/** Returns one cell as the data URI of a small PNG, so that showing it needs no large bitmap. */
export function encodeCellCrop(image: RgbaImage, grid: Grid, cellIndex: number): string {
  const { centre, xAxis, yAxis } = createCellLocator(grid)(cellIndex);
  const size = clamp(Math.round(computeCellPitch(grid)), 1, MAX_CROP_SIZE);
  const crop = resampleImage(image, { width: size, height: size }, (u, v) => ({
    x: centre.x + (u - 0.5) * xAxis.x + (v - 0.5) * yAxis.x,
    y: centre.y + (u - 0.5) * xAxis.y + (v - 0.5) * yAxis.y,
  }));
  const bytes = encode(crop, { zlib: { level: 0 } });
  return `data:image/png;base64,${btoa(strFromU8(bytes, true))}`;
}
