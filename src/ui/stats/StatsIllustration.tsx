import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { radius } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

import { FilledLine } from './LineChart';

const WIDTH = 300;
const HEIGHT = 130;
const BEADS = [
  { x: 45, y: 82, hex: '#F0424B' },
  { x: 100, y: 96, hex: '#F77C31' },
  { x: 150, y: 52, hex: '#3CB35A' },
  { x: 200, y: 68, hex: '#2BA8E0' },
  { x: 255, y: 28, hex: '#9A6BD6' },
];
const COORDINATES = [[0, 108], ...BEADS.map(({ x, y }) => [x, y]), [WIDTH, 40]];

/** Beads on a rising line, for the empty and locked states. */
export function StatsIllustration() {
  const styles = useStyles();
  const fill = useThemeColors().surfaceMuted;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <FilledLine coordinates={COORDINATES} baselineY={HEIGHT} />
        {BEADS.map(({ x, y, hex }) => (
          <Circle key={hex} cx={x} cy={y} r={7.5} fill={fill} stroke={hex} strokeWidth={7} />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
