import type { PatternProgressData } from '@/core/records';
import type { Database } from '@/db/database';
import { selectPatternProgress } from '@/db/selectors/patterns';
import type { RecordChange } from '@/db/tables';

export function buildProgressUpdate(
  database: Database,
  patternId: string,
  values: Partial<PatternProgressData>,
): RecordChange {
  const data = { ...selectPatternProgress(database.getTables(), patternId), ...values };
  return { type: 'patternProgress', id: patternId, data };
}

export function updatePatternProgress(
  database: Database,
  patternId: string,
  values: Partial<PatternProgressData>,
): void {
  database.write([buildProgressUpdate(database, patternId, values)]);
}
