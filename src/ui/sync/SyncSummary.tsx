import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useSyncStatus, type SyncStatus } from '@/hooks/account/useSyncStatus';
import { useDatabaseState } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { Card, RowGroup } from '../components/Card';
import type { IconComponent } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { SectionHeader } from '../components/Section';
import { HStack, VStack } from '../components/Stack';
import { Text } from '../components/Text';
import { TONE_COLORS, type Tone } from '../components/tones';

export const SYNC_STATUS_STYLES: Record<SyncStatus, { icon: IconComponent; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  syncing: { icon: CloudUpload, tone: 'neutral' },
  offline: { icon: CloudOff, tone: 'neutral' },
  error: { icon: CloudAlert, tone: 'error' },
  needsReview: { icon: CloudAlert, tone: 'warning' },
};

export function SyncSummary() {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { status, pendingWriteCount, pendingUploadCount, problems } = useSyncStatus();
  const lastSyncedAt = useDatabaseState((state) => state.lastSyncedAt);
  const { icon, tone } = SYNC_STATUS_STYLES[status];
  return (
    <VStack gap="md">
      <Card>
        <HStack gap="md">
          <IconTile icon={icon} />
          <VStack fill aria-live="polite">
            <Text variant="heading" color={TONE_COLORS[tone].text}>
              {t(`sync.status.${status}`)}
            </Text>
            <Text variant="secondary">{t(`sync.explanation.${status}`)}</Text>
          </VStack>
        </HStack>
      </Card>
      <RowGroup>
        <ListRow
          title={t('sync.lastSync')}
          trailing={lastSyncedAt && formatDateTime(lastSyncedAt)}
        />
        <ListRow title={t('sync.pendingWrites')} trailing={formatNumber(pendingWriteCount)} />
        <ListRow title={t('sync.pendingUploads')} trailing={formatNumber(pendingUploadCount)} />
      </RowGroup>
      {problems.length > 0 && (
        <SectionHeader title={t('sync.notSynced')} trailing={formatNumber(problems.length)} />
      )}
    </VStack>
  );
}
