import { assignCellLabels } from '@/core/canvas/cellLabels';
import type { Colour } from '@/core/colour';
import { isLightFill } from '@/core/colourSpace';

import { estimateTextWidth, PAPER_COLOR, TEXT_COLOR } from './svg';

/** Three characters at this size fill the cell of a 2.6 mm bead. */
const MIN_FONT_SIZE = 1.2;
const MAX_FONT_SIZE = 2.6;
const MAX_WIDTH_IN_CELLS = 0.94;
const MAX_HEIGHT_IN_CELLS = 0.5;

export interface LabelledColour extends Colour {
  /** What the colour's cells show. */
  label: string;
  labelColor: string;
}

export function getLabelFontSize(label: string, cellSize: number): number {
  const fittedSize = (MAX_WIDTH_IN_CELLS * cellSize) / estimateTextWidth(label);
  return Math.min(fittedSize, MAX_HEIGHT_IN_CELLS * cellSize, MAX_FONT_SIZE);
}

/** A code that would be too small to read at `cellSize` gets an alias. */
export function labelColours(colours: readonly Colour[], cellSize: number): LabelledColour[] {
  const labels = assignCellLabels(
    colours,
    (code) => getLabelFontSize(code, cellSize) >= MIN_FONT_SIZE,
  );
  return colours.map((colour) => ({
    ...colour,
    label: labels.get(colour.id) ?? '',
    labelColor: isLightFill(colour.lab) ? TEXT_COLOR : PAPER_COLOR,
  }));
}
