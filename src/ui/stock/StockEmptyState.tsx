import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CATALOGUE } from '@/core/catalogue';
import { useLayout } from '@/hooks/useLayout';

import { Bead } from '../colours/Bead';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ScrollBody } from '../components/ScreenBody';
import { HStack, VStack } from '../components/Stack';

const ILLUSTRATION_ROWS = [
  'F5 F2 A10 A6 A8 B14 B8 B19',
  'C15 C5 C8 D7 D6 E5 E12 F14',
  'G1 G4 G13 G8 H7 H4 H11 H2',
].map((codes) =>
  codes.split(' ').flatMap((code) => DEFAULT_CATALOGUE.coloursByCode.get(code) ?? []),
);

export function StockEmptyState() {
  const { t } = useTranslation();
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
  return (
    <ScrollBody>
      <EmptyState
        illustration={illustration}
        title={t('stock.empty.title')}
        message={t('stock.empty.message')}
      >
        <Button label={t('stock.empty.start')} onPress={() => router.push('/stock/add')} />
        <Button
          variant="secondary"
          label={t('stock.menu.import')}
          onPress={() => router.push('/stock/import')}
        />
      </EmptyState>
    </ScrollBody>
  );
}
