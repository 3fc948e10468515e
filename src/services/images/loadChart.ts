import { detectGrid } from '@/recognition/grid/detectGrid';
import { runTask, type RecognitionStage } from '@/recognition/task';
import type { Grid, RgbaImage } from '@/recognition/types';

import type { FileService } from '../device/types';
import { saveChartImage } from './chartImage';
import type { ImageFile } from './imageFile';
import { readPixels } from './readPixels';

export interface Chart {
  original: ImageFile;
  pixels: RgbaImage;
  /** The result of `saveChartImage`. */
  imageUri: string;
  detectedGrid: Grid | null;
}

export interface ChartProgress {
  stage: 'decoding' | RecognitionStage;
  /** Completed share of the stage, from 0 to 1. */
  fraction: number;
}

/** Decodes `original` and detects its grid. Rejects once `signal` is aborted. */
export async function loadChart(
  files: FileService,
  original: ImageFile,
  signal: AbortSignal,
  onProgress: (progress: ChartProgress) => void,
): Promise<Chart> {
  const pixels = await readPixels(files, original, {
    signal,
    onProgress: (fraction) => onProgress({ stage: 'decoding', fraction }),
  });
  const [imageUri, detectedGrid] = await Promise.all([
    saveChartImage(files, original, pixels),
    runTask(detectGrid(pixels), signal, onProgress),
  ]);
  return { original, pixels, imageUri, detectedGrid };
}
