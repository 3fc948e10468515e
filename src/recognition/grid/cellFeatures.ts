import type { Point } from '@/core/homography';
import { measureContrast } from '../packedPixels';
import { hasLeftEdge } from './cellEdges';
import { countAxisCells, getPosition, transposeLattice, type Lattice } from './lattice';
import { transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

/** `misaligned` content, such as a title or a legend, takes no account of the cell's outline. */
export type CellContent = 'blank' | 'outlined' | 'centredMark' | 'roundBead' | 'misaligned';

export interface CellFeatures {
  /** 0xBBGGRR. */
  fill: number;
  content: CellContent;
  hasLeftEdge: boolean;
  hasTopEdge: boolean;
}

/** The centre and size of a cell, in pixels. */
interface CellBox extends Point {
  width: number;
  height: number;
}

/** Diagonal offset from the centre, in cells, that is outside a code but inside a disc or ring. */
const FILL_OFFSET = { x: 0.24, y: 0.3 };
/** Diagonal offset from the centre, in cells, that is outside a disc but clear of the lines. */
const CORNER_OFFSET = { x: 0.42, y: 0.42 };
const MARK_OFFSETS = [-0.2, -0.13, -0.07, 0, 0.07, 0.13, 0.2];
const CROSSING_OFFSETS = [-0.3, -0.18, -0.06, 0.06, 0.18, 0.3];
/** A wide code blurs into the sides of its cell by less than this share of its contrast. */
const MAX_CROSSING_RATIO = 0.7;
const REPEAT_OFFSETS = [-0.3, -0.1, 0.1, 0.3];
/** As a share of the cell's ink. */
const MAX_REPEAT_DIFFERENCE = 0.6;
const MIN_FILL_CONTRAST = 12;
const MIN_MARK_CONTRAST = 40;
/** Above the contrast of most watermarks. */
const MIN_MISALIGNED_CONTRAST = 90;

function readDiagonals({ readPixel }: Raster, { x, y, width, height }: CellBox, offset: Point) {
  const dx = offset.x * width;
  const dy = offset.y * height;
  return [
    readPixel(x - dx, y - dy),
    readPixel(x + dx, y - dy),
    readPixel(x + dx, y + dy),
    readPixel(x - dx, y + dy),
  ];
}

function measureSpread(pixels: number[], reference: number): number {
  let spread = 0;
  for (let index = 0; index < pixels.length; index++) {
    const contrast = measureContrast(pixels[index], reference);
    if (contrast > spread) spread = contrast;
  }
  return spread;
}

/** Returns a pixel of the more alike pair, which a stray stroke is unlikely to have touched. */
function selectFill(pixels: number[]): number {
  return measureContrast(pixels[0], pixels[1]) <= measureContrast(pixels[2], pixels[3])
    ? pixels[0]
    : pixels[2];
}

function measureMarkContrast(
  { readPixel }: Raster,
  { x, y, width, height }: CellBox,
  fill: number,
): number {
  const pixels = MARK_OFFSETS.map((offset) =>
    readPixel(x + offset * width, y + (offset * height) / 2),
  );
  return measureSpread(pixels, fill);
}

/**
 * Returns the largest variation along one side of the cell, which is high where text crosses it.
 */
function measureCrossingContrast({ readPixel }: Raster, { x, y, width, height }: CellBox): number {
  let contrast = 0;
  for (let side = -0.5; side <= 0.5; side++) {
    const vertical = CROSSING_OFFSETS.map((offset) =>
      readPixel(x + side * width, y + offset * height),
    );
    const horizontal = CROSSING_OFFSETS.map((offset) =>
      readPixel(x + offset * width, y + side * height),
    );
    contrast = Math.max(
      contrast,
      measureSpread(vertical, vertical[0]),
      measureSpread(horizontal, horizontal[0]),
    );
  }
  return contrast;
}

function isRoundBead(raster: Raster, box: CellBox, fill: number, fillSpread: number): boolean {
  return readDiagonals(raster, box, CORNER_OFFSET).every(
    (pixel) => measureContrast(pixel, fill) >= MIN_FILL_CONTRAST + fillSpread,
  );
}

/** Tests whether the cell's ink recurs in the cell that is `cols` and `rows` away. */
function repeatsAt(
  { readPixel }: Raster,
  { x, y, width, height }: CellBox,
  fill: number,
  cols: number,
  rows: number,
): boolean {
  let ink = 0;
  let difference = 0;
  for (const offsetY of REPEAT_OFFSETS) {
    for (const offsetX of REPEAT_OFFSETS) {
      const pixel = readPixel(x + offsetX * width, y + offsetY * height);
      ink += measureContrast(pixel, fill);
      difference += measureContrast(
        pixel,
        readPixel(x + (offsetX + cols) * width, y + (offsetY + rows) * height),
      );
    }
  }
  return difference < MAX_REPEAT_DIFFERENCE * ink;
}

function classifyInk(raster: Raster, box: CellBox, fill: number, fillSpread: number): CellContent {
  if (fillSpread < MIN_MISALIGNED_CONTRAST) {
    const markContrast = measureMarkContrast(raster, box, fill);
    if (markContrast < MIN_MARK_CONTRAST) return 'blank';
    const crossingContrast = measureCrossingContrast(raster, box);
    if (crossingContrast < MAX_CROSSING_RATIO * markContrast) return 'centredMark';
    if (crossingContrast < MIN_MISALIGNED_CONTRAST) return 'blank';
  }
  // A large code fills its cell as other text does, but recurs in the next cell on both axes.
  const isRepeated =
    [-1, 1].some((step) => repeatsAt(raster, box, fill, step, 0)) &&
    [-1, 1].some((step) => repeatsAt(raster, box, fill, 0, step));
  return isRepeated ? 'centredMark' : 'misaligned';
}

function measureCell(
  raster: Raster,
  box: CellBox,
  isLeftRuled: boolean,
  isTopRuled: boolean,
): CellFeatures {
  const fillPixels = readDiagonals(raster, box, FILL_OFFSET);
  const fill = selectFill(fillPixels);
  const fillSpread = measureSpread(fillPixels, fill);
  let content: CellContent = 'outlined';
  if (isRoundBead(raster, box, fill, fillSpread)) content = 'roundBead';
  else if (!isLeftRuled || !isTopRuled) content = classifyInk(raster, box, fill, fillSpread);
  return { fill, content, hasLeftEdge: isLeftRuled, hasTopEdge: isTopRuled };
}

/** Describes every cell of `lattice` within the raster, indexed by row and then by column. */
export function* measureCellFeatures(raster: Raster, lattice: Lattice): Steps<CellFeatures[][]> {
  const transposedRaster = transposeRaster(raster);
  const transposedLattice = transposeLattice(lattice);
  const width = lattice.x.pitch;
  const height = lattice.y.pitch;
  const colCount = countAxisCells(lattice.x, raster.width);
  const rowCount = countAxisCells(lattice.y, raster.height);
  const cells: CellFeatures[][] = [];
  for (let row = 0; row < rowCount; row++) {
    const y = getPosition(lattice.y, row + 0.5);
    cells.push([]);
    for (let col = 0; col < colCount; col++) {
      const x = getPosition(lattice.x, col + 0.5);
      const isLeftRuled = hasLeftEdge(raster, lattice, col, row);
      const isTopRuled = hasLeftEdge(transposedRaster, transposedLattice, row, col);
      cells[row].push(measureCell(raster, { x, y, width, height }, isLeftRuled, isTopRuled));
    }
    yield;
  }
  return cells;
}
