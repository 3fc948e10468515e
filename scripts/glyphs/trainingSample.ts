import { extractTextStrip, getColumnStep, STRIP_HEIGHT } from '@/recognition/reading/textStrip';
import { getBoxHeight, type Box } from '@/recognition/sampling/greyImage';
import type { Random } from '@test/charts/random';

import {
  addCompressionArtefacts,
  addNoise,
  adjustStrokeWeight,
  drawCellBorder,
  drawEmptyCell,
  drawOutline,
  drawWatermarkStroke,
  filterImage,
} from './degradations';
import type { Glyph, Typeface } from './glyph';
import { renderText, type RenderedText } from './renderText';
import { pickTrainingText } from './trainingText';

/** In pixels. Cap heights are log-uniform, so that small text gets most of the training. */
const MIN_CAP_HEIGHT = 3.8;
const MAX_CAP_HEIGHT = 14;
const MIN_OUTLINED_CAP_HEIGHT = 6;
const EMPTY_SAMPLE_SHARE = 0.05;

export interface TrainingSample {
  text: string;
  strip: Float32Array;
  /** The strip column at the centre of each character. */
  columns: number[];
}

function degradeText(rendered: RenderedText, capHeight: number, random: Random): void {
  const { image } = rendered;
  adjustStrokeWeight(image, Math.exp(random.nextFloat(-0.7, 0.8)));
  if (capHeight > MIN_OUTLINED_CAP_HEIGHT && random.nextBoolean(0.14)) {
    drawOutline(rendered, random);
  }
  if (random.nextBoolean(0.35)) drawCellBorder(rendered, random);
  if (random.nextBoolean(0.15)) drawWatermarkStroke(rendered, random);
  filterImage(image, random.nextFloat(-0.12, Math.min(0.3, 0.04 * (capHeight - 2.5))));
  // The mean of many small cells looks like larger text that is blurred and free of noise.
  if (capHeight > 8 && random.nextBoolean(0.3)) {
    for (let pass = 0; pass < capHeight ** 2 / 70; pass++) filterImage(image, 0.25);
  } else if (random.nextBoolean(0.45)) {
    addCompressionArtefacts(image, random.nextFloat(0.005, 0.011 * capHeight), random);
  }
  if (random.nextBoolean(0.3)) addNoise(image, random.nextFloat(0, 0.06), random);
}

/** Imitates the error of a measured text box, which blur pushes outwards. */
function perturbBox(box: Box, random: Random): Box {
  const height = getBoxHeight(box);
  const pickError = (share: number) =>
    (random.nextFloat(-share, share) + random.nextFloat(-share, share)) * height +
    random.nextFloat(0, 0.3);
  return {
    left: box.left - pickError(0.1),
    top: box.top - pickError(0.06),
    right: box.right + pickError(0.1),
    bottom: box.bottom + pickError(0.06),
  };
}

/** Picks a form of each character from one of the typefaces that have them all. */
function pickGlyphs(text: string, families: Typeface[][], random: Random): Glyph[] {
  const characters = [...text];
  const hasCharacters = (typeface: Typeface) =>
    characters.every((character) => typeface.has(character));
  const family = random.pickItem(families.filter((typefaces) => typefaces.some(hasCharacters)));
  const typeface = random.pickItem(family.filter(hasCharacters));
  return characters.map((character) => random.pickItem(typeface.get(character) ?? []));
}

export function createTrainingSample(families: Typeface[][], random: Random): TrainingSample {
  const text = pickTrainingText(random);
  const capHeight = MIN_CAP_HEIGHT * (MAX_CAP_HEIGHT / MIN_CAP_HEIGHT) ** random.nextFloat(0, 1);
  const rendered = renderText(pickGlyphs(text, families, random), capHeight, random);
  const isEmpty = random.nextBoolean(EMPTY_SAMPLE_SHARE);
  if (isEmpty) drawEmptyCell(rendered, random);
  degradeText(rendered, capHeight, random);
  const box = perturbBox(rendered.box, random);
  const backgroundLuma = random.nextFloat(-0.02, 0.06);
  const strip = extractTextStrip(rendered.image, { box, backgroundLuma, polarity: 1 });
  if (isEmpty) return { text: '', strip, columns: [] };
  const centreColumn = strip.length / STRIP_HEIGHT / 2;
  const centreX = (box.left + box.right) / 2;
  const columns = rendered.centres.map((x) => centreColumn + (x - centreX) / getColumnStep(box));
  return { text, strip, columns };
}
