import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';

import { getRulerNumber } from '@/core/canvas/viewArea';
import { getCellPosition } from '@/core/cellRect';
import { areCellsPlaced, findAdjacentRow, findRowBeads } from '@/core/placement';
import type { RunEdit } from '@/hooks/viewer/usePatternEditor';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { playHaptic } from '@/services/device/haptics';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { HStack } from '../components/Stack';
import { RunList } from './RunList';

/** The current row as runs, with previous, done and next. */
export function RowPanel({ viewer, runEdit }: { viewer: Viewer; runEdit: RunEdit }) {
  const { t } = useTranslation();
  const { grid, placedMask, area, currentRow } = viewer;
  const beads = findRowBeads(grid, area, currentRow);
  const isRowPlaced = beads.length > 0 && areCellsPlaced(placedMask, beads);
  const row = getRulerNumber(area, 'row', currentRow - area.row);

  function findRowStart(direction: 1 | -1): number | undefined {
    const adjacentRow = findAdjacentRow(grid, area, currentRow, direction);
    if (adjacentRow === undefined) return undefined;
    return findRowBeads(grid, area, adjacentRow).at(area.isMirrored ? -1 : 0);
  }

  function revealCell(cellIndex: number | undefined) {
    if (cellIndex === undefined) return;
    viewer.setFocusRequest({ cell: getCellPosition(grid, cellIndex), mode: 'reveal' });
  }

  function toggleRow() {
    const nextCell = isRowPlaced ? beads[0] : (findRowStart(1) ?? beads[0]);
    runEdit((editor) => editor.markCells(beads, !isRowPlaced, nextCell));
    revealCell(nextCell);
  }

  function renderStepButton(direction: 1 | -1) {
    const currentCell = findRowStart(direction);
    return (
      <IconButton
        variant="secondary"
        icon={direction > 0 ? ChevronDown : ChevronUp}
        label={t(direction > 0 ? 'viewer.row.next' : 'viewer.row.previous')}
        disabled={currentCell === undefined}
        onPress={() => {
          playHaptic('selection');
          viewer.updateProgress({ currentCell });
          revealCell(currentCell);
        }}
      />
    );
  }

  return (
    <>
      <RunList key={currentRow} viewer={viewer} runEdit={runEdit} />
      <HStack gap="sm">
        {renderStepButton(-1)}
        <Button
          fill
          variant={isRowPlaced ? 'secondary' : 'primary'}
          icon={isRowPlaced ? undefined : Check}
          label={t(isRowPlaced ? 'viewer.row.unmark' : 'viewer.row.done', { row })}
          disabled={beads.length === 0}
          onPress={toggleRow}
        />
        {renderStepButton(1)}
      </HStack>
    </>
  );
}
