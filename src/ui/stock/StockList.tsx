import { router } from 'expo-router';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { groupBySeries, type Series, type StockEntry } from '@/core/stockView';
import type { StockView } from '@/hooks/stock/useStockView';
import { useLayout } from '@/hooks/useLayout';
import { GRID_MAX_WIDTH } from '@/theme/tokens';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SectionAction } from '../components/SectionAction';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { openColour } from '../navigation';
import { getSeriesTitle } from './seriesTitle';
import { StockRow } from './StockRow';
import { Swatch, useSwatchColumnCount } from './Swatch';

function NoMatchState({ view }: { view: StockView }) {
  const { t } = useTranslation();
  return view.isSearching ? (
    <EmptyState
      icon={SearchX}
      title={t('colours.picker.noMatchTitle')}
      message={t('stock.filter.noResultMessage')}
    >
      <Button
        variant="secondary"
        label={t('stock.menu.addColour')}
        onPress={() =>
          router.push({ pathname: '/colour/new', params: { code: view.query.trim() } })
        }
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={ListFilter}
      title={t('stock.filter.noMatchTitle')}
      message={t('stock.filter.noMatchMessage')}
    >
      <Button variant="secondary" label={t('stock.filter.clear')} onPress={view.clearFilter} />
    </EmptyState>
  );
}

/** The stock as rows or as swatches. Swatches in code order are grouped by series. */
export function StockList({ view }: { view: StockView }) {
  const { t } = useTranslation();
  const { entries, catalogueEntries, isGrid, isSearching, order, filter } = view;
  const { isWide } = useLayout();
  const swatchColumnCount = useSwatchColumnCount(GRID_MAX_WIDTH);

  // Search results may span brands that share a code, which only a row tells apart.
  const showsSwatches = isGrid && !isSearching;
  const layout = showsSwatches
    ? {
        itemType: 'swatches',
        isGrid,
        columnCount: swatchColumnCount,
        renderItem: (entry: StockEntry) => <Swatch {...entry} onPress={openColour} />,
      }
    : {
        itemType: 'rows',
        columnCount: isWide ? 2 : 1,
        renderItem: (entry: StockEntry) => <StockRow {...entry} />,
      };

  function createSeriesRows(series: Series) {
    const title = getSeriesTitle(t, series, filter.brands.length > 1);
    const params = {
      brand: series.brand,
      colourIds: series.entries.map(({ colourId }) => colourId).join(),
    };
    const trailing = (
      <SectionAction
        label={t('stock.series.select')}
        aria-label={t('stock.series.selectLabel', { series: title })}
        onPress={() => router.push({ pathname: '/stock/add', params })}
      />
    );
    return createSectionRows({ ...layout, key: title, title, trailing, items: series.entries });
  }

  const sections =
    showsSwatches && order === 'code'
      ? groupBySeries(entries).map(createSeriesRows)
      : [
          createSectionRows({ ...layout, key: 'stock', items: entries }),
          createSectionRows({
            ...layout,
            key: 'catalogue',
            title: t('stock.filter.catalogueResults'),
            items: catalogueEntries,
          }),
        ];

  return (
    <SectionedList
      sections={sections}
      scrollResetKey={JSON.stringify([
        view.query,
        view.brand,
        filter.level,
        filter.favouritesOnly,
        order,
        isGrid,
      ])}
      emptyState={<NoMatchState view={view} />}
    />
  );
}
