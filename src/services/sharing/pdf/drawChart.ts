import { escape, range, round } from 'es-toolkit';

import type { Board } from '@/core/boards';
import { cropGrid, getGridRect, type CellRect } from '@/core/cellRect';
import { EMPTY_CELL, type CellGrid } from '@/core/pattern';
import { buildRunPaths } from '@/core/previewPaths';

import { getLabelFontSize, type LabelledColour } from './cellLabels';
import { RULER_SIZE } from './pageLayout';
import {
  BASELINE_OFFSET_IN_EMS,
  drawElement,
  drawText,
  PAPER_COLOR,
  SECONDARY_COLOR,
  TEXT_COLOR,
} from './svg';

const MAJOR_LINE_INTERVAL = 5;
const MAX_BOARD_BADGE_RADIUS = 3.5;

/** A pattern, and where on the page the top left cell of the drawn part lies. */
export interface Chart {
  grid: CellGrid;
  /** By colour id. */
  colours: Record<string, LabelledColour>;
  cellSize: number;
  x: number;
  y: number;
}

function drawPositioned({ x, y }: Chart, parts: string[]): string {
  const attributes = { transform: `translate(${x} ${y})`, 'text-anchor': 'middle' };
  return drawElement('g', attributes, parts.join(''));
}

function drawFills({ grid, colours, cellSize }: Chart): string {
  const paths = buildRunPaths(
    grid,
    (row, startCol, endCol) => `M${startCol} ${row}H${endCol}v1H${startCol}z`,
  ).map((d, index) => d && drawElement('path', { d, fill: colours[grid.palette[index]].hex }));
  return drawElement('g', { transform: `scale(${cellSize})` }, paths.join(''));
}

/** Runs for every cell, so it escapes each label and formats each coordinate only once. */
function drawLabels({ grid, colours, cellSize }: Chart): string {
  const { cols, rows, palette, cells } = grid;
  const centres = range(Math.max(cols, rows)).map(
    (index) => `${round((index + 0.5) * cellSize, 2)}`,
  );
  const labels: string[] = [];
  const texts = palette.map(() => '');
  cells.forEach((cell, cellIndex) => {
    if (cell === EMPTY_CELL) return;
    labels[cell] ??= escape(colours[palette[cell]].label);
    const y = centres[Math.floor(cellIndex / cols)];
    texts[cell] += `<text x="${centres[cellIndex % cols]}" y="${y}">${labels[cell]}</text>`;
  });
  const groups = texts.map((markup, index) => {
    if (markup === '') return '';
    const { label, labelColor } = colours[palette[index]];
    const fontSize = getLabelFontSize(label, cellSize);
    const transform = `translate(0 ${round(BASELINE_OFFSET_IN_EMS * fontSize, 2)})`;
    return drawElement('g', { fill: labelColor, 'font-size': fontSize, transform }, markup);
  });
  return groups.join('');
}

function drawGridLines(tile: CellRect, cellSize: number): string {
  const listLines = (start: number, length: number, buildLine: (index: number) => string) =>
    range(length + 1).map((index) => ({
      d: buildLine(index),
      isMajor: index % length === 0 || (start + index) % MAJOR_LINE_INTERVAL === 0,
    }));
  const lines = [
    ...listLines(tile.col, tile.cols, (col) => `M${col} 0V${tile.rows}`),
    ...listLines(tile.row, tile.rows, (row) => `M0 ${row}H${tile.cols}`),
  ];
  const drawLines = (isMajor: boolean, stroke: string, width: number) =>
    drawElement('path', {
      d: lines.map((line) => (line.isMajor === isMajor ? line.d : '')).join(''),
      transform: `scale(${cellSize})`,
      stroke,
      'stroke-width': width / cellSize,
    });
  return drawLines(false, '#999', 0.08) + drawLines(true, TEXT_COLOR, 0.2);
}

/** Numbers the columns and rows from 1, on all four sides. */
function drawRulers({ col, row, cols, rows }: CellRect, cellSize: number): string {
  const fontSize = 0.9 * getLabelFontSize(String(Math.max(col + cols, row + rows)), cellSize);
  const drawNumber = (index: number, x: number, y: number) =>
    `<text x="${x.toFixed(2)}" y="${y.toFixed(2)}">${index + 1}</text>`;
  const gap = RULER_SIZE / 2;
  const colNumbers = range(cols).map((index) => {
    const x = (index + 0.5) * cellSize;
    return drawNumber(col + index, x, -gap) + drawNumber(col + index, x, rows * cellSize + gap);
  });
  const rowNumbers = range(rows).map((index) => {
    const y = (index + 0.5) * cellSize;
    return drawNumber(row + index, -gap, y) + drawNumber(row + index, cols * cellSize + gap, y);
  });
  const attributes = {
    fill: SECONDARY_COLOR,
    'font-size': fontSize,
    transform: `translate(0 ${round(BASELINE_OFFSET_IN_EMS * fontSize, 2)})`,
  };
  return drawElement('g', attributes, [...colNumbers, ...rowNumbers].join(''));
}

/** As in the viewer, the rulers and heavy lines count the pegs of `board`. */
export function drawTileChart(chart: Chart, tile: CellRect, board: Board): string {
  const pegRect = {
    ...tile,
    col: board.pegCol + tile.col - board.col,
    row: board.pegRow + tile.row - board.row,
  };
  const croppedChart = { ...chart, grid: cropGrid(chart.grid, tile) };
  return drawPositioned(chart, [
    drawFills(croppedChart),
    drawGridLines(pegRect, chart.cellSize),
    drawLabels(croppedChart),
    drawRulers(pegRect, chart.cellSize),
  ]);
}

function drawRect(rect: CellRect, cellSize: number, fill = 'none'): string {
  return drawElement('rect', {
    x: rect.col * cellSize,
    y: rect.row * cellSize,
    width: rect.cols * cellSize,
    height: rect.rows * cellSize,
    fill,
    stroke: TEXT_COLOR,
    'stroke-width': 0.25,
  });
}

function drawOutline({ grid, cellSize }: Chart): string {
  return drawRect(getGridRect(grid), cellSize);
}

function drawBoardBadge(board: Board, cellSize: number): string {
  const x = (board.col + board.cols / 2) * cellSize;
  const y = (board.row + board.rows / 2) * cellSize;
  const radius = Math.min(MAX_BOARD_BADGE_RADIUS, 2 + cellSize);
  const circle = { cx: x, cy: y, r: radius, fill: PAPER_COLOR, stroke: TEXT_COLOR };
  const baseline = y + BASELINE_OFFSET_IN_EMS * radius;
  return (
    drawElement('circle', { ...circle, 'stroke-width': 0.2 }) +
    drawText(String(board.number), { x, y: baseline, 'font-size': radius, 'font-weight': 700 })
  );
}

export function drawOverviewChart(chart: Chart, boards: readonly Board[]): string {
  const numberedBoards = boards.length > 1 ? boards : [];
  return drawPositioned(chart, [
    drawFills(chart),
    drawOutline(chart),
    ...numberedBoards.map((board) => drawRect(board, chart.cellSize)),
    ...numberedBoards.map((board) => drawBoardBadge(board, chart.cellSize)),
  ]);
}

/** Shows where `tile` lies in the pattern. */
export function drawLocator(chart: Chart, tile: CellRect): string {
  return drawPositioned(chart, [
    drawOutline(chart),
    drawRect(tile, chart.cellSize, SECONDARY_COLOR),
  ]);
}
