import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

export const FLOATING_SHADOW = '0 2px 10px #00000040';

interface CanvasButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  text?: string;
  onPress: () => void;
}

/** A button that floats over the canvas. */
export function CanvasButton({ icon, label, text, onPress }: CanvasButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={text ? `${label}, ${text}` : label}
      style={styles.button}
      onPress={onPress}
    >
      <Icon icon={icon} />
      {text !== undefined && (
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
