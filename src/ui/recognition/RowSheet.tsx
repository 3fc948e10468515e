import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Merge from 'lucide-react-native/icons/merge';
import Palette from 'lucide-react-native/icons/palette';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { useCellAssignment } from '@/hooks/recognition/useCellAssignment';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useColourLookup } from '@/hooks/useColours';
import { listLikelyColourIds, listRowCells, type RecognitionRow } from '@/recognition/review';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { CellMapping } from './CellMapping';
import { LikelyColours } from './LikelyColours';
import { MergeSheet } from './MergeSheet';
import { RowStatus } from './ReviewRow';
import { RowColourPicker } from './RowColourPicker';
import { useRowText } from './useRowText';

interface RowSheetProps {
  draft: ReviewDraft;
  row: RecognitionRow;
  onClose: () => void;
}

/** The edits of a whole row. */
export function RowSheet({ draft, row, onClose }: RowSheetProps) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { getRowTitle } = useRowText();
  const assignCells = useCellAssignment(draft);
  const [page, setPage] = useState<'menu' | 'colour' | 'merge'>('menu');
  const colour = row.colourId === null ? null : getColour(row.colourId);

  function assignRow(nextColour: Colour | null) {
    onClose();
    assignCells(listRowCells(row), nextColour);
  }

  function openCells() {
    onClose();
    router.navigate({ pathname: '/recognition/cells', params: { rowId: row.id } });
  }

  const pageProps = { draft, row, onSelect: assignRow, onClose: () => setPage('menu') };
  if (page === 'colour') return <RowColourPicker {...pageProps} />;
  if (page === 'merge') return <MergeSheet {...pageProps} />;

  const canMerge = draft.summary.pattern.palette.some((colourId) => colourId !== row.colourId);
  const actions = compact([
    { label: t('recognition.edit.changeColour'), icon: Palette, onPress: () => setPage('colour') },
    canMerge && {
      label: t('recognition.edit.merge'),
      icon: Merge,
      onPress: () => setPage('merge'),
    },
    { label: t('recognition.edit.showCells'), icon: LayoutGrid, onPress: openCells },
    colour && {
      label: t('recognition.edit.markEmpty'),
      icon: Eraser,
      onPress: () => assignRow(null),
    },
  ]);
  const acceptLabel = colour
    ? t('recognition.edit.accept', { code: colour.code })
    : t('recognition.edit.markEmpty');

  return (
    <BottomSheet
      title={getRowTitle(row)}
      onClose={onClose}
      footer={row.isFlagged && <Button label={acceptLabel} onPress={() => assignRow(colour)} />}
    >
      <Card>
        <HStack gap="md">
          <CellMapping draft={draft} cellIndex={row.exampleCellIndex} size={64} />
          <VStack fill>
            <Text variant="bodyStrong">{t('recognition.cellCount', { count: row.count })}</Text>
            <RowStatus row={row} />
          </VStack>
        </HStack>
      </Card>
      <LikelyColours
        colours={listLikelyColourIds(row, draft.summary).map(getColour)}
        onSelect={assignRow}
      />
      <RowGroup>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow key={label} title={label} leading={<Icon icon={icon} />} onPress={onPress} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
