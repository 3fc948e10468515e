import { range } from 'es-toolkit';

import { createRectangleCorners } from '@/core/homography';

import { findCellIndex, findCoveringCells, moveCorner } from '../gridGeometry';
import { createCellLocator } from '../sampling/cellFrames';

const BOUNDS = { width: 200, height: 100 };
const CORNERS = createRectangleCorners(10, 10, 110, 60);
const GRID = { cols: 10, rows: 5, corners: CORNERS };

test('keeps a rectangle when a corner crops', () => {
  const corners = moveCorner(CORNERS, 'topRight', { x: 90, y: 20 }, 'crop', BOUNDS);

  expect(corners).toEqual(createRectangleCorners(10, 20, 90, 60));
});

test('moves one corner alone to correct the perspective', () => {
  const corners = moveCorner(CORNERS, 'topRight', { x: 90, y: 20 }, 'perspective', BOUNDS);

  expect(corners).toEqual({ ...CORNERS, topRight: { x: 90, y: 20 } });
});

test('keeps a corner within the image', () => {
  const corners = moveCorner(CORNERS, 'bottomLeft', { x: -30, y: 500 }, 'crop', BOUNDS);

  expect(corners.bottomLeft).toEqual({ x: 0, y: 100 });
});

test.each([
  ['folds the outline', { x: 100, y: 55 }, 'perspective'],
  ['mirrors the grid', { x: 150, y: 10 }, 'crop'],
  ['turns the grid upside down', { x: 150, y: 90 }, 'crop'],
  ['leaves no area', { x: 110, y: 60 }, 'crop'],
] as const)('refuses a move that %s', (_, point, mode) => {
  expect(moveCorner(CORNERS, 'topLeft', point, mode, BOUNDS)).toBe(CORNERS);
});

test('finds each cell at its centre in a grid with perspective', () => {
  const grid = { ...GRID, corners: { ...CORNERS, topRight: { x: 90, y: 25 } } };
  const locateCell = createCellLocator(grid);

  expect(range(50).map((index) => findCellIndex(grid, locateCell(index).centre))).toEqual(
    range(50),
  );
});

test('finds no cell outside the grid', () => {
  expect(findCellIndex(GRID, { x: 115, y: 15 })).toBeNull();
});

test('covers an area with the cells that it touches', () => {
  const area = createRectangleCorners(35, -40, 500, 31);

  expect(findCoveringCells(GRID, area)).toEqual({ col: 2, row: 0, cols: 8, rows: 3 });
});

test('covers the whole grid when the area reaches past its vanishing line', () => {
  const corners = { ...CORNERS, topLeft: { x: 40, y: 10 }, topRight: { x: 80, y: 10 } };
  const area = createRectangleCorners(-500, -500, 500, 500);

  expect(findCoveringCells({ ...GRID, corners }, area)).toEqual({
    col: 0,
    row: 0,
    cols: 10,
    rows: 5,
  });
});
