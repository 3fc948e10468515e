import { clamp } from 'es-toolkit';

import type { CellRect, GridSize } from '@/core/cellRect';

import { getContentPoint, type Size, type ZoomTransform } from '../../zoom/zoomTransform';

/** How far beyond the viewport cells are drawn, in points. */
export const CELL_LAYER_MARGIN = 96;
/** The most cells along one side of the overview that lies under the cells, and of the minimap. */
export const OVERVIEW_RESOLUTION = 104;
export const MINIMAP_RESOLUTION = 52;

/** Returns the box of `rect`, which is in view coordinates, in a layer drawn for `transform`. */
export function getLayerBox({ x, y, scale }: ZoomTransform, rect: CellRect) {
  return {
    left: rect.col * scale + x,
    top: rect.row * scale + y,
    width: rect.cols * scale,
    height: rect.rows * scale,
  };
}

/** Returns the cells within `margin` points of the viewport, in view coordinates. */
export function getCellWindow(
  size: GridSize,
  transform: ZoomTransform,
  { width, height }: Size,
  margin: number,
): CellRect {
  const topLeft = getContentPoint(transform, { x: -margin, y: -margin });
  const bottomRight = getContentPoint(transform, { x: width + margin, y: height + margin });
  const col = clamp(Math.floor(topLeft.x), 0, size.cols);
  const row = clamp(Math.floor(topLeft.y), 0, size.rows);
  const cols = clamp(Math.ceil(bottomRight.x), col, size.cols) - col;
  const rows = clamp(Math.ceil(bottomRight.y), row, size.rows) - row;
  return { col, row, cols, rows };
}
