import { range } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { MAX_PROJECT_COLOUR_COUNT } from '@/core/limits';
import { EMPTY_CELL } from '@/core/pattern';
import {
  applyCellChanges,
  buildBlendEdit,
  buildColourEdit,
  EMPTY_EDIT,
  invertEdit,
  isEmptyEdit,
  restrictEdit,
  type EditablePattern,
  type PatternEdit,
} from '@/core/patternEdit';
import { derivePlacedRowId } from '@/core/recordIds';
import type { Database } from '@/db/database';
import { selectPatternProgress, selectPlacedMask } from '@/db/selectors/patterns';
import { selectProject } from '@/db/selectors/projects';
import type { RecordChange } from '@/db/tables';

import { buildProgressUpdate } from './patternProgress';
import { buildSwapRemoval, buildSwapWrite } from './swaps';

const MAX_HISTORY_LENGTH = 200;

/** `unchanged` from undo or redo means that another device has overwritten all of the step. */
export type EditOutcome = 'applied' | 'unchanged' | 'tooManyColours';

interface Step {
  edit: PatternEdit;
  /** Moves the current cell with the edit. */
  currentCell?: number | null;
}

type History = Record<'undoSteps' | 'redoSteps', readonly Step[]>;

function buildMarkChanges(
  patternId: string,
  { grid, placedMask }: EditablePattern,
  edit: PatternEdit,
): RecordChange[] {
  const toggledCells = new Set([...edit.markedCells, ...edit.unmarkedCells]);
  const rows = new Set([...toggledCells].map((cellIndex) => Math.floor(cellIndex / grid.cols)));
  return [...rows].map((row) => {
    const placedCols = range(grid.cols).filter((col) => {
      const cellIndex = row * grid.cols + col;
      return (placedMask[cellIndex] === 1) !== toggledCells.has(cellIndex);
    });
    const id = derivePlacedRowId(patternId, row);
    return { type: 'placedRow', id, data: { patternId, row, placedCols } };
  });
}

function buildSwapChanges({ addedSwaps, removedSwaps }: PatternEdit): RecordChange[] {
  return [...addedSwaps.map(buildSwapWrite), ...removedSwaps.map(buildSwapRemoval)];
}

export type PatternEditor = ReturnType<typeof createPatternEditor>;

/** Edits and marks one pattern, with undo and redo. Colour ids are those shown, after swaps. */
export function createPatternEditor(database: Database, projectId: string, patternId: string) {
  const history = createStore<History>(() => ({ undoSteps: [], redoSteps: [] }));

  /** Writes what still applies of the edit and passes its inverse to `recordInverse`. */
  function writeStep(
    buildEdit: (pattern: EditablePattern) => PatternEdit,
    currentCell: Step['currentCell'],
    recordInverse: (step: Step) => void,
  ): EditOutcome {
    const tables = database.getTables();
    const { pattern: grid, swaps = [] } = selectProject(tables, projectId) ?? {};
    if (!grid) return 'unchanged';
    const pattern = { grid, swaps, placedMask: selectPlacedMask(tables, patternId) };
    const edit = restrictEdit(pattern, buildEdit(pattern));
    if (isEmptyEdit(edit)) return 'unchanged';

    const inverse: Step = { edit: invertEdit(edit) };
    const changes = [...buildSwapChanges(edit), ...buildMarkChanges(patternId, pattern, edit)];
    if (edit.cellChanges.length > 0) {
      const data = { ...grid, ...applyCellChanges(grid, edit.cellChanges) };
      if (data.palette.length > MAX_PROJECT_COLOUR_COUNT) return 'tooManyColours';
      changes.unshift({ type: 'pattern', id: patternId, data });
    }
    if (currentCell !== undefined) {
      inverse.currentCell = selectPatternProgress(tables, patternId).currentCell;
      changes.push(buildProgressUpdate(database, patternId, { currentCell }));
    }
    database.write(changes);
    recordInverse(inverse);
    return 'applied';
  }

  function commitEdit(buildEdit: (pattern: EditablePattern) => PatternEdit, currentCell?: number) {
    return writeStep(buildEdit, currentCell, (inverse) =>
      history.setState(({ undoSteps }) => ({
        undoSteps: [...undoSteps, inverse].slice(-MAX_HISTORY_LENGTH),
        redoSteps: [],
      })),
    );
  }

  function replayStep(source: keyof History, target: keyof History): EditOutcome {
    const step = history.getState()[source].at(-1);
    if (!step) return 'unchanged';
    history.setState((state) => ({ [source]: state[source].slice(0, -1) }));
    return writeStep(
      () => step.edit,
      step.currentCell,
      (inverse) => history.setState((state) => ({ [target]: [...state[target], inverse] })),
    );
  }

  return {
    history,
    /** A null `colourId` erases. A cell that changes is no longer marked as placed. */
    paintCells: (cellIndices: readonly number[], colourId: string | null) =>
      commitEdit((pattern) =>
        buildColourEdit(pattern, cellIndices, colourId, { keepsMarks: false }),
      ),
    /** Keeps the marks, since a replacement often only corrects the code of beads already placed. */
    replaceCells: (cellIndices: readonly number[], colourId: string) =>
      commitEdit((pattern) =>
        buildColourEdit(pattern, cellIndices, colourId, { keepsMarks: true }),
      ),
    blendColour: (colourId: string) => commitEdit((pattern) => buildBlendEdit(pattern, colourId)),
    /** Skips empty cells. */
    markCells: (cellIndices: readonly number[], isPlaced: boolean, currentCell?: number) =>
      commitEdit(({ grid }) => {
        const beads = cellIndices.filter((cellIndex) => grid.cells[cellIndex] !== EMPTY_CELL);
        return { ...EMPTY_EDIT, [isPlaced ? 'markedCells' : 'unmarkedCells']: beads };
      }, currentCell),
    undo: () => replayStep('undoSteps', 'redoSteps'),
    redo: () => replayStep('redoSteps', 'undoSteps'),
  };
}
