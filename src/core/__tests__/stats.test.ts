/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @jest-environment-options {"timeZone": "America/New_York"}
 */

import { format } from 'date-fns/format';
import { range, sumBy } from 'es-toolkit';

import { computeStats, STATS_PERIODS, type Stats } from '../stats';

const NOW = new Date('2026-06-10T12:00:00-04:00');

function createCompletion(time: string, actualUsage: Record<string, number> = { red: 1 }) {
  const completedAt = new Date(time).toISOString();
  return { projectId: time, projectTitle: time, actualUsage, completedAt, deductsStock: true };
}

function createRun(startTime: string, stopTime: string | null, addedSeconds = 0) {
  const startedAt = new Date(startTime).toISOString();
  const stoppedAt = stopTime && new Date(stopTime).toISOString();
  return { projectId: 'project', startedAt, stoppedAt, addedSeconds };
}

function getCountsByDay({ buckets }: Stats) {
  return buckets.map(
    ({ firstDay, beadCount }) => `${format(firstDay, 'MM-dd HH:mm')} ${beadCount}`,
  );
}

test('keeps local days when the clocks go forward', () => {
  const completions = [
    createCompletion('2026-03-03T23:59:59-05:00', { red: 1000 }),
    createCompletion('2026-03-04T00:00:00-05:00', { red: 1 }),
    createCompletion('2026-03-08T23:30:00-04:00', { red: 2 }),
    createCompletion('2026-03-09T00:10:00-04:00', { red: 4 }),
  ];

  const stats = computeStats(completions, [], 7, new Date('2026-03-10T00:30:00-04:00'));

  expect(getCountsByDay(stats)).toEqual([
    '03-04 00:00 1',
    '03-05 00:00 0',
    '03-06 00:00 0',
    '03-07 00:00 0',
    '03-08 00:00 2',
    '03-09 00:00 4',
    '03-10 00:00 0',
  ]);
});

test('keeps local days when the clocks go back', () => {
  const completions = [
    createCompletion('2026-10-27T00:10:00-04:00', { red: 8 }),
    createCompletion('2026-11-01T00:10:00-04:00', { red: 1 }),
    createCompletion('2026-11-01T23:50:00-05:00', { red: 2 }),
  ];

  const stats = computeStats(completions, [], 7, new Date('2026-11-02T23:30:00-05:00'));

  expect(getCountsByDay(stats)).toEqual([
    '10-27 00:00 8',
    '10-28 00:00 0',
    '10-29 00:00 0',
    '10-30 00:00 0',
    '10-31 00:00 0',
    '11-01 00:00 3',
    '11-02 00:00 0',
  ]);
});

test('counts the elapsed time of a run across a clock change', () => {
  const run = createRun('2026-03-08T01:30:00-05:00', '2026-03-08T03:30:00-04:00');

  expect(computeStats([], [run], 365, NOW).timerSeconds).toBe(3600);
});

test.each(STATS_PERIODS)('the buckets of %s days hold each day of the period once', (period) => {
  const completions = range(400).map((age) =>
    createCompletion(new Date(2026, 5, 10 - age, 9).toISOString()),
  );

  const stats = computeStats(completions, [], period, NOW);

  expect(stats.beadCount).toBe(period);
  expect(sumBy(stats.buckets, (bucket) => bucket.beadCount)).toBe(period);
});

test('groups 90 days into weeks that end today', () => {
  expect(computeStats([], [], 90, NOW).buckets.at(-1)).toMatchObject({
    firstDay: new Date(2026, 5, 4),
    lastDay: new Date(2026, 5, 10),
  });
});

test('groups a year into calendar months', () => {
  expect(computeStats([], [], 365, NOW).buckets.at(-2)).toMatchObject({
    firstDay: new Date(2026, 4, 1),
    lastDay: new Date(2026, 4, 31),
  });
});

test('counts a completion from a clock that is ahead as today', () => {
  const stats = computeStats([createCompletion('2026-06-11T09:00:00-04:00')], [], 7, NOW);

  expect(stats.buckets.at(-1)?.beadCount).toBe(1);
});

test('lists the ten most used colours across projects', () => {
  const usage = Object.fromEntries(range(1, 13).map((count) => [`colour${count}`, count]));
  const completions = [
    createCompletion('2026-06-08T09:00:00-04:00', usage),
    createCompletion('2026-06-09T09:00:00-04:00', { colour1: 20 }),
  ];

  const { topColours } = computeStats(completions, [], 7, NOW);

  expect(topColours.map(([, count]) => count)).toEqual([21, 12, 11, 10, 9, 8, 7, 6, 5, 4]);
});

test('counts only the time inside the period', () => {
  const runs = [
    createRun('2026-06-01T10:00:00-04:00', '2026-06-01T11:00:00-04:00', 500),
    createRun('2026-06-03T23:00:00-04:00', '2026-06-04T00:10:00-04:00'),
  ];

  expect(computeStats([], runs, 7, NOW).timerSeconds).toBe(600);
});

test('counts a running timer until now', () => {
  const run = createRun('2026-06-10T11:55:00-04:00', null);

  expect(computeStats([], [run], 7, NOW).timerSeconds).toBe(300);
});
