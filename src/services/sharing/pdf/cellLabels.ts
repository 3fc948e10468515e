import { countBy } from 'es-toolkit';

import { findCatalogues } from '@/core/catalogue';
import type { Colour } from '@/core/colour';
import { isLightFill } from '@/core/colourSpace';

import { estimateTextWidth, PAPER_COLOR, TEXT_COLOR } from './svg';

/** Three characters at this size fill the cell of a 2.6 mm bead. */
const MIN_FONT_SIZE = 1.2;
const MAX_FONT_SIZE = 2.6;
const MAX_WIDTH_IN_CELLS = 0.94;
const MAX_HEIGHT_IN_CELLS = 0.5;
/** Without the letters that look like digits. */
const KEY_LETTERS = 'abcdefghjkmnpqrstuvwxyz';

export interface LabelledColour extends Colour {
  /** What the colour's cells show. */
  label: string;
  labelColor: string;
}

export function getLabelFontSize(label: string, cellSize: number): number {
  const fittedSize = (MAX_WIDTH_IN_CELLS * cellSize) / estimateTextWidth(label);
  return Math.min(fittedSize, MAX_HEIGHT_IN_CELLS * cellSize, MAX_FONT_SIZE);
}

/** Drops a prefix such as Perler's `80-`, which would take a third of the cell. */
function shortenCode({ brand, code, builtIn }: Colour): string {
  const prefix = builtIn ? findCatalogues(brand)[0].optionalCodePrefix : '';
  return prefix.length > 1 && code.startsWith(prefix) ? code.slice(prefix.length) : code;
}

/** Returns a, b, … z, aa, ab and so on. */
function formatKey(index: number): string {
  const prefixIndex = Math.floor(index / KEY_LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : formatKey(prefixIndex)) + KEY_LETTERS[index % KEY_LETTERS.length];
}

/** A code that would be too small to read, or that two brands share, gives way to a key letter. */
export function labelColours(colours: readonly Colour[], cellSize: number): LabelledColour[] {
  const codeCounts = countBy(colours, (colour) => shortenCode(colour).toUpperCase());
  let keyIndex = 0;
  function takeKey(): string {
    const key = formatKey(keyIndex++);
    return key.toUpperCase() in codeCounts ? takeKey() : key;
  }
  return colours.map((colour) => {
    const code = shortenCode(colour);
    const isLegible = getLabelFontSize(code, cellSize) >= MIN_FONT_SIZE;
    return {
      ...colour,
      label: isLegible && codeCounts[code.toUpperCase()] === 1 ? code : takeKey(),
      labelColor: isLightFill(colour.lab) ? TEXT_COLOR : PAPER_COLOR,
    };
  });
}
