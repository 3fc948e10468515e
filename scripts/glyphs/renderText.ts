import { createGreyImage, type Box, type GreyImage } from '@/recognition/sampling/greyImage';
import type { Random } from '@test/charts/random';

import { integrateGlyph, type Glyph } from './glyph';

/** Space around the text, in cap heights. */
const MARGIN = 0.5;

/** Lengths are in pixels. */
interface Placement {
  glyph: Glyph;
  penX: number;
  capLineY: number;
  scaleX: number;
  scaleY: number;
  /** Displacement of the glyph's middle in cap heights, which imitates other typefaces. */
  waistShift: number;
  slant: number;
}

export interface RenderedText {
  /** Ink from 0 to 1. */
  image: GreyImage;
  box: Box;
  /** Horizontal centre of each glyph. */
  centres: number[];
}

function getInkBox({ glyph, penX, capLineY, scaleX, scaleY }: Placement): Box {
  const left = penX + glyph.left * scaleX;
  const top = capLineY + glyph.top * scaleY;
  return { left, top, right: left + glyph.width * scaleX, bottom: top + glyph.height * scaleY };
}

function drawGlyph(image: GreyImage, placement: Placement): void {
  const { glyph, penX, capLineY, scaleX, scaleY, waistShift, slant } = placement;
  const box = getInkBox(placement);
  const getGlyphY = (y: number) => {
    const linearY = (y - capLineY) / scaleY;
    return linearY + waistShift * Math.max(0, 4 * linearY * (1 - linearY));
  };
  const firstX = Math.max(0, Math.floor(box.left) - 1);
  const endX = Math.min(image.width, box.right + 1);
  for (let y = Math.max(0, Math.floor(box.top)); y < Math.min(image.height, box.bottom); y++) {
    const top = getGlyphY(y);
    const bottom = getGlyphY(y + 1);
    let previousArea = 0;
    for (let x = firstX; x < endX; x++) {
      const right = (x + 1 - penX) / scaleX + slant * (top - 0.5);
      const area = integrateGlyph(glyph, right, bottom) - integrateGlyph(glyph, right, top);
      image.data[y * image.width + x] += ((area - previousArea) * scaleX) / (bottom - top);
      previousArea = area;
    }
  }
}

function placeGlyphs(glyphs: Glyph[], capHeight: number, random: Random): Placement[] {
  const widthScale = random.nextFloat(random.nextBoolean(0.2) ? 0.65 : 0.88, 1.12);
  const tracking = random.nextFloat(-0.05, random.nextBoolean(0.2) ? 0.25 : 0.06) * capHeight;
  const slant = random.nextFloat(-0.04, 0.04);
  const capLineY = MARGIN * capHeight + random.nextFloat(0, 1);
  let nextPenX = MARGIN * capHeight + random.nextFloat(0, 1);
  return glyphs.map((glyph) => {
    const scaleX = capHeight * widthScale * random.nextFloat(0.9, 1.1);
    const penX = nextPenX + random.nextFloat(-0.03, 0.03) * capHeight;
    nextPenX += glyph.advance * scaleX + tracking;
    const scaleY = capHeight * random.nextFloat(0.96, 1.03);
    const waistShift = random.nextFloat(-0.08, 0.08);
    const glyphCapLineY = capLineY + capHeight - scaleY;
    return { glyph, penX, capLineY: glyphCapLineY, scaleX, scaleY, waistShift, slant };
  });
}

/** Draws `glyphs` with random proportions, spacing and subpixel position. */
export function renderText(glyphs: Glyph[], capHeight: number, random: Random): RenderedText {
  const placements = placeGlyphs(glyphs, capHeight, random);
  const inkBoxes = placements.map(getInkBox);
  const { capLineY, scaleY } = placements[0];
  const box = {
    left: inkBoxes[0].left,
    top: capLineY,
    right: inkBoxes[inkBoxes.length - 1].right,
    bottom: capLineY + scaleY,
  };
  // A measured box may or may not include brackets and the tail of Q.
  if (random.nextBoolean(0.5)) {
    box.top = Math.min(...inkBoxes.map((inkBox) => inkBox.top));
    box.bottom = Math.max(...inkBoxes.map((inkBox) => inkBox.bottom));
  }
  const image = createGreyImage(
    Math.ceil(box.right + MARGIN * capHeight),
    Math.ceil((1 + 2 * MARGIN) * capHeight) + 1,
  );
  for (const placement of placements) drawGlyph(image, placement);
  return { image, box, centres: inkBoxes.map(({ left, right }) => (left + right) / 2) };
}
