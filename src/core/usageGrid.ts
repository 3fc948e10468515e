import { range } from 'es-toolkit';

import { createCellGrid, type CellGrid } from './pattern';
import { sortUsage, type Usage } from './usage';

/** A block of beads in the proportions of `usage`: the picture of a project without a pattern. */
export function createUsageGrid(usage: Usage, cols: number, rows: number): CellGrid {
  let beadCount = 0;
  const runs = sortUsage(usage).map(([colourId, count]) => {
    beadCount += count;
    return { colourId, endIndex: beadCount };
  });
  const cellCount = cols * rows;
  const colourIds = range(cellCount).map((cellIndex) => {
    const beadIndex = ((cellIndex + 0.5) / cellCount) * beadCount;
    return runs.find(({ endIndex }) => beadIndex < endIndex)?.colourId ?? null;
  });
  return createCellGrid(cols, rows, colourIds);
}
