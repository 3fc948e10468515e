import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { UnsupportedStoreVersionError } from '@/db/migrations';
import { FORM_MAX_WIDTH, GUTTER } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useTheme';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

/** The error boundary. It lies outside the root layout's providers, so it cannot use `Screen`. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNewerData = error instanceof UnsupportedStoreVersionError;
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t(isNewerData ? 'common.crash.newerData' : 'common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: FORM_MAX_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: GUTTER,
  },
}));
