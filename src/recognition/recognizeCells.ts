import type { Catalogue } from '@/core/catalogue';

import { analyseChart } from './analyseChart';
import { classifyMarks } from './classifyMarks';
import { markDoubtful } from './matching/confidence';
import { recognizeCodes } from './recognizeCodes';
import { recognizeFills } from './recognizeFills';
import { sampleCells } from './sampling/sampleCells';
import { mapProgress, type Task } from './task';
import type { Grid, RecognitionResult, RgbaImage } from './types';

/** Assigns a colour of `catalogue` to each cell of `grid` that holds a bead. */
export function* recognizeCells(
  image: RgbaImage,
  grid: Grid,
  catalogue: Catalogue,
): Task<RecognitionResult> {
  const chart = yield* sampleCells(image, grid);
  const analysis = yield* analyseChart(chart, catalogue);
  const markKind = classifyMarks(analysis);
  const recognition =
    markKind === 'codes' ? recognizeCodes(analysis) : recognizeFills(analysis, markKind);
  const result = yield* mapProgress(recognition, 'reading', 0.5, 1);
  return result.warnings.length > 0
    ? { ...result, clusters: result.clusters.map(markDoubtful) }
    : result;
}
