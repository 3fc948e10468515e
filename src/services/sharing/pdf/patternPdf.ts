import { compact, escape, keyBy, memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { sortColours } from '@/core/colour';
import type { Language } from '@/core/settings';
import { countBeads, type Usage } from '@/core/usage';
import { i18n } from '@/i18n';
import { getColourNamer } from '@/i18n/colourNames';
import { getFormatters } from '@/i18n/formatters';

import type { PdfDocument } from '../../device/types';
import { createFileName } from '../fileName';
import { labelColours } from './cellLabels';
import { drawLocator, drawOverviewChart, drawTileChart, type Chart } from './drawChart';
import { LEGEND_STYLES, type LegendItem } from './drawLegend';
import {
  drawPage,
  drawScaleBar,
  drawSection,
  LOCATOR_SIZE,
  SCALE_BAR_LENGTH,
  type Section,
} from './drawPage';
import { HEADER_BOTTOM, MARGIN, PAPER_SIZES_IN_POINTS, RULER_SIZE } from './pageLayout';
import type { PrintPlan, Tile } from './printPlan';

/** Leaves room for about 50 colours below the picture. */
const MAX_OVERVIEW_HEIGHT = 135;

interface PrintContext extends PrintPlan, Pick<Chart, 'colours'> {
  t: TFunction;
  buildLegend(usage: Usage): LegendItem[];
}

function joinPhrases(phrases: (string | false)[]): string {
  return compact(phrases).join(' · ');
}

function createPrintContext(plan: PrintPlan, language: Language): PrintContext {
  const usedColours = sortColours(Object.keys(plan.usage).map(plan.getColour));
  const colours = labelColours(usedColours, plan.cellSize);
  const { getName } = getColourNamer(language);
  const formatNumber = memoize(getFormatters(language).formatNumber);
  const items = colours.map((colour) => ({
    colour,
    description: joinPhrases([colour.brand, getName(colour)]),
  }));
  return {
    ...plan,
    t: i18n.getFixedT(language),
    colours: keyBy(colours, ({ id }) => id),
    buildLegend: (usage) =>
      items
        .filter(({ colour }) => colour.id in usage)
        .map((item) => ({ ...item, countText: formatNumber(usage[item.colour.id]) })),
  };
}

function buildOverviewSection(context: PrintContext): Section {
  const { t, title, grid, colours, usage, boards, boardLayout, layout } = context;
  const cellSize = Math.min(layout.contentWidth / grid.cols, MAX_OVERVIEW_HEIGHT / grid.rows);
  const x = (layout.width - grid.cols * cellSize) / 2;
  return {
    title,
    subtitles: [
      joinPhrases([
        `${grid.cols} × ${grid.rows}`,
        t('common.beadCount', { count: countBeads(usage) }),
        t('common.colourCount', { count: Object.keys(usage).length }),
      ]),
      t('sharing.pdf.boards', { count: boards.length, size: boardLayout.boardSize }),
    ],
    chartMarkup: drawOverviewChart({ grid, colours, cellSize, x, y: HEADER_BOTTOM }, boards),
    chartBottom: HEADER_BOTTOM + grid.rows * cellSize,
    legend: context.buildLegend(usage),
    legendStyle: LEGEND_STYLES.detailed,
  };
}

function describeTile(t: TFunction, { col, row, cols, rows, usage }: Tile): string {
  return joinPhrases([
    t('sharing.pdf.cols', { first: col + 1, last: col + cols }),
    t('sharing.pdf.rows', { first: row + 1, last: row + rows }),
    t('common.beadCount', { count: countBeads(usage) }),
  ]);
}

function buildTileSection(context: PrintContext, tile: Tile): Section {
  const { t, grid, colours, cellSize, layout } = context;
  const x = (layout.width - tile.cols * cellSize) / 2;
  const chart = { grid, colours, cellSize, x, y: HEADER_BOTTOM + RULER_SIZE };
  const locatorCellSize = LOCATOR_SIZE / Math.max(grid.cols, grid.rows);
  const locatorX = layout.width - MARGIN - grid.cols * locatorCellSize;
  const locator = { ...chart, cellSize: locatorCellSize, x: locatorX, y: MARGIN };
  const scaleCaption = t('sharing.pdf.scale', { length: SCALE_BAR_LENGTH, pitch: cellSize });
  return {
    title: joinPhrases([
      t('sharing.pdf.board', { number: tile.board.number, total: context.boards.length }),
      tile.partCount > 1 &&
        t('sharing.pdf.part', { number: tile.partNumber, total: tile.partCount }),
    ]),
    subtitles: [context.title, describeTile(t, tile)],
    chartMarkup:
      (context.tiles.length > 1 ? drawLocator(locator, tile) : '') +
      drawTileChart(chart, tile, tile.board) +
      (context.isTrueSize ? drawScaleBar(scaleCaption, layout) : ''),
    chartBottom: chart.y + tile.rows * cellSize + RULER_SIZE,
    legend: context.buildLegend(tile.usage),
    legendStyle: LEGEND_STYLES.compact,
  };
}

export function createPatternPdf(plan: PrintPlan, language: Language): PdfDocument {
  const { title, tiles, layout, paper } = plan;
  const context = createPrintContext(plan, language);
  const pageSize = PAPER_SIZES_IN_POINTS[paper];
  const pages = [
    buildOverviewSection(context),
    ...tiles.map((tile) => buildTileSection(context, tile)),
  ]
    .flatMap((section) => drawSection(section, layout))
    .map((markup, index, { length }) =>
      drawPage(markup, `Pegwise · ${index + 1} / ${length}`, layout),
    );
  const html = `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0 }
body { margin: 0; font-family: Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none }
section + section { break-before: page }
svg { display: block; width: 100%; text-rendering: geometricPrecision }
</style>
</head>
<body>${pages.join('')}</body>
</html>`;
  return { html, fileName: createFileName(title, 'pdf'), pageSize };
}
