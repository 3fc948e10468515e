import type { CellContent, CellFeatures } from './cellFeatures';
import type { CellRange, Extent } from './lattice';
import type { Steps } from './steps';

const PASS_COUNT = 3;
/** A row or column inside the grid has at least this share of the expected lines. */
const MIN_LINE_SHARE = 0.45;
/** Keeps blank margins with a few stray edges out of the extent. */
const CELL_COST = 0.01;
const MISALIGNED_COST = 0.5;
/** Evidence for a cell from its content. It counts to the degree that no line is expected. */
const CONTENT_SCORES: Record<CellContent, number> = {
  blank: 0,
  centredMark: 0.4,
  roundBead: 1,
  misaligned: 0,
};
const FILL_BIN_COUNT = 64;

/** Keeps the top two bits of each channel. */
function getFillBin(fill: number): number {
  return ((fill >> 18) & 0x30) | ((fill >> 12) & 0x0c) | ((fill >> 6) & 0x03);
}

/**
 * Returns, by fill bin, the share of neighbouring cells of that fill with a line between them.
 * It is low in a gridless chart, and for a fill that has the colour of the lines.
 */
function* measureLineVisibility(
  cells: CellFeatures[][],
  { cols, rows }: Extent,
): Steps<Float64Array> {
  const pairCounts = new Float64Array(FILL_BIN_COUNT);
  const lineCounts = new Float64Array(FILL_BIN_COUNT);
  for (let row = rows.start; row < rows.end; row++) {
    let previousBin = -1;
    for (let col = cols.start; col < cols.end; col++) {
      const cell = cells[row][col];
      const bin = getFillBin(cell.fill);
      if (bin === previousBin) {
        pairCounts[bin]++;
        if (cell.hasLeftEdge) lineCounts[bin]++;
      }
      previousBin = bin;
    }
    if (row % STRIPS_PER_SLICE === 0) yield;
  }
  return lineCounts.map((lineCount, bin) => lineCount / (pairCounts[bin] || 1));
}
const STRIPS_PER_SLICE = 32;

function scoreCell(cell: CellFeatures, hasEdge: boolean, lineVisibility: Float64Array): number {
  const visibility = lineVisibility[getFillBin(cell.fill)];
  const edgeScore = (hasEdge ? 1 : 0) - MIN_LINE_SHARE * visibility;
  const cost = cell.content === 'misaligned' ? MISALIGNED_COST : CELL_COST;
  return edgeScore + CONTENT_SCORES[cell.content] * (1 - visibility) - cost;
}

/** Returns the consecutive strips whose cells within `span` have the highest total score. */
function* findBestRange(
  stripCount: number,
  span: CellRange,
  getScore: (strip: number, index: number) => number,
): Steps<CellRange> {
  let bestRange = { start: 0, end: 0 };
  let bestTotal = 0;
  let start = 0;
  let total = 0;
  for (let strip = 0; strip < stripCount; strip++) {
    for (let index = span.start; index < span.end; index++) total += getScore(strip, index);
    if (total <= 0) {
      start = strip + 1;
      total = 0;
    } else if (total > bestTotal) {
      bestRange = { start, end: strip + 1 };
      bestTotal = total;
    }
    if (strip % STRIPS_PER_SLICE === 0) yield;
  }
  return bestRange;
}

/**
 * Returns the rectangle of cells that follow the lattice, which may still include rulers. A row is
 * judged by its vertical edges only, since a legend's horizontal edge can lie on the lattice by chance.
 */
export function* findExtent(cells: CellFeatures[][]): Steps<Extent> {
  const colCount = cells[0].length;
  let cols = { start: 0, end: colCount };
  let rows = { start: 0, end: cells.length };
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const visibility = yield* measureLineVisibility(cells, { cols, rows });
    rows = yield* findBestRange(cells.length, cols, (row, col) =>
      scoreCell(cells[row][col], cells[row][col].hasLeftEdge, visibility),
    );
    cols = yield* findBestRange(colCount, rows, (col, row) =>
      scoreCell(cells[row][col], cells[row][col].hasTopEdge, visibility),
    );
  }
  return { cols, rows };
}
