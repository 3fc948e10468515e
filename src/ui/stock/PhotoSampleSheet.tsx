import { clamp } from 'es-toolkit';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { samplePhotoColour } from '@/core/samplePhotoColour';
import type { RgbaImage } from '@/recognition/types';
import { FORM_MAX_WIDTH, GUTTER, radius } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';

const MARKER_SIZE = 28;
const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

export interface SampledPhoto {
  uri: string;
  pixels: RgbaImage;
}

interface PhotoSampleSheetProps {
  photo: SampledPhoto;
  onSample: (hex: string) => void;
  onClose: () => void;
}

export function PhotoSampleSheet({
  photo: { uri, pixels },
  onSample,
  onClose,
}: PhotoSampleSheetProps) {
  const { t } = useTranslation();
  const windowSize = useWindowDimensions();
  const [point, setPoint] = useState({ x: 0.5, y: 0.5 });
  const photoOrigin = useRef({ x: 0, y: 0 });
  const hex = samplePhotoColour(pixels, point);
  const scale = Math.min(
    (Math.min(windowSize.width, FORM_MAX_WIDTH) - 2 * GUTTER) / pixels.width,
    (windowSize.height * MAX_WINDOW_HEIGHT_FRACTION) / pixels.height,
  );
  const width = pixels.width * scale;
  const height = pixels.height * scale;

  function moveMarker({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { x, y } = photoOrigin.current;
    setPoint({ x: clamp((pageX - x) / width, 0, 1), y: clamp((pageY - y) / height, 0, 1) });
  }

  function startDrag(event: GestureResponderEvent) {
    // On Android, `locationX` is relative to whichever view the finger has moved onto.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    photoOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    moveMarker(event);
  }

  function submitSample() {
    onClose();
    onSample(hex);
  }

  return (
    <BottomSheet
      title={t('stock.form.sample')}
      onClose={onClose}
      footer={<Button label={t('stock.sample.use')} onPress={submitSample} />}
    >
      <HStack gap="md">
        <Bead colour={{ hex }} size={60} />
        <VStack fill>
          <Text variant="heading">{hex}</Text>
          <Text variant="secondary">{t('stock.sample.hint')}</Text>
        </VStack>
      </HStack>
      <View
        role="img"
        aria-label={t('stock.sample.photo')}
        style={[styles.photo, { width, height }]}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={moveMarker}
      >
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.marker, { left: point.x * width, top: point.y * height }]} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  // White within black shows on any photo, in either colour scheme.
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: 'white',
    boxShadow: '0 0 0 1.5px black',
  },
});
