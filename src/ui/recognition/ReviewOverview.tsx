import { sumBy } from 'es-toolkit';
import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReviewDraft } from '@/hooks/recognition/useRecognitionDraft';
import { useColourLookup } from '@/hooks/useColours';
import { spacing } from '@/theme/tokens';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { closeScreen } from '../navigation';
import { PatternPreview } from '../patterns/PatternPreview';

function ReviewWarnings({ draft: { review, summary, brand } }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const brandAction = { label: t('recognition.review.changeBrand'), onPress: closeScreen };
  const missingEntries = summary.missingColourIds
    .map((colourId) => `${getColour(colourId).code} × ${review.legendCounts[colourId]}`)
    .join(', ');
  return (
    <>
      {review.warnings.map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          message={t(`recognition.review.warnings.${warning}`, { brand })}
          action={warning === 'otherBrand' ? brandAction : undefined}
        />
      ))}
      {missingEntries !== '' && (
        <Banner
          tone="warning"
          message={t('recognition.review.warnings.missingColours', { entries: missingEntries })}
        />
      )}
      {summary.pattern.palette.length === 0 && (
        <Banner tone="error" message={t('recognition.review.warnings.noBeads')} />
      )}
    </>
  );
}

/** The pattern as it stands, its totals, and warnings about the chart as a whole. */
export function ReviewOverview({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const getColour = useColourLookup();
  const { pattern, rows } = draft.summary;
  const beadCount = sumBy(rows, (row) => (row.kind === 'colour' ? row.count : 0));
  return (
    <VStack gap="md">
      <Card style={styles.card}>
        <PatternPreview grid={pattern} getColour={getColour} style={styles.preview} />
        <VStack fill gap="xs" align="flex-start">
          <HStack wrap>
            <Text variant="heading">{`${pattern.cols} × ${pattern.rows} · `}</Text>
            <Text variant="heading">{t('common.beadCount', { count: beadCount })}</Text>
          </HStack>
          <Text variant="secondary">
            {`${draft.brand} · ${t('common.colourCount', { count: pattern.palette.length })}`}
          </Text>
          <Button
            variant="secondary"
            isCompact
            icon={ImageIcon}
            label={t('recognition.compare.title')}
            style={styles.button}
            onPress={() => router.navigate('/recognition/compare')}
          />
        </VStack>
      </Card>
      <ReviewWarnings draft={draft} />
    </VStack>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  preview: { width: 104, height: 104 },
  button: { marginTop: spacing.xs },
});
