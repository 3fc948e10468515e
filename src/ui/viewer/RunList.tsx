import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { countLeadingPegs } from '@/core/canvas/viewArea';
import { areCellsPlaced, listRowRuns, type Run } from '@/core/placement';
import { useColourLookup } from '@/hooks/useColours';
import type { RunEdit } from '@/hooks/viewer/usePatternEditor';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const RUN_HEIGHT = MIN_TOUCH_SIZE - spacing.xs;
/** Fixed, so that the canvas keeps its size. A part of one more line shows that the list scrolls. */
const RUN_LINE_COUNTS = { short: 1.3, tall: 2.2 };
const TALL_WINDOW_MIN_HEIGHT = 740;

function GapChip({ cellCount }: { cellCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.run, styles.gap]}>
      <Text variant="secondary">{t('viewer.row.gap', { cellCount })}</Text>
    </View>
  );
}

function RunChip({ run, isPlaced, onPress }: { run: Run; isPlaced: boolean; onPress: () => void }) {
  const styles = useStyles();
  const getColour = useColourLookup();
  const cellCount = run.cellIndices.length;
  if (run.colourId === null) return <GapChip cellCount={cellCount} />;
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

/** The runs of the current row, from the board's edge. It scrolls to the first one to place. */
export function RunList({ viewer, runEdit }: { viewer: Viewer; runEdit: RunEdit }) {
  const styles = useStyles();
  const { grid, placedMask, area, currentRow } = viewer;
  const isTall = useWindowDimensions().height >= TALL_WINDOW_MIN_HEIGHT;
  const height = RUN_LINE_COUNTS[isTall ? 'tall' : 'short'] * MIN_TOUCH_SIZE;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [runOffsets, setRunOffsets] = useState<Partial<Record<number, number>>>({});

  const rowRuns = listRowRuns(grid, area, currentRow, area.isMirrored);
  const leadingGap = rowRuns.at(0)?.colourId === null ? rowRuns[0] : undefined;
  const runs = rowRuns.filter((run) => run !== leadingGap);
  const skippedPegCount = countLeadingPegs(area) + (leadingGap?.cellIndices.length ?? 0);
  const nextRunIndex = runs.findIndex(
    (run) => run.colourId !== null && !areCellsPlaced(placedMask, run.cellIndices),
  );

  const nextRunOffset = runOffsets[nextRunIndex];
  useEffect(() => {
    if (nextRunOffset !== undefined) scrollRef.current?.scrollTo({ y: nextRunOffset });
  }, [nextRunOffset]);

  function renderRun(run: Run, index: number) {
    const { cellIndices } = run;
    const isPlaced = areCellsPlaced(placedMask, cellIndices);
    const toggleRun = () =>
      runEdit((editor) => editor.markCells(cellIndices, !isPlaced, cellIndices.at(-1)));
    function saveOffset({ nativeEvent }: LayoutChangeEvent) {
      setRunOffsets((offsets) => ({ ...offsets, [index]: nativeEvent.layout.y }));
    }
    return (
      <View key={cellIndices[0]} onLayout={saveOffset}>
        <RunChip run={run} isPlaced={isPlaced} onPress={toggleRun} />
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      style={{ flexGrow: 0, height }}
      contentContainerStyle={styles.runs}
    >
      {runs.length > 0 && skippedPegCount > 0 && <GapChip cellCount={skippedPegCount} />}
      {runs.map(renderRun)}
    </ScrollView>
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
