import { lightFormat } from 'date-fns/lightFormat';

import { deriveRecognitionUsageId } from '@/core/recordIds';
import type { RecordData } from '@/core/records';
import type { Database } from '@/db/database';

import { createProject, type NewProject } from './projects';

/** Returns how many patterns the user has created from images on the device's current date. */
export function getRecognitionUsage(database: Database): RecordData<'recognitionUsage'> {
  const localDate = lightFormat(database.getNow(), 'yyyy-MM-dd');
  const usage = database.getTables().recognitionUsage.get(deriveRecognitionUsageId(localDate));
  return usage ?? { localDate, count: 0 };
}

/** Creates the project and counts the recognition in one write. Returns the project's id. */
export function confirmRecognition(database: Database, project: NewProject): string {
  const { localDate, count } = getRecognitionUsage(database);
  const id = deriveRecognitionUsageId(localDate);
  return createProject(database, project, [
    { type: 'recognitionUsage', id, data: { localDate, count: count + 1 } },
  ]);
}
