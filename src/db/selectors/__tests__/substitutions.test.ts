import { createTestEditor } from '@test/createTestEditor';
import {
  addTestStock,
  createTestDatabase,
  createTestGrid,
  createTestProject,
  createTestUsage,
  getProject,
} from '@test/factories';

import { selectSubstitutions } from '../similarColours';

async function proposeCodes(
  stockCounts: Record<string, number>,
  neededCounts: Record<string, number>,
) {
  const database = await createTestDatabase();
  addTestStock(database, stockCounts);
  const projectId = createTestProject(database, { manualUsage: createTestUsage(neededCounts) });
  return selectSubstitutions(database.getTables(), getProject(database, projectId)).map(
    ({ target, substitute }) => [target.code, substitute.colour.code],
  );
}

test('proposes the nearest colour for a short one, and none for a covered one', async () => {
  expect(await proposeCodes({ C26: 50, C3: 50, F5: 50 }, { C5: 10, F5: 10 })).toEqual([
    ['C5', 'C26'],
  ]);
});

test('passes over a nearer colour that has too few beads', async () => {
  expect(await proposeCodes({ C26: 9, C3: 10 }, { C5: 10 })).toEqual([['C5', 'C3']]);
});

test('does not offer the same beads to two colours', async () => {
  expect(await proposeCodes({ C26: 25 }, { C5: 20, C3: 10 })).toEqual([['C5', 'C26']]);
});

test('leaves out a colour that has placed beads', async () => {
  const { database, editor, getProject } = await createTestEditor(createTestGrid(['C5 C5']));
  addTestStock(database, { C26: 50 });
  editor.markCells([0], true);
  expect(selectSubstitutions(database.getTables(), getProject())).toEqual([]);
});
