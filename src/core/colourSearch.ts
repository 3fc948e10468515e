import { normaliseCode, type Colour } from './colour';
import { normaliseSearchText } from './text';

/**
 * Returns a search over `colours`. Each word of a query must be part of the code or of
 * `getSearchText(colour)`. A colour whose code is the whole query comes first.
 */
export function createColourSearch(
  colours: readonly Colour[],
  getSearchText: (colour: Colour) => string,
): (query: string) => readonly Colour[] {
  const entries = colours.map((colour) => ({
    colour,
    code: normaliseCode(colour.code),
    text: normaliseSearchText(getSearchText(colour)),
  }));

  return (query) => {
    const words = normaliseSearchText(query).split(/\s+/).filter(Boolean).map(normaliseCode);
    if (words.length === 0) return colours;
    const exactCode = words.join(' ');
    // A single letter occurs in most names, so it means a series. So does `A0`, the start of `A01`.
    const seriesLetter = /^([A-Z])0*$/.exec(exactCode)?.[1];
    const matches = entries.filter(({ code, text }) =>
      seriesLetter
        ? code.startsWith(seriesLetter)
        : words.every((word) => code.includes(word) || text.includes(word)),
    );
    return [
      ...matches.filter(({ code }) => code === exactCode),
      ...matches.filter(({ code }) => code !== exactCode),
    ].map(({ colour }) => colour);
  };
}
