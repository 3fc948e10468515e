import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/account/useSyncStatus';
import { useTier } from '@/hooks/billing/useEntitlement';
import { useSubscriptionText } from '@/hooks/billing/useSubscriptionText';
import { useSessionState } from '@/providers/ServicesProvider';

import { Badge } from '../components/Badge';
import { RowGroup } from '../components/Card';
import { Section } from '../components/Section';
import { SYNC_STATUS_STYLES } from '../sync/SyncSummary';
import { SettingsRow } from './SettingsRow';

/** Separate, because it renders again after every write. */
function SyncStatusRow() {
  const { t } = useTranslation();
  const { status } = useSyncStatus();
  const { icon, tone } = SYNC_STATUS_STYLES[status];
  return (
    <SettingsRow
      icon={icon}
      title={t('sync.title')}
      trailing={<Badge label={t(`sync.status.${status}`)} tone={tone} />}
      onPress={() => router.push('/settings/sync')}
    />
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const email = useSessionState((state) => state.session?.user.email);
  const tier = useTier();
  const subscriptionText = useSubscriptionText();
  return (
    <Section title={t('settings.account')}>
      <RowGroup>
        <SettingsRow icon={UserRound} title={email ?? t('account.appleAccount')} />
        <SettingsRow
          icon={Crown}
          title={t('paywall.title')}
          subtitle={subscriptionText}
          trailing={t(`paywall.tiers.${tier}`)}
          onPress={() => router.push('/paywall')}
        />
        <SyncStatusRow />
      </RowGroup>
    </Section>
  );
}
