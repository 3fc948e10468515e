import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getKits } from '@/core/catalogue/kits';
import { groupBySeries, type Series } from '@/core/stockView';
import { selectVisibleColours } from '@/db/selectors/colours';
import type { ColourSelection } from '@/hooks/stock/useColourSelection';
import { useStockSearch } from '@/hooks/stock/useStockView';
import { useTables } from '@/hooks/useDatabase';
import { playHaptic } from '@/services/device/haptics';
import { FORM_MAX_WIDTH, spacing } from '@/theme/tokens';

import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/SearchField';
import { Section } from '../components/Section';
import { SectionAction } from '../components/SectionAction';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { HStack, VStack } from '../components/Stack';
import { BrandChips } from './BrandChips';
import { getSeriesTitle } from './seriesTitle';
import { Swatch, useSwatchColumnCount } from './Swatch';

interface KitChipsProps {
  brand: string;
  brandIds: string[];
  selection: ColourSelection;
}

/** A brand without kits gets one chip that selects all of it. */
function KitChips({ brand, brandIds, selection }: KitChipsProps) {
  const { t } = useTranslation();
  const { selectedIds, replaceSelection } = selection;
  const kits = getKits(brand);
  const selectedCount = brandIds.filter((id) => selectedIds.has(id)).length;

  function renderChip(kitIds: string[], label: string) {
    const isSelected = selectedCount === kitIds.length && kitIds.every((id) => selectedIds.has(id));
    return (
      <Chip
        key={label}
        label={label}
        isSelected={isSelected}
        onPress={() => replaceSelection(brandIds, isSelected ? [] : kitIds)}
      />
    );
  }

  if (kits.length === 0)
    return <HStack>{renderChip(brandIds, t('stock.catalogue.selectAll'))}</HStack>;
  return (
    <Section title={t('stock.catalogue.kits')} trailing={t('stock.catalogue.kitsHint')}>
      <HStack wrap style={styles.kits}>
        {kits.map((kitIds) => renderChip(kitIds, String(kitIds.length)))}
      </HStack>
    </Section>
  );
}

/** One brand's colours, to select by kit, by series or one by one. */
export function CatalogueGrid({
  initialBrand,
  selection,
}: {
  initialBrand: string;
  selection: ColourSelection;
}) {
  const { t } = useTranslation();
  const { selectedIds, toggleColour, replaceSelection } = selection;
  const [brand, setBrand] = useState(initialBrand);
  const [query, setQuery] = useState('');
  const columnCount = useSwatchColumnCount(FORM_MAX_WIDTH);
  const colours = useTables(selectVisibleColours);
  const entries = useStockSearch(query).filter(({ colour }) => colour.brand === brand);
  const getBrandIds = (name: string) =>
    colours.filter((colour) => colour.brand === name).map(({ id }) => id);

  function createSeriesRows(series: Series) {
    const title = getSeriesTitle(t, series, false);
    const seriesIds = series.entries.map(({ colourId }) => colourId);
    const action = seriesIds.every((id) => selectedIds.has(id)) ? 'deselect' : 'select';
    return createSectionRows({
      key: title,
      title,
      trailing: (
        <SectionAction
          label={t(`stock.series.${action}`)}
          aria-label={t(`stock.series.${action}Label`, { series: title })}
          onPress={() => {
            playHaptic('selection');
            replaceSelection(seriesIds, action === 'select' ? seriesIds : []);
          }}
        />
      ),
      items: series.entries,
      itemType: 'swatches',
      isGrid: true,
      columnCount,
      renderItem: (entry) => (
        <Swatch {...entry} isSelected={selectedIds.has(entry.colourId)} onPress={toggleColour} />
      ),
    });
  }

  return (
    <SectionedList
      header={
        <>
          <VStack gap="xs">
            <BrandChips
              value={brand}
              onChange={setBrand}
              getCount={(name) => getBrandIds(name).filter((id) => selectedIds.has(id)).length}
            />
            <KitChips brand={brand} brandIds={getBrandIds(brand)} selection={selection} />
          </VStack>
          <SearchField
            placeholder={t('colours.searchPlaceholder')}
            value={query}
            onChange={setQuery}
          />
        </>
      }
      sections={groupBySeries(entries).map(createSeriesRows)}
      emptyState={
        <EmptyState
          icon={SearchX}
          title={t('colours.picker.noMatchTitle')}
          message={t('colours.picker.noMatchMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ kits: { columnGap: 6, rowGap: spacing.md } });
