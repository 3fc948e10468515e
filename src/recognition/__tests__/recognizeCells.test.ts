import { range, sumBy } from 'es-toolkit';

import { CATALOGUES, DEFAULT_CATALOGUE, findCatalogues } from '@/core/catalogue';
import { computeHomography, createRectangleCorners, projectPoint } from '@/core/homography';
import { PLAIN_CHART_OPTIONS, type ChartOptions } from '@test/charts/chartOptions';
import { generateChart } from '@test/charts/generateChart';
import { HELD_OUT_FONT_PATHS } from '@test/charts/heldOutFonts';
import { fillRectangle } from '@test/charts/images';
import { createRandom } from '@test/charts/random';

import { describeResult } from '../../../scripts/recognize/describeResult';
import { recognizeCells } from '../recognizeCells';
import { createCellLocator } from '../sampling/cellFrames';
import { WARNING_CONFIDENCE } from '../summariseClusters';
import { runTaskSync } from '../task';
import type { Grid, RgbaImage } from '../types';

const [HAMA] = findCatalogues('Hama');
const RED = [231, 0, 47, 255];
const BLACK = [0, 0, 0, 255];
const WHITE = [255, 255, 255, 255];

const CODED_OPTIONS: Partial<ChartOptions> = {
  ...PLAIN_CHART_OPTIONS,
  fontPath: HELD_OUT_FONT_PATHS.find((path) => path.includes('WorkSans_400')),
  cols: 14,
  rows: 12,
  pitch: 26,
  colourCount: 8,
  codeSize: 0.45,
  showCodes: true,
  zeroPadded: false,
  fullCoverage: false,
  fillDeviation: 8,
  lines: { color: '#999999', opacity: 1, width: 1 },
};

function recognizeImage(image: RgbaImage, grid: Grid, catalogue = DEFAULT_CATALOGUE) {
  return describeResult(grid, runTaskSync(recognizeCells(image, grid, catalogue)));
}

async function recognizeChart(
  seed: number,
  overrides: Partial<ChartOptions>,
  catalogue = overrides.catalogue,
) {
  const { image, labels } = await generateChart(seed, { ...CODED_OPTIONS, ...overrides });
  return { labels, ...recognizeImage(image, labels.grid, catalogue) };
}

/** Recognises 10 × 10 plain cells: a square of 36 in `inner` surrounded by `outer`. */
function recognizeSquare(inner: number[], outer: number[], pitch = 10) {
  const size = 10 * pitch;
  const isInner = (position: number) => position >= 2 * pitch && position < 8 * pitch;
  const pixels = range(size * size).flatMap((index) =>
    isInner(index % size) && isInner(Math.floor(index / size)) ? inner : outer,
  );
  const grid = { cols: 10, rows: 10, corners: createRectangleCorners(0, 0, size, size) };
  return recognizeImage({ width: size, height: size, data: Uint8Array.from(pixels) }, grid);
}

function isFlagged({ confidence }: { confidence: number }) {
  return confidence < WARNING_CONFIDENCE;
}

function selectColours(codes: string[], hex?: string) {
  const colours = DEFAULT_CATALOGUE.colours
    .filter((colour) => codes.includes(colour.code))
    .map((colour) => ({ ...colour, hex: hex ?? colour.hex }));
  return {
    catalogue: { ...DEFAULT_CATALOGUE, colours },
    colourCount: codes.length,
    fillDeviation: 0,
  };
}

