import { maxBy } from 'es-toolkit';
import type { EdgeProfiles } from './edgeProfile';
import { transposeLattice, type Lattice } from './lattice';
import { measureFillSeparation, measureSelfSimilarity } from './latticeEvidence';
import { findPitchCandidates, isOblongCell, type PitchCandidate } from './pitchCandidates';
import { transposeRaster, type Raster } from './raster';
import { findSymmetryAxes, selectOrigin } from './selectOrigin';
import type { Steps } from './steps';

interface ScoredLattice {
  lattice: Lattice;
  periodicity: number;
  similarity: number;
  score: number;
}

const SAMPLE_COUNT = 3000;
/** Lets periodicity decide when no candidate separates fills, as in a chart of one colour. */
const BASE_STRENGTH = 0.3;
/** Nearly all charts have square cells. */
const OBLONG_WEIGHT = 0.3;
const MIN_PERIODICITY = 0.15;
/** A lattice is real if it separates fills or if its cells resemble each other. */
const MIN_ALIGNMENT = 0.12;
const MIN_SIMILARITY = 1.12;

function* scoreCandidate(
  raster: Raster,
  profiles: EdgeProfiles,
  { pitchX, pitchY, periodicity }: PitchCandidate,
): Steps<ScoredLattice> {
  const transposed = transposeRaster(raster);
  const lattice = {
    x: { origin: findSymmetryAxes(profiles.x, pitchX)[0], pitch: pitchX },
    y: { origin: findSymmetryAxes(profiles.y, pitchY)[0], pitch: pitchY },
  };
  const similarity = Math.sqrt(
    measureSelfSimilarity(raster, pitchX) * measureSelfSimilarity(transposed, pitchY),
  );
  yield;
  const cols = measureFillSeparation(raster, lattice, SAMPLE_COUNT);
  const rows = measureFillSeparation(transposed, transposeLattice(lattice), SAMPLE_COUNT);
  yield;
  const strength = Math.sqrt((BASE_STRENGTH + cols.strength) * (BASE_STRENGTH + rows.strength));
  const weight = isOblongCell([pitchX, pitchY]) ? OBLONG_WEIGHT : 1;
  return {
    lattice,
    periodicity,
    similarity,
    score: weight * periodicity ** 2 * similarity ** 4 * strength,
  };
}

/** Returns the periodic lattice that best explains the raster, or null if none does. */
export function* selectLattice(raster: Raster, profiles: EdgeProfiles): Steps<Lattice | null> {
  const scoredLattices = [];
  for (const candidate of yield* findPitchCandidates(profiles)) {
    if (candidate.periodicity < MIN_PERIODICITY) continue;
    scoredLattices.push(yield* scoreCandidate(raster, profiles, candidate));
  }
  const best = maxBy(scoredLattices, ({ score }) => score);
  if (!best) return null;
  // Each origin is measured along the cells of the other axis, so the first is measured again.
  const roughCols = yield* selectOrigin(raster, best.lattice, profiles.x);
  const rows = yield* selectOrigin(
    transposeRaster(raster),
    { x: best.lattice.y, y: roughCols.axis },
    profiles.y,
  );
  const cols = yield* selectOrigin(raster, { x: roughCols.axis, y: rows.axis }, profiles.x);
  const alignment = (cols.alignment + rows.alignment) / 2;
  if (alignment < MIN_ALIGNMENT && best.similarity < MIN_SIMILARITY) return null;
  return { x: cols.axis, y: rows.axis };
}
