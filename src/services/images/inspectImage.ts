import { Image } from 'react-native';

import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@/core/limits';
import type { ImageSize } from '@/recognition/types';

import type { FileService } from '../device/types';

export type ImageRefusal = 'tooManyBytes' | 'tooManyPixels' | 'notAnImage';

export class ImageRefusedError extends Error {
  constructor(
    readonly refusal: ImageRefusal,
    message: string,
  ) {
    super(message);
  }
}

/** On both platforms, `Image.getSize` parses only the header and applies the EXIF orientation. */
function readImageSize(uri: string): Promise<ImageSize | null> {
  return new Promise((resolve) =>
    Image.getSize(
      uri,
      // iOS reports a file that is not an image as 0 × 0.
      (width, height) => resolve(width > 0 && height > 0 ? { width, height } : null),
      () => resolve(null),
    ),
  );
}

/** Returns the size of the image without decoding it, or throws `ImageRefusedError`. */
export async function inspectImage(files: FileService, uri: string): Promise<ImageSize> {
  const byteCount = await files.getSize(uri);
  if (byteCount > MAX_IMAGE_BYTES) {
    const message = `byteCount is ${byteCount}, expected at most ${MAX_IMAGE_BYTES}`;
    throw new ImageRefusedError('tooManyBytes', message);
  }
  const size = await readImageSize(uri);
  if (!size) throw new ImageRefusedError('notAnImage', `uri ${uri} has no known image header`);
  const pixelCount = size.width * size.height;
  if (pixelCount > MAX_IMAGE_PIXELS) {
    const message = `pixelCount is ${pixelCount}, expected at most ${MAX_IMAGE_PIXELS}`;
    throw new ImageRefusedError('tooManyPixels', message);
  }
  return size;
}
