import { BUILT_IN_COLOURS, findCatalogues } from '../../catalogue';
import { createUnknownColour } from '../../colour';
import { assignCellLabels, shortenCode, splitLabel } from '../cellLabels';

function listLabels(codes: string[], fitsCell?: (code: string) => boolean) {
  const colours = codes.map((code, index) => ({
    ...createUnknownColour(`${index}`),
    brand: `${index}`,
    code,
  }));
  return [...assignCellLabels(colours, fitsCell).values()];
}

test('no built-in code needs an alias', () => {
  const aliased = [...BUILT_IN_COLOURS.values()].filter(
    (colour) => assignCellLabels([colour]).get(colour.id) !== shortenCode(colour),
  );

  expect(aliased).toEqual([]);
});

test('a code without outlines, a very long one and a shared one get aliases', () => {
  expect(listLabels(['夜光', 'GLOW-IN-THE-DARK', 'A1', 'A1'])).toEqual(['#1', '#2', '#3', '#4']);
});

test.each([
  ['Perler', '80-19001', '19001'],
  ['Hama', 'H09', '09'],
  ['MARD', 'H9', 'H9'],
])('labels %s %s as %s', (brand, code, expectedLabel) => {
  const colours = findCatalogues(brand)[0].colours.filter((colour) => colour.code === code);

  expect([...assignCellLabels(colours).values()]).toEqual([expectedLabel]);
});

test('a code that does not fit its cell leaves the other aliases unchanged', () => {
  expect(listLabels(['SPARKLE', '夜光'])).toEqual(['SPARKLE', '#1']);
  expect(listLabels(['SPARKLE', '夜光'], (code) => code.length <= 3)).toEqual(['#2', '#1']);
});

test('an alias never equals a real code', () => {
  expect(listLabels(['夜光', '#1'])).toEqual(['#2', '#1']);
});

test.each([
  ['A10', ['A10']],
  ['19001', ['19', '001']],
  ['80-15089', ['80-', '15089']],
  ['ABCDEFG', ['ABC', 'DEFG']],
])('splits %s into %j', (label, expectedLines) => {
  expect(splitLabel(label)).toEqual(expectedLines);
});
