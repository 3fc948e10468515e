import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse, type Font } from 'opentype.js';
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

async function rasteriseGlyph(font: Font, character: string, isMirrored: boolean): Promise<Glyph> {
  const capHeight = font.charToGlyph('H').getBoundingBox().y2;
  const glyph = font.charToGlyph(character);
  const path = glyph.getPath(0, 0, (RASTER_CAP_HEIGHT * font.unitsPerEm) / capHeight);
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
      advance: (glyph.advanceWidth ?? 0) / capHeight,
    },
  );
}

async function loadTypeface(path: string): Promise<Typeface> {
  const font = parse(new Uint8Array(readFileSync(path)).buffer);
  const typeface: Typeface = new Map();
  for (const character of TRAINING_CHARACTERS) {
    if (font.charToGlyphIndex(character) === 0) continue;
    const glyph = await rasteriseGlyph(font, character, false);
    const isSymmetric = SYMMETRIC_CHARACTERS.includes(character);
    typeface.set(
      character,
      isSymmetric ? [glyph, glyph, await rasteriseGlyph(font, character, true)] : [glyph],
    );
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
