// Path data for the cells of the drawn window, in cells from its top left corner.

import { cropCells, cropGrid, type CellRect, type GridSize } from '../cellRect';
import { EMPTY_CELL, type CellGrid } from '../pattern';
import { buildRunPaths } from '../previewPaths';
import { getLabelPath, LABEL_UNITS } from './cellLabels';
import { buildFillPaths, type CellStyle, type FillPaths, type LabelTone } from './cellStyles';
import type { ViewCells } from './viewArea';

// Scales are in points a cell.
const MIN_LABEL_SCALE = 17;
/** A label is about 700 characters of path data, so a large window needs a greater scale. */
const LARGE_WINDOW = { cellCount: 1600, minLabelScale: 24 };

const TICK_PATH = 'm.3.52l.14.14.27-.3';
const PEG_PATH = 'm.5.5h.001';
const OUTLINE_PATH = 'm.2.05h.6q.15 0 .15.15v.6q0 .15-.15.15h-.6q-.15 0-.15-.15v-.6q0-.15.15-.15z';

interface SymbolPaths {
  /** In `LABEL_UNITS` a cell. */
  labels: Record<LabelTone, string>;
  ticks: string;
  pegs: string;
  /** Around the highlighted beads that are still to be placed. */
  outlines: string;
}

interface OverlayPaths extends SymbolPaths {
  /** Runs, like the fills. */
  placed: string;
}

export function canShowLabels({ cols, rows }: GridSize, scale: number): boolean {
  const isLarge = cols * rows > LARGE_WINDOW.cellCount;
  return scale >= (isLarge ? LARGE_WINDOW.minLabelScale : MIN_LABEL_SCALE);
}

function createEmptySymbolPaths(): SymbolPaths {
  return { labels: { dark: '', light: '', dimmed: '' }, ticks: '', pegs: '', outlines: '' };
}

function buildSymbolPaths({ grid, placedMask }: ViewCells, styles: readonly CellStyle[]) {
  const paths = createEmptySymbolPaths();
  grid.cells.forEach((paletteIndex, cellIndex) => {
    const col = cellIndex % grid.cols;
    const row = (cellIndex - col) / grid.cols;
    if (paletteIndex === EMPTY_CELL) {
      paths.pegs += `M${col} ${row}${PEG_PATH}`;
    } else if (placedMask[cellIndex] === 1) {
      paths.ticks += `M${col} ${row}${TICK_PATH}`;
    } else {
      const { label, labelTone, isHighlighted } = styles[paletteIndex];
      const centre = `${(col + 0.5) * LABEL_UNITS} ${(row + 0.5) * LABEL_UNITS}`;
      paths.labels[labelTone] += `M${centre}${getLabelPath(label)}`;
      if (isHighlighted) paths.outlines += `M${col} ${row}${OUTLINE_PATH}`;
    }
  });
  return paths;
}

/** Outlines whole regions, because an outline around each small cell would hide its colour. */
function buildRegionOutlines({ grid, placedMask }: ViewCells, styles: readonly CellStyle[]) {
  const highlighted = styles.map(({ isHighlighted }) => isHighlighted);
  if (!highlighted.includes(true)) return '';
  const { cols, cells } = grid;
  const isTarget = (index: number) => placedMask[index] === 0 && highlighted[cells[index]];
  let path = '';
  for (let index = 0; index < cells.length; index++) {
    if (cells[index] === EMPTY_CELL || !isTarget(index)) continue;
    const col = index % cols;
    const row = (index - col) / cols;
    if (!isTarget(index - cols)) path += `M${col} ${row}h1`;
    if (!isTarget(index + cols)) path += `M${col} ${row + 1}h1`;
    if (col === 0 || !isTarget(index - 1)) path += `M${col} ${row}v1`;
    if (col === cols - 1 || !isTarget(index + 1)) path += `M${col + 1} ${row}v1`;
  }
  return path;
}

function buildPlacedRuns({ grid, placedMask }: { grid: CellGrid; placedMask: number[] }): string {
  if (!placedMask.includes(1)) return '';
  // Read as palette indices, the mask's 1 selects the second path.
  return buildRunPaths({ ...grid, palette: ['unplaced', 'placed'], cells: placedMask })[1];
}

export function buildWindowFills(
  grid: CellGrid,
  styles: readonly CellStyle[],
  cellWindow: CellRect,
): FillPaths {
  const fills = styles.map(({ fill }) => fill);
  return buildFillPaths(cropGrid(grid, cellWindow), fills);
}

/** What lies over the fills. Marking a cell changes only this. */
export function buildWindowOverlay(
  { grid, placedMask }: ViewCells,
  styles: readonly CellStyle[],
  cellWindow: CellRect,
  hasLabels: boolean,
): OverlayPaths {
  const windowCells = {
    grid: cropGrid(grid, cellWindow),
    placedMask: cropCells(placedMask, grid.cols, cellWindow),
  };
  const symbolPaths = hasLabels
    ? buildSymbolPaths(windowCells, styles)
    : { ...createEmptySymbolPaths(), outlines: buildRegionOutlines(windowCells, styles) };
  return { ...symbolPaths, placed: buildPlacedRuns(windowCells) };
}
