import { mean, range, sumBy } from 'es-toolkit';
import { createRectangleCorners } from '@/core/homography';
import { spreadIndices } from '../statistics';
import type { Grid } from '../types';
import type { EdgeProfile, EdgeProfiles } from './edgeProfile';
import { isValidGridSize } from './lattice';
import { measureFlatCellChanges } from './latticeEvidence';
import type { Raster } from './raster';

const MIN_BLOCK_SIZE = 2;
/**
 * In blocks. Wider gaps mean that the blocks only divide a coarser grid, or its margin or lines.
 */
const MAX_MEAN_EDGE_GAP = 2;
/** With so few edges on each axis, as in a flag or a frame, many cell sizes fit equally well. */
const MAX_AMBIGUOUS_EDGE_COUNT = 2;
const DEFAULT_COL_COUNT = 10;
const MIN_COMPRESSED_BLOCK_SIZE = 8;
/** An edge below this share of the strongest is the ringing of compression. */
const BLOCK_NOISE_SHARE = 0.7;
/** Share of the pixel boundaries at which a sprite changes colour somewhere. */
const MIN_SPRITE_EDGE_SHARE = 0.25;
/** An edge below this share of the strongest is compression noise. */
const SPRITE_NOISE_SHARE = 0.1;
const SPRITE_SAMPLE_COUNT = 4096;
/** A photo has more colours, even in greyscale. */
const MAX_SPRITE_COLOUR_COUNT = 128;

function createFullFrameGrid({ width, height }: Raster, cols: number, rows: number): Grid | null {
  if (!isValidGridSize(cols, rows)) return null;
  return { cols, rows, corners: createRectangleCorners(0, 0, width, height) };
}

function listEdgePositions(profile: EdgeProfile, noiseLevel = 0): number[] {
  return range(profile.length).filter((position) => profile[position] > noiseLevel);
}

function listGaps(positions: number[]): number[] {
  return positions.slice(1).map((position, index) => position - positions[index]);
}

/** Returns the signed distance from the nearest multiple of `pitch`. */
function computeResidual(position: number, pitch: number): number {
  return position - Math.round(position / pitch) * pitch;
}

/** Tests whether the positions are multiples of `pitch`, all rounded to pixels in the same way. */
function areMultiples(positions: number[], pitch: number): boolean {
  let minResidual = 0;
  let maxResidual = 0;
  return positions.every((position) => {
    const residual = computeResidual(position, pitch);
    minResidual = Math.min(minResidual, residual);
    maxResidual = Math.max(maxResidual, residual);
    return maxResidual - minResidual < 1;
  });
}

/** Detects lossless, enlarged pixel art: the coarsest tiling of the frame by flat square blocks. */
export function detectBlockGrid(raster: Raster, profiles: EdgeProfiles): Grid | null {
  const { width, height } = raster;
  const edgesX = listEdgePositions(profiles.x);
  const edgesY = listEdgePositions(profiles.y);
  if (edgesX.length + edgesY.length === 0) return null;
  const countRows = (cols: number) => Math.round((height * cols) / width);
  const tilesFrame = (cols: number) =>
    Math.abs((countRows(cols) * width) / cols - height) <= 1 &&
    areMultiples(edgesX, width / cols) &&
    areMultiples(edgesY, height / countRows(cols));

  const isAmbiguous = Math.max(edgesX.length, edgesY.length) <= MAX_AMBIGUOUS_EDGE_COUNT;
  const meanGap = mean([...listGaps(edgesX), ...listGaps(edgesY)]);
  const minPitch = Math.max(MIN_BLOCK_SIZE, (meanGap + 1) / MAX_MEAN_EDGE_GAP);
  const colCounts = isAmbiguous ? [DEFAULT_COL_COUNT] : range(1, Math.floor(width / minPitch) + 1);
  const cols = colCounts.find(tilesFrame);
  return cols ? createFullFrameGrid(raster, cols, countRows(cols)) : null;
}

/** Gives the default size to a compressed image of flat areas, which has no period to measure. */
export function detectDefaultGrid(raster: Raster, profiles: EdgeProfiles): Grid | null {
  const axis = { origin: 0, pitch: raster.width / DEFAULT_COL_COUNT };
  if (axis.pitch < MIN_COMPRESSED_BLOCK_SIZE) return null;
  const noiseLevel = BLOCK_NOISE_SHARE * Math.max(...profiles.x, ...profiles.y);
  const edges = [profiles.x, profiles.y].flatMap((profile) =>
    listEdgePositions(profile, noiseLevel),
  );
  const isAligned = [...edges, raster.height].every(
    (position) => Math.abs(computeResidual(position, axis.pitch)) <= 1,
  );
  return isAligned && measureFlatCellChanges(raster, { x: axis, y: axis }) > 0
    ? createFullFrameGrid(raster, DEFAULT_COL_COUNT, Math.round(raster.height / axis.pitch))
    : null;
}

/** Detects pixel art at one pixel per cell. */
export function detectSpriteGrid(raster: Raster, profiles: EdgeProfiles): Grid | null {
  const { width, height, readPixel } = raster;
  if (!isValidGridSize(width, height)) return null;
  const edgeCount = sumBy(
    [profiles.x, profiles.y],
    (profile) => listEdgePositions(profile, SPRITE_NOISE_SHARE * Math.max(...profile)).length,
  );
  if (edgeCount < MIN_SPRITE_EDGE_SHARE * (width + height)) return null;
  const pixels = spreadIndices(width * height, SPRITE_SAMPLE_COUNT).map((index) =>
    readPixel(index % width, index / width),
  );
  if (new Set(pixels).size > MAX_SPRITE_COLOUR_COUNT) return null;
  return createFullFrameGrid(raster, width, height);
}
