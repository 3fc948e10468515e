import { PLAIN_CHART_OPTIONS, type ChartOptions } from './chartOptions';
import { generateChart } from './generateChart';

/** A legible chart with codes, grid lines, rulers and a legend. */
export function generateCodedChart(overrides: Partial<ChartOptions> = {}) {
  return generateChart(1, {
    ...PLAIN_CHART_OPTIONS,
    cols: 20,
    rows: 22,
    pitch: 36,
    margin: 1,
    colourCount: 5,
    fillDeviation: 4,
    fullCoverage: false,
    showCodes: true,
    zeroPadded: false,
    lines: { color: '#999999', opacity: 1, width: 1 },
    rulers: { sides: ['top', 'left'], reversed: false, fill: null, ruled: false, labelInterval: 1 },
    legend: { style: 'chips', position: 'below', showCounts: true },
    ...overrides,
  });
}
