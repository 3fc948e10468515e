import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic } from '@/services/device/haptics';
import { darkColors, GUTTER, radius, spacing } from '@/theme/tokens';

import { Banner } from '../components/Banner';
import { IconButton } from '../components/IconButton';
import { Overlay } from '../components/Overlay';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

/** At full quality, the JPEG of a high-resolution sensor can exceed `MAX_IMAGE_BYTES`. */
const CAPTURE_QUALITY = 0.9;

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'captureFailed' | 'startFailed';

interface CameraOverlayProps {
  onCapture: (uri: string) => void;
  onClose: () => void;
}

/** Takes one photo, then closes. The caller has obtained the camera permission. */
export function CameraOverlay({ onCapture, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto() {
    setStatus('capturing');
    playHaptic('selection');
    try {
      const photo = await cameraRef.current?.takePictureAsync({ quality: CAPTURE_QUALITY });
      // The ref is null if the user closed the camera during the capture.
      if (!photo || !cameraRef.current) return;
      onClose();
      onCapture(photo.uri);
    } catch {
      setStatus('captureFailed');
    }
  }

  return (
    <Overlay label={t('images.sources.camera')} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.background}>
        <CameraView
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          onCameraReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
          onMountError={() => setStatus('startFailed')}
        />
        <VStack gap="lg" style={[styles.controls, insets]}>
          <HStack justify="space-between">
            <IconButton variant="secondary" icon={X} label={t('common.close')} onPress={onClose} />
            <IconButton
              variant="secondary"
              icon={isTorchOn ? Zap : ZapOff}
              isFilled={isTorchOn}
              label={t(isTorchOn ? 'images.camera.torchOff' : 'images.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </HStack>
          <View style={styles.reticle} />
          {status === 'captureFailed' || status === 'startFailed' ? (
            <Banner tone="error" message={t(`images.camera.${status}`)} />
          ) : (
            <Text variant="label" role="heading" align="center" style={styles.hint}>
              {t('images.camera.hint')}
            </Text>
          )}
          <Touchable
            aria-label={t('images.camera.shutter')}
            disabled={status !== 'ready' && status !== 'captureFailed'}
            style={styles.shutter}
            onPress={takePhoto}
          >
            <View style={styles.shutterDisc}>
              {status === 'capturing' && (
                <ActivityIndicator aria-hidden color={darkColors.background} />
              )}
            </View>
          </Touchable>
        </VStack>
      </View>
    </Overlay>
  );
}

// The controls lie over the live picture, so they are light on dark in both colour schemes.
const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: darkColors.background },
  controls: { position: 'absolute', padding: GUTTER },
  reticle: {
    flex: 1,
    borderWidth: 2,
    borderRadius: radius.sheet,
    borderColor: darkColors.text,
    opacity: 0.6,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    color: darkColors.text,
    backgroundColor: darkColors.scrim,
  },
  shutter: {
    alignSelf: 'center',
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: darkColors.text,
  },
  shutterDisc: {
    width: 62,
    height: 62,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: darkColors.text,
  },
});
