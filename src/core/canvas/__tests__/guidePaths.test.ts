import { getGridRect } from '../../cellRect';
import { buildGridLines, listNumberedIndices } from '../guidePaths';
import { convertToPatternCell, convertToViewCells, getRulerNumber } from '../viewArea';

const layout = { boardSize: 12, boardOffsetCols: 2, boardOffsetRows: 0 };
const area = { col: 0, row: 0, cols: 16, rows: 1, isMirrored: false, layout, isBoard: false };
const mirroredArea = { ...area, isMirrored: true };
const listLineCols = (path: string) =>
  [...path.matchAll(/M(\d+) 0V/g)].map(([, col]) => Number(col));

test('guide lines count from the edge of each board', () => {
  const { minor, major, board } = buildGridLines(area, getGridRect(area), 30);

  expect([minor, major, board].map(listLineCols)).toEqual([[3, 15], [8], [10]]);
});

test('guide lines stay with their cells when mirrored', () => {
  expect(listLineCols(buildGridLines(mirroredArea, getGridRect(area), 30).board)).toEqual([6]);
});

test('the ruler of one board counts pegs', () => {
  expect(getRulerNumber({ ...area, cols: 10, isBoard: true }, 'col', 0)).toBe(3);
});

test('the ruler leaves out numbers that would overlap', () => {
  expect(listNumberedIndices(area, 'col', getGridRect(area), 4)).toEqual([4, 9, 14]);
});

test('a mirrored view shows, numbers and hits the same cell', () => {
  const values = [...Array(16).keys()];

  expect(convertToViewCells(mirroredArea, values, 16)[0]).toBe(15);
  expect(getRulerNumber(mirroredArea, 'col', 0)).toBe(16);
  expect(convertToPatternCell(mirroredArea, { col: 0, row: 0 })).toEqual({ col: 15, row: 0 });
});
