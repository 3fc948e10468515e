import { setImmediate as waitForPendingCallbacks } from 'node:timers/promises';

import type { ApiClient } from '@/services/api/client';

import { createRandom, type Random } from '../charts/random';
import { launchDevice, type Device, type WriteLogEntry } from './device';
import { createNetwork, type Network } from './network';
import { runRandomAction } from './userActions';

const STEP_COUNT = 400;
const START_TIME = Date.parse('2026-01-01T00:00:00Z');
const MAX_STEP_DURATION_MS = 60_000;
const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [-DAY_MS, 0, DAY_MS];
/** One round ends earlier syncs, two push and pull, and two do so for the writes that reconcile. */
const FINAL_SYNC_ROUND_COUNT = 5;

type Step = (device: Device, random: Random) => unknown;

const WEIGHTED_STEPS: [weight: number, step: Step][] = [
  [24, (device, random) => device.runAction((database) => runRandomAction(database, random))],
  [18, (device) => device.startSync()],
  [42, (device) => device.options.network.deliverMessage()],
  [5, (device, random) => (device.state.isOnline = random.nextBoolean(0.7))],
  [4, (device, random) => device.scheduleKill(random.nextInt(0, 8))],
  [1, (device, random) => device.storage.limitWrites(random.nextInt(0, 4))],
  [6, (device) => device.storage.hasFailed() && device.storage.limitWrites(Infinity)],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => new Array<Step>(weight).fill(step));

async function syncWithoutFaults(devices: readonly Device[], network: Network): Promise<void> {
  network.disableFaults();
  for (const device of devices) {
    device.state.isOnline = true;
    device.storage.limitWrites(Infinity);
  }
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round++) {
    for (const device of devices) device.startSync();
    do {
      await network.deliverMessage();
      await waitForPendingCallbacks();
    } while (network.hasMessages());
  }
}

/** Runs three devices of `client`'s account through random actions and faults, then syncs them. */
export async function runSimulation(seed: number, client: ApiClient) {
  const random = createRandom(seed);
  const network = createNetwork(random);
  const writeLog: WriteLogEntry[] = [];
  let time = START_TIME;
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map((offsetMs) =>
      launchDevice({ client, network, random, writeLog, getNow: () => new Date(time + offsetMs) }),
    ),
  );

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    time += random.nextInt(0, MAX_STEP_DURATION_MS);
    const device = random.pickItem(devices);
    await random.pickItem(STEPS)(device, random);
    await waitForPendingCallbacks();
    for (const [index, { isKilled, options, storage }] of devices.entries()) {
      if (isKilled()) devices[index] = await launchDevice(options, storage.values);
    }
  }
  await syncWithoutFaults(devices, network);
  return { devices, writeLog };
}
