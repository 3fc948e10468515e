import { router } from 'expo-router';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function NothingMissing() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ShoppingBasket}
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
