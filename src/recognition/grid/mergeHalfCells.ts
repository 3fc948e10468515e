import { measureEdgeShare } from './cellEdges';
import { normaliseOrigin, transposeLattice, type Lattice, type LatticeAxis } from './lattice';
import { measureFillSeparation } from './latticeEvidence';
import { transposeRaster, type Raster } from './raster';

const SAMPLE_COUNT = 200;
const MIN_RULED_EDGE_SHARE = 0.4;
const MAX_UNRULED_EDGE_RATIO = 0.5;
const SEPARATION_SAMPLE_COUNT = 3000;
const MIN_MERGED_ALIGNMENT = 0.5;

function doublePitch({ origin, pitch }: LatticeAxis, phase: number): LatticeAxis {
  return normaliseOrigin({ origin: origin + phase * pitch, pitch: 2 * pitch });
}

/** Returns the columns of twice the pitch if only every second boundary has a line, or else null. */
function mergeColumnsByLines(raster: Raster, { x, y }: Lattice): LatticeAxis | null {
  const [unruled, ruled] = [0, 1]
    .map((phase) => {
      const axis = doublePitch(x, phase);
      return { axis, edgeShare: measureEdgeShare(raster, { x: axis, y }, SAMPLE_COUNT) };
    })
    .sort((first, second) => first.edgeShare - second.edgeShare);
  const isAlternating =
    ruled.edgeShare >= MIN_RULED_EDGE_SHARE &&
    unruled.edgeShare <= MAX_UNRULED_EDGE_RATIO * ruled.edgeShare;
  return isAlternating ? ruled.axis : null;
}

/** Returns the columns of twice the pitch if fills change only at every second boundary, or null. */
function mergeColumnsByFill(raster: Raster, { x, y }: Lattice): LatticeAxis | null {
  const axis = doublePitch(x, 0);
  const { alignment } = measureFillSeparation(raster, { x: axis, y }, SEPARATION_SAMPLE_COUNT);
  if (Math.abs(alignment) < MIN_MERGED_ALIGNMENT) return null;
  return alignment > 0 ? axis : doublePitch(x, 1);
}

/** Doubles the pitch if the codes midway between faint lines were taken for boundaries. */
export function mergeHalfCells(raster: Raster, lattice: Lattice): Lattice {
  const x = mergeColumnsByLines(raster, lattice);
  if (!x) return lattice;
  const transposedRaster = transposeRaster(raster);
  const transposedLattice = transposeLattice({ x, y: lattice.y });
  // A long code is as wide as its cell, and so passes for a horizontal line.
  const y =
    mergeColumnsByLines(transposedRaster, transposedLattice) ??
    mergeColumnsByFill(transposedRaster, transposedLattice);
  return y ? { x, y } : lattice;
}
