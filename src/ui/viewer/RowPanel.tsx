import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { getRulerNumber } from '@/core/canvas/viewArea';
import { getCellPosition } from '@/core/cellRect';
import {
  areCellsPlaced,
  findAdjacentRow,
  findRowBeads,
  listRowRuns,
  type Run,
} from '@/core/placement';
import { useColourLookup } from '@/hooks/useColours';
import type { RunEdit } from '@/hooks/viewer/usePatternEditor';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { playHaptic } from '@/services/device/haptics';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const RUN_HEIGHT = MIN_TOUCH_SIZE - spacing.xs;
/** Fixed, so that the canvas keeps its size. A part of one more line shows that the list scrolls. */
const RUN_LINE_COUNTS = { short: 1.3, tall: 2.2 };
const TALL_WINDOW_MIN_HEIGHT = 740;

function RunChip({ run, isPlaced, onPress }: { run: Run; isPlaced: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getColour = useColourLookup();
  const cellCount = run.cellIndices.length;
  if (run.colourId === null) {
    return (
      <View style={[styles.run, styles.gap]}>
        <Text variant="secondary">{t('viewer.row.gap', { cellCount })}</Text>
      </View>
    );
  }
  const { code, hex } = getColour(run.colourId);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isPlaced}
      hitSlop={spacing.xs / 2}
      style={[styles.run, isPlaced && styles.placedRun]}
      onPress={onPress}
    >
      {/* Not a `Bead`: a row can have 300 runs, and each `Bead` is several SVG elements. */}
      <View style={[styles.ring, { borderColor: hex }]} />
      <Text
        variant="label"
        color={isPlaced ? 'textSecondary' : 'text'}
        style={isPlaced && styles.placedText}
      >
        {code} × {cellCount}
      </Text>
    </Touchable>
  );
}

/** The current row as runs, with previous, done and next. */
export function RowPanel({ viewer, runEdit }: { viewer: Viewer; runEdit: RunEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { grid, placedMask, area, currentRow } = viewer;
  const isTall = useWindowDimensions().height >= TALL_WINDOW_MIN_HEIGHT;
  const lineCount = RUN_LINE_COUNTS[isTall ? 'tall' : 'short'];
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
      <ScrollView
        key={currentRow}
        style={{ flexGrow: 0, height: lineCount * MIN_TOUCH_SIZE }}
        contentContainerStyle={styles.runs}
      >
        {listRowRuns(grid, area, currentRow, area.isMirrored).map((run) => {
          const { cellIndices } = run;
          const isPlaced = areCellsPlaced(placedMask, cellIndices);
          const toggleRun = () =>
            runEdit((editor) => editor.markCells(cellIndices, !isPlaced, cellIndices.at(-1)));
          return <RunChip key={cellIndices[0]} run={run} isPlaced={isPlaced} onPress={toggleRun} />;
        })}
      </ScrollView>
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

const useStyles = createThemedStyles((colors) => ({
  runs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  run: {
    minHeight: RUN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  gap: { borderStyle: 'dashed' },
  placedRun: { backgroundColor: colors.surfaceMuted },
  placedText: { textDecorationLine: 'line-through' },
  ring: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 6,
    boxShadow: `0 0 0 1px ${colors.beadEdge}`,
  },
}));
