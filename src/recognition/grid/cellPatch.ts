import { mean, median, range } from 'es-toolkit';
import { computeLuma } from '../packedPixels';
import { createGreyImage, type GreyImage } from '../sampling/greyImage';
import { MIN_TEXT_CONTRAST } from '../sampling/luma';
import { getPosition, MARGIN_OFFSETS, type Lattice } from './lattice';
import type { Raster } from './raster';

/** A small greyscale bitmap of the inside of a cell. */
export interface CellPatch {
  lumas: number[];
  fillLuma: number;
  /** Luma difference from the fill at each sample point. */
  ink: number[];
  meanInk: number;
  hasText: boolean;
}

/** Sample positions along each axis of a cell, clear of its lines. */
const PATCH_OFFSETS = range(10).map((index) => 0.2 + (0.6 * index) / 9);
const CELL_IMAGE_SIZE = 32;

function interpolateLuma({ readPixel }: Raster, x: number, y: number): number {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  const weightX = x - 0.5 - left;
  const weightY = y - 0.5 - top;
  const readRow = (row: number) =>
    computeLuma(readPixel(left, row)) * (1 - weightX) +
    computeLuma(readPixel(left + 1, row)) * weightX;
  return readRow(top) * (1 - weightY) + readRow(top + 1) * weightY;
}

/** Returns a function that samples a cell, row-major, at offsets from 0 to 1 along each axis. */
function createLumaReader(raster: Raster, { x, y }: Lattice, col: number, row: number) {
  return (colOffsets: number[], rowOffsets: number[]) => {
    const positionsX = colOffsets.map((offset) => getPosition(x, col + offset));
    return rowOffsets.flatMap((offset) => {
      const positionY = getPosition(y, row + offset);
      return positionsX.map((positionX) => interpolateLuma(raster, positionX, positionY));
    });
  };
}

export function readCellImage(
  raster: Raster,
  lattice: Lattice,
  col: number,
  row: number,
): GreyImage {
  const image = createGreyImage(CELL_IMAGE_SIZE, CELL_IMAGE_SIZE);
  const offsets = range(CELL_IMAGE_SIZE).map((index) => (index + 0.5) / CELL_IMAGE_SIZE);
  image.data.set(createLumaReader(raster, lattice, col, row)(offsets, offsets));
  return image;
}

export function readPatch(raster: Raster, lattice: Lattice, col: number, row: number): CellPatch {
  const readLumas = createLumaReader(raster, lattice, col, row);
  const lumas = readLumas(PATCH_OFFSETS, PATCH_OFFSETS);
  // Wide text reaches two of the margins and draws them towards the mean, so the other two count.
  const rowMargin = median(readLumas(PATCH_OFFSETS, MARGIN_OFFSETS));
  const colMargin = median(readLumas(MARGIN_OFFSETS, PATCH_OFFSETS));
  const meanLuma = mean(lumas);
  const fillLuma =
    Math.abs(rowMargin - meanLuma) >= Math.abs(colMargin - meanLuma) ? rowMargin : colMargin;
  const ink = lumas.map((luma) => Math.abs(luma - fillLuma));
  return {
    lumas,
    fillLuma,
    ink,
    meanInk: mean(ink),
    hasText: Math.max(...ink) >= MIN_TEXT_CONTRAST,
  };
}

function computeMeanDifference(first: number[], second: number[]): number {
  return mean(first.map((value, index) => Math.abs(value - second[index])));
}

/** Returns 0 for identical ink and 1 for ink that does not overlap. */
export function measureInkDifference(first: CellPatch, second: CellPatch): number {
  return computeMeanDifference(first.ink, second.ink) / (first.meanInk + second.meanInk || 1);
}

/** Returns the mean luma difference between two cells, fills included. */
export function measureLumaDifference(first: CellPatch, second: CellPatch): number {
  return computeMeanDifference(first.lumas, second.lumas);
}

export function computeMedianFill(patches: CellPatch[]): number {
  return median(patches.map(({ fillLuma }) => fillLuma));
}

export function computeMedianInk(patches: CellPatch[]): number {
  return median(patches.map(({ meanInk }) => meanInk));
}
