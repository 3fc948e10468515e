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

/** Adds `boughtCounts` to the stock and clears the checkboxes of those colours. */
export function recordPurchase(database: Database, boughtCounts: Usage): Undo {
  const checkboxes = database.getTables().shoppingItem;
  const checkedIds = Object.keys(boughtCounts).filter((id) => checkboxes.get(id)?.bought);
  return writeWithUndo(database, [
    ...buildCountChanges(database, boughtCounts, 'add', 'purchase'),
    ...checkedIds.map((colourId) => buildCheckboxWrite(colourId, false)),
  ]);
}