describe('a chart with codes', () => {
  test.each<[string, Partial<ChartOptions>]>([
    ['fills far from the catalogue', { fillDeviation: 16 }],
    ['zero-padded codes', { zeroPadded: true }],
    ['outlined codes', { codeOutline: { color: '#FFFFFF', outlineColor: '#000000' } }],
    ['round beads', { beadShape: 'disc' }],
    [
      'a checkerboard and a shadow in empty cells',
      { emptyStyle: 'fineCheckerboard', shadow: true },
    ],
    ['dots in empty cells', { emptyStyle: 'dot' }],
    ['a watermark', { watermark: 'diagonals' }],
    ['compressed cells of 15 pixels', { scale: 0.58, jpegQuality: 75 }],
  ])('is read with %s', async (_, overrides) => {
    const { cells, labels, warnings } = await recognizeChart(1, overrides);
    expect(cells).toEqual(labels.cells);
    expect(warnings).toEqual([]);
  });

  test.each(range(HELD_OUT_FONT_PATHS.length))('is read in held-out typeface %i', async (index) => {
    const { cells, labels } = await recognizeChart(10 + index, {
      fontPath: HELD_OUT_FONT_PATHS[index],
    });
    expect(cells).toEqual(labels.cells);
  });

  test.each(CATALOGUES)('is read with the codes of $brand', async (catalogue) => {
    const { cells, labels } = await recognizeChart(2, { catalogue, pitch: 56, cols: 8, rows: 8 });
    expect(cells).toEqual(labels.cells);
  });

  test('is read with bare Hama numbers', async () => {
    const colours = HAMA.colours.map((colour) => ({ ...colour, code: colour.code.slice(1) }));
    const { cells, labels } = await recognizeChart(3, { catalogue: { ...HAMA, colours } }, HAMA);
    expect(cells).toEqual(labels.cells.map((code) => code && `H${code}`));
  });

  test('tells a Q whose tail crosses the bowl from a G', async () => {
    const fontPath = HELD_OUT_FONT_PATHS.find((path) => path.includes('AtkinsonHyperlegible'));
    const options = { ...selectColours(['Q1', 'Q2', 'G1', 'G2'], '#FFFFFF'), fontPath };
    const { cells, labels } = await recognizeChart(4, options, DEFAULT_CATALOGUE);
    expect(cells).toEqual(labels.cells);
  });

  test('keeps and flags the beads of a colour whose code is illegible', async () => {
    const { image, labels } = await generateChart(1, {
      ...CODED_OPTIONS,
      ...selectColours(['A7', 'B8', 'C3', 'E2']),
      fullCoverage: true,
    });
    const locateCell = createCellLocator(labels.grid);
    const cellIndices = range(labels.cells.length).filter((index) => labels.cells[index] === 'A7');
    for (const { centre } of cellIndices.map(locateCell)) {
      fillRectangle(image, { x: centre.x - 8, y: centre.y - 5, width: 16, height: 10 }, BLACK);
    }
    const flaggedRows = recognizeImage(image, labels.grid).colours.filter(isFlagged);
    expect(sumBy(flaggedRows, (row) => row.count)).toBe(labels.counts.A7);
  });

  test('separates codes and empty cells that all have a white fill', async () => {
    const options = selectColours(['H2', 'H8', 'H9', 'F5', 'B8', 'C8', 'A7'], '#FFFFFF');
    const { cells, labels, warnings } = await recognizeChart(4, options, DEFAULT_CATALOGUE);
    expect(cells).toEqual(labels.cells);
    expect(warnings).toEqual([]);
  });

  test.each([HAMA, ...findCatalogues('Artkal S')])(
    'warns when $brand is read as MARD',
    async (catalogue) => {
      const { warnings, colours } = await recognizeChart(5, { catalogue }, DEFAULT_CATALOGUE);
      expect(warnings).toEqual(['otherBrand']);
      expect(colours.filter((row) => row.confidence >= WARNING_CONFIDENCE)).toEqual([]);
    },
  );

  test('warns when the cells are too small to read', async () => {
    const { warnings } = await recognizeChart(6, { scale: 0.23 });
    expect(warnings).toEqual(['tooSmallToRead']);
  });
});

describe('a legend', () => {
  test.each(['chips', 'swatches', 'list'] as const)(
    'of %s gives most counts, and no wrong one',
    async (style) => {
      const { colours } = await recognizeChart(7, {
        legend: { style, position: 'below', showCounts: true },
        margin: 1,
      });
      const rows = colours.filter((row) => row.legendCount !== null);
      expect(rows.length).toBeGreaterThan(colours.length / 2);
      expect(rows.map((row) => row.legendCount)).toEqual(rows.map((row) => row.count));
    },
  );

  test('flags the colour of a cell that was erased', async () => {
    const legend = { style: 'swatches', position: 'below', showCounts: true } as const;
    const { image, labels } = await generateChart(7, {
      ...CODED_OPTIONS,
      legend,
      margin: 1,
      fullCoverage: true,
    });
    fillRectangle(image, { ...labels.grid.corners.topLeft, width: 26, height: 26 }, WHITE);
    const flaggedRows = recognizeImage(image, labels.grid).colours.filter(isFlagged);
    expect(flaggedRows.map((row) => row.code)).toEqual([labels.cells[0]]);
  });

  test('names the fills of cells without codes', async () => {
    const legend = { style: 'list', position: 'beside', showCounts: false } as const;
    const { cells, labels } = await recognizeChart(8, {
      legend,
      margin: 1,
      showCodes: false,
      fullCoverage: true,
    });
    expect(cells).toEqual(labels.cells);
  });
});

