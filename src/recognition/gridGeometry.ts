import { clamp } from 'es-toolkit';

import {
  containsCell,
  getCellIndex,
  getCellPosition,
  getGridRect,
  type CellRect,
} from '@/core/cellRect';
import {
  computeHomography,
  createRectangleCorners,
  invertHomography,
  projectPoint,
  type Corners,
  type Point,
} from '@/core/homography';
import { DEFAULT_SETTINGS } from '@/core/settings';

import type { Grid, ImageSize } from './types';

/** `crop` moves the two edges that meet at a corner. `perspective` moves the corner alone. */
export type CornerMode = 'crop' | 'perspective';

/** In clockwise order. */
export const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** For each corner, the one on the same vertical edge and the one on the same horizontal edge. */
const ADJACENT_CORNERS = {
  topLeft: ['bottomLeft', 'topRight'],
  topRight: ['bottomRight', 'topLeft'],
  bottomRight: ['topRight', 'bottomLeft'],
  bottomLeft: ['topLeft', 'bottomRight'],
} as const;

const MANUAL_GRID_INSET = 0.1;
/** A flatter corner, or a shorter edge, makes the homography numerically unstable. */
const MIN_CORNER_SINE = 0.25;
const MIN_EDGE_PIXELS = 1;

/** The starting point for an image in which no grid was detected. */
export function createManualGrid({ width, height }: ImageSize): Grid {
  const [start, end] = [MANUAL_GRID_INSET, 1 - MANUAL_GRID_INSET];
  const corners = createRectangleCorners(start * width, start * height, end * width, end * height);
  const size = DEFAULT_SETTINGS.defaultBoardSize;
  return { cols: size, rows: size, corners };
}

/** False for corners that are folded, anticlockwise or nearly collinear. */
export function isConvex(corners: Corners): boolean {
  const points = CORNER_NAMES.map((name) => corners[name]);
  const edges = points.map(({ x, y }, index) => {
    const next = points[(index + 1) % points.length];
    return { x: next.x - x, y: next.y - y, length: Math.hypot(next.x - x, next.y - y) };
  });
  return edges.every((edge, index) => {
    const next = edges[(index + 1) % edges.length];
    const sine = (edge.x * next.y - edge.y * next.x) / (edge.length * next.length);
    return edge.length >= MIN_EDGE_PIXELS && sine >= MIN_CORNER_SINE;
  });
}

/** Moves one corner within `bounds`. Returns `corners` if the move would fold or invert them. */
export function moveCorner(
  corners: Corners,
  name: keyof Corners,
  target: Point,
  mode: CornerMode,
  bounds: ImageSize,
): Corners {
  const clampPoint = (x: number, y: number) => ({
    x: clamp(x, 0, bounds.width),
    y: clamp(y, 0, bounds.height),
  });
  const point = clampPoint(target.x, target.y);
  const moved = { ...corners, [name]: point };
  if (mode === 'crop') {
    const [verticalName, horizontalName] = ADJACENT_CORNERS[name];
    const { [verticalName]: vertical, [horizontalName]: horizontal } = corners;
    moved[verticalName] = clampPoint(vertical.x + point.x - corners[name].x, vertical.y);
    moved[horizontalName] = clampPoint(horizontal.x, horizontal.y + point.y - corners[name].y);
  }
  return isConvex(moved) && moved.topLeft.x < moved.topRight.x ? moved : corners;
}

/** Converts image pixels to cell units. Returns null beyond the grid's vanishing line. */
function convertToCellUnits({ cols, rows, corners }: Grid, point: Point): Point | null {
  const homography = computeHomography(corners);
  const { x, y } = projectPoint(invertHomography(homography), point.x, point.y);
  return homography.g * x + homography.h * y + 1 > 0 ? { x: x * cols, y: y * rows } : null;
}

/** Returns the index of the cell at `point`, in image pixels, or null outside the grid. */
export function findCellIndex(grid: Grid, point: Point): number | null {
  const cellPoint = convertToCellUnits(grid, point);
  const position = cellPoint && { col: Math.floor(cellPoint.x), row: Math.floor(cellPoint.y) };
  return position && containsCell(getGridRect(grid), position)
    ? getCellIndex(grid, position)
    : null;
}

/** Returns the cells that cover `area`, in image pixels. The result may have no cells. */
export function findCoveringCells(grid: Grid, area: Corners): CellRect {
  const points = CORNER_NAMES.map((name) => convertToCellUnits(grid, area[name]));
  if (!points.every((point) => point !== null)) return getGridRect(grid);
  const xValues = points.map(({ x }) => clamp(x, 0, grid.cols));
  const yValues = points.map(({ y }) => clamp(y, 0, grid.rows));
  const col = Math.floor(Math.min(...xValues));
  const row = Math.floor(Math.min(...yValues));
  const cols = Math.ceil(Math.max(...xValues)) - col;
  const rows = Math.ceil(Math.max(...yValues)) - row;
  return { col, row, cols, rows };
}

/** Returns the row and column of a cell as a chart's rulers number them, from 1. */
export function getCellCoordinates(grid: Grid, cellIndex: number) {
  const { col, row } = getCellPosition(grid, cellIndex);
  return { col: col + 1, row: row + 1 };
}
