import { delay } from 'es-toolkit';

import { computeRetryDelayMs, createRetryingJob } from '../retryingJob';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('doubles the retry delay up to 30 s', () => {
  const delaysMs = [1, 2, 3, 6, 2000].map((failureCount) => computeRetryDelayMs(failureCount, 1));

  expect(delaysMs).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

test('jitter shortens the retry delay by at most half', () => {
  expect(computeRetryDelayMs(3, 0)).toBe(2000);
});

test('retries until the task succeeds', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());

  createRetryingJob(task).runNow();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(3);
});

test('merges the requests made during a run into one more run', async () => {
  const task = jest.fn(() => delay(100));
  const job = createRetryingJob(task);

  job.runNow();
  job.runNow();
  job.runNow();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

test('does not retry a run that fails after the job was stopped', async () => {
  const task = jest.fn().mockRejectedValue(new Error());
  const job = createRetryingJob(task);

  job.runNow();
  job.stop();
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(1);
});
