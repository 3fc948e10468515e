import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';

import { useAccountDeletion, useSignOut } from '@/hooks/account/useAccountActions';
import { Button } from '@/ui/components/Button';
import { RowGroup } from '@/ui/components/Card';
import { TabHeader } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ScrollBody } from '@/ui/components/ScreenBody';
import { Section } from '@/ui/components/Section';
import { AccountSection } from '@/ui/settings/AccountSection';
import { PreferencesSection } from '@/ui/settings/PreferencesSection';
import { SettingsRow } from '@/ui/settings/SettingsRow';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { isDeleting, requestDeletion } = useAccountDeletion();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.settings')} />}>
      <ScrollBody>
        <AccountSection />
        <PreferencesSection />
        <Section title={t('settings.general')}>
          <RowGroup>
            <SettingsRow
              icon={Archive}
              title={t('settings.data')}
              onPress={() => router.push('/settings/data')}
            />
            <SettingsRow
              icon={Info}
              title={t('settings.about.title')}
              onPress={() => router.push('/settings/about')}
            />
            <SettingsRow
              icon={LogOut}
              title={t('account.signOut.action')}
              hasChevron={false}
              onPress={signOut}
            />
          </RowGroup>
        </Section>
        <Button
          variant="destructive"
          label={t('account.deletion.action')}
          isLoading={isDeleting}
          onPress={requestDeletion}
        />
      </ScrollBody>
    </Screen>
  );
}
