// Lengths in this directory are in millimetres, unless a name says otherwise.

import { splitRect, type CellRect } from '@/core/cellRect';

/** Whole points, because Android's print options are integers. */
export const PAPER_SIZES_IN_POINTS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const PAPER_NAMES = ['a4', 'letter'] as const;
export type PaperName = (typeof PAPER_NAMES)[number];

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];
const MM_PER_POINT = 25.4 / 72;
export const MARGIN = 10;
/** The room for coordinates on each side of a chart. */
export const RULER_SIZE = 5;
export const HEADER_BOTTOM = 28;
const FOOTER_HEIGHT = 9;
/** Fits a 52-peg board on one page. */
const MIN_FITTED_CELL_SIZE = 3.4;
const MAX_FITTED_CELL_SIZE = 9;

export interface PageLayout {
  width: number;
  height: number;
  contentWidth: number;
  contentBottom: number;
  /** The side of the square that a chart may fill. The colour counts go below it. */
  chartSize: number;
}

export function getDefaultPaper(regionCode: string | null): PaperName {
  return LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getPageLayout(paper: PaperName): PageLayout {
  const width = PAPER_SIZES_IN_POINTS[paper].width * MM_PER_POINT;
  const height = PAPER_SIZES_IN_POINTS[paper].height * MM_PER_POINT;
  const contentWidth = width - 2 * MARGIN;
  const contentBottom = height - MARGIN - FOOTER_HEIGHT;
  return { width, height, contentWidth, contentBottom, chartSize: contentWidth - 2 * RULER_SIZE };
}

/** Splits `board` into the fewest tiles that each fit on a page, in reading order. */
export function splitIntoTiles(
  board: CellRect,
  layout: PageLayout,
  minCellSize = MIN_FITTED_CELL_SIZE,
): CellRect[] {
  return splitRect(board, Math.floor(layout.chartSize / minCellSize)).flat();
}

/** One size for all `tiles`, so that printed pages can be joined. */
export function getFittedCellSize(tiles: readonly CellRect[], layout: PageLayout): number {
  return tiles.reduce(
    (cellSize, { cols, rows }) => Math.min(cellSize, layout.chartSize / Math.max(cols, rows)),
    MAX_FITTED_CELL_SIZE,
  );
}
