import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { playHaptic } from '@/services/device/haptics';
import { GUTTER, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 36;
const TOUCH_MARGIN = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. Without it, the chip is a button. */
  isSelected?: boolean;
  trailingIcon?: IconComponent;
}

export function Chip({ label, onPress, isSelected, trailingIcon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      hitSlop={{ top: TOUCH_MARGIN, bottom: TOUCH_MARGIN }}
      style={[styles.chip, isSelected && styles.selected]}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls past the screen's gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  rowContent: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingVertical: TOUCH_MARGIN },
}));
