import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addProjectPhoto } from '@/actions/projects';
import { MAX_PHOTO_COUNT } from '@/core/limits';
import { useAccount } from '@/providers/accountContext';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import { encodePhoto } from '@/services/images/encodePhoto';
import type { ImageFile } from '@/services/images/imageFile';

/** Stores a picked image as a photo of the project. Every outcome ends in a toast. */
export function useAddPhoto(projectId: string) {
  const { t } = useTranslation();
  const { database, media } = useAccount();
  const { files } = useServices();
  const [isSaving, setIsSaving] = useState(false);

  async function addPhoto(image: ImageFile): Promise<void> {
    setIsSaving(true);
    const outcome = await encodePhoto(files, image)
      .then(media.addImage)
      .then((photoKey) => addProjectPhoto(database, projectId, photoKey))
      .catch(() => 'failed' as const);
    setIsSaving(false);
    showToast({
      message: t(`projects.photos.outcome.${outcome}`, { max: MAX_PHOTO_COUNT }),
      tone: outcome === 'added' ? 'success' : 'error',
    });
  }

  return { addPhoto, isSaving };
}
