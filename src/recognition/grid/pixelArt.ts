import { range } from 'es-toolkit';
import { createRectangleCorners } from '@/core/homography';
import { MAX_PATTERN_SIZE } from '@/core/limits';
import type { Grid } from '../types';
import { spreadIndices, type EdgeProfile, type EdgeProfiles } from './edgeProfile';
import { isValidGridSize, MIN_GRID_SIZE } from './lattice';
import type { Raster } from './raster';

const MIN_BLOCK_SIZE = 2;
/** An image of two halves does not show its cell size; each half is taken as this many cells. */
const CELLS_PER_HALF = 5;
const SPRITE_SAMPLE_COUNT = 4096;
/** The size of an indexed palette. A photo has more colours. */
const MAX_SPRITE_COLOUR_COUNT = 256;

function createFullFrameGrid({ width, height }: Raster, cols: number, rows: number): Grid | null {
  if (!isValidGridSize(cols, rows)) return null;
  return { cols, rows, corners: createRectangleCorners(0, 0, width, height) };
}

function listEdgePositions(profile: EdgeProfile): number[] {
  return range(profile.length).filter((position) => profile[position] > 0);
}

/** Tests whether every position is a multiple of `pitch` that was rounded to a whole pixel. */
function areMultiples(positions: number[], pitch: number): boolean {
  return positions.every(
    (position) => Math.abs(position - Math.round(position / pitch) * pitch) <= 0.501,
  );
}

/** Detects lossless, enlarged pixel art: the coarsest tiling of the frame by flat square blocks. */
export function detectBlockGrid(raster: Raster, profiles: EdgeProfiles): Grid | null {
  const { width, height } = raster;
  const edgesX = listEdgePositions(profiles.x);
  const edgesY = listEdgePositions(profiles.y);
  if (edgesX.length + edgesY.length === 0) return null;
  for (let cols = 1; cols <= Math.min(MAX_PATTERN_SIZE, width / MIN_BLOCK_SIZE); cols++) {
    const pitch = width / cols;
    const rows = Math.round(height / pitch);
    if (Math.abs(rows * pitch - height) > 1) continue;
    if (!areMultiples(edgesX, pitch) || !areMultiples(edgesY, height / rows)) continue;
    const factor = Math.max(cols, rows) < MIN_GRID_SIZE ? CELLS_PER_HALF : 1;
    return createFullFrameGrid(raster, cols * factor, rows * factor);
  }
  return null;
}

/** Detects pixel art at one pixel per cell. */
export function detectSpriteGrid(raster: Raster): Grid | null {
  const { width, height, readPixel } = raster;
  const pixels = spreadIndices(width * height, SPRITE_SAMPLE_COUNT).map((index) =>
    readPixel(index % width, index / width),
  );
  const colourCount = new Set(pixels).size;
  if (colourCount < 2 || colourCount > MAX_SPRITE_COLOUR_COUNT) return null;
  return createFullFrameGrid(raster, width, height);
}
