import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STOCK_ORDERS } from '@/core/stockView';
import { countBeads } from '@/core/usage';
import { selectStockCounts } from '@/db/selectors/stock';
import type { StockView } from '@/hooks/stock/useStockView';
import { useTables } from '@/hooks/useDatabase';
import { GUTTER, spacing } from '@/theme/tokens';

import { TabHeader } from '../components/Header';
import { IconButton } from '../components/IconButton';
import { OptionSheet } from '../components/OptionSheet';
import { SearchField } from '../components/SearchField';
import { HStack, VStack } from '../components/Stack';
import { StockFilterBar } from './StockFilterBar';
import { StockMenu } from './StockMenu';

/** The title, search and filters of the Stock tab. An empty stock has nothing to sort or filter. */
export function StockHeader({ view, isEmpty }: { view: StockView; isEmpty: boolean }) {
  const { t } = useTranslation();
  const stockCounts = useTables(selectStockCounts);
  const [openSheet, setOpenSheet] = useState<'menu' | 'order' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const summary = [
    t('common.colourCount', { count: Object.keys(stockCounts).length }),
    t('common.beadCount', { count: countBeads(stockCounts) }),
  ].join(' · ');

  return (
    <>
      <TabHeader
        title={t('common.tabs.stock')}
        subtitle={isEmpty ? undefined : summary}
        actions={
          <>
            {!isEmpty && (
              <IconButton
                icon={view.isGrid ? List : LayoutGrid}
                label={t(view.isGrid ? 'stock.view.showList' : 'stock.view.showGrid')}
                onPress={() => view.setIsGrid(!view.isGrid)}
              />
            )}
            <IconButton
              variant="primary"
              icon={Plus}
              label={t('stock.menu.title')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <VStack gap="xs" style={[styles.controls, isEmpty && styles.withoutChips]}>
        <HStack gap="sm">
          <VStack fill>
            <SearchField
              placeholder={t('colours.searchPlaceholder')}
              value={view.query}
              onChange={view.setQuery}
            />
          </VStack>
          {!isEmpty && !view.isSearching && (
            <IconButton
              variant="secondary"
              icon={ArrowUpDown}
              label={t('stock.view.sort')}
              onPress={() => setOpenSheet('order')}
            />
          )}
        </HStack>
        {!isEmpty && <StockFilterBar view={view} />}
      </VStack>
      {openSheet === 'menu' && <StockMenu onClose={closeSheet} />}
      {openSheet === 'order' && (
        <OptionSheet
          title={t('stock.view.sort')}
          options={STOCK_ORDERS.map((value) => ({ value, label: t(`stock.view.orders.${value}`) }))}
          value={view.order}
          onChange={view.setOrder}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
  withoutChips: { paddingBottom: spacing.md },
});
