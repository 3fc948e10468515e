import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Axis } from '@/core/canvas/viewArea';

import type { ZoomTransform } from './zoomTransform';

function listTranslations({ x, y }: ZoomTransform, axis: Axis | undefined) {
  'worklet';
  return [{ translateX: axis === 'row' ? 0 : x }, { translateY: axis === 'col' ? 0 : y }];
}

function listScales(scale: number, axis: Axis | undefined) {
  'worklet';
  return [{ scaleX: axis === 'row' ? 1 : scale }, { scaleY: axis === 'col' ? 1 : scale }];
}

interface CameraLayerProps {
  transform: DerivedValue<ZoomTransform>;
  /** The transform for which `children` are laid out. */
  drawnTransform: ZoomTransform;
  /** Follows the camera along this axis only. */
  axis?: Axis;
}

/**
 * Moves `children` with the camera without drawing them again. The inverse of `drawnTransform` is
 * a plain style, so it changes in the same frame as `children` and a redraw never jumps.
 */
export function CameraLayer({
  transform,
  drawnTransform,
  axis,
  children,
}: PropsWithChildren<CameraLayerProps>) {
  const { x, y, scale } = drawnTransform;
  const inverse = { x: -x / scale, y: -y / scale, scale: 1 / scale };
  const inverseStyle = {
    transform: [...listTranslations(inverse, axis), ...listScales(inverse.scale, axis)],
  };
  const translationStyle = useAnimatedStyle(() => ({
    transform: listTranslations(transform.get(), axis),
  }));
  // Derived, so that a pan does not update `scaleStyle`.
  const cameraScale = useDerivedValue(() => transform.get().scale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: listScales(cameraScale.get(), axis) }));
  return (
    <Animated.View style={[styles.layer, styles.composited, translationStyle]}>
      <Animated.View style={[styles.layer, scaleStyle]}>
        <View style={[styles.layer, inverseStyle]}>{children}</View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top' },
  // `willChange` makes a browser move a bitmap during a pan, as native views do. The scale is on
  // another view, because that bitmap keeps its resolution.
  composited: { pointerEvents: 'none', willChange: 'transform' },
});
