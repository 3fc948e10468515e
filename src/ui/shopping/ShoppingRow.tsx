import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { setItemChecked } from '@/actions/shopping';
import { countBags } from '@/core/packaging';
import type { ShoppingItem } from '@/db/selectors/shopping';
import { selectStockCounts } from '@/db/selectors/stock';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { useOptimisticValue } from '@/hooks/useOptimisticValue';
import { playHaptic } from '@/services/device/haptics';

import { Bead } from '../colours/Bead';
import { CheckMark } from '../components/CheckMark';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { ColourTitle } from '../stock/ColourTitle';
import { CountColumn } from '../stock/CountColumn';

export const ShoppingRow = memo(function ShoppingRow({
  colour,
  neededCount,
  bagSize,
  bought,
  projects,
}: ShoppingItem) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const database = useDatabase();
  const stock = useTables((tables) => selectStockCounts(tables)[colour.id] ?? 0);
  const [isChecked, setIsChecked] = useOptimisticValue(bought, (value) =>
    setItemChecked(database, colour.id, value),
  );
  const projectTitles = projects.map(({ title }) => title).join(', ');
  return (
    <ListRow
      testID="shopping-row"
      role="checkbox"
      aria-checked={isChecked}
      leading={
        <>
          <CheckMark isChecked={isChecked} />
          <Bead colour={colour} />
        </>
      }
      title={<ColourTitle colour={colour} />}
      subtitle={
        <Text variant="secondary" numberOfLines={2}>
          {projectTitles || `${colour.brand} · ${t('shopping.beadsLeft', { stock })}`}
        </Text>
      }
      trailing={
        <CountColumn
          value={formatNumber(neededCount)}
          caption={t('shopping.bagCount', { count: countBags(neededCount, bagSize) })}
        />
      }
      onPress={() => {
        playHaptic('selection');
        setIsChecked(!isChecked);
      }}
    />
  );
});
