import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatabase, useDatabaseState } from '@/hooks/useDatabase';
import { AccountContext } from '@/providers/accountContext';
import { GUTTER, spacing } from '@/theme/tokens';

import { Banner } from './Banner';

function AccountStorageErrorBanner() {
  const { t } = useTranslation();
  const database = useDatabase();
  const hasStorageError = useDatabaseState((state) => state.hasStorageError);
  if (!hasStorageError) return null;
  return (
    <View style={styles.frame}>
      <Banner
        tone="error"
        message={t('common.storageError')}
        action={{ label: t('common.retry'), onPress: database.flush }}
      />
    </View>
  );
}

export function StorageErrorBanner() {
  return use(AccountContext) && <AccountStorageErrorBanner />;
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
});
