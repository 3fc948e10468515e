import { useDeferredValue } from 'react';

import { selectOwnEntries } from '@/db/selectors/stockEntries';
import { useStockView } from '@/hooks/stock/useStockView';
import { useTables } from '@/hooks/useDatabase';
import { Screen } from '@/ui/components/Screen';
import { StockEmptyState } from '@/ui/stock/StockEmptyState';
import { StockHeader } from '@/ui/stock/StockHeader';
import { StockList } from '@/ui/stock/StockList';

export default function StockScreen() {
  const view = useStockView();
  // The search field and the chips respond first, and the list follows in a later render.
  const listedView = useDeferredValue(view);
  const isEmpty = !useTables(selectOwnEntries).some((entry) => entry.wasStocked);
  return (
    <Screen
      isTab
      width={isEmpty ? 'form' : 'grid'}
      header={<StockHeader view={view} isEmpty={isEmpty} />}
    >
      {isEmpty && !listedView.isSearching ? <StockEmptyState /> : <StockList view={listedView} />}
    </Screen>
  );
}
