import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Project } from '@/core/project';
import { countBeads } from '@/core/usage';
import { useColourLookup } from '@/hooks/useColours';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { Bead } from '../colours/Bead';
import { CardSegment } from '../components/Card';
import { ListRow, type ListRowProps } from '../components/ListRow';
import { SectionHeader } from '../components/Section';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';
import { openColour } from '../navigation';

// The parts of the planned and actual table. Project detail's virtualised list arranges them.

interface CountsRowProps extends ListRowProps {
  plannedCount: number;
  /** Null until the project is completed. */
  actualCount: number | null;
}

function CountsRow({ plannedCount, actualCount, ...rowProps }: CountsRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const columns = (
    <HStack>
      <Text variant="bodyStrong" style={styles.column}>
        {formatNumber(plannedCount)}
      </Text>
      <Text variant={actualCount === null ? 'secondary' : 'bodyStrong'} style={styles.column}>
        {actualCount === null ? '–' : formatNumber(actualCount)}
      </Text>
    </HStack>
  );
  const columnNames = `${t('projects.usage.planned')}, ${t('projects.usage.actual')}`;
  return <ListRow accessible accessibilityHint={columnNames} trailing={columns} {...rowProps} />;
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
  return (
    <CardSegment isFirst={isFirst} isLast={false}>
      <CountsRow
        leading={<Bead colour={colour} size={28} />}
        title={
          <Text variant="bodyStrong">
            {colour.code} <Text variant="caption">{colour.brand}</Text>
          </Text>
        }
        plannedCount={plannedUsage[colourId] ?? 0}
        actualCount={completion && (completion.actualUsage[colourId] ?? 0)}
        onPress={() => openColour(colourId)}
      />
    </CardSegment>
  );
}

export function UsageTotalRow({ project, isFirst }: Omit<UsageRowProps, 'colourId'>) {
  const { t } = useTranslation();
  const { plannedUsage, completion } = project;
  return (
    <CardSegment isFirst={isFirst} isLast>
      <CountsRow
        title={<Text variant="bodyStrong">{t('projects.usage.total')}</Text>}
        subtitle={completion?.deductsStock === false && t('projects.usage.notDeducted')}
        plannedCount={countBeads(plannedUsage)}
        actualCount={completion && countBeads(completion.actualUsage)}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 68, paddingLeft: spacing.sm, textAlign: 'right' },
  // A row's padding and the card's border.
  columnTitles: { paddingRight: spacing.md + 1 },
});
