import { maxBy, range, uniqWith } from 'es-toolkit';
import { measureEdgeShare } from './cellEdges';
import { measureMarginProfile, type EdgeProfile } from './edgeProfile';
import { countAxisCells, normaliseOrigin, type Lattice, type LatticeAxis } from './lattice';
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
const EDGE_SAMPLE_COUNT = 500;
const MARGIN_SCANLINE_COUNT = 20;
/** In cells. `fitLattice` corrects a smaller error. */
const AXIS_TOLERANCE = 0.04;
/** Weights of the other evidence for an origin, relative to its alignment. */
const EDGE_WEIGHT = 0.3;
/** Many edges at only one origin are lines, which outweigh an alignment that wide codes distort. */
const LINE_WEIGHT = 0.8;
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

/** Symmetry axes repeat every half cell. */
function isSameAxis(first: number, second: number, pitch: number): boolean {
  const halfCellCount = (2 * (first - second)) / pitch;
  return Math.abs(halfCellCount - Math.round(halfCellCount)) / 2 <= AXIS_TOLERANCE;
}

/** Selects the symmetry axis at which fills change and lines run. The first of `axes` wins ties. */
export function* selectOrigin(
  raster: Raster,
  { x: { pitch }, y }: Lattice,
  axes: number[],
): Steps<OriginMatch> {
  const matches = [];
  for (const origin of uniqWith(axes, (first, second) => isSameAxis(first, second, pitch))) {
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
        penalty: origin === axes[0] ? 0 : SYMMETRY_WEIGHT,
        edgeShare: measureEdgeShare(raster, { x: axis, y }, EDGE_SAMPLE_COUNT),
      });
    }
    yield;
  }
  const [maxEdgeShare, runnerUpShare] = matches
    .map(({ edgeShare }) => edgeShare)
    .sort((first, second) => second - first);
  const scores = matches.map(
    ({ alignment, penalty, edgeShare }) =>
      alignment +
      (EDGE_WEIGHT * edgeShare) / (maxEdgeShare || 1) +
      LINE_WEIGHT * Math.max(0, edgeShare - runnerUpShare) -
      penalty,
  );
  return matches[scores.indexOf(Math.max(...scores))];
}

/**
 * Like `selectOrigin`, but also tries the symmetry axis of the cells' margins, which a wide or
 * off-centre code cannot shift. `lattice.y` must start at a cell boundary.
 */
export function* refineOrigin(
  raster: Raster,
  lattice: Lattice,
  axes: number[],
): Steps<OriginMatch> {
  const rows = { start: 0, end: countAxisCells(lattice.y, raster.height) };
  const profile = yield* measureMarginProfile(raster, lattice.y, rows, MARGIN_SCANLINE_COUNT);
  const [marginAxis] = findSymmetryAxes(profile, lattice.x.pitch);
  return yield* selectOrigin(raster, lattice, [axes[0], marginAxis, ...axes.slice(1)]);
}
