import { changeStockCounts } from '@/actions/stock';
import {
  addTestStock,
  createTestDatabase,
  createTestProject,
  createTestUsage,
  getColourId,
} from '@test/factories';

import { selectProjects } from '../projects';
import { selectSimilarColours } from '../similarColours';

async function createFixture(stockCounts: Record<string, number>, projectValues = {}) {
  const database = await createTestDatabase();
  addTestStock(database, stockCounts);
  createTestProject(database, { manualUsage: createTestUsage({ C5: 100 }), ...projectValues });
  const [project] = selectProjects(database.getTables());
  const getSuggestions = () =>
    selectSimilarColours(database.getTables(), project, getColourId('C5'));
  return {
    database,
    getSuggestions,
    getCodes: () => getSuggestions().map(({ colour }) => colour.code),
  };
}

test('lists the five nearest stocked colours, without the colour itself', async () => {
  const { getCodes } = await createFixture({ F5: 9, C8: 9, C3: 9, C26: 9, C5: 9, H4: 9, H7: 9 });
  expect(getCodes()).toEqual(['C26', 'C3', 'H4', 'C8', 'H7']);
});

test('of two colours with one hex value, lists the greater count first', async () => {
  const { getCodes } = await createFixture({ Q4: 10, R11: 20 });
  expect(getCodes()).toEqual(['R11', 'Q4']);
});

test('never offers another bead size', async () => {
  const { database, getCodes } = await createFixture({ F5: 10 });
  changeStockCounts(database, { [getColourId('H09', 'Hama')]: 500 }, 'add');
  expect(getCodes()).toEqual(['F5']);
});

test('subtracts the reservations of other projects', async () => {
  const { database, getSuggestions } = await createFixture({ C4: 150 });
  createTestProject(database, { manualUsage: createTestUsage({ C4: 60 }) });
  expect(getSuggestions()).toMatchObject([{ availableCount: 90, hasTooFew: true }]);
});

test.each([true, false])('subtracts its own use once when inPlan is %s', async (inPlan) => {
  const { getSuggestions } = await createFixture(
    { C4: 150 },
    { inPlan, manualUsage: createTestUsage({ C5: 100, C4: 50 }) },
  );
  expect(getSuggestions()).toMatchObject([{ availableCount: 100, hasTooFew: false }]);
});

test('marks another finish', async () => {
  const { getSuggestions } = await createFixture({ C26: 500, Y1: 500 });
  expect(getSuggestions().map(({ hasOtherFinish }) => hasOtherFinish)).toEqual([false, true]);
});
