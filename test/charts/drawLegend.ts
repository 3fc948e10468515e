import { compact, groupBy } from 'es-toolkit';
import type { ImageSize } from '@/recognition/types';
import type { ChartOptions, LegendOptions } from './chartOptions';
import { getTextColor, type ChartColour, type ChartPattern } from './chartPattern';
import { drawElement, drawText, translateContent } from './svg';

/** In units of the font size, spacing included. */
const ENTRY_SIZES: Record<LegendOptions['style'], ImageSize> = {
  chips: { width: 7.9, height: 2.3 },
  swatches: { width: 3.7, height: 4.9 },
  list: { width: 9.3, height: 2.1 },
};

/** Draws one entry at font size 1. */
function drawEntry(
  colour: ChartColour,
  count: number,
  legend: LegendOptions,
  { fontPath, pageFill }: ChartOptions,
): string {
  const pageText = { fontPath, size: 1, color: getTextColor(pageFill) };
  const swatchText = { ...pageText, color: colour.textColor, maxWidth: 2.5 };
  const drawSwatch = (width: number, height: number, rx: number) => {
    const stroke = { stroke: '#CCCCCC', 'stroke-width': 0.05 };
    return drawElement('rect', { width, height, rx, fill: colour.fill, ...stroke });
  };
  switch (legend.style) {
    case 'chips':
      return (
        drawSwatch(7.5, 1.9, 0.4) +
        drawText(colour.printedCode, 0.5, 0.95, { ...swatchText, anchor: 'start' }) +
        (legend.showCounts ? drawText(`(${count})`, 5.3, 0.95, { ...swatchText, maxWidth: 4 }) : '')
      );
    case 'swatches':
      return (
        drawSwatch(2.9, 2.9, 0.7) +
        drawText(colour.printedCode, 1.45, 1.45, swatchText) +
        (legend.showCounts ? drawText(String(count), 1.45, 3.8, pageText) : '')
      );
    case 'list':
      return (
        drawSwatch(1.6, 1.6, 0) +
        drawText(colour.printedCode, 2.1, 0.8, { ...pageText, anchor: 'start', maxWidth: 2.8 }) +
        (legend.showCounts ? drawText(`x${count}`, 5.3, 0.8, { ...pageText, anchor: 'start' }) : '')
      );
  }
}

/** Lays the entries out in as many columns or rows as the board's width or height holds. */
export function drawLegend(
  pattern: ChartPattern,
  options: ChartOptions,
  fontSize: number,
): ImageSize & { content: string } {
  const { legend, cols, rows, pitch } = options;
  if (!legend) return { width: 0, height: 0, content: '' };
  const groups = Object.values(groupBy(compact(pattern), (colour) => colour.code));
  const { width, height } = ENTRY_SIZES[legend.style];
  const columnCount =
    legend.position === 'beside'
      ? Math.ceil((groups.length * height * fontSize) / (rows * pitch))
      : Math.max(1, Math.floor((cols * pitch) / (width * fontSize)));
  const entries = groups.map((beads, index) =>
    translateContent(
      (index % columnCount) * width,
      Math.floor(index / columnCount) * height,
      drawEntry(beads[0], beads.length, legend, options),
    ),
  );
  return {
    width: columnCount * width * fontSize,
    height: Math.ceil(groups.length / columnCount) * height * fontSize,
    content: drawElement('g', { transform: `scale(${fontSize})` }, entries.join('')),
  };
}
