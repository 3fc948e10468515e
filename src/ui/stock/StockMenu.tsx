import { format } from 'date-fns/format';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Palette from 'lucide-react-native/icons/palette';
import Pipette from 'lucide-react-native/icons/pipette';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { formatStockCsv } from '@/core/colourList/formatColourList';
import { selectOwnEntries } from '@/db/selectors/stockEntries';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useServices } from '@/providers/ServicesProvider';
import { showToast } from '@/providers/toasts';

import { MenuSheet, type MenuItem } from '../components/MenuSheet';

export function StockMenu({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const { getNow } = useDatabase();
  const ownEntries = useTables(selectOwnEntries);

  async function exportStock() {
    try {
      const file = await files.createTemporaryFile(
        `pegwise-stock-${format(getNow(), 'yyyy-MM-dd')}.csv`,
      );
      await file.write(new TextEncoder().encode(formatStockCsv(ownEntries)));
      await sharing.shareFile(await file.close(), 'text/csv');
    } catch {
      showToast({ tone: 'error', message: t('common.shareFailed') });
    }
  }

  const createItem = (
    name: 'catalogue' | 'addColour' | 'import' | 'export',
    icon: MenuItem['icon'],
    onPress: () => void,
  ): MenuItem => ({
    label: t(`stock.menu.${name}`),
    description: t(`stock.menu.${name}Hint`),
    icon,
    onPress,
  });
  const items = [
    createItem('catalogue', Palette, () => router.push('/stock/add')),
    createItem('addColour', Pipette, () => router.push('/colour/new')),
    createItem('import', FileDown, () => router.push('/stock/import')),
  ];
  if (ownEntries.length > 0) items.push(createItem('export', Share, exportStock));

  return <MenuSheet title={t('stock.menu.title')} items={items} onClose={onClose} />;
}
