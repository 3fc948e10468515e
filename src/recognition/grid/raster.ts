import { computeHomography, projectPoint, type Corners, type Point } from '@/core/homography';
import { computeLuma } from '../sampling/luma';
import type { RgbaImage } from '../types';

/** Read-only opaque pixels. A view reads its image on demand and copies nothing. */
export interface Raster {
  width: number;
  height: number;
  /** Returns 0xRRGGBB of the pixel that contains the point, or of the nearest pixel. */
  readPixel(x: number, y: number): number;
}

/** Shown through transparent pixels. A mid-tone tint contrasts with white, grey and black. */
const BACKDROP_RED = 150;
const BACKDROP_GREEN = 205;
const BACKDROP_BLUE = 180;

export function createRaster({ width, height, data }: RgbaImage): Raster {
  const readPixel = (x: number, y: number) => {
    const col = x < 0 ? 0 : x >= width ? width - 1 : x | 0;
    const row = y < 0 ? 0 : y >= height ? height - 1 : y | 0;
    const offset = (row * width + col) * 4;
    const alpha = data[offset + 3];
    if (alpha === 255) return (data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2];
    const opacity = alpha / 255;
    return (
      ((BACKDROP_RED + (data[offset] - BACKDROP_RED) * opacity) << 16) |
      ((BACKDROP_GREEN + (data[offset + 1] - BACKDROP_GREEN) * opacity) << 8) |
      (BACKDROP_BLUE + (data[offset + 2] - BACKDROP_BLUE) * opacity)
    );
  };
  return { width, height, readPixel };
}

/** Swaps the axes, so that code written for columns also serves rows. */
export function transposeRaster({ width, height, readPixel }: Raster): Raster {
  return { width: height, height: width, readPixel: (x, y) => readPixel(y, x) };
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

/** Returns the largest channel difference. Avoids `Math` calls, which are slow without a JIT. */
export function measureContrast(first: number, second: number): number {
  if (first === second) return 0;
  let red = (first >> 16) - (second >> 16);
  let green = ((first >> 8) & 255) - ((second >> 8) & 255);
  let blue = (first & 255) - (second & 255);
  if (red < 0) red = -red;
  if (green < 0) green = -green;
  if (blue < 0) blue = -blue;
  const larger = red > green ? red : green;
  return larger > blue ? larger : blue;
}

export function computePixelLuma(pixel: number): number {
  return computeLuma(pixel >> 16, (pixel >> 8) & 255, pixel & 255);
}
