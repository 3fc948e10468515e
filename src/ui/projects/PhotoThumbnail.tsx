import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';
import { radius } from '@/theme/tokens';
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
  const styles = useStyles();
  const { uri, isUnavailable } = useMediaUri(photoKey);
  return (
    <Touchable aria-label={label} style={styles.thumbnail} onPress={onPress}>
      {uri !== null && (
        <Image source={uri} accessibilityLabel={label} style={StyleSheet.absoluteFill} />
      )}
      {isUnavailable && <Icon icon={CloudOff} color="textSecondary" />}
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
}));
