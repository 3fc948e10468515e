import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { computeCellStyles } from '@/core/canvas/cellStyles';
import { getCellPosition, type CellRect } from '@/core/cellRect';
import type { CellGrid } from '@/core/pattern';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useColourLookup } from '@/hooks/useColours';
import { findCellIndex, findCoveringCells } from '@/recognition/gridGeometry';
import { computeCellPitch } from '@/recognition/sampling/cellFrames';
import type { Grid } from '@/recognition/types';
import { playHaptic } from '@/services/device/haptics';
import { lightColors } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { ChartCanvas } from './ChartCanvas';
import {
  buildCellFills,
  buildCellLabels,
  buildInnerLines,
  createOutlineBuilder,
} from './overlayPaths';

/** In points. */
const MIN_LABELLED_CELL_SIZE = 20;

/** The `CellRect` is the drawn window. As separate props, its values let `memo` skip a render. */
interface ResultShapesProps extends CellRect {
  grid: Grid;
  pattern: CellGrid;
  scale: number;
  opacity: number;
}

const ResultShapes = memo(function ResultShapes(props: ResultShapesProps) {
  const { grid, pattern, scale, opacity, ...cellWindow } = props;
  const colors = useThemeColors();
  const getColour = useColourLookup();
  const styles = computeCellStyles(pattern.palette.map(getColour), [], colors.border);
  // Over a visible original, two sets of codes would be illegible.
  const hasLabels = opacity === 1 && computeCellPitch(grid) * scale >= MIN_LABELLED_CELL_SIZE;
  const labels = hasLabels && buildCellLabels(grid, pattern, cellWindow, styles);
  return (
    <G fillOpacity={opacity}>
      <Path
        d={createOutlineBuilder(grid)(cellWindow)}
        fill={colors.border}
        fillOpacity={opacity === 1 ? 1 : 0}
      />
      {buildCellFills(grid, pattern, cellWindow).map(
        (path, index) => path !== '' && <Path key={index} d={path} fill={styles[index].fill} />,
      )}
      {labels && (
        <>
          <Path
            d={buildInnerLines(grid, 1)}
            stroke={colors.controlBorder}
            strokeWidth={0.5 / scale}
          />
          <G transform={`scale(${labels.scale})`}>
            <Path d={labels.dark} fill={lightColors.text} />
            <Path d={labels.light} fill={lightColors.textInverse} />
          </G>
        </>
      )}
    </G>
  );
});

function CellOutline({ grid, cellIndex, scale }: { grid: Grid; cellIndex: number; scale: number }) {
  const colors = useThemeColors();
  const path = createOutlineBuilder(grid)({
    ...getCellPosition(grid, cellIndex),
    cols: 1,
    rows: 1,
  });
  return (
    <G fill="none">
      <Path d={path} stroke={colors.textOnAccent} strokeWidth={5 / scale} />
      <Path d={path} stroke={colors.accent} strokeWidth={3 / scale} />
    </G>
  );
}

interface CompareCanvasProps {
  draft: ReviewDraft;
  /** Of the result, from 0 to 1. */
  opacity: number;
  selectedCellIndex: number | null;
  onSelectCell: (cellIndex: number | null) => void;
}

/** The result over the whole original, so that its rulers and legend stay in view. */
export function CompareCanvas({
  draft,
  opacity,
  selectedCellIndex,
  onSelectCell,
}: CompareCanvasProps) {
  const { grid } = draft.review;
  return (
    <ChartCanvas
      chart={draft.chart}
      cellPitch={computeCellPitch(grid)}
      onTap={(point) => {
        playHaptic('selection');
        onSelectCell(findCellIndex(grid, point));
      }}
      renderShapes={({ scale, visibleArea }) => (
        <>
          {opacity > 0 && (
            <ResultShapes
              {...findCoveringCells(grid, visibleArea)}
              grid={grid}
              pattern={draft.summary.pattern}
              scale={scale}
              opacity={opacity}
            />
          )}
          {selectedCellIndex !== null && (
            <CellOutline grid={grid} cellIndex={selectedCellIndex} scale={scale} />
          )}
        </>
      )}
    />
  );
}
