import type { ImageSize } from '@/recognition/types';

/** A local image. Its size is in pixels, after its EXIF orientation is applied. */
export interface ImageFile extends ImageSize {
  uri: string;
  fileName?: string | null;
}
