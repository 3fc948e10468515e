import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useThemeColors } from '@/theme/useTheme';

import { VStack } from './Stack';
import { Text } from './Text';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <VStack fill gap="lg" align="center" justify="center" style={styles.frame}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.text} />
      {message !== undefined && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ frame: { padding: spacing.xxl } });
