import { meanBy, sumBy } from 'es-toolkit';

import type { CellSample } from '../sampling/sampleCells';
import { pickEvenly } from '../statistics';

export type Appearance = Pick<CellSample, 'fill' | 'ink'>;

/** Cells that look alike, with their mean appearance. */
export interface CellGroup extends Appearance {
  /** The first is the nearest to the mean. */
  cells: CellSample[];
}

const MAX_AVERAGED_CELL_COUNT = 48;

export function averageAppearance(allCells: readonly CellSample[]): Appearance {
  const cells = pickEvenly(allCells, MAX_AVERAGED_CELL_COUNT);
  const weight = 1 / cells.length;
  const shape = new Float32Array(cells[0].ink.shape.length);
  for (const { ink } of cells) {
    const cellShape = ink.shape;
    for (let index = shape.length - 1; index >= 0; index--)
      shape[index] += weight * cellShape[index];
  }
  const averageChannel = (channel: number) => meanBy(cells, (cell) => cell.fill.lab[channel]);
  return {
    fill: {
      lab: [averageChannel(0), averageChannel(1), averageChannel(2)],
      luma: meanBy(cells, (cell) => cell.fill.luma),
    },
    ink: { shape, contrast: meanBy(cells, (cell) => cell.ink.contrast) },
  };
}

export function countGroupCells(groups: readonly CellGroup[]): number {
  return sumBy(groups, (group) => group.cells.length);
}

export function listCellIndices(group: CellGroup): number[] {
  return group.cells.map((cell) => cell.cellIndex);
}
