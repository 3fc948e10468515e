import { createRectangleCorners } from '@/core/homography';

import { scoreChart } from '../scoreChart';

const LABELS = {
  grid: { cols: 5, rows: 1, corners: createRectangleCorners(0, 0, 5, 1) },
  cells: ['A1', 'A1', 'A1', 'B2', null],
  counts: { A1: 3, B2: 1 },
};

function scoreOneWrongBead(confidence: number) {
  const colours = [
    { code: 'A1', count: 3, confidence: 1, legendCount: null },
    { code: 'B3', count: 1, confidence, legendCount: null },
  ];
  return scoreChart({ cols: 5, rows: 1, cells: ['A1', 'A1', 'A1', 'B3', null], colours }, LABELS);
}

test('counts a wrong bead against the counts, the cells and the unflagged rows', () => {
  expect(scoreOneWrongBead(0.9)).toMatchObject({
    countAgreement: 0.75,
    cellAccuracy: 0.8,
    unflaggedError: 0.25,
  });
});

test('leaves a flagged row out of the unflagged error', () => {
  expect(scoreOneWrongBead(0.5)).toMatchObject({ unflaggedError: 0, flaggedRowCount: 1 });
});
