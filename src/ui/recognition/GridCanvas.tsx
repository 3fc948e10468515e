import { useState } from 'react';
import { G, Path } from 'react-native-svg';

import { getGridRect } from '@/core/cellRect';
import type { Corners } from '@/core/homography';
import type { GridEditor } from '@/hooks/recognition/useGridEditor';
import { CORNER_NAMES } from '@/recognition/gridGeometry';
import { computeCellPitch } from '@/recognition/sampling/cellFrames';
import type { Grid } from '@/recognition/types';
import type { Chart } from '@/services/images/loadChart';
import { useThemeColors } from '@/theme/useTheme';

import { ChartCanvas } from './ChartCanvas';
import { CornerHandle } from './CornerHandle';
import { Magnifier } from './Magnifier';
import { buildInnerLines, createOutlineBuilder } from './overlayPaths';

/** In points. Closer lines would hide the image, so only some of them are drawn. */
const MIN_LINE_SPACING = 3;
/** In points. Closer lines are drawn thinner in proportion. */
const FULL_WIDTH_SPACING = 14;
const LINE_INTERVALS = [1, 5];
const MAX_LINE_INTERVAL = 10;

interface GridShapesProps {
  chart: Chart;
  grid: Grid;
  scale: number;
  hasLines: boolean;
}

function GridShapes({ chart, grid, scale, hasLines }: GridShapesProps) {
  const colors = useThemeColors();
  const { width, height } = chart.pixels;
  const cellSize = computeCellPitch(grid) * scale;
  const interval =
    LINE_INTERVALS.find((value) => value * cellSize >= MIN_LINE_SPACING) ?? MAX_LINE_INTERVAL;
  const lineWidth = Math.min(1, (interval * cellSize) / FULL_WIDTH_SPACING) / scale;
  const lines = hasLines ? buildInnerLines(grid, interval) : '';
  const outline = createOutlineBuilder(grid)(getGridRect(grid));
  return (
    <G fill="none">
      <Path d={`M0 0H${width}V${height}H0z${outline}`} fill={colors.scrim} fillRule="evenodd" />
      <Path
        d={lines}
        stroke={colors.textOnAccent}
        strokeOpacity={0.35}
        strokeWidth={2 * lineWidth}
      />
      <Path d={lines} stroke={colors.accent} strokeWidth={lineWidth} />
      <Path d={outline} stroke={colors.accent} strokeWidth={2 / scale} />
    </G>
  );
}

/** The editor's grid over the chart, with a handle at each corner. */
export function GridCanvas({ chart, editor }: { chart: Chart; editor: GridEditor }) {
  const { grid } = editor;
  const [draggedName, setDraggedName] = useState<keyof Corners | null>(null);
  // Until the cells are recounted, lines for the previous counts would mislead.
  const hasLines = editor.isSizeManual || (draggedName === null && editor.status !== 'fitting');
  return (
    <ChartCanvas
      chart={chart}
      cellPitch={computeCellPitch(grid)}
      renderShapes={({ scale }) => (
        <GridShapes chart={chart} grid={grid} scale={scale} hasLines={hasLines} />
      )}
      renderControls={(transform, viewport) => (
        <>
          {CORNER_NAMES.map((name) => (
            <CornerHandle
              key={name}
              name={name}
              grid={grid}
              transform={transform}
              onDrag={(point) => {
                setDraggedName(name);
                editor.dragCorner(name, point);
              }}
              onDrop={(point) => {
                setDraggedName(null);
                editor.dropCorner(name, point);
              }}
            />
          ))}
          {draggedName && (
            <Magnifier
              chart={chart}
              point={grid.corners[draggedName]}
              cellPitch={computeCellPitch(grid)}
              transform={transform}
              viewportWidth={viewport.width}
            />
          )}
        </>
      )}
    />
  );
}
