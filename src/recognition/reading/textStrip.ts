import {
  accumulateFrame,
  createGreyImage,
  getBoxHeight,
  getBoxWidth,
  type Box,
  type GreyImage,
  type TextRegion,
} from '../sampling/greyImage';

export const STRIP_HEIGHT = 14;
const TEXT_HEIGHT = 10;
const SIDE_MARGIN = 3;
/** Widens the text, so that each character of a condensed typeface spans two network steps. */
const HORIZONTAL_STRETCH = 1.15;

/** Returns the image pixels in one column of the strip. */
export function getColumnStep(box: Box): number {
  return getBoxHeight(box) / TEXT_HEIGHT / HORIZONTAL_STRETCH;
}

/** Returns the network's input: ink from 0 to 1, column-major, `STRIP_HEIGHT` values a column. */
export function extractTextStrip(image: GreyImage, region: TextRegion): Float32Array {
  const { box, backgroundLuma, polarity } = region;
  const rowStep = getBoxHeight(box) / TEXT_HEIGHT;
  const columnStep = getColumnStep(box);
  const columnCount = Math.ceil(getBoxWidth(box) / columnStep) + 2 * SIDE_MARGIN;
  const transposed = createGreyImage(STRIP_HEIGHT, columnCount);
  // Text much taller than the strip is supersampled, or its thin strokes would fall between samples.
  const offsets = rowStep > 1.5 ? [-rowStep / 4, rowStep / 4] : [0];
  for (const offset of offsets) {
    const frame = {
      centre: { x: (box.left + box.right) / 2 + offset, y: (box.top + box.bottom) / 2 + offset },
      xAxis: { x: 0, y: rowStep * STRIP_HEIGHT },
      yAxis: { x: columnStep * columnCount, y: 0 },
    };
    accumulateFrame(image, frame, transposed, 1 / offsets.length);
  }

  const strip = transposed.data;
  for (let index = 0; index < strip.length; index++) {
    const ink = (strip[index] - backgroundLuma) * polarity;
    strip[index] = ink > 0 ? ink : 0;
  }
  const peakInk = findPeakInk(strip, columnCount);
  for (let index = 0; index < strip.length; index++) {
    strip[index] = strip[index] < peakInk ? strip[index] / peakInk : 1;
  }
  return strip;
}

/** Ignores the margins, which may hold a grid line. */
function findPeakInk(strip: Float32Array, columnCount: number): number {
  let peakInk = Number.EPSILON;
  for (let column = SIDE_MARGIN; column < columnCount - SIDE_MARGIN; column++) {
    const start = column * STRIP_HEIGHT + (STRIP_HEIGHT - TEXT_HEIGHT) / 2;
    for (let index = start; index < start + TEXT_HEIGHT; index++) {
      if (strip[index] > peakInk) peakInk = strip[index];
    }
  }
  return peakInk;
}
