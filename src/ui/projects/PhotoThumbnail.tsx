import { Image } from 'expo-image';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncProblems } from '@/hooks/account/useSyncStatus';
import { useMediaUri } from '@/hooks/useMediaUri';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';

export const PHOTO_THUMBNAIL_SIZE = 104;

interface PhotoThumbnailProps {
  photoKey: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
}

export function PhotoThumbnail({ photoKey, label, onPress }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, isUnavailable } = useMediaUri(photoKey);
  const isRefused = useSyncProblems().some((item) => 'key' in item && item.key === photoKey);
  return (
    <Touchable
      aria-label={isRefused ? `${label}, ${t('sync.notSynced')}` : label}
      style={styles.thumbnail}
      onPress={onPress}
    >
      {uri !== null && (
        <Image source={uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      )}
      {isUnavailable && <Icon icon={CloudOff} color="textSecondary" />}
      {isRefused && (
        <View style={styles.warning}>
          <Icon icon={CloudAlert} size={18} color="warning" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thumbnail: {
    width: PHOTO_THUMBNAIL_SIZE,
    height: PHOTO_THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  warning: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.warningSurface,
  },
}));
