import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, type Font, type Path } from 'opentype.js';
import sharp from 'sharp';

import { createGlyph, type Glyph, type Typeface } from './glyph';
import { TRAINING_CHARACTERS } from './trainingText';

/** The families of test/charts/heldOutFonts.ts must never be added here. */
const GOOGLE_FONT_FAMILIES = [
  'arimo',
  'cousine',
  'inconsolata',
  'inter',
  'jetbrains-mono',
  'montserrat',
  'noto-sans',
  'nunito',
  'open-sans',
  'oswald',
  'pt-sans',
  'roboto',
  'roboto-condensed',
  'roboto-mono',
  'source-sans-3',
  'tinos',
];
const UPRIGHT_WEIGHT_PATTERN = /_[3-8]00[A-Za-z]+\.ttf$/;
const DEJAVU_FAMILIES = ['DejaVuSans', 'DejaVuSansMono'];
const RASTER_CAP_HEIGHT = 40;
/** Mirroring these gives further forms, such as a zero that is slashed the other way. */
const SYMMETRIC_CHARACTERS = '08AMY';
/**
 * No stroke varies more between typefaces than the tail of Q, so each O also gets these tails. They
 * run from top to bottom, in shares of the O's width and height.
 */
const Q_TAILS = [
  { startX: 0.5, startY: 0.55, endX: 0.92, endY: 1 },
  { startX: 0.58, startY: 0.66, endX: 0.9, endY: 1.08 },
  { startX: 0.5, startY: 0.66, endX: 0.54, endY: 1.16 },
];

function listFamilyPaths(): string[][] {
  const googlePaths = GOOGLE_FONT_FAMILIES.map((family) => {
    const directory = join('node_modules/@expo-google-fonts', family);
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => UPRIGHT_WEIGHT_PATTERN.test(path))
      .sort()
      .map((path) => join(directory, path));
  });
  const dejavuPaths = DEJAVU_FAMILIES.map((family) =>
    ['', '-Bold'].map((weight) => `node_modules/dejavu-fonts-ttf/ttf/${family}${weight}.ttf`),
  );
  return [...googlePaths, ...dejavuPaths];
}

/** In pixels, at a cap height of `RASTER_CAP_HEIGHT`. */
interface Outline {
  path: Path;
  advance: number;
}

function getOutline(font: Font, character: string): Outline {
  const scale = RASTER_CAP_HEIGHT / font.charToGlyph('H').getBoundingBox().y2;
  const glyph = font.charToGlyph(character);
  const path = glyph.getPath(0, 0, scale * font.unitsPerEm);
  return { path, advance: scale * (glyph.advanceWidth ?? 0) };
}

/** Returns an O with each of `Q_TAILS`, which are about as thick as the font's hyphen. */
function createQOutlines(font: Font): Outline[] {
  const hyphen = getOutline(font, '-').path.getBoundingBox();
  const halfWidth = 0.6 * (hyphen.y2 - hyphen.y1);
  return Q_TAILS.map(({ startX, startY, endX, endY }) => {
    const { path, advance } = getOutline(font, 'O');
    const { x1, y1, x2, y2 } = path.getBoundingBox();
    const getX = (share: number) => x1 + share * (x2 - x1);
    const getY = (share: number) => y1 + share * (y2 - y1);
    // Clockwise, like the outer contour of a TrueType glyph, so that the overlap is filled.
    path.moveTo(getX(startX) - halfWidth, getY(startY));
    path.lineTo(getX(startX) + halfWidth, getY(startY));
    path.lineTo(getX(endX) + halfWidth, getY(endY));
    path.lineTo(getX(endX) - halfWidth, getY(endY));
    path.close();
    return { path, advance };
  });
}

async function rasteriseOutline({ path, advance }: Outline, isMirrored = false): Promise<Glyph> {
  const { x1, y1, x2, y2 } = path.getBoundingBox();
  const width = Math.ceil(x2 - x1);
  const height = Math.ceil(y2 - y1);
  const pathData = path.commands.map((command) => {
    const { type, x1, y1, x2, y2, x, y } = command as Record<string, string | number>;
    return [type, x1, y1, x2, y2, x, y].join(' ');
  });
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x1} ${y1} ${width} ${height}" ` +
    `width="${width}" height="${height}"><path d="${pathData.join(' ')}"/></svg>`;
  const alpha = await sharp(Buffer.from(svg))
    .flop(isMirrored)
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return createGlyph(
    { width, height, data: Float32Array.from(alpha, (value) => value / 255) },
    {
      resolution: RASTER_CAP_HEIGHT,
      left: x1 / RASTER_CAP_HEIGHT,
      top: 1 + y1 / RASTER_CAP_HEIGHT,
      advance: advance / RASTER_CAP_HEIGHT,
    },
  );
}

/** The font's own form is listed twice, so that it is picked more often than a derived one. */
async function rasteriseForms(font: Font, character: string): Promise<Glyph[]> {
  const outline = getOutline(font, character);
  const glyph = await rasteriseOutline(outline);
  const forms = [glyph, glyph];
  if (SYMMETRIC_CHARACTERS.includes(character)) forms.push(await rasteriseOutline(outline, true));
  if (character === 'Q') {
    for (const variant of createQOutlines(font)) forms.push(await rasteriseOutline(variant));
  }
  return forms;
}

async function loadTypeface(path: string): Promise<Typeface> {
  const font = parse(new Uint8Array(readFileSync(path)).buffer);
  const typeface: Typeface = new Map();
  for (const character of TRAINING_CHARACTERS) {
    if (font.charToGlyphIndex(character) === 0) continue;
    typeface.set(character, await rasteriseForms(font, character));
  }
  return typeface;
}

/** Returns the weights of each outline font family. */
export async function loadFontFamilies(): Promise<Typeface[][]> {
  const families: Typeface[][] = [];
  for (const paths of listFamilyPaths()) {
    const family: Typeface[] = [];
    for (const path of paths) family.push(await loadTypeface(path));
    families.push(family);
  }
  return families;
}
