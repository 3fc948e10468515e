import type { Corners } from '@/core/homography';
import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { snapGrid } from './snapGrid';
import { reportProgress } from './steps';

/** Counts the cells within approximate, convex `corners`. Returns null if they hold no lattice. */
export function* detectGridSize(
  image: RgbaImage,
  corners: Corners,
): Task<Pick<Grid, 'cols' | 'rows'> | null> {
  const grid = yield* reportProgress(snapGrid(image, corners));
  return grid && { cols: grid.cols, rows: grid.rows };
}
