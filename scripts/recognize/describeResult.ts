import { BUILT_IN_COLOURS } from '@/core/catalogue';
import { normaliseCode } from '@/core/colour';
import { summariseClusters } from '@/recognition/summariseClusters';
import type { Grid, RecognitionResult } from '@/recognition/types';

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
