import { isEqual, sumBy } from 'es-toolkit';

import { blendCells, findColourCells } from './cellSelection';
import { groupIntoMap } from './groupIntoMap';
import {
  applySwapsToGrid,
  countCells,
  EMPTY_CELL,
  getCellColourId,
  type CellGrid,
} from './pattern';
import type { PlacedMask } from './placement';
import type { SwapData } from './records';

export interface EditablePattern {
  /** As stored, before swaps. */
  grid: CellGrid;
  swaps: readonly SwapData[];
  placedMask: PlacedMask;
}

/** `from` and `to` are stored colour ids; null is an empty cell. */
interface CellChange {
  from: string | null;
  to: string | null;
  cellIndices: readonly number[];
}

/** A difference, not a snapshot, so that its inverse leaves other devices' changes intact. */
export interface PatternEdit {
  cellChanges: readonly CellChange[];
  markedCells: readonly number[];
  unmarkedCells: readonly number[];
  addedSwaps: readonly SwapData[];
  removedSwaps: readonly SwapData[];
}

export const EMPTY_EDIT: PatternEdit = {
  cellChanges: [],
  markedCells: [],
  unmarkedCells: [],
  addedSwaps: [],
  removedSwaps: [],
};

export function isEmptyEdit(edit: PatternEdit): boolean {
  return edit.cellChanges.length + edit.markedCells.length + edit.unmarkedCells.length === 0;
}

export function invertEdit(edit: PatternEdit): PatternEdit {
  return {
    cellChanges: edit.cellChanges.map((change) => ({
      ...change,
      from: change.to,
      to: change.from,
    })),
    markedCells: edit.unmarkedCells,
    unmarkedCells: edit.markedCells,
    addedSwaps: edit.removedSwaps,
    removedSwaps: edit.addedSwaps,
  };
}

function groupCellsByColour(grid: CellGrid, cellIndices: readonly number[]) {
  return [...groupIntoMap(cellIndices, (cellIndex) => getCellColourId(grid, cellIndex))];
}

function buildCellChanges(
  grid: CellGrid,
  cells: readonly number[],
  to: string | null,
): CellChange[] {
  return groupCellsByColour(grid, cells).map(([from, cellIndices]) => ({ from, to, cellIndices }));
}

/** Whether `cellChanges` cover every cell that is stored as `colourId`. */
function coversColour(grid: CellGrid, cellChanges: readonly CellChange[], colourId: string) {
  const changes = cellChanges.filter(({ from }) => from === colourId);
  return (
    sumBy(changes, ({ cellIndices }) => cellIndices.length) === (countCells(grid)[colourId] ?? 0)
  );
}

/** Returns the swaps whose last cells `cellChanges` remove. */
function findOrphanedSwaps({ grid, swaps }: EditablePattern, cellChanges: readonly CellChange[]) {
  return swaps.filter(
    ({ fromColourId }) =>
      cellChanges.some(({ from }) => from === fromColourId) &&
      coversColour(grid, cellChanges, fromColourId),
  );
}

/**
 * Returns the swaps that must be written into the cells and removed before a cell stored as
 * `colourId` is shown as `colourId`: its own swap, then that of the substitute, and so on.
 */
function findConflictingSwaps({ grid, swaps }: EditablePattern, colourId: string | null) {
  const findSwap = (id: string | null) => swaps.find(({ fromColourId }) => fromColourId === id);
  const chain: SwapData[] = [];
  let swap = findSwap(colourId);
  while (swap && !chain.includes(swap)) {
    chain.push(swap);
    swap = grid.palette.includes(swap.fromColourId) ? findSwap(swap.toColourId) : undefined;
  }
  return chain;
}

