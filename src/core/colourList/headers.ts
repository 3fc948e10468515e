import Papa from 'papaparse';

import type { AmountUnit } from '../packaging';
import { MAX_ENTRY_LENGTH } from './limits';
import { findUnit } from './parseAmount';

/** A `colour` column may hold codes, names or hex values. */
export type ColumnRole =
  | AmountUnit
  | 'brand'
  | 'code'
  | 'colour'
  | 'name'
  | 'unit'
  | 'hex'
  | 'finish'
  | 'size'
  | 'unknownUnit';

/** Column indices by role. */
export type Columns = Partial<Record<ColumnRole, number>>;

export interface TableHeader {
  lineIndex: number;
  delimiter: string;
  cellCount: number;
  /** More than one if the sheet has tables side by side. */
  columnGroups: Columns[];
}

/** In order of preference, for a row that has several. */
export const AMOUNT_ROLES: readonly AmountUnit[] = ['beads', 'grams', 'kilograms', 'bags'];

const DELIMITERS = [',', ';', '\t', '|', '，'];
const MAX_TITLE_LINE_COUNT = 20;
const MAX_HEADER_LENGTH = 5000;

/** Matched against a header in lower case, without spaces or punctuation. */
const ROLE_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'brand',
    /^(brand(name)?|maker?|manufacturer|品牌|厂家|ブランド名?|メーカー名?|브랜드명?|제조사)$/,
  ],
  ['hex', /^((colou?r)?hex(code|value|colou?r)?|(hex)?色值|颜色值|カラーコード|헥스(코드)?)$/],
  [
    'code',
    /^((bead|colou?r)?code|colou?r(no|number|id)|色[号號]|颜色编号|色?コード|色番号?|品番|색상?번호|(색상)?코드)$/,
  ],
  ['colour', /^((bead)?colou?r|颜色|顏色|色|カラー|색상?|컬러)$/],
  ['name', /^((colou?r)?name|(颜色)?名称|色名|名前|(색상)?이름|색상명)$/],
  [
    'beads',
    /^((bead|stock)?(count|quantity|qty|amount)(instock|onhand)?|(numberof)?beads|(in)?stock|onhand|pcs|pieces|need(ed)?)$/,
  ],
  [
    'beads',
    /^((库存)?数量|數量|库存|庫存|[颗粒个個]数|用量|在庫数?|必要数|(재고)?수량|개수|재고)$/,
  ],
  ['grams', /^(weight|克[数重]|重量|重さ|무게)$/],
  ['bags', /^([包袋]数|봉지수)$/],
  ['unit', /^(units?|单位|単位|단위)$/],
  ['finish', /^(finish|质感|質感|질감)$/],
  ['size', /^((bead)?size(mm)?|尺寸|サイズ|크기)$/],
];

/** Excludes beads, since a column headed "Bead" names the colour. `name` must be in lower case. */
export function findBulkUnit(name: string): AmountUnit | undefined {
  const unit = findUnit(name);
  return unit === 'beads' ? undefined : unit;
}

export function findColumnRole(header: string): ColumnRole | undefined {
  if (header.length > MAX_ENTRY_LENGTH) return undefined;
  const [name, note] = header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.:*#")\]-]/g, '')
    .split(/[([/]/);
  const role = ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? findBulkUnit(name);
  const isAmount = AMOUNT_ROLES.some((amountRole) => amountRole === role);
  // "Quantity (g)" holds grams. An unknown note, as in "Quantity (boxes)", must not pass as beads.
  return isAmount && note ? (findUnit(note) ?? 'unknownUnit') : role;
}

/** True also for a row of empty cells, and for a rule or fence around a pasted table. */
export function isBlankLine(line: string): boolean {
  return !/[^\s,;|":=`_-]/.test(line);
}

export function isTotalLabel(text: string): boolean {
  return /^\W*((grand |sub)?totals?\b|sum\b|[合总總小][计計]|総計|[합총소]계)/i.test(text);
}

export function hasKnownUnit(columns: Columns): boolean {
  return AMOUNT_ROLES.some((role) => role in columns);
}

export function hasRequiredColumns(columns: Columns): boolean {
  const hasColour = (columns.code ?? columns.colour ?? columns.name) !== undefined;
  return hasColour && (hasKnownUnit(columns) || 'unknownUnit' in columns);
}

/** A role that repeats starts the next group. */
function groupColumns(cells: readonly string[]): Columns[] {
  const groups: Columns[] = [{}];
  cells.forEach((cell, columnIndex) => {
    const role = findColumnRole(cell);
    if (!role) return;
    if (role in groups[groups.length - 1]) groups.push({});
    groups[groups.length - 1][role] = columnIndex;
  });
  return groups;
}

/** Finds the first line that names a colour column and an amount column. */
export function findTableHeader(lines: readonly string[]): TableHeader | null {
  for (const [lineIndex, line] of lines.slice(0, MAX_TITLE_LINE_COUNT + 1).entries()) {
    if (line.length > MAX_HEADER_LENGTH) continue;
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, { delimiter }).data;
      const columnGroups = groupColumns(cells);
      if (hasRequiredColumns(Object.assign({}, ...columnGroups))) {
        return { lineIndex, delimiter, cellCount: cells.length, columnGroups };
      }
    }
  }
  return null;
}
