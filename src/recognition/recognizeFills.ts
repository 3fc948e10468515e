import { sumBy } from 'es-toolkit';

import type { ChartAnalysis } from './analyseChart';
import type { MarkKind } from './classifyMarks';
import type { CellGroup } from './clustering/cellGroup';
import { groupCells } from './clustering/groupCells';
import { estimateFillTolerance } from './clustering/tolerance';
import { selectLegendCounts } from './legend/legendCounts';
import { markDoubtful } from './matching/confidence';
import { listSolidColours, matchFills } from './matching/matchFills';
import { correctExposure, mergeShades } from './matching/photoColours';
import type { CellSample } from './sampling/sampleCells';
import { hasPageColour } from './sampling/fill';
import { computeQuantile, pickEvenly } from './statistics';
import { mapProgress, type Task } from './task';
import type { Grid, RecognitionResult, RecognitionWarning } from './types';

/** Ink fainter than this share of a faint mark is a background pattern. */
const MIN_MARK_CONTRAST_RATIO = 0.4;
const FAINT_MARK_QUANTILE = 0.25;
const MEASURED_CELL_COUNT = 1000;
const CELLS_PER_STEP = 5000;
const MIN_BACKGROUND_BORDER_SHARE = 0.15;

const WARNINGS: Partial<Record<MarkKind, RecognitionWarning[]>> = {
  otherBrandCodes: ['otherBrand'],
  illegibleCodes: ['tooSmallToRead'],
};

/** Where every coloured cell has a mark, a white cell without one is empty. */
function* dropUnmarkedCells(cells: CellSample[]): Task<CellSample[]> {
  const markContrasts = pickEvenly(cells, MEASURED_CELL_COUNT)
    .filter((cell) => !hasPageColour(cell))
    .map((cell) => cell.ink.contrast);
  const minContrast = MIN_MARK_CONTRAST_RATIO * computeQuantile(markContrasts, FAINT_MARK_QUANTILE);
  const markedCells: CellSample[] = [];
  for (const [index, cell] of cells.entries()) {
    if (index % CELLS_PER_STEP === 0) yield { stage: 'reading', fraction: 0 };
    if (cell.ink.contrast > minContrast || !hasPageColour(cell)) markedCells.push(cell);
  }
  return markedCells;
}

/** Without marks, nothing tells white beads around a motif from the page. */
function isPossibleBackground(group: CellGroup, { cols, rows }: Grid): boolean {
  if (!hasPageColour(group)) return false;
  const borderCount = sumBy(group.cells, ({ cellIndex }) =>
    Number(cellIndex < cols || cellIndex >= cols * (rows - 1) || (cellIndex + 1) % cols < 2),
  );
  return borderCount > MIN_BACKGROUND_BORDER_SHARE * 2 * (cols + rows);
}

/** Recognises a chart without legible codes, or a photo of beads, by colour alone. */
export function* recognizeFills(
  { chart, catalogue, legend, legendFills }: ChartAnalysis,
  markKind: MarkKind,
): Task<RecognitionResult> {
  const isPhoto = markKind === 'photoTexture';
  const cells =
    isPhoto || markKind === 'none' ? chart.cells : yield* dropUnmarkedCells(chart.cells);
  let groups = yield* mapProgress(
    groupCells(cells, estimateFillTolerance(cells)),
    'reading',
    0,
    0.8,
  );
  if (isPhoto) {
    const correction = correctExposure(mergeShades(groups), listSolidColours(catalogue));
    groups = yield* mapProgress(correction, 'reading', 0.8, 0.9);
  }
  const matches = yield* mapProgress(matchFills(groups, catalogue, legendFills), 'reading', 0.9, 1);
  const clusters = matches.map((cluster, index) =>
    isPhoto || isPossibleBackground(groups[index], chart.grid) ? markDoubtful(cluster) : cluster,
  );
  return {
    clusters,
    legendCounts: selectLegendCounts(legend, clusters),
    warnings: WARNINGS[markKind] ?? [],
  };
}
