import { measureEdgeShare } from './cellEdges';
import { normaliseOrigin, transposeLattice, type Lattice, type LatticeAxis } from './lattice';
import { transposeRaster, type Raster } from './raster';

const SAMPLE_COUNT = 200;
const MIN_RULED_EDGE_SHARE = 0.4;
const MAX_UNRULED_EDGE_RATIO = 0.5;

/** Returns the columns of twice the pitch if only every second boundary has a line, or else null. */
function mergeColumns(raster: Raster, { x, y }: Lattice): LatticeAxis | null {
  const [unruled, ruled] = [0, x.pitch]
    .map((shift) => {
      const axis = normaliseOrigin({ origin: x.origin + shift, pitch: 2 * x.pitch });
      return { axis, edgeShare: measureEdgeShare(raster, { x: axis, y }, SAMPLE_COUNT) };
    })
    .sort((first, second) => first.edgeShare - second.edgeShare);
  const isAlternating =
    ruled.edgeShare >= MIN_RULED_EDGE_SHARE &&
    unruled.edgeShare <= MAX_UNRULED_EDGE_RATIO * ruled.edgeShare;
  return isAlternating ? ruled.axis : null;
}

/** Doubles the pitch if the codes midway between faint lines were taken for boundaries. */
export function mergeHalfCells(raster: Raster, lattice: Lattice): Lattice {
  const x = mergeColumns(raster, lattice);
  const y = x && mergeColumns(transposeRaster(raster), transposeLattice({ x, y: lattice.y }));
  return x && y ? { x, y } : lattice;
}
