import { maxBy } from 'es-toolkit';

import { getGridRect, type CellPosition, type CellRect, type GridSize } from './cellRect';
import { EMPTY_CELL, getCellColourId, type CellGrid } from './pattern';

/** Returns the indices of the cells in `rect` that satisfy `isMatch`, in row-major order. */
export function findCells(
  { cols }: GridSize,
  rect: CellRect,
  isMatch: (cellIndex: number) => boolean,
): number[] {
  const cellIndices: number[] = [];
  for (let row = rect.row; row < rect.row + rect.rows; row++) {
    const startIndex = row * cols + rect.col;
    for (let index = startIndex; index < startIndex + rect.cols; index++) {
      if (isMatch(index)) cellIndices.push(index);
    }
  }
  return cellIndices;
}

export function findColourCells(
  grid: CellGrid,
  colourId: string,
  rect = getGridRect(grid),
): number[] {
  const { palette, cells } = grid;
  return findCells(grid, rect, (cellIndex) => palette[cells[cellIndex]] === colourId);
}

/** Returns the cells of `rect` that share an edge with `cellIndex`. */
function listNeighbours({ cols }: GridSize, rect: CellRect, cellIndex: number): number[] {
  const col = cellIndex % cols;
  const row = (cellIndex - col) / cols;
  const neighbours: number[] = [];
  if (col > rect.col) neighbours.push(cellIndex - 1);
  if (col < rect.col + rect.cols - 1) neighbours.push(cellIndex + 1);
  if (row > rect.row) neighbours.push(cellIndex - cols);
  if (row < rect.row + rect.rows - 1) neighbours.push(cellIndex + cols);
  return neighbours;
}

/** Flood fill: returns the cells of `rect` that are connected to `startIndex` by its colour. */
export function findConnectedCells(grid: CellGrid, rect: CellRect, startIndex: number): number[] {
  const colourId = getCellColourId(grid, startIndex);
  const visited = new Uint8Array(grid.cells.length);
  const cellIndices = [startIndex];
  visited[startIndex] = 1;
  for (let queueIndex = 0; queueIndex < cellIndices.length; queueIndex++) {
    for (const neighbour of listNeighbours(grid, rect, cellIndices[queueIndex])) {
      if (visited[neighbour] === 1) continue;
      visited[neighbour] = 1;
      if (getCellColourId(grid, neighbour) === colourId) cellIndices.push(neighbour);
    }
  }
  return cellIndices;
}

/**
 * Returns `grid.cells` with each of `cellIndices` set to the most frequent value among its
 * neighbouring beads, from the outside in. A cell that no other bead connects to becomes empty.
 */
export function blendCells(grid: CellGrid, cellIndices: readonly number[]): number[] {
  const rect = getGridRect(grid);
  const cells = grid.cells.slice();
  const unresolved = new Set(cellIndices);
  for (const cellIndex of cellIndices) cells[cellIndex] = EMPTY_CELL;

  function getNeighbourValue(cellIndex: number): number | undefined {
    const values = listNeighbours(grid, rect, cellIndex)
      .map((neighbour) => cells[neighbour])
      .filter((value) => value !== EMPTY_CELL);
    return maxBy(values, (value) => values.filter((other) => other === value).length);
  }

  let frontier = cellIndices;
  while (frontier.length > 0) {
    const values = frontier.map(getNeighbourValue);
    const reached = frontier.flatMap((cellIndex, index) => {
      const value = values[index];
      if (value === undefined) return [];
      cells[cellIndex] = value;
      unresolved.delete(cellIndex);
      return listNeighbours(grid, rect, cellIndex);
    });
    frontier = [...new Set(reached)].filter((cellIndex) => unresolved.has(cellIndex));
  }
  return cells;
}

/** Returns `positions` with the cells on the straight line between each two of them. */
export function interpolateCells(positions: readonly CellPosition[]): CellPosition[] {
  return positions.flatMap((end, index) => {
    if (index === 0) return [end];
    const start = positions[index - 1];
    const stepCount = Math.max(Math.abs(end.col - start.col), Math.abs(end.row - start.row));
    return Array.from({ length: stepCount }, (_, step) => ({
      col: start.col + Math.round(((end.col - start.col) * (step + 1)) / stepCount),
      row: start.row + Math.round(((end.row - start.row) * (step + 1)) / stepCount),
    }));
  });
}