describe('an image without codes', () => {
  test.each([1, 4, 10])('counts white as a colour at %i pixels a cell', (pitch) => {
    const { colours, warnings } = recognizeSquare(RED, WHITE, pitch);
    expect(colours).toMatchObject([
      { code: 'H2', count: 64 },
      { code: 'F5', count: 36 },
    ]);
    expect(warnings).toEqual([]);
  });

  test('flags only the white that may be the page', () => {
    const [white, red] = recognizeSquare(RED, WHITE).colours;
    expect(white.confidence).toBeLessThan(WARNING_CONFIDENCE);
    expect(red.confidence).toBeGreaterThan(WARNING_CONFIDENCE);
  });

  test('leaves transparent cells empty', () => {
    expect(recognizeSquare(RED, [0, 0, 0, 0]).colours).toMatchObject([{ code: 'F5', count: 36 }]);
  });

  test('has no rows when it is wholly transparent', () => {
    expect(recognizeSquare([0, 0, 0, 0], [0, 0, 0, 0]).colours).toEqual([]);
  });

  test('leaves a fill unmatched that is more than ΔE 15 from every colour', () => {
    const [row] = recognizeSquare([0, 0, 255, 255], RED).colours;
    expect(row).toMatchObject({ code: null, count: 36, confidence: 0 });
  });

  test('leaves the cells between rings empty', async () => {
    const options = { ...selectColours(['F5', 'B8', 'H7']), beadShape: 'ring' } as const;
    const { cells, labels } = await recognizeChart(9, options, DEFAULT_CATALOGUE);
    expect(cells).toEqual(labels.cells);
  });

  test('merges the shades of a noisy photo of three colours', async () => {
    const { image, labels } = await generateChart(9, {
      ...CODED_OPTIONS,
      ...selectColours(['F5', 'B8', 'C6']),
      beadShape: 'ring',
      fullCoverage: true,
      lines: null,
    });
    const random = createRandom(1);
    for (let offset = 0; offset < image.data.length; offset += 4) {
      const gain = (0.8 + (0.15 * offset) / image.data.length) * random.nextFloat(0.5, 1.05);
      image.data.set(
        image.data.subarray(offset, offset + 3).map((value) => value * gain),
        offset,
      );
    }
    const { colours } = recognizeImage(image, labels.grid);
    expect(colours.length).toBeLessThanOrEqual(4);
    expect(colours.filter((row) => row.code && row.count > 25)).toHaveLength(3);
  });

  test('leaves the cells outside the image empty', () => {
    const grid = { cols: 2, rows: 1, corners: createRectangleCorners(0, 0, 2, 1) };
    const { cells } = recognizeImage({ width: 1, height: 1, data: Uint8Array.from(RED) }, grid);
    expect(cells).toEqual(['F5', null]);
  });

  test('is sampled in perspective', () => {
    const corners = {
      topLeft: { x: 40, y: 10 },
      topRight: { x: 110, y: 25 },
      bottomRight: { x: 145, y: 120 },
      bottomLeft: { x: 5, y: 145 },
    };
    const homography = computeHomography(corners);
    const expectedCells = range(36).map((index) => (index % 5 < 2 ? 'F5' : 'H2'));
    const data = new Uint8Array(150 * 150 * 4);
    for (const index of range(240 * 240)) {
      const [u, v] = [(index % 240) / 240, Math.floor(index / 240) / 240];
      const { x, y } = projectPoint(homography, u, v);
      const code = expectedCells[Math.floor(v * 6) * 6 + Math.floor(u * 6)];
      data.set(code === 'F5' ? RED : WHITE, 4 * (Math.floor(y) * 150 + Math.floor(x)));
    }
    const { cells } = recognizeImage(
      { width: 150, height: 150, data },
      { cols: 6, rows: 6, corners },
    );
    expect(cells).toEqual(expectedCells);
  });
});

test('progress never moves backwards', async () => {
  const legend = { style: 'chips', position: 'below', showCounts: true } as const;
  const { image, labels } = await generateChart(1, { ...CODED_OPTIONS, legend });
  const positions = [...recognizeCells(image, labels.grid, DEFAULT_CATALOGUE)].map(
    ({ stage, fraction }) =>
      Math.round(1000 * (['sampling', 'clustering', 'reading'].indexOf(stage) + fraction)),
  );
  expect(positions).toEqual([...positions].sort((first, second) => first - second));
});
