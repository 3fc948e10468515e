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

function isReversal(change: StockChange, nextChange: StockChange | undefined): boolean {
  return (
    nextChange?.reason === 'manual' &&
    nextChange.delta === -change.delta &&
    Date.parse(nextChange.at) - Date.parse(change.at) <= MAX_REVERSAL_DELAY_MS
  );
}

/** Ignores additions that were undone, so that undoing a kit leaves none of its colours low. */
export function hasLastingAddition(ledger: readonly LedgerEntry[]): boolean {
  return ledger.some(
    ({ change }, index) => change.delta > 0 && !isReversal(change, ledger.at(index + 1)?.change),
  );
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
