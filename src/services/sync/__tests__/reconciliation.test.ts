import { deleteProject } from '@/actions/projectLifecycle';
import { saveProjectNotes, updateProject } from '@/actions/projects';
import { setItemChecked } from '@/actions/shopping';
import { removeSwap } from '@/actions/swaps';
import { startTimer } from '@/actions/timer';
import { selectShortItems } from '@/db/selectors/shopping';
import { selectActiveTimerRun } from '@/db/selectors/timer';
import { EMPTY_TABLES } from '@/db/tables';
import {
  addTestStock,
  createTestGrid,
  createTestProject,
  getColourId,
  getProject,
} from '@test/factories';
import { createTestDevice } from '@test/testDevice';

const [A1, B2] = ['A1', 'B2'].map((code) => getColourId(code));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Two devices with one project, which needs one bead of A1. */
async function createSyncedDevices() {
  const first = await createTestDevice();
  const second = await createTestDevice({ api: first.api });
  const projectId = createTestProject(first.database, {
    pattern: createTestGrid(['B2']),
    swaps: [{ fromColourId: B2, toColourId: A1, deltaE: 5 }],
    notes: 'A gift',
  });

  async function syncDevices() {
    for (const device of [first, second, first, second, first]) await device.syncRecords();
    jest.advanceTimersByTime(1000);
  }

  await syncDevices();
  return { api: first.api, first: first.database, second: second.database, projectId, syncDevices };
}

describe('a shopping checkbox', () => {
  test('is cleared when another device has removed its item', async () => {
    const { first, second, syncDevices } = await createSyncedDevices();
    setItemChecked(first, A1, true);
    addTestStock(second, { A1: 500 });
    await syncDevices();

    addTestStock(second, { A1: -500 });
    await syncDevices();

    expect(selectShortItems(first.getTables())).toMatchObject([{ bought: false }]);
  });

  test('is kept when it is pulled in an earlier page than its project', async () => {
    const { api, first, projectId, syncDevices } = await createSyncedDevices();
    setItemChecked(first, A1, true);
    await syncDevices();
    updateProject(first, projectId, { title: 'Renamed' });
    await syncDevices();
    api.pageSize = 1;
    const { database, syncRecords } = await createTestDevice({ api });

    await syncRecords();

    expect(selectShortItems(database.getTables())).toMatchObject([{ bought: true }]);
  });
});

describe('a deleted project', () => {
  test('returns with all its records if another device edits it later', async () => {
    const { first, second, projectId, syncDevices } = await createSyncedDevices();
    deleteProject(first, projectId);
    jest.advanceTimersByTime(1000);
    updateProject(second, projectId, { title: 'Renamed' });
    const expectedTables = second.getTables();

    await syncDevices();

    expect(first.getTables()).toEqual(expectedTables);
  });

  test('keeps no notes that another device edits later', async () => {
    const { first, second, projectId, syncDevices } = await createSyncedDevices();
    deleteProject(first, projectId);
    jest.advanceTimersByTime(1000);
    saveProjectNotes(second, projectId, 'Edited');

    await syncDevices();

    expect(first.getTables()).toEqual(EMPTY_TABLES);
  });

  test('stays deleted if another device edited it earlier', async () => {
    const { first, second, projectId, syncDevices } = await createSyncedDevices();
    updateProject(second, projectId, { title: 'Renamed' });
    jest.advanceTimersByTime(1000);
    deleteProject(first, projectId);

    await syncDevices();

    expect(second.getTables()).toEqual(EMPTY_TABLES);
  });
});

test('a swap that another device has removed stays removed', async () => {
  const { first, second, projectId, syncDevices } = await createSyncedDevices();
  const project = getProject(first, projectId);
  removeSwap(first, project, project.swaps[0]);

  await syncDevices();

  expect(getProject(second, projectId).swaps).toEqual([]);
});

test('the timer of a project that another device has paused is stopped', async () => {
  const { first, second, projectId, syncDevices } = await createSyncedDevices();
  startTimer(first, projectId);
  updateProject(second, projectId, { paused: true });

  await syncDevices();

  expect(selectActiveTimerRun(first.getTables())).toBeNull();
});
