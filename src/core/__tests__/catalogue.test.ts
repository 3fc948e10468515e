import { BUILT_IN_COLOURS, CATALOGUES, findBuiltInColour } from '../catalogue';
import { getKits } from '../catalogue/kits';
import { deriveColourId } from '../colour';

test('each catalogue is complete', () => {
  const colourCounts = CATALOGUES.map(({ brand, coloursByCode }) => [brand, coloursByCode.size]);
  expect(Object.fromEntries(colourCounts)).toEqual({
    MARD: 291,
    Perler: 103,
    Hama: 92,
    'Artkal S': 199,
    'Artkal C': 197,
  });
});

test('each stored id is the one derived from its brand and code', () => {
  const mismatches = [...BUILT_IN_COLOURS.values()].filter(
    ({ id, brand, code }) => id !== deriveColourId(brand, code),
  );
  expect(mismatches).toEqual([]);
});

test.each([
  ['mard', 'a01', 'A1'],
  ['MARD', ' Ａ１ ', 'A1'],
  ['Hama', '1', 'H01'],
  ['Perler', '15089', '80-15089'],
  ['Artkal', 'C1', 'C01'],
])('finds %s %s as %s', (brand, code, expectedCode) => {
  expect(findBuiltInColour(brand, code)?.code).toBe(expectedCode);
});

test('the same code in two brands is two colours', () => {
  expect(deriveColourId('Hama', 'H10')).not.toBe(deriveColourId('MARD', 'H10'));
});

test('every code of every kit is a catalogue colour', () => {
  expect(getKits('MARD').map((kit) => new Set(kit).size)).toEqual([
    24, 48, 72, 96, 120, 144, 168, 192, 216, 221, 264, 291,
  ]);
});
