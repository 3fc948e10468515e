import { difference } from 'es-toolkit';

import { isPatternPending } from '@/core/project';
import type { Usage } from '@/core/usage';
import type { Database } from '@/db/database';
import { selectProjects } from '@/db/selectors/projects';
import { selectLowItems, selectShortItems } from '@/db/selectors/shopping';
import type { RecordChange } from '@/db/tables';

import { buildCountChanges } from './stock';
import { writeWithUndo, type Undo } from './undo';

function buildCheckboxWrite(colourId: string, bought: boolean): RecordChange {
  return { type: 'shoppingItem', id: colourId, data: { colourId, bought } };
}

export function setItemChecked(database: Database, colourId: string, isChecked: boolean): void {
  database.write([buildCheckboxWrite(colourId, isChecked)]);
}

function listCheckedColourIds(database: Database): string[] {
  const checkboxes = [...database.getTables().shoppingItem.values()];
  return checkboxes.filter(({ bought }) => bought).map(({ colourId }) => colourId);
}

/**
 * Clears the checkboxes of colours that are no longer listed, for an action that may list them
 * again. Only a user's action does so: during a pull, a checkbox can arrive before its row's data.
 */
export function buildStaleCheckboxResets(database: Database): RecordChange[] {
  const tables = database.getTables();
  const checkedIds = listCheckedColourIds(database);
  if (checkedIds.length === 0 || selectProjects(tables).some(isPatternPending)) return [];
  const items = [...selectShortItems(tables), ...selectLowItems(tables)];
  const listedIds = items.map(({ colour }) => colour.id);
  return difference(checkedIds, listedIds).map((colourId) => buildCheckboxWrite(colourId, false));
}

/** Adds `boughtCounts` to the stock and clears every checkbox, also of colours no longer listed. */
export function recordPurchase(database: Database, boughtCounts: Usage): Undo {
  return writeWithUndo(database, [
    ...buildCountChanges(database, boughtCounts, 'add', 'purchase'),
    ...listCheckedColourIds(database).map((colourId) => buildCheckboxWrite(colourId, false)),
  ]);
}
