import Pipette from 'lucide-react-native/icons/pipette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';
import type { ImageFile } from '@/services/images/imageFile';
import { readPixels } from '@/services/images/readPixels';

import { Button } from '../components/Button';
import { ImageSourceSheet } from '../images/ImageSourceSheet';
import { PhotoSampleSheet, type SampledPhoto } from './PhotoSampleSheet';

/** Finer than a fingertip can aim, and quick to decode. */
const SAMPLING_SIZE = { width: 640, height: 640 };

/** Picks a photo, then one colour in it. */
export function PhotoSampleButton({ onSample }: { onSample: (hex: string) => void }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [isReading, setIsReading] = useState(false);
  const [photo, setPhoto] = useState<SampledPhoto | null>(null);

  async function readPhoto(image: ImageFile) {
    setIsReading(true);
    try {
      setPhoto({
        uri: image.uri,
        pixels: await readPixels(files, image, { maxSize: SAMPLING_SIZE }),
      });
    } catch {
      showToast({ tone: 'error', message: t('stock.sample.failed') });
    }
    setIsReading(false);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Pipette}
        label={t('stock.form.sample')}
        isLoading={isReading}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ImageSourceSheet
          title={t('stock.form.sample')}
          onPick={readPhoto}
          onClose={() => setIsPicking(false)}
        />
      )}
      {photo && (
        <PhotoSampleSheet photo={photo} onSample={onSample} onClose={() => setPhoto(null)} />
      )}
    </>
  );
}
