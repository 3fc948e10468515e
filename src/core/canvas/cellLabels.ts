import { memoize, uniqBy } from 'es-toolkit';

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

/**
 * Returns the text of each colour's cells, by colour id. It is the code, or an alias such as `#1`
 * if the code is too long, has a character without an outline, or is that of an earlier colour.
 */
export function assignCellLabels(paletteColours: readonly Colour[]): ReadonlyMap<string, string> {
  const colours = sortColours(uniqBy(paletteColours, ({ id }) => id));
  const codes = colours.map(({ code }) => code);
  let aliasNumber = 0;
  function createAlias(): string {
    const alias = `#${++aliasNumber}`;
    return codes.includes(alias) ? createAlias() : alias;
  }
  return new Map(
    colours.map(({ id, code }, index) => {
      const isDrawable = code.length <= 2 * MAX_LINE_LENGTH && hasOutlines(code);
      return [id, isDrawable && codes.indexOf(code) === index ? code : createAlias()];
    }),
  );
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
