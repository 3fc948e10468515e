import { deleteProject } from '@/actions/projectLifecycle';
import { updateProject } from '@/actions/projects';
import { setItemChecked } from '@/actions/shopping';
import { updateStockItem } from '@/actions/stock';
import { createTestEditor } from '@test/createTestEditor';
import {
  addTestStock,
  createTestDatabase,
  createTestGrid,
  createTestProject,
  getColourId,
} from '@test/factories';

import type { Database } from '../database';
import { selectLowItems, selectShortItems } from '../selectors/shopping';

const [A1, B2] = ['A1', 'B2'].map((code) => getColourId(code));

type Fixture = Awaited<ReturnType<typeof createTestEditor>>;

async function createCheckedShortfall(): Promise<Fixture> {
  const fixture = await createTestEditor(createTestGrid(['A1']));
  setItemChecked(fixture.database, A1, true);
  return fixture;
}

const addShortfall = (database: Database) =>
  createTestProject(database, { manualUsage: { [A1]: 5 } });

test.each<[string, (fixture: Fixture) => void]>([
  [
    'a stock change',
    ({ database }) => {
      addTestStock(database, { A1: 500 });
      addTestStock(database, { A1: -500 });
    },
  ],
  [
    'a swap',
    ({ swapShownColour }) => {
      swapShownColour(A1, B2);
      swapShownColour(B2, A1);
    },
  ],
  [
    'a pattern edit',
    ({ editor }) => {
      editor.paintCells([0], null);
      editor.paintCells([0], A1);
    },
  ],
  [
    'a change of inPlan',
    ({ database, projectId }) => {
      updateProject(database, projectId, { inPlan: false });
      updateProject(database, projectId, { inPlan: true });
    },
  ],
  [
    'a deleted project',
    ({ database, projectId }) => {
      deleteProject(database, projectId);
      addShortfall(database);
    },
  ],
])('a shortfall that left the list through %s returns unchecked', async (_, removeAndAddItem) => {
  const fixture = await createCheckedShortfall();

  removeAndAddItem(fixture);

  expect(selectShortItems(fixture.database.getTables())).toMatchObject([{ bought: false }]);
});

test('a low colour that left the list through its threshold returns unchecked', async () => {
  const database = await createTestDatabase();
  addTestStock(database, { A1: 50 });
  setItemChecked(database, A1, true);

  updateStockItem(database, A1, { lowThreshold: 10 });
  updateStockItem(database, A1, { lowThreshold: 60 });

  expect(selectLowItems(database.getTables())).toMatchObject([{ bought: false }]);
});

test('a shortfall stays checked when its count changes', async () => {
  const { database } = await createCheckedShortfall();

  addShortfall(database);

  expect(selectShortItems(database.getTables())).toMatchObject([{ neededCount: 6, bought: true }]);
});

test('a shortfall stays checked when it becomes a low colour', async () => {
  const { database } = await createCheckedShortfall();

  addTestStock(database, { A1: 1 });

  expect(selectLowItems(database.getTables())).toMatchObject([{ bought: true }]);
});

test('a shortfall stays checked while a pattern has not been pulled', async () => {
  const { database, projectId } = await createCheckedShortfall();

  updateProject(database, projectId, { patternId: database.createId() });
  addShortfall(database);

  expect(selectShortItems(database.getTables())).toMatchObject([{ bought: true }]);
});
