import { weakMapMemoize } from 'reselect';

import { createPlacedMask, type PlacedMask } from '@/core/placement';
import type { PatternProgressData, PlacedRowData } from '@/core/records';

import type { Tables } from '../tables';
import { createSelector, createStableGrouper, EMPTY_GROUP } from './memoize';
import { selectSettings } from './settings';

const groupPlacedRows = createStableGrouper((placedRow: PlacedRowData) => placedRow.patternId);

export const selectPlacedRowsByPattern = createSelector(
  [(tables: Tables) => tables.placedRow],
  (placedRows) => groupPlacedRows(placedRows.values()),
);

const getPlacedMask = weakMapMemoize(createPlacedMask);

export function selectPlacedMask(tables: Tables, patternId: string): PlacedMask {
  const { cols = 0, rows = 0 } = tables.pattern.get(patternId) ?? {};
  return getPlacedMask(selectPlacedRowsByPattern(tables).get(patternId) ?? EMPTY_GROUP, cols, rows);
}

const getInitialProgress = weakMapMemoize(
  (patternId: string, boardSize: number): PatternProgressData => ({
    patternId,
    currentCell: null,
    highlights: [],
    splitIntoBoards: false,
    boardSize,
    boardOffsetCols: 0,
    boardOffsetRows: 0,
    ironProgress: 0,
  }),
);

export function selectPatternProgress(tables: Tables, patternId: string): PatternProgressData {
  return (
    tables.patternProgress.get(patternId) ??
    getInitialProgress(patternId, selectSettings(tables).defaultBoardSize)
  );
}
