import { range } from 'es-toolkit';
import { measureContrast } from '../packedPixels';
import { spreadIndices } from '../statistics';
import {
  getPosition,
  getRangeLength,
  MARGIN_OFFSETS,
  type CellRange,
  type LatticeAxis,
} from './lattice';
import { transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

/** Element `i` is the mean strength of the edge between pixels `i - 1` and `i`. */
export type EdgeProfile = Float64Array;

export interface EdgeProfiles {
  x: EdgeProfile;
  y: EdgeProfile;
}

const SCANLINE_COUNT = 160;
const SCANLINES_PER_STEP = 8;
/** The square root keeps faint grid lines significant beside black text and bold lines. */
const STRENGTH_BY_CONTRAST = Float64Array.from(range(256), Math.sqrt);

/** Averages the edges that the horizontal lines at the y coordinates `scanlines` cross. */
export function* measureEdgeProfile(raster: Raster, scanlines: number[]): Steps<EdgeProfile> {
  const { width, readPixel } = raster;
  const profile = new Float64Array(width);
  for (const [index, y] of scanlines.entries()) {
    let previous = readPixel(0, y);
    for (let x = 1; x < width; x++) {
      const pixel = readPixel(x, y);
      if (pixel !== previous) profile[x] += STRENGTH_BY_CONTRAST[measureContrast(pixel, previous)];
      previous = pixel;
    }
    if (index % SCANLINES_PER_STEP === 0) yield;
  }
  return profile.map((total) => total / scanlines.length);
}

/** Averages the edges along `count` lines that pass above and below the codes of `rows`. */
export function measureMarginProfile(
  raster: Raster,
  axis: LatticeAxis,
  rows: CellRange,
  count: number,
): Steps<EdgeProfile> {
  const scanlines = spreadIndices(2 * getRangeLength(rows), count).map((index) =>
    getPosition(axis, rows.start + Math.floor(index / 2) + MARGIN_OFFSETS[index % 2]),
  );
  return measureEdgeProfile(raster, scanlines);
}

export function* measureEdgeProfiles(raster: Raster): Steps<EdgeProfiles> {
  const transposed = transposeRaster(raster);
  return {
    x: yield* measureEdgeProfile(raster, spreadIndices(raster.height, SCANLINE_COUNT)),
    y: yield* measureEdgeProfile(transposed, spreadIndices(raster.width, SCANLINE_COUNT)),
  };
}
