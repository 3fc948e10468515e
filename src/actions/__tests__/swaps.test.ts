import { selectProjects } from '@/db/selectors/projects';
import {
  createTestDatabase,
  createTestGrid,
  createTestProject,
  createTestUsage,
  getColourId,
} from '@test/factories';

import { removeSwap, swapColour } from '../swaps';

async function createFixture() {
  const database = await createTestDatabase();
  createTestProject(database, { pattern: createTestGrid(['A1 A1 A2']) });
  const getProject = () => selectProjects(database.getTables())[0];
  const swapCodes = (fromCode: string, toCode: string) =>
    swapColour(database, getProject(), getColourId(fromCode), getColourId(toCode));
  return { database, getProject, swapCodes };
}

test('a swap moves the planned usage to the substitute', async () => {
  const { getProject, swapCodes } = await createFixture();
  swapCodes('A1', 'A3');
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A3: 2, A2: 1 }));
});

test('swapping a substitute also rewrites the swaps that point to it', async () => {
  const { getProject, swapCodes } = await createFixture();
  swapCodes('A1', 'A2');
  swapCodes('A2', 'A4');
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A4: 3 }));
});

test('swapping back to the original colour removes the swap', async () => {
  const { getProject, swapCodes } = await createFixture();
  swapCodes('A1', 'A3');
  swapCodes('A3', 'A1');
  expect(getProject().swaps).toEqual([]);
});

test('removing a swap can be undone', async () => {
  const { database, getProject, swapCodes } = await createFixture();
  swapCodes('A1', 'A3');

  const undo = removeSwap(database, getProject().swaps[0]);
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A1: 2, A2: 1 }));

  undo();
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A3: 2, A2: 1 }));
});
