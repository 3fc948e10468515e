import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import type { RefusedUpload } from '@/hooks/account/useSyncStatus';
import { useMediaUri } from '@/hooks/useMediaUri';
import { useAccount } from '@/providers/accountContext';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { PREVIEW_HEIGHT, ProblemCard } from './ProblemCard';

export function RefusedUploadCard({ upload }: { upload: RefusedUpload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media } = useAccount();
  const { uri } = useMediaUri(upload.key);
  return (
    <ProblemCard
      title={t('sync.image')}
      cause={t(`sync.causes.${upload.refusal}`)}
      retry={{ label: t('common.retry'), run: () => media.retryUpload(upload.key) }}
      discard={{
        question: {
          title: t('sync.discard.uploadTitle'),
          message: t('sync.discard.uploadMessage'),
        },
        run: () => media.discardUpload(upload.key),
      }}
    >
      <Image
        source={uri}
        accessibilityLabel={t('sync.image')}
        contentFit="contain"
        style={styles.image}
      />
    </ProblemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: {
    height: PREVIEW_HEIGHT,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
