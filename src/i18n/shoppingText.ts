import { groupByBrand } from '@/core/colour';
import { countBags } from '@/core/packaging';
import type { ShoppingItem } from '@/db/selectors/shopping';

import { i18n } from '.';
import { getColourNamer } from './colourNames';

/** Formats an order for a seller: one paragraph for each brand, without project titles. */
export function formatShoppingText(items: readonly ShoppingItem[], language: string): string {
  const t = i18n.getFixedT(language);
  const { getName } = getColourNamer(language);
  const formatSize = ({ colour }: ShoppingItem) => t('stock.beadSize', { size: colour.beadSizeMm });

  function formatLine(item: ShoppingItem, headingSize: string): string {
    const { colour, neededCount, bagSize } = item;
    const ownSize = formatSize(item) !== headingSize && formatSize(item);
    return t('shopping.textLine', {
      colour: [colour.code, getName(colour), ownSize].filter(Boolean).join(' '),
      beads: t('common.beadCount', { count: neededCount }),
      bags: t('shopping.bagCount', { count: countBags(neededCount, bagSize) }),
    });
  }

  return groupByBrand(items)
    .map(([brand, brandItems]) => {
      const size = formatSize(brandItems[0]);
      return [`${brand} ${size}`, ...brandItems.map((item) => formatLine(item, size))].join('\n');
    })
    .join('\n\n');
}
