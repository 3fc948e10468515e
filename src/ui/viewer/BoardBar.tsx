import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { getPegIndex } from '@/core/canvas/viewArea';
import { containsCell } from '@/core/cellRect';
import { getPlacedPercentage } from '@/core/project';
import { countBeads } from '@/core/usage';
import type { AreaUsage } from '@/hooks/viewer/useAreaUsage';
import type { Viewer } from '@/hooks/viewer/useViewer';
import { playHaptic } from '@/services/device/haptics';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { IconButton } from '../components/IconButton';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

/** Steps through the boards. The view of all boards lies between the last and the first. */
export function BoardBar({ viewer, usage }: { viewer: Viewer; usage: AreaUsage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { area, board, boards, currentCell } = viewer;
  const total = boards.length;
  const number = board?.number ?? 0;
  const currentBoard = boards.find(
    (candidate) => currentCell && containsCell(candidate, currentCell),
  );

  /** 0 is the view of all boards. */
  function openBoardNumber(nextNumber: number) {
    playHaptic('selection');
    viewer.openBoard(boards.find((candidate) => candidate.number === nextNumber) ?? null);
  }

  const title = board
    ? t('viewer.boards.current', { number, total })
    : t('viewer.boards.all', { total });
  const caption =
    currentCell && currentBoard && containsCell(area, currentCell)
      ? t('viewer.boards.position', {
          number: currentBoard.number,
          row: getPegIndex(area.layout, 'row', currentCell.row) + 1,
          col: getPegIndex(area.layout, 'col', currentCell.col) + 1,
        })
      : t('common.beadCount', { count: countBeads(usage.plannedUsage) });

  return (
    <HStack style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('viewer.boards.previous')}
        onPress={() => openBoardNumber(board ? number - 1 : total)}
      />
      <Touchable
        style={styles.summary}
        onPress={() => openBoardNumber(board ? 0 : (currentBoard?.number ?? 1))}
      >
        <Text variant="label" align="center">
          {title} · {t('viewer.placed', { percentage: getPlacedPercentage(usage) })}
        </Text>
        <Text variant="caption" align="center">
          {caption}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('viewer.boards.next')}
        onPress={() => openBoardNumber(number + 1)}
      />
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingHorizontal: spacing.xs, borderBottomWidth: 1, borderColor: colors.border },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
