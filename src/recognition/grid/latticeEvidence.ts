import { spreadIndices } from './edgeProfile';
import { countCells, type Lattice } from './lattice';
import { measureContrast, type Raster } from './raster';

export interface FillSeparation {
  /**
   * 1 when colours change only between cells, 0 when they change as much within cells, and
   * negative when the origin is a cell centre.
   */
  alignment: number;
  /** The mean colour change that the boundaries explain, weighted by `alignment`. Never negative. */
  strength: number;
}

const SIMILARITY_SAMPLE_COUNT = 1500;
/** Contrast up to this is compression noise, whose blocks form a lattice of their own. */
const NOISE_CONTRAST = 12;
/** Leaves enough of a repeating texture to align a pattern that is itself a checkerboard. */
const TEXTURE_WEIGHT = 0.02;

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

/**
 * Compares the colour change over half a cell across a vertical boundary with that within the cell.
 * Their difference peaks at the true pitch: a fraction of it has boundaries at which nothing
 * changes, and a multiple has changes inside its cells.
 */
export function measureFillSeparation(
  raster: Raster,
  { x, y }: Lattice,
  sampleCount: number,
): FillSeparation {
  const { readPixel } = raster;
  const halfColCount = 2 * countCells(x, raster.width);
  const halfRowCount = 2 * countCells(y, raster.height);
  const sampleIndices = spreadIndices(halfColCount * halfRowCount, sampleCount);
  let total = 0;
  let difference = 0;
  let squaredDifference = 0;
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
    const within = Math.min(inward, novelty) + TEXTURE_WEIGHT * inward;
    const across = Math.min(outward, novelty) + TEXTURE_WEIGHT * outward;
    total += across + within;
    difference += across - within;
    squaredDifference += (across - within) * (across - within);
  }
  // Less two standard errors, because a coarse lattice has few cells and can match by chance.
  const excess = Math.max(0, Math.abs(difference) - 2 * Math.sqrt(squaredDifference));
  const share = excess / (total || 1);
  return {
    alignment: Math.sign(difference) * share,
    strength: (share * excess) / sampleIndices.length,
  };
}
