import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCellAssignment } from '@/hooks/recognition/useCellAssignment';
import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { closeScreen } from '@/ui/navigation';
import { CellActions } from '@/ui/recognition/CellActions';
import { CellList } from '@/ui/recognition/CellList';
import { ReviewRoute } from '@/ui/recognition/ReviewRoute';
import { SelectionChips } from '@/ui/recognition/SelectionChips';
import { useRowText } from '@/ui/recognition/useRowText';

function RowCells({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const { rowId } = useLocalSearchParams<{ rowId: string }>();
  const { getRowTitle } = useRowText();
  const assignCells = useCellAssignment(draft);
  const [selection, setSelection] = useState<ReadonlySet<number>>(new Set());
  const row = draft.summary.rows.find(({ id }) => id === rowId);

  // An edit or an undo changes which cells the row has.
  const [selectionRow, setSelectionRow] = useState(row);
  if (selectionRow !== row) {
    setSelectionRow(row);
    setSelection(new Set());
  }

  const hasCells = row !== undefined;
  useEffect(() => {
    if (!hasCells) closeScreen();
  }, [hasCells]);

  if (!row) return <Screen />;
  const selectionProps = { draft, row, selection, onChange: setSelection };
  const subtitle =
    selection.size > 0
      ? t('recognition.cells.selected', { selected: selection.size, total: row.count })
      : t('recognition.cellCount', { count: row.count });
  return (
    <Screen
      width="grid"
      header={<Header title={getRowTitle(row)} subtitle={subtitle} />}
      footer={
        <CellActions
          draft={draft}
          row={selection.size > 0 ? row : undefined}
          onAssign={(colour) => assignCells([...selection], colour)}
        />
      }
    >
      <SelectionChips {...selectionProps} />
      <CellList {...selectionProps} />
    </Screen>
  );
}

export default function RecognitionCellsScreen() {
  return <ReviewRoute component={RowCells} />;
}
