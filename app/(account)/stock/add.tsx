import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStockCounts } from '@/actions/stock';
import type { CountMode } from '@/core/stock';
import type { Usage } from '@/core/usage';
import { selectBrands } from '@/db/selectors/stockEntries';
import { useColourSelection } from '@/hooks/stock/useColourSelection';
import { useColourLookup } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { showToast } from '@/providers/toasts';
import { Button } from '@/ui/components/Button';
import { Header } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';
import { closeScreen } from '@/ui/navigation';
import { AmountSheet } from '@/ui/stock/AmountSheet';
import { CatalogueGrid } from '@/ui/stock/CatalogueGrid';

export default function AddFromCatalogueScreen() {
  const { t } = useTranslation();
  const database = useDatabase();
  const getColour = useColourLookup();
  const [defaultBrand] = useTables(selectBrands);
  const { brand = defaultBrand, colourIds = '' } = useLocalSearchParams<{
    brand?: string;
    colourIds?: string;
  }>();
  const selection = useColourSelection(() =>
    colourIds.split(',').filter((id) => !getColour(id).hidden),
  );
  const [isEnteringAmount, setIsEnteringAmount] = useState(false);
  const releaseGuard = useDiscardGuard(selection.isChanged);
  const count = selection.selectedIds.size;

  function saveCounts(counts: Usage, mode: CountMode) {
    const onUndo = changeStockCounts(database, counts, mode);
    releaseGuard();
    closeScreen();
    showToast({ message: t('stock.amount.updated', { count }), onUndo });
  }

  return (
    <Screen
      header={<Header isModal title={t('stock.menu.catalogue')} />}
      footer={
        <Button
          label={
            count > 0 ? t('stock.catalogue.continue', { count }) : t('stock.catalogue.noSelection')
          }
          disabled={count === 0}
          onPress={() => setIsEnteringAmount(true)}
        />
      }
    >
      <CatalogueGrid initialBrand={brand} selection={selection} />
      {isEnteringAmount && (
        <AmountSheet
          title={t('common.colourCount', { count })}
          colours={[...selection.selectedIds].map(getColour)}
          onSubmit={saveCounts}
          onClose={() => setIsEnteringAmount(false)}
        />
      )}
    </Screen>
  );
}
