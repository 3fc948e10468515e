import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { computeCellStyles } from '@/core/canvas/cellStyles';
import { convertToViewCells, convertToViewRect } from '@/core/canvas/viewArea';
import { containsCell, createCellRect } from '@/core/cellRect';
import { useColourLookup } from '@/hooks/useColours';
import type { ToolActions } from '@/hooks/viewer/useToolActions';
import type { ToolState } from '@/hooks/viewer/useToolState';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { HStack } from '../../components/Stack';
import { Viewport } from '../../zoom/Viewport';
import { getCentre, type Size } from '../../zoom/zoomTransform';
import { CameraLayer } from '../../zoom/CameraLayer';
import { CanvasButton } from './CanvasButton';
import { CellLayer } from './CellLayer';
import { DragPreview } from './DragPreview';
import { OVERVIEW_RESOLUTION } from './layerGeometry';
import { Markers } from './Markers';
import { Minimap } from './Minimap';
import { OriginalImage } from './OriginalImage';
import { Overview } from './Overview';
import { Ruler, RULER_THICKNESS } from './Ruler';
import { getAreaKey, useCamera } from './useCamera';
import { useCellGestures } from './useCellGestures';

/** The points of the overview's bitmap for each cell that it draws. */
const OVERVIEW_CELL_SIZE = 4;
const BUTTON_MARGIN = spacing.md;
/** From the bottom of the canvas to the top of its buttons. */
export const BUTTON_AREA_HEIGHT = BUTTON_MARGIN + MIN_TOUCH_SIZE;

interface PatternCanvasProps {
  viewer: Viewer;
  tools: ToolState;
  actions: ToolActions;
  /** `CanvasButton`s, shown beside the canvas's own. */
  buttons: ReactNode;
}

function useViewCells({ grid: patternGrid, placedMask: patternMask, area, highlights }: Viewer) {
  const getColour = useColourLookup();
  const { surfaceMuted } = useThemeColors();
  const grid = useMemo(() => {
    const cells = convertToViewCells(area, patternGrid.cells, patternGrid.cols);
    return { cols: area.cols, rows: area.rows, palette: patternGrid.palette, cells };
  }, [patternGrid, area]);
  const placedMask = useMemo(
    () => convertToViewCells(area, patternMask, patternGrid.cols),
    [patternMask, patternGrid.cols, area],
  );
  const cellStyles = useMemo(
    () => computeCellStyles(grid.palette.map(getColour), highlights, surfaceMuted),
    [grid.palette, getColour, highlights, surfaceMuted],
  );
  return { grid, placedMask, cellStyles };
}

function AreaCanvas({
  viewer,
  tools,
  actions,
  buttons,
  size,
}: PatternCanvasProps & { size: Size }) {
  const { t } = useTranslation();
  const { area, currentCell, project } = viewer;
  const camera = useCamera(viewer, tools, {
    width: size.width - RULER_THICKNESS.row,
    height: size.height - RULER_THICKNESS.col,
  });
  const { gesture, draggedCells } = useCellGestures(camera, area, actions, tools.dragShape);
  const viewCells = useViewCells(viewer);
  // An edit shows in the cells first; the overview and the minimap follow in a later render.
  const overviewCells = {
    grid: useDeferredValue(viewCells.grid),
    cellStyles: useDeferredValue(viewCells.cellStyles),
  };

  const { transform, settledTransform: drawnTransform } = camera;
  const { viewport } = camera.limits;
  const overviewScale =
    OVERVIEW_CELL_SIZE / Math.ceil(Math.max(area.cols, area.rows) / OVERVIEW_RESOLUTION);
  const currentViewCell =
    currentCell && containsCell(area, currentCell)
      ? convertToViewRect(area, createCellRect(currentCell, currentCell))
      : undefined;
  const rulerProps = { area, viewport, transform, drawnTransform };

  return (
    <>
      <Ruler axis="col" currentIndex={currentViewCell?.col} {...rulerProps} />
      <Ruler axis="row" currentIndex={currentViewCell?.row} {...rulerProps} />
      <View style={styles.viewport}>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('viewer.canvas', { cols: area.cols, rows: area.rows })}
            testID="pattern-canvas"
            style={styles.canvas}
          >
            <CameraLayer
              transform={transform}
              drawnTransform={{ x: 0, y: 0, scale: overviewScale }}
            >
              <Overview {...overviewCells} resolution={OVERVIEW_RESOLUTION} scale={overviewScale} />
            </CameraLayer>
            <CameraLayer transform={transform} drawnTransform={drawnTransform}>
              <CellLayer
                {...viewCells}
                area={area}
                viewport={viewport}
                drawnTransform={drawnTransform}
              />
              {(tools.tool === 'original' || tools.isOriginalPinned) && (
                <OriginalImage
                  pattern={project.pattern}
                  area={area}
                  opacity={tools.originalOpacity}
                  drawnTransform={drawnTransform}
                />
              )}
              <Markers viewer={viewer} tools={tools} drawnTransform={drawnTransform} />
            </CameraLayer>
            {tools.dragShape && <DragPreview cells={draggedCells} camera={camera} tools={tools} />}
          </View>
        </GestureDetector>
        {camera.isZoomedIn && <Minimap {...overviewCells} camera={camera} />}
        <HStack gap="sm" style={styles.buttons}>
          {buttons}
          {tools.hasImmediateTaps && (
            <CanvasButton
              icon={camera.isZoomedIn ? ZoomOut : ZoomIn}
              label={t(camera.isZoomedIn ? 'viewer.zoomOut' : 'viewer.zoomIn')}
              onPress={() => camera.toggleZoom(getCentre(viewport))}
            />
          )}
          {currentCell && (
            <CanvasButton
              icon={LocateFixed}
              label={t('viewer.goToCurrentCell')}
              onPress={viewer.goToCurrentCell}
            />
          )}
        </HStack>
      </View>
    </>
  );
}

export function PatternCanvas(props: PatternCanvasProps) {
  const { area } = props.viewer;
  return (
    <Viewport testID="pattern-viewport">
      {(size) => (
        <AreaCanvas key={`${getAreaKey(area)} ${area.isMirrored}`} size={size} {...props} />
      )}
    </Viewport>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginLeft: RULER_THICKNESS.row, marginTop: RULER_THICKNESS.col },
  canvas: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: BUTTON_MARGIN, bottom: BUTTON_MARGIN },
});
