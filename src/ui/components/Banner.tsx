import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone = 'neutral', icon, action }: BannerProps) {
  const { text, surface } = TONE_COLORS[tone];
  const backgroundColor = useThemeColors()[surface];
  const isProblem = tone === 'warning' || tone === 'error';
  return (
    <HStack
      gap="sm"
      role={isProblem ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon icon={icon ?? (isProblem ? TriangleAlert : Info)} size={20} color={text} />
      <Text variant="secondary" color={text} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" isCompact {...action} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md, borderRadius: radius.card },
  message: { flex: 1, paddingVertical: spacing.md },
});
