import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import type { RecordChange } from '@/db/tables';

import { buildCountChanges } from './stock';
import { writeWithUndo, type Undo } from './undo';

function buildCheckboxWrite(colourId: string, bought: boolean): RecordChange {
  return { type: 'shoppingItem', id: colourId, data: { colourId, bought } };
}

export function setItemChecked(database: Database, colourId: string, isChecked: boolean): void {
  database.write([buildCheckboxWrite(colourId, isChecked)]);
}

/** Adds `boughtCounts` to the stock and clears every checkbox, also of colours no longer listed. */
export function recordPurchase(database: Database, boughtCounts: Usage): Undo {
  const checkedItems = [...database.getTables().shoppingItem.values()].filter(
    (item) => item.bought,
  );
  return writeWithUndo(database, [
    ...buildCountChanges(database, boughtCounts, 'add', 'purchase'),
    ...checkedItems.map(({ colourId }) => buildCheckboxWrite(colourId, false)),
  ]);
}
