import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { containsCell, getCellIndex, getGridRect } from '@/core/cellRect';
import { listRowRuns } from '@/core/placement';
import { getPlacedPercentage } from '@/core/project';
import { useColourLookup } from '@/hooks/useColours';
import type { Viewer } from '@/hooks/viewer/useViewer';

import { Header } from '../components/Header';
import { IconButton } from '../components/IconButton';

/** Holds a subtitle of two lines, so that the cells do not move between one tap and the next. */
const MIN_HEIGHT = 74;
const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', `-${WORD_JOINER}`);
}

function useSubtitleParts({ project, grid, boards, currentCell }: Viewer): string[] {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  if (!currentCell) {
    return [
      `${grid.cols} × ${grid.rows}`,
      t('viewer.placed', { percentage: getPlacedPercentage(project) }),
    ];
  }
  const position = t('viewer.position', { row: currentCell.row + 1, col: currentCell.col + 1 });
  const rect = boards.find((board) => containsCell(board, currentCell)) ?? getGridRect(grid);
  const run = listRowRuns(grid, rect, currentCell.row).find(({ cellIndices }) =>
    cellIndices.includes(getCellIndex(grid, currentCell)),
  );
  if (!run?.colourId) return [position];
  return [
    position,
    t('viewer.run', { code: getColour(run.colourId).code, count: run.cellIndices.length }),
  ];
}

interface ViewerHeaderProps {
  viewer: Viewer;
  canUndo: boolean;
  onUndo: () => void;
  onOpenMenu: () => void;
}

export function ViewerHeader({ viewer, canUndo, onUndo, onOpenMenu }: ViewerHeaderProps) {
  const { t } = useTranslation();
  const parts = useSubtitleParts(viewer);
  const subtitle = (viewer.area.isMirrored ? [t('viewer.mirrored'), ...parts] : parts)
    .map(preventLineBreaks)
    .join(' · ');
  return (
    <View style={styles.header}>
      <Header
        title={viewer.project.title}
        subtitle={subtitle}
        actions={
          <>
            <IconButton
              icon={Undo2}
              label={t('common.undo')}
              disabled={!canUndo}
              onPress={onUndo}
            />
            <IconButton icon={Ellipsis} label={t('common.more')} onPress={onOpenMenu} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_HEIGHT, justifyContent: 'center' } });
