import { range } from 'es-toolkit';
import { memo, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Colour } from '@/core/colour';
import type { CellGrid } from '@/core/pattern';
import {
  buildRingPaths,
  buildRunPaths,
  downsampleGrid,
  RING_STROKE_WIDTH,
  RUN_STROKE_WIDTH,
} from '@/core/previewPaths';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useThemeColors } from '@/theme/useTheme';

/** Most cells drawn along one side. More would be smaller than the screen can show. */
const MAX_RESOLUTIONS = { thumbnail: 64, large: 150 };
/** Above this side length, a bead's hole is too small to see. */
const MAX_RING_PATTERN_SIZE = 60;

interface PatternShapesProps {
  grid: CellGrid;
  /** Usually the result of `useColourLookup`. */
  getColour: (colourId: string) => Pick<Colour, 'hex'>;
  /** `large` draws a small pattern as beads on a pegboard. */
  variant?: keyof typeof MAX_RESOLUTIONS;
}

/** The pattern in cell units, for an `Svg` that draws more over it. */
export const PatternShapes = memo(function PatternShapes({
  grid,
  getColour,
  variant = 'thumbnail',
}: PatternShapesProps) {
  const colors = useThemeColors();
  const hasRings = variant === 'large' && Math.max(grid.cols, grid.rows) <= MAX_RING_PATTERN_SIZE;
  const drawnGrid = downsampleGrid(grid, MAX_RESOLUTIONS[variant]);
  const paths = hasRings ? buildRingPaths(drawnGrid) : buildRunPaths(drawnGrid);
  const hasPegs = hasRings || paths.every((path) => path === '');
  const pegPath = range(drawnGrid.rows)
    .map((row) => `M.5 ${row}.5H${drawnGrid.cols}`)
    .join('');
  return (
    <G fill="none" transform={`scale(${grid.cols / drawnGrid.cols} ${grid.rows / drawnGrid.rows})`}>
      {hasPegs && (
        <Path
          d={pegPath}
          stroke={colors.border}
          strokeWidth={0.26}
          strokeLinecap="round"
          strokeDasharray="0.01 0.99"
        />
      )}
      {grid.palette.map(
        (colourId, index) =>
          paths[index] !== '' && (
            <Path
              key={index}
              d={paths[index]}
              stroke={getColour(colourId).hex}
              strokeWidth={hasRings ? RING_STROKE_WIDTH : RUN_STROKE_WIDTH}
            />
          ),
      )}
    </G>
  );
});

interface PreviewFrameProps extends Pick<CellGrid, 'cols' | 'rows'> {
  style?: StyleProp<ViewStyle>;
}

/** Centres SVG `children`, drawn in cell units, in a box that `style` sizes. */
export function PreviewFrame({
  cols,
  rows,
  style,
  children,
}: PropsWithChildren<PreviewFrameProps>) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${cols} ${rows}`}>
        {children}
      </Svg>
    </View>
  );
}

/** The whole pattern, centred in a box that `style` sizes. */
export function PatternPreview({
  style,
  ...shapeProps
}: PatternShapesProps & Pick<PreviewFrameProps, 'style'>) {
  return (
    <PreviewFrame cols={shapeProps.grid.cols} rows={shapeProps.grid.rows} style={style}>
      <PatternShapes {...shapeProps} />
    </PreviewFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    padding: spacing.sm,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
}));
