import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { selectLowItems, selectShortItems } from '@/db/selectors/shopping';
import { useTables } from '@/hooks/useDatabase';
import { Button } from '@/ui/components/Button';
import { TabHeader } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { ShareListButton } from '@/ui/shopping/ShareListButton';
import { ShoppingList } from '@/ui/shopping/ShoppingList';

export default function ShoppingScreen() {
  const { t } = useTranslation();
  const shortItems = useTables(selectShortItems);
  const lowItems = useTables(selectLowItems);
  const orderItems = [...shortItems, ...lowItems.filter((item) => item.bought)];
  const checkedCount = orderItems.filter((item) => item.bought).length;
  const summary = t('shopping.summary', {
    colours: t('common.colourCount', { count: shortItems.length }),
    count: new Set(shortItems.flatMap((item) => item.projects)).size,
  });

  return (
    <Screen
      isTab
      width="grid"
      header={
        <TabHeader
          title={t('common.tabs.shopping')}
          subtitle={shortItems.length > 0 ? summary : undefined}
          actions={orderItems.length > 0 && <ShareListButton items={orderItems} />}
        />
      }
      footer={
        orderItems.length > 0 && (
          <Button
            label={[t('shopping.markBought'), checkedCount].filter(Boolean).join(' · ')}
            onPress={() => router.push('/purchase')}
          />
        )
      }
    >
      <ShoppingList />
    </Screen>
  );
}
