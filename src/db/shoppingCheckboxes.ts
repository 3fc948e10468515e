import { difference } from 'es-toolkit';

import { isPatternPending } from '@/core/project';

import { selectProjects } from './selectors/projects';
import { selectCheckedColourIds, selectLowItems, selectShortItems } from './selectors/shopping';
import type { RecordChange, Tables } from './tables';

export function buildCheckboxWrite(colourId: string, bought: boolean): RecordChange {
  return { type: 'shoppingItem', id: colourId, data: { colourId, bought } };
}

/** Clears the checkboxes of colours that have left the shopping list, so none returns checked. */
export function buildStaleCheckboxResets(tables: Tables): RecordChange[] {
  const checkedIds = selectCheckedColourIds(tables);
  // A pattern that has not been pulled may need any colour.
  if (checkedIds.length === 0 || selectProjects(tables).some(isPatternPending)) return [];
  const items = [...selectShortItems(tables), ...selectLowItems(tables)];
  const listedIds = items.map(({ colour }) => colour.id);
  return difference(checkedIds, listedIds).map((colourId) => buildCheckboxWrite(colourId, false));
}
