import { randomUUID } from 'expo-crypto';
import { encode } from 'fast-png';

import type { ImageSize, RgbaImage } from '@/recognition/types';
import { computeWorkingSize } from '@/recognition/workingSize';

import type { FileService } from '../device/types';
import type { ImageFile } from './imageFile';
import { JPEG_OPTIONS, openImage, PNG_OPTIONS, saveImage } from './renderImage';
import { resampleImage } from './resampleImage';

/** Image views interpolate, so a sprite is enlarged towards this side length to keep its edges. */
const ENLARGED_SPRITE_SIZE = 512;
/** Up to this size a PNG is small, and JPEG artefacts would hide the codes. */
const MAX_LOSSLESS_PIXELS = 500_000;
/** Prime, so that the samples do not line up with the image's columns. */
const ALPHA_SAMPLE_STRIDE = 61;

function hasTransparency({ data }: RgbaImage): boolean {
  for (let offset = 3; offset < data.length; offset += 4 * ALPHA_SAMPLE_STRIDE) {
    if (data[offset] < 255) return true;
  }
  return false;
}

async function saveEnlargedSprite(files: FileService, pixels: RgbaImage, factor: number) {
  const { width, height } = pixels;
  const size = { width: width * factor, height: height * factor };
  const enlarged = resampleImage(pixels, size, (u, v) => ({ x: u * width, y: v * height }));
  const writer = await files.createTemporaryFile(`${randomUUID()}.png`);
  await writer.write(encode(enlarged));
  return writer.close();
}

/**
 * Saves the copy of `image` that screens show and the pattern keeps: an upright PNG or JPEG with
 * the aspect ratio of `pixels` and no metadata. Returns its URI.
 */
export async function saveChartImage(
  files: FileService,
  image: ImageFile,
  pixels: RgbaImage,
): Promise<string> {
  const { width, height } = pixels;
  const factor = Math.floor(ENLARGED_SPRITE_SIZE / Math.max(width, height));
  if (factor > 1) return saveEnlargedSprite(files, pixels, factor);
  const isLossless = width * height <= MAX_LOSSLESS_PIXELS || hasTransparency(pixels);
  const options = isLossless ? PNG_OPTIONS : JPEG_OPTIONS;
  return (await saveImage(openImage(image.uri, computeWorkingSize(width, height)), options)).uri;
}

/** Returns `image` within `maxSize`, then turned a quarter clockwise. */
export async function rotateImage(image: ImageFile, maxSize: ImageSize): Promise<ImageFile> {
  return { ...image, ...(await saveImage(openImage(image.uri, maxSize).rotate(90), PNG_OPTIONS)) };
}
