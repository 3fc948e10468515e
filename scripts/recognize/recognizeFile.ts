import sharp, { type Sharp } from 'sharp';

import { BUILT_IN_COLOURS, type Catalogue } from '@/core/catalogue';
import { normaliseCode } from '@/core/colour';
import { MAX_IMAGE_PIXELS } from '@/core/limits';
import { decodeChart } from '@/recognition/decodeChart';
import { detectGrid } from '@/recognition/grid/detectGrid';
import { recognizeCells } from '@/recognition/recognizeCells';
import { summariseClusters } from '@/recognition/summariseClusters';
import { runTaskSync, type Task } from '@/recognition/task';
import type { Grid, RecognitionResult, RgbaImage } from '@/recognition/types';

async function decodePixels(source: Sharp, width: number, height: number): Promise<RgbaImage> {
  const resized = source.clone().resize(width, height, { fit: 'fill' }).toColourspace('srgb');
  return { width, height, data: new Uint8Array(await resized.ensureAlpha().raw().toBuffer()) };
}

/** Lists `result` by normalised code. Empty and unmatched cells are null. */
export function describeResult({ cols, rows }: Grid, result: RecognitionResult) {
  const cells = new Array<string | null>(cols * rows).fill(null);
  const colours = summariseClusters(result.clusters, result.legendCounts).map((row) => {
    const colour = row.colourId && BUILT_IN_COLOURS.get(row.colourId);
    const code = colour ? normaliseCode(colour.code) : null;
    for (const cellIndex of row.cellIndices) cells[cellIndex] = code;
    return { code, count: row.count, confidence: row.confidence, legendCount: row.legendCount };
  });
  return { cols, rows, warnings: result.warnings, colours, cells };
}

/** `elapsedMs` runs from the decoded pixels to the result. */
export async function recognizeFile(file: string | Buffer, catalogue: Catalogue) {
  let elapsedMs = 0;
  function runTimedTask<Result>(task: Task<Result>): Result {
    const startTime = performance.now();
    const result = runTaskSync(task);
    elapsedMs += Math.round(performance.now() - startTime);
    return result;
  }

  const source = sharp(file, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS });
  const { pixels, grid } = await decodeChart(
    (await source.metadata()).autoOrient,
    ({ width, height }) => decodePixels(source, width, height),
    async (image) => runTimedTask(detectGrid(image)),
  );
  if (!grid) throw new Error('no grid was found');
  const result = runTimedTask(recognizeCells(pixels, grid, catalogue));
  return { elapsedMs, ...describeResult(grid, result) };
}
