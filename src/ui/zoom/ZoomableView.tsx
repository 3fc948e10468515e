import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useZoomGesture } from './useZoomGesture';
import { Viewport } from './Viewport';
import { getFitScale, type Size } from './zoomTransform';

const DEFAULT_MAX_SCALE = 8;

/** The box in which the children are laid out: the content's size in points when it is fitted. */
export interface ZoomContent extends Size {
  /** 1 when fitted. A child keeps its size on screen by scaling itself by `1 / scale`. */
  scale: SharedValue<number>;
}

interface ContentProps {
  /** In any unit: only the ratio of `contentWidth` to `contentHeight` is used. */
  contentWidth: number;
  contentHeight: number;
  maxScale?: number;
  /** Free space around the fitted content. */
  padding?: number;
  /**
   * An image needs `allowDownscaling={false}` to stay sharp. A draggable child needs
   * `minDistance: 0`, so that its gesture activates before the pan.
   */
  children: ReactNode | ((content: ZoomContent) => ReactNode);
}

function ZoomableContent({
  viewport,
  contentWidth,
  contentHeight,
  maxScale = DEFAULT_MAX_SCALE,
  padding = 0,
  children,
}: ContentProps & { viewport: Size }) {
  const limits = useMemo(() => {
    const frame = { viewport, padding, canCentreEdges: false };
    const source = { width: contentWidth, height: contentHeight };
    const fitScale = getFitScale({ ...frame, content: source, maxScale: Infinity });
    const content = { width: contentWidth * fitScale, height: contentHeight * fitScale };
    return { ...frame, content, maxScale };
  }, [viewport, contentWidth, contentHeight, maxScale, padding]);
  const { gesture, transform, scale } = useZoomGesture({ limits });
  const animatedStyle = useAnimatedStyle(() => {
    const current = transform.get();
    return {
      transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.content, limits.content, animatedStyle]}>
          {typeof children === 'function' ? children({ ...limits.content, scale }) : children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Fills its parent and shows `children` fitted and centred, with pinch, pan and double tap. */
export function ZoomableView({
  style,
  testID,
  ...contentProps
}: ContentProps & Pick<ViewProps, 'style' | 'testID'>) {
  return (
    <Viewport style={style} testID={testID}>
      {(viewport) => <ZoomableContent viewport={viewport} {...contentProps} />}
    </Viewport>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', transformOrigin: 'left top' },
});
