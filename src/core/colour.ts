import { convertHexToLab, type Lab } from './colourSpace';
import { compareStrings } from './compareStrings';
import { groupIntoMap } from './groupIntoMap';
import { deriveId } from './ids';
import type { ColourData } from './records';

export type SurfaceFinish = ColourData['surfaceFinish'];

export const SURFACE_FINISHES = [
  'solid',
  'transparent',
  'translucent',
  'pearl',
  'glitter',
  'metallic',
  'neon',
  'fluorescent',
  'glow',
  'thermochromic',
  'photochromic',
] as const satisfies SurfaceFinish[];

export interface Colour extends ColourData {
  id: string;
  lab: Lab;
  builtIn: boolean;
}

/** The form in which codes are compared: `a01` and `Ａ１` are both `A1`. */
export function normaliseCode(code: string): string {
  return code
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/^([A-Z]*)0+(?=\d)/, '$1');
}

/** The form in which brands are compared. */
export function normaliseBrand(brand: string): string {
  return brand.normalize('NFKC').trim().replace(/\s+/g, ' ').toUpperCase();
}

export function deriveColourId(brand: string, code: string): string {
  return deriveId('colour', normaliseBrand(brand), normaliseCode(code));
}

export function createCustomColour(data: ColourData, id: string): Colour {
  return { ...data, id, lab: convertHexToLab(data.hex), builtIn: false };
}

/** Stands in for a custom colour whose record has not synced yet. */
export function createUnknownColour(id: string): Colour {
  const data = { brand: '', code: '?', name: '', hex: '#9A9A9A', beadSizeMm: 5, hidden: true };
  return createCustomColour({ ...data, surfaceFinish: 'solid' }, id);
}

function getSortKey({ brand, code }: Colour): string {
  const paddedCode = code.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return `${brand}\n${paddedCode}`.toUpperCase();
}

/** Orders by brand, then by code in natural order: A2 before A10. */
export function sortColours(colours: readonly Colour[]): Colour[] {
  return colours
    .map((colour) => ({ colour, sortKey: getSortKey(colour) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ colour }) => colour);
}

/** Keeps the order of `items`, both among the brands and within each. */
export function groupByBrand<Item extends { colour: Colour }>(
  items: readonly Item[],
): [brand: string, items: Item[]][] {
  return [...groupIntoMap(items, ({ colour }) => colour.brand)];
}
