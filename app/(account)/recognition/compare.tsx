import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCellAssignment } from '@/hooks/recognition/useCellAssignment';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { CanvasLayout } from '@/ui/recognition/CanvasLayout';
import { CellActions } from '@/ui/recognition/CellActions';
import { CompareCanvas } from '@/ui/recognition/CompareCanvas';
import { ReviewRoute } from '@/ui/recognition/ReviewRoute';
import { SelectedCellCard } from '@/ui/recognition/SelectedCellCard';

function Comparison({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const assignCells = useCellAssignment(draft);
  const [opacity, setOpacity] = useState(1);
  const [cellIndex, setCellIndex] = useState<number | null>(null);
  const row = draft.summary.rows.find(
    ({ cellIndices }) => cellIndex !== null && cellIndices.includes(cellIndex),
  );

  return (
    <Screen
      width="full"
      header={<Header title={t('recognition.compare.title')} />}
      footer={
        <CellActions
          draft={draft}
          row={row}
          onAssign={(colour) => cellIndex !== null && assignCells([cellIndex], colour)}
        />
      }
    >
      <CanvasLayout
        canvas={
          <CompareCanvas
            draft={draft}
            opacity={opacity}
            selectedCellIndex={cellIndex}
            onSelectCell={setCellIndex}
          />
        }
      >
        <SegmentedControl
          label={t('recognition.compare.title')}
          options={[
            { value: 0, label: t('recognition.compare.original') },
            { value: 0.5, label: t('recognition.compare.both') },
            { value: 1, label: t('recognition.compare.result') },
          ]}
          value={opacity}
          onChange={setOpacity}
        />
        <SelectedCellCard draft={draft} row={row} cellIndex={cellIndex} />
      </CanvasLayout>
    </Screen>
  );
}

export default function RecognitionCompareScreen() {
  return <ReviewRoute component={Comparison} />;
}
