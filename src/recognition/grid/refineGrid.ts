import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { snapGrid } from './snapGrid';
import { reportProgress } from './steps';

/** Snaps approximate corners to the lattice. Returns `grid` if no lattice of its size is there. */
export function* refineGrid(image: RgbaImage, grid: Grid): Task<Grid> {
  const snapped = yield* reportProgress(snapGrid(image, grid.corners));
  return snapped?.cols === grid.cols && snapped.rows === grid.rows ? snapped : grid;
}
