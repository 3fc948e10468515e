import { memoize, range } from 'es-toolkit';

import type { CellRect } from '../cellRect';
import type { Point } from '../homography';
import { buildTextPath } from './textPaths';
import {
  convertToPatternPoint,
  getPegIndex,
  getRulerNumber,
  type Axis,
  type ViewArea,
} from './viewArea';

/** The cells between the lines of each weight, heaviest first. */
const LINE_INTERVALS = [
  ['major', 10],
  ['minor', 5],
  ['cell', 1],
] as const;
const RULER_INTERVALS = [1, 2, 5, 10, 20, 50];
const MAX_RULER_INTERVAL = 100;
// In points.
const MIN_LINE_SPACING = 7;
const MIN_HEAVY_LINE_SPACING = 24;
const NUMBER_FONT_SIZE = 12;
const NUMBER_HEIGHT = 15;
const DIGIT_WIDTH = 9;

/** One point in the units of `buildNumberPath`. */
export const NUMBER_UNITS = 12;

export type LineWeight = (typeof LINE_INTERVALS)[number][0] | 'board';

function getLineWeight(area: ViewArea, axis: Axis, viewEdge: number, scale: number) {
  const { x, y } = convertToPatternPoint(area, { x: viewEdge, y: viewEdge });
  const pegIndex = getPegIndex(area.layout, axis, axis === 'col' ? x : y);
  if (area.layout && pegIndex === 0) return 'board';
  return LINE_INTERVALS.find(([weight, interval]) => {
    const minSpacing = weight === 'cell' ? MIN_LINE_SPACING : MIN_HEAVY_LINE_SPACING;
    return pegIndex % interval === 0 && interval * scale >= minSpacing;
  })?.[0];
}

/** Returns path data in cells from the top left of `window`. Lines count from the board's edge. */
export function buildGridLines(
  area: ViewArea,
  cellWindow: CellRect,
  scale: number,
): Record<LineWeight, string> {
  const paths = { cell: '', minor: '', major: '', board: '' };
  for (let col = 0; col <= cellWindow.cols; col++) {
    const weight = getLineWeight(area, 'col', cellWindow.col + col, scale);
    if (weight) paths[weight] += `M${col} 0V${cellWindow.rows}`;
  }
  for (let row = 0; row <= cellWindow.rows; row++) {
    const weight = getLineWeight(area, 'row', cellWindow.row + row, scale);
    if (weight) paths[weight] += `M0 ${row}H${cellWindow.cols}`;
  }
  return paths;
}

const LENGTH_KEYS = { col: 'cols', row: 'rows' } as const;

/** Returns the points that one number takes along its ruler. */
export function getNumberLength(area: ViewArea, axis: Axis): number {
  if (axis === 'row') return NUMBER_HEIGHT;
  const maxNumber = Math.max(
    getRulerNumber(area, axis, 0),
    getRulerNumber(area, axis, area.cols - 1),
  );
  return String(maxNumber).length * DIGIT_WIDTH;
}

/** Returns the columns or rows of `window` whose numbers are shown, so that none overlap. */
export function listNumberedIndices(
  area: ViewArea,
  axis: Axis,
  cellWindow: CellRect,
  scale: number,
): number[] {
  const numberLength = getNumberLength(area, axis);
  const interval =
    RULER_INTERVALS.find((candidate) => candidate * scale >= numberLength) ?? MAX_RULER_INTERVAL;
  return range(cellWindow[axis], cellWindow[axis] + cellWindow[LENGTH_KEYS[axis]]).filter(
    (viewIndex) => getRulerNumber(area, axis, viewIndex) % interval === 0,
  );
}

const getDigitsPath = memoize((value: number) =>
  buildTextPath([String(value)], NUMBER_FONT_SIZE * NUMBER_UNITS),
);

/** `centre` is in points. */
export function buildNumberPath(value: number, centre: Point): string {
  const origin = `${Math.round(centre.x * NUMBER_UNITS)} ${Math.round(centre.y * NUMBER_UNITS)}`;
  return `M${origin}${getDigitsPath(value)}`;
}
