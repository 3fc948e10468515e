import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isZoomedIn, TOUCH_SLOP, useZoomGesture, type Zoom } from './useZoomGesture';
import { Viewport } from './Viewport';
import type { Size, ZoomLimits } from './zoomTransform';

const MAX_SCALE = 8;
const MIN_SWIPE_DISTANCE = 64;

interface ZoomableViewProps extends PropsWithChildren {
  aspectRatio: number;
  /** Called for a horizontal swipe while the content is fitted. `step` is 1 towards the left. */
  onSwipe: (step: 1 | -1) => void;
}

function useSwipeGesture(
  { scale, isMultiTouch }: Zoom,
  limits: ZoomLimits,
  onSwipe: ZoomableViewProps['onSwipe'],
) {
  const swipeOffset = useSharedValue(0);
  const swipe = usePanGesture({
    minDistance: TOUCH_SLOP,
    onUpdate: (event) => {
      const isZooming = isMultiTouch.get() || isZoomedIn(limits, scale.get());
      swipeOffset.set(isZooming ? 0 : event.translationX);
    },
    onDeactivate: (event) => {
      const offset = swipeOffset.get();
      swipeOffset.set(withTiming(0));
      if (event.canceled || Math.abs(offset) < MIN_SWIPE_DISTANCE) return;
      scheduleOnRN(onSwipe, offset < 0 ? 1 : -1);
    },
  });
  return { swipe, swipeOffset };
}

function createLimits(viewport: Size, aspectRatio: number): ZoomLimits {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  const content = { width, height: width / aspectRatio };
  return { viewport, content, maxScale: MAX_SCALE, padding: 0, canCentreEdges: false };
}

function ZoomableContent({
  viewport,
  aspectRatio,
  onSwipe,
  children,
}: ZoomableViewProps & { viewport: Size }) {
  const limits = useMemo(() => createLimits(viewport, aspectRatio), [viewport, aspectRatio]);
  const zoom = useZoomGesture({ limits });
  const { swipe, swipeOffset } = useSwipeGesture(zoom, limits, onSwipe);
  const gesture = useSimultaneousGestures(zoom.gesture, swipe);
  const { transform } = zoom;
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x + swipeOffset.get() }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, limits.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent and shows `children` fitted and centred, with pinch, pan and double tap. */
export function ZoomableView(props: ZoomableViewProps) {
  return <Viewport>{(viewport) => <ZoomableContent viewport={viewport} {...props} />}</Viewport>;
}

const styles = StyleSheet.create({
  content: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
