import { range } from 'es-toolkit';

import { changeStockCounts } from '@/actions/stock';
import { countBeadsToReplace } from '@/core/similarColours';
import { createTestEditor } from '@test/createTestEditor';
import {
  addTestStock,
  createTestDatabase,
  createTestGrid,
  createTestProject,
  createTestUsage,
  getColourId,
} from '@test/factories';

import { selectPlanRows } from '../plan';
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

describe('with placed beads', () => {
  const [C4, C5] = ['C4', 'C5'].map((code) => getColourId(code));

  async function createPlacedFixture(placedCount: number, substituteStockCount = 10) {
    const fixture = await createTestEditor(createTestGrid(['C5 C5 C5 C5 C5 C4']));
    const { database, editor, getProject } = fixture;
    addTestStock(database, { C4: substituteStockCount });
    editor.markCells(range(placedCount), true);
    const [suggestion] = selectSimilarColours(database.getTables(), getProject(), C5);
    const isSubstituteShort = () =>
      selectPlanRows(database.getTables(), getProject()).some(
        ({ colourId, status }) => colourId === C4 && status === 'short',
      );
    return { ...fixture, suggestion, isSubstituteShort };
  }

  test.each([
    [0, 5],
    [3, 2],
    [5, 5],
  ])('with %i of 5 placed, a substitute is needed for %i', async (placedCount, expectedCount) => {
    const { getProject } = await createPlacedFixture(placedCount);
    expect(countBeadsToReplace(getProject(), C5)).toBe(expectedCount);
  });

  test.each([
    [2, true],
    [3, false],
  ])('hasTooFew predicts the plan check after replacing, at stock %i', async (count, expected) => {
    const { editor, suggestion, isSubstituteShort } = await createPlacedFixture(3, count);
    editor.replaceCells([3, 4], C4);
    expect([suggestion.hasTooFew, isSubstituteShort()]).toEqual([expected, expected]);
  });

  test.each([
    [5, true],
    [6, false],
  ])(
    'hasTooFewForSwap predicts the plan check after a swap, at stock %i',
    async (count, expected) => {
      const { swapShownColour, suggestion, isSubstituteShort } = await createPlacedFixture(
        3,
        count,
      );
      swapShownColour(C5, C4);
      expect([suggestion.hasTooFewForSwap, isSubstituteShort()]).toEqual([expected, expected]);
    },
  );
});
