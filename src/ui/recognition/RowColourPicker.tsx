import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { listLikelyColourIds, type RecognitionRow } from '@/recognition/review';

import { ColourPickerSheet } from '../colours/ColourPickerSheet';

export interface RowPickerProps {
  draft: ReviewDraft;
  row: RecognitionRow;
  onSelect: (colour: Colour) => void;
  onClose: () => void;
}

/** Chooses another colour for cells of `row`: likely ones first, or else those of the pattern. */
export function RowColourPicker({ draft: { summary, brand }, row, ...callbacks }: RowPickerProps) {
  const { t } = useTranslation();
  const likelyIds = listLikelyColourIds(row, summary);
  const hasLikelyIds = likelyIds.length > 0;
  return (
    <ColourPickerSheet
      title={t('recognition.edit.changeColour')}
      initialBrand={brand}
      suggestedColourIds={hasLikelyIds ? likelyIds : summary.pattern.palette}
      suggestionLabel={t(hasLikelyIds ? 'recognition.edit.likely' : 'recognition.edit.inPattern')}
      {...callbacks}
    />
  );
}
