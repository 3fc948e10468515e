import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import type { Corners, Point } from '@/core/homography';
import { computeCellPitch } from '@/recognition/sampling/cellFrames';
import type { Grid } from '@/recognition/types';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import type { Zoom } from '../zoom/useZoomGesture';

/** What a screen reader offers in place of dragging. Each moves the corner by one cell. */
const MOVE_ACTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'right', x: 1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
] as const;

interface CornerHandleProps {
  name: keyof Corners;
  grid: Grid;
  transform: Zoom['transform'];
  /** Points are in image pixels. */
  onDrag: (point: Point) => void;
  onDrop: (point: Point) => void;
}

export function CornerHandle({ name, grid, transform, onDrag, onDrop }: CornerHandleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y } = grid.corners[name];
  const startPoint = useSharedValue({ x, y });

  const getDraggedPoint = (event: { translationX: number; translationY: number }): Point => ({
    x: startPoint.get().x + event.translationX / transform.get().scale,
    y: startPoint.get().y + event.translationY / transform.get().scale,
  });

  const pan = usePanGesture({
    minDistance: 1,
    runOnJS: true,
    onBegin: () => startPoint.set({ x, y }),
    onUpdate: (event) => onDrag(getDraggedPoint(event)),
    onDeactivate: (event) => onDrop(getDraggedPoint(event)),
  });

  const positionStyle = useAnimatedStyle(() => {
    const current = transform.get();
    const translateX = current.x + x * current.scale;
    const translateY = current.y + y * current.scale;
    return { transform: [{ translateX }, { translateY }] };
  });

  function runMoveAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = MOVE_ACTIONS.find((item) => item.name === nativeEvent.actionName);
    const pitch = computeCellPitch(grid);
    if (action) onDrop({ x: x + action.x * pitch, y: y + action.y * pitch });
  }

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t(`recognition.grid.corners.${name}`)}
          accessibilityActions={MOVE_ACTIONS.map((action) => ({
            name: action.name,
            label: t(`recognition.grid.move.${action.name}`),
          }))}
          onAccessibilityAction={runMoveAction}
          style={styles.target}
        >
          <View style={styles.ring} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: -MIN_TOUCH_SIZE / 2, top: -MIN_TOUCH_SIZE / 2 },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 11 },
  ring: {
    flex: 1,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.textOnAccent}`,
  },
}));
