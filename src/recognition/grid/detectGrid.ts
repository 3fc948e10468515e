import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { detectChartGrid } from './detectChartGrid';
import { measureEdgeProfiles } from './edgeProfile';
import { detectBlockGrid, detectDefaultGrid, detectSpriteGrid } from './pixelArt';
import { createRaster, type Raster } from './raster';
import { reportProgress, type Steps } from './steps';

function* detectAnyGrid(raster: Raster): Steps<Grid | null> {
  const profiles = yield* measureEdgeProfiles(raster);
  return (
    detectBlockGrid(raster, profiles) ??
    (yield* detectChartGrid(raster, profiles)) ??
    detectDefaultGrid(raster, profiles) ??
    detectSpriteGrid(raster, profiles)
  );
}

/** Finds the upright grid of a chart or of pixel art. Returns null if the image has none. */
export function detectGrid(image: RgbaImage): Task<Grid | null> {
  return reportProgress(detectAnyGrid(createRaster(image)));
}
