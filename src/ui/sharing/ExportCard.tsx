import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import { selectMediaKeys } from '@/db/selectors/media';
import { useShareArchive } from '@/hooks/sharing/useShareArchive';
import { useTables } from '@/hooks/useDatabase';
import { writeExport } from '@/services/sharing/exportFile';

import { Button } from '../components/Button';
import { DataCard } from './DataCard';
import { DataSummary } from './DataSummary';
import { TransferControl } from './TransferControl';

export function ExportCard() {
  const { t } = useTranslation();
  const projectCount = useTables((tables) => tables.project.size);
  const stockChangeCount = useTables((tables) => tables.stockChange.size);
  const imageKeys = useTables(selectMediaKeys);
  const { state, shareArchive, cancelTransfer } = useShareArchive();
  return (
    <DataCard
      icon={Archive}
      title={t('sharing.export.title')}
      message={t('sharing.export.message')}
    >
      <DataSummary
        projects={projectCount}
        stockChanges={stockChangeCount}
        images={imageKeys.length}
      />
      <TransferControl
        state={state}
        progressLabel={t('sharing.export.progress')}
        onCancel={cancelTransfer}
      >
        <Button
          label={t('sharing.export.action')}
          onPress={() => shareArchive(imageKeys, writeExport)}
        />
      </TransferControl>
    </DataCard>
  );
}
