import { hasVerticalEdge } from './cellEdges';
import { countCells, getPosition, type Lattice } from './lattice';
import { measureContrast, transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

/** `misaligned` content, such as a title or a legend, takes no account of the cell's outline. */
export type CellContent = 'blank' | 'centredMark' | 'roundBead' | 'misaligned';

export interface CellFeatures {
  /** 0xRRGGBB. */
  fill: number;
  content: CellContent;
  /** Whether a line or a change of fill runs along the whole side. */
  hasLeftEdge: boolean;
  hasTopEdge: boolean;
}

/** Diagonal offset from the centre, in cells, that is outside a code but inside a disc or ring. */
const FILL_OFFSET = 0.26;
/** Diagonal offset from the centre, in cells, that is outside a disc but clear of the lines. */
const CORNER_OFFSET = 0.42;
const MARK_OFFSETS = [-0.2, -0.13, -0.07, 0, 0.07, 0.13, 0.2];
const MIN_FILL_CONTRAST = 12;
const MIN_MARK_CONTRAST = 40;
/** Above the contrast of most watermarks. */
const MIN_MISALIGNED_CONTRAST = 70;

function readDiagonals({ readPixel }: Raster, x: number, y: number, dx: number, dy: number) {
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

function classifyCell(
  raster: Raster,
  lattice: Lattice,
  x: number,
  y: number,
  fillPixels: number[],
  fill: number,
): CellContent {
  const width = lattice.x.pitch;
  const height = lattice.y.pitch;
  const fillSpread = measureSpread(fillPixels, fill);
  const minCornerContrast = MIN_FILL_CONTRAST + fillSpread;
  const corners = readDiagonals(raster, x, y, CORNER_OFFSET * width, CORNER_OFFSET * height);
  if (corners.every((pixel) => measureContrast(pixel, fill) >= minCornerContrast))
    return 'roundBead';
  if (fillSpread >= MIN_MISALIGNED_CONTRAST) return 'misaligned';
  const hasMark = MARK_OFFSETS.some(
    (offset) =>
      measureContrast(raster.readPixel(x + offset * width, y + (offset * height) / 2), fill) >=
      MIN_MARK_CONTRAST,
  );
  return hasMark ? 'centredMark' : 'blank';
}

/** Describes every cell of `lattice` within the raster, indexed by row and then by column. */
export function* measureCellFeatures(raster: Raster, lattice: Lattice): Steps<CellFeatures[][]> {
  const transposed = transposeRaster(raster);
  const width = lattice.x.pitch;
  const height = lattice.y.pitch;
  const colCount = countCells(lattice.x, raster.width);
  const rowCount = countCells(lattice.y, raster.height);
  const cells: CellFeatures[][] = [];
  for (let row = 0; row < rowCount; row++) {
    const y = getPosition(lattice.y, row + 0.5);
    cells.push([]);
    for (let col = 0; col < colCount; col++) {
      const x = getPosition(lattice.x, col + 0.5);
      const fillPixels = readDiagonals(raster, x, y, FILL_OFFSET * width, FILL_OFFSET * height);
      const fill = selectFill(fillPixels);
      cells[row].push({
        fill,
        content: classifyCell(raster, lattice, x, y, fillPixels, fill),
        hasLeftEdge: hasVerticalEdge(raster, x - width / 2, y, width, height),
        hasTopEdge: hasVerticalEdge(transposed, y - height / 2, x, height, width),
      });
    }
    yield;
  }
  return cells;
}
