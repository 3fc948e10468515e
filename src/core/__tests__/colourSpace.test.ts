import { computeDeltaE, convertHexToLab, normaliseHex } from '../colourSpace';

// The colour bars, as Bruce Lindbloom's CIE calculator converts them from sRGB under D65.
test.each([
  ['#FFFFFF', [100, 0, 0]],
  ['#000000', [0, 0, 0]],
  ['#FF0000', [53.2408, 80.0925, 67.2032]],
  ['#00FF00', [87.7347, -86.1827, 83.1793]],
  ['#0000FF', [32.297, 79.1875, -107.8602]],
  ['#FFFF00', [97.1393, -21.5537, 94.478]],
  ['#00FFFF', [91.1132, -48.0875, -14.1312]],
  ['#FF00FF', [60.3242, 98.2343, -60.8249]],
])('converts %s to its published Lab value', (hex, expectedLab) => {
  expect(convertHexToLab(hex)).toEqual(expectedLab.map((value) => expect.closeTo(value, 3)));
});

test('uses the linear segments of sRGB and CIELAB near black', () => {
  expect(convertHexToLab('#0A0A0A')[0]).toBeCloseTo((903.3 * 10) / 255 / 12.92, 3);
});

// The example of `delta_E_CIE1976` in the documentation of the colour-science library.
test('computes the published CIE76 difference', () => {
  expect(
    computeDeltaE([100, 21.57210357, 272.2281935], [100, 426.67945353, 72.39590835]),
  ).toBeCloseTo(451.7133019, 6);
});

test.each([
  ['f77c31', '#F77C31'],
  [' #5a7 ', '#55AA77'],
  ['#F77C3', null],
  ['orange', null],
])('normalises the hex text "%s"', (text, expectedHex) => {
  expect(normaliseHex(text)).toBe(expectedHex);
});
