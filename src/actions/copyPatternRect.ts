import { cropGrid, type CellRect } from '@/core/cellRect';
import {
  computeHomography,
  createRectangleCorners,
  mapCorners,
  projectPoint,
  type Corners,
} from '@/core/homography';
import { removeUnusedColours } from '@/core/patternEdit';
import type { PatternData, SwapData } from '@/core/records';
import type { Database } from '@/db/database';

import { createProject } from './projects';

function cropSourceCorners(
  { cols, rows, sourceCorners }: PatternData,
  rect: CellRect,
): Corners | null {
  if (!sourceCorners) return null;
  const homography = computeHomography(sourceCorners);
  return mapCorners(
    createRectangleCorners(rect.col, rect.row, rect.col + rect.cols, rect.row + rect.rows),
    ({ x, y }) => projectPoint(homography, x / cols, y / rows),
  );
}

/** Creates a project from `rect`, with its swaps and its part of the source image. Returns its id. */
export function copyPatternRect(
  database: Database,
  source: { pattern: PatternData; swaps: readonly SwapData[] },
  rect: CellRect,
  title: string,
): string {
  const grid = removeUnusedColours(cropGrid(source.pattern, rect));
  return createProject(database, {
    title,
    pattern: { ...source.pattern, ...grid, sourceCorners: cropSourceCorners(source.pattern, rect) },
    swaps: source.swaps.filter(({ fromColourId }) => grid.palette.includes(fromColourId)),
  });
}
