import { decodeChart } from '@/recognition/decodeChart';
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
  const reportDecoding = (fraction: number) => onProgress({ stage: 'decoding', fraction });
  const { pixels, grid } = await decodeChart(
    original,
    (maxSize) => readPixels(files, original, { maxSize, signal, onProgress: reportDecoding }),
    (image) => runTask(detectGrid(image), signal, onProgress),
  );
  const imageUri = await saveChartImage(files, original, pixels);
  return { original, pixels, imageUri, detectedGrid: grid };
}
