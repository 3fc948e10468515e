import type { PatternData, PlacedRowData, SwapData } from './records';
import { createUsage, getSwappedColourId, type Usage } from './usage';

export const EMPTY_CELL = -1;

/** `cells` holds row-major indices into `palette`, or `EMPTY_CELL`. */
export type CellGrid = Pick<PatternData, 'cols' | 'rows' | 'palette' | 'cells'>;

/** `colourIds` is row-major, with null for an empty cell. */
export function createCellGrid(
  cols: number,
  rows: number,
  colourIds: readonly (string | null)[],
): CellGrid {
  if (colourIds.length !== cols * rows) {
    throw new RangeError(
      `colourIds.length is ${colourIds.length}, expected cols * rows = ${cols * rows}`,
    );
  }
  const palette = [...new Set(colourIds)].filter((colourId) => colourId !== null);
  const paletteIndices = new Map<string | null, number>(palette.map((id, index) => [id, index]));
  const cells = colourIds.map((colourId) => paletteIndices.get(colourId) ?? EMPTY_CELL);
  return { cols, rows, palette, cells };
}

export function createBlankCellGrid(cols: number, rows: number): CellGrid {
  return { cols, rows, palette: [], cells: new Array<number>(cols * rows).fill(EMPTY_CELL) };
}

export function getCellColourId(grid: CellGrid, cellIndex: number): string | null {
  return grid.palette[grid.cells[cellIndex]] ?? null;
}

export function countCells({ palette, cells }: Pick<CellGrid, 'palette' | 'cells'>): Usage {
  const counts = new Uint32Array(palette.length);
  for (let cellIndex = 0; cellIndex < cells.length; cellIndex++) {
    const paletteIndex = cells[cellIndex];
    if (paletteIndex !== EMPTY_CELL) counts[paletteIndex]++;
  }
  return createUsage(palette.map((colourId, paletteIndex) => [colourId, counts[paletteIndex]]));
}

export function countPlacedCells(grid: CellGrid, placedRows: readonly PlacedRowData[]): Usage {
  const placedCells: number[] = [];
  for (const { row, placedCols } of placedRows) {
    placedCells.push(...placedCols.map((col) => grid.cells[row * grid.cols + col]));
  }
  return countCells({ palette: grid.palette, cells: placedCells });
}

/** The result shares `cells` with `grid`, so its palette may list a colour more than once. */
export function applySwapsToGrid(grid: CellGrid, swaps: readonly SwapData[]): CellGrid {
  const palette = grid.palette.map((colourId) => getSwappedColourId(colourId, swaps));
  return { cols: grid.cols, rows: grid.rows, palette, cells: grid.cells };
}
