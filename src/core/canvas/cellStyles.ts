import { minBy, orderBy } from 'es-toolkit';

import type { Colour } from '../colour';
import {
  computeDeltaE,
  convertHexToLab,
  convertHexToRgb,
  convertRgbToHex,
  isLightFill,
} from '../colourSpace';
import { countCells, type CellGrid } from '../pattern';
import { buildRunPaths, downsampleGrid } from '../previewPaths';
import { assignCellLabels } from './cellLabels';

const DIMMED_OPACITY = 0.26;
/** Bounds the SVG elements of an overview, whatever the size of the palette. */
const MAX_OVERVIEW_FILL_COUNT = 24;

export type LabelTone = 'dark' | 'light' | 'dimmed';

/** How the cells of one palette entry are drawn. */
export interface CellStyle {
  fill: string;
  label: string;
  labelTone: LabelTone;
  isHighlighted: boolean;
}

/** Run path data by fill. */
export type FillPaths = [fill: string, path: string][];

/** An opaque result lets adjacent rows overlap, which hides the seams between them. */
function dimFill(hex: string, backgroundHex: string): string {
  const background = convertHexToRgb(backgroundHex);
  const [red, green, blue] = convertHexToRgb(hex).map((value, channel) =>
    Math.round(value * DIMMED_OPACITY + background[channel] * (1 - DIMMED_OPACITY)),
  );
  return convertRgbToHex([red, green, blue]);
}

export function computeCellStyles(
  paletteColours: readonly Colour[],
  highlights: readonly string[],
  backgroundHex: string,
): CellStyle[] {
  const labels = assignCellLabels(paletteColours);
  return paletteColours.map(({ id, hex, lab }) => {
    const isHighlighted = highlights.includes(id);
    const style = { label: labels.get(id) ?? '', isHighlighted };
    return highlights.length > 0 && !isHighlighted
      ? { ...style, fill: dimFill(hex, backgroundHex), labelTone: 'dimmed' }
      : { ...style, fill: hex, labelTone: isLightFill(lab) ? 'dark' : 'light' };
  });
}

/** `fills` has one entry for each palette entry. */
export function buildFillPaths(grid: CellGrid, fills: readonly string[]): FillPaths {
  const paths = new Map<string, string>();
  buildRunPaths(grid).forEach((path, index) => {
    if (path !== '') paths.set(fills[index], (paths.get(fills[index]) ?? '') + path);
  });
  return [...paths];
}

/** Draws `grid` with at most `maxSize` cells a side, merging rare fills into the nearest one. */
export function buildOverview(grid: CellGrid, styles: readonly CellStyle[], maxSize: number) {
  const sampledGrid = downsampleGrid(grid, maxSize);
  const usage = countCells(sampledGrid);
  const entries = styles.map(({ fill, isHighlighted }, index) => ({
    fill,
    isHighlighted,
    lab: convertHexToLab(fill),
    cellCount: usage[grid.palette[index]] ?? 0,
  }));
  const keptEntries = orderBy(entries, ['isHighlighted', 'cellCount'], ['desc']).slice(
    0,
    MAX_OVERVIEW_FILL_COUNT,
  );
  const fills = entries.map(
    (entry) => (minBy(keptEntries, ({ lab }) => computeDeltaE(lab, entry.lab)) ?? entry).fill,
  );
  const { cols, rows } = sampledGrid;
  return { cols, rows, fillPaths: buildFillPaths(sampledGrid, fills) };
}
