import { countBy, memoize, partition, uniqBy } from 'es-toolkit';

import { findCatalogues } from '../catalogue';
import { sortColours, type Colour } from '../colour';
import { buildTextPath, hasOutlines, measureText } from './textPaths';

/** The side of a cell in the units of `getLabelPath`. */
export const LABEL_UNITS = 400;
const MAX_SINGLE_LINE_LENGTH = 4;
const MAX_LINE_LENGTH = 6;
// Fractions of a cell's side.
const MAX_LABEL_WIDTH = 0.76;
const SINGLE_LINE_FONT_SIZE = 0.44;
const TWO_LINE_FONT_SIZE = 0.36;

/** Returns the code without its catalogue's optional prefix, such as Perler's `80-`. */
export function shortenCode({ brand, code, builtIn }: Colour): string {
  const prefix = builtIn ? findCatalogues(brand)[0].optionalCodePrefix : '';
  return code.startsWith(prefix) ? code.slice(prefix.length) : code;
}

/**
 * Returns the text of each colour's cells, by colour id. It is the short code, or an alias such as
 * `#1` if that is too long, has a character without an outline, is shared or fails `fitsCell`.
 * Aliases due to `fitsCell` are numbered last, so that the others match on screen and in print.
 */
export function assignCellLabels(
  paletteColours: readonly Colour[],
  fitsCell: (code: string) => boolean = () => true,
): ReadonlyMap<string, string> {
  const colours = sortColours(uniqBy(paletteColours, ({ id }) => id));
  const labels = new Map(colours.map((colour) => [colour.id, shortenCode(colour)]));
  const codeCounts = countBy([...labels.values()], (code) => code.toUpperCase());
  const [usableEntries, unusableEntries] = partition(
    [...labels],
    ([, code]) =>
      code.length <= 2 * MAX_LINE_LENGTH &&
      hasOutlines(code) &&
      codeCounts[code.toUpperCase()] === 1,
  );
  const oversizedEntries = usableEntries.filter(([, code]) => !fitsCell(code));
  let aliasNumber = 0;
  function createAlias(): string {
    const alias = `#${++aliasNumber}`;
    return alias in codeCounts ? createAlias() : alias;
  }
  for (const [id] of [...unusableEntries, ...oversizedEntries]) labels.set(id, createAlias());
  return labels;
}

/** Breaks a long label after a separator if both lines then fit, else in the middle. */
export function splitLabel(label: string): string[] {
  if (label.length <= MAX_SINGLE_LINE_LENGTH) return [label];
  const separatorEnd = label.search(/[-\s_/]./) + 1;
  const breaksAtSeparator =
    separatorEnd > 0 && Math.max(separatorEnd, label.length - separatorEnd) <= MAX_LINE_LENGTH;
  const breakIndex = breaksAtSeparator ? separatorEnd : Math.floor(label.length / 2);
  return [label.slice(0, breakIndex).trim(), label.slice(breakIndex).trim()];
}

/** Returns relative path data for `label`, sized to a cell and centred on the current point. */
export const getLabelPath = memoize((label: string) => {
  const lines = splitLabel(label);
  const fontSize = Math.min(
    lines.length === 1 ? SINGLE_LINE_FONT_SIZE : TWO_LINE_FONT_SIZE,
    MAX_LABEL_WIDTH / Math.max(...lines.map(measureText)),
  );
  return buildTextPath(lines, fontSize * LABEL_UNITS);
});
