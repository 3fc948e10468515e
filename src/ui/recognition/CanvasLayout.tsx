import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { FORM_MAX_WIDTH, GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

const SIDE_PANEL_WIDTH = 372;

/** `children` are the controls: below `canvas` in portrait, beside it in landscape. */
export function CanvasLayout({ canvas, children }: PropsWithChildren<{ canvas: ReactNode }>) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.frame, isLandscape && styles.landscape]}>
      <View style={styles.canvas}>{canvas}</View>
      <ScrollView
        alwaysBounceVertical={false}
        style={isLandscape ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={styles.controls}
        // The steppers' input sheets are descendants, and their buttons must get the first tap.
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1 },
  landscape: { flexDirection: 'row' },
  canvas: { flex: 1, backgroundColor: colors.border },
  bottomPanel: { flexGrow: 0, maxHeight: '55%' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  controls: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
}));
