import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { bindToastToScreen, hideToast, useToastStore } from '@/providers/toasts';
import { playHaptic } from '@/services/device/haptics';
import { FORM_MAX_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The focused screen draws the toast, because an iOS modal screen covers the root view. */
export function ToastView() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useToastStore((state) => state.toast);
  // A layout effect, so that the next screen never paints a toast that is being hidden.
  useLayoutEffect(
    () => (toast && isFocused ? bindToastToScreen(toast) : undefined),
    [toast, isFocused],
  );
  if (!toast || !isFocused) return null;

  const action = toast.onUndo ? { label: t('common.undo'), onPress: toast.onUndo } : toast.action;
  return (
    <Animated.View entering={FadeInDown.duration(150)} role="status" style={styles.toast}>
      <Text variant="secondary" color="textInverse" style={styles.message} onPress={hideToast}>
        {toast.message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            playHaptic('selection');
            action.onPress();
          }}
        >
          <Text variant="bodyStrong" color="textInverse">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px #00000040',
  },
  message: { flex: 1, padding: spacing.lg },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
