import { createRectangleCorners } from '@/core/homography';
import { MAX_PATTERN_SIZE } from '@/core/limits';
import type { Grid } from '../types';

/** Cell boundaries along one axis lie at `origin + index * pitch` pixels. */
export interface LatticeAxis {
  origin: number;
  pitch: number;
}

export interface Lattice {
  x: LatticeAxis;
  y: LatticeAxis;
}

/** Cell indices from `start` up to, but excluding, `end`. */
export interface CellRange {
  start: number;
  end: number;
}

export interface Extent {
  cols: CellRange;
  rows: CellRange;
}

/** Fewer repetitions than this do not establish a period. */
export const MIN_GRID_SIZE = 3;
/** Positions within a cell that pass either side of its code. */
export const MARGIN_OFFSETS = [0.18, 0.82];
/** Share of a cell that may lie outside the image. */
const MAX_CELL_OVERHANG = 0.2;

export function getPosition(axis: LatticeAxis, index: number): number {
  return axis.origin + index * axis.pitch;
}

export function getRangeLength({ start, end }: CellRange): number {
  return end - start;
}

export function transposeLattice({ x, y }: Lattice): Lattice {
  return { x: y, y: x };
}

/** Moves the origin by whole cells to the first cell inside the image. */
export function normaliseOrigin({ origin, pitch }: LatticeAxis): LatticeAxis {
  return { origin: origin - Math.floor(origin / pitch + MAX_CELL_OVERHANG) * pitch, pitch };
}

/** Counts the cells from the origin to the position `length`. */
export function countAxisCells({ origin, pitch }: LatticeAxis, length: number): number {
  return Math.floor((length - origin) / pitch + MAX_CELL_OVERHANG);
}

export function isValidGridSize(cols: number, rows: number): boolean {
  return Math.min(cols, rows) >= MIN_GRID_SIZE && Math.max(cols, rows) <= MAX_PATTERN_SIZE;
}

/** Returns null if `extent` is too small or too large for a pattern. */
export function createGrid({ x, y }: Lattice, extent: Extent): Grid | null {
  const cols = getRangeLength(extent.cols);
  const rows = getRangeLength(extent.rows);
  if (!isValidGridSize(cols, rows)) return null;
  const corners = createRectangleCorners(
    getPosition(x, extent.cols.start),
    getPosition(y, extent.rows.start),
    getPosition(x, extent.cols.end),
    getPosition(y, extent.rows.end),
  );
  return { cols, rows, corners };
}
