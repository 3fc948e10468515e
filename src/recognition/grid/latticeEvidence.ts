import { range, sumBy } from 'es-toolkit';
import { measureContrast } from '../packedPixels';
import { spreadIndices } from '../statistics';
import { countAxisCells, getPosition, type Lattice } from './lattice';
import type { Raster } from './raster';

export interface FillSeparation {
  /**
   * 1 when colours change only between cells, 0 when they change as much within cells, and
   * negative when the origin is a cell centre.
   */
  alignment: number;
  /**
   * The mean colour change that the boundaries explain, weighted by `alignment`. Never negative.
   */
  strength: number;
}

interface ChangeTotals {
  total: number;
  /** Change across boundaries less change within cells. */
  difference: number;
  variance: number;
}

/** The busiest columns are capped, or one long edge of a toolbar would outweigh the chart. */
const CAPPED_COLUMN_SHARE = 0.25;
const SIMILARITY_SAMPLE_COUNT = 1500;
/** Contrast up to this is compression noise, whose blocks form a lattice of their own. */
const NOISE_CONTRAST = 18;
/** Leaves enough of a repeating texture to align a pattern that is itself a checkerboard. */
const TEXTURE_WEIGHT = 0.02;
const FLATNESS_SAMPLE_COUNT = 1000;
/** Above the ringing of compression. */
const MAX_FLAT_CONTRAST = 45;
/** Positions within a cell, chosen so that no two are mirror images. */
const FLATNESS_POINTS = [
  { x: 0.2, y: 0.3 },
  { x: 0.65, y: 0.2 },
  { x: 0.8, y: 0.8 },
  { x: 0.4, y: 0.62 },
];

function measureChange(first: number, second: number): number {
  const contrast = measureContrast(first, second);
  return contrast > NOISE_CONTRAST ? contrast - NOISE_CONTRAST : 0;
}

/** Returns 0 if the pixel recurs `distance` to its left and to its right. */
function measureNovelty({ readPixel }: Raster, x: number, y: number, distance: number): number {
  const pixel = readPixel(x, y);
  return Math.max(
    measureChange(pixel, readPixel(x - distance, y)),
    measureChange(pixel, readPixel(x + distance, y)),
  );
}

/**
 * Returns how many times better the raster matches itself when shifted by `pitch` than by half a
 * cell more or less. Near 1 for flat cells, higher when they repeat a code, ring or line.
 */
export function measureSelfSimilarity({ width, height, readPixel }: Raster, pitch: number): number {
  let inPhase = SIMILARITY_SAMPLE_COUNT;
  let outOfPhase = SIMILARITY_SAMPLE_COUNT;
  for (const index of spreadIndices(width * height, SIMILARITY_SAMPLE_COUNT)) {
    const x = (index % width) + 0.5;
    const y = index / width;
    const pixel = readPixel(x, y);
    inPhase += 2 * measureContrast(pixel, readPixel(x + pitch, y));
    outOfPhase += measureContrast(pixel, readPixel(x + 0.5 * pitch, y));
    outOfPhase += measureContrast(pixel, readPixel(x + 1.5 * pitch, y));
  }
  return outOfPhase / inPhase;
}

/** Samples the centres of quarter cells. Returns totals for each half column with any change. */
function sampleChanges(raster: Raster, { x, y }: Lattice, sampleCount: number): ChangeTotals[] {
  const { readPixel } = raster;
  const halfColCount = 2 * countAxisCells(x, raster.width);
  const halfRowCount = 2 * countAxisCells(y, raster.height);
  const sampleIndices = spreadIndices(halfColCount * halfRowCount, sampleCount);
  const columns = range(halfColCount).map(() => ({ total: 0, difference: 0, variance: 0 }));
  for (const index of sampleIndices) {
    const sampleX = x.origin + ((index % halfColCount) / 2 + 0.25) * x.pitch;
    const sampleY = y.origin + (((index / halfColCount) | 0) / 2 + 0.25) * y.pitch;
    const inwardStep = (index % 2 === 0 ? x.pitch : -x.pitch) / 2;
    const pixel = readPixel(sampleX, sampleY);
    const inward = measureChange(pixel, readPixel(sampleX + inwardStep, sampleY));
    const outward = measureChange(pixel, readPixel(sampleX - inwardStep, sampleY));
    if (inward + outward === 0) continue;
    // What repeats every two or three cells is the texture of a coarser lattice, not a new fill.
    const novelty = Math.min(
      measureNovelty(raster, sampleX, sampleY, 2 * x.pitch),
      measureNovelty(raster, sampleX, sampleY, 3 * x.pitch),
    );
    const within = (Math.min(inward, novelty) + TEXTURE_WEIGHT * inward) / sampleIndices.length;
    const across = (Math.min(outward, novelty) + TEXTURE_WEIGHT * outward) / sampleIndices.length;
    const column = columns[index % halfColCount];
    column.total += across + within;
    column.difference += across - within;
    column.variance += (across - within) * (across - within);
  }
  return columns.filter(({ total }) => total > 0);
}

/**
 * Compares the colour change over half a cell across a vertical boundary with that within the cell.
 * Their difference peaks at the true pitch: a fraction of it has boundaries at which nothing
 * changes, and a multiple has changes inside its cells.
 */
export function measureFillSeparation(
  raster: Raster,
  lattice: Lattice,
  sampleCount: number,
): FillSeparation {
  const columns = sampleChanges(raster, lattice, sampleCount).sort(
    (first, second) => second.total - first.total,
  );
  if (columns.length === 0) return { alignment: 0, strength: 0 };
  const maxTotal = columns[Math.floor(columns.length * CAPPED_COLUMN_SHARE)].total;
  const getWeight = (column: ChangeTotals) => Math.min(1, maxTotal / column.total);
  const total = sumBy(columns, (column) => getWeight(column) * column.total);
  const difference = sumBy(columns, (column) => getWeight(column) * column.difference);
  const variance = sumBy(columns, (column) => getWeight(column) ** 2 * column.variance);
  // Less two standard errors, because a coarse lattice has few cells and can match by chance.
  const excess = Math.max(0, Math.abs(difference) - 2 * Math.sqrt(variance));
  return { alignment: (Math.sign(difference) * excess) / total, strength: excess ** 2 / total };
}

/**
 * Returns the share of cells that differ from a neighbour, or 0 unless every cell has one colour.
 */
export function measureFlatCellChanges(raster: Raster, { x, y }: Lattice): number {
  const colCount = countAxisCells(x, raster.width);
  const cellIndices = spreadIndices(
    colCount * countAxisCells(y, raster.height),
    FLATNESS_SAMPLE_COUNT,
  );
  let changeCount = 0;
  for (const index of cellIndices) {
    const col = index % colCount;
    const row = Math.floor(index / colCount);
    const centre = raster.readPixel(getPosition(x, col + 0.5), getPosition(y, row + 0.5));
    const differsAt = (offsetX: number, offsetY: number) => {
      const pixel = raster.readPixel(getPosition(x, col + offsetX), getPosition(y, row + offsetY));
      return measureContrast(centre, pixel) > MAX_FLAT_CONTRAST;
    };
    if (FLATNESS_POINTS.some((point) => differsAt(point.x, point.y))) return 0;
    if (differsAt(1.5, 0.5) || differsAt(0.5, 1.5)) changeCount++;
  }
  return changeCount / cellIndices.length;
}
