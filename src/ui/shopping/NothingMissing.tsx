import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { BeadIllustration } from '../patterns/BeadIllustration';

export function NothingMissing() {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<BeadIllustration name="basket" />}
      title={t('shopping.emptyTitle')}
      message={t('shopping.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('shopping.emptyAction')}
        onPress={() => router.navigate('/projects')}
      />
    </EmptyState>
  );
}
