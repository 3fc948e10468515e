import { range } from 'es-toolkit';
import * as fc from 'fast-check';

import { createRectangleCorners } from '@/core/homography';
import { countCells } from '@/core/pattern';

import {
  assignCells,
  expandToClusters,
  listLikelyColourIds,
  listRowCells,
  summariseReview,
  type Review,
} from '../review';

const CELL_COUNT = 10;

function createReview(legendCounts = {}): Review {
  return {
    grid: { cols: 5, rows: 2, corners: createRectangleCorners(0, 0, 50, 20) },
    clusters: [
      { colourId: 'red', confidence: 0.99, alternativeColourIds: [], cellIndices: [0, 1, 2, 3] },
      { colourId: 'blue', confidence: 0.9, alternativeColourIds: [], cellIndices: [5, 4] },
      { colourId: 'blue', confidence: 0.4, alternativeColourIds: ['navy'], cellIndices: [6] },
      { colourId: null, confidence: 0, alternativeColourIds: [], cellIndices: [7] },
    ],
    legendCounts,
    warnings: [],
  };
}

function getRow(review: Review, id: string) {
  return summariseReview(review).rows.find((row) => row.id === id)!;
}

function getCounts(review: Review) {
  return Object.fromEntries(summariseReview(review).rows.map((row) => [row.id, row.count]));
}

function assignRow(review: Review, id: string, colourId: string | null) {
  return assignCells(review, listRowCells(getRow(review, id)), colourId);
}

test('lists flagged rows first and the empty cells last', () => {
  const { rows } = summariseReview(createReview());

  expect(rows.map((row) => [row.id, row.isFlagged])).toEqual([
    ['unmatched', true],
    ['blue', true],
    ['red', false],
    ['empty', false],
  ]);
});

test('leaves unmatched cells empty in the pattern', () => {
  expect(countCells(summariseReview(createReview()).pattern)).toEqual({ red: 4, blue: 3 });
});

test('lists the flagged cells of a row first', () => {
  expect(getRow(createReview(), 'blue')).toMatchObject({
    cellIndices: [6, 5, 4],
    flaggedCellCount: 1,
  });
});

test('keeps the example cell when a row changes colour', () => {
  const review = assignRow(createReview(), 'blue', 'navy');

  expect(getRow(review, 'navy')).toMatchObject({ count: 3, edited: true, exampleCellIndex: 5 });
});

test('merges a row that is given the colour of another', () => {
  const review = assignRow(createReview(), 'blue', 'red');

  expect(getCounts(review)).toEqual({ red: 7, unmatched: 1, empty: 2 });
});

test('moves the cells of an emptied row to the empty row', () => {
  const review = assignRow(createReview(), 'unmatched', null);

  expect(getCounts(review)).toEqual({ red: 4, blue: 3, empty: 3 });
});

test('gives an empty cell a colour', () => {
  expect(getCounts(assignCells(createReview(), [9], 'red'))).toMatchObject({ red: 5, empty: 1 });
});

test('clears the flag of a row once its flagged cells are reassigned', () => {
  expect(getRow(assignCells(createReview(), [6], 'navy'), 'blue').isFlagged).toBe(false);
});

test('flags a row that differs from the legend', () => {
  expect(getRow(createReview({ red: 5 }), 'red').isFlagged).toBe(true);
});

test('clears the flag of a row that the user confirms against the legend', () => {
  const review = createReview({ red: 5 });

  expect(getRow(assignRow(review, 'red', 'red'), 'red')).toMatchObject({
    isFlagged: false,
    legendCount: 5,
  });
});

test('reports legend colours that no cell has', () => {
  expect(summariseReview(createReview({ red: 4, green: 1 })).missingColourIds).toEqual(['green']);
});

test('suggests alternatives, then colours with fewer cells than the legend counts', () => {
  const review = createReview({ red: 5, green: 1 });

  const colourIds = listLikelyColourIds(getRow(review, 'blue'), summariseReview(review));

  expect(colourIds).toEqual(['navy', 'green', 'red']);
});

test('expands a selection to its cluster and not to the whole row', () => {
  expect(expandToClusters(createReview(), new Set([4]))).toEqual(new Set([4, 5]));
});

test('keeps the rows and the pattern in agreement after any edits', () => {
  const edit = fc.tuple(fc.subarray(range(CELL_COUNT)), fc.constantFrom('red', 'green', null));
  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const review = edits.reduce((current, args) => assignCells(current, ...args), createReview());
      const { unmatched = 0, empty = 0, ...colourCounts } = getCounts(review);
      const { pattern } = summariseReview(review);

      expect(colourCounts).toEqual(countCells(pattern));
      expect(pattern.cells.filter((cell) => cell < 0)).toHaveLength(unmatched + empty);
    }),
  );
});
