import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LABEL_UNITS } from '@/core/canvas/cellLabels';
import { buildWindowFills, buildWindowOverlay, canShowLabels } from '@/core/canvas/cellPaths';
import type { CellStyle } from '@/core/canvas/cellStyles';
import { buildGridLines, type LineWeight } from '@/core/canvas/guidePaths';
import type { ViewArea, ViewCells } from '@/core/canvas/viewArea';
import { lightColors } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import type { Size, ZoomTransform } from '../../zoom/zoomTransform';
import { CELL_LAYER_MARGIN, getCellWindow, getLayerBox } from './layerGeometry';

// Widths are in points.
const SEAM_OVERLAP = 0.4;
const OUTLINE_WIDTH = 1.6;
/** As a fraction of a cell. */
const MAX_OUTLINE_WIDTH = 0.2;
const LINE_STYLES: [LineWeight, { width: number; opacity: number }][] = [
  ['cell', { width: 0.6, opacity: 0.4 }],
  ['minor', { width: 1, opacity: 0.75 }],
  ['major', { width: 1.6, opacity: 0.95 }],
];
const BOARD_LINE_WIDTH = 2.5;
const PLACED_OVERLAY_OPACITY = 0.66;

interface CellLayerProps extends ViewCells {
  area: ViewArea;
  cellStyles: readonly CellStyle[];
  viewport: Size;
  drawnTransform: ZoomTransform;
}

/** The cells in and near the viewport: one path a colour, and a fixed number for all the rest. */
export const CellLayer = memo(function CellLayer(props: CellLayerProps) {
  const { grid, placedMask, area, cellStyles, viewport, drawnTransform } = props;
  const { scale } = drawnTransform;
  const colors = useThemeColors();
  const cellWindow = getCellWindow(area, drawnTransform, viewport, CELL_LAYER_MARGIN);
  const { col, row, cols, rows } = cellWindow;
  const hasLabels = canShowLabels(cellWindow, scale);
  const lines = buildGridLines(area, cellWindow, scale);
  const { left, top, width, height } = getLayerBox(drawnTransform, cellWindow);
  const fills = useMemo(
    () => buildWindowFills(grid, cellStyles, { col, row, cols, rows }),
    [grid, cellStyles, col, row, cols, rows],
  );
  const paths = useMemo(
    () => buildWindowOverlay({ grid, placedMask }, cellStyles, { col, row, cols, rows }, hasLabels),
    [grid, placedMask, cellStyles, col, row, cols, rows, hasLabels],
  );
  const outlineWidth = Math.min(OUTLINE_WIDTH / scale, MAX_OUTLINE_WIDTH);
  if (width === 0 || height === 0) return null;

  // The Svg keeps its box and only its content moves, so its bitmap lies on whole pixels.
  return (
    <View style={{ position: 'absolute', left: -CELL_LAYER_MARGIN, top: -CELL_LAYER_MARGIN }}>
      <Svg
        width={viewport.width + 2 * CELL_LAYER_MARGIN}
        height={viewport.height + 2 * CELL_LAYER_MARGIN}
      >
        <G
          fill="none"
          transform={`translate(${left + CELL_LAYER_MARGIN} ${top + CELL_LAYER_MARGIN}) scale(${scale})`}
        >
          <Rect width={cols} height={rows} fill={colors.surfaceMuted} />
          <G strokeWidth={1 + SEAM_OVERLAP / scale}>
            {fills.map(([fill, path]) => (
              <Path key={fill} d={path} stroke={fill} />
            ))}
          </G>
          <Path
            d={paths.placed}
            stroke={colors.surfaceMuted}
            strokeWidth={1}
            strokeOpacity={PLACED_OVERLAY_OPACITY}
          />
          {LINE_STYLES.map(([weight, style]) => (
            <Path
              key={weight}
              d={lines[weight]}
              stroke={colors.controlBorder}
              strokeWidth={style.width / scale}
              strokeOpacity={style.opacity}
            />
          ))}
          {hasLabels && (
            <Path d={paths.outlines} stroke={colors.surface} strokeWidth={2.2 * outlineWidth} />
          )}
          <Path
            testID="highlight-outlines"
            d={paths.outlines}
            stroke={colors.text}
            strokeWidth={outlineWidth}
            strokeLinecap="square"
          />
          <Path d={lines.board} stroke={colors.text} strokeWidth={BOARD_LINE_WIDTH / scale} />
          <G strokeLinecap="round" strokeLinejoin="round">
            <Path d={paths.pegs} stroke={colors.border} strokeWidth={0.16} />
            <Path d={paths.ticks} stroke={colors.textSecondary} strokeWidth={0.07} />
          </G>
          <G transform={`scale(${1 / LABEL_UNITS})`}>
            <Path d={paths.labels.dark} fill={lightColors.text} />
            <Path d={paths.labels.light} fill={lightColors.textInverse} />
            <Path d={paths.labels.dimmed} fill={colors.text} fillOpacity={0.42} />
          </G>
        </G>
      </Svg>
    </View>
  );
});
