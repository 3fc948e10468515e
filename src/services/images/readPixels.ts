import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { throwIfCancelled } from '@/recognition/task';
import type { ImageSize, RgbaImage } from '@/recognition/types';

import type { FileService } from '../device/types';
import { decodePng } from './decodePng';
import type { ImageFile } from './imageFile';
import { openImage, PNG_OPTIONS, renderImage, saveImage } from './renderImage';

/** `decodePng` blocks the JavaScript thread, so an image is decoded in strips of this size. */
const STRIP_PIXEL_COUNT = 500_000;

export interface ReadPixelsOptions {
  maxSize: ImageSize;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

async function readStrip(files: FileService, bitmap: ImageRef, top: number, height: number) {
  const rectangle = { originX: 0, originY: top, width: bitmap.width, height };
  const context = ImageManipulator.manipulate(bitmap).crop(rectangle);
  const { uri } = await saveImage(context, PNG_OPTIONS);
  return decodePng(await files.readBytes(uri));
}

/**
 * Returns the upright pixels of `image`, which native code first downsamples to `maxSize`.
 * Rejects with `TaskCancelledError` once `signal` is aborted.
 */
export function readPixels(
  files: FileService,
  image: ImageFile,
  { maxSize, signal, onProgress }: ReadPixelsOptions,
): Promise<RgbaImage> {
  return renderImage(openImage(image.uri, maxSize), async (bitmap) => {
    const { width, height } = bitmap;
    const data = new Uint8Array(4 * width * height);
    const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
    for (let top = 0; top < height; top += stripHeight) {
      throwIfCancelled(signal);
      const strip = await readStrip(files, bitmap, top, Math.min(stripHeight, height - top));
      data.set(strip.data, 4 * width * top);
      onProgress?.((top + strip.height) / height);
    }
    return { width, height, data };
  });
}
