import { readFileSync } from 'node:fs';
import { memoize, sumBy } from 'es-toolkit';
import { parse } from 'opentype.js';
import type { ImageSize } from '@/recognition/types';

export interface Rect extends ImageSize {
  x: number;
  y: number;
}

export interface TextStyle {
  fontPath: string;
  size: number;
  color: string;
  outlineColor?: string;
  anchor?: 'start' | 'middle';
  /** Wider text shrinks to this width. */
  maxWidth?: number;
}

type Attributes = Record<string, string | number>;

const OUTLINE_FONT_SIZE = 1000;
const TEXT_STROKE_WIDTH = 0.18 * OUTLINE_FONT_SIZE;

const loadFont = memoize((fontPath: string) => {
  const font = parse(new Uint8Array(readFileSync(fontPath)).buffer);
  const unitScale = OUTLINE_FONT_SIZE / font.unitsPerEm;
  const getOutline = memoize((text: string) => {
    const glyphs = [...text].map((character) => font.charToGlyph(character));
    const getAdvance = (glyphCount: number) =>
      sumBy(glyphs.slice(0, glyphCount), (glyph) => (glyph.advanceWidth ?? 0) * unitScale);
    const paths = glyphs.map((glyph, index) =>
      glyph.getPath(Math.round(getAdvance(index)), 0, OUTLINE_FONT_SIZE).toPathData(1),
    );
    return { pathData: paths.join(''), width: getAdvance(glyphs.length) };
  });
  return { getOutline, capHeight: font.charToGlyph('H').getBoundingBox().y2 * unitScale };
});

export function drawElement(name: string, attributes: Attributes, children = ''): string {
  const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${pairs.join(' ')}>${children}</${name}>`;
}

/** Snaps to whole pixels, so that adjacent rectangles leave no seam. */
export function drawRectangle(box: Rect, fill: string): string {
  return drawElement('rect', { ...box, fill, 'shape-rendering': 'crispEdges' });
}

export function translateContent(x: number, y: number, content: string): string {
  return drawElement('g', { transform: `translate(${x} ${y})` }, content);
}

/** Draws `text` as glyph outlines, with its capitals centred vertically on `y`. */
export function drawText(text: string, x: number, y: number, style: TextStyle): string {
  const { getOutline, capHeight } = loadFont(style.fontPath);
  const { pathData, width } = getOutline(text);
  const scale = Math.min(style.size / OUTLINE_FONT_SIZE, (style.maxWidth ?? Infinity) / width);
  const left = style.anchor === 'start' ? x : x - (width * scale) / 2;
  const transform = `translate(${left} ${y + (capHeight * scale) / 2}) scale(${scale})`;
  const glyphs = drawElement('path', { d: pathData, fill: style.color, transform });
  if (!style.outlineColor) return glyphs;
  const stroke = {
    stroke: style.outlineColor,
    'stroke-width': TEXT_STROKE_WIDTH,
    'stroke-linejoin': 'round',
  };
  return drawElement('path', { d: pathData, ...stroke, transform }) + glyphs;
}
