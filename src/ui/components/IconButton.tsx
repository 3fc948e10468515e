import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'primary' | 'secondary';
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  isFilled,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon
        icon={icon}
        color={variant === 'primary' ? 'textInverse' : 'text'}
        isFilled={isFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  plain: {},
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.controlBorder },
}));
