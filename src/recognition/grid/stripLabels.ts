import { MIN_LEGIBLE_PITCH, RELIABLE_PITCH } from '../legibility';
import { decodeBestPath } from '../reading/ctc';
import { readText } from '../reading/readText';
import { findCellText } from '../sampling/findCellText';
import { MIN_TEXT_CONTRAST } from '../sampling/luma';
import { computeQuantile, pickEvenly } from '../statistics';
import { readCellImage } from './cellPatch';
import { transposeLattice } from './lattice';
import { transposeRaster } from './raster';
import { MIN_LABEL_COUNT, type RulerAssessment } from './rulerEvidence';
import type { Steps } from './steps';
import { listInkedCols, type Strip } from './strip';

interface Label {
  col: number;
  text: string;
  fillLuma: number;
}

const MAX_READ_COUNT = 6;
const CONCLUSIVE_LABEL_COUNT = 3;
const MAX_FILL_DIFFERENCE = 12;
const NO_RULER: RulerAssessment = { evidence: 'none', fillLuma: 0 };
const LETTER_CODE_PATTERN = /^[A-Z]+\d+$/;

function readLabel({ raster, lattice, isTransposed, row }: Strip, col: number): Label {
  const image = isTransposed
    ? readCellImage(transposeRaster(raster), transposeLattice(lattice), row, col)
    : readCellImage(raster, lattice, col, row);
  const fillLuma = computeQuantile(image.data, 0.5);
  return { col, fillLuma, text: decodeBestPath(readText(image, findCellText(image, fillLuma))) };
}

/** Returns the labels on the fill of `last` that count up or down to it by one a cell. */
function findSequence(labels: Label[], last: Label): Label[] {
  const [ascending, descending] = [1, -1].map((step) =>
    labels.filter(
      ({ col, text, fillLuma }) =>
        parseInt(text, 10) - parseInt(last.text, 10) === step * (col - last.col) &&
        Math.abs(fillLuma - last.fillLuma) <= MAX_FILL_DIFFERENCE,
    ),
  );
  return ascending.length >= descending.length ? ascending : descending;
}

/**
 * Reads a few cells of `strip`: a ruler counts its cells, whereas beads repeat a code and empty
 * cells hold no text. Returns null if the texts are inconclusive.
 */
export function* assessLabels(strip: Strip): Steps<RulerAssessment | null> {
  if (strip.lattice.x.pitch < MIN_LEGIBLE_PITCH) return null;
  const cols = listInkedCols(strip, MIN_TEXT_CONTRAST);
  // A short ruler that is numbered every five cells has only two labels.
  const minSequenceLength =
    cols.length === MIN_LABEL_COUNT ? MIN_LABEL_COUNT : CONCLUSIVE_LABEL_COUNT;
  const labels: Label[] = [];
  for (const col of pickEvenly(cols, MAX_READ_COUNT)) {
    yield;
    const label = readLabel(strip, col);
    const { text, fillLuma } = label;
    labels.push(label);
    if (findSequence(labels, label).length >= minSequenceLength)
      return { evidence: 'strong', fillLuma };
    const repeatCount = labels.filter((other) => other.text === text).length;
    if (repeatCount > 1 && LETTER_CODE_PATTERN.test(text)) return NO_RULER;
  }
  const isFullyRead = labels.length === cols.length && strip.lattice.x.pitch >= RELIABLE_PITCH;
  const textCount = labels.filter(({ text }) => text !== '').length;
  return isFullyRead && textCount < MIN_LABEL_COUNT ? NO_RULER : null;
}

/** Reads a few of the cells at `cols`, and counts those that hold a code and the others. */
export function* countLabels(
  strip: Strip,
  cols: number[],
): Steps<{ codeCount: number; otherCount: number }> {
  const sampleCols = pickEvenly(cols, MAX_READ_COUNT);
  let codeCount = 0;
  for (const col of sampleCols) {
    yield;
    if (LETTER_CODE_PATTERN.test(readLabel(strip, col).text)) codeCount++;
  }
  return { codeCount, otherCount: sampleCols.length - codeCount };
}
