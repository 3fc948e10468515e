import { median, range, sumBy } from 'es-toolkit';
import { measureMarginProfile, type EdgeProfile } from './edgeProfile';
import {
  getPosition,
  transposeLattice,
  type CellRange,
  type Extent,
  type Lattice,
  type LatticeAxis,
} from './lattice';
import { transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

interface Boundary {
  index: number;
  position: number;
  weight: number;
}

const SCANLINE_COUNT = 48;
/** In cells. */
const SEARCH_RADIUS = 0.25;
/** In cells. A fit that moves further has followed the rims of round beads. */
const MAX_SHIFT = 0.15;
/** Below this pitch, the edges of a code merge with those of the boundary. */
const MIN_FITTED_PITCH = 8;
const MIN_BOUNDARY_COUNT = 4;
const OUTLIER_PASS_COUNT = 3;
/** Multiple of the median residual above which a boundary is an outlier. */
const OUTLIER_FACTOR = 2.5;
/** Rounding to whole pixels alone causes residuals up to this many pixels. */
const ROUNDING_RESIDUAL = 0.6;

/** Returns the centroid of the edges around the expected position of boundary `index`. */
function locateBoundary(profile: EdgeProfile, axis: LatticeAxis, index: number): Boundary {
  const start = Math.round(getPosition(axis, index - SEARCH_RADIUS));
  const end = Math.round(getPosition(axis, index + SEARCH_RADIUS)) + 1;
  if (start < 1 || end > profile.length) return { index, position: 0, weight: 0 };
  const strengths = profile.subarray(start, end);
  const baseline = Math.min(...strengths);
  let energy = 0;
  let moment = 0;
  strengths.forEach((strength, offset) => {
    energy += (strength - baseline) ** 2;
    moment += (strength - baseline) ** 2 * offset;
  });
  return { index, position: start + moment / energy, weight: Math.sqrt(energy) };
}

/** Weighted least squares of position against index. */
function fitLine(boundaries: Boundary[]): LatticeAxis {
  const totalWeight = sumBy(boundaries, ({ weight }) => weight);
  const computeMean = (getValue: (boundary: Boundary) => number) =>
    sumBy(boundaries, (boundary) => boundary.weight * getValue(boundary)) / totalWeight;
  const meanIndex = computeMean(({ index }) => index);
  const pitch =
    computeMean(({ index, position }) => (index - meanIndex) * position) /
    computeMean(({ index }) => (index - meanIndex) ** 2);
  return { origin: computeMean(({ position }) => position) - meanIndex * pitch, pitch };
}

function* fitColumns(
  raster: Raster,
  { x, y }: Lattice,
  cols: CellRange,
  rows: CellRange,
): Steps<LatticeAxis> {
  if (x.pitch < MIN_FITTED_PITCH) return x;
  const profile = yield* measureMarginProfile(raster, y, rows, SCANLINE_COUNT);
  let axis = x;
  for (let pass = 0; pass < OUTLIER_PASS_COUNT; pass++) {
    const boundaries = range(cols.start, cols.end + 1)
      .map((index) => locateBoundary(profile, axis, index))
      .filter(({ weight }) => weight > 0);
    if (boundaries.length < MIN_BOUNDARY_COUNT) break;
    const residuals = boundaries.map(({ index, position }) =>
      Math.abs(position - getPosition(axis, index)),
    );
    const maxResidual = Math.max(ROUNDING_RESIDUAL, OUTLIER_FACTOR * median(residuals));
    axis = fitLine(boundaries.filter((_, index) => residuals[index] <= maxResidual));
  }
  const shifts = [cols.start, cols.end].map((index) =>
    Math.abs(getPosition(axis, index) - getPosition(x, index)),
  );
  return Math.max(...shifts) <= MAX_SHIFT * x.pitch ? axis : x;
}

/** Fits `lattice` to the cell boundaries within `extent`, to a fraction of a pixel. */
export function* fitLattice(
  raster: Raster,
  lattice: Lattice,
  { cols, rows }: Extent,
): Steps<Lattice> {
  return {
    x: yield* fitColumns(raster, lattice, cols, rows),
    y: yield* fitColumns(transposeRaster(raster), transposeLattice(lattice), rows, cols),
  };
}
