import { EMPTY_CELL, type CellGrid } from './pattern';

// SVG path data in cell units, one string for each palette entry.

/** Slightly over one cell, which hides the anti-aliasing seams between rows. */
export const RUN_STROKE_WIDTH = 1.1;
/** Stroke width of the paths of `buildRingPaths`. */
export const RING_STROKE_WIDTH = 0.34;
const RING_RADIUS = 0.33;
const RING_ARCS = `a${RING_RADIUS} ${RING_RADIUS} 0 0 0 ${2 * RING_RADIUS} 0a${RING_RADIUS} ${RING_RADIUS} 0 0 0 ${-2 * RING_RADIUS} 0z`;

/** Keeps every n-th row and column, so that neither side exceeds `maxSize` cells. */
export function downsampleGrid(grid: CellGrid, maxSize: number): CellGrid {
  const step = Math.ceil(Math.max(grid.cols, grid.rows) / maxSize);
  if (step === 1) return grid;
  const cells: number[] = [];
  for (let row = 0; row < grid.rows; row += step) {
    for (let col = 0; col < grid.cols; col += step) cells.push(grid.cells[row * grid.cols + col]);
  }
  return {
    cols: Math.ceil(grid.cols / step),
    rows: Math.ceil(grid.rows / step),
    palette: grid.palette,
    cells,
  };
}

function buildRunLine(row: number, startCol: number, endCol: number): string {
  return `M${startCol} ${row}.5H${endCol}`;
}

/** Each horizontal run of one colour is one shape: by default a line, to stroke one cell wide. */
export function buildRunPaths(
  { cols, rows, palette, cells }: CellGrid,
  buildRun = buildRunLine,
): string[] {
  const paths = palette.map(() => '');
  for (let row = 0; row < rows; row++) {
    let startCol = 0;
    for (let col = 1; col <= cols; col++) {
      const paletteIndex = cells[row * cols + startCol];
      if (col < cols && cells[row * cols + col] === paletteIndex) continue;
      if (paletteIndex !== EMPTY_CELL) paths[paletteIndex] += buildRun(row, startCol, col);
      startCol = col;
    }
  }
  return paths;
}

export function buildRingPaths({ cols, palette, cells }: CellGrid): string[] {
  const paths = palette.map(() => '');
  cells.forEach((paletteIndex, cellIndex) => {
    if (paletteIndex === EMPTY_CELL) return;
    const centre = `${cellIndex % cols}.5 ${Math.floor(cellIndex / cols)}.5`;
    paths[paletteIndex] += `M${centre}m${-RING_RADIUS} 0${RING_ARCS}`;
  });
  return paths;
}
