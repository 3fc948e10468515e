import { memo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { G, Path } from 'react-native-svg';

import type { Colour } from '@/core/colour';
import { createBlankCellGrid, type CellGrid } from '@/core/pattern';
import { buildRingPaths, RING_STROKE_WIDTH } from '@/core/previewPaths';
import { countBeads, type Usage } from '@/core/usage';
import { createUsageGrid } from '@/core/usageGrid';
import { useColourLookup } from '@/hooks/useColours';
import { useThemeColors } from '@/theme/useTheme';

import { PatternPreview, PreviewFrame } from '../patterns/PatternPreview';

const USAGE_GRID_SIZES = { thumbnail: { cols: 5, rows: 5 }, large: { cols: 12, rows: 8 } };
/** In cells. The edge keeps these large beads visible on a surface of their own colour. */
const EDGE_WIDTH = 0.035;

interface UsageBeadsProps {
  usage: Usage;
  cols: number;
  rows: number;
  getColour: (colourId: string) => Colour;
}

const UsageBeads = memo(function UsageBeads({ usage, cols, rows, getColour }: UsageBeadsProps) {
  const { beadEdge } = useThemeColors();
  const grid = createUsageGrid(usage, cols, rows);
  const paths = buildRingPaths(grid);
  return (
    <G fill="none">
      <Path d={paths.join('')} stroke={beadEdge} strokeWidth={RING_STROKE_WIDTH} />
      {grid.palette.map((colourId, index) => (
        <Path
          key={colourId}
          d={paths[index]}
          stroke={getColour(colourId).hex}
          strokeWidth={RING_STROKE_WIDTH - 2 * EDGE_WIDTH}
        />
      ))}
    </G>
  );
});

interface ProjectPictureProps {
  grid: CellGrid | null;
  /** Drawn as a block of beads when `grid` is null. */
  usage: Usage;
  variant?: keyof typeof USAGE_GRID_SIZES;
  /** Defaults to the account's colours. */
  getColour?: (colourId: string) => Colour;
  style: StyleProp<ViewStyle>;
}

export function ProjectPicture(props: ProjectPictureProps) {
  const getOwnColour = useColourLookup();
  const { grid, usage, variant = 'thumbnail', getColour = getOwnColour, style } = props;
  const size = USAGE_GRID_SIZES[variant];
  if (grid || countBeads(usage) === 0) {
    const drawnGrid = grid ?? createBlankCellGrid(size.cols, size.rows);
    return (
      <PatternPreview grid={drawnGrid} getColour={getColour} variant={variant} style={style} />
    );
  }
  return (
    <PreviewFrame {...size} style={style}>
      <UsageBeads usage={usage} getColour={getColour} {...size} />
    </PreviewFrame>
  );
}
