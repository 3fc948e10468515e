import { partition } from 'es-toolkit';

import type { Catalogue } from '@/core/catalogue';

import type { CellGroup } from './clustering/cellGroup';
import { groupCells } from './clustering/groupCells';
import { estimateTolerance, type Tolerance } from './clustering/tolerance';
import { readLegend } from './legend/readLegend';
import type { LegendEntry } from './legend/types';
import { MIN_LEGIBLE_PITCH } from './legibility';
import type { FillTable } from './matching/fillModel';
import { createLexicon, type Lexicon } from './reading/lexicon';
import { readGroups, type GroupReading } from './reading/readGroups';
import type { SampledChart } from './sampling/sampleCells';
import { hasInk } from './sampling/sampleInk';
import { pickEvenly } from './statistics';
import { mapProgress, type Task } from './task';

/** What is known of a chart before it is recognised by its codes or by its fills. */
export interface ChartAnalysis {
  chart: SampledChart;
  catalogue: Catalogue;
  lexicon: Lexicon;
  tolerance: Tolerance;
  /** Each list of groups starts with the largest. */
  inkedGroups: CellGroup[];
  blankGroups: CellGroup[];
  /** Readings of the first `inkedGroups`: enough to tell whether the ink is codes. */
  probeReadings: GroupReading[];
  legend: LegendEntry[];
  legendFills: FillTable;
}

const ILLEGIBLE_SAMPLE_SIZE = 1000;
const PROBE_GROUP_COUNT = 24;

/** Reports the clustering stage and the first half of the reading stage. */
export function* analyseChart(chart: SampledChart, catalogue: Catalogue): Task<ChartAnalysis> {
  const tolerance = estimateTolerance(chart.cells);
  // Groups of illegible cells serve only to classify the marks, for which a sample is enough.
  const cells =
    chart.pitch < MIN_LEGIBLE_PITCH ? pickEvenly(chart.cells, ILLEGIBLE_SAMPLE_SIZE) : chart.cells;
  const [inkedGroups, blankGroups] = partition(yield* groupCells(cells, tolerance), hasInk);
  const lexicon = createLexicon(catalogue);
  const legend = yield* mapProgress(readLegend(chart, lexicon), 'reading', 0, 0.4);
  const legendFills = new Map(legend.map(({ colour, fill }) => [colour, fill]));
  const probing = readGroups(chart, inkedGroups.slice(0, PROBE_GROUP_COUNT), lexicon);
  const probeReadings = yield* mapProgress(probing, 'reading', 0.4, 0.5);
  return {
    chart,
    catalogue,
    lexicon,
    tolerance,
    inkedGroups,
    blankGroups,
    probeReadings,
    legend,
    legendFills,
  };
}
