import Papa from 'papaparse';

import type { ColourCount } from './types';

const CSV_FIELDS = ['brand', 'code', 'name', 'count', 'hex', 'finish', 'size_mm'];
/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Includes text that already looks escaped, so that removing one apostrophe always restores it. */
const FORMULA_START = /^'*[=+\-@\t\r]/;

export function formatStockCsv(entries: readonly ColourCount[]): string {
  const data = entries.map(({ colour, count }) => {
    const { brand, code, name, hex, surfaceFinish, beadSizeMm } = colour;
    return [brand, code, name, count, hex, surfaceFinish, beadSizeMm];
  });
  return (
    BYTE_ORDER_MARK + Papa.unparse({ fields: CSV_FIELDS, data }, { escapeFormulae: FORMULA_START })
  );
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** Formats one line of a typed list. The brand is left out if it is `defaultBrand`. */
export function formatListLine({ colour, count }: ColourCount, defaultBrand: string): string {
  const brandPrefix = colour.brand === defaultBrand ? '' : `${colour.brand} `;
  return `${brandPrefix}${colour.code} × ${count}`;
}
