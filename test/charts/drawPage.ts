import { compact, range } from 'es-toolkit';
import type { ImageSize } from '@/recognition/types';
import type { ChartOptions, Side } from './chartOptions';
import { getTextColor, type ChartPattern } from './chartPattern';
import { drawBoard } from './drawBoard';
import { drawLegend } from './drawLegend';
import type { Random } from './random';
import { drawElement, drawRectangle, drawText, translateContent, type Rect } from './svg';

export interface Page extends ImageSize {
  content: string;
  gridBox: Rect;
}

function drawWatermark(box: Rect, options: ChartOptions, random: Random): string {
  const { watermark, pitch, fontPath } = options;
  if (!watermark) return '';
  const color = random.pickItem(['#000000', '#777777', '#FFFFFF', '#D03050']);
  const opacity = random.nextFloat(0.15, 0.45);
  const centre = `translate(${box.x + box.width / 2} ${box.y + box.height / 2})`;
  if (watermark === 'logo') {
    const x = random.nextFloat(-0.3, 0.3) * box.width;
    const y = random.nextFloat(-0.5, 0.5) * box.height;
    const logo = drawText('BeadClub', x, y, { fontPath, size: box.width * 0.1, color });
    return drawElement('g', { opacity, transform: centre }, logo);
  }
  const spacing = pitch * random.nextFloat(5, 9);
  const radius = Math.hypot(box.width, box.height) / 2;
  const offsets = range(Math.ceil((2 * radius) / spacing)).map((index) => index * spacing - radius);
  const textStyle = { fontPath, size: spacing / 6, color };
  const lineStyle = { stroke: color, 'stroke-width': pitch / 12, 'stroke-dasharray': pitch / 2 };
  const tiles = offsets.flatMap((y) =>
    watermark === 'tiledText'
      ? offsets.map((x) => drawText('@pixel_fox', 1.4 * x, y, textStyle))
      : drawElement('path', {
          d: `M${-radius} ${y}H${radius}M${y} ${-radius}V${radius}`,
          ...lineStyle,
        }),
  );
  const angle = watermark === 'tiledText' ? random.pickItem([0, -20, -30, -45]) : 45;
  return drawElement('g', { opacity, transform: `${centre} rotate(${angle})` }, tiles.join(''));
}

/** Surrounds `page` with the status bar, header and toolbar of a phone app. */
function addScreenshotChrome(page: Page, fontPath: string, random: Random): Page {
  const left = random.pickItem([0, Math.round(page.width * 0.04)]);
  const width = page.width + 2 * left;
  const top = Math.round(width * random.nextFloat(0.2, 0.4));
  const height = page.height + 2 * top;
  const [background, color] = random.pickItem([
    ['#000000', '#FFFFFF'],
    ['#F2F2F6', '#222222'],
  ]);
  const unit = width / 28;
  const style = { fontPath, size: unit, color };
  const content = [
    drawRectangle({ x: 0, y: 0, width, height }, background),
    drawText('9:41', 3 * unit, unit, style),
    drawRectangle({ x: 24 * unit, y: 0.6 * unit, width: 2 * unit, height: 0.8 * unit }, color),
    drawText('< Patterns', 4 * unit, 3.5 * unit, style),
    ...['Like', 'Save', 'Share', 'More'].map((label, index) =>
      drawText(label, (3.5 + 7 * index) * unit, height - 3 * unit, style),
    ),
    drawRectangle({ x: 9 * unit, y: height - unit, width: 10 * unit, height: unit / 3 }, color),
    drawElement('svg', { x: left, y: top, width: page.width, height: page.height }, page.content),
  ].join('');
  const gridBox = { ...page.gridBox, x: page.gridBox.x + left, y: page.gridBox.y + top };
  return { width, height, content, gridBox };
}

/** Lays out the title, board, legend and watermark. */
export function drawPage(pattern: ChartPattern, options: ChartOptions, random: Random): Page {
  const { cols, rows, pitch, fontPath } = options;
  const margin = options.margin * pitch;
  const gap = pitch * random.nextFloat(0.15, 1.5);
  const titleHeight = options.title ? pitch * random.nextFloat(1, 2.5) : 0;
  const legend = drawLegend(pattern, options, pitch * random.nextFloat(0.5, 0.9));
  const position = options.legend?.position;
  const getRulerSize = (side: Side) => (options.rulers?.sides.includes(side) ? pitch : 0);

  const headerHeight = titleHeight + (position === 'above' ? legend.height + gap : 0);
  const gridBox = {
    x: Math.round(margin + getRulerSize('left')),
    y: Math.round(margin + headerHeight + getRulerSize('top')),
    width: cols * pitch,
    height: rows * pitch,
  };
  const boardRight = gridBox.x + gridBox.width + getRulerSize('right');
  const boardBottom = gridBox.y + gridBox.height + getRulerSize('bottom');
  const legendLeft = position === 'beside' ? boardRight + gap : gridBox.x;
  const legendTop = position === 'below' ? boardBottom + gap : margin + titleHeight;
  const width = Math.round(Math.max(boardRight, legendLeft + legend.width) + margin);
  const height = Math.round(Math.max(boardBottom, legendTop + legend.height) + margin);

  const title = `${options.catalogue.brand} ${cols} x ${rows} / ${compact(pattern).length} beads`;
  const titleStyle = {
    fontPath,
    size: titleHeight * 0.6,
    color: getTextColor(options.pageFill),
    maxWidth: cols * pitch,
  };
  const transparent = options.emptyStyle === 'transparent' && !options.screenshot;
  const content = [
    transparent ? '' : drawRectangle({ x: 0, y: 0, width, height }, options.pageFill),
    options.title
      ? drawText(title, gridBox.x, margin + titleHeight / 2, { ...titleStyle, anchor: 'start' })
      : '',
    translateContent(gridBox.x, gridBox.y, drawBoard(pattern, options)),
    translateContent(legendLeft, legendTop, legend.content),
    drawWatermark(gridBox, options, random),
  ].join('');
  const page = { width, height, content, gridBox };
  return options.screenshot ? addScreenshotChrome(page, fontPath, random) : page;
}
