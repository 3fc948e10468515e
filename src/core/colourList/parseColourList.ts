import type { Colour } from '../colour';
import { MAX_BEAD_COUNT } from '../limits';
import { convertToBeadCount, getPackaging } from '../packaging';
import type { SettingsData } from '../records';
import { createColourIndex } from './colourIndex';
import { findTableHeader, hasKnownUnit, hasRequiredColumns, isBlankLine } from './headers';
import { MAX_LIST_BYTES, MAX_LIST_ROW_COUNT } from './limits';
import { parseTable } from './parseTable';
import { countTypedEntries, parseTypedLines } from './parseTypedLines';
import {
  isProblem,
  type ColourCount,
  type ColourList,
  type LineProblem,
  type ParsedRow,
  type Refusal,
} from './types';

interface ColourListOptions {
  /** The built-in and custom colours that the list may name. */
  colours: readonly Colour[];
  /** The brand of codes that are given without one. */
  defaultBrand: string;
  settings: SettingsData;
}

/** What decoding another encoding or a binary file leaves behind, and lone surrogates. */
const UNDECODED_CHARACTER = /[\0\uFFFD\uD800-\uDFFF]/u;

function createRefusedList(refusal: Refusal): ColourList {
  return { entries: [], newColours: [], problems: [], refusal };
}

function exceedsByteLimit(text: string): boolean {
  return text.length > MAX_LIST_BYTES || new TextEncoder().encode(text).length > MAX_LIST_BYTES;
}

function sumRows(rows: readonly ParsedRow[], { colours, settings }: ColourListOptions): ColourList {
  const counts = new Map<Colour, number>();
  const problems: LineProblem[] = [];
  for (const row of rows) {
    if (isProblem(row)) {
      problems.push(row);
      continue;
    }
    const { colour, amount, lineNumber, text } = row;
    const count =
      (counts.get(colour) ?? 0) + convertToBeadCount(amount, getPackaging(settings, colour));
    if (count <= MAX_BEAD_COUNT) counts.set(colour, count);
    else problems.push({ lineNumber, text, cause: 'countTooLarge', value: String(count) });
  }
  const knownColours = new Set(colours);
  return {
    entries: [...counts].map(([colour, count]) => ({ colour, count })),
    newColours: [...counts.keys()].filter((colour) => !knownColours.has(colour)),
    problems,
    refusal: null,
  };
}

/** Reads colours and counts from CSV, pasted cells or typed lines. Repeated colours add up. */
export function parseColourList(text: string, options: ColourListOptions): ColourList {
  if (exceedsByteLimit(text)) return createRefusedList('tooLarge');
  if (UNDECODED_CHARACTER.test(text)) return createRefusedList('notUtf8');

  const lines = text.replace(/[\uFEFF\u200B]/g, '').split(/\r\n?|\n/);
  const header = findTableHeader(lines);
  if (header && !header.columnGroups.every(hasRequiredColumns))
    return createRefusedList('duplicateColumn');
  if (header && !header.columnGroups.every(hasKnownUnit)) return createRefusedList('unknownUnit');
  const bodyLines = lines
    .slice(header ? header.lineIndex + 1 : 0)
    .filter((line) => !isBlankLine(line));
  const rowCount = header ? bodyLines.length : countTypedEntries(bodyLines);
  if (rowCount > MAX_LIST_ROW_COUNT) return createRefusedList('tooManyRows');

  const index = createColourIndex(options.colours);
  const { rows, lastHeadingBrand } = parseTypedLines(
    lines.slice(0, header?.lineIndex),
    index,
    options.defaultBrand,
  );
  if (!header) return sumRows(rows, options);
  // Above a header, a line that names no colour is a title.
  const leadingRows = rows.filter((row) => !isProblem(row) || row.cause !== 'unknownColour');
  const tableRows = parseTable(lines, header, index, options.defaultBrand, lastHeadingBrand);
  return sumRows([...leadingRows, ...tableRows], options);
}

/** Returns the counts by colour id, those of 0 included. */
export function getCountsById(entries: readonly ColourCount[]): Record<string, number> {
  return Object.fromEntries(entries.map(({ colour, count }) => [colour.id, count]));
}
