import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { spacing, type ColorName } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface ListRowProps extends AccessibilityProps {
  /** For `title`, `subtitle` and `trailing`, a string gets the row's text style. */
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button, switch or field at the end. It lies outside the row's own touch target. */
  control?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  control,
  hasChevron = false,
  onPress,
  onLongPress,
  testID,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const rippleColor = useThemeColors().border;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        {typeof title === 'string' ? <Text color={titleColor}>{title}</Text> : title}
        {typeof subtitle === 'string' ? <Text variant="secondary">{subtitle}</Text> : subtitle}
      </View>
      {typeof trailing === 'string' ? (
        <Text variant="secondary" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {hasChevron && <Icon icon={ChevronRight} size={20} color="textSecondary" />}
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          android_ripple={{ color: rippleColor }}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.content} {...accessibilityProps}>
          {content}
        </View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  text: { flex: 1 },
  value: { maxWidth: '50%' },
  control: { paddingRight: spacing.md, paddingVertical: spacing.xs },
}));
