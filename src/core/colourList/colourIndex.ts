import { memoize } from 'es-toolkit';

import { CATALOGUES, findBuiltInColour } from '../catalogue';
import { normaliseBrand, normaliseCode, type Colour } from '../colour';
import { MAX_ENTRY_LENGTH } from './limits';

/** Common brands without a catalogue, whose codes must not pass as those of the default brand. */
const OTHER_BRANDS = ['COCO', 'Nabbi', 'Pyssla', '漫漫', '盼盼', '咪小窝'];

const MANUFACTURER_KEYS = new Set(
  [...CATALOGUES.map(({ manufacturer }) => manufacturer), ...OTHER_BRANDS].map(normaliseBrand),
);

/** What a heading may hold besides its brand, as in `My Hama beads` or `【Hama 5 mm】`. */
const HEADING_STOP_WORDS =
  /\b(my|beads?|colou?rs|inventory|list|stock|midi|\d+([.,]\d)? ?mm)\b|我的|拼豆|库存|庫存|清单|ビーズ|の?在庫|リスト|비즈|재고|목록|[#*[\]【】]/gi;

/** Finds colours by the brands, codes and names that people write. */
export interface ColourIndex {
  addColour(colour: Colour): void;
  isBrand(text: string): boolean;
  /** Returns the brand that `text` names, if it is a heading and not an entry. */
  findHeadingBrand(text: string): string | undefined;
  /** Returns any one colour of the brand, which shows the brand's spelling and bead size. */
  findBrandSample(brand: string): Colour | undefined;
  findByCode(brand: string, code: string): Colour | undefined;
  /** Searches the custom colours of all brands, and finds nothing if several have `code`. */
  findCustomByCode(code: string): Colour | undefined;
  /** Ignores case and punctuation, and finds nothing if several colours match. */
  findByName(brand: string, name: string): Colour | undefined;
}

export function splitWords(text: string): string[] {
  return text.split(/[\s,;:|="()、·]+/).filter(Boolean);
}

/** A `key` that several colours share maps to undefined. */
function setUniqueColour(
  colours: Map<string, Colour | undefined>,
  key: string,
  colour: Colour,
): void {
  const isUnique = !colours.has(key) || colours.get(key) === colour;
  colours.set(key, isUnique ? colour : undefined);
}

export function createColourIndex(colours: readonly Colour[]): ColourIndex {
  const getBrandKey = memoize(normaliseBrand);
  const brandSamples = new Map<string, Colour>();
  const customColours = new Map<string, Colour>();
  const customColoursByCode = new Map<string, Colour | undefined>();
  const namedColours = new Map<string, Colour | undefined>();

  const getCodeKey = (brand: string, code: string) =>
    `${getBrandKey(brand)}\n${normaliseCode(code)}`;
  const getNameKey = (brand: string, name: string) =>
    getCodeKey(brand, splitWords(name.normalize('NFKC')).join(' ')).replace('GRAY', 'GREY');

  function addName(colour: Colour, name: string): void {
    setUniqueColour(namedColours, getNameKey(colour.brand, name), colour);
  }

  function addColour(colour: Colour): void {
    const brandKey = getBrandKey(colour.brand);
    if (colour.builtIn || !brandSamples.has(brandKey)) brandSamples.set(brandKey, colour);
    if (colour.name) addName(colour, colour.name);
    if (colour.builtIn) return;
    customColours.set(getCodeKey(colour.brand, colour.code), colour);
    setUniqueColour(customColoursByCode, normaliseCode(colour.code), colour);
    // A typed line loses the punctuation that a custom code may hold.
    addName(colour, colour.code);
  }

  const isBrand = (text: string) =>
    brandSamples.has(getBrandKey(text)) || MANUFACTURER_KEYS.has(getBrandKey(text));

  function findHeadingBrand(text: string): string | undefined {
    if (text.length > MAX_ENTRY_LENGTH) return undefined;
    const otherWords = splitWords(text.normalize('NFKC').replace(HEADING_STOP_WORDS, ' '));
    return [text, otherWords.join(' ')].find(isBrand);
  }

  colours.forEach(addColour);
  return {
    addColour,
    isBrand,
    findHeadingBrand,
    findBrandSample: (brand) => brandSamples.get(getBrandKey(brand)),
    findByCode: (brand, code) =>
      findBuiltInColour(brand, code) ?? customColours.get(getCodeKey(brand, code)),
    findCustomByCode: (code) => customColoursByCode.get(normaliseCode(code)),
    findByName: (brand, name) => namedColours.get(getNameKey(brand, name)),
  };
}
