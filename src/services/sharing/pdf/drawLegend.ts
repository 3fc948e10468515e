import { getLabelFontSize, type LabelledColour } from './cellLabels';
import { MARGIN } from './pageLayout';
import {
  BASELINE_OFFSET_IN_EMS,
  drawElement,
  drawText,
  estimateTextWidth,
  FONT_SIZES,
  SECONDARY_COLOR,
  truncateText,
} from './svg';

const COLUMN_GAP = 2;
const SWATCH_GAP = 1.2;

/** The overview names each colour. A board only counts them, so that it keeps to one page. */
export const LEGEND_STYLES = {
  detailed: { columnCount: 4, rowHeight: 7.5, swatchSize: 6.2, hasDescription: true },
  compact: { columnCount: 7, rowHeight: 5.2, swatchSize: 4.6, hasDescription: false },
};

export type LegendStyle = typeof LEGEND_STYLES.detailed;

export interface LegendItem {
  colour: LabelledColour;
  description: string;
  countText: string;
}

function drawSwatch({ hex, label, labelColor }: LabelledColour, size: number): string {
  const fontSize = getLabelFontSize(label, size);
  const square = { width: size, height: size, rx: 0.8, fill: hex };
  return (
    drawElement('rect', { ...square, stroke: SECONDARY_COLOR, 'stroke-width': 0.1 }) +
    drawText(label, {
      x: size / 2,
      y: size / 2 + BASELINE_OFFSET_IN_EMS * fontSize,
      fill: labelColor,
      'font-size': fontSize,
      'text-anchor': 'middle',
    })
  );
}

function drawLegendItem(item: LegendItem, style: LegendStyle, width: number): string {
  const x = style.swatchSize + SWATCH_GAP;
  const text = `${item.colour.code} × ${item.countText}`;
  // A long code shrinks, since it is of no use when cut short.
  const fontSize = Math.min(FONT_SIZES.body, (width - x) / estimateTextWidth(text));
  const y = style.hasDescription ? 2.7 : 3.4;
  const markup =
    drawSwatch(item.colour, style.swatchSize) +
    drawText(text, { x, y, 'font-size': fontSize, 'font-weight': 700 });
  if (!style.hasDescription) return markup;
  const description = truncateText(item.description, FONT_SIZES.caption, width - x);
  const attributes = { x, y: 5.6, fill: SECONDARY_COLOR, 'font-size': FONT_SIZES.caption };
  return markup + drawText(description, attributes);
}

export function drawLegend(
  items: readonly LegendItem[],
  style: LegendStyle,
  top: number,
  width: number,
): string {
  const { columnCount, rowHeight } = style;
  const columnPitch = (width + COLUMN_GAP) / columnCount;
  const drawItem = (item: LegendItem, index: number) => {
    const x = MARGIN + (index % columnCount) * columnPitch;
    const y = top + Math.floor(index / columnCount) * rowHeight;
    const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)})`;
    return drawElement('g', { transform }, drawLegendItem(item, style, columnPitch - COLUMN_GAP));
  };
  return items.map(drawItem).join('');
}
