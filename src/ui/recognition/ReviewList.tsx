import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import type { RecognitionRow } from '@/recognition/review';
import { spacing } from '@/theme/tokens';

import { CardSegment } from '../components/Card';
import { ListBody } from '../components/ScreenBody';
import { SectionHeader } from '../components/Section';
import { ReviewOverview } from './ReviewOverview';
import { ReviewRow } from './ReviewRow';

function getSectionName(row: RecognitionRow) {
  if (row.kind === 'empty') return 'empty';
  return row.isFlagged ? 'flagged' : 'recognised';
}

interface ReviewListProps {
  draft: ReviewDraft;
  onOpenRow: (rowId: string) => void;
}

export function ReviewList({ draft, onOpenRow }: ReviewListProps) {
  const { t } = useTranslation();
  const { rows } = draft.summary;
  const sectionNames = rows.map(getSectionName);
  return (
    <ListBody
      data={rows}
      keyExtractor={(row) => row.id}
      ListHeaderComponent={<ReviewOverview draft={draft} />}
      renderItem={({ item: row, index }) => {
        const sectionName = getSectionName(row);
        const isFirst = sectionNames[index - 1] !== sectionName;
        return (
          <View style={isFirst && styles.section}>
            {isFirst && <SectionHeader title={t(`recognition.review.sections.${sectionName}`)} />}
            <CardSegment isFirst={isFirst} isLast={sectionNames[index + 1] !== sectionName}>
              <ReviewRow draft={draft} row={row} onPress={() => onOpenRow(row.id)} />
            </CardSegment>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
