import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { buildOverview, type CellStyle } from '@/core/canvas/cellStyles';
import type { CellGrid } from '@/core/pattern';
import { RUN_STROKE_WIDTH } from '@/core/previewPaths';
import { useThemeColors } from '@/theme/useTheme';

interface OverviewProps {
  grid: CellGrid;
  cellStyles: readonly CellStyle[];
  /** The most cells drawn along one side. */
  resolution: number;
  /** In points a cell. */
  scale: number;
}

/** The whole view area at a low resolution. */
export const Overview = memo(function Overview({
  grid,
  cellStyles,
  resolution,
  scale,
}: OverviewProps) {
  const colors = useThemeColors();
  const { cols, rows, fillPaths } = buildOverview(grid, cellStyles, resolution);
  return (
    <Svg
      width={grid.cols * scale}
      height={grid.rows * scale}
      viewBox={`0 0 ${cols} ${rows}`}
      preserveAspectRatio="none"
      fill="none"
    >
      <Rect width={cols} height={rows} fill={colors.surfaceMuted} />
      {fillPaths.map(([fill, path]) => (
        <Path key={fill} d={path} stroke={fill} strokeWidth={RUN_STROKE_WIDTH} />
      ))}
    </Svg>
  );
});
