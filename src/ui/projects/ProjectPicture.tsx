import { useMemo } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CellGrid } from '@/core/pattern';
import type { Usage } from '@/core/usage';
import { createUsageGrid } from '@/core/usageGrid';
import { useColourLookup } from '@/hooks/useColours';

import { PatternPreview } from '../patterns/PatternPreview';

const USAGE_GRID_SIZES = { thumbnail: 6, large: 10 };

interface ProjectPictureProps {
  grid: CellGrid | null;
  /** Drawn as a square of beads when `grid` is null. */
  usage: Usage;
  variant?: keyof typeof USAGE_GRID_SIZES;
  style: StyleProp<ViewStyle>;
}

export function ProjectPicture({ grid, usage, variant = 'thumbnail', style }: ProjectPictureProps) {
  const getColour = useColourLookup();
  const drawnGrid = useMemo(
    () => grid ?? createUsageGrid(usage, USAGE_GRID_SIZES[variant]),
    [grid, usage, variant],
  );
  return (
    <PatternPreview
      grid={drawnGrid}
      getColour={getColour}
      variant={grid ? variant : 'large'}
      style={style}
    />
  );
}
