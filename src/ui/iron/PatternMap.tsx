import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { cropGrid, type CellRect } from '@/core/cellRect';
import type { CellGrid } from '@/core/pattern';
import { useColourLookup } from '@/hooks/useColours';
import { useThemeColors } from '@/theme/useTheme';

import { PatternShapes } from '../patterns/PatternPreview';

// A map is drawn in points. `scale` is the size of a cell in points.

const MARGIN = 4;
/** Keeps a pattern of a few beads from filling the map. */
const MAX_SCALE = 24;
const DIMMING_OPACITY = 0.6;

export function getScaledCentre({ col, row, cols, rows }: CellRect, scale: number) {
  return { x: (col + cols / 2) * scale, y: (row + rows / 2) * scale };
}

export function scaleRect({ col, row, cols, rows }: CellRect, scale: number) {
  return { x: col * scale, y: row * scale, width: cols * scale, height: rows * scale };
}

/** Dims `rect` outside `zone`, and outlines `zone`. */
export function ZoneHighlight({
  rect,
  zone,
  scale,
}: {
  rect: CellRect;
  zone: CellRect;
  scale: number;
}) {
  const colors = useThemeColors();
  const dimmedPath = [rect, zone]
    .map((cellRect) => scaleRect(cellRect, scale))
    .map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`)
    .join('');
  return (
    <>
      <Path
        d={dimmedPath}
        fill={colors.surfaceMuted}
        fillOpacity={DIMMING_OPACITY}
        fillRule="evenodd"
      />
      <Rect {...scaleRect(zone, scale)} rx={4} fill="none" stroke={colors.text} strokeWidth={3} />
    </>
  );
}

interface PatternMapProps {
  grid: CellGrid;
  rect: CellRect;
  /** The side of the square that the map fits in, in points. */
  size: number;
  variant?: 'thumbnail' | 'large';
  children: (scale: number) => ReactNode;
}

/** Draws the cells of `rect`, with `children` over them. */
export function PatternMap({ grid, rect, size, variant = 'large', children }: PatternMapProps) {
  const getColour = useColourLookup();
  const { col, row, cols, rows } = rect;
  const croppedGrid = useMemo(
    () => cropGrid(grid, { col, row, cols, rows }),
    [grid, col, row, cols, rows],
  );
  const scale = Math.min(MAX_SCALE, (size - 2 * MARGIN) / Math.max(cols, rows));
  const { x, y } = getScaledCentre(rect, scale);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${x - size / 2} ${y - size / 2} ${size} ${size}`}>
        <G transform={`scale(${scale}) translate(${col} ${row})`}>
          <PatternShapes grid={croppedGrid} getColour={getColour} variant={variant} />
        </G>
        {children(scale)}
      </Svg>
    </View>
  );
}
