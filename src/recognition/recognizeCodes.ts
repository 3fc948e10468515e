import { meanBy, partition } from 'es-toolkit';

import type { ChartAnalysis } from './analyseChart';
import { hasSmallText } from './classifyMarks';
import type { CellGroup } from './clustering/cellGroup';
import { selectLegendCounts } from './legend/legendCounts';
import { assignCodes, type CodedChart } from './matching/assignCodes';
import { collectEvidence, type ChartEvidence } from './matching/chartEvidence';
import { hasText, readGroups } from './reading/readGroups';
import { hasPageColour } from './sampling/fill';
import { summariseClusters } from './summariseClusters';
import { mapProgress, type Task } from './task';
import type { RecognitionResult, RecognitionWarning } from './types';

/** Compression leaves little contrast in small white text on a light fill. */
const MIN_FAINT_CONTRAST = 3;
/** A chart whose fills are typically farther from its codes' colours is of another brand. */
const MAX_MEDIAN_FILL_ERROR = 30;
const MIN_LEGIBILITY = 0.3;

function hasFaintCode(group: CellGroup): boolean {
  return group.ink.contrast > MIN_FAINT_CONTRAST && !hasPageColour(group);
}

function listWarnings(
  { chart, probeReadings }: ChartAnalysis,
  { fillModel }: ChartEvidence,
): RecognitionWarning[] {
  const legibility = meanBy(probeReadings.filter(hasText), ({ codes }) =>
    Math.max(0, ...codes.values()),
  );
  if (hasSmallText(chart) && legibility < MIN_LEGIBILITY) return ['tooSmallToRead'];
  return fillModel.medianError > MAX_MEDIAN_FILL_ERROR ? ['otherBrand'] : [];
}

/** Recognises a chart that prints a code in each bead's cell. */
export function* recognizeCodes(analysis: ChartAnalysis): Task<RecognitionResult> {
  const { chart, catalogue, lexicon, inkedGroups, probeReadings, legend } = analysis;
  const [faintGroups, blankGroups] = partition(analysis.blankGroups, hasFaintCode);
  const unreadGroups = [...inkedGroups.slice(probeReadings.length), ...faintGroups];
  const reading = mapProgress(readGroups(chart, unreadGroups, lexicon), 'reading', 0, 0.8);
  const readings = [...probeReadings, ...(yield* reading)];
  const evidence = collectEvidence(analysis, readings, blankGroups);
  const codedChart: CodedChart = {
    grid: chart.grid,
    colours: catalogue.colours,
    readings,
    blankGroups,
    evidence,
  };

  let clusters = yield* mapProgress(assignCodes(codedChart, {}), 'reading', 0.8, 0.9);
  // Only the first assignment shows which of the legend's numbers are counts.
  const legendCounts = selectLegendCounts(legend, clusters);
  const rows = summariseClusters(clusters, legendCounts);
  if (rows.some(({ count, legendCount }) => count > (legendCount ?? Infinity))) {
    clusters = yield* mapProgress(assignCodes(codedChart, legendCounts), 'reading', 0.9, 1);
  }
  return { clusters, legendCounts, warnings: listWarnings(analysis, evidence) };
}
