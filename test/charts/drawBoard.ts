import { range } from 'es-toolkit';
import type { ChartOptions, LineOptions, RulerOptions, Side } from './chartOptions';
import { getTextColor, type ChartColour, type ChartPattern } from './chartPattern';
import { drawElement, drawRectangle, drawText, type Rect } from './svg';

const CHECKER_FILL = '#E6E6E6';

function getCellBox(col: number, row: number, pitch: number): Rect {
  return { x: col * pitch, y: row * pitch, width: pitch, height: pitch };
}

function drawEmptyCell(col: number, row: number, { emptyStyle, pitch }: ChartOptions): string {
  const box = getCellBox(col, row, pitch);
  switch (emptyStyle) {
    case 'offWhite':
      return drawRectangle(box, '#F6F4EE');
    case 'checkerboard':
      return (col + row) % 2 === 0 ? drawRectangle(box, '#F0F0F0') : '';
    case 'fineCheckerboard':
      return range(2)
        .map((step) => getCellBox(2 * col + step, 2 * row + step, pitch / 2))
        .map((quarter) => drawRectangle(quarter, CHECKER_FILL))
        .join('');
    case 'dot': {
      const centre = { cx: box.x + pitch / 2, cy: box.y + pitch / 2 };
      return drawElement('circle', { ...centre, r: pitch * 0.08, fill: '#CCCCCC' });
    }
    default:
      return '';
  }
}

function drawShadow(box: Rect): string {
  const offset = box.width * 0.15;
  return drawElement('rect', { ...box, x: box.x + offset, y: box.y + offset, opacity: 0.25 });
}

function drawBead(box: Rect, colour: ChartColour, options: ChartOptions): string {
  const { beadShape, pitch, fontPath, showCodes, codeSize } = options;
  const centre = { cx: box.x + pitch / 2, cy: box.y + pitch / 2 };
  if (beadShape === 'ring') {
    const stroke = { stroke: colour.fill, 'stroke-width': pitch * 0.28 };
    return drawElement('circle', { ...centre, ...stroke, r: pitch * 0.32, fill: 'none' });
  }
  const shape =
    beadShape === 'disc'
      ? drawElement('circle', { ...centre, r: pitch * 0.47, fill: colour.fill })
      : drawRectangle(box, colour.fill);
  if (!showCodes) return shape;
  const maxWidth = pitch * (beadShape === 'disc' ? 0.74 : 0.84);
  const style = { fontPath, size: pitch * codeSize, color: colour.textColor, maxWidth };
  return (
    shape + drawText(colour.printedCode, centre.cx, centre.cy, { ...style, ...options.codeOutline })
  );
}

/** Draws the lattice lines within `box`, which is measured in cells. */
function drawLines(
  box: Rect,
  pitch: number,
  line: LineOptions & { interval?: number; offset?: number; dashed?: boolean },
): string {
  const { interval = 1, offset = 0 } = line;
  const verticals = range(offset, box.width + 1, interval).map(
    (col) => `M${(box.x + col) * pitch} ${box.y * pitch}v${box.height * pitch}`,
  );
  const horizontals = range(offset, box.height + 1, interval).map(
    (row) => `M${box.x * pitch} ${(box.y + row) * pitch}h${box.width * pitch}`,
  );
  return drawElement('path', {
    d: [...verticals, ...horizontals].join(''),
    stroke: line.color,
    'stroke-opacity': line.opacity,
    'stroke-width': line.width,
    'stroke-dasharray': line.dashed ? pitch / 6 : 'none',
  });
}

function drawRuler(side: Side, rulers: RulerOptions, options: ChartOptions): string {
  const { cols, rows, pitch, fontPath, lines } = options;
  const box = {
    top: { x: 0, y: -1, width: cols, height: 1 },
    bottom: { x: 0, y: rows, width: cols, height: 1 },
    left: { x: -1, y: 0, width: 1, height: rows },
    right: { x: cols, y: 0, width: 1, height: rows },
  }[side];
  const cellCount = box.width * box.height;
  const descending = rulers.reversed && (side === 'bottom' || side === 'right');
  const color = getTextColor(rulers.fill ?? options.pageFill);
  const style = { fontPath, size: pitch * options.codeSize, color, maxWidth: pitch * 0.85 };
  const cells = range(cellCount).map((index) => {
    const cell = getCellBox(
      box.x + (index % box.width),
      box.y + Math.floor(index / box.width),
      pitch,
    );
    const background = rulers.fill ? drawRectangle(cell, rulers.fill) : '';
    const label = descending ? cellCount - index : index + 1;
    if (label !== 1 && label % rulers.labelInterval !== 0) return background;
    return background + drawText(String(label), cell.x + pitch / 2, cell.y + pitch / 2, style);
  });
  return cells.join('') + (rulers.ruled && lines ? drawLines(box, pitch, lines) : '');
}

/** Draws the cells, lines and rulers. The origin is the top left corner of the first cell. */
export function drawBoard(pattern: ChartPattern, options: ChartOptions): string {
  const { cols, rows, pitch, lines, boldLines, rulers } = options;
  const emptyCells: string[] = [];
  const shadows: string[] = [];
  const beads: string[] = [];
  pattern.forEach((colour, cellIndex) => {
    const col = cellIndex % cols;
    const row = Math.floor(cellIndex / cols);
    if (!colour) {
      emptyCells.push(drawEmptyCell(col, row, options));
      return;
    }
    const box = getCellBox(col, row, pitch);
    if (options.shadow && options.beadShape === 'square') shadows.push(drawShadow(box));
    beads.push(drawBead(box, colour, options));
  });
  const board = { x: 0, y: 0, width: cols, height: rows };
  return [
    emptyCells,
    shadows,
    beads,
    rulers?.sides.map((side) => drawRuler(side, rulers, options)) ?? [],
    [lines, boldLines].map((line) => (line ? drawLines(board, pitch, line) : '')),
  ]
    .flat()
    .join('');
}
