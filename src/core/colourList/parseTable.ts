import Papa from 'papaparse';

import { createCustomColour, deriveColourId, SURFACE_FINISHES, type Colour } from '../colour';
import { normaliseHex } from '../colourSpace';
import {
  MAX_BEAD_SIZE_MM,
  MAX_BRAND_LENGTH,
  MAX_CODE_LENGTH,
  MAX_COLOUR_NAME_LENGTH,
  MIN_BEAD_SIZE_MM,
} from '../limits';
import type { ColourIndex } from './colourIndex';
import { unescapeFormula } from './formatColourList';
import {
  AMOUNT_ROLES,
  findColumnRole,
  isBlankLine,
  isTotalLabel,
  type ColumnRole,
  type Columns,
  type TableHeader,
} from './headers';
import { inferDecimalSeparator, parseAmount, type DecimalSeparator } from './parseAmount';
import { isProblem, type ParsedRow, type Problem, type RowResult } from './types';

/** Returns a row's trimmed cell, or an empty string if the table has no such column. */
type CellReader = (role: ColumnRole) => string;

interface TableContext {
  index: ColourIndex;
  defaultBrand: string;
  decimalSeparator: DecimalSeparator;
}

function createCellReader(cells: readonly string[], columns: Columns): CellReader {
  return (role) => {
    const columnIndex = columns[role];
    return columnIndex === undefined ? '' : unescapeFormula(cells[columnIndex] ?? '');
  };
}

function getHexText(getCell: CellReader): string {
  return getCell('hex') || (getCell('colour').startsWith('#') ? getCell('colour') : '');
}

function defineCustomColour(
  getCell: CellReader,
  brandText: string,
  { index, defaultBrand }: TableContext,
): Colour | Problem {
  const createProblem = (value: string): Problem => ({ cause: 'invalidCustomColour', value });
  const brandSample = index.findBrandSample(brandText);
  const brand = brandSample?.brand ?? brandText;
  const code = getCell('code');
  const name = getCell('name') || (getCell('hex') && getCell('colour'));
  const hex = normaliseHex(getHexText(getCell));
  const finishText = getCell('finish').toLowerCase() || 'solid';
  const surfaceFinish = SURFACE_FINISHES.find((finish) => finish === finishText);
  const defaultSize = (brandSample ?? index.findBrandSample(defaultBrand))?.beadSizeMm;
  const beadSizeMm = parseFloat(getCell('size').replace(',', '.') || String(defaultSize));

  if (brand.length > MAX_BRAND_LENGTH) return createProblem(brand);
  if (code.length > MAX_CODE_LENGTH) return createProblem(code);
  if (name.length > MAX_COLOUR_NAME_LENGTH) return createProblem(name);
  if (!hex) return createProblem(getHexText(getCell));
  if (!surfaceFinish) return createProblem(getCell('finish'));
  const isValidSize = beadSizeMm >= MIN_BEAD_SIZE_MM && beadSizeMm <= MAX_BEAD_SIZE_MM;
  if (!isValidSize) return createProblem(getCell('size'));

  const data = { brand, code, name, hex, surfaceFinish, beadSizeMm, hidden: false };
  const colour = createCustomColour(data, deriveColourId(brand, code));
  index.addColour(colour);
  return colour;
}

function resolveColour(
  getCell: CellReader,
  explicitBrand: string,
  context: TableContext,
): Colour | Problem {
  const brand = explicitBrand || context.defaultBrand;
  const label = getCell('code') || getCell('colour') || getCell('name');
  if (label === '') return { cause: 'missingColour', value: '' };
  const colour = context.index.findByCode(brand, label);
  if (colour) return colour;
  if (getCell('code') && getHexText(getCell)) return defineCustomColour(getCell, brand, context);
  const customColour = explicitBrand ? undefined : context.index.findCustomByCode(label);
  return (
    context.index.findByName(brand, label) ??
    customColour ?? { cause: 'unknownColour', value: `${brand} ${label}` }
  );
}

function isUnresolvedColour(result: RowResult): boolean {
  return isProblem(result) && ['missingColour', 'unknownColour'].includes(result.cause);
}

/** Returns null for an empty row or a repeated header. */
function parseRow(
  getCell: CellReader,
  explicitBrand: string,
  context: TableContext,
): RowResult | null {
  const defaultUnit = AMOUNT_ROLES.find(getCell) ?? 'beads';
  const amountText = getCell(defaultUnit);
  const colour = resolveColour(getCell, explicitBrand, context);
  if (isProblem(colour)) {
    const isEmpty = colour.cause === 'missingColour' && amountText === '';
    return isEmpty || findColumnRole(amountText) ? null : colour;
  }
  const { decimalSeparator } = context;
  const amount = parseAmount(amountText && `${amountText} ${getCell('unit')}`, {
    defaultUnit,
    decimalSeparator,
  });
  return isProblem(amount) ? amount : { colour, amount };
}

/**
 * Parses the lines below `header`. A row without a brand takes that of the row above it, or else
 * `titleBrand`, which a heading above the table names.
 */
export function parseTable(
  lines: readonly string[],
  header: TableHeader,
  index: ColourIndex,
  defaultBrand: string,
  titleBrand = '',
): ParsedRow[] {
  const { delimiter, columnGroups, cellCount } = header;
  const body = lines.slice(header.lineIndex + 1).join('\n');
  const { data, errors } = Papa.parse<string[]>(body, { delimiter, newline: '\n' });
  const malformedRowIndices = new Set(errors.map((error) => error.row));
  const { beads: countColumn, unit: unitColumn } = columnGroups[0];
  const holdsOnlyBeads = countColumn !== undefined && unitColumn === undefined;
  const countTexts = holdsOnlyBeads ? data.map((cells) => cells[countColumn] ?? '') : [];
  // Spreadsheets separate cells with semicolons where the comma marks decimals.
  const decimalSeparator = inferDecimalSeparator(countTexts, delimiter === ';' ? ',' : '.');
  const context = { index, defaultBrand: titleBrand || defaultBrand, decimalSeparator };
  const groupBrands = [titleBrand];

  function parseCells(cells: readonly string[]): RowResult[] {
    const extraCell = cells.slice(cellCount).find((cell) => /^\d/.test(cell));
    if (extraCell) return [{ cause: 'extraCells', value: extraCell }];
    const filledCells = cells.filter(Boolean);
    const headingBrand = filledCells.length === 1 && index.findHeadingBrand(filledCells[0]);
    if (headingBrand) {
      groupBrands[0] = headingBrand;
      return [];
    }
    return columnGroups.flatMap((columns, groupIndex) => {
      const getCell = createCellReader(cells, columns);
      const brand = getCell('brand') || groupBrands[groupIndex];
      const result = parseRow(getCell, brand || groupBrands[0], context);
      if (!result || (isUnresolvedColour(result) && filledCells.some(isTotalLabel))) return [];
      groupBrands[groupIndex] = brand;
      return result;
    });
  }

  let lineIndex = header.lineIndex + 1;
  return data.flatMap((cells, rowIndex): ParsedRow[] => {
    const source = { lineNumber: lineIndex + 1, text: lines[lineIndex] };
    // A quoted cell may span lines.
    lineIndex += cells.join('').split('\n').length;
    if (malformedRowIndices.has(rowIndex))
      return [{ ...source, cause: 'unbalancedQuote', value: '"' }];
    if (isBlankLine(cells.join(''))) return [];
    return parseCells(cells.map((cell) => cell.trim())).map((result) => ({ ...source, ...result }));
  });
}
