import type { StockChangeData } from '@/core/records';
import { getTimestampAfter } from '@/core/timestamps';
import type { Database } from '@/db/database';
import { selectLedgers } from '@/db/selectors/stock';
import type { RecordChange } from '@/db/tables';

/** Returns a time after every known change of the colours, even if this device's clock is behind. */
export function getStockChangeTime(database: Database, colourIds: readonly string[]): string {
  const ledgers = selectLedgers(database.getTables());
  const latestTimes = colourIds.map((colourId) => ledgers.get(colourId)?.at(-1)?.change.at);
  return getTimestampAfter(database.getNow(), latestTimes);
}

/** Builds one StockChange for each delta that is not 0. `deltas` is keyed by colour id. */
export function buildStockChanges(
  database: Database,
  deltas: Readonly<Record<string, number>>,
  reason: StockChangeData['reason'],
): RecordChange[] {
  const at = getStockChangeTime(database, Object.keys(deltas));
  return Object.entries(deltas)
    .filter(([, delta]) => delta !== 0)
    .map(([colourId, delta]) => ({
      type: 'stockChange',
      id: database.createId(),
      data: { colourId, delta, reason, projectId: null, at },
    }));
}
