import { maxBy, range } from 'es-toolkit';
import { spreadIndices } from '../statistics';
import { hasVerticalEdge } from './cellEdges';
import type { EdgeProfile } from './edgeProfile';
import {
  countCells,
  getPosition,
  normaliseOrigin,
  type Lattice,
  type LatticeAxis,
} from './lattice';
import { measureFillSeparation } from './latticeEvidence';
import type { Raster } from './raster';
import { integrateValues, interpolateValue } from './signal';
import type { Steps } from './steps';

interface OriginMatch {
  axis: LatticeAxis;
  alignment: number;
}

const BIN_COUNT = 48;
const SEPARATION_SAMPLE_COUNT = 5000;
const EDGE_SAMPLE_COUNT = 800;
/** Weights of the other evidence for an origin, relative to its alignment. */
const EDGE_WEIGHT = 0.3;
const SYMMETRY_WEIGHT = 0.15;

/** Sums the periods of the profile. A single edge, such as that of app chrome, is left out. */
function foldProfile(profile: EdgeProfile, pitch: number): Float64Array {
  const integral = integrateValues(profile);
  const samples = new Float64Array(Math.floor((profile.length - 2) / pitch) * BIN_COUNT);
  let previous = 0;
  for (let index = 0; index < samples.length; index++) {
    const current = interpolateValue(integral, ((index + 1) * pitch) / BIN_COUNT);
    samples[index] = current - previous;
    previous = current;
  }
  const folded = new Float64Array(BIN_COUNT);
  for (let index = 0; index < samples.length; index++) {
    const limit = (samples[index - BIN_COUNT] ?? 0) + (samples[index + BIN_COUNT] ?? 0);
    folded[index % BIN_COUNT] += samples[index] < limit ? samples[index] : limit;
  }
  return folded;
}

/** Correlates `folded` with its mirror image about the position `halfBin / 2`. */
function measureSymmetry(folded: Float64Array, halfBin: number): number {
  let total = 0;
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    total += folded[bin] * folded[(halfBin - 1 - bin + BIN_COUNT) % BIN_COUNT];
  }
  return total;
}

/**
 * A cell is symmetric about its boundary and its centre. Returns the most symmetric position, and
 * the best about a quarter of a cell from it, because the rim of a ring or code can outweigh both.
 */
export function findSymmetryAxes(profile: EdgeProfile, pitch: number): [number, number] {
  const folded = foldProfile(profile, pitch);
  const findMostSymmetric = (start: number, end: number) =>
    maxBy(range(start, end), (halfBin) => measureSymmetry(folded, halfBin)) ?? start;
  const first = findMostSymmetric(0, BIN_COUNT);
  const second = findMostSymmetric(first + BIN_COUNT / 3, first + (2 * BIN_COUNT) / 3 + 1);
  const halfBinSize = pitch / (2 * BIN_COUNT);
  return [first * halfBinSize, second * halfBinSize];
}

function countVerticalEdges(raster: Raster, { x, y }: Lattice): number {
  const colCount = countCells(x, raster.width);
  const cellIndices = spreadIndices(colCount * countCells(y, raster.height), EDGE_SAMPLE_COUNT);
  return cellIndices.filter((index) => {
    const left = getPosition(x, index % colCount);
    const middle = getPosition(y, Math.floor(index / colCount) + 0.5);
    return hasVerticalEdge(raster, left, middle, x.pitch, y.pitch);
  }).length;
}

/** Selects the symmetry axis of the columns at which fills change and lines run. */
export function* selectOrigin(
  raster: Raster,
  { x: { pitch }, y }: Lattice,
  profile: EdgeProfile,
): Steps<OriginMatch> {
  const matches = [];
  for (const [rank, origin] of findSymmetryAxes(profile, pitch).entries()) {
    const separation = measureFillSeparation(
      raster,
      { x: { origin, pitch }, y },
      SEPARATION_SAMPLE_COUNT,
    );
    for (const shift of [0, 0.5]) {
      yield;
      const axis = normaliseOrigin({ origin: origin + shift * pitch, pitch });
      const alignment = shift === 0 ? separation.alignment : -separation.alignment;
      matches.push({
        axis,
        alignment,
        rank,
        edgeCount: countVerticalEdges(raster, { x: axis, y }),
      });
    }
    yield;
  }
  const maxEdgeCount = Math.max(1, ...matches.map(({ edgeCount }) => edgeCount));
  const scores = matches.map(
    ({ alignment, rank, edgeCount }) =>
      alignment + (EDGE_WEIGHT * edgeCount) / maxEdgeCount - SYMMETRY_WEIGHT * rank,
  );
  return matches[scores.indexOf(Math.max(...scores))];
}
