import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSyncState } from '@/hooks/account/useSyncState';
import { useSyncProblems } from '@/hooks/account/useSyncStatus';
import { GUTTER, spacing } from '@/theme/tokens';

import { Banner } from './Banner';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';

/** One failed request is not worth moving the screen's content for. */
const MIN_FAILURE_COUNT = 2;

export function ConnectionBanner() {
  const { t } = useTranslation();
  const problems = useSyncProblems();
  const failure = useSyncState((state) =>
    state.failureCount >= MIN_FAILURE_COUNT ? state.failure : null,
  );

  if (problems.length > 0) {
    return (
      <View style={styles.frame}>
        <Banner
          tone="warning"
          message={t('sync.banner.problems', { count: problems.length })}
          action={{ label: t('sync.banner.review'), onPress: () => router.push('/settings/sync') }}
        />
      </View>
    );
  }
  if (!failure) return null;
  return (
    <HStack gap="sm" aria-live="polite" style={styles.frame}>
      <Icon icon={CloudOff} size={16} color="textSecondary" />
      <Text variant="caption" style={styles.message}>
        {t(`sync.banner.${failure}`)}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
  message: { flex: 1 },
});
