import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Icon, type IconComponent } from './Icon';

const ICON_SIZE = 28;

/** A large icon on a muted square. */
export function IconTile({ icon }: { icon: IconComponent }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} size={ICON_SIZE} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: ICON_SIZE + 2 * spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
