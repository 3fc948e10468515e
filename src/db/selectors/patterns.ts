import { weakMapMemoize } from 'reselect';

import type { PatternProgressData, PlacedRowData } from '@/core/records';

import type { Tables } from '../tables';
import { createSelector, createStableGrouper } from './memoize';
import { selectSettings } from './settings';

const groupPlacedRows = createStableGrouper((placedRow: PlacedRowData) => placedRow.patternId);

export const selectPlacedRowsByPattern = createSelector(
  [(tables: Tables) => tables.placedRow],
  (placedRows) => groupPlacedRows(placedRows.values()),
);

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
