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
