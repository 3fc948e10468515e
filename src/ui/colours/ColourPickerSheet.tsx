import { uniq } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Colour } from '@/core/colour';
import { selectVisibleColours } from '@/db/selectors/colours';
import { selectStockCounts } from '@/db/selectors/stock';
import { selectBrands, selectOwnBrands } from '@/db/selectors/stockEntries';
import { useColourLookup, useColourSearch } from '@/hooks/useColours';
import { useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { playHaptic } from '@/services/device/haptics';
import { GUTTER, spacing } from '@/theme/tokens';

import { Badge } from '../components/Badge';
import { BottomSheet } from '../components/BottomSheet';
import { CardSegment } from '../components/Card';
import { Chip, ChipRow } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { ListBody } from '../components/ScreenBody';
import { SearchField } from '../components/SearchField';
import { VStack } from '../components/Stack';
import { ColourRow } from './ColourRow';

interface ColourPickerSheetProps {
  title: string;
  /** Listed first, in this order. */
  suggestedColourIds?: readonly string[];
  /** The badge of a suggested colour. */
  suggestionLabel?: string;
  /** Defaults to the brand of the first suggestion, or else the first of `selectBrands`. */
  initialBrand?: string;
  onSelect: (colour: Colour) => void;
  onClose: () => void;
}

/**
 * Chooses one built-in or custom colour, then closes. A search and the stock filter cover the
 * selected brand, then the user's own brands.
 */
export function ColourPickerSheet(props: ColourPickerSheetProps) {
  const { t } = useTranslation();
  const { title, suggestionLabel = t('colours.picker.suggested'), onSelect, onClose } = props;
  const { formatNumber } = useFormatters();
  const getColour = useColourLookup();
  const allColours = useTables(selectVisibleColours);
  const stockCounts = useTables(selectStockCounts);
  const brands = useTables(selectBrands);
  const ownBrands = useTables(selectOwnBrands);
  const [suggestions] = useState(() => (props.suggestedColourIds ?? []).map(getColour));
  const [initialBrand] = useState(props.initialBrand ?? suggestions.at(0)?.brand ?? brands[0]);
  const [brand, setBrand] = useState(initialBrand);
  const [isStockedOnly, setIsStockedOnly] = useState(false);
  const [query, setQuery] = useState('');

  const includesOwnBrands = isStockedOnly || query.trim() !== '';
  const listedBrands = includesOwnBrands ? uniq([brand, ...ownBrands]) : [brand];
  const brandColours = listedBrands.flatMap((name) =>
    allColours.filter((colour) => colour.brand === name),
  );
  const listedColours =
    brand === initialBrand ? uniq([...suggestions, ...brandColours]) : brandColours;
  const candidates = isStockedOnly
    ? listedColours.filter((colour) => colour.id in stockCounts)
    : listedColours;
  const colours = useColourSearch(candidates, query);

  function selectColour(colour: Colour) {
    playHaptic('selection');
    onClose();
    onSelect(colour);
  }

  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight>
      <VStack gap="xs" style={styles.filters}>
        <SearchField
          placeholder={t('colours.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
        <ChipRow>
          <Chip
            label={t('colours.picker.inStock')}
            isSelected={isStockedOnly}
            onPress={() => setIsStockedOnly(!isStockedOnly)}
          />
          {uniq([initialBrand, ...brands]).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === brand}
              onPress={() => setBrand(name)}
            />
          ))}
        </ChipRow>
      </VStack>
      <ListBody
        key={brand}
        data={colours}
        keyExtractor={(colour) => colour.id}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('colours.picker.noMatchTitle')}
            message={t('colours.picker.noMatchMessage')}
          />
        }
        renderItem={({ item: colour, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === colours.length - 1}>
            <ColourRow
              colour={colour}
              codeSuffix={suggestions.includes(colour) && <Badge label={suggestionLabel} />}
              trailing={colour.id in stockCounts ? formatNumber(stockCounts[colour.id]) : null}
              onPress={() => selectColour(colour)}
            />
          </CardSegment>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
});
