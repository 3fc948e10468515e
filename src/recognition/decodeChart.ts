import { RELIABLE_PITCH } from './legibility';
import { computeCellPitch } from './sampling/cellFrames';
import type { Grid, ImageSize, RgbaImage } from './types';
import { computeWorkingSize } from './workingSize';

/** Holds 300 × 300 cells at `RELIABLE_PITCH`, in 80 MB. */
const MAX_PIXEL_COUNT = 20_000_000;
/** A smaller gain is not worth a second decoding. */
const MIN_ENLARGEMENT = 1.2;

/** Returns a larger size to decode at, or null if the cells are legible or cannot become larger. */
export function computeLegibleSize(
  original: ImageSize,
  decoded: ImageSize,
  pitch: number,
): ImageSize | null {
  const enlargement = Math.min(
    RELIABLE_PITCH / pitch,
    original.width / decoded.width,
    Math.sqrt(MAX_PIXEL_COUNT / (decoded.width * decoded.height)),
  );
  if (enlargement < MIN_ENLARGEMENT) return null;
  return {
    width: Math.round(decoded.width * enlargement),
    height: Math.round(decoded.height * enlargement),
  };
}

/** Decodes an image at the working size and finds its grid. A dense chart is decoded again, larger. */
export async function decodeChart(
  original: ImageSize,
  decodePixels: (size: ImageSize) => Promise<RgbaImage>,
  findGrid: (pixels: RgbaImage) => Promise<Grid | null>,
): Promise<{ pixels: RgbaImage; grid: Grid | null }> {
  async function decodeAtSize(size: ImageSize) {
    const pixels = await decodePixels(size);
    return { pixels, grid: await findGrid(pixels) };
  }
  const chart = await decodeAtSize(computeWorkingSize(original.width, original.height));
  const legibleSize =
    chart.grid && computeLegibleSize(original, chart.pixels, computeCellPitch(chart.grid));
  if (!legibleSize) return chart;
  const largerChart = await decodeAtSize(legibleSize);
  return largerChart.grid ? largerChart : chart;
}
