import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { changeStockCounts, updateStockItem } from '@/actions/stock';
import type { Colour } from '@/core/colour';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { selectSettings } from '@/db/selectors/settings';
import { selectStockItemLookup } from '@/db/selectors/stock';
import { useCountEntry } from '@/hooks/stock/useCountEntry';
import { useColourNamer } from '@/hooks/useColours';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';

import { Bead } from '../colours/Bead';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { createOptionalIntegerSchema } from '../components/fieldSchemas';
import { InputSheet } from '../components/InputSheet';
import { ListRow } from '../components/ListRow';
import { HStack, VStack } from '../components/Stack';
import { Stepper } from '../components/Stepper';
import { Text } from '../components/Text';
import { AmountSheet } from './AmountSheet';

function IdentityCard({ colour }: { colour: Colour }) {
  const { t } = useTranslation();
  const name = useColourNamer()(colour);
  const facts = [
    colour.brand,
    t('stock.beadSize', { size: colour.beadSizeMm }),
    t(`colours.finishes.${colour.surfaceFinish}`),
  ];
  return (
    <Card>
      <HStack gap="lg">
        <Bead colour={colour} size={96} />
        <VStack fill>
          <Text variant="title">{colour.code}</Text>
          <Text>{name}</Text>
          <Text variant="secondary">{facts.join(' · ')}</Text>
          <Text variant="secondary" selectable>
            {colour.hex}
          </Text>
        </VStack>
      </HStack>
    </Card>
  );
}

function CountCard({ colour }: { colour: Colour }) {
  const { t } = useTranslation();
  const database = useDatabase();
  const { count, isLow } = useTables(selectStockItemLookup)(colour.id);
  const enterCount = useCountEntry(colour.id);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Card>
      <HStack gap="sm">
        <VStack fill>
          <Text variant="label">{t('stock.detail.inStock')}</Text>
          <Text variant="caption">{t('stock.detail.countHint')}</Text>
        </VStack>
        {isLow && <Badge tone="warning" label={t('stock.low')} />}
      </HStack>
      <Stepper
        isLarge
        label={t('stock.detail.count')}
        value={count}
        min={0}
        max={MAX_BEAD_COUNT}
        onChange={(value, source) =>
          source === 'typed'
            ? enterCount(value, 'set')
            : changeStockCounts(database, { [colour.id]: value }, 'set')
        }
      />
      <Button
        variant="secondary"
        icon={PackagePlus}
        label={t('stock.detail.addAmount')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AmountSheet
          title={`${colour.brand} ${colour.code}`}
          colours={[colour]}
          onSubmit={(counts, mode) => enterCount(counts[colour.id], mode)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Card>
  );
}

function ThresholdRow({ colourId }: { colourId: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const database = useDatabase();
  const threshold = useTables(selectSettings).defaultLowThreshold;
  const ownThreshold = useTables((tables) => tables.stockItem.get(colourId)?.lowThreshold ?? null);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('stock.detail.threshold')}
          trailing={
            ownThreshold === null
              ? t('stock.detail.thresholdDefault', { threshold })
              : formatNumber(ownThreshold)
          }
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && (
        <InputSheet
          title={t('stock.detail.threshold')}
          hint={t('stock.detail.thresholdHint', { threshold })}
          inputMode="numeric"
          initialText={String(ownThreshold ?? '')}
          schema={createOptionalIntegerSchema(t, 0, MAX_BEAD_COUNT)}
          onSubmit={(lowThreshold) => updateStockItem(database, colourId, { lowThreshold })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** The top of Colour detail: the colour, its count and its threshold. */
export function ColourSummary({ colour }: { colour: Colour }) {
  return (
    <>
      <IdentityCard colour={colour} />
      <CountCard colour={colour} />
      <ThresholdRow colourId={colour.id} />
    </>
  );
}
