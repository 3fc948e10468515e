import { range } from 'es-toolkit';
import { decodeBestPath } from '../reading/ctc';
import { readText } from '../reading/readText';
import { findCellText } from '../sampling/findCellText';
import { MIN_LEGIBLE_PITCH } from '../sampling/sampleCells';
import { computeQuantile, pickEvenly } from '../statistics';
import { MIN_TEXT_CONTRAST, readCellImage } from './cellPatch';
import { getPosition, transposeLattice, type CellRange, type Lattice } from './lattice';
import { computePixelLuma, transposeRaster, type Raster } from './raster';
import type { RulerAssessment } from './rulerEvidence';
import type { Steps } from './steps';

/** A row of cells. For a column, `raster` and `lattice` are transposed. */
export interface Strip {
  raster: Raster;
  lattice: Lattice;
  isTransposed: boolean;
  cols: CellRange;
  row: number;
}

interface Label {
  col: number;
  text: string;
  fillLuma: number;
}

const MAX_READ_COUNT = 6;
const CONCLUSIVE_LABEL_COUNT = 3;
const MAX_FILL_DIFFERENCE = 12;
/** Positions on the diagonals of a cell, close enough together to hit a single digit. */
const PROBE_OFFSETS = range(13).map((index) => 0.29 + 0.035 * index);
const LETTER_CODE_PATTERN = /^[A-Z]+\d+$/;

function hasLabel({ raster, lattice, row }: Strip, col: number): boolean {
  const lumas = PROBE_OFFSETS.flatMap((offset) =>
    [offset, 1 - offset].map((rowOffset) =>
      computePixelLuma(
        raster.readPixel(
          getPosition(lattice.x, col + offset),
          getPosition(lattice.y, row + rowOffset),
        ),
      ),
    ),
  );
  return Math.max(...lumas) - Math.min(...lumas) >= MIN_TEXT_CONTRAST;
}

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
 * Reads a few cells of `strip`: a ruler counts its cells, whereas beads repeat a code. Returns null
 * if the texts show neither.
 */
export function* assessLabels(strip: Strip): Steps<RulerAssessment | null> {
  if (strip.lattice.x.pitch < MIN_LEGIBLE_PITCH) return null;
  const cols = range(strip.cols.start, strip.cols.end).filter((col) => hasLabel(strip, col));
  // A short ruler that is numbered every five cells has only two labels.
  const minSequenceLength = cols.length === 2 ? 2 : CONCLUSIVE_LABEL_COUNT;
  const labels: Label[] = [];
  for (const col of pickEvenly(cols, MAX_READ_COUNT)) {
    yield;
    const label = readLabel(strip, col);
    const { text, fillLuma } = label;
    labels.push(label);
    if (findSequence(labels, label).length >= minSequenceLength)
      return { evidence: 'strong', fillLuma };
    const repeatCount = labels.filter((other) => other.text === text).length;
    if (repeatCount > 1 && LETTER_CODE_PATTERN.test(text)) return { evidence: 'none', fillLuma };
  }
  return null;
}
