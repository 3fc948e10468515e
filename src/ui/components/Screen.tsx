import {
  createContext,
  use,
  useDeferredValue,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FORM_MAX_WIDTH, GRID_MAX_WIDTH, GUTTER, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { ConnectionBanner } from './ConnectionBanner';
import { StorageErrorBanner } from './StorageErrorBanner';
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
  // The body follows in a second render, so that a tap opens the screen without waiting for it.
  const isBodyMounted = useDeferredValue(true, false);
  const bottomInset = isTab ? 0 : insets.bottom;
  const bottomPadding = footer ? 0 : bottomInset;
  const layout = useMemo(() => ({ footerHeight, bottomPadding }), [footerHeight, bottomPadding]);
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const keyboardOffset = { opened: insets.bottom };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={[column, styles.body]}>
        {header}
        <StorageErrorBanner />
        {isTab && <ConnectionBanner />}
        <ScreenLayoutContext value={layout}>{isBodyMounted && children}</ScreenLayoutContext>
      </View>
      <KeyboardStickyView
        enabled={!isTab}
        offset={keyboardOffset}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer && (
          <View style={[!isTab && styles.footerBar, { paddingBottom: bottomInset }]}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardStickyView>
      <KeyboardStickyView
        offset={keyboardOffset}
        style={[
          styles.toastArea,
          { bottom: footerHeight + bottomPadding + toastOffset + spacing.md },
        ]}
      >
        <ToastView />
      </KeyboardStickyView>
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
