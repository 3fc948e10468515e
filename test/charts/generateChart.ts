import { compact, countBy } from 'es-toolkit';
import sharp from 'sharp';
import { createRectangleCorners, mapCorners } from '@/core/homography';
import type { Grid, RgbaImage } from '@/recognition/types';
import { pickChartOptions, type ChartOptions } from './chartOptions';
import { createChartPattern } from './chartPattern';
import { drawPage, type Page } from './drawPage';
import { createRandom } from './random';
import { drawElement } from './svg';

export interface ChartLabels {
  grid: Grid;
  /** Normalised codes, row-major. Null is an empty cell. */
  cells: (string | null)[];
  /** Bead counts by normalised code. */
  counts: Record<string, number>;
}

export interface GeneratedChart {
  /** A JPEG file if `options.jpegQuality` is set, otherwise a PNG file. */
  encoded: Buffer;
  /** The decoded pixels of `encoded`. */
  image: RgbaImage;
  labels: ChartLabels;
  options: ChartOptions;
}

async function decodeImage(encoded: Buffer): Promise<RgbaImage> {
  const { data, info } = await sharp(encoded, { unlimited: true })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

async function encodePage(page: Page, { scale, jpegQuality }: ChartOptions): Promise<Buffer> {
  const { width, height, content } = page;
  const svg = drawElement('svg', { xmlns: 'http://www.w3.org/2000/svg', width, height }, content);
  // Rasterised first: given the SVG, sharp would render at the target size and not resample.
  const { data } = await decodeImage(Buffer.from(svg));
  const resized = sharp(data, { raw: { width, height, channels: 4 } }).resize({
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    fit: 'fill',
  });
  return jpegQuality === null
    ? resized.png({ compressionLevel: 1 }).toBuffer()
    : resized.flatten({ background: '#FFFFFF' }).jpeg({ quality: jpegQuality }).toBuffer();
}

/** Draws a labelled chart. `seed` determines the pattern and every option not in `overrides`. */
export async function generateChart(
  seed: number,
  overrides: Partial<ChartOptions> = {},
): Promise<GeneratedChart> {
  const random = createRandom(seed);
  const options = { ...pickChartOptions(random), ...overrides };
  const pattern = createChartPattern(options, random);
  const page = drawPage(pattern, options, random);
  const encoded = await encodePage(page, options);
  const image = await decodeImage(encoded);

  const { x, y, width, height } = page.gridBox;
  const corners = mapCorners(createRectangleCorners(x, y, x + width, y + height), (point) => ({
    x: (point.x * image.width) / page.width,
    y: (point.y * image.height) / page.height,
  }));
  const cells = pattern.map((colour) => colour?.code ?? null);
  const counts = countBy(compact(cells), (code) => code);
  const grid = { cols: options.cols, rows: options.rows, corners };
  return { encoded, image, labels: { grid, cells, counts }, options };
}
