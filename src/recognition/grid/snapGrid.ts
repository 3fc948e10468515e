import { computeHomography, mapCorners, projectPoint, type Corners } from '@/core/homography';
import { isConvex } from '../gridGeometry';
import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { measureEdgeProfiles } from './edgeProfile';
import { fitLattice } from './fitLattice';
import { createGrid, type CellRange, type LatticeAxis } from './lattice';
import { createRaster, rectifyRaster } from './raster';
import { selectLattice } from './selectLattice';
import { reportProgress, type Steps } from './steps';
import { straightenCorners } from './straightenCorners';

const MIN_SIDE_PIXELS = 16;

/** Returns the cells between the boundaries nearest to the positions 0 and `length`. */
function findNearestRange({ origin, pitch }: LatticeAxis, length: number): CellRange {
  return { start: Math.round(-origin / pitch), end: Math.round((length - origin) / pitch) };
}

function* findNearestGrid(image: RgbaImage, roughCorners: Corners): Steps<Grid | null> {
  if (!isConvex(roughCorners)) return null;
  const source = createRaster(image);
  const roughSize = rectifyRaster(source, roughCorners);
  if (Math.min(roughSize.width, roughSize.height) < MIN_SIDE_PIXELS) return null;
  const corners = yield* straightenCorners(source, roughCorners);
  const raster = rectifyRaster(source, corners);
  const lattice = yield* selectLattice(raster, yield* measureEdgeProfiles(raster));
  if (!lattice) return null;
  const extent = {
    cols: findNearestRange(lattice.x, raster.width),
    rows: findNearestRange(lattice.y, raster.height),
  };
  const grid = createGrid(yield* fitLattice(raster, lattice, extent), extent);
  if (!grid) return null;
  const homography = computeHomography(corners);
  return {
    ...grid,
    corners: mapCorners(grid.corners, ({ x, y }) =>
      projectPoint(homography, x / raster.width, y / raster.height),
    ),
  };
}

/** Returns the grid nearest to `corners`, or null if they are not convex or hold no lattice. */
export function snapGrid(image: RgbaImage, corners: Corners): Task<Grid | null> {
  return reportProgress(findNearestGrid(image, corners));
}

/** Snaps only the corners. Returns `grid` if no lattice of its size is there. */
export function* refineGrid(image: RgbaImage, grid: Grid): Task<Grid> {
  const snapped = yield* snapGrid(image, grid.corners);
  return snapped?.cols === grid.cols && snapped.rows === grid.rows ? snapped : grid;
}
