import { useState } from 'react';

import { useServices } from '@/providers/ServicesProvider';
import { playHaptic } from '@/services/device/haptics';
import type { PermissionName } from '@/services/device/types';
import type { ImageFile } from '@/services/images/imageFile';
import { ImageRefusedError, inspectImage, type ImageRefusal } from '@/services/images/inspectImage';
import { pickImageDocument, pickLibraryImage, type PickedFile } from '@/services/images/pickImage';

type ImageSourceError = ImageRefusal | `${PermissionName}Denied` | 'failed';

export type ImageSource = ReturnType<typeof useImageSource>;

/** Gets an image from the library, the camera or a file. `onPick` receives only accepted images. */
export function useImageSource(onPick: (image: ImageFile) => void) {
  const { files, permissions } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [error, setError] = useState<ImageSourceError | null>(null);

  function showError(nextError: ImageSourceError) {
    playHaptic('error');
    setError(nextError);
  }

  async function runOperation(operation: () => Promise<void>, permission?: PermissionName) {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    try {
      if (permission && !(await permissions.request(permission))) showError(`${permission}Denied`);
      else await operation();
    } catch (cause) {
      showError(cause instanceof ImageRefusedError ? cause.refusal : 'failed');
    }
    setIsBusy(false);
  }

  async function submitFile(file: PickedFile | null) {
    if (file) onPick({ ...file, ...(await inspectImage(files, file.uri)) });
  }

  return {
    /** A system prompt or picker is open, or its result is being inspected. */
    isBusy,
    isCameraOpen,
    error,
    openLibrary: () => runOperation(async () => submitFile(await pickLibraryImage()), 'photos'),
    openFiles: () => runOperation(async () => submitFile(await pickImageDocument())),
    openCamera: () => runOperation(async () => setIsCameraOpen(true), 'camera'),
    closeCamera: () => setIsCameraOpen(false),
    submitPhoto: (uri: string) => runOperation(() => submitFile({ uri })),
    openSettings: () => runOperation(() => permissions.openSettings()),
  };
}
