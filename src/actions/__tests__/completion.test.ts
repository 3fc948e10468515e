import { previewDeductions } from '@/core/completion';
import { selectStats } from '@/db/selectors/stats';
import { selectLedgers } from '@/db/selectors/stock';
import { addTestStock, createTestProject, createTestUsage, getColourId } from '@test/factories';
import { copyNewerRecords, createClockedDevice } from '@test/clockedDevice';

import { completeProject, createCompletion, reopenProject } from '../completion';
import { deleteProject } from '../projectLifecycle';
import { updateProject } from '../projects';
import { startTimer } from '../timer';

const createInput = (usedCount: number, deductsStock = true) => ({
  actualUsage: createTestUsage({ A1: usedCount }),
  deductsStock,
});

/** A device with 100 beads of A1 and one project. */
async function setUpDevice() {
  const device = await createClockedDevice();
  const { database } = device;
  addTestStock(database, { A1: 100 });
  const project = device.getProject(createTestProject(database));
  const getLedgers = () => selectLedgers(database.getTables());
  return {
    ...device,
    project,
    getLastEntry: () => getLedgers().get(getColourId('A1'))?.at(-1),
    getStats: () => selectStats(database.getTables(), 30, database.getNow()),
    previewUsage: (usedCount: number) =>
      previewDeductions(
        getLedgers(),
        createCompletion(database, project, createInput(usedCount)),
      )[0],
  };
}

test('stops the count at 0, and counts the deficit as consumption', async () => {
  const { database, project, getLastEntry, getStats } = await setUpDevice();

  completeProject(database, project, createInput(120));

  expect(getLastEntry()).toMatchObject({ countAfter: 0, deficit: 20 });
  expect(getStats().beadCount).toBe(120);
});

test('completes and stops the timer in one queue entry', async () => {
  const { database, project, getProject } = await setUpDevice();
  startTimer(database, project.id);
  const { pendingWriteCount } = database.store.getState();

  completeProject(database, project, createInput(30));

  expect(getProject(project.id)).toMatchObject({ status: 'completed', timerStartedAt: null });
  expect(database.store.getState().pendingWriteCount).toBe(pendingWriteCount + 1);
});

test('undo restores every table', async () => {
  const { database, project, advanceClock } = await setUpDevice();
  startTimer(database, project.id);
  advanceClock(60);
  const expectedTables = database.getTables();
  const undo = completeProject(database, project, createInput(120));

  undo();

  expect(database.getTables()).toEqual(expectedTables);
});

test('completing on two offline devices deducts once', async () => {
  const { database, project, getLastEntry } = await setUpDevice();
  const otherDevice = await createClockedDevice('2026-06-10T13:00:00.000Z');
  copyNewerRecords(database, otherDevice.database);
  completeProject(database, project, createInput(30));
  completeProject(otherDevice.database, project, createInput(30));

  copyNewerRecords(otherDevice.database, database);

  expect(getLastEntry()?.countAfter).toBe(70);
});

test('deducts after the known changes when the clock is behind', async () => {
  const { database, project, advanceClock, getLastEntry } = await setUpDevice();
  advanceClock(-3600);

  completeProject(database, project, createInput(30));

  expect(getLastEntry()).toMatchObject({ countAfter: 70, deficit: 0 });
});

test('a completion without deduction counts only in the statistics', async () => {
  const { database, project, getLastEntry, getStats } = await setUpDevice();

  completeProject(database, project, createInput(30, false));

  expect([getLastEntry()?.countAfter, getStats().beadCount]).toEqual([100, 30]);
});

test('a usage of 0 adds no entry to the history', async () => {
  const { database, project, getLastEntry } = await setUpDevice();
  completeProject(database, project, createInput(0));
  expect(getLastEntry()?.change.reason).toBe('manual');
});

test('a manual correction of stock is not consumption', async () => {
  const { database, getStats } = await setUpDevice();

  addTestStock(database, { A1: -40 });

  expect(getStats().beadCount).toBe(0);
});

test.each([
  { used: 30, corrected: 40, countBefore: 570, countAfter: 560, deficit: 0 },
  { used: 120, corrected: 110, countBefore: 500, countAfter: 500, deficit: 10 },
  { used: 120, corrected: 90, countBefore: 500, countAfter: 510, deficit: 0 },
  { used: 30, corrected: 0, countBefore: 570, countAfter: 600, deficit: 0 },
])(
  'correcting $used to $corrected after a purchase previews and gives $countAfter',
  async ({ used, corrected, ...expectedPreview }) => {
    const { database, project, advanceClock, getLastEntry, getStats, previewUsage } =
      await setUpDevice();
    completeProject(database, project, createInput(used));
    advanceClock(3600);
    addTestStock(database, { A1: 500 });

    const preview = previewUsage(corrected);
    completeProject(database, project, createInput(corrected));

    expect(preview).toMatchObject(expectedPreview);
    expect(getLastEntry()?.countAfter).toBe(expectedPreview.countAfter);
    expect(getStats().beadCount).toBe(corrected);
  },
);

test('deleting a completed project changes neither stock nor statistics', async () => {
  const { database, project, advanceClock, getLastEntry, getStats } = await setUpDevice();
  startTimer(database, project.id);
  advanceClock(60);
  completeProject(database, project, createInput(30));

  deleteProject(database, project.id);

  expect(getLastEntry()?.countAfter).toBe(70);
  expect(getStats()).toMatchObject({ beadCount: 30, timerSeconds: 60 });
});

test('a deleted project keeps its last title in the statistics', async () => {
  const { database, project, getStats } = await setUpDevice();
  completeProject(database, project, createInput(30));
  updateProject(database, project.id, { title: 'Renamed' });

  deleteProject(database, project.id);

  expect(getStats().completions[0].projectTitle).toBe('Renamed');
});

test('reopening restores the stock and the statistics, and resumes a paused project', async () => {
  const { database, project, getProject, getLastEntry, getStats } = await setUpDevice();
  updateProject(database, project.id, { paused: true });
  completeProject(database, project, createInput(120));

  reopenProject(database, project.id);

  expect(getProject(project.id).status).toBe('inProgress');
  expect(getLastEntry()?.countAfter).toBe(100);
  expect(getStats().beadCount).toBe(0);
});

test('undoing a reopening restores the completion', async () => {
  const { database, project, getProject } = await setUpDevice();
  completeProject(database, project, createInput(40));
  const expectedCompletion = getProject(project.id).completion;

  const undo = reopenProject(database, project.id);
  undo();

  expect(getProject(project.id).completion).toEqual(expectedCompletion);
});
