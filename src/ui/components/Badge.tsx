import { StyleSheet, View } from 'react-native';

import { radius } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { Text } from './Text';
import { TONE_COLORS, type Tone } from './tones';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { text, surface } = TONE_COLORS[tone];
  const backgroundColor = useThemeColors()[surface];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="captionStrong" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radius.card },
});
