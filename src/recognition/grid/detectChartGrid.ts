import type { Grid } from '../types';
import { measureCellFeatures } from './cellFeatures';
import { measureEdgeProfiles, type EdgeProfiles } from './edgeProfile';
import { extendToFrame } from './extendToFrame';
import { findExtent } from './findExtent';
import { fitLattice } from './fitLattice';
import { growExtent } from './growExtent';
import { createGrid, getRangeLength, normaliseOrigin, type Extent, type Lattice } from './lattice';
import { cropRasterRows, type Raster } from './raster';
import { selectLattice } from './selectLattice';
import type { Steps } from './steps';
import { listInkedCols, listOuterStrips, MIN_CODE_CONTRAST, shiftStrip } from './strip';
import { countLabels } from './stripLabels';
import { trimPage } from './trimPage';
import { trimRulers } from './trimRulers';

interface CellArea {
  lattice: Lattice;
  extent: Extent;
}

/** Fewer cells may be the entries of a legend that is larger than its chart. */
const MIN_CONCLUSIVE_CELL_COUNT = 100;
/** The tops of the upper, middle and lower half of an image, as shares of its height. */
const HALF_TOPS = [0, 0.25, 0.5];

function* findCellArea(raster: Raster, roughLattice: Lattice): Steps<CellArea> {
  const cells = yield* measureCellFeatures(raster, roughLattice);
  const grownExtent = yield* growExtent(raster, roughLattice, yield* findExtent(cells));
  const trimmedExtent = yield* trimPage(raster, roughLattice, grownExtent);
  const extent = extendToFrame(raster, roughLattice, cells, trimmedExtent);
  const lattice = yield* fitLattice(raster, roughLattice, extent);
  return { lattice, extent: yield* trimRulers(raster, lattice, extent) };
}

/** Tests whether most inked cells of the middle row hold a code. */
function* hasCodes(raster: Raster, { lattice, extent }: CellArea): Steps<boolean> {
  const [topStrip] = listOuterStrips(raster, lattice, extent);
  const strip = shiftStrip(topStrip, Math.floor(getRangeLength(extent.rows) / 2));
  const inkedCols = listInkedCols(strip, MIN_CODE_CONTRAST);
  const { codeCount, otherCount } = yield* countLabels(strip, inkedCols);
  return codeCount > otherCount;
}

/** The period of a small chart on a long page may show only in a part of that page. */
function* findCodedGridInHalves(raster: Raster, minCellCount: number): Steps<Grid | null> {
  for (const topShare of HALF_TOPS) {
    const top = Math.floor(topShare * raster.height);
    const half = cropRasterRows(raster, top, Math.ceil(raster.height / 2));
    const lattice = yield* selectLattice(half, yield* measureEdgeProfiles(half));
    if (!lattice) continue;
    const y = normaliseOrigin({ ...lattice.y, origin: lattice.y.origin + top });
    const area = yield* findCellArea(raster, { ...lattice, y });
    const grid = createGrid(area.lattice, area.extent);
    if (countGridCells(grid) >= minCellCount && (yield* hasCodes(raster, area))) return grid;
  }
  return null;
}

function countGridCells(grid: Grid | null): number {
  return grid ? grid.cols * grid.rows : 0;
}

/** Finds the cells of a periodic lattice, without the rulers, legend and title around them. */
export function* detectChartGrid(raster: Raster, profiles: EdgeProfiles): Steps<Grid | null> {
  const lattice = yield* selectLattice(raster, profiles);
  const area = lattice && (yield* findCellArea(raster, lattice));
  const grid = area && createGrid(area.lattice, area.extent);
  const cellCount = countGridCells(grid);
  if (cellCount >= MIN_CONCLUSIVE_CELL_COUNT) return grid;
  return (yield* findCodedGridInHalves(raster, cellCount + 1)) ?? grid;
}
