import { extendBox, type Box, type GreyImage } from '../sampling/greyImage';
import type { Task } from '../task';
import { findRuns, MAX_RUN_LENGTH, type Run } from './findRuns';

/** A connected set of strokes: one character, or several that touch. */
export interface Glyph extends Box {
  polarity: number;
  /** In pixels. */
  area: number;
  lumaSum: number;
}

/** A node of a union-find forest. Only a root's box, area and luma describe the whole glyph. */
interface Component extends Glyph {
  run: Run;
  parent: Component | null;
}

const MIN_GLYPH_HEIGHT = 5;
const ROWS_PER_STEP = 4;

function createComponent(run: Run, y: number): Component {
  const { start: left, end: right, polarity } = run;
  const area = right - left;
  return {
    left,
    top: y,
    right,
    bottom: y + 1,
    polarity,
    area,
    lumaSum: area * run.luma,
    run,
    parent: null,
  };
}

function findRoot(component: Component): Component {
  let root = component;
  while (root.parent) root = root.parent;
  return root;
}

/** Dark text and its swatch are both darker than their sides, but span different ranges of luma. */
function isSameStroke(first: Run, second: Run): boolean {
  if (first.polarity !== second.polarity) return false;
  const firstPeak = first.luma * first.polarity;
  const secondPeak = second.luma * second.polarity;
  const overlap =
    Math.min(firstPeak, secondPeak) -
    Math.max(firstPeak - first.contrast, secondPeak - second.contrast);
  return overlap > Math.min(first.contrast, second.contrast) / 2;
}

/** Merges the components whose runs touch, diagonally too. */
function connectRows(upperRow: Component[], lowerRow: Component[]): void {
  let firstIndex = 0;
  for (const component of lowerRow) {
    const { run } = component;
    while (firstIndex < upperRow.length && upperRow[firstIndex].run.end < run.start) firstIndex++;
    for (let index = firstIndex; index < upperRow.length; index++) {
      if (upperRow[index].run.start > run.end) break;
      if (!isSameStroke(upperRow[index].run, run)) continue;
      const upper = findRoot(upperRow[index]);
      const lower = findRoot(component);
      if (upper === lower) continue;
      lower.parent = upper;
      upper.area += lower.area;
      upper.lumaSum += lower.lumaSum;
      extendBox(upper, lower);
    }
  }
}

/** Finds the components of light or dark strokes outside `excluded` that are as high as text. */
export function* findGlyphs({ width, height, data }: GreyImage, excluded: Box): Task<Glyph[]> {
  const roots: Component[] = [];
  let upperRow: Component[] = [];
  for (let y = 0; y < height; y++) {
    if (y % ROWS_PER_STEP === 0) yield { stage: 'reading', fraction: y / height };
    const pixels = data.subarray(y * width, (y + 1) * width);
    const runs =
      y < excluded.top || y >= excluded.bottom
        ? findRuns(pixels, 0, width)
        : [...findRuns(pixels, 0, excluded.left), ...findRuns(pixels, excluded.right, width)];
    const row = runs.map((run) => createComponent(run, y));
    connectRows(upperRow, row);
    roots.push(...row.filter((component) => !component.parent));
    upperRow = row;
  }
  return roots.filter(
    ({ parent, top, bottom }) =>
      !parent && bottom - top >= MIN_GLYPH_HEIGHT && bottom - top <= MAX_RUN_LENGTH,
  );
}
