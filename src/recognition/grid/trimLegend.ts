import { medianBy, partition, uniqWith } from 'es-toolkit';
import { measureContrast } from '../packedPixels';
import type { CellFeatures } from './cellFeatures';
import { MIN_GRID_SIZE, type CellRange, type Extent } from './lattice';
import { hasSameFill, type EdgeName, type LineVisibility } from './lineVisibility';

/** A `sparse` strip is a gap, or has too few swatches to tell from beads. */
type StripKind = 'cells' | 'legend' | 'sparse';

const MIN_SWATCH_COUNT = 4;
/** Below 1, because two codes may have nearly the same fill. */
const MIN_DISTINCT_SHARE = 0.75;
/** Above the compression noise between beads of one colour. */
const MIN_SWATCH_CONTRAST = 20;
const MIN_UNRULED_CELL_COUNT = 2;
const MIN_LINE_VISIBILITY = 0.7;
const MIN_RULED_VISIBILITY = 0.5;

/** Lists the cells that lack the lines of a ruled chart. `outerCell` lies on its page. */
function listUnruledCells(
  strip: CellFeatures[],
  edgeName: EdgeName,
  getVisibility: LineVisibility,
  outerCell: CellFeatures | undefined,
): CellFeatures[] {
  const getCellVisibility = (cell: CellFeatures) => getVisibility(cell.fill, edgeName);
  const hasPageFill = (cell: CellFeatures) =>
    outerCell !== undefined && hasSameFill(cell, outerCell);
  const filledCells = strip.filter((cell) => !hasPageFill(cell));
  const isRuled = medianBy(filledCells, getCellVisibility) >= MIN_RULED_VISIBILITY;
  return strip.filter(
    (cell) =>
      !cell[edgeName] &&
      cell.content !== 'roundBead' &&
      // A page in the colour of the lines shows none, so only its fill tells it from the cells.
      (getCellVisibility(cell) >= MIN_LINE_VISIBILITY || (isRuled && hasPageFill(cell))),
  );
}

/** A legend shows each colour once, on a page that lacks the grid's lines. */
function classifyStrip(
  strip: CellFeatures[],
  edgeName: EdgeName,
  getVisibility: LineVisibility,
  outerCell: CellFeatures | undefined,
): StripKind {
  const unruledCells = listUnruledCells(strip, edgeName, getVisibility, outerCell);
  if (unruledCells.length < MIN_UNRULED_CELL_COUNT) return 'cells';
  const pageCell = unruledCells[unruledCells.length - 1];
  const [pageCells, swatches] = partition(strip, (cell) => hasSameFill(cell, pageCell));
  // Each swatch gives an edge to the page cell after it.
  const lineCount = pageCells.filter((cell) => cell[edgeName]).length - swatches.length;
  if (lineCount > unruledCells.length) return 'cells';
  if (swatches.length < MIN_SWATCH_COUNT) return 'sparse';
  const fillCount = uniqWith(
    swatches,
    (first, second) => measureContrast(first.fill, second.fill) < MIN_SWATCH_CONTRAST,
  ).length;
  return fillCount >= MIN_DISTINCT_SHARE * swatches.length ? 'legend' : 'cells';
}

/** Counts the outer strips that are not cells, or returns 0 if none of them is a legend. */
function countLegendStrips(maxCount: number, getKind: (depth: number) => StripKind): number {
  const kinds: StripKind[] = [];
  for (let depth = 0; depth < maxCount; depth++) {
    const kind = getKind(depth);
    if (kind === 'cells') break;
    kinds.push(kind);
  }
  return kinds.includes('legend') ? kinds.length : 0;
}

function trimRange({ start, end }: CellRange, getKind: (index: number) => StripKind): CellRange {
  const maxCount = (end - start - MIN_GRID_SIZE) / 2;
  return {
    start: start + countLegendStrips(maxCount, (depth) => getKind(start + depth)),
    end: end - countLegendStrips(maxCount, (depth) => getKind(end - 1 - depth)),
  };
}

/** Removes outer rows and columns that hold a legend whose swatches lie on the lattice. */
export function trimLegend(
  cells: CellFeatures[][],
  { cols, rows }: Extent,
  getVisibility: LineVisibility,
): Extent {
  const outerCell = cells[rows.start - 1]?.[cols.start - 1];
  const getRow = (row: number) => cells[row].slice(cols.start, cols.end);
  const getCol = (col: number) =>
    cells.slice(rows.start, rows.end).map((rowCells) => rowCells[col]);
  return {
    cols: trimRange(cols, (col) =>
      classifyStrip(getCol(col), 'hasTopEdge', getVisibility, outerCell),
    ),
    rows: trimRange(rows, (row) =>
      classifyStrip(getRow(row), 'hasLeftEdge', getVisibility, outerCell),
    ),
  };
}
