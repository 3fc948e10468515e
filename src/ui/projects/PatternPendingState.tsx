import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/providers/accountContext';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function PatternPendingState() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  return (
    <EmptyState
      icon={CloudDownload}
      title={t('projects.patternPending.title')}
      message={t('projects.patternPending.message')}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={() => sync.syncNow()} />
    </EmptyState>
  );
}
