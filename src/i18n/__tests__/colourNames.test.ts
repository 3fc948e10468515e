import { BUILT_IN_COLOURS, DEFAULT_CATALOGUE } from '@/core/catalogue';
import { createColourSearch } from '@/core/colourSearch';

import { getColourNamer } from '../colourNames';

function searchCodes(query: string, language = 'en') {
  const search = createColourSearch(
    [...BUILT_IN_COLOURS.values()],
    getColourNamer(language).getSearchText,
  );
  return search(query).map(({ code }) => code);
}

test.each([
  ['A1', 'Cream'],
  ['A6', 'Orange'],
  ['A8', 'Yellow'],
  ['B8', 'Green'],
  ['B23', 'Dark olive'],
  ['C5', 'Sky blue'],
  ['D4', 'Dark blue'],
  ['D11', 'Lavender'],
  ['E21', 'Dusty pink'],
  ['F5', 'Red'],
  ['G2', 'Peach'],
  ['G8', 'Dark brown'],
  ['H2', 'White'],
  ['H7', 'Black'],
])('names MARD %s %s', (code, expectedName) => {
  const colours = DEFAULT_CATALOGUE.colours.filter((colour) => colour.code === code);
  expect(colours.map(getColourNamer('en').getName)).toEqual([expectedName]);
});

test.each(['a01', 'Ａ１', ' A1 ', 'a0'])('the search for "%s" lists A1 first', (query) => {
  expect(searchCodes(query)[0]).toBe('A1');
});

test('a colour whose name is the whole query comes first', () => {
  expect(searchCodes('white')[0]).toBe('80-19001');
});

test.each([
  ['en', 'toothpaste', '80-19058'],
  ['en', 'gray', 'H4'],
  ['en', 'mard glow', 'Y1'],
  ['zh', '红', 'F5'],
  ['ja', '赤', 'F5'],
  ['ko', '빨간색', 'F5'],
])('the search in %s for "%s" finds %s', (language, query, code) => {
  expect(searchCodes(query, language)).toContain(code);
});
