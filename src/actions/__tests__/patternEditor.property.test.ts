import { compact, countBy, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { findColourCells } from '@/core/cellSelection';
import { countCells, createCellGrid } from '@/core/pattern';
import { selectPlacedMask } from '@/db/selectors/patterns';
import { createTestEditor } from '@test/createTestEditor';
import { getColourId } from '@test/factories';

import { removeSwap } from '../swaps';

const SIZE = 3;
const CELL_COUNT = SIZE * SIZE;
const PARAMETERS = { seed: 20270108, numRuns: 300 };

const colourIdArbitrary = fc.constantFrom(
  ...['A1', 'B2', 'B3', 'C5'].map((code) => getColourId(code)),
);
const gridArbitrary = fc
  .array(fc.option(colourIdArbitrary), { minLength: CELL_COUNT, maxLength: CELL_COUNT })
  .map((colourIds) => createCellGrid(SIZE, SIZE, colourIds));

type Fixture = Awaited<ReturnType<typeof createTestEditor>>;
type Arguments = { cells: number[]; from: string; to: string };

/** Runs `edit` and expects `cells` to show `colourId` and every other cell to be unchanged. */
function expectRecolouring(
  fixture: Fixture,
  cells: number[],
  colourId: string | null,
  edit: () => void,
) {
  const expected = fixture
    .getShownColourIds()
    .map((id, index) => (cells.includes(index) ? colourId : id));
  edit();
  expect(fixture.getShownColourIds()).toEqual(expected);
}

const COMMANDS = {
  paint: (fixture, { cells, to }) =>
    expectRecolouring(fixture, cells, to, () => fixture.editor.paintCells(cells, to)),
  erase: (fixture, { cells }) =>
    expectRecolouring(fixture, cells, null, () => fixture.editor.paintCells(cells, null)),
  replace: (fixture, { from, to }) => {
    const cells = findColourCells(fixture.getProject().swappedGrid, from);
    expectRecolouring(fixture, cells, to, () => fixture.editor.replaceCells(cells, to));
  },
  blend: ({ editor, getShownColourIds }, { from }) => {
    editor.blendColour(from);
    expect(getShownColourIds()).not.toContain(from);
  },
  mark: ({ editor }, { cells }) => editor.markCells(cells, true),
  unmark: ({ editor }, { cells }) => editor.markCells(cells, false),
  undo: ({ editor }) => editor.undo(),
  redo: ({ editor }) => editor.redo(),
  swap: ({ swapShownColour }, { from, to }) => swapShownColour(from, to),
  removeSwap: ({ database, getProject }) =>
    getProject()
      .swaps.slice(0, 1)
      .map((swap) => removeSwap(database, getProject(), swap)),
  paintRemotely: ({ otherEditor }, { cells, to }) => otherEditor.paintCells(cells, to),
} satisfies Record<string, (fixture: Fixture, values: Arguments) => unknown>;

type CommandName = keyof typeof COMMANDS;

const EDITOR_COMMANDS: CommandName[] = [
  'paint',
  'erase',
  'replace',
  'blend',
  'mark',
  'unmark',
  'undo',
  'redo',
];

function createCommandsArbitrary(names: CommandName[]) {
  const cells = fc.array(fc.nat(CELL_COUNT - 1), { minLength: 1, maxLength: 4 });
  const command = fc.record({
    name: fc.constantFrom(...names),
    cells,
    from: colourIdArbitrary,
    to: colourIdArbitrary,
  });
  return fc.array(command, { maxLength: 30, size: 'max' });
}

function readState({ database, patternId, getProject, getShownColourIds }: Fixture) {
  return {
    colourIds: getShownColourIds(),
    marks: Array.from(selectPlacedMask(database.getTables(), patternId)),
    swaps: sortBy(getProject().swaps, ['fromColourId']),
  };
}

const countColourIds = (colourIds: (string | null)[]) => countBy(compact(colourIds), (id) => id);

test('usage equals the cells after any sequence of edits, replaces, swaps and undos', async () => {
  const commandsArbitrary = createCommandsArbitrary([
    ...EDITOR_COMMANDS,
    'swap',
    'removeSwap',
    'paintRemotely',
  ]);
  const property = fc.asyncProperty(gridArbitrary, commandsArbitrary, async (grid, commands) => {
    const fixture = await createTestEditor(grid);
    for (const command of commands) {
      COMMANDS[command.name](fixture, command);

      const { plannedUsage, placedUsage, pattern } = fixture.getProject();
      const { colourIds, marks } = readState(fixture);
      expect(plannedUsage).toEqual(countColourIds(colourIds));
      expect(placedUsage).toEqual(countColourIds(colourIds.filter((_, index) => marks[index])));
      expect(Object.keys(countCells(pattern))).toEqual(pattern.palette);
    }
  });
  await fc.assert(property, PARAMETERS);
});

test('undoing every step restores the cells, marks and swaps', async () => {
  const property = fc.asyncProperty(
    gridArbitrary,
    createCommandsArbitrary(['swap']),
    createCommandsArbitrary(EDITOR_COMMANDS),
    async (grid, swaps, commands) => {
      const fixture = await createTestEditor(grid);
      for (const { from, to } of swaps.slice(0, 3)) fixture.swapShownColour(from, to);
      const initialState = readState(fixture);

      for (const command of commands) COMMANDS[command.name](fixture, command);
      while (fixture.editor.history.getState().undoSteps.length > 0) fixture.editor.undo();

      expect(readState(fixture)).toEqual(initialState);
    },
  );
  await fc.assert(property, PARAMETERS);
});
