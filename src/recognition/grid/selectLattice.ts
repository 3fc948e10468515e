import { maxBy } from 'es-toolkit';
import type { EdgeProfiles } from './edgeProfile';
import { transposeLattice, type Lattice, type LatticeAxis } from './lattice';
import {
  measureFillSeparation,
  measureFlatCellChanges,
  measureSelfSimilarity,
} from './latticeEvidence';
import { mergeHalfCells } from './mergeHalfCells';
import { findPitchCandidates, isOblongCell, type PitchCandidate } from './pitchCandidates';
import { transposeRaster, type Raster } from './raster';
import { findSymmetryAxes, refineOrigin, selectOrigin } from './selectOrigin';
import type { Steps } from './steps';

interface LatticeCandidate {
  /** Each origin is either a cell boundary or a cell centre. */
  lattice: Lattice;
  prior: number;
}

const SAMPLE_COUNT = 3000;
/** Lets periodicity decide when no candidate separates fills, as in a chart of one colour. */
const BASE_STRENGTH = 0.3;
/** Nearly all charts have square cells. */
const OBLONG_WEIGHT = 0.3;
const MIN_PERIODICITY = 0.15;
/** Candidates below these shares of the highest prior are not scored. */
const MIN_COARSE_PRIOR_RATIO = 1 / 10;
const MIN_FLAT_PRIOR_RATIO = 1 / 3;
/** A lattice is real if it separates fills or if its cells resemble each other. */
const MIN_ALIGNMENT = 0.16;
const MIN_SIMILARITY = 1.2;

function createCandidate(
  profiles: EdgeProfiles,
  { pitchX, pitchY, periodicity }: PitchCandidate,
): LatticeCandidate {
  return {
    lattice: {
      x: { origin: findSymmetryAxes(profiles.x, pitchX)[0], pitch: pitchX },
      y: { origin: findSymmetryAxes(profiles.y, pitchY)[0], pitch: pitchY },
    },
    prior: (isOblongCell([pitchX, pitchY]) ? OBLONG_WEIGHT : 1) * periodicity ** 3,
  };
}

function measureSimilarity(raster: Raster, { x, y }: Lattice): number {
  return Math.sqrt(
    measureSelfSimilarity(raster, x.pitch) *
      measureSelfSimilarity(transposeRaster(raster), y.pitch),
  );
}

/**
 * Scores cells that hold only a fill. `scoreCells` would take a checkerboard of them for texture.
 */
function scoreFlatCells(raster: Raster, lattice: Lattice): number {
  const listAxes = ({ origin, pitch }: LatticeAxis) => [
    { origin, pitch },
    { origin: origin + pitch / 2, pitch },
  ];
  const changeShares = listAxes(lattice.x).flatMap((x) =>
    listAxes(lattice.y).map((y) => measureFlatCellChanges(raster, { x, y })),
  );
  return Math.sqrt(Math.max(...changeShares));
}

/** Scores cells of any content. Its exponents and the prior's were fitted to labelled charts. */
function scoreCells(raster: Raster, lattice: Lattice): number {
  const cols = measureFillSeparation(raster, lattice, SAMPLE_COUNT);
  const rows = measureFillSeparation(
    transposeRaster(raster),
    transposeLattice(lattice),
    SAMPLE_COUNT,
  );
  const strength = Math.sqrt((BASE_STRENGTH + cols.strength) * (BASE_STRENGTH + rows.strength));
  return measureSimilarity(raster, lattice) ** 4 * strength;
}

/** Finer candidates all stay, because the likeliest may be the period of the bold lines. */
function pruneCoarseCandidates(
  candidates: LatticeCandidate[],
  likeliest: LatticeCandidate,
): LatticeCandidate[] {
  return candidates.filter(
    ({ lattice, prior }) =>
      lattice.x.pitch < likeliest.lattice.x.pitch ||
      prior >= MIN_COARSE_PRIOR_RATIO * likeliest.prior,
  );
}

function* findBestCandidate(
  raster: Raster,
  candidates: LatticeCandidate[],
  scoreLattice: typeof scoreCells,
): Steps<LatticeCandidate | null> {
  let bestCandidate = null;
  let bestScore = 0;
  for (const candidate of candidates) {
    const score = candidate.prior * scoreLattice(raster, candidate.lattice);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
    yield;
  }
  return bestCandidate;
}

/** Moves each origin to a cell boundary. */
function* alignLattice(
  raster: Raster,
  profiles: EdgeProfiles,
  { x, y }: Lattice,
): Steps<{ lattice: Lattice; alignment: number }> {
  const axesX = findSymmetryAxes(profiles.x, x.pitch);
  const axesY = findSymmetryAxes(profiles.y, y.pitch);
  // Each origin is measured along the cells of the other axis, so the first is measured again.
  const roughCols = yield* selectOrigin(raster, { x, y }, axesX);
  const rows = yield* refineOrigin(transposeRaster(raster), { x: y, y: roughCols.axis }, axesY);
  const cols = yield* refineOrigin(raster, { x, y: rows.axis }, axesX);
  return {
    lattice: { x: cols.axis, y: rows.axis },
    alignment: (cols.alignment + rows.alignment) / 2,
  };
}

/** Returns the periodic lattice that best explains the raster, or null if none does. */
export function* selectLattice(raster: Raster, profiles: EdgeProfiles): Steps<Lattice | null> {
  const candidates = [];
  for (const pitches of yield* findPitchCandidates(profiles)) {
    if (pitches.periodicity >= MIN_PERIODICITY) candidates.push(createCandidate(profiles, pitches));
    yield;
  }
  const likeliest = maxBy(candidates, ({ prior }) => prior);
  if (!likeliest) return null;
  const minFlatPrior = MIN_FLAT_PRIOR_RATIO * likeliest.prior;
  const flatCandidates = candidates.filter(({ prior }) => prior >= minFlatPrior);
  const best =
    (yield* findBestCandidate(raster, flatCandidates, scoreFlatCells)) ??
    (yield* findBestCandidate(raster, pruneCoarseCandidates(candidates, likeliest), scoreCells));
  if (!best) return null;
  const { lattice, alignment } = yield* alignLattice(raster, profiles, best.lattice);
  if (alignment < MIN_ALIGNMENT && measureSimilarity(raster, best.lattice) < MIN_SIMILARITY)
    return null;
  return mergeHalfCells(raster, lattice);
}
