import {
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToPatternCell, type ViewArea } from '@/core/canvas/viewArea';
import { containsCell, type CellPosition } from '@/core/cellRect';
import type { ToolActions } from '@/hooks/viewer/useToolActions';
import type { ToolState } from '@/hooks/viewer/useToolState';

import { TOUCH_SLOP, type Zoom } from '../../zoom/useZoomGesture';
import { getContentPoint } from '../../zoom/zoomTransform';

const LONG_PRESS_DURATION_MS = 450;

/**
 * Adds tap, long press and drag on cells to the zoom gesture. A drag is reported only when it ends,
 * and not at all if a second pointer joined it, so a pinch never changes a cell.
 */
export function useCellGestures(
  zoom: Zoom,
  area: ViewArea,
  actions: ToolActions,
  dragShape: ToolState['dragShape'],
) {
  const { transform, isMultiTouch, hasPanned } = zoom;
  const { cols, rows } = area;
  /** In view coordinates. Those of a line may lie outside the area. */
  const draggedCells = useSharedValue<CellPosition[]>([]);
  const firstCell = useSharedValue<CellPosition>({ col: 0, row: 0 });

  const getViewCell = (x: number, y: number): CellPosition => {
    'worklet';
    const point = getContentPoint(transform.get(), { x, y });
    const col = Math.floor(point.x);
    const row = Math.floor(point.y);
    if (dragShape !== 'rectangle') return { col, row };
    return { col: clamp(col, 0, cols - 1), row: clamp(row, 0, rows - 1) };
  };

  function reportPress(actionName: 'tapCell' | 'setCurrentCell', viewCell: CellPosition) {
    const cell = convertToPatternCell(area, viewCell);
    if (containsCell(area, cell)) actions[actionName](cell);
  }

  function reportDrag(viewCells: CellPosition[]) {
    actions.endDrag(viewCells.map((viewCell) => convertToPatternCell(area, viewCell)));
  }

  const tap = useTapGesture({
    maxDistance: TOUCH_SLOP,
    maxDuration: LONG_PRESS_DURATION_MS,
    requireToFail: zoom.doubleTap,
    onActivate: (event) => {
      if (isMultiTouch.get() || hasPanned.get()) return;
      scheduleOnRN(reportPress, 'tapCell', getViewCell(event.x, event.y));
    },
  });

  const longPress = useLongPressGesture({
    maxDistance: TOUCH_SLOP,
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: (event) => {
      if (isMultiTouch.get()) return;
      scheduleOnRN(reportPress, 'setCurrentCell', getViewCell(event.x, event.y));
    },
  });

  const isDrawing = () => {
    'worklet';
    return dragShape !== null && !isMultiTouch.get();
  };

  const drag = usePanGesture({
    minDistance: TOUCH_SLOP,
    maxPointers: 1,
    onTouchesDown: () => draggedCells.set([]),
    onBegin: (event) => firstCell.set(getViewCell(event.x, event.y)),
    onUpdate: (event) => {
      if (!isDrawing()) return;
      if (draggedCells.get().length === 0) draggedCells.set([firstCell.get()]);
      const cell = getViewCell(event.x, event.y);
      const lastCell = draggedCells.get().at(-1);
      if (cell.col === lastCell?.col && cell.row === lastCell.row) return;
      draggedCells.set([...draggedCells.get(), cell]);
    },
    onDeactivate: (event) => {
      const cells = draggedCells.get();
      if (!event.canceled && isDrawing() && cells.length > 0) scheduleOnRN(reportDrag, cells);
      draggedCells.set([]);
    },
  });

  return { gesture: useSimultaneousGestures(zoom.gesture, tap, longPress, drag), draggedCells };
}
