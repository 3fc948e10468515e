import type { FileService } from '../device/types';
import type { ImageFile } from './imageFile';
import { JPEG_OPTIONS, openImage, saveImage } from './renderImage';

const MAX_PHOTO_SIZE = { width: 2048, height: 2048 };

/** Returns an upright JPEG within `MAX_PHOTO_SIZE`, without location data. */
export async function encodePhoto(files: FileService, image: ImageFile): Promise<Uint8Array> {
  const { uri } = await saveImage(openImage(image.uri, MAX_PHOTO_SIZE), JPEG_OPTIONS);
  return files.readBytes(uri);
}
