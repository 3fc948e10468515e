import { chunk } from 'es-toolkit';
import { useCallback, useMemo, type Dispatch, type SetStateAction } from 'react';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { hasMixedConfidence, type RecognitionRow } from '@/recognition/review';
import { playHaptic } from '@/services/device/haptics';
import { GUTTER } from '@/theme/tokens';

import { ListBody } from '../components/ScreenBody';
import { HStack } from '../components/Stack';
import { Viewport } from '../zoom/Viewport';
import { CellTile } from './CellTile';

const MIN_TILE_WIDTH = 64;

export interface CellSelectionProps {
  draft: ReviewDraft;
  row: RecognitionRow;
  /** Cell indices. */
  selection: ReadonlySet<number>;
  onChange: Dispatch<SetStateAction<ReadonlySet<number>>>;
}

function CellLines({
  draft,
  row,
  selection,
  onChange,
  width,
}: CellSelectionProps & { width: number }) {
  const columnCount = Math.max(1, Math.floor(width / MIN_TILE_WIDTH));
  // The list keeps a layout for each item, and a row can have 90,000 cells, so an item is a line.
  const lines = useMemo(() => chunk(row.cellIndices, columnCount), [row, columnCount]);

  const toggleCell = useCallback(
    (cellIndex: number) => {
      playHaptic('selection');
      onChange((current) => {
        const next = new Set(current);
        if (!next.delete(cellIndex)) next.add(cellIndex);
        return next;
      });
    },
    [onChange],
  );

  return (
    <ListBody
      data={lines}
      extraData={selection}
      renderItem={({ item: cellIndices, index: lineIndex }) => (
        <HStack>
          {cellIndices.map((cellIndex, columnIndex) => (
            <CellTile
              key={columnIndex}
              pixels={draft.chart.pixels}
              grid={draft.review.grid}
              cellIndex={cellIndex}
              width={width / columnCount}
              isFlagged={
                lineIndex * columnCount + columnIndex < row.flaggedCellCount &&
                hasMixedConfidence(row)
              }
              isSelected={selection.has(cellIndex)}
              onToggle={toggleCell}
            />
          ))}
        </HStack>
      )}
    />
  );
}

/** The cells of a row as crops of the original image, for selecting some of them. */
export function CellList(props: CellSelectionProps) {
  return <Viewport>{({ width }) => <CellLines {...props} width={width - 2 * GUTTER} />}</Viewport>;
}
