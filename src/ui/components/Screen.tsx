import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, GRID_MAX_WIDTH, GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { ConnectionBanner } from './ConnectionBanner';
import { useIsContentMounted } from './DeferredContent';
import { StorageErrorBanner } from './StorageErrorBanner';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './Text';
import { ToastView } from './ToastView';

const MAX_WIDTHS = { form: FORM_MAX_WIDTH, grid: GRID_MAX_WIDTH, full: undefined };

const ScreenLayoutContext = createContext({ footerHeight: 0, bottomPadding: 0 });

/** What a screen's scrolling content must keep clear of. */
export function useScreenLayout() {
  return use(ScreenLayoutContext);
}

interface ScreenProps {
  /** A `Header` or a `TabHeader`. */
  header?: ReactNode;
  /** The main actions, pinned to the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** How wide the content grows on a tablet. */
  width?: keyof typeof MAX_WIDTHS;
  /** The tab bar lies below a tab's screen and pads the bottom inset. */
  isTab?: boolean;
  /** Raises the toast above controls that float at the bottom of the body. */
  toastOffset?: number;
}

/** The frame of every route. Its child is usually a `ScrollBody` or a `ListBody`. */
export function Screen({
  header,
  footer,
  width = 'form',
  isTab = false,
  toastOffset = 0,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isContentMounted = useIsContentMounted();
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomPadding = footer ? 0 : bottomInset;
  const toastBottom = footerHeight + bottomPadding + toastOffset + spacing.md;
  const keyboardOffset = { opened: insets.bottom };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={[styles.column, styles.body, { maxWidth: MAX_WIDTHS[width] }]}>
        {header}
        {isContentMounted && (
          <ScreenLayoutContext value={{ footerHeight, bottomPadding }}>
            <StorageErrorBanner />
            {isTab && <ConnectionBanner />}
            {children}
          </ScreenLayoutContext>
        )}
      </View>
      {isContentMounted && (
        <>
          <KeyboardStickyView
            enabled={!isTab}
            offset={keyboardOffset}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer && (
              <View style={[!isTab && styles.footerBar, { paddingBottom: bottomInset }]}>
                <View style={[styles.column, styles.footer]}>
                  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{footer}</MaxFontScaleContext>
                </View>
              </View>
            )}
          </KeyboardStickyView>
          <KeyboardStickyView
            offset={keyboardOffset}
            style={[styles.toastArea, { bottom: toastBottom }]}
          >
            <ToastView />
          </KeyboardStickyView>
        </>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  body: { flex: 1 },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footer: {
    maxWidth: FORM_MAX_WIDTH,
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
  toastArea: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
}));
