import { range } from 'es-toolkit';

import { cropCells, cropGrid, type CellRect } from './cellRect';
import { findCells } from './cellSelection';
import { countCells, EMPTY_CELL, getCellColourId, type CellGrid } from './pattern';
import type { PlacedRowData } from './records';
import type { Usage } from './usage';

/** Row-major: 1 for a cell that is marked as placed. A mark on an empty cell means nothing. */
export type PlacedMask = ArrayLike<number>;

/** Adjacent cells of one row and one colour. `colourId` is null for a gap. */
export interface Run {
  colourId: string | null;
  cellIndices: number[];
}

export function createPlacedMask(
  placedRows: readonly PlacedRowData[],
  cols: number,
  rows: number,
): PlacedMask {
  const mask = new Uint8Array(cols * rows);
  for (const { row, placedCols } of placedRows) {
    const startIndex = row * cols;
    for (let index = 0; index < placedCols.length; index++)
      mask[startIndex + placedCols[index]] = 1;
  }
  return mask;
}

export function countPlacedCellsInRect(grid: CellGrid, mask: PlacedMask, rect: CellRect): Usage {
  const croppedMask = cropCells(mask, grid.cols, rect);
  const cells = cropGrid(grid, rect).cells.filter((_, index) => croppedMask[index] === 1);
  return countCells({ palette: grid.palette, cells });
}

export function findRowBeads(grid: CellGrid, rect: CellRect, row: number): number[] {
  return findCells(grid, { ...rect, row, rows: 1 }, (index) => grid.cells[index] !== EMPTY_CELL);
}

/** Returns the runs of `row` within `rect`, in reading order and without a trailing gap. */
export function listRowRuns(
  grid: CellGrid,
  rect: CellRect,
  row: number,
  isMirrored = false,
): Run[] {
  const startIndex = row * grid.cols + rect.col;
  const cellIndices = range(startIndex, startIndex + rect.cols);
  const runs: Run[] = [];
  for (const cellIndex of isMirrored ? cellIndices.reverse() : cellIndices) {
    const colourId = getCellColourId(grid, cellIndex);
    const lastRun = runs.at(-1);
    if (lastRun?.colourId === colourId) lastRun.cellIndices.push(cellIndex);
    else runs.push({ colourId, cellIndices: [cellIndex] });
  }
  return runs.at(-1)?.colourId === null ? runs.slice(0, -1) : runs;
}

/** Returns the nearest row of `rect` below (`direction` 1) or above (-1) `row` that has beads. */
export function findAdjacentRow(
  grid: CellGrid,
  rect: CellRect,
  row: number,
  direction: 1 | -1,
): number | undefined {
  const endRow = direction > 0 ? rect.row + rect.rows : rect.row - 1;
  return range(row + direction, endRow, direction).find(
    (candidate) => findRowBeads(grid, rect, candidate).length > 0,
  );
}

export function findFirstUnplacedRow(
  grid: CellGrid,
  mask: PlacedMask,
  rect: CellRect,
): number | undefined {
  return range(rect.row, rect.row + rect.rows).find(
    (row) => !areCellsPlaced(mask, findRowBeads(grid, rect, row)),
  );
}

export function areCellsPlaced(mask: PlacedMask, cellIndices: readonly number[]): boolean {
  return cellIndices.every((cellIndex) => mask[cellIndex] === 1);
}

export function filterUnplacedCells(mask: PlacedMask, cellIndices: readonly number[]): number[] {
  return cellIndices.filter((cellIndex) => mask[cellIndex] === 0);
}
