import { BUILT_IN_COLOURS } from '../../catalogue';
import { createUnknownColour } from '../../colour';
import { assignCellLabels, splitLabel } from '../cellLabels';

function listLabels(codes: string[]) {
  const colours = codes.map((code, index) => ({
    ...createUnknownColour(`${index}`),
    brand: `${index}`,
    code,
  }));
  return [...assignCellLabels(colours).values()];
}

test('every built-in code is its own label', () => {
  const aliased = [...BUILT_IN_COLOURS.values()].filter(
    (colour) => assignCellLabels([colour]).get(colour.id) !== colour.code,
  );

  expect(aliased).toEqual([]);
});

test('a code without outlines, a very long one and a repeated one get aliases', () => {
  expect(listLabels(['夜光', 'GLOW-IN-THE-DARK', 'A1', 'A1'])).toEqual(['#1', '#2', 'A1', '#3']);
});

test('an alias never equals a real code', () => {
  expect(listLabels(['夜光', '#1'])).toEqual(['#2', '#1']);
});

test.each([
  ['A10', ['A10']],
  ['80-15089', ['80-', '15089']],
  ['ABCDEFG', ['ABC', 'DEFG']],
])('splits %s into %j', (label, expectedLines) => {
  expect(splitLabel(label)).toEqual(expectedLines);
});
