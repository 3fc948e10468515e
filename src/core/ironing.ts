import { clamp, groupBy, isEqual, maxBy, range, sumBy } from 'es-toolkit';

import { DEFAULT_CATALOGUE } from './catalogue';
import { splitRect, type CellRect } from './cellRect';
import type { Colour } from './colour';
import { EMPTY_CELL, type CellGrid } from './pattern';
import type { Usage } from './usage';

/** Side of the square that the middle of a household iron heats evenly in small circles. */
export const IRON_AREA_MM = 50;

// A full zone takes 10 s for 2.6 mm beads and 15 s for 5 mm; see docs/guide/ironing-and-stats.md.
const BASE_DWELL_SECONDS = 5;
const DWELL_SECONDS_PER_MM = 2;
const MAX_DWELL_SECONDS = 20;
/** The part of a full zone's time that even a single bead needs to soften. */
const MIN_DWELL_FRACTION = 0.5;

/** The route map shows at most this many zones along a side, so that their numbers are legible. */
const MAX_VISIBLE_ZONES = 5;

interface IronZone extends CellRect {
  beadCount: number;
  dwellSeconds: number;
}

export interface IronRoute {
  /** The smallest rectangle that holds every bead. */
  bounds: CellRect;
  /** In ironing order. */
  zones: IronZone[];
}

/** The bead size that most beads of `usage` have. */
export function findMainBeadSize(
  usage: Usage,
  getColour: (colourId: string) => Pick<Colour, 'beadSizeMm'>,
): number {
  const groups = groupBy(Object.keys(usage), (colourId) => getColour(colourId).beadSizeMm);
  const mainGroup = maxBy(Object.values(groups), (ids) => sumBy(ids, (id) => usage[id]));
  return (mainGroup ? getColour(mainGroup[0]) : DEFAULT_CATALOGUE).beadSizeMm;
}

/** `density` is the fraction of the zone's cells that hold a bead. */
export function computeDwellSeconds(density: number, beadSizeMm: number): number {
  const fullZoneSeconds = Math.min(
    BASE_DWELL_SECONDS + DWELL_SECONDS_PER_MM * beadSizeMm,
    MAX_DWELL_SECONDS,
  );
  return Math.round(fullZoneSeconds * (MIN_DWELL_FRACTION + (1 - MIN_DWELL_FRACTION) * density));
}

function findBeadBounds({ cols, rows, cells }: CellGrid): CellRect | null {
  const isBead = (cell: number) => cell !== EMPTY_CELL;
  const spans = range(rows)
    .map((row) => {
      const rowCells = cells.slice(row * cols, (row + 1) * cols);
      return { row, firstCol: rowCells.findIndex(isBead), lastCol: rowCells.findLastIndex(isBead) };
    })
    .filter(({ firstCol }) => firstCol !== -1);
  if (spans.length === 0) return null;
  const col = Math.min(...spans.map(({ firstCol }) => firstCol));
  const endCol = Math.max(...spans.map(({ lastCol }) => lastCol)) + 1;
  const { row } = spans[0];
  return { col, row, cols: endCol - col, rows: spans[spans.length - 1].row + 1 - row };
}

function countRectBeads(grid: CellGrid, rect: CellRect): number {
  let beadCount = 0;
  for (let row = rect.row; row < rect.row + rect.rows; row++) {
    const startIndex = row * grid.cols + rect.col;
    for (let index = startIndex; index < startIndex + rect.cols; index++) {
      if (grid.cells[index] !== EMPTY_CELL) beadCount++;
    }
  }
  return beadCount;
}

/** Tiles the beads with zones in serpentine order. Returns null for a pattern without beads. */
export function planIronRoute(grid: CellGrid, beadSizeMm: number): IronRoute | null {
  const bounds = findBeadBounds(grid);
  if (!bounds) return null;
  const maxZoneSize = Math.floor(IRON_AREA_MM / beadSizeMm);
  const createZone = (rect: CellRect): IronZone => {
    const beadCount = countRectBeads(grid, rect);
    const dwellSeconds = computeDwellSeconds(beadCount / (rect.cols * rect.rows), beadSizeMm);
    return { ...rect, beadCount, dwellSeconds };
  };
  const zones = splitRect(bounds, maxZoneSize)
    .map((rects) => rects.map(createZone).filter((zone) => zone.beadCount > 0))
    .filter((zoneRow) => zoneRow.length > 0)
    .flatMap((zoneRow, index) => (index % 2 === 0 ? zoneRow : zoneRow.reverse()));
  return { bounds, zones };
}

/** The part of the pattern to show around a zone: all of it, unless it has too many zones. */
export function getVisibleRect({ bounds, zones }: IronRoute, zoneIndex: number): CellRect {
  const zone = zones[zoneIndex];
  // Zone sizes differ by up to 1 cell. Using one zone's size keeps the scale constant.
  const cols = Math.min(bounds.cols, MAX_VISIBLE_ZONES * (zones[0].cols + 1) - 1);
  const rows = Math.min(bounds.rows, MAX_VISIBLE_ZONES * (zones[0].rows + 1) - 1);
  const centredCol = zone.col + Math.round((zone.cols - cols) / 2);
  const centredRow = zone.row + Math.round((zone.rows - rows) / 2);
  return {
    col: clamp(centredCol, bounds.col, bounds.col + bounds.cols - cols),
    row: clamp(centredRow, bounds.row, bounds.row + bounds.rows - rows),
    cols,
    rows,
  };
}

export function isWholeRouteVisible(route: IronRoute): boolean {
  return isEqual(getVisibleRect(route, 0), route.bounds);
}
