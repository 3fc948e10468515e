import Move from 'lucide-react-native/icons/move';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCentredOffset } from '@/core/boards';
import { MAX_PATTERN_SIZE } from '@/core/limits';
import { STANDARD_BOARD_SIZES } from '@/core/settings';
import type { Viewer } from '@/hooks/viewer/useViewer';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { RowGroup } from '../components/Card';
import { createIntegerSchema } from '../components/fieldSchemas';
import { IconButton } from '../components/IconButton';
import { InputSheet } from '../components/InputSheet';
import { ListRow } from '../components/ListRow';
import { SegmentedControl, type Option } from '../components/SegmentedControl';
import { HStack, VStack } from '../components/Stack';
import { Stepper } from '../components/Stepper';
import { Text } from '../components/Text';

const OFFSET_NAMES = ['boardOffsetCols', 'boardOffsetRows'] as const;

type SizeChoice = number | 'off' | 'custom';

function ShiftSheet({ viewer, onClose }: { viewer: Viewer; onClose: () => void }) {
  const { t } = useTranslation();
  const { grid, area, progress, boards, updateProgress } = viewer;
  const labels = {
    boardOffsetCols: t(
      area.isMirrored ? 'viewer.boards.mirroredOffsetCols' : 'viewer.boards.boardOffsetCols',
    ),
    boardOffsetRows: t('viewer.boards.boardOffsetRows'),
  };

  function centrePattern() {
    updateProgress({
      boardOffsetCols: getCentredOffset(grid.cols, progress.boardSize),
      boardOffsetRows: getCentredOffset(grid.rows, progress.boardSize),
    });
  }

  return (
    <BottomSheet
      title={t('viewer.boards.shift')}
      onClose={onClose}
      footer={
        <HStack gap="sm">
          <Button
            fill
            variant="secondary"
            label={t('viewer.boards.centre')}
            onPress={centrePattern}
          />
          <Button fill label={t('common.done')} onPress={onClose} />
        </HStack>
      }
    >
      <RowGroup>
        {OFFSET_NAMES.map((name) => (
          <ListRow
            key={name}
            title={labels[name]}
            control={
              <Stepper
                label={labels[name]}
                value={progress[name]}
                min={0}
                max={progress.boardSize - 1}
                onChange={(value) => updateProgress({ [name]: value })}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="secondary">{t('viewer.boards.needed', { count: boards.length })}</Text>
    </BottomSheet>
  );
}

export function BoardsPanel({ viewer }: { viewer: Viewer }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'size' | 'shift' | null>(null);
  const { splitIntoBoards, boardSize } = viewer.progress;
  const isStandardSize = STANDARD_BOARD_SIZES.includes(boardSize);
  const sizeChoice = isStandardSize ? boardSize : 'custom';
  const options: Option<SizeChoice>[] = [
    { value: 'off', label: t('viewer.boards.off') },
    ...STANDARD_BOARD_SIZES.map((size) => ({ value: size, label: String(size) })),
    { value: 'custom', label: isStandardSize ? t('viewer.boards.custom') : `${boardSize}…` },
  ];

  function splitPattern(size: number) {
    const offsets = size === boardSize ? {} : { boardOffsetCols: 0, boardOffsetRows: 0 };
    viewer.openBoard(null);
    viewer.updateProgress({ splitIntoBoards: true, boardSize: size, ...offsets });
  }

  function chooseSize(choice: SizeChoice) {
    if (choice === 'off') viewer.updateProgress({ splitIntoBoards: false });
    else if (choice === 'custom') setSheet('size');
    else splitPattern(choice);
  }

  function openShiftSheet() {
    viewer.openBoard(null);
    setSheet('shift');
  }

  return (
    <>
      <Text variant="caption">{t('viewer.boards.hint')}</Text>
      <HStack gap="sm">
        <VStack fill>
          <SegmentedControl
            label={t('viewer.boards.size')}
            options={options}
            value={splitIntoBoards ? sizeChoice : 'off'}
            onChange={chooseSize}
          />
        </VStack>
        <IconButton
          variant="secondary"
          icon={Move}
          label={t('viewer.boards.shift')}
          disabled={!splitIntoBoards}
          onPress={openShiftSheet}
        />
      </HStack>
      {sheet === 'shift' && <ShiftSheet viewer={viewer} onClose={() => setSheet(null)} />}
      {sheet === 'size' && (
        <InputSheet
          title={t('viewer.boards.size')}
          hint={t('viewer.boards.hint')}
          inputMode="numeric"
          initialText={String(boardSize)}
          schema={createIntegerSchema(t, 1, MAX_PATTERN_SIZE)}
          onSubmit={splitPattern}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
