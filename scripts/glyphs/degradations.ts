import { clamp } from 'es-toolkit';

import {
  accumulateFrame,
  createGreyImage,
  getBoxHeight,
  getBoxWidth,
  type GreyImage,
} from '@/recognition/sampling/greyImage';
import type { Random } from '@test/charts/random';

import type { RenderedText } from './renderText';

const OUTLINE_DIRECTION_COUNT = 8;
const BLOCK_SIZE = 8;
const DCT_MATRIX = Float32Array.from({ length: BLOCK_SIZE ** 2 }, (_, index) => {
  const frequency = Math.floor(index / BLOCK_SIZE);
  const angle = (((index % BLOCK_SIZE) + 0.5) * frequency * Math.PI) / BLOCK_SIZE;
  return Math.cos(angle) * Math.sqrt((frequency === 0 ? 1 : 2) / BLOCK_SIZE);
});
const INVERSE_DCT_MATRIX = DCT_MATRIX.map(
  (_, index) => DCT_MATRIX[(index % BLOCK_SIZE) * BLOCK_SIZE + Math.floor(index / BLOCK_SIZE)],
);

/** Blends `ink` into the shape whose signed distance in pixels, positive inside, is `getDepth`. */
function fillShape(
  { width, height, data }: GreyImage,
  ink: number,
  opacity: number,
  getDepth: (x: number, y: number) => number,
): void {
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      data[index] += (ink - data[index]) * opacity * clamp(getDepth(x + 0.5, y + 0.5) + 0.5, 0, 1);
    }
  }
}

/** Dilates `image` by a fractional `radius`, as the maximum of copies shifted around a circle. */
function dilateImage(image: GreyImage, radius: number): GreyImage {
  const { width, height } = image;
  const data = Float32Array.from(image.data);
  const axes = { xAxis: { x: width, y: 0 }, yAxis: { x: 0, y: height } };
  for (let direction = 0; direction < OUTLINE_DIRECTION_COUNT; direction++) {
    const angle = (2 * Math.PI * direction) / OUTLINE_DIRECTION_COUNT;
    const centre = {
      x: width / 2 + radius * Math.cos(angle),
      y: height / 2 + radius * Math.sin(angle),
    };
    const shifted = createGreyImage(width, height);
    accumulateFrame(image, { centre, ...axes }, shifted);
    shifted.data.forEach((ink, index) => (data[index] = Math.max(data[index], ink)));
  }
  return { width, height, data };
}

/** Makes the text hollow: the ink is an outline around strokes of about the opposite polarity. */
export function drawOutline({ image, box }: RenderedText, random: Random): void {
  const radius = random.nextFloat(0.07, 0.18) * getBoxHeight(box);
  const strokeInk = random.nextFloat(-0.8, 0.2);
  dilateImage(image, radius).data.forEach((outlineInk, index) => {
    image.data[index] = outlineInk + (strokeInk - outlineInk) * image.data[index];
  });
  box.left -= radius;
  box.top -= radius;
  box.right += radius;
  box.bottom += radius;
}

/** Draws the grid lines, neighbouring cells or edge of a round bead around the text. */
export function drawCellBorder({ image, box }: RenderedText, random: Random): void {
  const textHeight = getBoxHeight(box);
  const centreX = (box.left + box.right) / 2 + random.nextFloat(-0.08, 0.08) * textHeight;
  const centreY = (box.top + box.bottom) / 2 + random.nextFloat(-0.15, 0.15) * textHeight;
  const radius =
    Math.max(getBoxWidth(box), 1.3 * textHeight) / 2 + random.nextFloat(0.04, 0.3) * textHeight;
  const thickness = random.nextFloat(0.08, 0.4) * textHeight;
  const isRound = random.nextBoolean(0.3);
  fillShape(image, random.nextFloat(0.1, 1.2), 1, (x, y) => {
    if (isRound) return Math.sqrt((x - centreX) ** 2 + (y - centreY) ** 2) - radius * 1.06;
    const depth = Math.max(Math.abs(x - centreX), Math.abs(y - centreY)) - radius;
    return Math.min(depth, thickness - depth);
  });
}

export function drawWatermarkStroke({ image, box }: RenderedText, random: Random): void {
  const angle = random.nextFloat(0, Math.PI);
  const normalX = Math.cos(angle);
  const normalY = Math.sin(angle);
  const offset =
    normalX * random.nextFloat(box.left, box.right) + normalY * random.nextFloat(0, image.height);
  const halfWidth = random.nextFloat(0.05, 0.5) * getBoxHeight(box);
  fillShape(
    image,
    random.nextFloat(-0.4, 1),
    random.nextFloat(0.1, 0.45),
    (x, y) => halfWidth - Math.abs(normalX * x + normalY * y - offset),
  );
}

