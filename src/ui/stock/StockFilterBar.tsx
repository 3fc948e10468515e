import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { matchesStockFilter } from '@/core/stockView';
import { selectBrands, selectOwnBrands, selectOwnEntries } from '@/db/selectors/stockEntries';
import type { StockView } from '@/hooks/stock/useStockView';
import { useTables } from '@/hooks/useDatabase';

import { Chip, ChipRow } from '../components/Chip';
import { OptionSheet } from '../components/OptionSheet';

export function StockFilterBar({ view }: { view: StockView }) {
  const { t } = useTranslation();
  const { filter } = view;
  const brands = useTables(selectBrands);
  const ownBrands = useTables(selectOwnBrands);
  const lowFilter = { ...filter, level: 'low' as const };
  const lowCount = useTables(selectOwnEntries).filter((entry) =>
    matchesStockFilter(entry, lowFilter),
  ).length;
  const [isChoosingBrand, setIsChoosingBrand] = useState(false);

  const brandOptions = [
    { value: null, label: t('stock.filter.ownBrands'), description: ownBrands.join(' · ') },
    ...brands.map((brand) => ({
      value: brand,
      label: brand,
      description: ownBrands.includes(brand) ? undefined : t('stock.filter.unusedBrand'),
    })),
  ];

  return (
    <>
      <ChipRow>
        <Chip
          label={filter.brands.length === 1 ? filter.brands[0] : t('stock.filter.ownBrands')}
          trailingIcon={ChevronDown}
          onPress={() => setIsChoosingBrand(true)}
        />
        <Chip
          label={t('colours.picker.inStock')}
          isSelected={filter.level === 'inStock'}
          onPress={view.toggleInStock}
        />
        <Chip
          label={lowCount > 0 ? `${t('stock.low')} · ${lowCount}` : t('stock.low')}
          isSelected={filter.level === 'low'}
          onPress={view.toggleLow}
        />
        <Chip
          label={t('stock.filter.favourites')}
          isSelected={filter.favouritesOnly}
          onPress={view.toggleFavourites}
        />
      </ChipRow>
      {isChoosingBrand && (
        <OptionSheet
          title={t('stock.brand')}
          options={brandOptions}
          value={view.brand}
          onChange={view.setBrand}
          onClose={() => setIsChoosingBrand(false)}
        />
      )}
    </>
  );
}
