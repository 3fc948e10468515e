import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { confirmDiscard } from '@/providers/confirmations';
import { FORM_MAX_WIDTH, GUTTER, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { HStack } from './Stack';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Requires the user's confirmation before `onClose` is called. */
  hasUnsavedInput?: boolean;
  /** Buttons that stay visible below the content. */
  footer?: ReactNode;
  /** Fills the height and leaves scrolling to `children`, for a virtualised list. */
  isFullHeight?: boolean;
}

/** Open while it is mounted. It covers any screen opened from it, so close it before navigating. */
export function BottomSheet({
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  isFullHeight = false,
  children,
}: PropsWithChildren<BottomSheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom };

  async function closeSheet() {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }

  return (
    <Overlay label={title} onClose={closeSheet}>
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.sheet, isFullHeight && styles.fill, safeArea]}
        >
          <HStack style={styles.header}>
            <Text variant="heading" role="heading" style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={closeSheet} />
          </HStack>
          {isFullHeight ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  fill: { flex: 1 },
  header: { paddingLeft: GUTTER, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: spacing.md },
  footer: { paddingTop: spacing.sm },
}));
