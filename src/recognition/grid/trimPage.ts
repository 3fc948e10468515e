import { range } from 'es-toolkit';
import { hasLeftEdge } from './cellEdges';
import { getRangeLength, type Extent, type Lattice } from './lattice';
import type { Raster } from './raster';
import { findRepeatedCells } from './repeatedCells';
import type { Steps } from './steps';
import {
  insetExtent,
  listInkedCols,
  listOuterStrips,
  MIN_CODE_CONTRAST,
  shiftStrip,
  type Strip,
} from './strip';
import { countLabels } from './stripLabels';

const MAX_SEARCH_DEPTH = 20;
/** Shares of a strip's cells that have an edge, or a mark. */
const MIN_RULED_SHARE = 0.6;
const MAX_PLAIN_SHARE = 0.2;
/** Below the dots and checkerboards that mark empty cells. */
const MIN_FAINT_MARK_CONTRAST = 20;
/** Above the contrast of a translucent watermark. */
const MIN_PAGE_TEXT_CONTRAST = 120;
/** Fewer labels that are no codes may just be misread. */
const MIN_OTHER_LABEL_COUNT = 3;

function measureRuledShare({ raster, lattice, cols, row }: Strip): number {
  const ruledCols = range(cols.start, cols.end).filter((col) =>
    hasLeftEdge(raster, lattice, col, row),
  );
  return ruledCols.length / getRangeLength(cols);
}

/** Counts the strips before the first that repeats a code. Returns null without legible codes. */
function* measureCodeDepth(outerStrip: Strip): Steps<number | null> {
  for (let depth = 0; depth < MAX_SEARCH_DEPTH; depth++) {
    yield;
    const strip = shiftStrip(outerStrip, depth);
    const cols = findRepeatedCells(strip).repeatedCols.slice(0, MIN_OTHER_LABEL_COUNT);
    const { codeCount, otherCount } = yield* countLabels(strip, cols);
    if (codeCount > 0) return depth;
    if (otherCount >= MIN_OTHER_LABEL_COUNT) break;
  }
  return null;
}

function* hasPageText(strip: Strip): Steps<boolean> {
  if (measureRuledShare(strip) >= MIN_RULED_SHARE) return false;
  // Misread codes must not pass for text.
  if (findRepeatedCells(strip).repeatedCols.length > 0) return false;
  const inkedCols = listInkedCols(strip, MIN_PAGE_TEXT_CONTRAST);
  return (yield* countLabels(strip, inkedCols)).otherCount >= MIN_OTHER_LABEL_COUNT;
}

/** A row of a board in another tint than the page has an edge at each end. */
function hasEndEdges({ raster, lattice, cols, row }: Strip): boolean {
  return [cols.start, cols.end].every((col) => hasLeftEdge(raster, lattice, col, row));
}

function* isPlainPage(strip: Strip): Steps<boolean> {
  const markedCols = listInkedCols(strip, MIN_FAINT_MARK_CONTRAST);
  const markedShare = markedCols.length / getRangeLength(strip.cols);
  return (
    !hasEndEdges(strip) &&
    Math.max(markedShare, measureRuledShare(strip)) <= MAX_PLAIN_SHARE &&
    listInkedCols(strip, MIN_CODE_CONTRAST).length === 0 &&
    (yield* countLabels(strip, markedCols)).codeCount === 0
  );
}

/** Counts how many of the `marginCount` strips outside `codeStrip` are text or lie beyond it. */
function* countTextStrips(codeStrip: Strip, marginCount: number): Steps<number> {
  for (let offset = 0; offset < marginCount; offset++) {
    if (yield* hasPageText(shiftStrip(codeStrip, -1 - offset))) return marginCount - offset;
  }
  return 0;
}

/** Counts the plain strips among the `marginCount` that lie between the page and the codes. */
function* countPlainStrips(outerStrip: Strip, marginCount: number): Steps<number> {
  let count = 0;
  while (count < marginCount && (yield* isPlainPage(shiftStrip(outerStrip, count)))) count++;
  return count;
}

/**
 * Where no lines bound a chart with codes, `extent` can include a part of the page. Removes its
 * titles, legends and rulers, and then its plain margins.
 */
export function* trimPage(raster: Raster, lattice: Lattice, extent: Extent): Steps<Extent> {
  const listStrips = (insets: number[]) =>
    listOuterStrips(raster, lattice, insetExtent(extent, insets));
  const codeDepths: number[] = [];
  for (const strip of listOuterStrips(raster, lattice, extent)) {
    const depth = measureRuledShare(strip) >= MIN_RULED_SHARE ? 0 : yield* measureCodeDepth(strip);
    if (depth === null) return extent;
    codeDepths.push(depth);
  }
  const textCounts: number[] = [];
  for (const [side, strip] of listStrips(codeDepths).entries()) {
    textCounts.push(yield* countTextStrips(strip, codeDepths[side]));
  }
  const plainCounts: number[] = [];
  for (const [side, strip] of listStrips(textCounts).entries()) {
    plainCounts.push(yield* countPlainStrips(strip, codeDepths[side] - textCounts[side]));
  }
  return insetExtent(insetExtent(extent, textCounts), plainCounts);
}
