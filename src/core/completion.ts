import { union } from 'es-toolkit';

import type { Project } from './project';
import type { CompletionData } from './records';
import { computeLedger, deriveDeductions, type LedgerEntry } from './stock';
import { sortUsage, type Usage } from './usage';

export interface DeductionPreview {
  colourId: string;
  /** The present count. */
  countBefore: number;
  /** The present count once the completion is saved. */
  countAfter: number;
  /** The part of the usage that stock did not cover at the time of completion. */
  deficit: number;
}

/** The planned colours, the most used first, then those that were used without being planned. */
export function listUsageColourIds(
  project: Pick<Project, 'plannedUsage' | 'completion'>,
): string[] {
  const listColourIds = (usage: Usage) => sortUsage(usage).map(([colourId]) => colourId);
  return union(
    listColourIds(project.plannedUsage),
    listColourIds(project.completion?.actualUsage ?? {}),
  );
}

/**
 * Replays the ledger of each colour in `completion`, with it in place of the project's earlier one.
 * A count stops at 0, so the effect of a correction is not always the difference in usage.
 */
export function previewDeductions(
  ledgers: ReadonlyMap<string, readonly LedgerEntry[]>,
  completion: CompletionData,
): DeductionPreview[] {
  const isOwnEntry = ({ change }: LedgerEntry) => change.id === completion.projectId;
  return Object.entries(completion.actualUsage).map(([colourId, usedCount]) => {
    const ledger = ledgers.get(colourId) ?? [];
    const nextLedger = computeLedger([
      ...ledger.filter((entry) => !isOwnEntry(entry)).map(({ change }) => change),
      ...deriveDeductions({ ...completion, actualUsage: { [colourId]: usedCount } }),
    ]);
    return {
      colourId,
      countBefore: ledger.at(-1)?.countAfter ?? 0,
      countAfter: nextLedger.at(-1)?.countAfter ?? 0,
      deficit: nextLedger.find(isOwnEntry)?.deficit ?? 0,
    };
  });
}
