import { useTranslation } from 'react-i18next';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { getCellCoordinates } from '@/recognition/gridGeometry';
import type { RecognitionRow } from '@/recognition/review';

import { RowGroup } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { CellMapping } from './CellMapping';
import { useRowText } from './useRowText';

interface SelectedCellCardProps {
  draft: ReviewDraft;
  /** The row that holds the cell. */
  row: RecognitionRow | undefined;
  cellIndex: number | null;
}

export function SelectedCellCard({ draft, row, cellIndex }: SelectedCellCardProps) {
  const { t } = useTranslation();
  const { getRowTitle } = useRowText();
  return (
    <RowGroup>
      {row && cellIndex !== null ? (
        <ListRow
          leading={<CellMapping draft={draft} cellIndex={cellIndex} size={44} />}
          title={<Text variant="heading">{getRowTitle(row)}</Text>}
          subtitle={t(
            'recognition.cells.position',
            getCellCoordinates(draft.review.grid, cellIndex),
          )}
        />
      ) : (
        <ListRow
          title={t('recognition.compare.tapHint')}
          subtitle={t('recognition.compare.zoomHint')}
        />
      )}
    </RowGroup>
  );
}
