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
    // A single letter occurs in most names, and the user who types one means a series.
    const isSeriesLetter = words.length === 1 && /^[A-Z]$/.test(words[0]);
    const matches = entries.filter(({ code, text }) =>
      isSeriesLetter
        ? code.startsWith(words[0])
        : words.every((word) => code.includes(word) || text.includes(word)),
    );
    const exactCode = words.join(' ');
    return [
      ...matches.filter(({ code }) => code === exactCode),
      ...matches.filter(({ code }) => code !== exactCode),
    ].map(({ colour }) => colour);
  };
}
