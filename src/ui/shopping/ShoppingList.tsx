import { partition, sumBy } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { groupByBrand } from '@/core/colour';
import { selectLowItems, selectShortItems, type ShoppingItem } from '@/db/selectors/shopping';
import { useTables } from '@/hooks/useDatabase';
import { useLayout } from '@/hooks/useLayout';

import { Bead } from '../colours/Bead';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SectionAction } from '../components/SectionAction';
import { createSectionRows, SectionedList } from '../components/SectionedList';
import { HStack } from '../components/Stack';
import { NothingMissing } from './NothingMissing';
import { ShoppingRow } from './ShoppingRow';

const COLLAPSED_BEAD_COUNT = 3;

function CollapsedItemsRow({ items, onExpand }: { items: ShoppingItem[]; onExpand: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      aria-expanded={false}
      leading={
        <HStack gap="sm">
          {items.slice(0, COLLAPSED_BEAD_COUNT).map(({ colour }) => (
            <Bead key={colour.id} colour={colour} size={28} />
          ))}
        </HStack>
      }
      title={t('shopping.lowCount', { count: items.length })}
      titleColor="textSecondary"
      trailing={<Icon icon={ChevronDown} size={20} color="textSecondary" />}
      onPress={onExpand}
    />
  );
}

/** The shortfalls by brand, then the low colours, of which the unchecked start collapsed. */
export function ShoppingList() {
  const { t } = useTranslation();
  const shortItems = useTables(selectShortItems);
  const lowItems = useTables(selectLowItems);
  const columnCount = useLayout().isWide ? 2 : 1;
  const [isExpanded, setIsExpanded] = useState(false);
  const [shownLowItems, collapsedItems] = partition(lowItems, (item) => isExpanded || item.bought);

  const brandSections = groupByBrand(shortItems).map(([brand, items]) =>
    createSectionRows({
      key: `brand/${brand}`,
      itemType: 'short',
      title: brand,
      trailing: t('common.beadCount', { count: sumBy(items, (item) => item.neededCount) }),
      items,
      columnCount,
      renderItem: (item) => <ShoppingRow {...item} />,
    }),
  );
  const lowSection = createSectionRows<ShoppingItem | 'collapsed'>({
    key: 'low',
    title: t('shopping.runningLow'),
    trailing: isExpanded && (
      <SectionAction label={t('shopping.hideLow')} onPress={() => setIsExpanded(false)} />
    ),
    items: collapsedItems.length > 0 ? [...shownLowItems, 'collapsed'] : shownLowItems,
    columnCount: isExpanded ? columnCount : 1,
    renderItem: (item) =>
      item === 'collapsed' ? (
        <CollapsedItemsRow items={collapsedItems} onExpand={() => setIsExpanded(true)} />
      ) : (
        <ShoppingRow {...item} />
      ),
  });

  return (
    <SectionedList
      header={shortItems.length === 0 && <NothingMissing />}
      sections={[...brandSections, lowSection]}
    />
  );
}
