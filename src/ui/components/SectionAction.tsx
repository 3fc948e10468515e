import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A text button for the `trailing` slot of a section header. */
export function SectionAction({
  label,
  ...props
}: Omit<TouchableProps, 'children'> & { label: string }) {
  return (
    <Touchable style={styles.action} {...props}>
      <Text variant="label" align="right">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the header's padding.
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
});