/** Draws what an empty cell may hold: a checkerboard, a dot or ring, or part of a watermark. */
export function drawEmptyCell(rendered: RenderedText, random: Random): void {
  const { image, box } = rendered;
  const size = random.nextFloat(0.2, 1.4) * getBoxHeight(box);
  const centreX = random.nextFloat(box.left, box.right);
  const centreY = random.nextFloat(box.top, box.bottom);
  image.data.fill(0);
  if (random.nextBoolean(0.3)) {
    const getWave = (offset: number) => Math.sin((Math.PI * offset) / size);
    fillShape(image, 0.3, 1, (x, y) => size * getWave(x - centreX) * getWave(y - centreY));
  } else if (random.nextBoolean(0.4)) {
    const halfWidth = random.nextFloat(0.1, 1) * size;
    fillShape(
      image,
      0.3,
      1,
      (x, y) => halfWidth - Math.abs(Math.hypot(x - centreX, y - centreY) + halfWidth - size),
    );
  }
  for (let count = random.nextInt(0, 3); count > 0; count--) drawWatermarkStroke(rendered, random);
}

/** Convolves both axes with a three-tap kernel. A negative `sideWeight` sharpens. */
export function filterImage({ width, height, data }: GreyImage, sideWeight: number): void {
  const filterLine = (start: number, stride: number, length: number) => {
    let previous = data[start];
    for (let position = 0, index = start; position < length; position++, index += stride) {
      const value = data[index];
      const next = position + 1 < length ? data[index + stride] : value;
      data[index] = value + sideWeight * (previous + next - 2 * value);
      previous = value;
    }
  };
  for (let y = 0; y < height; y++) filterLine(y * width, 1, width);
  for (let x = 0; x < width; x++) filterLine(x, width, height);
}

/** Imitates text renderers' gamma: a `gain` above 1 thickens strokes and one below 1 thins them. */
export function adjustStrokeWeight({ data }: GreyImage, gain: number): void {
  for (let index = 0; index < data.length; index++) {
    const ink = clamp(data[index], 0, 1);
    data[index] = (gain * ink) / (1 + (gain - 1) * ink);
  }
}

export function addNoise({ data }: GreyImage, amplitude: number, random: Random): void {
  for (let index = 0; index < data.length; index++) {
    data[index] += random.nextFloat(-amplitude, amplitude);
  }
}

/** Transforms the rows of `input` and transposes the result, so two calls transform both axes. */
function transformRows(input: Float32Array, matrix: Float32Array, output: Float32Array): void {
  for (let row = 0; row < BLOCK_SIZE; row++) {
    for (let column = 0; column < BLOCK_SIZE; column++) {
      let sum = 0;
      for (let index = 0; index < BLOCK_SIZE; index++) {
        sum += input[row * BLOCK_SIZE + index] * matrix[column * BLOCK_SIZE + index];
      }
      output[column * BLOCK_SIZE + row] = sum;
    }
  }
}

/** Quantises cosine-transformed blocks as JPEG does, with coarser steps at higher frequencies. */
export function addCompressionArtefacts(image: GreyImage, baseStep: number, random: Random): void {
  const { width, height, data } = image;
  const block = new Float32Array(BLOCK_SIZE ** 2);
  const buffer = new Float32Array(BLOCK_SIZE ** 2);
  const firstLeft = -random.nextInt(0, BLOCK_SIZE - 1);
  for (let top = -random.nextInt(0, BLOCK_SIZE - 1); top < height; top += BLOCK_SIZE) {
    for (let left = firstLeft; left < width; left += BLOCK_SIZE) {
      for (let index = 0; index < block.length; index++) {
        const y = clamp(top + Math.floor(index / BLOCK_SIZE), 0, height - 1);
        block[index] = data[y * width + clamp(left + (index % BLOCK_SIZE), 0, width - 1)];
      }
      transformRows(block, DCT_MATRIX, buffer);
      transformRows(buffer, DCT_MATRIX, block);
      for (let index = 1; index < block.length; index++) {
        const step = baseStep * (1 + 0.5 * (Math.floor(index / BLOCK_SIZE) + (index % BLOCK_SIZE)));
        block[index] = Math.round(block[index] / step) * step;
      }
      transformRows(block, INVERSE_DCT_MATRIX, buffer);
      transformRows(buffer, INVERSE_DCT_MATRIX, block);
      for (let y = Math.max(0, top); y < Math.min(height, top + BLOCK_SIZE); y++) {
        for (let x = Math.max(0, left); x < Math.min(width, left + BLOCK_SIZE); x++) {
          data[y * width + x] = block[(y - top) * BLOCK_SIZE + x - left];
        }
      }
    }
  }
}
