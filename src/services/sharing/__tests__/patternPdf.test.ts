import { sumBy } from 'es-toolkit';

import { BUILT_IN_COLOURS, findCatalogues } from '@/core/catalogue';
import { createCustomColour } from '@/core/colour';
import { applySwapsToGrid, createCellGrid } from '@/core/pattern';
import { createTestGrid, CUSTOM_COLOUR, getColourId } from '@test/factories';

import { labelColours } from '../pdf/cellLabels';
import { createPatternPdf } from '../pdf/patternPdf';
import { planPrint, type PrintOptions } from '../pdf/printPlan';

const getColour = (id: string) => BUILT_IN_COLOURS.get(id)!;
const createSquareGrid = (size: number) => createTestGrid(Array(size).fill('A1 '.repeat(size)));
const countMatches = (html: string, text: string) => html.split(text).length - 1;

function createOptions({
  boardSize = 29,
  ...options
}: Partial<PrintOptions & { boardSize: number }>) {
  const boardLayout = { boardSize, boardOffsetCols: 0, boardOffsetRows: 0 };
  const grid = createSquareGrid(2);
  return {
    title: 'Fox',
    grid,
    boardLayout,
    getColour,
    paper: 'a4' as const,
    isTrueSize: false,
    ...options,
  };
}

function printPattern(options: Parameters<typeof createOptions>[0]) {
  const plan = planPrint(createOptions(options));
  if (typeof plan === 'string') throw new Error(`planPrint returned ${plan}`);
  const pdf = createPatternPdf(plan, 'en');
  return { ...plan, ...pdf, pages: pdf.html.split('<section>').slice(1) };
}

test('prints an overview, then each board that holds beads', () => {
  const { pages } = printPattern({
    grid: createTestGrid(['A1 A1 . . B2', 'A1 . . . B2']),
    boardSize: 2,
  });

  expect(pages).toHaveLength(3);
  expect(pages[0]).toContain('5 × 2 · 5 beads · 2 colours');
  expect(pages[2]).toContain('Board 2 of 2');
  expect(pages[2]).toContain('Columns 5–5 · Rows 1–2 · 2 beads');
  expect(pages[2]).not.toContain('>A1<');
});

test('numbers the pegs of a board that the pattern is shifted on', () => {
  const boardLayout = { boardSize: 29, boardOffsetCols: 10, boardOffsetRows: 20 };

  const { pages } = printPattern({ boardLayout });

  expect([...new Set(pages[1].match(/(?<=>)\d+(?=<)/g))]).toEqual(['11', '12', '21', '22']);
});

test('prints the swapped code in each cell and once in the counts', () => {
  const swap = {
    projectId: '',
    fromColourId: getColourId('A1'),
    toColourId: getColourId('B2'),
    deltaE: 1,
  };

  const { html, pages } = printPattern({
    grid: applySwapsToGrid(createTestGrid(['A1 A1 B2']), [swap]),
  });

  expect(html).not.toContain('>A1<');
  // Three cells, and the swatch of one legend item.
  expect(countMatches(pages[1], '>B2<')).toBe(4);
  expect(pages[1]).toContain('>B2 × 3<');
});

test("escapes users' text", () => {
  const colour = { ...CUSTOM_COLOUR, brand: '<b>', code: '<i>', name: '"><img>' };

  const { html } = printPattern({
    title: '</title><script>&',
    getColour: (id) => createCustomColour(colour, id),
  });

  expect(html).not.toMatch(/<(script|b|i|img)>/);
  expect(html).toContain('&lt;/title&gt;&lt;script&gt;&amp;');
});

test.each([
  [2.6, 52, 1],
  [2.6, 104, 4],
  [5, 29, 1],
  [5, 52, 4],
  [10, 40, 9],
])(
  'prints %d mm beads on a board of %d at true size in %d tiles',
  (beadSizeMm, boardSize, tileCount) => {
    const { cellSize, tiles, layout, html } = printPattern({
      grid: createSquareGrid(boardSize),
      getColour: (id) => ({ ...getColour(id), beadSizeMm }),
      boardSize,
      isTrueSize: true,
    });

    expect(cellSize).toBe(beadSizeMm);
    expect(tiles).toHaveLength(tileCount);
    expect(sumBy(tiles, (tile) => tile.cols * tile.rows)).toBe(boardSize ** 2);
    expect(tiles[0].cols * cellSize).toBeLessThanOrEqual(layout.chartSize);
    expect(countMatches(html, '50 mm when printed at 100%')).toBe(tileCount);
  },
);

test('makes one SVG unit a millimetre of Letter paper', () => {
  const { html, pageSize } = printPattern({ paper: 'letter' });

  expect(pageSize).toEqual({ width: 612, height: 792 });
  expect(Number(html.match(/viewBox="0 0 (\S+)/)?.[1])).toBeCloseTo(8.5 * 25.4, 5);
});

test('continues long colour counts on further pages', () => {
  const palette = [...BUILT_IN_COLOURS.keys()].slice(0, 225);

  const { html, pages } = printPattern({
    grid: { cols: 15, rows: 15, palette, cells: [...palette.keys()] },
  });

  expect(pages.length).toBeGreaterThan(2);
  expect(countMatches(html, ' × 1<')).toBe(2 * palette.length);
});

test.each(['MARD', 'Perler', 'Hama'])('fits every %s code in a cell of true size', (brand) => {
  const [{ colours, beadSizeMm }] = findCatalogues(brand);

  const aliasedColours = labelColours(colours, beadSizeMm).filter(
    ({ code, label }) => !code.endsWith(label),
  );

  expect(aliasedColours.map(({ code }) => code)).toEqual([]);
});

test('gives aliases to codes that are too long or that two brands share', () => {
  const colours = ['SPARKLE-1', 'A1', 'A'].map((code) =>
    createCustomColour({ ...CUSTOM_COLOUR, code }, code),
  );

  const labelledColours = labelColours([...colours, getColour(getColourId('A1'))], 2.6);

  expect(labelledColours.map(({ label }) => label)).toEqual(['#3', '#2', 'A', '#1']);
});

test('refuses an empty pattern', () => {
  expect(planPrint(createOptions({ grid: createTestGrid(['. .']) }))).toBe('noBeads');
});

test('refuses more than 500 boards', () => {
  expect(planPrint(createOptions({ grid: createSquareGrid(23), boardSize: 1 }))).toBe(
    'tooManyBoards',
  );
});

test('takes the peg pitch from most beads, not from the most used colour', () => {
  const [mini, midiBlack, midiWhite] = [
    getColourId('A1'),
    getColourId('H18', 'Hama'),
    getColourId('H01', 'Hama'),
  ];
  const grid = createCellGrid(7, 1, [mini, mini, mini, midiBlack, midiBlack, midiWhite, midiWhite]);

  expect(printPattern({ grid }).pegPitch).toBe(5);
});
