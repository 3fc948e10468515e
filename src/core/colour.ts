import type { Lab } from './colourSpace';
import { deriveId } from './ids';
import type { ColourData } from './records';

export type SurfaceFinish = ColourData['surfaceFinish'];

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

/** Returns a key whose string order is brand, then natural code order: A2 before A10. */
export function getColourSortKey({ brand, code }: Pick<Colour, 'brand' | 'code'>): string {
  const paddedCode = code.toUpperCase().replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return `${brand.toUpperCase()}\n${paddedCode}`;
}
