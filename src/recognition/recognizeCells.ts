import { sortBy } from 'es-toolkit';

import type { Catalogue } from '@/core/catalogue';
import { computeDeltaE, convertRgbToLab, type Lab } from '@/core/colourSpace';

import { createCellLocator, type Frame } from './sampling/cellFrames';
import type { Task } from './task';
import type { CellCluster, Grid, RecognitionResult, RgbaImage } from './types';

const MAX_MATCH_DELTA_E = 15;
const CLUSTER_DELTA_E = 4;
const SAMPLE_COUNT = 16;
const SAMPLE_RADIUS = 0.33;
const ALTERNATIVE_COUNT = 5;

function sampleFill(image: RgbaImage, { centre, xAxis, yAxis }: Frame): Lab | null {
  const samples: Lab[] = [];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const angle = (2 * Math.PI * index) / SAMPLE_COUNT;
    const u = SAMPLE_RADIUS * Math.cos(angle);
    const v = SAMPLE_RADIUS * Math.sin(angle);
    const x = Math.floor(centre.x + u * xAxis.x + v * yAxis.x);
    const y = Math.floor(centre.y + u * xAxis.y + v * yAxis.y);
    const [red, green, blue, alpha] = image.data.subarray(4 * (y * image.width + x));
    if (alpha >= 128) samples.push(convertRgbToLab([red, green, blue]));
  }
  if (samples.length < SAMPLE_COUNT / 2) return null;
  return samples.sort((first, second) => first[0] - second[0])[samples.length >> 1];
}

function matchFill(fill: Lab, cellIndices: number[], catalogue: Catalogue): CellCluster {
  const [nearest, ...others] = sortBy(
    catalogue.colours.filter((colour) => colour.surfaceFinish === 'solid'),
    [(colour) => computeDeltaE(colour.lab, fill)],
  );
  const deltaE = computeDeltaE(nearest.lab, fill);
  return {
    colourId: deltaE > MAX_MATCH_DELTA_E ? null : nearest.id,
    confidence: Math.max(0, 1 - deltaE / MAX_MATCH_DELTA_E),
    alternativeColourIds: others.slice(0, ALTERNATIVE_COUNT).map((colour) => colour.id),
    cellIndices,
  };
}

/** Assigns a colour of `catalogue` to each cell of `grid` that holds a bead. */
export function* recognizeCells(
  image: RgbaImage,
  grid: Grid,
  catalogue: Catalogue,
): Task<RecognitionResult> {
  const locateCell = createCellLocator(grid);
  const cellCount = grid.cols * grid.rows;
  const groups: { fill: Lab; cellIndices: number[] }[] = [];
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    if (cellIndex % grid.cols === 0) yield { stage: 'sampling', fraction: cellIndex / cellCount };
    const fill = sampleFill(image, locateCell(cellIndex));
    if (!fill) continue;
    const group = groups.find((other) => computeDeltaE(other.fill, fill) < CLUSTER_DELTA_E);
    if (group) group.cellIndices.push(cellIndex);
    else groups.push({ fill, cellIndices: [cellIndex] });
  }
  const clusters = groups.map(({ fill, cellIndices }) => matchFill(fill, cellIndices, catalogue));
  return { clusters, legendCounts: {}, warnings: [] };
}
