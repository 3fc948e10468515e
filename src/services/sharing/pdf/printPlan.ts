import { computeBoards, countBoardCells, type Board, type BoardLayout } from '@/core/boards';
import type { CellRect } from '@/core/cellRect';
import type { Colour } from '@/core/colour';
import { findMainBeadSize } from '@/core/ironing';
import { countCells, type CellGrid } from '@/core/pattern';
import { countBeads, type Usage } from '@/core/usage';

import {
  getFittedCellSize,
  getPageLayout,
  splitIntoTiles,
  type PageLayout,
  type PaperName,
} from './pageLayout';

/** The largest pattern needs 144 boards of 29 pegs. Tiny boards could need 90,000 pages. */
const MAX_PRINTED_BOARD_COUNT = 500;

export interface PrintOptions {
  title: string;
  /** With swaps applied. */
  grid: CellGrid;
  boardLayout: BoardLayout;
  getColour(colourId: string): Colour;
  paper: PaperName;
  isTrueSize: boolean;
}

/** The part of a board that is printed on one page. */
export interface Tile extends CellRect {
  board: Board;
  usage: Usage;
  /** From 1, among the tiles of `board` that hold beads. */
  partNumber: number;
  partCount: number;
}

export interface PrintPlan extends PrintOptions {
  layout: PageLayout;
  usage: Usage;
  boards: Board[];
  tiles: Tile[];
  /** The bead size that most beads have. */
  pegPitch: number;
  cellSize: number;
}

type PrintProblem = 'noBeads' | 'tooManyBoards';

export function planPrint(options: PrintOptions): PrintPlan | PrintProblem {
  const { grid, boardLayout, getColour, paper, isTrueSize } = options;
  const boards = computeBoards(grid, boardLayout);
  if (boards.length === 0) return 'noBeads';
  if (boards.length > MAX_PRINTED_BOARD_COUNT) return 'tooManyBoards';
  const layout = getPageLayout(paper);
  const usage = countCells(grid);
  const pegPitch = findMainBeadSize(usage, getColour);
  const tiles = boards.flatMap((board) =>
    splitIntoTiles(board, layout, isTrueSize ? pegPitch : undefined)
      .map((rect) => ({ ...rect, board, usage: countBoardCells(grid, rect) }))
      .filter((tile) => countBeads(tile.usage) > 0)
      .map((tile, index, parts) => ({ ...tile, partNumber: index + 1, partCount: parts.length })),
  );
  const cellSize = isTrueSize ? pegPitch : getFittedCellSize(tiles, layout);
  return { ...options, layout, usage, boards, tiles, pegPitch, cellSize };
}
