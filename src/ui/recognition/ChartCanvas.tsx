import { Image } from 'expo-image';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { createRectangleCorners, type Corners, type Point } from '@/core/homography';
import type { Chart } from '@/services/images/loadChart';
import { lightColors, MIN_TOUCH_SIZE } from '@/theme/tokens';

import { CameraLayer } from '../zoom/CameraLayer';
import { useSettleReaction } from '../zoom/useSettleReaction';
import { TOUCH_SLOP, useZoomGesture, type Zoom } from '../zoom/useZoomGesture';
import { Viewport } from '../zoom/Viewport';
import { getContentPoint, getFitTransform, type Size } from '../zoom/zoomTransform';

/** At the greatest zoom, the image's longer side measures this many points. */
const MAX_IMAGE_LENGTH = 9000;
/** In points. A double tap zooms in until a cell is at least this large. */
const READABLE_CELL_SIZE = 28;
const IDENTITY_TRANSFORM = { x: 0, y: 0, scale: 1 };

interface CanvasView {
  /** Points an image pixel, once the latest gesture has settled. */
  scale: number;
  /** In image pixels. */
  visibleArea: Corners;
}

interface ChartCanvasProps {
  chart: Chart;
  /** In image pixels. */
  cellPitch: number;
  /** SVG shapes in image pixels. */
  renderShapes: (view: CanvasView) => ReactNode;
  /** Views in the viewport's coordinates. Their touches do not reach the zoom gesture. */
  renderControls?: (transform: Zoom['transform'], viewport: Size) => ReactNode;
  /** `point` is in image pixels. */
  onTap?: (point: Point) => void;
}

function ZoomedChart({
  chart,
  cellPitch,
  renderShapes,
  renderControls,
  onTap,
  viewport,
}: ChartCanvasProps & { viewport: Size }) {
  const { width, height } = chart.pixels;
  const limits = useMemo(
    () => ({
      viewport,
      content: { width, height },
      maxScale: MAX_IMAGE_LENGTH / Math.max(width, height),
      // Leaves room for a corner handle at the image's edge.
      padding: MIN_TOUCH_SIZE / 2,
      canCentreEdges: false,
    }),
    [viewport, width, height],
  );
  const {
    gesture: zoomGesture,
    transform,
    isActive,
    isMultiTouch,
    hasPanned,
  } = useZoomGesture({ limits, minDoubleTapScale: READABLE_CELL_SIZE / cellPitch });
  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP,
    runOnJS: true,
    onActivate: (event) => {
      if (isMultiTouch.get() || hasPanned.get()) return;
      onTap?.(getContentPoint(transform.get(), event));
    },
  });
  const gesture = useSimultaneousGestures(zoomGesture, tap);

  // The Svg is only as large as the viewport. It follows a gesture as a bitmap, then redraws.
  const [settled, setSettled] = useState(() => getFitTransform(limits));
  useSettleReaction(transform, isActive, setSettled);
  const start = getContentPoint(settled, { x: 0, y: 0 });
  const end = getContentPoint(settled, { x: viewport.width, y: viewport.height });
  const visibleArea = createRectangleCorners(start.x, start.y, end.x, end.y);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <CameraLayer transform={transform} drawnTransform={IDENTITY_TRANSFORM}>
            <View testID="chart-image" style={limits.content}>
              <ChartImage chart={chart} />
            </View>
          </CameraLayer>
          <CameraLayer transform={transform} drawnTransform={settled}>
            <Svg
              {...viewport}
              viewBox={`${start.x} ${start.y} ${end.x - start.x} ${end.y - start.y}`}
            >
              {renderShapes({ scale: settled.scale, visibleArea })}
            </Svg>
          </CameraLayer>
        </View>
      </GestureDetector>
      {renderControls?.(transform, viewport)}
    </>
  );
}

/** Fills its parent. Every instance shares one full-size bitmap through the memory cache. */
export function ChartImage({ chart }: { chart: Chart }) {
  return (
    <Image
      accessibilityLabel=""
      source={chart.imageUri}
      contentFit="fill"
      cachePolicy="memory"
      allowDownscaling={false}
      style={styles.image}
    />
  );
}

/** The zoomable image of a chart, with shapes drawn over it. */
export function ChartCanvas(props: ChartCanvasProps) {
  return <Viewport>{(viewport) => <ZoomedChart {...props} viewport={viewport} />}</Viewport>;
}

const styles = StyleSheet.create({
  // A transparent chart prints its rulers and legend in black, in the dark scheme too.
  image: { flex: 1, backgroundColor: lightColors.border },
});
