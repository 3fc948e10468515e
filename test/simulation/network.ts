import { AxiosError, getAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { noop } from 'es-toolkit';

import type { Random } from '../charts/random';
import { createResponse } from '../fakeApi';

const FAULT_PROBABILITY = 0.25;
const FAULTS = [
  'lostRequest',
  'lateRequest',
  'errorBeforeCommit',
  'lostResponse',
  'errorAfterCommit',
] as const;

const sendToServer = getAdapter('http');

export type Network = ReturnType<typeof createNetwork>;

/** Holds every request and response until `deliverMessage` picks it, so the seed fixes the order. */
export function createNetwork(random: Random) {
  const messages: (() => unknown)[] = [];
  let faultProbability = FAULT_PROBABILITY;

  /** Settles as `deliver` does, once the message has been picked. */
  function enqueueMessage<Result>(deliver: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => messages.push(() => deliver().then(resolve, reject)));
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const fault = random.nextBoolean(faultProbability) ? random.pickItem(FAULTS) : null;
    const timeoutError = new AxiosError('simulated timeout', AxiosError.ETIMEDOUT, config);
    const deliverRequest = () => enqueueMessage(() => sendToServer({ ...config, timeout: 0 }));

    if (fault === 'lateRequest') deliverRequest().catch(noop);
    if (fault === 'lateRequest' || fault === 'lostRequest') throw timeoutError;
    if (fault === 'errorBeforeCommit') return createResponse(config, { status: 503 });
    const response = await deliverRequest();
    return enqueueMessage(async () => {
      if (fault === 'lostResponse') throw timeoutError;
      return fault === 'errorAfterCommit' ? createResponse(config, { status: 502 }) : response;
    });
  }

  return {
    sendRequest,
    hasMessages: () => messages.length > 0,
    async deliverMessage() {
      await messages.splice(random.nextInt(0, messages.length - 1), 1).at(0)?.();
    },
    disableFaults() {
      faultProbability = 0;
    },
  };
}
