import { chunk } from 'es-toolkit';

import type { BoardLayout } from './boards';
import type { CellGrid } from './pattern';

/** Reverses each row of the row-major `cells`. */
export function mirrorCells(cells: readonly number[], cols: number): number[] {
  return chunk(cells, cols).flatMap((row) => row.reverse());
}

export function mirrorGrid(grid: CellGrid): CellGrid {
  return { ...grid, cells: mirrorCells(grid.cells, grid.cols) };
}

/** Returns the layout that keeps each cell of a mirrored pattern of `cols` columns on its board. */
export function mirrorBoardLayout(layout: BoardLayout, cols: number): BoardLayout {
  const { boardSize, boardOffsetCols } = layout;
  const usedPegCount = (boardOffsetCols + cols) % boardSize;
  return { ...layout, boardOffsetCols: (boardSize - usedPegCount) % boardSize };
}
