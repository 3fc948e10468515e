import { once } from 'es-toolkit';

import type { Database } from '@/db/database';
import type { RecordChange, Tables } from '@/db/tables';

import { buildStockChanges } from './stockChanges';

/** Reverses an action. Only the first call has an effect. */
export type Undo = () => void;

function buildReversal(
  database: Database,
  previousTables: Tables,
  change: RecordChange,
): RecordChange[] {
  // A StockChange is never edited: another device may already have counted on from it.
  if (change.type === 'stockChange' && change.data) {
    const { colourId, delta, reason } = change.data;
    return buildStockChanges(database, { [colourId]: -delta }, reason);
  }
  const previousData = previousTables[change.type].get(change.id) ?? null;
  return [{ ...change, data: previousData } as RecordChange];
}

export function writeWithUndo(database: Database, changes: readonly RecordChange[]): Undo {
  const previousTables = database.getTables();
  database.write(changes);
  return once(() =>
    database.write(changes.flatMap((change) => buildReversal(database, previousTables, change))),
  );
}
