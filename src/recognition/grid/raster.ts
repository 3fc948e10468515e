import { computeHomography, projectPoint, type Corners, type Point } from '@/core/homography';
import { flattenPixel, getPackedPixels } from '../packedPixels';
import type { ImageSize, RgbaImage } from '../types';

/** Read-only opaque pixels. A view reads its image on demand and copies nothing. */
export interface Raster extends ImageSize {
  /** Returns 0xBBGGRR of the pixel that contains the point, or of the nearest pixel. */
  readPixel(x: number, y: number): number;
}

/** Shown through transparent pixels. A mid-tone tint contrasts with white, grey and black. */
const BACKDROP = 0xb4cd96;

export function createRaster(image: RgbaImage): Raster {
  const { width, height } = image;
  const pixels = getPackedPixels(image);
  const readPixel = (x: number, y: number) => {
    const col = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
    const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
    const pixel = pixels[row * width + col];
    return pixel >>> 24 === 255 ? pixel & 0xffffff : flattenPixel(pixel, BACKDROP);
  };
  return { width, height, readPixel };
}

/** Swaps the axes, so that code written for columns also serves rows. */
export function transposeRaster({ width, height, readPixel }: Raster): Raster {
  return { width: height, height: width, readPixel: (x, y) => readPixel(y, x) };
}

export function cropRasterRows({ width, readPixel }: Raster, top: number, height: number): Raster {
  return { width, height, readPixel: (x, y) => readPixel(x, top + y) };
}

function measureLength(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the quadrilateral `corners` as an upright rectangle at about the same resolution. */
export function rectifyRaster(raster: Raster, corners: Corners): Raster {
  const { topLeft, topRight, bottomRight, bottomLeft } = corners;
  const width = Math.round(
    (measureLength(topLeft, topRight) + measureLength(bottomLeft, bottomRight)) / 2,
  );
  const height = Math.round(
    (measureLength(topLeft, bottomLeft) + measureLength(topRight, bottomRight)) / 2,
  );
  const homography = computeHomography(corners);
  const readPixel = (x: number, y: number) => {
    const point = projectPoint(homography, ((x | 0) + 0.5) / width, ((y | 0) + 0.5) / height);
    return raster.readPixel(point.x, point.y);
  };
  return { width, height, readPixel };
}
