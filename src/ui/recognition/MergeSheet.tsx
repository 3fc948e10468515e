import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { computeDeltaE } from '@/core/colourSpace';
import { useColourLookup } from '@/hooks/useColours';

import { BottomSheet } from '../components/BottomSheet';
import { CardSegment } from '../components/Card';
import { ListBody } from '../components/ScreenBody';
import { ReviewRow } from './ReviewRow';
import type { RowPickerProps } from './RowColourPicker';
import { useRowText } from './useRowText';

/** Chooses the row that takes over the cells of `row`. The nearest colours come first. */
export function MergeSheet({ draft, row, onSelect, onClose }: RowPickerProps) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { getRowTitle } = useRowText();
  const referenceId = row.colourId ?? row.alternativeColourIds.at(0);
  const targetRows = sortBy(
    draft.summary.rows.filter(({ kind, id }) => kind === 'colour' && id !== row.id),
    [({ id }) => (referenceId ? computeDeltaE(getColour(id).lab, getColour(referenceId).lab) : 0)],
  );
  return (
    <BottomSheet
      title={t('recognition.edit.mergeTitle', { name: getRowTitle(row) })}
      onClose={onClose}
      isFullHeight
    >
      <ListBody
        data={targetRows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === targetRows.length - 1}>
            <ReviewRow draft={draft} row={item} onPress={() => onSelect(getColour(item.id))} />
          </CardSegment>
        )}
      />
    </BottomSheet>
  );
}
