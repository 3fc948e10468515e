import { deriveId } from './ids';

// A record that belongs to one colour, project or pattern takes that id. These are the others.

export const SETTINGS_ID = deriveId('settings');

export function deriveSwapId(projectId: string, fromColourId: string): string {
  return deriveId('swap', projectId, fromColourId);
}

export function derivePlacedRowId(patternId: string, row: number): string {
  return deriveId('placedRow', patternId, row);
}

/** `localDate` has the form `yyyy-MM-dd`. */
export function deriveRecognitionUsageId(localDate: string): string {
  return deriveId('recognitionUsage', localDate);
}
