import { compareStrings } from './compareStrings';
import type { CompletionData, StockChangeData } from './records';

export interface StockChange extends StockChangeData {
  id: string;
}

export interface LedgerEntry {
  change: StockChange;
  countAfter: number;
  /** The part of a deduction that exceeded the count. */
  deficit: number;
}

export interface StockItem {
  colourId: string;
  count: number;
  lowThreshold: number;
  favourite: boolean;
  /** A colour without stock changes is never low: the user does not keep it. */
  isLow: boolean;
}

/** Applies the changes of one colour in order of time, then id. The count stops at 0. */
export function computeLedger(changes: readonly StockChange[]): LedgerEntry[] {
  const orderedChanges = [...changes].sort(
    (first, second) => compareStrings(first.at, second.at) || compareStrings(first.id, second.id),
  );
  let count = 0;
  return orderedChanges.map((change) => {
    const sum = count + change.delta;
    count = Math.max(0, sum);
    return { change, countAfter: count, deficit: count - sum };
  });
}

/** Deductions are derived, not stored, so a project completed on two devices deducts once. */
export function deriveDeductions(completion: CompletionData): StockChange[] {
  if (!completion.deductsStock) return [];
  const { projectId, completedAt, actualUsage } = completion;
  return Object.entries(actualUsage)
    .filter(([, count]) => count > 0)
    .map(([colourId, count]) => ({
      id: projectId,
      colourId,
      delta: -count,
      reason: 'projectComplete',
      projectId,
      at: completedAt,
    }));
}
