import { range } from 'es-toolkit';

import type { CellGrid } from './pattern';

/** Zero-based. */
export interface CellPosition {
  col: number;
  row: number;
}

/** `col` and `row` are those of the top left cell. */
export interface CellRect extends CellPosition {
  cols: number;
  rows: number;
}

export type GridSize = Pick<CellGrid, 'cols' | 'rows'>;

export function getGridRect({ cols, rows }: GridSize): CellRect {
  return { col: 0, row: 0, cols, rows };
}

export function getCellPosition({ cols }: GridSize, cellIndex: number): CellPosition {
  return { col: cellIndex % cols, row: Math.floor(cellIndex / cols) };
}

export function getCellIndex({ cols }: GridSize, { col, row }: CellPosition): number {
  return row * cols + col;
}

export function containsCell(rect: CellRect, { col, row }: CellPosition): boolean {
  const containsCol = col >= rect.col && col < rect.col + rect.cols;
  return containsCol && row >= rect.row && row < rect.row + rect.rows;
}

/** Returns the rectangle that has `first` and `second` in opposite corners. */
export function createCellRect(first: CellPosition, second: CellPosition): CellRect {
  return {
    col: Math.min(first.col, second.col),
    row: Math.min(first.row, second.row),
    cols: Math.abs(first.col - second.col) + 1,
    rows: Math.abs(first.row - second.row) + 1,
  };
}

function splitRange(start: number, length: number, maxLength: number) {
  const partCount = Math.ceil(length / maxLength);
  const getEdge = (index: number) => start + Math.round((index * length) / partCount);
  return range(partCount).map((index) => [getEdge(index), getEdge(index + 1) - getEdge(index)]);
}

/** Returns the rows of the fewest tiles of at most `maxSize` a side. Sides differ by at most 1. */
export function splitRect(rect: CellRect, maxSize: number): CellRect[][] {
  const colRanges = splitRange(rect.col, rect.cols, maxSize);
  return splitRange(rect.row, rect.rows, maxSize).map(([row, rows]) =>
    colRanges.map(([col, cols]) => ({ col, row, cols, rows })),
  );
}

/** Returns the part of the row-major `values` that lies in `rect`. */
export function cropCells(values: ArrayLike<number>, gridCols: number, rect: CellRect): number[] {
  const cells = new Array<number>(rect.cols * rect.rows);
  let targetIndex = 0;
  for (let row = rect.row; row < rect.row + rect.rows; row++) {
    const startIndex = row * gridCols + rect.col;
    const endIndex = startIndex + rect.cols;
    for (let index = startIndex; index < endIndex; index++) cells[targetIndex++] = values[index];
  }
  return cells;
}

/** The result shares `palette` with `grid`, so it may list colours that no cell has. */
export function cropGrid(grid: CellGrid, rect: CellRect): CellGrid {
  const cells = cropCells(grid.cells, grid.cols, rect);
  return { cols: rect.cols, rows: rect.rows, palette: grid.palette, cells };
}
