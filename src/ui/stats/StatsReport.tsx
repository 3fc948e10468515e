import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Stats } from '@/core/stats';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { spacing } from '@/theme/tokens';

import { Button } from '../components/Button';
import { Card, CardSegment } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { ListBody } from '../components/ScreenBody';
import { SectionHeader } from '../components/Section';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { StatsIllustration } from './StatsIllustration';
import { CompletionListRow } from './CompletionListRow';
import { ConsumptionCard } from './ConsumptionCard';
import { TopColours } from './TopColours';

function TotalCard({ label, value }: { label: string; value: string }) {
  const { hasLargeText } = useLayout();
  return (
    <Card accessible style={[styles.totalCard, hasLargeText && styles.fullWidth]}>
      <Text variant="caption">{label}</Text>
      <Text variant="subtitle">{value}</Text>
    </Card>
  );
}

function NoCompletionsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<StatsIllustration />}
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button label={t('stats.empty.action')} onPress={() => router.navigate('/projects')} />
    </EmptyState>
  );
}

export const StatsReport = memo(function StatsReport({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatters();
  const { completions, topColours, timerSeconds } = stats;

  const summary = (
    <VStack gap="md">
      {completions.length > 0 ? <ConsumptionCard stats={stats} /> : <NoCompletionsState />}
      <HStack gap="md" align="stretch" wrap>
        <TotalCard label={t('stats.projectsCompleted')} value={formatNumber(completions.length)} />
        <TotalCard label={t('projects.timer.timeSpent')} value={formatDuration(timerSeconds)} />
      </HStack>
      {topColours.length > 0 && <TopColours topColours={topColours} />}
      {completions.length > 0 && <SectionHeader title={t('stats.completedProjects')} />}
    </VStack>
  );

  return (
    <ListBody
      data={completions}
      keyExtractor={(completion) => completion.projectId}
      ListHeaderComponent={summary}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === completions.length - 1}>
          <CompletionListRow completion={item} />
        </CardSegment>
      )}
    />
  );
});

const styles = StyleSheet.create({
  totalCard: { flex: 1, gap: 0, paddingVertical: spacing.md, paddingRight: spacing.sm },
  fullWidth: { minWidth: '100%' },
});
