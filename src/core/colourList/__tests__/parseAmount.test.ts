import { parseAmount } from '../parseAmount';

test.each([
  ['750', 750, 'beads'],
  ['７５０', 750, 'beads'],
  ['2,400', 2400, 'beads'],
  ['2.400', 2400, 'beads'],
  ['2 400', 2400, 'beads'],
  ['4,000', 4000, 'beads'],
  ['750.00', 750, 'beads'],
  ['2,400.00', 2400, 'beads'],
  ['2.400,00', 2400, 'beads'],
  ['2.4E+03', 2400, 'beads'],
  ['80 pcs.', 80, 'beads'],
  ['80개', 80, 'beads'],
  ['2.5 g', 2.5, 'grams'],
  ['2,5克', 2.5, 'grams'],
  ['0.250 kg', 0.25, 'kilograms'],
  ['3袋', 3, 'bags'],
])('reads %s as %d %s', (text, value, unit) => {
  expect(parseAmount(text)).toEqual({ value, unit });
});

test.each([
  ['', 'missingCount'],
  ['plenty', 'invalidCount'],
  ['3 boxes', 'invalidCount'],
  ['20-30', 'invalidCount'],
  ['1,2,3', 'invalidCount'],
  ['(40)', 'invalidCount'],
  ['-40', 'negativeCount'],
  ['2.5', 'fractionalCount'],
  ['4.000', 'ambiguousCount'],
  ['1.250 kg', 'ambiguousCount'],
  ['1,250 g', 'ambiguousCount'],
])('rejects "%s" as %s', (text, cause) => {
  expect(parseAmount(text)).toEqual({ cause, value: text });
});
