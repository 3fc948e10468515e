import { weakMapMemoize } from 'reselect';

import {
  computeLedger,
  deriveDeductions,
  hasLastingAddition,
  type LedgerEntry,
  type StockChange,
  type StockItem,
} from '@/core/stock';
import { createUsage } from '@/core/usage';

import type { Tables } from '../tables';
import { createSelector, createStableGrouper, EMPTY_GROUP } from './memoize';
import { selectSettings } from './settings';
import { createStockChangeGrouper } from './stockChangeGrouper';

const groupStoredChanges = createStockChangeGrouper();
const groupDeductions = createStableGrouper((change: StockChange) => change.colourId);
const getDeductions = weakMapMemoize(deriveDeductions);
const getLedger = weakMapMemoize(
  (storedChanges: readonly StockChange[], deductions: readonly StockChange[]) =>
    computeLedger([...storedChanges, ...deductions]),
);

const selectStoredChanges = createSelector(
  [(tables: Tables) => tables.stockChange],
  groupStoredChanges,
);

const selectDeductions = createSelector([(tables: Tables) => tables.completion], (completions) =>
  groupDeductions([...completions.values()].flatMap((completion) => getDeductions(completion))),
);

/** The history of each colour that has one, oldest first, by colour id. */
export const selectLedgers = createSelector(
  [selectStoredChanges, selectDeductions],
  (storedChanges, deductions): ReadonlyMap<string, readonly LedgerEntry[]> => {
    const colourIds = new Set([...storedChanges.keys(), ...deductions.keys()]);
    return new Map(
      [...colourIds].map((colourId) => [
        colourId,
        getLedger(
          storedChanges.get(colourId) ?? EMPTY_GROUP,
          deductions.get(colourId) ?? EMPTY_GROUP,
        ),
      ]),
    );
  },
);

/** The counts that are above 0. */
export const selectStockCounts = createSelector([selectLedgers], (ledgers) =>
  createUsage([...ledgers].map(([colourId, ledger]) => [colourId, ledger.at(-1)?.countAfter ?? 0])),
);

export const selectStockItemLookup = createSelector(
  [(tables: Tables) => tables.stockItem, selectLedgers, selectStockCounts, selectSettings],
  (stockItems, ledgers, stockCounts, settings) =>
    (colourId: string): StockItem => {
      const data = stockItems.get(colourId);
      const count = stockCounts[colourId] ?? 0;
      const lowThreshold = data?.lowThreshold ?? settings.defaultLowThreshold;
      const favourite = data?.favourite ?? false;
      const wasStocked = count > 0 || hasLastingAddition(ledgers.get(colourId) ?? EMPTY_GROUP);
      const isLow = wasStocked && count <= lowThreshold;
      return { colourId, count, lowThreshold, favourite, wasStocked, isLow };
    },
);
