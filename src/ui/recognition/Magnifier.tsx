import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/core/homography';
import type { Chart } from '@/services/images/loadChart';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import type { Zoom } from '../zoom/useZoomGesture';
import { ChartImage } from './ChartCanvas';

const SIZE = 104;
const VISIBLE_CELL_COUNT = 4;

interface MagnifierProps {
  chart: Chart;
  /** In image pixels, like `cellPitch`. */
  point: Point;
  cellPitch: number;
  transform: Zoom['transform'];
  viewportWidth: number;
}

/** Shows the image around `point`, which the finger covers, on the other side of the viewport. */
export function Magnifier({
  chart,
  point: { x, y },
  cellPitch,
  transform,
  viewportWidth,
}: MagnifierProps) {
  const styles = useStyles();
  const { width, height } = chart.pixels;
  const scale = SIZE / (VISIBLE_CELL_COUNT * cellPitch);
  const imageTransform = [
    { translateX: SIZE / 2 - x * scale },
    { translateY: SIZE / 2 - y * scale },
    { scale },
  ];
  const positionStyle = useAnimatedStyle(() => {
    const isPointOnLeft = transform.get().x + x * transform.get().scale < viewportWidth / 2;
    return {
      transform: [{ translateX: isPointOnLeft ? viewportWidth - SIZE - spacing.sm : spacing.sm }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.frame, positionStyle]}>
      <View style={[styles.image, { width, height, transform: imageTransform }]}>
        <ChartImage chart={chart} />
      </View>
      <View style={[styles.crosshair, styles.horizontal]} />
      <View style={[styles.crosshair, styles.vertical]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    top: spacing.sm,
    width: SIZE,
    height: SIZE,
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    boxShadow: `0 0 0 2px ${colors.text}`,
  },
  image: { position: 'absolute', transformOrigin: 'left top' },
  crosshair: {
    position: 'absolute',
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 0.5px ${colors.textOnAccent}`,
  },
  horizontal: { left: 0, right: 0, top: SIZE / 2 - 1, height: 2 },
  vertical: { top: 0, bottom: 0, left: SIZE / 2 - 1, width: 2 },
}));
