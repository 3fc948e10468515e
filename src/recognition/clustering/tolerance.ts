import { range } from 'es-toolkit';

import { computeDeltaE } from '@/core/colourSpace';

import type { CellSample } from '../sampling/sampleCells';
import { computeInkDistance, MIN_INK_CONTRAST } from '../sampling/sampleInk';
import { computeQuantile, pickEvenly } from '../statistics';

/** The differences up to which a cell belongs to a group. */
export interface Tolerance {
  lightness: number;
  chroma: number;
  /** Squared distance of ink shapes. Infinity ignores the ink. */
  ink: number;
}

const PAIR_COUNT = 600;
/** Neighbours that differ by less are presumed to have the same colour. */
const MAX_PAIR_DELTA_E = 15;
const MIN_TOLERANCE: Tolerance = { lightness: 1, chroma: 1.5, ink: 0.05 };
const MAX_TOLERANCE: Tolerance = { lightness: 8, chroma: 12, ink: 0.2 };
const NOISE_QUANTILE = 0.4;
const NOISE_FACTORS: Tolerance = { lightness: 6, chroma: 5, ink: 1.5 };

/** The upper quartile of the noise, because compression leaves most flat cells exact. */
const FILL_NOISE_QUANTILE = 0.75;
const FILL_NOISE_FACTOR = 4;
const MAX_FILL_NOISE = 2;
const MIN_INKED_SHARE = 0.03;

/** Neighbouring cells mostly have the same colour, so their differences show the image's noise. */
function pickNeighbourPairs(cells: readonly CellSample[], maxDeltaE: number): CellSample[][] {
  return pickEvenly(range(1, cells.length), PAIR_COUNT)
    .map((index) => [cells[index - 1], cells[index]])
    .filter(([first, second]) => computeDeltaE(first.fill.lab, second.fill.lab) < maxDeltaE);
}

function measureDifferences([first, second]: CellSample[]): Tolerance {
  const [lightness, a, b] = first.fill.lab.map(
    (value, channel) => value - second.fill.lab[channel],
  );
  return {
    lightness: Math.abs(lightness),
    chroma: Math.hypot(a, b),
    ink: computeInkDistance(first.ink, second.ink),
  };
}

/** Returns the tolerance for grouping by fill and ink. */
export function estimateTolerance(cells: readonly CellSample[]): Tolerance {
  // Flat empty cells compress without error, so they would hide the noise of the printed ones.
  const contrasts = pickEvenly(cells, PAIR_COUNT).map((cell) => cell.ink.contrast);
  const minContrast = Math.max(
    MIN_INK_CONTRAST,
    computeQuantile(contrasts, 1 - MIN_INKED_SHARE) / 3,
  );
  const inkedCells = cells.filter((cell) => cell.ink.contrast > minContrast);
  const differences = pickNeighbourPairs(inkedCells, MAX_PAIR_DELTA_E).map(measureDifferences);
  const estimate = (key: keyof Tolerance) => {
    const noise = computeQuantile(
      differences.map((difference) => difference[key]),
      NOISE_QUANTILE,
    );
    return Math.min(MAX_TOLERANCE[key], MIN_TOLERANCE[key] + NOISE_FACTORS[key] * noise);
  };
  return { lightness: estimate('lightness'), chroma: estimate('chroma'), ink: estimate('ink') };
}

/** Returns the tolerance for grouping by fill alone. */
export function estimateFillTolerance(cells: readonly CellSample[]): Tolerance {
  const differences = pickNeighbourPairs(cells, MAX_FILL_NOISE).map(([first, second]) =>
    computeDeltaE(first.fill.lab, second.fill.lab),
  );
  const margin = FILL_NOISE_FACTOR * computeQuantile(differences, FILL_NOISE_QUANTILE);
  return {
    lightness: MIN_TOLERANCE.lightness + margin / 2,
    chroma: MIN_TOLERANCE.chroma + margin,
    ink: Infinity,
  };
}
