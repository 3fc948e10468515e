import { groupBy, range, sortBy, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { cropCells, cropGrid, type CellRect } from '../cellRect';
import {
  computeDwellSeconds,
  findMainBeadSize,
  getVisibleRect,
  IRON_AREA_MM,
  isWholeRouteVisible,
  planIronRoute,
  type IronRoute,
} from '../ironing';
import { createBlankCellGrid, EMPTY_CELL, type CellGrid } from '../pattern';

const PROPERTY_OPTIONS = { seed: 20_260_610, numRuns: 200 };

function createFullGrid(cols: number, rows: number) {
  return { cols, rows, palette: ['colour'], cells: new Array(cols * rows).fill(0) };
}

function listCellIndices({ cols, rows }: Pick<CellGrid, 'cols' | 'rows'>, rects: CellRect[]) {
  const allIndices = range(cols * rows);
  return rects.flatMap((rect) => cropCells(allIndices, cols, rect));
}

function createRangeArbitrary(cellCount: number) {
  return fc
    .tuple(fc.nat(cellCount - 1), fc.integer({ min: 1, max: 45 }))
    .map(([start, length]) => [start, Math.min(length, cellCount - start)]);
}

/** A few filled rectangles, which gives solid areas, single beads and empty bands. */
const gridArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 90 }), fc.integer({ min: 1, max: 90 }))
  .chain(([gridCols, gridRows]) => {
    const rectArbitrary = fc
      .tuple(createRangeArbitrary(gridCols), createRangeArbitrary(gridRows))
      .map(([[col, cols], [row, rows]]) => ({ col, row, cols, rows }));
    return fc.array(rectArbitrary, { minLength: 1, maxLength: 8 }).map((rects) => {
      const grid = { ...createBlankCellGrid(gridCols, gridRows), palette: ['colour'] };
      for (const cellIndex of listCellIndices(grid, rects)) grid.cells[cellIndex] = 0;
      return grid;
    });
  });

function assertRouteProperty(
  check: (route: IronRoute, grid: CellGrid, beadSizeMm: number) => void,
) {
  fc.assert(
    fc.property(gridArbitrary, fc.constantFrom(1, 2.6, 5, 10), (grid, beadSizeMm) =>
      check(planIronRoute(grid, beadSizeMm)!, grid, beadSizeMm),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('the route of any pattern', () => {
  test('covers every bead exactly once', () => {
    assertRouteProperty(({ zones }, grid) => {
      const hasBead = (cellIndex: number) => grid.cells[cellIndex] !== EMPTY_CELL;
      const coveredIndices = listCellIndices(grid, zones).sort((first, second) => first - second);
      expect(coveredIndices.filter(hasBead)).toEqual(range(grid.cells.length).filter(hasBead));
    });
  });

  test('has no empty zone', () => {
    assertRouteProperty(({ zones }, grid) => {
      expect(zones.filter((zone) => !cropGrid(grid, zone).cells.includes(0))).toEqual([]);
    });
  });

  test('has zones between half of the working area and all of it', () => {
    assertRouteProperty(({ bounds, zones }, _grid, beadSizeMm) => {
      for (const side of ['cols', 'rows'] as const) {
        const lengths = zones.map((zone) => zone[side]);
        const minLength = Math.min(bounds[side], Math.floor(IRON_AREA_MM / 2 / beadSizeMm));
        expect(Math.max(...lengths) * beadSizeMm).toBeLessThanOrEqual(IRON_AREA_MM);
        expect(Math.min(...lengths)).toBeGreaterThanOrEqual(minLength);
      }
    });
  });

  test('runs from the top down and turns at the end of each row of zones', () => {
    assertRouteProperty(({ zones }) => {
      const zoneRows = Object.values(groupBy(sortBy(zones, ['col']), (zone) => zone.row));
      const expectedZones = zoneRows.flatMap((row, index) => (index % 2 ? row.reverse() : row));
      expect(zones).toEqual(expectedZones);
    });
  });

  test('never gives a denser zone less time', () => {
    assertRouteProperty(({ zones }, grid) => {
      const densities = zones.map((zone) => {
        const { cells } = cropGrid(grid, zone);
        return { ...zone, density: sumBy(cells, (cell) => Number(cell === 0)) / cells.length };
      });
      const times = sortBy(densities, ['density']).map((zone) => zone.dwellSeconds);
      expect(times).toEqual([...times].sort((first, second) => first - second));
    });
  });

  test('keeps the whole of the current zone visible', () => {
    assertRouteProperty((route) => {
      const clippedZones = route.zones.filter(({ col, row, cols, rows }, zoneIndex) => {
        const rect = getVisibleRect(route, zoneIndex);
        const margins = [
          col - rect.col,
          row - rect.row,
          rect.col + rect.cols - col - cols,
          rect.row + rect.rows - row - rows,
        ];
        return Math.min(...margins) < 0;
      });
      expect(clippedZones).toEqual([]);
    });
  });
});

test.each([
  { size: 29, beadSizeMm: 5, zoneCount: 9, isWhollyVisible: true },
  { size: 52, beadSizeMm: 2.6, zoneCount: 9, isWhollyVisible: true },
  { size: 300, beadSizeMm: 5, zoneCount: 900, isWhollyVisible: false },
])('a full $size-peg square of $beadSizeMm mm beads has $zoneCount zones', (expected) => {
  const route = planIronRoute(createFullGrid(expected.size, expected.size), expected.beadSizeMm)!;

  expect(route.zones).toHaveLength(expected.zoneCount);
  expect(isWholeRouteVisible(route)).toBe(expected.isWhollyVisible);
});

test('a pattern without beads has no route', () => {
  expect(planIronRoute(createBlankCellGrid(10, 10), 5)).toBeNull();
});

test.each([
  [1, 2.6, 10],
  [0.01, 2.6, 5],
  [1, 5, 15],
  [0.01, 5, 8],
  [1, 20, 20],
])('a density of %s with %s mm beads takes %s s', (density, beadSizeMm, expectedSeconds) => {
  expect(computeDwellSeconds(density, beadSizeMm)).toBe(expectedSeconds);
});

test('the main bead size is that of most beads, not of the most used colour', () => {
  const getColour = (colourId: string) => ({ beadSizeMm: colourId === 'mini' ? 2.6 : 5 });

  expect(findMainBeadSize({ mini: 10, midiRed: 6, midiBlue: 6 }, getColour)).toBe(5);
});
