import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'text' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useThemeColors()[color];
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percentage}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.background },
}));
