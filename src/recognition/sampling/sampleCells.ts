import { clamp } from 'es-toolkit';

import { computeQuantile, pickEvenly } from '../statistics';
import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { computeCellPitch, createCellLocator, type Frame } from './cellFrames';
import type { Fill } from './fill';
import { findCellText } from './findCellText';
import {
  accumulateFrame,
  createGreyImage,
  getBoxHeight,
  getBoxWidth,
  type Box,
  type GreyImage,
} from './greyImage';
import { convertToLuma } from './luma';
import { CELL_FILL_POINTS, createFillSampler } from './sampleFill';
import { createInkSampler, type Ink } from './sampleInk';

export interface CellSample {
  cellIndex: number;
  fill: Fill;
  ink: Ink;
}

export interface SampledChart {
  image: RgbaImage;
  grid: Grid;
  luma: GreyImage;
  /** Pixels per cell. */
  pitch: number;
  locateCell: (cellIndex: number) => Frame;
  /** Where the cells print their codes, in shares of a cell. */
  textWindow: Box;
  /** Row-major, without the transparent cells. */
  cells: CellSample[];
}

const CELLS_PER_STEP = 128;
/** More points would only read the pixels of a small cell again. */
const MAX_FILL_POINTS_PER_PITCH = 3;
const PROBE_CELL_COUNT = 200;
const PROBE_SIZE = 24;
const MIN_PROBE_CONTRAST = 50;
const MIN_CODE_ASPECT_RATIO = 1.15;
const MIN_TEXT_PROBE_COUNT = 3;
const DEFAULT_TEXT_WINDOW: Box = { left: 0.15, top: 0.3, right: 0.85, bottom: 0.7 };

function* findTextWindow(
  luma: GreyImage,
  probes: readonly { frame: Frame; fill: Fill }[],
): Task<Box> {
  const boxes: Box[] = [];
  for (const { frame, fill } of probes) {
    yield { stage: 'sampling', fraction: 0.5 };
    const cell = createGreyImage(PROBE_SIZE, PROBE_SIZE);
    accumulateFrame(luma, frame, cell);
    const { box, contrast } = findCellText(cell, fill.luma);
    // A code is wider than it is high, unlike the dot or cross that may mark an empty cell.
    const isWide = getBoxWidth(box) > MIN_CODE_ASPECT_RATIO * getBoxHeight(box);
    if (contrast > MIN_PROBE_CONTRAST && isWide) boxes.push(box);
  }
  if (boxes.length < MIN_TEXT_PROBE_COUNT) return DEFAULT_TEXT_WINDOW;
  const getEdge = (side: keyof Box, quantile: number) =>
    computeQuantile(
      boxes.map((box) => box[side] / PROBE_SIZE),
      quantile,
    );
  // Wide enough for the longer codes, over the middle of the cell, and clear of the grid lines.
  return {
    left: clamp(getEdge('left', 0.15), 0.12, 0.28),
    top: clamp(getEdge('top', 0.4), 0.15, 0.45),
    right: clamp(getEdge('right', 0.85), 0.72, 0.88),
    bottom: clamp(getEdge('bottom', 0.6), 0.55, 0.85),
  };
}

/** Measures the fill and the ink of each cell. */
export function* sampleCells(image: RgbaImage, grid: Grid): Task<SampledChart> {
  const luma = yield* convertToLuma(image);
  const pitch = computeCellPitch(grid);
  const locateCell = createCellLocator(grid);
  const fillPoints = pickEvenly(CELL_FILL_POINTS, Math.ceil(MAX_FILL_POINTS_PER_PITCH * pitch));
  const sampleFill = createFillSampler(image, fillPoints);
  const cellCount = grid.cols * grid.rows;

  const opaqueCells: { cellIndex: number; frame: Frame; fill: Fill }[] = [];
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    if (cellIndex % CELLS_PER_STEP === 0) {
      yield { stage: 'sampling', fraction: cellIndex / cellCount / 2 };
    }
    const frame = locateCell(cellIndex);
    const fill = sampleFill(frame);
    if (fill) opaqueCells.push({ cellIndex, frame, fill });
  }

  const textWindow = yield* findTextWindow(luma, pickEvenly(opaqueCells, PROBE_CELL_COUNT));
  const sampleInk = createInkSampler(luma, textWindow, pitch);
  const cells: CellSample[] = [];
  for (const { cellIndex, frame, fill } of opaqueCells) {
    if (cells.length % CELLS_PER_STEP === 0) {
      yield { stage: 'sampling', fraction: (1 + cellIndex / cellCount) / 2 };
    }
    cells.push({ cellIndex, fill, ink: sampleInk(frame) });
  }
  return { image, grid, luma, pitch, locateCell, textWindow, cells };
}
