import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@/core/limits';
import type { ImageSource } from '@/hooks/useImageSource';

import { Banner } from '../components/Banner';
import { RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';

const LIMITS = { megabytes: MAX_IMAGE_BYTES / 2 ** 20, megapixels: MAX_IMAGE_PIXELS / 1e6 };

/** The three sources, below the reason why the last attempt gave no image. */
export function ImageSourceOptions({ source }: { source: ImageSource }) {
  const { t } = useTranslation();
  const { error } = source;
  const isDenied = error === 'cameraDenied' || error === 'photosDenied';
  const settingsAction = { label: t('images.openSettings'), onPress: source.openSettings };
  const options = [
    { name: 'library', icon: Images, onPress: source.openLibrary },
    { name: 'camera', icon: Camera, onPress: source.openCamera },
    { name: 'file', icon: FolderOpen, onPress: source.openFiles },
  ] as const;

  return (
    <>
      {error && (
        <Banner
          tone={isDenied ? 'warning' : 'error'}
          message={t(`images.errors.${error}`, LIMITS)}
          action={isDenied ? settingsAction : undefined}
        />
      )}
      <RowGroup>
        {options.map(({ name, icon, onPress }) => (
          <ListRow
            key={name}
            title={t(`images.sources.${name}`)}
            leading={<Icon icon={icon} />}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
