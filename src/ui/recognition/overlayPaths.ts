// SVG path data in image pixels, for drawing over a chart in its own perspective.

import { range } from 'es-toolkit';

import { getLabelPath, LABEL_UNITS } from '@/core/canvas/cellLabels';
import type { CellStyle } from '@/core/canvas/cellStyles';
import { cropGrid, getCellPosition, type CellRect } from '@/core/cellRect';
import { computeHomography, projectPoint } from '@/core/homography';
import { EMPTY_CELL, type CellGrid } from '@/core/pattern';
import { buildRunPaths, downsampleGrid } from '@/core/previewPaths';
import { computeCellPitch } from '@/recognition/sampling/cellFrames';
import type { Grid } from '@/recognition/types';

/** Most cells drawn along one side. More would be smaller than the screen can show. */
const MAX_DRAWN_SIZE = 150;

/** Returns a function from cell units to path coordinates in units of `unitSize` pixels. */
function createPointFormatter({ cols, rows, corners }: Grid, unitSize = 1) {
  const homography = computeHomography(corners);
  const formatValue = (value: number) => Math.round((100 * value) / unitSize) / 100;
  return (col: number, row: number) => {
    const { x, y } = projectPoint(homography, col / cols, row / rows);
    return `${formatValue(x)} ${formatValue(y)}`;
  };
}

export function createOutlineBuilder(grid: Grid): (rect: CellRect) => string {
  const formatPoint = createPointFormatter(grid);
  return ({ col, row, cols, rows }) =>
    `M${formatPoint(col, row)}L${formatPoint(col + cols, row)}` +
    `L${formatPoint(col + cols, row + rows)}L${formatPoint(col, row + rows)}z`;
}

/** Returns every `interval`-th inner line. */
export function buildInnerLines(grid: Grid, interval: number): string {
  const { cols, rows } = grid;
  const formatPoint = createPointFormatter(grid);
  return [
    ...range(interval, cols, interval).map(
      (col) => `M${formatPoint(col, 0)}L${formatPoint(col, rows)}`,
    ),
    ...range(interval, rows, interval).map(
      (row) => `M${formatPoint(0, row)}L${formatPoint(cols, row)}`,
    ),
  ].join('');
}

/** Returns the cells of `cellWindow`, as one filled path for each palette entry. */
export function buildCellFills(grid: Grid, pattern: CellGrid, cellWindow: CellRect): string[] {
  if (cellWindow.cols === 0 || cellWindow.rows === 0) return [];
  const buildOutline = createOutlineBuilder(grid);
  const drawnCells = downsampleGrid(cropGrid(pattern, cellWindow), MAX_DRAWN_SIZE);
  const colScale = cellWindow.cols / drawnCells.cols;
  const rowScale = cellWindow.rows / drawnCells.rows;
  return buildRunPaths(drawnCells, (row, startCol, endCol) =>
    buildOutline({
      col: cellWindow.col + startCol * colScale,
      row: cellWindow.row + row * rowScale,
      cols: (endCol - startCol) * colScale,
      rows: rowScale,
    }),
  );
}

/** Returns the codes of `cellWindow` by tone, and the `scale` from their units to image pixels. */
export function buildCellLabels(
  grid: Grid,
  pattern: CellGrid,
  cellWindow: CellRect,
  styles: readonly CellStyle[],
) {
  const scale = computeCellPitch(grid) / LABEL_UNITS;
  const formatPoint = createPointFormatter(grid, scale);
  const paths = { dark: '', light: '', dimmed: '' };
  cropGrid(pattern, cellWindow).cells.forEach((paletteIndex, cellIndex) => {
    if (paletteIndex === EMPTY_CELL) return;
    const { col, row } = getCellPosition(cellWindow, cellIndex);
    const { label, labelTone } = styles[paletteIndex];
    const centre = formatPoint(cellWindow.col + col + 0.5, cellWindow.row + row + 0.5);
    paths[labelTone] += `M${centre}${getLabelPath(label)}`;
  });
  return { ...paths, scale };
}
