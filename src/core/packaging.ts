import { minBy } from 'es-toolkit';

import { normaliseBrand, type Colour } from './colour';
import type { SettingsData } from './records';

export type Packaging = SettingsData['brands'][number];
export type AmountUnit = 'beads' | 'bags' | 'grams' | 'kilograms';

export interface Amount {
  value: number;
  unit: AmountUnit;
}

export const MAX_BAG_SIZE = 1_000_000;
export const MAX_BEADS_PER_GRAM = 10_000;
const DEFAULT_BAG_SIZE = 1000;

/** Mini, midi and maxi beads, with an estimate of how many weigh one gram. */
export const STANDARD_BEAD_SIZES = [
  { beadSizeMm: 2.6, beadsPerGram: 100 },
  { beadSizeMm: 5, beadsPerGram: 17 },
  { beadSizeMm: 10, beadsPerGram: 2 },
];

/** Returns the user's settings for the brand, or else the defaults of the nearest bead size. */
export function getPackaging(
  settings: SettingsData,
  { brand, beadSizeMm }: Pick<Colour, 'brand' | 'beadSizeMm'>,
): Packaging {
  const storedPackaging = settings.brands.find(
    (packaging) => normaliseBrand(packaging.brand) === normaliseBrand(brand),
  );
  if (storedPackaging) return storedPackaging;
  const { beadsPerGram } =
    minBy(STANDARD_BEAD_SIZES, (size) => Math.abs(size.beadSizeMm - beadSizeMm)) ??
    STANDARD_BEAD_SIZES[0];
  return { brand, bagSize: DEFAULT_BAG_SIZE, beadsPerGram };
}

export function convertToBeadCount({ value, unit }: Amount, packaging: Packaging): number {
  const { bagSize, beadsPerGram } = packaging;
  const beadsPerUnit = {
    beads: 1,
    bags: bagSize,
    grams: beadsPerGram,
    kilograms: 1000 * beadsPerGram,
  };
  return Math.round(value * beadsPerUnit[unit]);
}

/** Returns how many whole bags hold at least `beadCount` beads. */
export function countBags(beadCount: number, bagSize: number): number {
  return Math.ceil(beadCount / bagSize);
}

export function roundUpToBags(beadCount: number, bagSize: number): number {
  return countBags(beadCount, bagSize) * bagSize;
}
