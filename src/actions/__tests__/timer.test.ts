import { formatTimerText, getRunSeconds, getTotalTimerSeconds } from '@/core/timer';
import { selectActiveTimerRun, selectTimerRuns } from '@/db/selectors/timer';
import { createTestProject } from '@test/factories';
import { copyNewerRecords, createClockedDevice } from '@test/clockedDevice';

import { completeProject } from '../completion';
import { deleteProject, pauseProject } from '../projectLifecycle';
import { correctTimer, startTimer, stopOrphanedTimer, stopTimer } from '../timer';

async function setUpDevice() {
  const device = await createClockedDevice();
  const { database, advanceClock } = device;
  const projectId = createTestProject(database);
  const otherProjectId = createTestProject(database);
  const otherDevice = await createClockedDevice();
  copyNewerRecords(database, otherDevice.database);

  function recordRun(seconds: number) {
    startTimer(database, projectId);
    advanceClock(seconds);
    stopTimer(database);
    advanceClock(60);
  }

  const listRunSeconds = () => selectTimerRuns(database.getTables()).map(getRunSeconds);
  return { ...device, projectId, otherProjectId, otherDevice, recordRun, listRunSeconds };
}

const completeWithoutUsage: typeof pauseProject = (database, id) =>
  completeProject(database, { id, title: 'Title' }, { actualUsage: {}, deductsStock: true });

test('adds the running time to that of earlier runs', async () => {
  const { database, projectId, advanceClock, getProject, recordRun } = await setUpDevice();
  recordRun(3600);

  startTimer(database, projectId);
  advanceClock(728);

  const totalSeconds = getTotalTimerSeconds(getProject(projectId), database.getNow());
  expect(formatTimerText(totalSeconds)).toBe('1:12:08');
});

test('starting a second timer stops the first', async () => {
  const { database, projectId, otherProjectId, advanceClock, getProject } = await setUpDevice();
  startTimer(database, projectId);
  advanceClock(90);

  startTimer(database, otherProjectId);

  expect(getProject(projectId)).toMatchObject({ timerSeconds: 90, timerStartedAt: null });
  expect(getProject(otherProjectId).timerStartedAt).not.toBeNull();
});

test('of two timers started offline, only the later runs after a sync', async () => {
  const { database, projectId, otherProjectId, otherDevice, getProject } = await setUpDevice();
  startTimer(database, projectId);
  otherDevice.advanceClock(300);
  startTimer(otherDevice.database, otherProjectId);

  copyNewerRecords(otherDevice.database, database);

  expect(getProject(projectId)).toMatchObject({ timerSeconds: 300, timerStartedAt: null });
  expect(getProject(otherProjectId).timerStartedAt).not.toBeNull();
});

test('the overlap of two runs that were stopped offline counts once', async () => {
  const { database, projectId, otherDevice, recordRun, listRunSeconds } = await setUpDevice();
  recordRun(600);
  otherDevice.advanceClock(400);
  startTimer(otherDevice.database, projectId);
  otherDevice.advanceClock(500);
  stopTimer(otherDevice.database);
  copyNewerRecords(otherDevice.database, database);
  expect(listRunSeconds()).toEqual([400, 500]);
});

test('a timer started on a clock that is behind runs, and keeps the known runs whole', async () => {
  const { database, projectId, otherProjectId, otherDevice, advanceClock, recordRun } =
    await setUpDevice();
  advanceClock(3600);
  recordRun(600);
  copyNewerRecords(database, otherDevice.database);

  startTimer(otherDevice.database, otherProjectId);

  expect(otherDevice.getProject(otherProjectId).timerStartedAt).not.toBeNull();
  expect(otherDevice.getProject(projectId).timerSeconds).toBe(600);
});

test('pausing a project stops its timer', async () => {
  const { database, projectId, advanceClock, getProject } = await setUpDevice();
  startTimer(database, projectId);
  advanceClock(45);

  pauseProject(database, projectId);

  expect(getProject(projectId)).toMatchObject({ timerSeconds: 45, timerStartedAt: null });
});

test("pausing a project does not stop another project's timer", async () => {
  const { database, projectId, otherProjectId, getProject } = await setUpDevice();
  startTimer(database, otherProjectId);
  pauseProject(database, projectId);
  expect(getProject(otherProjectId).timerStartedAt).not.toBeNull();
});

test('the timer of a completed project does not start', async () => {
  const { database, projectId, listRunSeconds } = await setUpDevice();
  completeWithoutUsage(database, projectId);
  startTimer(database, projectId);
  expect(listRunSeconds()).toEqual([]);
});

test('starting the timer resumes a paused project', async () => {
  const { database, projectId, getProject } = await setUpDevice();
  pauseProject(database, projectId);

  startTimer(database, projectId);

  expect(getProject(projectId).status).toBe('inProgress');
});

describe('stopOrphanedTimer', () => {
  test.each([
    ['paused', pauseProject],
    ['completed', completeWithoutUsage],
    ['deleted', deleteProject],
  ])('ends the run when another device %s the project', async (_action, changeProject) => {
    const { database, projectId, otherDevice, advanceClock, listRunSeconds } = await setUpDevice();
    startTimer(database, projectId);
    otherDevice.advanceClock(120);
    changeProject(otherDevice.database, projectId);
    advanceClock(9000);
    copyNewerRecords(otherDevice.database, database);

    stopOrphanedTimer(database);

    expect(listRunSeconds()).toEqual([120]);
  });

  test('keeps the time of a run that started offline after the pause', async () => {
    const { database, projectId, otherDevice, advanceClock, listRunSeconds } = await setUpDevice();
    pauseProject(otherDevice.database, projectId);
    advanceClock(60);
    startTimer(database, projectId);
    advanceClock(500);
    copyNewerRecords(otherDevice.database, database);

    stopOrphanedTimer(database);

    expect(listRunSeconds()).toEqual([500]);
  });

  test('leaves a run whose project has not arrived', async () => {
    const { database, projectId } = await setUpDevice();
    startTimer(database, projectId);
    const newDevice = await createClockedDevice();
    newDevice.database.writeRecords(
      database.getAllRecords().filter(({ type }) => type === 'timerRun'),
    );

    stopOrphanedTimer(newDevice.database);

    expect(selectActiveTimerRun(newDevice.database.getTables())).not.toBeNull();
  });
});

describe('correctTimer', () => {
  test.each([
    [700, [600, 100, 0]],
    [0, [0, 0, 0]],
    [2000, [600, 600, 800]],
  ])('a total of %s s changes three runs of 600 s to %j', async (totalSeconds, expectedSeconds) => {
    const { database, projectId, recordRun, listRunSeconds } = await setUpDevice();
    [600, 600, 600].forEach(recordRun);

    correctTimer(database, projectId, totalSeconds);

    expect(listRunSeconds()).toEqual(expectedSeconds);
  });

  test('trims and stops a timer that ran overnight', async () => {
    const { database, projectId, advanceClock, getProject } = await setUpDevice();
    startTimer(database, projectId);
    advanceClock(14 * 3600);

    correctTimer(database, projectId, 1800);

    expect(getProject(projectId)).toMatchObject({ timerSeconds: 1800, timerStartedAt: null });
  });

  test('gives time to an untimed project without stopping the running timer', async () => {
    const { database, projectId, otherProjectId, advanceClock, getProject } = await setUpDevice();
    startTimer(database, otherProjectId);
    advanceClock(60);

    correctTimer(database, projectId, 1800);

    expect(getProject(projectId).timerSeconds).toBe(1800);
    expect(getProject(otherProjectId).timerStartedAt).not.toBeNull();
  });
});
