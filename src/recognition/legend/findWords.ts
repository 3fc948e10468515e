import { clamp } from 'es-toolkit';

import {
  getBoxHeight,
  getBoxWidth,
  isWithinBox,
  type Box,
  type GreyImage,
  type TextRegion,
} from '../sampling/greyImage';
import { MIN_TEXT_CONTRAST } from '../sampling/luma';
import { computeQuantile } from '../statistics';
import type { Task } from '../task';
import { findGlyphs, type Glyph } from './findGlyphs';

interface Seed extends TextRegion {
  contrast: number;
}

/** A large component that fills most of its box is a swatch. */
const MIN_SWATCH_SIZE = 12;
const MIN_SWATCH_COVERAGE = 0.7;
/** Share of the seed's contrast above which a pixel is ink. */
const INK_LEVEL = 0.45;
/** In text heights. */
const MAX_CHARACTER_GAP = 0.6;
const MAX_WORD_WIDTH = 9;
/** A seed may be a fragment of a character. Ink that extends farther from it is no text. */
const MAX_VERTICAL_GROWTH = 1.5;
/** Bounds the time for a textured surrounding, as in a photo. */
const MAX_SEED_COUNT = 3000;

/** Returns the rows just above and below `box`. */
function getMarginRows({ width, height, data }: GreyImage, box: Box): GreyImage['data'][] {
  const offset = 2 + Math.floor(getBoxHeight(box) / 16);
  return [box.top - offset, box.bottom - 1 + offset].map((y) => {
    const start = clamp(y, 0, height - 1) * width;
    return data.subarray(start, start + width);
  });
}

/** Returns null for a swatch, and for the gap between two characters, which has no contrast. */
function createSeed(luma: GreyImage, glyph: Glyph): Seed | null {
  const { left, top, right, bottom, polarity, area, lumaSum } = glyph;
  const isLarge = Math.min(right - left, bottom - top) >= MIN_SWATCH_SIZE;
  if (isLarge && area > MIN_SWATCH_COVERAGE * (right - left) * (bottom - top)) return null;
  const [first, second] = getMarginRows(luma, glyph).map((row) =>
    computeQuantile(row.subarray(Math.max(0, left - 2), right + 2), 0.5),
  );
  const backgroundLuma = (first + second) / 2;
  const contrast = (lumaSum / area - backgroundLuma) * polarity;
  if (contrast < Math.max(MIN_TEXT_CONTRAST, 2 * Math.abs(first - second))) return null;
  return { box: { left, top, right, bottom }, backgroundLuma, polarity, contrast };
}

function containsInk(
  { data }: GreyImage,
  seed: Seed,
  start: number,
  end: number,
  stride: number,
): boolean {
  const { backgroundLuma, polarity, contrast } = seed;
  for (let index = start; index < end; index += stride) {
    if ((data[index] - backgroundLuma) * polarity > INK_LEVEL * contrast) return true;
  }
  return false;
}

/** Follows the ink from the centre of `box` up to a space or to the end of the background. */
function growHorizontally(luma: GreyImage, seed: Seed, box: Box): Box {
  const { width } = luma;
  const marginRows = getMarginRows(luma, box);
  const maxGap = MAX_CHARACTER_GAP * getBoxHeight(box) + 1;
  const [left, last] = [-1, 1].map((step) => {
    let edge = (box.left + box.right) >> 1;
    for (let x = edge; x >= 0 && x < width && Math.abs(x - edge) <= maxGap; x += step) {
      if (marginRows.every((row) => Math.abs(row[x] - seed.backgroundLuma) > seed.contrast / 3))
        break;
      if (containsInk(luma, seed, box.top * width + x, box.bottom * width, width)) edge = x;
    }
    return edge;
  });
  return { ...box, left, right: last + 1 };
}

function growVertically(luma: GreyImage, seed: Seed, box: Box): Box | null {
  const hasInkInRow = (y: number) =>
    containsInk(luma, seed, y * luma.width + box.left, y * luma.width + box.right, 1);
  const maxHeight = (1 + MAX_VERTICAL_GROWTH) * getBoxHeight(box);
  let { top, bottom } = box;
  while (bottom - top < maxHeight && top > 0 && hasInkInRow(top - 1)) top--;
  while (bottom - top < maxHeight && bottom < luma.height && hasInkInRow(bottom)) bottom++;
  return bottom - top < maxHeight ? { ...box, top, bottom } : null;
}

function isPartOfWord(seed: Seed, word: TextRegion): boolean {
  return (
    isWithinBox(seed.box, word.box) &&
    getBoxHeight(word.box) < (1 + MAX_VERTICAL_GROWTH) * getBoxHeight(seed.box) &&
    seed.polarity === word.polarity &&
    Math.abs(seed.backgroundLuma - word.backgroundLuma) < MIN_TEXT_CONTRAST
  );
}

/** Finds the words outside `excluded` by growing each from its clearest glyph. */
export function* findWords(luma: GreyImage, excluded: Box): Task<TextRegion[]> {
  const glyphs = yield* findGlyphs(luma, excluded);
  const seeds: Seed[] = [];
  for (const glyph of glyphs) {
    yield { stage: 'reading', fraction: 1 };
    const seed = createSeed(luma, glyph);
    if (seed && seeds.push(seed) === MAX_SEED_COUNT) break;
  }
  const words: TextRegion[] = [];
  for (const seed of seeds.sort((first, second) => second.contrast - first.contrast)) {
    yield { stage: 'reading', fraction: 1 };
    if (words.some((word) => isPartOfWord(seed, word))) continue;
    const box = growVertically(luma, seed, growHorizontally(luma, seed, seed.box));
    if (box) words.push({ ...seed, box: growHorizontally(luma, seed, box) });
  }
  return words.filter(
    ({ box }) => getBoxWidth(box) > 1 && getBoxWidth(box) <= MAX_WORD_WIDTH * getBoxHeight(box),
  );
}
