import { mapValues } from 'es-toolkit';

import { normaliseBrand } from '@/core/colour';
import { getCountsById } from '@/core/colourList/parseColourList';
import type { ColourList } from '@/core/colourList/types';
import { MAX_BEAD_COUNT } from '@/core/limits';
import type { Packaging } from '@/core/packaging';
import type { StockChangeData, StockItemData } from '@/core/records';
import { applyCountMode, type CountMode } from '@/core/stock';
import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectSettings } from '@/db/selectors/settings';
import { selectStockCounts } from '@/db/selectors/stock';
import type { RecordChange } from '@/db/tables';

import { buildColourWrite } from './colourRecords';
import { updateSettings } from './settings';
import { buildStockChanges } from './stockChanges';
import { writeWithUndo, type Undo } from './undo';

export function buildCountChanges(
  database: Database,
  counts: Usage,
  mode: CountMode,
  reason: StockChangeData['reason'],
): RecordChange[] {
  const stockCounts = selectStockCounts(database.getTables());
  const deltas = mapValues(counts, (count, colourId) => {
    const stockCount = stockCounts[colourId] ?? 0;
    // Additions on two devices can sum to more than one change may deduct.
    return Math.max(-MAX_BEAD_COUNT, applyCountMode(mode, stockCount, count) - stockCount);
  });
  return buildStockChanges(database, deltas, reason);
}

export function changeStockCounts(database: Database, counts: Usage, mode: CountMode): Undo {
  return writeWithUndo(database, buildCountChanges(database, counts, mode, 'manual'));
}

export function importStock(database: Database, list: ColourList, mode: CountMode): Undo {
  return writeWithUndo(database, [
    ...list.newColours.map(buildColourWrite),
    ...buildCountChanges(database, getCountsById(list.entries), mode, 'import'),
  ]);
}

export function updateStockItem(
  database: Database,
  colourId: string,
  values: Partial<Omit<StockItemData, 'colourId'>>,
): void {
  const storedData = database.getTables().stockItem.get(colourId);
  const data = { colourId, lowThreshold: null, favourite: false, ...storedData, ...values };
  database.write([{ type: 'stockItem', id: colourId, data }]);
}

export function savePackaging(database: Database, packaging: Packaging): void {
  const otherBrands = selectSettings(database.getTables()).brands.filter(
    ({ brand }) => normaliseBrand(brand) !== normaliseBrand(packaging.brand),
  );
  updateSettings(database, { brands: [...otherBrands, packaging] });
}
