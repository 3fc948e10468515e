import { useMemo, useState } from 'react';

import { updatePatternProgress } from '@/actions/patternProgress';
import { computeBoards } from '@/core/boards';
import type { ViewArea } from '@/core/canvas/viewArea';
import { containsCell, getCellPosition, getGridRect, type CellPosition } from '@/core/cellRect';
import { findFirstUnplacedRow } from '@/core/placement';
import type { PatternProject } from '@/core/project';
import type { PatternProgressData } from '@/core/records';
import { selectPatternProgress, selectPlacedMask } from '@/db/selectors/patterns';

import { useDatabase, useTables } from '../useDatabase';
import { useMirrorPreference, usePatternPreference } from './usePatternPreference';

/** `centre` also zooms in until codes are readable; `reveal` pans no further than it must. */
export interface FocusRequest {
  cell: CellPosition;
  mode: 'centre' | 'reveal';
}

export type Viewer = ReturnType<typeof useViewer>;

/** What the viewer shows: the pattern, its progress, and the board that is open. */
export function useViewer(project: PatternProject) {
  const { patternId, swappedGrid: grid, plannedUsage } = project;
  const database = useDatabase();
  const progress = useTables((tables) => selectPatternProgress(tables, patternId));
  const placedMask = useTables((tables) => selectPlacedMask(tables, patternId));
  const [isMirrored, setIsMirrored] = useMirrorPreference(patternId);
  // A cell identifies the open board, because an edit or a shift can change a board's number.
  const [boardCell, setBoardCell] = usePatternPreference<CellPosition | null>(
    'viewerBoard',
    patternId,
    null,
  );
  const [focusRequest, setFocusRequest] = useState<FocusRequest | null>(null);

  const { splitIntoBoards, boardSize, boardOffsetCols, boardOffsetRows } = progress;
  const layout = useMemo(
    () => (splitIntoBoards ? { boardSize, boardOffsetCols, boardOffsetRows } : null),
    [splitIntoBoards, boardSize, boardOffsetCols, boardOffsetRows],
  );
  const boards = useMemo(() => (layout ? computeBoards(grid, layout) : []), [grid, layout]);
  const board = boards.find((candidate) => boardCell && containsCell(candidate, boardCell));
  const isBoard = board !== undefined;
  const { col, row, cols, rows } = board ?? getGridRect(grid);
  const area = useMemo(
    (): ViewArea => ({ col, row, cols, rows, isMirrored, layout, isBoard }),
    [col, row, cols, rows, isMirrored, layout, isBoard],
  );
  const highlights = useMemo(
    () => progress.highlights.filter((colourId) => colourId in plannedUsage),
    [progress.highlights, plannedUsage],
  );
  const firstUnplacedRow = useMemo(
    () => findFirstUnplacedRow(grid, placedMask, area) ?? area.row,
    [grid, placedMask, area],
  );
  const currentCell =
    progress.currentCell === null ? null : getCellPosition(grid, progress.currentCell);
  const currentRow =
    currentCell && containsCell(area, currentCell) ? currentCell.row : firstUnplacedRow;

  function goToCurrentCell() {
    if (!currentCell) return;
    if (!containsCell(area, currentCell)) setBoardCell(currentCell);
    setFocusRequest({ cell: currentCell, mode: 'centre' });
  }

  return {
    project,
    grid,
    placedMask,
    progress,
    highlights,
    currentCell,
    /** The row that row mode shows. */
    currentRow,
    boards,
    board,
    area,
    focusRequest,
    setFocusRequest,
    setIsMirrored,
    goToCurrentCell,
    /** Opens the board that holds `cell`. Null shows all boards. */
    openBoard: (cell: CellPosition | null) =>
      setBoardCell(cell && { col: cell.col, row: cell.row }),
    updateProgress: (values: Partial<PatternProgressData>) =>
      updatePatternProgress(database, patternId, values),
  };
}
