import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, Rect } from 'react-native-svg';

import {
  buildNumberPath,
  getNumberLength,
  listNumberedIndices,
  NUMBER_UNITS,
} from '@/core/canvas/guidePaths';
import { getRulerNumber, type Axis, type ViewArea } from '@/core/canvas/viewArea';
import { useThemeColors } from '@/theme/useTheme';

import type { Size, ZoomTransform } from '../../zoom/zoomTransform';
import { CameraLayer } from '../../zoom/CameraLayer';
import { getCellWindow } from './layerGeometry';

/** The height of the column ruler and the width of the row ruler. */
export const RULER_THICKNESS = { col: 22, row: 26 };
const MARGIN = 400;
/** A pinch stretches the numbers until they are redrawn, so they fade between these ratios. */
const STRETCH_RATIOS = [0.5, 0.8, 1.25, 2];

interface RulerProps {
  axis: Axis;
  area: ViewArea;
  /** The current cell's column or row in view coordinates. */
  currentIndex: number | undefined;
  viewport: Size;
  transform: DerivedValue<ZoomTransform>;
  drawnTransform: ZoomTransform;
}

/** Column or row numbers, along the pattern's edge, or the canvas's once that has scrolled out. */
export const Ruler = memo(function Ruler(props: RulerProps) {
  const { axis, area, currentIndex, viewport, transform, drawnTransform } = props;
  const { scale } = drawnTransform;
  const colors = useThemeColors();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale: currentScale } = transform.get();
    return {
      opacity: interpolate(currentScale / scale, STRETCH_RATIOS, [0, 1, 1, 0], 'clamp'),
      transform: [axis === 'col' ? { translateY: Math.max(0, y) } : { translateX: Math.max(0, x) }],
    };
  });

  const thickness = RULER_THICKNESS[axis];
  const createPoint = (along: number, across: number) =>
    axis === 'col' ? { x: along, y: across } : { x: across, y: along };
  const getPosition = (viewIndex: number) =>
    (viewIndex + 0.5) * scale + drawnTransform[axis === 'col' ? 'x' : 'y'] + MARGIN;
  const buildPath = (viewIndex: number) =>
    buildNumberPath(
      getRulerNumber(area, axis, viewIndex),
      createPoint(getPosition(viewIndex), thickness / 2),
    );

  const numberLength = getNumberLength(area, axis);
  const numbersPath = listNumberedIndices(
    area,
    axis,
    getCellWindow(area, drawnTransform, viewport, MARGIN),
    scale,
  )
    .filter((viewIndex) => Math.abs(viewIndex - (currentIndex ?? Infinity)) * scale >= numberLength)
    .map(buildPath)
    .join('');
  const origin = createPoint(-MARGIN, 0);
  const size = createPoint(viewport[axis === 'col' ? 'width' : 'height'] + 2 * MARGIN, thickness);
  const markerLength = Math.max(scale, numberLength);
  const markerSize = createPoint(markerLength, thickness);

  return (
    <Animated.View aria-hidden style={[styles.ruler, styles[axis], animatedStyle]}>
      <CameraLayer transform={transform} drawnTransform={drawnTransform} axis={axis}>
        <View style={{ position: 'absolute', left: origin.x, top: origin.y }}>
          <Svg width={size.x} height={size.y}>
            {currentIndex !== undefined && (
              <Rect
                {...createPoint(getPosition(currentIndex) - markerLength / 2, 0)}
                width={markerSize.x}
                height={markerSize.y}
                fill={colors.accent}
              />
            )}
            <G transform={`scale(${1 / NUMBER_UNITS})`}>
              <Path d={numbersPath} fill={colors.textSecondary} />
              {currentIndex !== undefined && (
                <Path d={buildPath(currentIndex)} fill={colors.textOnAccent} />
              )}
            </G>
          </Svg>
        </View>
      </CameraLayer>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  ruler: { position: 'absolute', overflow: 'hidden' },
  col: { left: RULER_THICKNESS.row, right: 0, top: 0, height: RULER_THICKNESS.col },
  row: { top: RULER_THICKNESS.col, bottom: 0, left: 0, width: RULER_THICKNESS.row },
});
