import { View } from 'react-native';

import { playHaptic } from '@/services/device/haptics';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          style={[styles.segment, option.value === value && styles.selected]}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        >
          <Text variant="label" align="center">
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
