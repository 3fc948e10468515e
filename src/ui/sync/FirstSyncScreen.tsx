import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useSignOut } from '@/hooks/account/useAccountActions';
import { useSyncState } from '@/hooks/account/useSyncState';
import { useAccount } from '@/providers/accountContext';
import { useThemeColors } from '@/theme/useTheme';

import { WelcomeLayout } from '../account/WelcomeLayout';
import { Button } from '../components/Button';
import { Screen } from '../components/Screen';
import { HStack } from '../components/Stack';
import { Text } from '../components/Text';

/** Replaces the account's screens until the first pull ends, so that stock never looks empty. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { failure, isSyncing, pulledRecordCount } = useSyncState((state) => state);
  const spinnerColor = useThemeColors().text;
  const signOut = useSignOut();
  const messages = {
    running: t('sync.firstSync.message'),
    offline: t('sync.firstSync.offline'),
    error: t('sync.explanation.error'),
  };

  const footer = (
    <>
      {failure && <Button label={t('common.retry')} isLoading={isSyncing} onPress={sync.syncNow} />}
      <Button variant="plain" label={t('account.signOut.action')} onPress={signOut} />
    </>
  );

  return (
    <Screen footer={footer}>
      <WelcomeLayout
        title={t(failure ? `sync.status.${failure}` : 'sync.firstSync.title')}
        message={messages[failure ?? 'running']}
      >
        {!failure && (
          <HStack gap="sm" justify="center">
            <ActivityIndicator aria-label={t('common.loading')} color={spinnerColor} />
            {pulledRecordCount > 0 && (
              <Text variant="label">
                {t('sync.firstSync.progress', { count: pulledRecordCount })}
              </Text>
            )}
          </HStack>
        )}
      </WelcomeLayout>
    </Screen>
  );
}
