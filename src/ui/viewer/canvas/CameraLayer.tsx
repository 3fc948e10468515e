import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Axis } from '@/core/canvas/viewArea';

import type { ZoomTransform } from '../../zoom/zoomTransform';

function createTransformStyle({ x, y, scale }: ZoomTransform, axis: Axis | undefined) {
  'worklet';
  const horizontal = axis === 'row' ? [] : [{ translateX: x }, { scaleX: scale }];
  const vertical = axis === 'col' ? [] : [{ translateY: y }, { scaleY: scale }];
  return { transform: [...horizontal, ...vertical] };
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
  const animatedStyle = useAnimatedStyle(() => createTransformStyle(transform.get(), axis));
  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <View style={[styles.layer, createTransformStyle(inverse, axis)]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
