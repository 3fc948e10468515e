import type { GreyImage, TextRegion } from './greyImage';

/** Half the size of the central area that is sure to hold part of the code, as a share of the cell. */
const CORE_HALF_WIDTH = 0.27;
const CORE_HALF_HEIGHT = 0.15;
/** Share of the cell, at each side, that is taken for a grid line whatever it holds. */
const BORDER_SHARE = 0.04;
/** Shares of the peak ink. */
const EDGE_LEVEL = 0.35;
const VALLEY_DEPTH = 0.15;
/** In text heights. */
const MAX_CHARACTER_GAP = 0.6;

function getCoreRange(size: number, halfExtent: number): [start: number, end: number] {
  return [Math.round(size * (0.5 - halfExtent)), Math.round(size * (0.5 + halfExtent))];
}

/** Cubes give the strokes more weight than the weaker ringing of opposite sign around them. */
function findPolarity({ width, height, data }: GreyImage, backgroundLuma: number): number {
  const [left, right] = getCoreRange(width, CORE_HALF_WIDTH);
  const [top, bottom] = getCoreRange(height, CORE_HALF_HEIGHT);
  let total = 0;
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const difference = data[y * width + x] - backgroundLuma;
      total += difference * difference * difference;
    }
  }
  return total > 0 ? 1 : -1;
}

/** Returns the subpixel position where `profile` falls to `level` on the way from `start` to `end`. */
function findEdge(profile: number[], start: number, end: number, level: number, maxGap: number) {
  const step = end < start ? -1 : 1;
  let last = start;
  for (let index = start; index !== end + step && (index - last) * step <= maxGap; index += step) {
    if (profile[index] > level) last = index;
  }
  const fall = profile[last] - profile[last + step];
  const fraction = last !== end && profile[last] > level ? (profile[last] - level) / fall : 0.5;
  return last + 0.5 + step * fraction;
}

/** Returns the first index, going inwards from `start`, after the ink of a grid line or bead edge. */
function skipBorder(profile: number[], start: number, centre: number, peak: number): number {
  const step = Math.sign(centre - start);
  let valley = start;
  for (let index = start; index !== centre && profile[valley] > EDGE_LEVEL * peak; index += step) {
    if (profile[index] > profile[valley] + VALLEY_DEPTH * peak) break;
    if (profile[index] <= profile[valley]) valley = index;
  }
  return valley;
}

/** Locates the line of text that crosses the middle of `cell`. `contrast` is its peak ink. */
export function findCellText(
  cell: GreyImage,
  backgroundLuma: number,
  polarity = findPolarity(cell, backgroundLuma),
): TextRegion & { contrast: number } {
  const { width, height, data } = cell;
  const findMaxInk = (start: number, end: number, stride: number) => {
    let maxInk = 0;
    for (let index = start; index < end; index += stride) {
      const ink = (data[index] - backgroundLuma) * polarity;
      if (ink > maxInk) maxInk = ink;
    }
    return maxInk;
  };

  const [coreLeft, coreRight] = getCoreRange(width, CORE_HALF_WIDTH);
  const [coreTop, coreBottom] = getCoreRange(height, CORE_HALF_HEIGHT);
  const rowProfile = Array.from({ length: height }, (_, y) =>
    findMaxInk(y * width + coreLeft, y * width + coreRight, 1),
  );
  const contrast = Math.max(...rowProfile.slice(coreTop, coreBottom));
  const level = EDGE_LEVEL * contrast;
  const peakRow = rowProfile.indexOf(contrast, coreTop);
  const top = findEdge(rowProfile, peakRow, 0, level, 1);
  const bottom = findEdge(rowProfile, peakRow, height - 1, level, 1);

  const columnProfile = Array.from({ length: width }, (_, x) =>
    findMaxInk(Math.round(top) * width + x, Math.round(bottom) * width, width),
  );
  const centre = width >> 1;
  const border = Math.round(BORDER_SHARE * width);
  const maxGap = 1 + MAX_CHARACTER_GAP * (bottom - top);
  const [left, right] = [border, width - 1 - border].map((side) =>
    findEdge(
      columnProfile,
      centre,
      skipBorder(columnProfile, side, centre, contrast),
      level,
      maxGap,
    ),
  );
  return { box: { left, top, right, bottom }, backgroundLuma, polarity, contrast };
}
