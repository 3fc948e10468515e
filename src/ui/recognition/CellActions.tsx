import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import type { RecognitionRow } from '@/recognition/review';

import { Button } from '../components/Button';
import { HStack } from '../components/Stack';
import { RowColourPicker } from './RowColourPicker';

interface CellActionsProps {
  draft: ReviewDraft;
  /** The row of the selected cells. Undefined while none is selected. */
  row: RecognitionRow | undefined;
  onAssign: (colour: Colour | null) => void;
}

/** The edits of the selected cells. */
export function CellActions({ draft, row, onAssign }: CellActionsProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <HStack gap="sm" align="stretch">
        <Button
          fill
          variant="secondary"
          label={t('recognition.edit.markEmpty')}
          disabled={!row || row.kind === 'empty'}
          onPress={() => onAssign(null)}
        />
        <Button
          fill
          label={t('recognition.edit.changeColour')}
          disabled={!row}
          onPress={() => setIsPickerOpen(true)}
        />
      </HStack>
      {row && isPickerOpen && (
        <RowColourPicker
          draft={draft}
          row={row}
          onSelect={onAssign}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
