import type { Amount, AmountUnit } from '../packaging';
import { MAX_ENTRY_LENGTH } from './limits';
import type { AmountProblemCause, Problem } from './types';

const UNIT_PATTERNS: [AmountUnit, RegExp][] = [
  ['beads', /^(beads?|pcs?|pieces?|颗|顆|粒|个|個|ピース|개|알)$/],
  ['bags', /^(bags?|packs?|packets?|包|袋|パック|봉지?|팩)$/],
  ['grams', /^(g|grams?|克|グラム|그램)$/],
  ['kilograms', /^(kg|kilos?|kilograms?|千克|公斤|キロ|킬로그램)$/],
];

const PLAIN_NUMBER = /^\d*[.,]?\d+(e\+\d+)?$/;
/** Captures the whole part, its thousands separator, and the decimals after any other separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const TRAILING_THOUSANDS = /\b[1-9]\d{0,2}([.,])(?!000)\d{3}$/;

export type DecimalSeparator = '.' | ',';

interface AmountFormat {
  /** The unit of a number that names none. */
  defaultUnit?: AmountUnit;
  decimalSeparator?: DecimalSeparator;
}

/** `name` must be in lower case. */
export function findUnit(name: string): AmountUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

/**
 * Returns `expected`, unless one of `countTexts` ends in a count such as `1.200`, which is whole
 * only if that separator groups thousands.
 */
export function inferDecimalSeparator(
  countTexts: readonly string[],
  expected: DecimalSeparator,
): DecimalSeparator {
  const groupsThousands = countTexts.some(
    (text) => TRAILING_THOUSANDS.exec(text)?.[1] === expected,
  );
  if (!groupsThousands) return expected;
  return expected === '.' ? ',' : '.';
}

/** Returns every value that `digits` can mean: `1.200` is 1200 or 1.2, in that order. */
function getPossibleValues(digits: string): number[] {
  const values: number[] = [];
  const groups = GROUPED_NUMBER.exec(digits);
  if (groups) values.push(Number(`${groups[1].replace(/\D/g, '')}.${groups[3] ?? 0}`));
  if (PLAIN_NUMBER.test(digits)) values.push(Number(digits.replace(',', '.')));
  return values;
}

function parseValue(
  digits: string,
  unit: AmountUnit,
  decimalSeparator: string,
): number | AmountProblemCause {
  const values = getPossibleValues(digits);
  if (values.length === 0) return 'invalidCount';
  if (unit !== 'beads') return values.length === 1 ? values[0] : 'ambiguousCount';
  // Beads are whole, which settles `1.200`. `3.000` is settled only if "." marks no decimals here.
  const wholeValues = values.filter(Number.isInteger);
  if (wholeValues.length === 0) return 'fractionalCount';
  const isAmbiguous = wholeValues.length > 1 && digits.includes(decimalSeparator);
  return isAmbiguous ? 'ambiguousCount' : wholeValues[0];
}

/** Parses a number with an optional unit, such as `1,200`, `2.5 g` or `3000颗`. */
export function parseAmount(
  text: string,
  { defaultUnit = 'beads', decimalSeparator = '.' }: AmountFormat = {},
): Amount | Problem {
  const createProblem = (cause: AmountProblemCause) => ({ cause, value: text.trim() });
  const normalisedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalisedText === '') return createProblem('missingCount');
  if (normalisedText.length > MAX_ENTRY_LENGTH) return createProblem('invalidCount');
  if (/^[-−–]\s*\d/.test(normalisedText)) return createProblem('negativeCount');

  const [, digits = '', unitName] = /^['x×*+]?\s*(.*\d)\s*(\D*?)\.?$/.exec(normalisedText) ?? [];
  const unit = unitName ? findUnit(unitName) : defaultUnit;
  if (!unit) return createProblem('invalidCount');
  const value = parseValue(digits, unit, decimalSeparator);
  return typeof value === 'number' ? { value, unit } : createProblem(value);
}
