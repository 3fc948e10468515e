import { memoize } from 'es-toolkit';

import { CATALOGUES, findBuiltInColour } from '../catalogue';
import { normaliseBrand, normaliseCode, type Colour } from '../colour';

const MANUFACTURER_KEYS = new Set(
  CATALOGUES.map(({ manufacturer }) => normaliseBrand(manufacturer)),
);

/** Finds colours by the brands, codes and names that people write. */
export interface ColourIndex {
  addColour(colour: Colour): void;
  isBrand(text: string): boolean;
  /** Returns any one colour of the brand, which shows the brand's spelling and bead size. */
  findBrandSample(brand: string): Colour | undefined;
  findByCode(brand: string, code: string): Colour | undefined;
  /** Ignores case and punctuation, and finds nothing if several colours match. */
  findByName(brand: string, name: string): Colour | undefined;
}

export function splitWords(text: string): string[] {
  return text.split(/[\s,;:|="()、·]+/).filter(Boolean);
}

export function createColourIndex(colours: readonly Colour[]): ColourIndex {
  const getBrandKey = memoize(normaliseBrand);
  const brandSamples = new Map<string, Colour>();
  const customColours = new Map<string, Colour>();
  const namedColours = new Map<string, Colour | undefined>();

  const getCodeKey = (brand: string, code: string) =>
    `${getBrandKey(brand)}\n${normaliseCode(code)}`;
  const getNameKey = (brand: string, name: string) =>
    getCodeKey(brand, splitWords(name.normalize('NFKC')).join(' ')).replace('GRAY', 'GREY');

  function addName(colour: Colour, name: string): void {
    const key = getNameKey(colour.brand, name);
    const isUnique = !namedColours.has(key) || namedColours.get(key) === colour;
    namedColours.set(key, isUnique ? colour : undefined);
  }

  function addColour(colour: Colour): void {
    const brandKey = getBrandKey(colour.brand);
    if (colour.builtIn || !brandSamples.has(brandKey)) brandSamples.set(brandKey, colour);
    if (colour.name) addName(colour, colour.name);
    if (colour.builtIn) return;
    customColours.set(getCodeKey(colour.brand, colour.code), colour);
    // A typed line loses the punctuation that a custom code may hold.
    addName(colour, colour.code);
  }

  colours.forEach(addColour);
  return {
    addColour,
    isBrand: (text) =>
      brandSamples.has(getBrandKey(text)) || MANUFACTURER_KEYS.has(getBrandKey(text)),
    findBrandSample: (brand) => brandSamples.get(getBrandKey(brand)),
    findByCode: (brand, code) =>
      findBuiltInColour(brand, code) ?? customColours.get(getCodeKey(brand, code)),
    findByName: (brand, name) => namedColours.get(getNameKey(brand, name)),
  };
}
