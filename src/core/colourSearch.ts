import { partition } from 'es-toolkit';

import { normaliseCode, type Colour } from './colour';
import { normaliseSearchText } from './text';

/**
 * Returns a search over `colours`. Each word of a query must be part of the code or of
 * `getSearchText(colour)`. A colour whose code or own name is the whole query comes first.
 */
export function createColourSearch(
  colours: readonly Colour[],
  getSearchText: (colour: Colour) => string,
): (query: string) => readonly Colour[] {
  const entries = colours.map((colour) => ({
    colour,
    code: normaliseCode(colour.code),
    name: normaliseSearchText(colour.name),
    text: normaliseSearchText(getSearchText(colour)),
  }));

  return (query) => {
    const words = normaliseSearchText(query).split(/\s+/).filter(Boolean).map(normaliseCode);
    if (words.length === 0) return colours;
    const wholeQuery = words.join(' ');
    // A single letter occurs in most names, so it means a series. So does `A0`, the start of `A01`.
    const seriesLetter = /^([A-Z])0*$/.exec(wholeQuery)?.[1];
    const matches = entries.filter(({ code, text }) =>
      seriesLetter
        ? code.startsWith(seriesLetter)
        : words.every((word) => code.includes(word) || text.includes(word)),
    );
    return partition(matches, ({ code, name }) => code === wholeQuery || name === wholeQuery)
      .flat()
      .map(({ colour }) => colour);
  };
}
