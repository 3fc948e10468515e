import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/tokens';

const LARGE_TEXT_FONT_SCALE = 1.4;
const SHORT_WINDOW_MAX_HEIGHT = 520;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    /** A phone in landscape: controls go beside a picture instead of below it. */
    isShort: height <= SHORT_WINDOW_MAX_HEIGHT && width > height,
    /** Parts that stand side by side should stack. */
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
