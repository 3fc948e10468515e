import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const MAX_BADGE_COUNT = 99;
/** Five or six labels share the screen's width, so they cannot reflow. */
const MAX_LABEL_SCALE = 1.2;

interface TabButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  badgeCount?: number;
}

/** An icon over a label, in the tab bar or a toolbar. Its parent has the role `tablist`. */
export function TabButton({ label, icon, isSelected, badgeCount = 0, ...props }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'textSecondary';
  return (
    <Touchable role="tab" aria-selected={isSelected} style={styles.tab} {...props}>
      <View style={[styles.icon, isSelected && styles.selected]}>
        <Icon icon={icon} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="captionStrong"
              color="textOnAccent"
              align="center"
              allowFontScaling={false}
            >
              {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  icon: {
    width: 54,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.background },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: 32,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 12 },
}));
