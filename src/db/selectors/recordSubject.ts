import type { SyncRecord } from '@/core/records';

import type { Tables } from '../tables';
import { selectColourLookup } from './colours';

/** Returns the title of the project, or the code of the colour, that `record` belongs to. */
export function selectRecordSubject(tables: Tables, { id, data }: SyncRecord): string | undefined {
  if (data === null) return undefined;
  if ('title' in data) return data.title;
  if ('code' in data) return data.code;
  if ('colourId' in data) return selectColourLookup(tables)(data.colourId).code;
  if ('projectId' in data) return tables.project.get(data.projectId)?.title;
  const patternId = 'patternId' in data ? data.patternId : id;
  return [...tables.project.values()].find((project) => project.patternId === patternId)?.title;
}
