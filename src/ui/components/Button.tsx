import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'textInverse',
  secondary: 'text',
  plain: 'text',
  destructive: 'error',
} as const;

const COMPACT_HEIGHT = 40;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one `primary` button. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  fill = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const spinnerColor = useThemeColors()[color];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      hitSlop={isCompact ? (MIN_TOUCH_SIZE - COMPACT_HEIGHT) / 2 : undefined}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {icon && !isLoading && <Icon icon={icon} size={20} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.md },
  fill: { flex: 1 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
  plain: {},
  destructive: { backgroundColor: colors.errorSurface },
  label: { flexShrink: 1 },
}));
