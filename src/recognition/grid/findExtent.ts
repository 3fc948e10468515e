import type { CellFeatures } from './cellFeatures';
import type { CellRange, Extent } from './lattice';
import { measureLineVisibility, type EdgeName, type LineVisibility } from './lineVisibility';
import { STRIPS_PER_STEP, type Steps } from './steps';
import { trimLegend } from './trimLegend';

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
/** An edge or mark beside misaligned text is probably more of that text. */
const DOUBTFUL_WEIGHT = 0.4;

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
  getVisibility: LineVisibility,
  markScore: number,
): CellScorer {
  return (row, col, edgeName) => {
    const cell = cells[row][col];
    const visibility = getVisibility(cell.fill, edgeName);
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
    if (strip % STRIPS_PER_STEP === 0) yield;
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

function* refineExtent(
  cells: CellFeatures[][],
  { cols }: Extent,
  scoreCell: CellScorer,
): Steps<Extent> {
  const rows = yield* findRows(cells, cols, scoreCell);
  return { rows, cols: yield* findCols(cells, rows, scoreCell) };
}

/** Returns the rectangle of cells that follow the lattice, which may still include rulers. */
export function* findExtent(cells: CellFeatures[][]): Steps<Extent> {
  const initialExtent = yield* findInitialExtent(cells);
  const scoreEdges = createCellScorer(cells, yield* measureLineVisibility(cells, initialExtent), 0);
  const edgeExtent = yield* refineExtent(cells, initialExtent, scoreEdges);
  // Marks count only once the edges have shown where lines are visible.
  const getVisibility = yield* measureLineVisibility(cells, edgeExtent);
  const scoreCell = createCellScorer(cells, getVisibility, MARK_SCORE);
  return trimLegend(cells, yield* refineExtent(cells, edgeExtent, scoreCell), getVisibility);
}
