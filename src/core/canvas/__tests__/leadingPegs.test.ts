import { countLeadingPegs } from '../viewArea';

const layout = { boardSize: 29, boardOffsetCols: 10, boardOffsetRows: 0 };
const area = { col: 0, row: 0, cols: 12, rows: 5, layout, isBoard: true, isMirrored: false };

test('counts the pegs that a shift leaves free on the left', () => {
  expect(countLeadingPegs(area)).toBe(10);
});

test('counts the pegs on the other side when mirrored', () => {
  expect(countLeadingPegs({ ...area, isMirrored: true })).toBe(7);
});

test('counts none in the view of all boards', () => {
  expect(countLeadingPegs({ ...area, isBoard: false })).toBe(0);
});
