import { noop, uniq, without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { containsCell, createCellRect, getCellIndex, type CellPosition } from '@/core/cellRect';
import { findColourCells, findConnectedCells, interpolateCells } from '@/core/cellSelection';
import { MAX_HIGHLIGHT_COUNT } from '@/core/limits';
import { getCellColourId } from '@/core/pattern';
import { areCellsPlaced } from '@/core/placement';
import { getSwappedColourId } from '@/core/usage';
import { showToast } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';

import { useLimitGuard } from '../billing/useEntitlement';
import { useColourLookup } from '../useColours';
import type { RunEdit } from './usePatternEditor';
import type { ToolState } from './useToolState';
import type { Viewer } from './useViewer';

/** What the active tool does with the user's input. Cells are in pattern coordinates. */
export interface ToolActions {
  tapCell(cell: CellPosition): void;
  setCurrentCell(cell: CellPosition): void;
  /** `cells` are the sampled positions of a drag, which need not be adjacent or inside the area. */
  endDrag(cells: readonly CellPosition[]): void;
  pressColour(colourId: string): void;
}

function useHighlightActions(viewer: Viewer): ToolActions {
  const { t } = useTranslation();
  const runWithinLimit = useLimitGuard();
  const { grid, highlights, updateProgress } = viewer;

  function setCurrentCell(cell: CellPosition) {
    playHaptic('selection');
    updateProgress({ currentCell: getCellIndex(grid, cell) });
  }

  function toggleHighlight(colourId: string) {
    playHaptic('selection');
    if (highlights.includes(colourId)) {
      updateProgress({ highlights: without(highlights, colourId) });
    } else if (highlights.length >= MAX_HIGHLIGHT_COUNT) {
      showToast({
        message: t('viewer.colourLimit', { max: MAX_HIGHLIGHT_COUNT }),
        tone: 'warning',
      });
    } else {
      const run = () => updateProgress({ highlights: [...highlights, colourId] });
      runWithinLimit({ limitName: 'highlights', amount: highlights.length + 1, run });
    }
  }

  return { tapCell: setCurrentCell, setCurrentCell, endDrag: noop, pressColour: toggleHighlight };
}

function listDraggedCells({ grid, area }: Viewer, cells: readonly CellPosition[]): number[] {
  const areaCells = interpolateCells(cells).filter((cell) => containsCell(area, cell));
  return uniq(areaCells.map((cell) => getCellIndex(grid, cell)));
}

function useMarkActions(viewer: Viewer, tools: ToolState, runEdit: RunEdit): Partial<ToolActions> {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { grid, placedMask, area, highlights } = viewer;

  function toggleCell(cell: CellPosition) {
    const cellIndex = getCellIndex(grid, cell);
    runEdit((editor) => editor.markCells([cellIndex], placedMask[cellIndex] === 0, cellIndex));
  }

  function toggleDraggedCells(cells: readonly CellPosition[]) {
    const beads = listDraggedCells(viewer, cells).filter((cellIndex) => {
      const colourId = getCellColourId(grid, cellIndex);
      return colourId !== null && (highlights.length === 0 || highlights.includes(colourId));
    });
    runEdit((editor) => editor.markCells(beads, !areCellsPlaced(placedMask, beads), beads.at(-1)));
  }

  function toggleColour(colourId: string) {
    const beads = findColourCells(grid, colourId, area);
    const isPlaced = !areCellsPlaced(placedMask, beads);
    const values = { code: getColour(colourId).code, count: beads.length };
    const message = t(isPlaced ? 'viewer.mark.colourMarked' : 'viewer.mark.colourUnmarked', values);
    runEdit((editor) => editor.markCells(beads, isPlaced), message);
  }

  return {
    cell: { tapCell: toggleCell, endDrag: toggleDraggedCells },
    row: {},
    colour: createColourActions(viewer, toggleColour),
  }[tools.markMode];
}

/** For a tool that takes a colour, from the list or from a cell. */
function createColourActions({ grid }: Viewer, pressColour: (colourId: string) => void) {
  function tapCell(cell: CellPosition) {
    const colourId = getCellColourId(grid, getCellIndex(grid, cell));
    if (colourId !== null) pressColour(colourId);
  }
  return { tapCell, pressColour };
}

function useEditActions(viewer: Viewer, tools: ToolState, runEdit: RunEdit): Partial<ToolActions> {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { grid, area, project } = viewer;
  const { editMode, paintColourId, updateTools } = tools;

  function paintCells(cellIndices: readonly number[]) {
    if (editMode === 'erase') return runEdit((editor) => editor.paintCells(cellIndices, null));
    if (paintColourId === null) return updateTools({ sheet: { name: 'paintColour', cellIndices } });
    const substituteId = getSwappedColourId(paintColourId, project.swaps);
    const codes = { from: getColour(paintColourId).code, to: getColour(substituteId).code };
    const message =
      substituteId === paintColourId ? undefined : t('viewer.edit.swapApplied', codes);
    runEdit((editor) => editor.paintCells(cellIndices, paintColourId), message);
  }

  function selectColour(colourId: string) {
    playHaptic('selection');
    tools.selectPaintColour(colourId);
  }

  if (editMode === 'pick') return createColourActions(viewer, selectColour);
  return {
    tapCell(cell) {
      const cellIndex = getCellIndex(grid, cell);
      paintCells(editMode === 'fill' ? findConnectedCells(grid, area, cellIndex) : [cellIndex]);
    },
    endDrag: (cells) => paintCells(listDraggedCells(viewer, cells)),
    pressColour: selectColour,
  };
}

function createCopyActions({ selection, updateTools }: ToolState): Partial<ToolActions> {
  const firstCorner = selection?.cols === 1 && selection.rows === 1 ? selection : null;
  return {
    tapCell: (cell) => updateTools({ selection: createCellRect(firstCorner ?? cell, cell) }),
    endDrag: (cells) =>
      updateTools({ selection: createCellRect(cells[0], cells[cells.length - 1]) }),
  };
}

export function useToolActions(viewer: Viewer, tools: ToolState, runEdit: RunEdit): ToolActions {
  const defaultActions = useHighlightActions(viewer);
  const showsAllBoards = viewer.boards.length > 1 && !viewer.board;
  const actionsByTool = {
    boards: showsAllBoards ? { tapCell: viewer.openBoard } : {},
    original: {},
    highlight: {},
    mark: useMarkActions(viewer, tools, runEdit),
    edit: useEditActions(viewer, tools, runEdit),
    replace: createColourActions(viewer, (colourId) =>
      tools.updateTools({ sheet: { name: 'replace', colourId } }),
    ),
    copy: createCopyActions(tools),
  };
  return { ...defaultActions, ...actionsByTool[tools.tool] };
}
