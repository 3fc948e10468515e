import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { expandToClusters, hasMixedConfidence, listRowCells } from '@/recognition/review';
import { GUTTER, spacing } from '@/theme/tokens';

import { Chip, ChipRow } from '../components/Chip';
import { Text } from '../components/Text';
import type { CellSelectionProps } from './CellList';

export function SelectionChips({ draft, row, selection, onChange }: CellSelectionProps) {
  const { t } = useTranslation();
  const hasSelection = selection.size > 0;
  return (
    <View style={styles.frame}>
      <Text variant="secondary">{t('recognition.cells.hint')}</Text>
      <ChipRow>
        <Chip
          label={t(hasSelection ? 'common.clear' : 'recognition.cells.selectAll')}
          onPress={() => onChange(new Set(hasSelection ? [] : listRowCells(row)))}
        />
        {hasSelection && row.kind !== 'empty' && (
          <Chip
            label={t('recognition.cells.selectSimilar')}
            onPress={() => onChange(expandToClusters(draft.review, selection))}
          />
        )}
        {!hasSelection && hasMixedConfidence(row) && (
          <Chip
            label={t('recognition.cells.selectFlagged')}
            onPress={() => onChange(new Set(row.cellIndices.slice(0, row.flaggedCellCount)))}
          />
        )}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs, gap: spacing.xs },
});
