import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { useRestore } from '@/hooks/sharing/useRestore';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { DataCard } from '@/ui/sharing/DataCard';
import { ExportCard } from '@/ui/sharing/ExportCard';
import { RestorePreview } from '@/ui/sharing/RestorePreview';
import { TransferControl } from '@/ui/sharing/TransferControl';

export default function DataScreen() {
  const { t } = useTranslation();
  const restore = useRestore();
  const { state, verifiedExport, pickExport, closeExport } = restore;
  if (verifiedExport) return <RestorePreview source={verifiedExport} restore={restore} />;
  return (
    <Screen header={<Header title={t('settings.data')} />}>
      <ScrollBody>
        <ExportCard />
        <DataCard
          icon={ArchiveRestore}
          title={t('sharing.restore.title')}
          message={t('sharing.restore.message')}
        >
          <TransferControl
            state={state}
            progressLabel={t('sharing.checking')}
            onCancel={closeExport}
          >
            <Button variant="secondary" label={t('sharing.restore.pick')} onPress={pickExport} />
          </TransferControl>
        </DataCard>
      </ScrollBody>
    </Screen>
  );
}
