import { chunk, range } from 'es-toolkit';

import { drawLegend, type LegendItem, type LegendStyle } from './drawLegend';
import { HEADER_BOTTOM, MARGIN, type PageLayout } from './pageLayout';
import {
  drawElement,
  drawText,
  FONT_SIZES,
  SECONDARY_COLOR,
  TEXT_COLOR,
  truncateText,
} from './svg';

export const LOCATOR_SIZE = 15;
export const SCALE_BAR_LENGTH = 50;
const SCALE_TICK_INTERVAL = 10;
const GAP = 5;

/** A chart with its colour counts, which continue on further pages if they must. */
export interface Section {
  title: string;
  subtitles: string[];
  chartMarkup: string;
  chartBottom: number;
  legend: LegendItem[];
  legendStyle: LegendStyle;
}

function drawHeader({ title, subtitles }: Section, layout: PageLayout): string {
  const maxWidth = layout.contentWidth - LOCATOR_SIZE - 2 * GAP;
  const drawLine = (text: string, index: number) => {
    const fontSize = index === 0 ? FONT_SIZES.title : FONT_SIZES.body;
    return drawText(truncateText(text, fontSize, maxWidth), {
      x: MARGIN,
      y: MARGIN + (index + 1) * GAP,
      'font-size': fontSize,
      'font-weight': index === 0 ? 700 : 400,
    });
  };
  return [title, ...subtitles].map(drawLine).join('');
}

/** Returns the markup of each of the section's pages. */
export function drawSection(section: Section, layout: PageLayout): string[] {
  const { legend, legendStyle } = section;
  const getCapacity = (top: number) =>
    Math.floor((layout.contentBottom - top) / legendStyle.rowHeight) * legendStyle.columnCount;
  const header = drawHeader(section, layout);
  const legendTop = section.chartBottom + GAP;
  const firstItems = legend.slice(0, getCapacity(legendTop));
  const laterPages = chunk(legend.slice(firstItems.length), getCapacity(HEADER_BOTTOM));
  return [
    header +
      section.chartMarkup +
      drawLegend(firstItems, legendStyle, legendTop, layout.contentWidth),
    ...laterPages.map(
      (items) => header + drawLegend(items, legendStyle, HEADER_BOTTOM, layout.contentWidth),
    ),
  ];
}

export function drawScaleBar(caption: string, layout: PageLayout): string {
  const y = layout.height - MARGIN;
  const ticks = range(0, SCALE_BAR_LENGTH + 1, SCALE_TICK_INTERVAL).map((x) => `M${x} 0v-2`);
  return (
    drawElement('path', {
      d: `M0 0H${SCALE_BAR_LENGTH}${ticks.join('')}`,
      transform: `translate(${MARGIN} ${y})`,
      stroke: TEXT_COLOR,
      'stroke-width': 0.2,
    }) + drawText(caption, { x: MARGIN + SCALE_BAR_LENGTH + 2, y, 'font-size': FONT_SIZES.caption })
  );
}

/**
 * iOS shrinks a page when it prints it, so a CSS millimetre is not a millimetre on paper. An SVG as
 * wide as the paper has the same scale everywhere. It ends within the bottom margin, because one of
 * the paper's full height can overflow by rounding and add a blank page.
 */
export function drawPage(markup: string, footerText: string, layout: PageLayout): string {
  const { width, height } = layout;
  const footer = drawText(footerText, {
    x: width - MARGIN,
    y: height - MARGIN,
    fill: SECONDARY_COLOR,
    'font-size': FONT_SIZES.caption,
    'text-anchor': 'end',
  });
  const svg = drawElement(
    'svg',
    { viewBox: `0 0 ${width} ${height - MARGIN / 2}` },
    markup + footer,
  );
  return `<section>${svg}</section>`;
}
