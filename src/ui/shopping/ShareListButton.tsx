import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Package from 'lucide-react-native/icons/package';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/db/selectors/shopping';
import { formatShoppingText } from '@/i18n/shoppingText';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';

import { IconButton } from '../components/IconButton';
import { MenuSheet } from '../components/MenuSheet';

export function ShareListButton({ items }: { items: readonly ShoppingItem[] }) {
  const { t, i18n } = useTranslation();
  const { sharing } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const formatText = () => formatShoppingText(items, i18n.language);
  const showFailure = () => showToast({ tone: 'error', message: t('common.shareFailed') });

  async function copyList() {
    const isCopied = await setStringAsync(formatText()).catch(() => false);
    if (isCopied) showToast({ message: t('shopping.menu.copied') });
    else showFailure();
  }

  return (
    <>
      <IconButton icon={Share} label={t('shopping.menu.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={t('shopping.menu.title')}
          items={[
            {
              label: t('shopping.menu.share'),
              icon: Share,
              onPress: () => sharing.shareText(formatText()).catch(showFailure),
            },
            { label: t('shopping.menu.copy'), icon: Copy, onPress: copyList },
            {
              label: t('stock.bags.title'),
              icon: Package,
              onPress: () => router.push('/settings/bags'),
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
