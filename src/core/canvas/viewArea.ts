import type { BoardLayout } from '../boards';
import { cropCells, type CellPosition, type CellRect } from '../cellRect';
import type { Point } from '../homography';
import { mirrorCells } from '../mirror';
import type { CellGrid } from '../pattern';
import type { PlacedMask } from '../placement';

/**
 * The part of a pattern that the canvas shows. View coordinates count cells from its top left
 * corner on screen; pattern coordinates count them as they are stored.
 */
export interface ViewArea extends CellRect {
  isMirrored: boolean;
  /** Null if the pattern is not split into boards. */
  layout: BoardLayout | null;
  /** The area is one board, so its rulers count pegs. */
  isBoard: boolean;
}

export type Axis = keyof CellPosition;

/** Cells and their marks, in view coordinates. */
export interface ViewCells {
  grid: CellGrid;
  placedMask: PlacedMask;
}

export function convertToViewPoint(area: ViewArea, { x, y }: Point): Point {
  return { x: area.isMirrored ? area.col + area.cols - x : x - area.col, y: y - area.row };
}

export function convertToPatternPoint(area: ViewArea, { x, y }: Point): Point {
  return { x: area.col + (area.isMirrored ? area.cols - x : x), y: area.row + y };
}

export function getCellCentre({ col, row }: CellPosition): Point {
  return { x: col + 0.5, y: row + 0.5 };
}

export function convertToPatternCell(area: ViewArea, viewCell: CellPosition): CellPosition {
  const { x, y } = convertToPatternPoint(area, getCellCentre(viewCell));
  return { col: Math.floor(x), row: Math.floor(y) };
}

export function convertToViewRect(area: ViewArea, rect: CellRect): CellRect {
  const leftEdge = area.isMirrored ? rect.col + rect.cols : rect.col;
  const { x, y } = convertToViewPoint(area, { x: leftEdge, y: rect.row });
  return { col: x, row: y, cols: rect.cols, rows: rect.rows };
}

/** Crops the row-major `values` of a pattern with `gridCols` columns to `area`, as it is shown. */
export function convertToViewCells(
  area: ViewArea,
  values: ArrayLike<number>,
  gridCols: number,
): number[] {
  const cells = cropCells(values, gridCols, area);
  return area.isMirrored ? mirrorCells(cells, area.cols) : cells;
}

/** Returns the zero-based peg on its board of the pattern's column or row `coordinate`. */
export function getPegIndex(layout: BoardLayout | null, axis: Axis, coordinate: number): number {
  if (!layout) return coordinate;
  const offset = axis === 'col' ? layout.boardOffsetCols : layout.boardOffsetRows;
  return (coordinate + offset) % layout.boardSize;
}

/** A cell keeps its number when mirrored, so the numbers then run from right to left. */
export function getRulerNumber(area: ViewArea, axis: Axis, viewIndex: number): number {
  const coordinate = convertToPatternCell(area, { col: viewIndex, row: viewIndex })[axis];
  return getPegIndex(area.isBoard ? area.layout : null, axis, coordinate) + 1;
}

/** Returns the free pegs between a board's left edge, as it is shown, and the area. */
export function countLeadingPegs({ col, cols, layout, isBoard, isMirrored }: ViewArea): number {
  if (!layout || !isBoard) return 0;
  const firstPegIndex = getPegIndex(layout, 'col', col);
  return isMirrored ? layout.boardSize - firstPegIndex - cols : firstPegIndex;
}
