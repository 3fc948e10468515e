import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { CellPosition } from '@/core/cellRect';
import { useColourLookup } from '@/hooks/useColours';
import type { ToolState } from '@/hooks/viewer/useToolState';
import { useThemeColors } from '@/theme/useTheme';

import type { Camera } from './useCamera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function buildDragPath(cells: readonly CellPosition[], isRectangle: boolean): string {
  'worklet';
  if (cells.length === 0) return 'M0 0';
  const first = cells[0];
  if (!isRectangle) {
    return `M${first.col} ${first.row}h.001${cells.map(({ col, row }) => `L${col} ${row}`).join('')}`;
  }
  const last = cells[cells.length - 1];
  const left = Math.min(first.col, last.col) - 0.5;
  const right = Math.max(first.col, last.col) + 0.5;
  const top = Math.min(first.row, last.row) - 0.5;
  const bottom = Math.max(first.row, last.row) + 0.5;
  return `M${left} ${top}H${right}V${bottom}H${left}z`;
}

interface DragPreviewProps {
  cells: SharedValue<CellPosition[]>;
  camera: Camera;
  tools: ToolState;
}

/** Shows a drag from the UI thread until it ends and becomes an edit. */
export function DragPreview({ cells, camera, tools }: DragPreviewProps) {
  const colors = useThemeColors();
  const getColour = useColourLookup();
  const { x, y, scale } = camera.settledTransform;
  const isRectangle = tools.dragShape === 'rectangle';
  const paintColourId = tools.tool === 'edit' && tools.editMode === 'paint' && tools.paintColourId;
  const color = paintColourId ? getColour(paintColourId).hex : colors.accent;
  const animatedProps = useAnimatedProps(() => ({ d: buildDragPath(cells.get(), isRectangle) }));
  return (
    <View style={styles.preview}>
      <Svg {...camera.limits.viewport}>
        <G transform={`translate(${x + scale / 2} ${y + scale / 2}) scale(${scale})`}>
          <AnimatedPath
            animatedProps={animatedProps}
            fill={isRectangle ? color : 'none'}
            fillOpacity={0.45}
            stroke={isRectangle ? 'none' : color}
            strokeOpacity={0.8}
            strokeWidth={0.9}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
