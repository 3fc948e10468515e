import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/hooks/useMediaUri';
import { darkColors, spacing } from '@/theme/tokens';

import { Text } from '../components/Text';
import { ZoomableView } from '../zoom/ZoomableView';

interface PhotoViewerProps {
  photoKey: string;
  /** Read by screen readers. */
  label: string;
  onSwipe: (step: 1 | -1) => void;
}

/** One zoomable photo. The backdrop is dark in both colour schemes. */
export function PhotoViewer({ photoKey, label, onSwipe }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { uri, isUnavailable } = useMediaUri(photoKey);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasDecodeError, setHasDecodeError] = useState(false);

  function renderContent() {
    if (isUnavailable || hasDecodeError) {
      return (
        <Text align="center" style={styles.message}>
          {t(hasDecodeError ? 'projects.photos.unreadable' : 'projects.photos.unavailable')}
        </Text>
      );
    }
    if (uri === null) {
      return <ActivityIndicator aria-label={t('common.loading')} color={darkColors.text} />;
    }
    return (
      <ZoomableView aspectRatio={aspectRatio ?? 1} onSwipe={onSwipe}>
        <Image
          source={uri}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          style={[StyleSheet.absoluteFill, aspectRatio === null && styles.hidden]}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasDecodeError(true)}
        />
      </ZoomableView>
    );
  }

  return <View style={styles.backdrop}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', backgroundColor: darkColors.background },
  message: { padding: spacing.xxl, color: darkColors.text },
  hidden: { opacity: 0 },
});
