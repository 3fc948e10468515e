import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import type { Colour } from '@/core/colour';
import { computeShortfall } from '@/core/plan';
import type { Project } from '@/core/project';
import type { LedgerEntry } from '@/core/stock';
import { EMPTY_GROUP } from '@/db/selectors/memoize';
import { selectReservedCounts } from '@/db/selectors/plan';
import { selectReservingProjects } from '@/db/selectors/shopping';
import { selectLedgers } from '@/db/selectors/stock';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { Badge } from '../components/Badge';
import { Card } from '../components/Card';
import { Header } from '../components/Header';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { Text } from '../components/Text';
import { ColourActions } from './ColourActions';
import { ColourSummary } from './ColourSummary';
import { CountColumn } from './CountColumn';
import { HistoryRow } from './HistoryRow';

function ReservationRow({ project, colourId }: { project: Project; colourId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const placed = project.placedUsage[colourId];
  return (
    <ListRow
      title={project.title}
      subtitle={placed ? t('stock.detail.placed', { placed }) : undefined}
      trailing={<CountColumn value={formatNumber(project.plannedUsage[colourId])} />}
      hasChevron
      onPress={() => router.push(`/project/${project.id}`)}
    />
  );
}

function ColourLists({ colour, ledger }: { colour: Colour; ledger: readonly LedgerEntry[] }) {
  const { t } = useTranslation();
  const colourId = colour.id;
  const count = ledger.at(-1)?.countAfter ?? 0;
  const projects = useTables(selectReservingProjects).get(colourId) ?? [];
  const reservedCount = useTables(selectReservedCounts)[colourId] ?? 0;
  const shortfall = computeShortfall(reservedCount, count);

  const sections = [
    createSectionRows({
      key: 'reservations',
      title: t('stock.detail.reservedBy'),
      trailing: shortfall ? (
        <Badge tone="warning" label={t('plan.check.status.short', { shortfall })} />
      ) : (
        t('stock.detail.free', { free: count - reservedCount })
      ),
      items: projects,
      renderItem: (project) => <ReservationRow project={project} colourId={colourId} />,
    }),
    createSectionRows({
      key: 'history',
      title: t('stock.detail.history'),
      items: [...ledger].reverse(),
      renderItem: (ledgerEntry) => <HistoryRow {...ledgerEntry} />,
    }),
  ];
  const emptyHistory = (
    <Section title={t('stock.detail.history')}>
      <Card>
        <Text variant="secondary">{t('stock.detail.noHistory')}</Text>
      </Card>
    </Section>
  );

  return (
    <SectionedList
      header={<ColourSummary colour={colour} />}
      sections={sections}
      footer={ledger.length === 0 ? emptyHistory : undefined}
    />
  );
}

export function ColourDetail({ colour }: { colour: Colour }) {
  const ledger = useTables((tables) => selectLedgers(tables).get(colour.id) ?? EMPTY_GROUP);
  // The count responds first, and the lists follow in a later render.
  const listedLedger = useDeferredValue(ledger);
  return (
    <Screen
      header={
        <Header
          title={`${colour.brand} ${colour.code}`}
          actions={<ColourActions colour={colour} />}
        />
      }
    >
      <ColourLists colour={colour} ledger={listedLedger} />
    </Screen>
  );
}
