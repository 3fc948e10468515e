import sharp, { type Sharp } from 'sharp';

import type { Catalogue } from '@/core/catalogue';
import { MAX_IMAGE_PIXELS } from '@/core/limits';
import { decodeChart } from '@/recognition/decodeChart';
import { detectGrid } from '@/recognition/grid/detectGrid';
import { recognizeCells } from '@/recognition/recognizeCells';
import { runTaskSync, type Task } from '@/recognition/task';
import type { RgbaImage } from '@/recognition/types';

import { describeResult } from './describeResult';

async function decodePixels(source: Sharp, width: number, height: number): Promise<RgbaImage> {
  const resized = source.clone().resize(width, height, { fit: 'fill' }).toColourspace('srgb');
  return { width, height, data: new Uint8Array(await resized.ensureAlpha().raw().toBuffer()) };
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
