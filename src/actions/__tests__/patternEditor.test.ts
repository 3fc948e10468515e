import { getCellColourId } from '@/core/pattern';
import { selectPatternProgress } from '@/db/selectors/patterns';
import { createTestEditor } from '@test/createTestEditor';
import { createTestGrid, createTestUsage, getColourId } from '@test/factories';

const [A1, B2, B3, C5] = ['A1', 'B2', 'B3', 'C5'].map((code) => getColourId(code));

const createRowEditor = (rowText: string) => createTestEditor(createTestGrid([rowText]));

describe('editing', () => {
  test('drops a colour from the palette with its last cell', async () => {
    const { editor, getProject } = await createRowEditor('A1 B2 B2');

    editor.paintCells([0], C5);

    expect(getProject().pattern.palette).toEqual([B2, C5]);
    expect(getProject().plannedUsage).toEqual(createTestUsage({ B2: 2, C5: 1 }));
  });

  test('records no step for a cell that already has the colour', async () => {
    const { editor } = await createRowEditor('A1');

    expect(editor.paintCells([0], A1)).toBe('unchanged');
    expect(editor.history.getState().undoSteps).toEqual([]);
  });

  test('refuses a colour beyond the limit of the palette', async () => {
    const cells = [...Array(2000).keys()];
    const grid = { cols: 69, rows: 29, palette: cells.map(String), cells: [...cells, -1] };
    const { editor, getProject } = await createTestEditor(grid);

    expect(editor.paintCells([2000], A1)).toBe('tooManyColours');
    expect(getProject().pattern).toMatchObject(grid);
  });

  test('blends a stray colour into its neighbours and erases an isolated cell', async () => {
    const { editor, getShownColourIds } = await createRowEditor('A1 C5 C5 . C5');

    editor.blendColour(C5);

    expect(getShownColourIds()).toEqual([A1, A1, A1, null, null]);
  });
});

describe('marks', () => {
  test('do not return when an erased cell is painted again', async () => {
    const { editor, getProject } = await createRowEditor('A1 A1');
    editor.markCells([0], true);

    editor.paintCells([0], null);
    editor.paintCells([0], A1);

    expect(getProject().placedUsage).toEqual({});
  });

  test('follow a replaced colour', async () => {
    const { editor, getProject } = await createRowEditor('A1 A1');
    editor.markCells([0], true);

    editor.replaceCells([0, 1], B2);

    expect(getProject().placedUsage).toEqual({ [B2]: 1 });
  });

  test('take the current cell back when undone', async () => {
    const { editor, database, patternId } = await createRowEditor('A1 A1');
    editor.markCells([0], true, 0);
    editor.markCells([1], true, 1);

    editor.undo();

    expect(selectPatternProgress(database.getTables(), patternId).currentCell).toBe(0);
  });
});

describe('swaps', () => {
  test('painting with a swapped colour shows it and changes no other cell', async () => {
    const { editor, swapShownColour, getShownColourIds } = await createRowEditor('A1 B2 .');
    swapShownColour(B2, B3);
    swapShownColour(A1, B2);

    editor.paintCells([2], A1);

    expect(getShownColourIds()).toEqual([B2, B3, A1]);
  });

  test('painting with a substitute stores the substitute and keeps the swap', async () => {
    const { editor, swapShownColour, getProject } = await createRowEditor('A1 .');
    swapShownColour(A1, B2);

    editor.paintCells([1], B2);

    expect(getCellColourId(getProject().pattern, 1)).toBe(B2);
    expect(getProject().swaps).toHaveLength(1);
  });

  test('a swap goes with its last cell and returns with undo', async () => {
    const { editor, swapShownColour, getProject } = await createRowEditor('A1');
    swapShownColour(A1, B2);

    editor.replaceCells([0], C5);
    expect(getProject().swaps).toEqual([]);

    editor.undo();
    expect(getProject().swaps).toMatchObject([{ fromColourId: A1, toColourId: B2 }]);
  });
});

describe('undo after a change from another device', () => {
  test('keeps its cells', async () => {
    const { editor, otherEditor, getShownColourIds } = await createRowEditor('A1 A1 A1');
    editor.paintCells([0, 1], B2);
    otherEditor.paintCells([1, 2], C5);

    editor.undo();

    expect(getShownColourIds()).toEqual([A1, C5, C5]);
  });

  test('keeps its marks in the same row', async () => {
    const { editor, otherEditor, getProject } = await createRowEditor('A1 B2');
    editor.markCells([0], true);
    otherEditor.markCells([1], true);

    editor.undo();

    expect(getProject().placedUsage).toEqual({ [B2]: 1 });
  });

  test('does not restore a swap that would recolour its cells', async () => {
    const { editor, otherEditor, swapShownColour, getShownColourIds } =
      await createRowEditor('A1 .');
    swapShownColour(A1, B2);
    editor.replaceCells([0], C5);
    otherEditor.paintCells([1], A1);

    expect(editor.undo()).toBe('unchanged');
    expect(getShownColourIds()).toEqual([C5, A1]);
  });
});
