import { sum } from 'es-toolkit';
import type { CellFeatures } from './cellFeatures';
import type { CellRange, Extent } from './lattice';
import { measureContrast } from './raster';
import type { Steps } from './steps';

type EdgeName = 'hasLeftEdge' | 'hasTopEdge';

/**
 * Returns the evidence that a cell is in the grid, judged by the named edge. Negative is against.
 */
type CellScorer = (row: number, col: number, edgeName: EdgeName) => number;

interface ScoredRange extends CellRange {
  total: number;
}

/** A row or column inside the grid has at least this share of the expected lines. */
const MIN_LINE_SHARE = 0.45;
/** Keeps blank margins with a few stray edges out of the extent. */
const CELL_COST = 0.01;
const MISALIGNED_COST = 1;
const MARK_SCORE = 0.4;
const MAX_SAME_FILL_CONTRAST = 8;
/** An edge or mark beside misaligned text is probably more of that text. */
const DOUBTFUL_WEIGHT = 0.4;
const FILL_BIN_COUNT = 64;
/** A fill with fewer pairs of cells than this takes most of its line visibility from the mean. */
const PRIOR_PAIR_COUNT = 3;
const STRIPS_PER_SLICE = 32;

/** Keeps the top two bits of each channel. */
function getFillBin(fill: number): number {
  return ((fill >> 18) & 0x30) | ((fill >> 12) & 0x0c) | ((fill >> 6) & 0x03);
}

/**
 * Returns, by fill bin, the share of neighbouring inner cells of that fill with a line between
 * them. It is low in a gridless chart, and for a fill that has the colour of the lines.
 */
function* measureLineVisibility(cells: CellFeatures[][], { cols, rows }: Extent): Steps<number[]> {
  const pairCounts = new Array<number>(FILL_BIN_COUNT).fill(0);
  const lineCounts = new Array<number>(FILL_BIN_COUNT).fill(0);
  for (let row = rows.start + 1; row < rows.end - 1; row++) {
    for (let col = cols.start + 2; col < cols.end - 1; col++) {
      const { fill, content, hasLeftEdge } = cells[row][col];
      const contrast = measureContrast(fill, cells[row][col - 1].fill);
      if (content === 'roundBead' || contrast > MAX_SAME_FILL_CONTRAST) continue;
      const bin = getFillBin(fill);
      pairCounts[bin]++;
      if (hasLeftEdge) lineCounts[bin]++;
    }
    if (row % STRIPS_PER_SLICE === 0) yield;
  }
  const priorLineCount = (PRIOR_PAIR_COUNT * sum(lineCounts)) / (sum(pairCounts) || 1);
  return lineCounts.map(
    (lineCount, bin) => (lineCount + priorLineCount) / (pairCounts[bin] + PRIOR_PAIR_COUNT),
  );
}

/** Tests the two neighbours within the strip that is judged by the named edge. */
function hasMisalignedNeighbour(
  cells: CellFeatures[][],
  row: number,
  col: number,
  edgeName: EdgeName,
): boolean {
  const before = edgeName === 'hasLeftEdge' ? cells[row][col - 1] : cells[row - 1]?.[col];
  const after = edgeName === 'hasLeftEdge' ? cells[row][col + 1] : cells[row + 1]?.[col];
  return before?.content === 'misaligned' || after?.content === 'misaligned';
}

function createCellScorer(
  cells: CellFeatures[][],
  lineVisibility: number[],
  markScore: number,
): CellScorer {
  return (row, col, edgeName) => {
    const cell = cells[row][col];
    const visibility = lineVisibility[getFillBin(cell.fill)];
    const cost = CELL_COST + MIN_LINE_SHARE * visibility;
    const outlineScore = cell[edgeName] || cell.content === 'roundBead' ? 1 : 0;
    if (cell.content === 'misaligned') return outlineScore - cost - MISALIGNED_COST;
    // A code stands in for a line that is not visible.
    const score =
      outlineScore + (cell.content === 'centredMark' ? markScore * (1 - visibility) : 0);
    const isDoubtful = score > 0 && hasMisalignedNeighbour(cells, row, col, edgeName);
    return (isDoubtful ? DOUBTFUL_WEIGHT : 1) * score - cost;
  };
}

/** Returns the consecutive strips whose cells within `span` have the highest total score. */
function* findBestRange(
  stripCount: number,
  span: CellRange,
  getScore: (strip: number, index: number) => number,
): Steps<ScoredRange> {
  let bestRange = { start: 0, end: 0, total: 0 };
  let start = 0;
  let total = 0;
  for (let strip = 0; strip < stripCount; strip++) {
    for (let index = span.start; index < span.end; index++) total += getScore(strip, index);
    if (total <= 0) {
      start = strip + 1;
      total = 0;
    } else if (total > bestRange.total) {
      bestRange = { start, end: strip + 1, total };
    }
    if (strip % STRIPS_PER_SLICE === 0) yield;
  }
  return bestRange;
}

/**
 * A row is judged by its vertical edges: a legend's horizontal edge can lie on the lattice by
 * chance.
 */
function findRows(cells: CellFeatures[][], cols: CellRange, scoreCell: CellScorer) {
  return findBestRange(cells.length, cols, (row, col) => scoreCell(row, col, 'hasLeftEdge'));
}

function findCols(cells: CellFeatures[][], rows: CellRange, scoreCell: CellScorer) {
  return findBestRange(cells[0].length, rows, (col, row) => scoreCell(row, col, 'hasTopEdge'));
}

/** Starts with whichever axis better separates the grid from the legend. */
function* findInitialExtent(cells: CellFeatures[][]): Steps<Extent> {
  const whole = { cols: { start: 0, end: cells[0].length }, rows: { start: 0, end: cells.length } };
  const scoreCell = createCellScorer(cells, yield* measureLineVisibility(cells, whole), 0);
  const rows = yield* findRows(cells, whole.cols, scoreCell);
  const cols = yield* findCols(cells, whole.rows, scoreCell);
  return rows.total >= cols.total
    ? { rows, cols: yield* findCols(cells, rows, scoreCell) }
    : { cols, rows: yield* findRows(cells, cols, scoreCell) };
}

/** Returns the rectangle of cells that follow the lattice, which may still include rulers. */
export function* findExtent(cells: CellFeatures[][]): Steps<Extent> {
  let { cols, rows } = yield* findInitialExtent(cells);
  // Marks count only once the edges have shown where lines are visible.
  for (const markScore of [0, MARK_SCORE]) {
    const visibility = yield* measureLineVisibility(cells, { cols, rows });
    const scoreCell = createCellScorer(cells, visibility, markScore);
    rows = yield* findRows(cells, cols, scoreCell);
    cols = yield* findCols(cells, rows, scoreCell);
  }
  return { cols, rows };
}
