import { xor } from 'es-toolkit';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { planRestore } from '@/core/restorePlan';
import { applyRecords, EMPTY_TABLES, type Tables } from '@/db/tables';
import { useLimitGuard } from '@/hooks/billing/useEntitlement';
import type { Restore } from '@/hooks/sharing/useRestore';
import { useDatabase } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import type { VerifiedExport } from '@/services/sharing/exportFile';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { VStack } from '../components/Stack';
import { SwitchRow } from '../components/SwitchRow';
import { DataCard } from './DataCard';
import { DataSummary } from './DataSummary';
import { TransferControl } from './TransferControl';

function countActiveProjects(tables: Tables, projectIds: Iterable<string>): number {
  return [...projectIds].filter((projectId) => !tables.completion.has(projectId)).length;
}

/** What an export holds and what restoring it would change. */
export function RestorePreview({ source, restore }: { source: VerifiedExport; restore: Restore }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const database = useDatabase();
  const runWithinLimit = useLimitGuard();
  const { manifest, records, invalidRecordCount } = source;
  const [exportedTables] = useState(() => applyRecords(EMPTY_TABLES, records));
  const [{ newerRecords, deletedProjects }] = useState(() =>
    planRestore(database.getAllRecords(), records),
  );
  const [recoveredIds, setRecoveredIds] = useState<string[]>([]);
  const omittedImageCount = manifest.omittedImages.length;

  /** The project limit applies only to bringing deleted projects back, never to other data. */
  function requestRestore(): void {
    const run = () => void restore.startRestore(source, recoveredIds);
    const tables = applyRecords(database.getTables(), newerRecords);
    const recoveredCount = countActiveProjects(tables, recoveredIds);
    if (recoveredCount === 0) return run();
    const amount = countActiveProjects(tables, tables.project.keys()) + recoveredCount;
    runWithinLimit({ limitName: 'activeProjects', amount, run });
  }

  const summary = (
    <VStack gap="md">
      <DataCard
        icon={ArchiveRestore}
        title={t('sharing.restore.exportedAt', { date: formatDateTime(manifest.exportedAt) })}
        message={t(
          newerRecords.length > 0 ? 'sharing.restore.hasNewData' : 'sharing.restore.nothingNew',
        )}
      >
        <DataSummary
          projects={exportedTables.project.size}
          stockChanges={exportedTables.stockChange.size}
          images={manifest.images.length}
        />
      </DataCard>
      {omittedImageCount > 0 && (
        <Banner
          tone="warning"
          message={t('sharing.restore.omittedImages', { count: omittedImageCount })}
        />
      )}
      {invalidRecordCount > 0 && (
        <Banner
          tone="warning"
          message={t('sharing.restore.invalidRecords', { count: invalidRecordCount })}
        />
      )}
      {deletedProjects.length > 0 && (
        <Banner message={t('sharing.restore.deletedProjects', { count: deletedProjects.length })} />
      )}
    </VStack>
  );
  const deletedProjectRows = createSectionRows({
    key: 'deleted',
    title: t('sharing.restore.recover'),
    items: deletedProjects,
    renderItem: ({ id, title }) => (
      <SwitchRow
        title={title}
        value={recoveredIds.includes(id)}
        onChange={() => setRecoveredIds(xor(recoveredIds, [id]))}
      />
    ),
  });
  const footer = (
    <TransferControl state={restore.state} progressLabel={t('sharing.restore.progress')}>
      {newerRecords.length + recoveredIds.length > 0 ? (
        <Button label={t('sharing.restore.action')} onPress={requestRestore} />
      ) : (
        <Button label={t('common.done')} onPress={restore.closeExport} />
      )}
    </TransferControl>
  );

  return (
    <Screen header={<Header title={t('sharing.restore.title')} />} footer={footer}>
      <SectionedList header={summary} sections={[deletedProjectRows]} />
    </Screen>
  );
}
