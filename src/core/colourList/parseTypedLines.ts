import { trim } from 'es-toolkit';

import { normaliseBrand, type Colour } from '../colour';
import type { AmountUnit } from '../packaging';
import { splitWords, type ColourIndex } from './colourIndex';
import { AMOUNT_ROLES, findBulkUnit, findColumnRole, isBlankLine, isTotalLabel } from './headers';
import { MAX_ENTRY_LENGTH } from './limits';
import { inferDecimalSeparator, parseAmount, type DecimalSeparator } from './parseAmount';
import { isProblem, type ParsedRow, type RowResult } from './types';

interface LineContext {
  index: ColourIndex;
  brand: string;
  /** Whether a heading or a line prefix set `brand`, which is otherwise the default. */
  isBrandExplicit: boolean;
  defaultUnit: AmountUnit;
  decimalSeparator: DecimalSeparator;
}

const LIST_MARKER = /^([-*•・]|\d{1,3}[.)]) /;
const OUTER_PUNCTUATION = [...' ,;|")、。'];
/** What stands between a colour and its amount: punctuation, a times sign or a dash. */
const AMOUNT_SEPARATOR = /(?:[ ,;:|="(、×*]|(?<![a-z])x|[-–—] |(?<=[a-z]\d+)[-–—])+(?=[-−+.]?\d)/gi;
/** An amount before its colour, as in `500 x A1`. */
const LEADING_AMOUNT = /^(\d\S*?)(?: ?[x×*] | ?[×*]|[ ,;]+)(\D.*)$/i;
/** The gap before a code such as `B12`, where a line holds several entries. */
const ENTRY_BOUNDARY = /[ ,;、](?=(?!x\d)[a-z]{1,2}\d)/i;
const MAX_BRAND_WORD_COUNT = 5;

/** Whether `word` names a unit or another brand, so that ignoring it would misread the entry. */
function isQualifier(index: ColourIndex, brand: string, word: string): boolean {
  const isOwnBrand = splitWords(normaliseBrand(brand)).includes(normaliseBrand(word));
  return findBulkUnit(word.toLowerCase()) !== undefined || (index.isBrand(word) && !isOwnBrand);
}

/** Reads a code, a name, or a code followed by a description or a brand. */
function findBrandColour(index: ColourIndex, brand: string, words: string[]): Colour | undefined {
  const text = words.join(' ');
  const exactColour = index.findByCode(brand, text) ?? index.findByName(brand, text);
  if (exactColour || words.length < 2) return exactColour;

  const [code, ...otherWords] = words;
  const description = otherWords.join(' ');
  if (index.isBrand(description)) return index.findByCode(description, code);
  const colour = index.findByCode(brand, code);
  // A bare number before other words may be a date or a row number, so its name must confirm it.
  const isCertain =
    /^[a-z]+\d/i.test(code) &&
    !/\d/.test(description) &&
    !otherWords.some((word) => isQualifier(index, brand, word));
  return isCertain || index.findByName(brand, description) === colour ? colour : undefined;
}

function findColour(
  label: string,
  { index, brand, isBrandExplicit }: LineContext,
): Colour | undefined {
  const words = splitWords(label);
  for (
    let wordCount = Math.min(words.length - 1, MAX_BRAND_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const prefix = words.slice(0, wordCount).join(' ');
    const colour = index.isBrand(prefix) && findBrandColour(index, prefix, words.slice(wordCount));
    if (colour) return colour;
  }
  const brandColour = findBrandColour(index, brand, words);
  return brandColour ?? (isBrandExplicit ? undefined : index.findCustomByCode(words.join(' ')));
}

function createResult(colour: Colour, amountText: string, context: LineContext): RowResult {
  const amount = parseAmount(amountText, context);
  return isProblem(amount) ? amount : { colour, amount };
}

function parseColourThenAmount(text: string, context: LineContext): RowResult | undefined {
  for (const { 0: separator, index: offset } of text.matchAll(AMOUNT_SEPARATOR)) {
    const colour = findColour(text.slice(0, offset), context);
    if (!colour) continue;
    const amountText = text.slice(offset + separator.length);
    // `A1 500 100` and `A1,1,200` hold either one number or two cells.
    const isAmbiguous = /\d \d/.test(amountText) || (separator === ',' && /\d,\d/.test(amountText));
    return isAmbiguous
      ? { cause: 'ambiguousCount', value: amountText }
      : createResult(colour, amountText, context);
  }
  return undefined;
}

function parseAmountThenColour(text: string, context: LineContext): RowResult | undefined {
  const [, amountText = '', label = ''] = LEADING_AMOUNT.exec(text) ?? [];
  const colour = findColour(label, context);
  return colour && createResult(colour, amountText, context);
}

function diagnoseEntry(text: string, context: LineContext): RowResult {
  const [firstWord = '', ...otherWords] = splitWords(text);
  const colour = context.index.findByCode(context.brand, firstWord);
  if (colour) return createResult(colour, otherWords.join(' '), context);
  if (findColour(text, context)) return { cause: 'missingCount', value: '' };
  return { cause: 'unknownColour', value: text.split(AMOUNT_SEPARATOR)[0] || firstWord };
}

function parseEntry(untrimmedText: string, context: LineContext): RowResult {
  const text = trim(untrimmedText, OUTER_PUNCTUATION);
  if (text.length > MAX_ENTRY_LENGTH) return { cause: 'unknownColour', value: text };
  return (
    parseColourThenAmount(text, context) ??
    parseAmountThenColour(text, context) ??
    diagnoseEntry(text, context)
  );
}

/** A line of several entries is read whole or not at all: a misplaced word may belong to any. */
function parseLine(text: string, context: LineContext): RowResult[] {
  const lineResult = parseEntry(text, context);
  if (!isProblem(lineResult)) return [lineResult];
  const entryTexts = text.split(ENTRY_BOUNDARY);
  const prefix = splitWords(entryTexts[0]).join(' ');
  const hasBrand = context.index.isBrand(prefix);
  const entryContext = hasBrand ? { ...context, brand: prefix, isBrandExplicit: true } : context;
  if (hasBrand) entryTexts.shift();
  if (entryTexts.length < 2) return [lineResult];
  const results = entryTexts.map((entryText) => parseEntry(entryText, entryContext));
  const problem = results.find(isProblem);
  return problem ? [problem] : results;
}

function normaliseLine(line: string): string {
  return (
    line
      // A non-breaking space inside a pasted cell groups its digits; a full-width comma never does.
      .replace(/(\t\d{1,3})[\u00A0\u202F](?=\d{3}\b)/g, '$1')
      .replace(/，/g, ', ')
      .normalize('NFKC')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(LIST_MARKER, '')
  );
}

/** Estimates the number of entries in `lines` without parsing them. */
export function countTypedEntries(lines: readonly string[]): number {
  return lines.reduce(
    (count, line) => count + Math.max(1, line.split(ENTRY_BOUNDARY).length - 1),
    0,
  );
}

/**
 * Parses lines such as `A1 500`, `Hama H18 x 2 bags` or `A1:5g, B2:3g`. A line that holds only a
 * brand, or only column names, sets the brand or the unit of the lines below it.
 */
export function parseTypedLines(
  lines: readonly string[],
  index: ColourIndex,
  defaultBrand: string,
): { rows: ParsedRow[]; lastHeadingBrand: string | undefined } {
  const context: LineContext = {
    index,
    brand: defaultBrand,
    isBrandExplicit: false,
    defaultUnit: 'beads',
    decimalSeparator: inferDecimalSeparator(lines, '.'),
  };

  function applyHeading(words: string[]): boolean {
    const headingBrand = index.findHeadingBrand(words.join(' '));
    if (headingBrand) {
      context.brand = headingBrand;
      context.isBrandExplicit = true;
      return true;
    }
    const roles = words.map(findColumnRole);
    if (roles.includes(undefined)) return false;
    context.defaultUnit =
      AMOUNT_ROLES.findLast((unit) => roles.includes(unit)) ?? context.defaultUnit;
    return true;
  }

  const rows = lines.flatMap((line, lineIndex) => {
    if (isBlankLine(line)) return [];
    const text = normaliseLine(line);
    const results = parseLine(text, context);
    if (isProblem(results[0]) && (isTotalLabel(text) || applyHeading(splitWords(text)))) return [];
    return results.map((result) => ({ lineNumber: lineIndex + 1, text: line, ...result }));
  });
  return { rows, lastHeadingBrand: context.isBrandExplicit ? context.brand : undefined };
}
