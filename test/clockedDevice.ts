import { addSeconds } from 'date-fns/addSeconds';

import { getRecordKey } from '@/core/records';
import type { Database } from '@/db/database';

import { createTestDatabase, getProject } from './factories';

/** A database whose clock moves only when the test advances it. */
export async function createClockedDevice(startTime = '2026-06-10T12:00:00.000Z') {
  let now = new Date(startTime);
  const database = await createTestDatabase({ getNow: () => now });
  return {
    database,
    advanceClock(seconds: number) {
      now = addSeconds(now, seconds);
    },
    getProject: (projectId: string) => getProject(database, projectId),
  };
}

/** Gives `target` each record that is newer in `source`, as a push and a pull would. */
export function copyNewerRecords(source: Database, target: Database) {
  const targetTimes = new Map(
    target.getAllRecords().map((record) => [getRecordKey(record), record.updatedAt]),
  );
  target.writeRecords(
    source
      .getAllRecords()
      .filter((record) => record.updatedAt > (targetTimes.get(getRecordKey(record)) ?? '')),
  );
}
