import { range } from 'es-toolkit';

import { cropGrid, type CellRect } from './cellRect';
import { countCells, EMPTY_CELL, type CellGrid } from './pattern';
import type { PatternProgressData } from './records';
import type { Usage } from './usage';

export type BoardLayout = Pick<
  PatternProgressData,
  'boardSize' | 'boardOffsetCols' | 'boardOffsetRows'
>;

/** The cells of a pattern that lie on one pegboard. */
export interface Board extends CellRect {
  /** From 1, in reading order, among the boards that hold beads. */
  number: number;
  /** The zero-based peg of the rectangle's top left cell. */
  pegCol: number;
  pegRow: number;
}

function splitAxis(cellCount: number, boardSize: number, offset: number) {
  return range(-(offset % boardSize), cellCount, boardSize).map((boardStart) => {
    const start = Math.max(0, boardStart);
    const length = Math.min(cellCount, boardStart + boardSize) - start;
    return { start, length, peg: start - boardStart };
  });
}

function hasBeads({ cols, cells }: CellGrid, rect: CellRect): boolean {
  for (let row = rect.row; row < rect.row + rect.rows; row++) {
    for (let col = rect.col; col < rect.col + rect.cols; col++) {
      if (cells[row * cols + col] !== EMPTY_CELL) return true;
    }
  }
  return false;
}

/** Returns the boards in reading order, without those that would stay empty. */
export function computeBoards(grid: CellGrid, layout: BoardLayout): Board[] {
  const colSpans = splitAxis(grid.cols, layout.boardSize, layout.boardOffsetCols);
  const boards: Board[] = [];
  for (const rowSpan of splitAxis(grid.rows, layout.boardSize, layout.boardOffsetRows)) {
    for (const colSpan of colSpans) {
      const board = {
        number: boards.length + 1,
        col: colSpan.start,
        row: rowSpan.start,
        cols: colSpan.length,
        rows: rowSpan.length,
        pegCol: colSpan.peg,
        pegRow: rowSpan.peg,
      };
      if (hasBeads(grid, board)) boards.push(board);
    }
  }
  return boards;
}

export function countBoardCells(grid: CellGrid, board: CellRect): Usage {
  return countCells(cropGrid(grid, board));
}

/** Returns the offset that centres `cellCount` cells on the fewest boards that hold them. */
export function getCentredOffset(cellCount: number, boardSize: number): number {
  return Math.floor((Math.ceil(cellCount / boardSize) * boardSize - cellCount) / 2);
}