/** Builds the edit after which `cellIndices` show `colourId` and no other cell looks different. */
export function buildColourEdit(
  pattern: EditablePattern,
  cellIndices: readonly number[],
  colourId: string | null,
  { keepsMarks }: { keepsMarks: boolean },
): PatternEdit {
  const { grid, swaps } = pattern;
  const swappedGrid = applySwapsToGrid(grid, swaps);
  const targets = new Set(
    cellIndices.filter((cellIndex) => getCellColourId(swappedGrid, cellIndex) !== colourId),
  );
  if (targets.size === 0) return EMPTY_EDIT;
  const targetChanges = buildCellChanges(grid, [...targets], colourId);
  const conflictingSwaps = findConflictingSwaps(pattern, colourId);
  const swapChanges = conflictingSwaps.flatMap(({ fromColourId, toColourId }) => {
    const otherCells = findColourCells(grid, fromColourId).filter((index) => !targets.has(index));
    return buildCellChanges(grid, otherCells, toColourId);
  });
  return {
    ...EMPTY_EDIT,
    cellChanges: [...targetChanges, ...swapChanges],
    unmarkedCells: keepsMarks ? [] : [...targets],
    removedSwaps: [...new Set([...conflictingSwaps, ...findOrphanedSwaps(pattern, targetChanges)])],
  };
}

/** Builds the edit that gives each cell shown as `colourId` the colour of the beads around it. */
export function buildBlendEdit(pattern: EditablePattern, colourId: string): PatternEdit {
  const { grid, swaps } = pattern;
  const targets = findColourCells(applySwapsToGrid(grid, swaps), colourId);
  const blendedGrid = { ...grid, cells: blendCells(grid, targets) };
  const cellChanges = groupCellsByColour(blendedGrid, targets).flatMap(([to, cellIndices]) =>
    buildCellChanges(grid, cellIndices, to),
  );
  const removedSwaps = findOrphanedSwaps(pattern, cellChanges);
  return { ...EMPTY_EDIT, cellChanges, unmarkedCells: targets, removedSwaps };
}

/** A swap recolours every cell of its colour, so it may change only if the edit covers them all. */
function canChangeSwaps({ grid, swaps }: EditablePattern, edit: PatternEdit): boolean {
  const findCurrentSwap = ({ fromColourId }: SwapData) =>
    swaps.find((swap) => swap.fromColourId === fromColourId);
  return (
    edit.addedSwaps.every((swap) => findCurrentSwap(swap) === undefined) &&
    edit.removedSwaps.every((swap) => isEqual(findCurrentSwap(swap), swap)) &&
    [...edit.addedSwaps, ...edit.removedSwaps].every(({ fromColourId }) =>
      coversColour(grid, edit.cellChanges, fromColourId),
    )
  );
}

/** Returns the part of `edit` whose cells, marks and swaps still have the values that it expects. */
export function restrictEdit(pattern: EditablePattern, edit: PatternEdit): PatternEdit {
  const { grid, placedMask } = pattern;
  const staleCells = new Set(
    edit.cellChanges.flatMap(({ from, cellIndices }) =>
      cellIndices.filter((cellIndex) => getCellColourId(grid, cellIndex) !== from),
    ),
  );
  const omitStaleCells = (cellIndices: readonly number[]) =>
    staleCells.size === 0 ? cellIndices : cellIndices.filter((index) => !staleCells.has(index));
  const restrictedEdit = {
    ...edit,
    cellChanges: edit.cellChanges
      .map((change) => ({ ...change, cellIndices: omitStaleCells(change.cellIndices) }))
      .filter(({ cellIndices }) => cellIndices.length > 0),
    markedCells: omitStaleCells(edit.markedCells).filter((index) => placedMask[index] === 0),
    unmarkedCells: omitStaleCells(edit.unmarkedCells).filter((index) => placedMask[index] === 1),
  };
  return canChangeSwaps(pattern, restrictedEdit) ? restrictedEdit : EMPTY_EDIT;
}

export function removeUnusedColours(grid: CellGrid): CellGrid {
  const usage = countCells(grid);
  const palette = grid.palette.filter((colourId) => colourId in usage);
  if (palette.length === grid.palette.length) return grid;
  const newIndices = grid.palette.map((colourId) => palette.indexOf(colourId));
  const cells = grid.cells.map((value) => (value === EMPTY_CELL ? value : newIndices[value]));
  return { ...grid, palette, cells };
}

export function applyCellChanges(grid: CellGrid, cellChanges: readonly CellChange[]): CellGrid {
  const palette = grid.palette.slice();
  const cells = grid.cells.slice();
  for (const { to, cellIndices } of cellChanges) {
    if (to !== null && !palette.includes(to)) palette.push(to);
    const value = to === null ? EMPTY_CELL : palette.indexOf(to);
    for (const cellIndex of cellIndices) cells[cellIndex] = value;
  }
  return removeUnusedColours({ cols: grid.cols, rows: grid.rows, palette, cells });
}
