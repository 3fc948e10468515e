import { chunk, intersection, partition } from 'es-toolkit';

import type { SyncRecord } from '@/core/records';
import { planRestore } from '@/core/restorePlan';
import { selectMediaKeys } from '@/db/selectors/media';
import { applyRecords, EMPTY_TABLES } from '@/db/tables';

import type { VerifiedExport } from './exportFile';
import { createStepCounter, type TransferContext } from './transfer';

const WRITE_BATCH_SIZE = 1000;

/** Projects go last, so that none is shown before its pattern. */
function orderForWriting(records: readonly SyncRecord[]): SyncRecord[] {
  return partition(records, (record) => record.type !== 'project').flat();
}

/**
 * A project that the account has deleted comes back only if it is in `recoveredProjectIds`.
 * Safe to repeat, so running it again completes a restore that was interrupted.
 */
export async function restoreExport(
  context: TransferContext,
  { archive, manifest, records }: VerifiedExport,
  recoveredProjectIds: readonly string[] = [],
): Promise<void> {
  const { database, media } = context;
  function planWrites() {
    const { newerRecords, deletedProjects } = planRestore(database.getAllRecords(), records);
    const recoveredRecords = deletedProjects
      .filter(({ id }) => recoveredProjectIds.includes(id))
      .flatMap((project) => project.records);
    return { newerRecords, recoveredRecords };
  }

  const plannedRecords = Object.values(planWrites()).flat();
  const referencedKeys = selectMediaKeys(applyRecords(EMPTY_TABLES, plannedRecords));
  const imageKeys = intersection(referencedKeys, manifest.images);
  const batchCount = Math.ceil(plannedRecords.length / WRITE_BATCH_SIZE);
  const completeStep = createStepCounter(context, imageKeys.length + batchCount);
  for (const key of imageKeys) {
    await media.addImage(await archive.readImage(key));
    await completeStep();
  }

  // Planned again: the account may have changed while the images were copied.
  const { newerRecords, recoveredRecords } = planWrites();
  for (const batch of chunk(orderForWriting(newerRecords), WRITE_BATCH_SIZE)) {
    database.writeRecords(batch);
    await completeStep();
  }
  // These need a new `updatedAt` to supersede their tombstones.
  database.write(orderForWriting(recoveredRecords));
  await database.flush();
  if (database.store.getState().hasStorageError) {
    throw new Error('the restored records could not be persisted');
  }
}
