import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '@/theme/tokens';

const LARGE_TEXT_FONT_SCALE = 1.4;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= WIDE_LAYOUT_MIN_WIDTH,
    /** Parts that stand side by side should stack. */
    hasLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
