import { useTranslation } from 'react-i18next';

import { getRecordKey } from '@/core/records';
import { useSyncState } from '@/hooks/account/useSyncState';
import { useSyncProblems } from '@/hooks/account/useSyncStatus';
import { useAccount } from '@/providers/accountContext';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ListBody } from '@/ui/components/ScreenBody';
import { RefusedUploadCard } from '@/ui/sync/RefusedUploadCard';
import { RejectionCard } from '@/ui/sync/RejectionCard';
import { SyncSummary } from '@/ui/sync/SyncSummary';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const problems = useSyncProblems();
  const isSyncing = useSyncState((state) => state.isSyncing);
  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={<Button label={t('sync.syncNow')} isLoading={isSyncing} onPress={sync.syncNow} />}
    >
      <ListBody
        data={problems}
        ListHeaderComponent={SyncSummary}
        keyExtractor={(item) => ('record' in item ? getRecordKey(item.record) : item.key)}
        renderItem={({ item }) =>
          'record' in item ? (
            <RejectionCard rejection={item} />
          ) : (
            <RefusedUploadCard upload={item} />
          )
        }
      />
    </Screen>
  );
}
