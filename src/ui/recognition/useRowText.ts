import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useColourLookup } from '@/hooks/useColours';
import type { RecognitionRow } from '@/recognition/review';

/** Only the user can be certain. */
const MAX_SHOWN_PERCENTAGE = 99;

export function useRowText() {
  const { t } = useTranslation();
  const getColour = useColourLookup();

  function getRowTitle({ kind, id }: RecognitionRow): string {
    return kind === 'colour' ? getColour(id).code : t(`recognition.row.${kind}`);
  }

  function getRowDetail(row: RecognitionRow): string | null {
    const { legendCount, alternativeColourIds, flaggedCellCount } = row;
    if (legendCount === row.count) return t('recognition.row.legendMatches');
    if (legendCount !== null) return t('recognition.row.legendDiffers', { legendCount });
    if (row.isFlagged) {
      const colourId = alternativeColourIds.at(0);
      return colourId ? t('recognition.row.alternative', { code: getColour(colourId).code }) : null;
    }
    return flaggedCellCount > 0 ? t('recognition.row.flaggedCells', { flaggedCellCount }) : null;
  }

  function getRowStatus(row: RecognitionRow): string {
    if (row.kind !== 'colour') return t(`recognition.row.${row.kind}Status`);
    const percentage = Math.min(MAX_SHOWN_PERCENTAGE, Math.floor(row.confidence * 100));
    const confidence = row.edited
      ? t('recognition.row.edited')
      : t('recognition.row.confidence', { percentage });
    return compact([confidence, getRowDetail(row)]).join(' · ');
  }

  return { getRowTitle, getRowStatus };
}
