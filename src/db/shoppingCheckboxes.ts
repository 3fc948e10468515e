import { isPatternPending } from '@/core/project';

import { selectColourLookup } from './selectors/colours';
import { selectShortfalls } from './selectors/plan';
import { selectProjects } from './selectors/projects';
import { selectCheckedColourIds } from './selectors/shopping';
import { selectStockItemLookup } from './selectors/stock';
import type { RecordChange, Tables } from './tables';

export function buildCheckboxWrite(colourId: string, bought: boolean): RecordChange {
  return { type: 'shoppingItem', id: colourId, data: { colourId, bought } };
}

/** Clears the checkboxes of colours that have left the shopping list, so none returns checked. */
export function buildStaleCheckboxResets(tables: Tables): RecordChange[] {
  const checkedIds = selectCheckedColourIds(tables);
  // A pattern that has not been pulled may need any colour.
  if (checkedIds.length === 0 || selectProjects(tables).some(isPatternPending)) return [];
  const shortfalls = selectShortfalls(tables);
  const getStockItem = selectStockItemLookup(tables);
  const getColour = selectColourLookup(tables);
  const isListed = (colourId: string) =>
    colourId in shortfalls || (getStockItem(colourId).isLow && !getColour(colourId).hidden);
  return checkedIds
    .filter((colourId) => !isListed(colourId))
    .map((colourId) => buildCheckboxWrite(colourId, false));
}
