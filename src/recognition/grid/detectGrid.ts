import type { Task } from '../task';
import type { Grid, RgbaImage } from '../types';
import { measureCellFeatures } from './cellFeatures';
import { measureEdgeProfiles, type EdgeProfiles } from './edgeProfile';
import { extendToFrame } from './extendToFrame';
import { findExtent } from './findExtent';
import { fitLattice } from './fitLattice';
import { createGrid } from './lattice';
import { detectBlockGrid, detectDefaultGrid, detectSpriteGrid } from './pixelArt';
import { createRaster, type Raster } from './raster';
import { selectLattice } from './selectLattice';
import { reportProgress, type Steps } from './steps';
import { trimRulers } from './trimRulers';

function* detectChartGrid(raster: Raster, profiles: EdgeProfiles): Steps<Grid | null> {
  const roughLattice = yield* selectLattice(raster, profiles);
  if (!roughLattice) return null;
  const cells = yield* measureCellFeatures(raster, roughLattice);
  const extent = extendToFrame(raster, roughLattice, cells, yield* findExtent(cells));
  const lattice = yield* fitLattice(raster, roughLattice, extent);
  return createGrid(lattice, yield* trimRulers(raster, lattice, extent));
}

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
