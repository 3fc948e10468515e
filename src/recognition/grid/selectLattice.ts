import { spreadIndices, type EdgeProfile, type EdgeProfiles } from './edgeProfile';
import {
  countCells,
  normaliseOrigin,
  transposeLattice,
  type Lattice,
  type LatticeAxis,
} from './lattice';
import { findPitchCandidates, isOblongCell } from './pitchCandidates';
import { measureContrast, transposeRaster, type Raster } from './raster';
import type { Steps } from './steps';

export interface LatticeMatch {
  lattice: Lattice;
  periodicity: number;
  /** 1 when colours change only between cells, 0 when they change as much within cells. */
  alignment: number;
}

interface AxisMatch {
  axis: LatticeAxis;
  alignment: number;
  score: number;
}

const SAMPLE_CELL_COUNT = 2500;
const MAX_PHASE_BIN_COUNT = 64;
const SIMILARITY_SAMPLE_COUNT = 1500;
/** Leaves enough of a repeating texture to align a pattern that is itself a checkerboard. */
const TEXTURE_WEIGHT = 0.02;
/** Lets periodicity decide when no candidate separates colours, as on an empty grid. */
const BASE_SCORE = 0.3;
/** Nearly all charts have square cells. */
const OBLONG_WEIGHT = 0.3;

/** Returns a position about which the profile, folded at `pitch`, is most symmetric. */
function findSymmetryAxis(profile: EdgeProfile, pitch: number): number {
  const binCount = Math.min(MAX_PHASE_BIN_COUNT, Math.round(pitch));
  const totals = new Float64Array(binCount);
  const counts = new Float64Array(binCount);
  for (let position = 1; position < profile.length; position++) {
    const bin = (((position * binCount) / pitch + 0.5) | 0) % binCount;
    totals[bin] += profile[position];
    counts[bin]++;
  }
  const folded = totals.map((total, bin) => total / (counts[bin] || 1));
  const symmetries = folded.map((_, binSum) =>
    folded.reduce(
      (total, value, bin) => total + value * folded[(binSum - bin + binCount) % binCount],
      0,
    ),
  );
  return (symmetries.indexOf(Math.max(...symmetries)) * pitch) / (2 * binCount);
}

/** Returns near 0 if the pixel recurs `distance` to its left and to its right. */
function measureNovelty({ readPixel }: Raster, x: number, y: number, distance: number): number {
  const pixel = readPixel(x, y);
  return Math.max(
    measureContrast(pixel, readPixel(x - distance, y)),
    measureContrast(pixel, readPixel(x + distance, y)),
  );
}

/** Returns how many times better the raster matches itself shifted by `pitch` than half a cell off. */
function measureSelfSimilarity({ width, height, readPixel }: Raster, pitch: number): number {
  let inPhase = SIMILARITY_SAMPLE_COUNT;
  let outOfPhase = SIMILARITY_SAMPLE_COUNT;
  for (const index of spreadIndices(width * height, SIMILARITY_SAMPLE_COUNT)) {
    const x = index % width;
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
 * Their difference peaks at the true pitch: a fraction of it has boundaries at which nothing changes,
 * and a multiple has changes inside its cells. It is negative if the origin is a cell centre.
 */
function matchColumns(raster: Raster, { x, y }: Lattice): AxisMatch {
  const { readPixel } = raster;
  const colCount = countCells(x, raster.width);
  const halfRowCount = 2 * countCells(y, raster.height);
  const sampleIndices = spreadIndices(colCount * halfRowCount, SAMPLE_CELL_COUNT);
  let total = 0;
  let difference = 0;
  let squaredDifference = 0;
  for (const index of sampleIndices) {
    const sampleX = x.origin + ((index % colCount) + 0.75) * x.pitch;
    const sampleY = y.origin + (((index / colCount) | 0) / 2 + 0.25) * y.pitch;
    const pixel = readPixel(sampleX, sampleY);
    const left = measureContrast(pixel, readPixel(sampleX - x.pitch / 2, sampleY));
    const right = measureContrast(pixel, readPixel(sampleX + x.pitch / 2, sampleY));
    if (left + right === 0) continue;
    // What repeats every two or three cells is the texture of a coarser lattice, not a change of fill.
    const novelty = Math.min(
      measureNovelty(raster, sampleX, sampleY, 2 * x.pitch),
      measureNovelty(raster, sampleX, sampleY, 3 * x.pitch),
    );
    const within = Math.min(left, novelty) + TEXTURE_WEIGHT * left;
    const across = Math.min(right, novelty) + TEXTURE_WEIGHT * right;
    total += across + within;
    difference += across - within;
    squaredDifference += (across - within) * (across - within);
  }
  // Less two standard errors, because a coarse lattice has few cells and can match by chance.
  const excess = Math.max(0, Math.abs(difference) - 2 * Math.sqrt(squaredDifference));
  const alignment = excess / (total || 1);
  const origin = difference < 0 ? x.origin + x.pitch / 2 : x.origin;
  return {
    axis: normaliseOrigin({ origin, pitch: x.pitch }),
    alignment,
    score: BASE_SCORE + (alignment * excess) / sampleIndices.length,
  };
}

/** Returns the periodic lattice that best separates the colours, or null if nothing repeats. */
export function* selectLattice(raster: Raster, profiles: EdgeProfiles): Steps<LatticeMatch | null> {
  let bestMatch: LatticeMatch | null = null;
  let bestScore = 0;
  for (const { pitchX, pitchY, periodicity } of yield* findPitchCandidates(profiles)) {
    yield;
    const lattice = {
      x: { origin: findSymmetryAxis(profiles.x, pitchX), pitch: pitchX },
      y: { origin: findSymmetryAxis(profiles.y, pitchY), pitch: pitchY },
    };
    const cols = matchColumns(raster, lattice);
    const rows = matchColumns(transposeRaster(raster), transposeLattice(lattice));
    const similarity =
      measureSelfSimilarity(raster, pitchX) *
      measureSelfSimilarity(transposeRaster(raster), pitchY);
    const score =
      (isOblongCell([pitchX, pitchY]) ? OBLONG_WEIGHT : 1) *
      (similarity * periodicity) ** 2 *
      Math.sqrt(cols.score * rows.score);
    if (score <= bestScore) continue;
    bestScore = score;
    const alignment = (cols.alignment + rows.alignment) / 2;
    bestMatch = { lattice: { x: cols.axis, y: rows.axis }, periodicity, alignment };
  }
  return bestMatch;
}
