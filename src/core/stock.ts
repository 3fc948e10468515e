import { compareStrings } from './compareStrings';
import { MAX_BEAD_COUNT } from './limits';
import type { CompletionData, StockChangeData } from './records';

export interface StockChange extends StockChangeData {
  id: string;
}

export interface LedgerEntry {
  change: StockChange;
  countAfter: number;
  /** The part of a deduction that exceeded the count. */
  deficit: number;
  /** The change undoes that of the previous entry. */
  isReversal: boolean;
}

export interface StockItem {
  colourId: string;
  count: number;
  lowThreshold: number;
  favourite: boolean;
  /** The user has, or once had, beads of this colour. Only such a colour can be low. */
  wasStocked: boolean;
  isLow: boolean;
}

/** Whether entered counts are added to the stock or replace it. */
export type CountMode = 'add' | 'set';

/** Slightly longer than Undo is offered. */
const MAX_REVERSAL_DELAY_MS = 15_000;

export function applyCountMode(mode: CountMode, stockCount: number, enteredCount: number): number {
  return Math.min(MAX_BEAD_COUNT, mode === 'add' ? stockCount + enteredCount : enteredCount);
}

/** Undo writes the opposite delta with the same reason. Typing the old count again is the same. */
function isReversalOf(change: StockChange, previousEntry: LedgerEntry): boolean {
  const { delta, reason, at } = previousEntry.change;
  return (
    change.delta === -delta &&
    !previousEntry.isReversal &&
    [reason, 'manual'].includes(change.reason) &&
    Date.parse(change.at) - Date.parse(at) <= MAX_REVERSAL_DELAY_MS
  );
}

/** Ignores additions that were undone, so that undoing a kit leaves none of its colours low. */
export function hasLastingAddition(ledger: readonly LedgerEntry[]): boolean {
  return ledger.some(({ change }, index) => change.delta > 0 && !ledger.at(index + 1)?.isReversal);
}

/** Applies the changes of one colour in order of time, then id. The count stops at 0. */
export function computeLedger(changes: readonly StockChange[]): LedgerEntry[] {
  const orderedChanges = [...changes].sort(
    (first, second) => compareStrings(first.at, second.at) || compareStrings(first.id, second.id),
  );
  let previousEntry: LedgerEntry | undefined;
  return orderedChanges.map((change) => {
    const sum = (previousEntry?.countAfter ?? 0) + change.delta;
    const countAfter = Math.max(0, sum);
    const isReversal = previousEntry !== undefined && isReversalOf(change, previousEntry);
    previousEntry = { change, countAfter, deficit: countAfter - sum, isReversal };
    return previousEntry;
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
