import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { useThemeColors } from '@/theme/useTheme';

import { MAX_FONT_SCALE, MaxFontScaleContext } from './Text';

interface OverlayProps {
  /** Read by screen readers. */
  label: string;
  onClose: () => void;
}

/** iOS drops a picker, share sheet or modal screen that is presented while a `Modal` is closing. */
function IosOverlay({ children }: PropsWithChildren) {
  // The covered field would keep its keyboard, which lies above the overlay.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}

/** Draws `children` over the whole window, on a scrim that closes it when tapped. */
export function Overlay({ label, onClose, children }: PropsWithChildren<OverlayProps>) {
  const backgroundColor = useThemeColors().scrim;
  const content = (
    <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      <Animated.View
        entering={FadeIn.duration(150)}
        style={[StyleSheet.absoluteFill, { backgroundColor }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
      </Animated.View>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );

  if (Platform.OS === 'ios') return <IosOverlay>{content}</IosOverlay>;
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
