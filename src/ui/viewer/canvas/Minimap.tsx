import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CellStyle } from '@/core/canvas/cellStyles';
import type { CellGrid } from '@/core/pattern';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { alignPoints, getCentre } from '../../zoom/zoomTransform';
import { FLOATING_SHADOW } from './CanvasButton';
import { MINIMAP_RESOLUTION } from './layerGeometry';
import { Overview } from './Overview';
import type { Camera } from './useCamera';

const SIZE = 76;
const PADDING = 4;

interface MinimapProps {
  grid: CellGrid;
  cellStyles: readonly CellStyle[];
  camera: Camera;
}

/** Shows where the viewport lies. A tap moves it there. */
export function Minimap({ grid, cellStyles, camera }: MinimapProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { limits, transform, animateTransform } = camera;
  const settledScale = camera.settledTransform.scale;
  const mapScale = (SIZE - 2 * PADDING) / Math.max(grid.cols, grid.rows);

  const tap = useTapGesture({
    onActivate: (event) => {
      const point = {
        x: (event.x - SIZE / 2) / mapScale + limits.content.width / 2,
        y: (event.y - SIZE / 2) / mapScale + limits.content.height / 2,
      };
      animateTransform(
        alignPoints(limits, point, getCentre(limits.viewport), transform.get().scale),
      );
    },
  });

  const frameSize = {
    width: (limits.viewport.width / settledScale) * mapScale,
    height: (limits.viewport.height / settledScale) * mapScale,
  };
  const frameStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return {
      transform: [
        { translateX: (-x / scale) * mapScale },
        { translateY: (-y / scale) * mapScale },
        { scale: settledScale / scale },
      ],
    };
  });

  return (
    <View style={styles.corner}>
      <GestureDetector gesture={tap}>
        <View accessible role="img" aria-label={t('viewer.minimap')} style={styles.minimap}>
          <View>
            <Overview
              grid={grid}
              cellStyles={cellStyles}
              resolution={MINIMAP_RESOLUTION}
              scale={mapScale}
            />
            <Animated.View style={[styles.frame, frameSize, frameStyle]} />
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  corner: { position: 'absolute', left: spacing.md, bottom: spacing.md },
  minimap: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
    boxShadow: `0 0 0 1px ${colors.border}, ${FLOATING_SHADOW}`,
  },
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: 'left top',
    willChange: 'transform',
    borderWidth: 1.5,
    borderColor: colors.text,
    boxShadow: `0 0 0 1px ${colors.surface}`,
  },
}));
