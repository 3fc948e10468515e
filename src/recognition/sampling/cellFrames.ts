import { computeHomography, projectPoint, type Point } from '@/core/homography';

import type { Grid } from '../types';

/** A parallelogram in image pixels. The axes span its whole width and height. */
export interface Frame {
  centre: Point;
  xAxis: Point;
  yAxis: Point;
}

/** Returns a function from a cell index to its frame. Perspective within one cell is negligible. */
export function createCellLocator({ cols, rows, corners }: Grid): (cellIndex: number) => Frame {
  const homography = computeHomography(corners);
  return (cellIndex) => {
    const u = ((cellIndex % cols) + 0.5) / cols;
    const v = (Math.floor(cellIndex / cols) + 0.5) / rows;
    const centre = projectPoint(homography, u, v);
    const right = projectPoint(homography, u + 0.5 / cols, v);
    const bottom = projectPoint(homography, u, v + 0.5 / rows);
    return {
      centre,
      xAxis: { x: 2 * (right.x - centre.x), y: 2 * (right.y - centre.y) },
      yAxis: { x: 2 * (bottom.x - centre.x), y: 2 * (bottom.y - centre.y) },
    };
  };
}

/** Returns the shorter side, in pixels, of the cell at the centre of `grid`. */
export function computeCellPitch(grid: Grid): number {
  const centreIndex = Math.floor(grid.rows / 2) * grid.cols + Math.floor(grid.cols / 2);
  const { xAxis, yAxis } = createCellLocator(grid)(centreIndex);
  return Math.min(Math.hypot(xAxis.x, xAxis.y), Math.hypot(yAxis.x, yAxis.y));
}
