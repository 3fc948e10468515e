import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useCountdown } from '@/hooks/useCountdown';
import { playHaptic } from '@/services/device/haptics';
import { useThemeColors } from '@/theme/useTheme';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const SIZE = 100;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

interface CountdownRingProps {
  durationSeconds: number;
  startedAtMs: number | null;
  /** Starts the countdown again. */
  onPress: () => void;
}

export function CountdownRing({ durationSeconds, startedAtMs, onPress }: CountdownRingProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const remainingSeconds = useCountdown(durationSeconds, startedAtMs, () => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(t('iron.timeUp'));
  });
  const hasEnded = remainingSeconds === 0;
  return (
    <Touchable
      accessibilityHint={t(startedAtMs === null ? 'iron.startCountdown' : 'iron.restartCountdown')}
      style={styles.ring}
      onPress={onPress}
    >
      <Svg width={SIZE} height={SIZE} fill="none" style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={hasEnded ? colors.success : colors.border} />
        {!hasEnded && (
          <Circle
            {...RING}
            stroke={colors.text}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * remainingSeconds) / durationSeconds, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      {startedAtMs === null && <Icon icon={Play} size={18} isFilled />}
      {hasEnded && <Icon icon={Check} size={28} color="success" />}
      <Text
        variant={hasEnded ? 'captionStrong' : 'subtitle'}
        color={hasEnded ? 'success' : 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {hasEnded ? t('iron.timeUp') : t('iron.seconds', { seconds: Math.ceil(remainingSeconds) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
