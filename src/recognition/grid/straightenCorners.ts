import { range } from 'es-toolkit';
import {
  computeHomography,
  createRectangleCorners,
  mapCorners,
  projectPoint,
  type Corners,
} from '@/core/homography';
import { spreadIndices } from '../statistics';
import { measureEdgeProfile, type EdgeProfile } from './edgeProfile';
import { rectifyRaster, transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

const BAND_COUNT = 12;
const SCANLINES_PER_BAND = 8;
/** The largest shear that each pass tries, as a share of the width. */
const MAX_SHEAR_BY_PASS = [0.06, 0.015];
const SHEAR_STEP_COUNT = 20;

/** Sums the bands, sheared by `shear` pixels, and returns the squared deviations from the mean. */
function measureSharpness(bands: EdgeProfile[], start: number, end: number, shear: number): number {
  const totals = new Float64Array(end - start);
  bands.forEach((band, bandIndex) => {
    const offset = start + Math.round(shear * ((bandIndex + 0.5) / BAND_COUNT - 0.5));
    for (let index = 0; index < end - start; index++) totals[index] += band[offset + index];
  });
  const mean = totals.reduce((total, value) => total + value, 0) / totals.length;
  return totals.reduce((total, value) => total + (value - mean) * (value - mean), 0);
}

/** Returns how many pixels the vertical edges between `start` and `end` move from top to bottom. */
function* findShear(
  bands: EdgeProfile[],
  start: number,
  end: number,
  maxShear: number,
): Steps<number> {
  let bestShear = 0;
  let bestSharpness = measureSharpness(bands, start, end, 0);
  for (const step of range(-SHEAR_STEP_COUNT, SHEAR_STEP_COUNT + 1)) {
    const shear = (maxShear * step) / SHEAR_STEP_COUNT;
    const sharpness = measureSharpness(bands, start, end, shear);
    if (sharpness > bestSharpness) {
      bestShear = shear;
      bestSharpness = sharpness;
    }
    if (step % SHEAR_STEP_COUNT === 0) yield;
  }
  return bestShear;
}

/** Returns the shear of the vertical edges as a function of x, both as shares of the width. */
function* measureShear(raster: Raster, maxShear: number): Steps<(x: number) => number> {
  const { width, height } = raster;
  const bandHeight = height / BAND_COUNT;
  const offsets = spreadIndices(Math.ceil(bandHeight), SCANLINES_PER_BAND);
  const bands: EdgeProfile[] = [];
  for (const bandIndex of range(BAND_COUNT)) {
    const scanlines = offsets.map((offset) => bandIndex * bandHeight + offset);
    bands.push(yield* measureEdgeProfile(raster, scanlines));
  }
  const margin = Math.ceil((maxShear * width) / 2);
  const middle = Math.round(width / 2);
  const left = yield* findShear(bands, margin, middle, maxShear * width);
  const right = yield* findShear(bands, middle, width - margin, maxShear * width);
  return (x) => (left + right) / (2 * width) + ((x - 0.5) * (right - left)) / (middle - margin);
}

/** Turns each side of `corners` about its midpoint until it is parallel to the lattice. */
export function* straightenCorners(raster: Raster, corners: Corners): Steps<Corners> {
  let straightened = corners;
  for (const maxShear of MAX_SHEAR_BY_PASS) {
    const rectified = rectifyRaster(raster, straightened);
    const getShearX = yield* measureShear(rectified, maxShear);
    const getShearY = yield* measureShear(transposeRaster(rectified), maxShear);
    const homography = computeHomography(straightened);
    straightened = mapCorners(createRectangleCorners(0, 0, 1, 1), ({ x, y }) =>
      projectPoint(homography, x + getShearX(x) * (y - 0.5), y + getShearY(y) * (x - 0.5)),
    );
  }
  return straightened;
}
