import { useImageSource } from '@/hooks/useImageSource';
import type { ImageFile } from '@/services/images/imageFile';

import { BottomSheet } from '../components/BottomSheet';
import { CameraOverlay } from './CameraOverlay';
import { ImageSourceOptions } from './ImageSourceOptions';

interface ImageSourceSheetProps {
  title: string;
  onPick: (image: ImageFile) => void;
  onClose: () => void;
}

/** Chooses one image from the library, the camera or a file, then closes. */
export function ImageSourceSheet({ title, onPick, onClose }: ImageSourceSheetProps) {
  const source = useImageSource((image) => {
    onClose();
    onPick(image);
  });

  if (source.isCameraOpen) {
    return <CameraOverlay onCapture={source.submitPhoto} onClose={source.closeCamera} />;
  }
  // On iOS the sheet would cover the system picker.
  if (source.isBusy) return null;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ImageSourceOptions source={source} />
    </BottomSheet>
  );
}
