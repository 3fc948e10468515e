import type { CellFeatures } from './cellFeatures';
import {
  getPosition,
  getRangeLength,
  type CellRange,
  type Extent,
  type Lattice,
  type LatticeAxis,
} from './lattice';
import type { Raster } from './raster';

/** In cells. */
const MAX_FRAME_OFFSET = 0.1;
const MIN_OUTLINED_SHARE = 0.35;

function tilesLength(axis: LatticeAxis, cellCount: number, length: number): boolean {
  const offset = Math.max(Math.abs(axis.origin), Math.abs(getPosition(axis, cellCount) - length));
  return offset <= MAX_FRAME_OFFSET * axis.pitch;
}

function includesIndex({ start, end }: CellRange, index: number): boolean {
  return index >= start && index < end;
}

/**
 * A plain background has no edges, so `extent` leaves it out. It is part of the pattern if the
 * lattice tiles the image exactly and nothing is drawn on it, unless it is the margin of a ruled
 * chart.
 */
export function extendToFrame(
  raster: Raster,
  lattice: Lattice,
  cells: CellFeatures[][],
  extent: Extent,
): Extent {
  const { cols, rows } = extent;
  const colCount = cells[0].length;
  if (!tilesLength(lattice.x, colCount, raster.width)) return extent;
  if (!tilesLength(lattice.y, cells.length, raster.height)) return extent;
  let outlinedCount = 0;
  for (const [row, rowCells] of cells.entries()) {
    for (let col = 0; col < colCount; col++) {
      const { content, hasLeftEdge, hasTopEdge } = rowCells[col];
      const isInside = includesIndex(rows, row) && includesIndex(cols, col);
      if (!isInside && content !== 'blank' && content !== 'outlined') return extent;
      if (hasLeftEdge && hasTopEdge) outlinedCount++;
    }
  }
  const isRuled = outlinedCount >= MIN_OUTLINED_SHARE * getRangeLength(cols) * getRangeLength(rows);
  if (isRuled && cols.start > 0 && rows.start > 0) return extent;
  return { cols: { start: 0, end: colCount }, rows: { start: 0, end: cells.length } };
}
