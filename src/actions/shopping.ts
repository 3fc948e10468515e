import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectCheckedColourIds } from '@/db/selectors/shopping';
import { buildCheckboxWrite } from '@/db/shoppingCheckboxes';

import { buildCountChanges } from './stock';
import { writeWithUndo, type Undo } from './undo';

export function setItemChecked(database: Database, colourId: string, isChecked: boolean): void {
  database.write([buildCheckboxWrite(colourId, isChecked)]);
}

/** Adds `boughtCounts` to the stock and clears every checkbox. */
export function recordPurchase(database: Database, boughtCounts: Usage): Undo {
  const checkedIds = selectCheckedColourIds(database.getTables());
  return writeWithUndo(database, [
    ...buildCountChanges(database, boughtCounts, 'add', 'purchase'),
    ...checkedIds.map((colourId) => buildCheckboxWrite(colourId, false)),
  ]);
}
