import { clamp, minBy, range } from 'es-toolkit';
import { normaliseCode, type Colour } from '@/core/colour';
import { convertHexToLab, convertHexToRgb, convertRgbToHex, isLightFill } from '@/core/colourSpace';
import type { ChartOptions } from './chartOptions';
import type { Random } from './random';

export interface ChartColour {
  /** Normalised. */
  code: string;
  printedCode: string;
  fill: string;
  textColor: string;
}

/** Row-major. Null is an empty cell. */
export type ChartPattern = (ChartColour | null)[];

const REGIONS_PER_COLOUR = 2;
const ISOLATED_BEAD_PROBABILITY = 0.06;

export function getTextColor(fill: string): string {
  return isLightFill(convertHexToLab(fill)) ? '#1A1A1A' : '#FFFFFF';
}

function createChartColour(colour: Colour, options: ChartOptions, random: Random): ChartColour {
  // Exponential, because most fills of a real colour table are close and a few are far off.
  const maxOffset = -2 * options.fillDeviation * Math.log2(1 - random.nextFloat(0, 0.97));
  const [red, green, blue] = convertHexToRgb(colour.hex).map((channel) =>
    clamp(channel + random.nextFloat(-maxOffset, maxOffset), 0, 255),
  );
  const fill = convertRgbToHex([red, green, blue]);
  return {
    code: normaliseCode(colour.code),
    printedCode: options.zeroPadded
      ? colour.code.replace(/\d+$/, (digits) => digits.padStart(2, '0'))
      : colour.code,
    fill,
    textColor: getTextColor(fill),
  };
}

function pickPalette(options: ChartOptions, random: Random): ChartColour[] {
  const candidates = [...options.catalogue.colours];
  return range(options.colourCount).map(() => {
    const [colour] = candidates.splice(random.nextInt(0, candidates.length - 1), 1);
    return createChartColour(colour, options, random);
  });
}

/**
 * Returns Voronoi regions with isolated beads, inside a lobed outline unless `fullCoverage` is set.
 */
export function createChartPattern(options: ChartOptions, random: Random): ChartPattern {
  const { cols, rows, fullCoverage, frameWidth = 0 } = options;
  const palette = pickPalette(options, random);
  const regions = range(palette.length * REGIONS_PER_COLOUR).map((index) => ({
    x: random.nextFloat(-1, 1),
    y: random.nextFloat(-1, 1),
    colour: palette[index % palette.length],
  }));
  const radius = random.nextFloat(0.65, 1.05);
  const lobeCount = random.nextInt(2, 6);
  const lobePhase = random.nextFloat(0, 2 * Math.PI);
  return range(cols * rows).map((cellIndex) => {
    const col = cellIndex % cols;
    const row = Math.floor(cellIndex / cols);
    if (Math.min(col, row, cols - 1 - col, rows - 1 - row) < frameWidth) return palette[0];
    const x = (2 * col + 1) / cols - 1;
    const y = (2 * row + 1) / rows - 1;
    const outlineRadius = radius + 0.15 * Math.sin(lobeCount * Math.atan2(y, x) + lobePhase);
    if (!fullCoverage && Math.hypot(x, y) > outlineRadius) return null;
    if (random.nextBoolean(ISOLATED_BEAD_PROBABILITY)) return random.pickItem(palette);
    return minBy(regions, (region) => Math.hypot(region.x - x, region.y - y))?.colour ?? null;
  });
}
