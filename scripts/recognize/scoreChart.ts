import { sum, sumBy } from 'es-toolkit';

import { WARNING_CONFIDENCE } from '@/recognition/summariseClusters';
import type { ChartLabels } from '@test/charts/generateChart';

import type { describeResult } from './describeResult';

type ChartResult = Omit<ReturnType<typeof describeResult>, 'warnings'>;

/** Compares a result with its labels. docs/recognition.md defines the measures. */
export function scoreChart({ cols, rows, cells, colours }: ChartResult, labels: ChartLabels) {
  const countSurplus = ({ code, count }: ChartResult['colours'][number]) =>
    Math.max(0, count - (labels.counts[code ?? ''] ?? 0));
  const recognisedCount = sumBy(colours, (row) => row.count);
  const beadCount = Math.max(recognisedCount, sum(Object.values(labels.counts)));
  const unflaggedRows = colours.filter((row) => row.confidence >= WARNING_CONFIDENCE);
  const rightCells = labels.cells.filter((code, cellIndex) => code === cells[cellIndex]);
  return {
    isGridExact: cols === labels.grid.cols && rows === labels.grid.rows,
    countAgreement: (recognisedCount - sumBy(colours, countSurplus)) / beadCount,
    cellAccuracy: rightCells.length / labels.cells.length,
    unflaggedError: sumBy(unflaggedRows, countSurplus) / beadCount,
    rowCount: colours.length,
    flaggedRowCount: colours.length - unflaggedRows.length,
  };
}
