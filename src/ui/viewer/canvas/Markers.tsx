import { View } from 'react-native';

import { convertToViewRect } from '@/core/canvas/viewArea';
import { containsCell, createCellRect, type CellRect } from '@/core/cellRect';
import type { ToolState } from '@/hooks/viewer/useToolState';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from '../../components/Text';
import type { ZoomTransform } from '../../zoom/zoomTransform';
import { getLayerBox } from './layerGeometry';

const FRAME_WIDTH = 3;
const MIN_FRAME_SIZE = 6;
const BOARD_NUMBER_SIZE = 24;
/** More boards are too small for a number when all of them are shown. */
const MAX_NUMBERED_BOARD_COUNT = 144;

interface MarkersProps {
  viewer: Viewer;
  tools: ToolState;
  drawnTransform: ZoomTransform;
}

/** The current cell and row, the selection and board numbers. As views, they cause no SVG redraw. */
export function Markers({ viewer, tools, drawnTransform }: MarkersProps) {
  const styles = useStyles();
  const { area, boards, currentCell } = viewer;
  const getBox = (rect: CellRect) => getLayerBox(drawnTransform, convertToViewRect(area, rect));
  const cell = currentCell && containsCell(area, currentCell) ? currentCell : null;
  const hasBoardNumbers =
    tools.tool === 'boards' && !area.isBoard && boards.length <= MAX_NUMBERED_BOARD_COUNT;

  function getCentredBox(rect: CellRect, getLength: (length: number) => number) {
    const box = getBox(rect);
    const [width, height] = [getLength(box.width), getLength(box.height)];
    return {
      left: box.left + (box.width - width) / 2,
      top: box.top + (box.height - height) / 2,
      width,
      height,
    };
  }

  const renderFrame = (rect: CellRect, testID?: string) => (
    <View
      testID={testID}
      style={[
        styles.frame,
        getCentredBox(rect, (length) => Math.max(length, MIN_FRAME_SIZE) + 2 * FRAME_WIDTH),
      ]}
    />
  );

  return (
    <>
      {tools.isRowMode && renderFrame({ ...area, row: viewer.currentRow, rows: 1 })}
      {cell && renderFrame(createCellRect(cell, cell), 'current-cell')}
      {tools.selection && renderFrame(tools.selection)}
      {hasBoardNumbers &&
        boards.map((board) => (
          <View
            key={board.number}
            style={[styles.boardNumber, getCentredBox(board, () => BOARD_NUMBER_SIZE)]}
          >
            <Text variant="captionStrong" color="textInverse" allowFontScaling={false}>
              {board.number}
            </Text>
          </View>
        ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    borderRadius: 2 * FRAME_WIDTH,
    borderWidth: FRAME_WIDTH,
    borderColor: colors.accent,
    boxShadow: `0 0 0 1.5px ${colors.textOnAccent}, inset 0 0 0 1px ${colors.textOnAccent}`,
  },
  boardNumber: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    boxShadow: `0 0 0 1.5px ${colors.textInverse}`,
  },
}));
