import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type SaveOptions,
} from 'expo-image-manipulator';

import type { ImageSize } from '@/recognition/types';

import type { ImageFile } from './imageFile';

export const PNG_OPTIONS: SaveOptions = { format: SaveFormat.PNG };
export const JPEG_OPTIONS: SaveOptions = { format: SaveFormat.JPEG, compress: 0.85 };

/** Decodes the image upright, and downsamples it while decoding if it exceeds `maxSize`. */
export function openImage(uri: string, maxSize: ImageSize): ImageManipulatorContext {
  return ImageManipulator.manipulate(uri, { maxWidth: maxSize.width, maxHeight: maxSize.height });
}

/** Passes the bitmap of `context` to `consumeBitmap`, then releases the native memory of both. */
export async function renderImage<Result>(
  context: ImageManipulatorContext,
  consumeBitmap: (bitmap: ImageRef) => Promise<Result>,
): Promise<Result> {
  let bitmap: ImageRef | undefined;
  try {
    bitmap = await context.renderAsync();
    return await consumeBitmap(bitmap);
  } finally {
    bitmap?.release();
    context.release();
  }
}

/** Writes a cache file that holds only pixels: no EXIF data, and so no location. */
export function saveImage(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageFile> {
  return renderImage(context, (bitmap) => bitmap.saveAsync(options));
}
