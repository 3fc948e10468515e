import { AxiosError } from 'axios';

import { deriveId } from '@/core/ids';
import type { SyncRecord } from '@/core/records';
import { openDatabase, type Database } from '@/db/database';
import { createAccountStorage } from '@/db/storage';
import type { ApiClient } from '@/services/api/client';
import { synchronise } from '@/services/sync/synchronise';

import type { Random } from '../charts/random';
import { TEST_USER_ID } from '../factories';
import { createFaultyStorage } from '../faultyStorage';
import type { Network } from './network';

/** The records that one user action wrote. */
export interface WriteLogEntry {
  records: SyncRecord[];
  /** The device stored the action and reported no error. */
  isAcknowledged: boolean;
}

interface DeviceOptions {
  client: ApiClient;
  network: Network;
  random: Random;
  writeLog: WriteLogEntry[];
  getNow(): Date;
}

export type Device = Awaited<ReturnType<typeof launchDevice>>;

/** One launch of the app on `storedValues`. After a kill, a new launch replaces it. */
export async function launchDevice(options: DeviceOptions, storedValues?: Map<string, string>) {
  const { network, random, writeLog, getNow } = options;
  const storage = createFaultyStorage(storedValues);
  const database = await openDatabase({
    storage: createAccountStorage(storage, TEST_USER_ID),
    createId: () => deriveId(random.nextFloat(0, 1), random.nextFloat(0, 1)),
    getNow,
  });
  const state = { isOnline: true, isSyncing: false, isKillScheduled: false };
  const isKilled = () => state.isKillScheduled && storage.hasFailed();
  const client = options.client.create({
    adapter: (config) =>
      state.isOnline && !isKilled()
        ? network.sendRequest(config)
        : Promise.reject(new AxiosError('simulated offline device', AxiosError.ERR_NETWORK)),
  });

  async function runAction(action: (database: Database) => unknown) {
    const previousRecords = new Set(database.getAllRecords());
    action(database);
    const records = database.getAllRecords().filter((record) => !previousRecords.has(record));
    await database.flush();
    writeLog.push({ records, isAcknowledged: !database.store.getState().hasStorageError });
  }

  /** The sync advances as the network delivers its messages. A failure ends it. */
  function startSync() {
    if (state.isSyncing) return;
    state.isSyncing = true;
    const endSync = () => (state.isSyncing = false);
    synchronise(database, client).then(endSync, endSync);
  }

  /** Kills the app between its next `writeCount` storage writes and the following one. */
  function scheduleKill(writeCount: number) {
    state.isKillScheduled = true;
    storage.limitWrites(writeCount);
  }

  return { options, storage, database, state, isKilled, runAction, startSync, scheduleKill };
}
