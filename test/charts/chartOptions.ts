import { DEFAULT_CATALOGUE, type Catalogue } from '@/core/catalogue';
import { HELD_OUT_FONT_PATHS } from './heldOutFonts';
import type { Random } from './random';

export type Side = 'top' | 'right' | 'bottom' | 'left';

export interface LineOptions {
  color: string;
  opacity: number;
  width: number;
}

export interface BoldLineOptions extends LineOptions {
  interval: number;
  /** Index of the first bold line. */
  offset: number;
  dashed: boolean;
}

export interface RulerOptions {
  sides: readonly Side[];
  /** Whether the bottom and right rulers count down. */
  reversed: boolean;
  fill: string | null;
  /** Whether the grid lines continue through the rulers, which then look like cells. */
  ruled: boolean;
  labelInterval: number;
}

export interface LegendOptions {
  style: 'chips' | 'swatches' | 'list';
  position: 'below' | 'above' | 'beside';
  showCounts: boolean;
}

export interface ChartOptions {
  catalogue: Catalogue;
  fontPath: string;
  cols: number;
  rows: number;
  /** Pixels per cell, before `scale` is applied. */
  pitch: number;
  /** Page margin, in cells. */
  margin: number;
  pageFill: string;
  colourCount: number;
  /** Median difference of an sRGB channel between a fill and its catalogue colour. */
  fillDeviation: number;
  /** Whether every cell holds a bead. */
  fullCoverage: boolean;
  /** Thickness, in cells, of a frame of one bead colour, which can pass for a ruler. */
  frameWidth?: number;
  beadShape: 'square' | 'disc' | 'ring';
  emptyStyle: 'white' | 'offWhite' | 'transparent' | 'checkerboard' | 'fineCheckerboard' | 'dot';
  shadow: boolean;
  /** Rings never show codes. */
  showCodes: boolean;
  zeroPadded: boolean;
  /** Gives every code one colour and an outline, instead of a colour that suits its fill. */
  codeOutline: { color: string; outlineColor: string } | null;
  /** Font size of the codes as a share of the pitch. Codes that would overflow shrink. */
  codeSize: number;
  lines: LineOptions | null;
  boldLines: BoldLineOptions | null;
  rulers: RulerOptions | null;
  legend: LegendOptions | null;
  title: boolean;
  watermark: 'tiledText' | 'logo' | 'diagonals' | null;
  screenshot: boolean;
  /** Resampling factor applied to the rendered chart. */
  scale: number;
  /** Null encodes a PNG. */
  jpegQuality: number | null;
}

/** Overrides that leave only squares in catalogue colours, filling a lossless image. */
export const PLAIN_CHART_OPTIONS: Partial<ChartOptions> = {
  margin: 0,
  fillDeviation: 0,
  fullCoverage: true,
  beadShape: 'square',
  emptyStyle: 'white',
  shadow: false,
  showCodes: false,
  lines: null,
  boldLines: null,
  rulers: null,
  legend: null,
  title: false,
  watermark: null,
  screenshot: false,
  scale: 1,
  jpegQuality: null,
};

const LINE_STYLES: readonly LineOptions[] = [
  { color: '#000000', opacity: 1, width: 1 },
  { color: '#000000', opacity: 0.12, width: 1 },
  { color: '#000000', opacity: 0.3, width: 1 },
  { color: '#999999', opacity: 1, width: 1 },
  { color: '#DDDDDD', opacity: 1, width: 1 },
  { color: '#CCCCCC', opacity: 1, width: 2 },
];

const RULER_SIDES: readonly (readonly Side[])[] = [
  ['top', 'left'],
  ['top', 'left'],
  ['bottom', 'left'],
  ['top', 'right', 'bottom', 'left'],
  ['top', 'right', 'bottom', 'left'],
];

function pickBoldLines(random: Random): BoldLineOptions {
  return {
    color: random.pickItem(['#000000', '#555555', '#E03C31', '#F0A860']),
    opacity: 1,
    width: random.pickItem([1, 2, 2, 3]),
    interval: random.pickItem([5, 10]),
    offset: random.pickItem([0, 0, 1, 2]),
    dashed: random.nextBoolean(0.2),
  };
}

function pickRulers(random: Random): RulerOptions {
  const ruled = random.nextBoolean(0.45);
  return {
    sides: random.pickItem(RULER_SIDES),
    reversed: random.nextBoolean(0.3),
    fill: random.pickItem([null, null, '#E3EDFB', '#D2D2D2', '#F1F1EC', '#4A5A8A']),
    ruled,
    labelInterval: random.nextBoolean(ruled ? 0.9 : 0.5) ? 1 : 5,
  };
}

function pickLegend(random: Random): LegendOptions {
  return {
    style: random.pickItem(['chips', 'swatches', 'list']),
    position: random.pickItem(['below', 'below', 'below', 'above', 'beside']),
    showCounts: random.nextBoolean(0.8),
  };
}

export function pickChartOptions(random: Random): ChartOptions {
  const ruled = random.nextBoolean(0.85);
  return {
    catalogue: DEFAULT_CATALOGUE,
    fontPath: random.pickItem(HELD_OUT_FONT_PATHS),
    cols: random.nextInt(10, 56),
    rows: random.nextInt(10, 56),
    pitch: random.nextBoolean(0.7) ? random.nextInt(18, 40) : random.nextFloat(18, 40),
    margin: random.nextBoolean(0.2) ? 0 : random.nextFloat(0.2, 3),
    pageFill: '#FFFFFF',
    colourCount: random.nextInt(3, 28),
    fillDeviation: random.pickItem([0, 4, 8, 12]),
    fullCoverage: random.nextBoolean(0.3),
    beadShape: random.nextBoolean(0.8) ? 'square' : random.pickItem(['disc', 'ring']),
    emptyStyle: random.nextBoolean(0.35)
      ? 'white'
      : random.pickItem(['offWhite', 'transparent', 'checkerboard', 'fineCheckerboard', 'dot']),
    shadow: random.nextBoolean(0.15),
    showCodes: random.nextBoolean(0.85),
    zeroPadded: random.nextBoolean(0.2),
    codeOutline: null,
    codeSize: random.nextFloat(0.36, 0.54),
    lines: ruled ? random.pickItem(LINE_STYLES) : null,
    boldLines: ruled && random.nextBoolean(0.6) ? pickBoldLines(random) : null,
    rulers: random.nextBoolean(ruled ? 0.85 : 0.2) ? pickRulers(random) : null,
    legend: random.nextBoolean(0.75) ? pickLegend(random) : null,
    title: random.nextBoolean(0.6),
    watermark: random.nextBoolean(0.3) ? random.pickItem(['tiledText', 'logo', 'diagonals']) : null,
    screenshot: random.nextBoolean(0.15),
    scale: random.nextBoolean(0.5) ? 1 : random.nextFloat(0.55, 1.2),
    jpegQuality: random.nextBoolean(0.5) ? null : random.nextInt(55, 95),
  };
}
