import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { selectBrandSamples, selectOwnEntries } from '@/db/selectors/stockEntries';
import { useTables } from '@/hooks/useDatabase';
import { useLayout } from '@/hooks/useLayout';

import { Bead } from '../colours/Bead';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { HStack, VStack } from '../components/Stack';
import { StockRow } from './StockRow';

const ILLUSTRATION_ROWS = [
  'F5 F2 A10 A6 A8 B14 B8 B19',
  'C15 C5 C8 D7 D6 E5 E12 F14',
  'G1 G4 G13 G8 H7 H4 H11 H2',
].map((codes) =>
  codes.split(' ').flatMap((code) => DEFAULT_CATALOGUE.coloursByCode.get(code) ?? []),
);

/** Shown until a colour has been stocked, above any custom colours and favourites. */
export function StockEmptyState() {
  const { t } = useTranslation();
  const ownEntries = useTables(selectOwnEntries);
  // The default brand may be a custom one, which has no catalogue.
  const brand = useTables(selectBrandSamples).find((colour) => colour.builtIn)?.brand;
  const beadSize = useLayout().isWide ? 60 : 34;
  const illustration = (
    <VStack gap="sm">
      {ILLUSTRATION_ROWS.map((colours, rowIndex) => (
        <HStack key={rowIndex} justify="space-between">
          {colours.map((colour) => (
            <Bead key={colour.id} colour={colour} size={beadSize} />
          ))}
        </HStack>
      ))}
    </VStack>
  );
  const header = (
    <EmptyState
      illustration={illustration}
      title={t('stock.empty.title')}
      message={t('stock.empty.message')}
    >
      <Button
        label={t('stock.empty.start')}
        onPress={() => router.push({ pathname: '/stock/add', params: { brand } })}
      />
      <Button
        variant="secondary"
        label={t('stock.menu.import')}
        onPress={() => router.push('/stock/import')}
      />
    </EmptyState>
  );
  const ownRows = createSectionRows({
    key: 'own',
    title: t('stock.empty.ownColours'),
    items: ownEntries,
    renderItem: (entry) => <StockRow {...entry} />,
  });
  return <SectionedList header={header} sections={[ownRows]} />;
}
