import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '@/core/project';
import { countBeads } from '@/core/usage';
import { useColourLookup } from '@/hooks/useColours';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { CardSegment } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/Section';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';

// The parts of the planned and actual table. Project detail's virtualised list arranges them.

/** `actualCount` is null until the project is completed. */
function useCountColumns(name: string, plannedCount: number, actualCount: number | null) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const plannedText = formatNumber(plannedCount);
  const actualText = actualCount === null ? null : formatNumber(actualCount);
  const labelParts = [
    name,
    `${t('projects.usage.planned')} ${plannedText}`,
    actualText && `${t('projects.usage.actual')} ${actualText}`,
  ];
  return {
    label: labelParts.filter(Boolean).join(', '),
    columns: (
      <HStack>
        <Text variant="bodyStrong" style={styles.column}>
          {plannedText}
        </Text>
        <Text variant={actualText ? 'bodyStrong' : 'secondary'} style={styles.column}>
          {actualText ?? '–'}
        </Text>
      </HStack>
    ),
  };
}

export function UsageHeader() {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={t('projects.usage.title')}
      trailing={
        <HStack style={styles.columnTitles}>
          <Text variant="secondary" style={styles.column}>
            {t('projects.usage.planned')}
          </Text>
          <Text variant="secondary" style={styles.column}>
            {t('projects.usage.actual')}
          </Text>
        </HStack>
      }
    />
  );
}

interface UsageRowProps {
  project: Project;
  colourId: string;
  isFirst: boolean;
}

export function UsageRow({ project, colourId, isFirst }: UsageRowProps) {
  const colour = useColourLookup()(colourId);
  const { plannedUsage, completion } = project;
  const { label, columns } = useCountColumns(
    colour.code,
    plannedUsage[colourId] ?? 0,
    completion && (completion.actualUsage[colourId] ?? 0),
  );
  return (
    <CardSegment isFirst={isFirst} isLast={false}>
      <ListRow
        aria-label={label}
        leading={<Bead colour={colour} size={28} />}
        title={
          <Text variant="bodyStrong">
            {colour.code} <Text variant="caption">{colour.brand}</Text>
          </Text>
        }
        trailing={columns}
        onPress={() => router.push(`/colour/${colourId}`)}
      />
    </CardSegment>
  );
}

export function UsageTotalRow({ project, isFirst }: Omit<UsageRowProps, 'colourId'>) {
  const { t } = useTranslation();
  const { plannedUsage, completion } = project;
  const title = t('projects.usage.total');
  const { label, columns } = useCountColumns(
    title,
    countBeads(plannedUsage),
    completion && countBeads(completion.actualUsage),
  );
  return (
    <CardSegment isFirst={isFirst} isLast>
      <ListRow
        accessible
        role="group"
        aria-label={label}
        title={<Text variant="bodyStrong">{title}</Text>}
        subtitle={completion?.deductsStock === false && t('projects.usage.notDeducted')}
        trailing={columns}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 68, paddingLeft: spacing.sm, textAlign: 'right' },
  // A row's padding and the card's border.
  columnTitles: { paddingRight: spacing.md + 1 },
});
