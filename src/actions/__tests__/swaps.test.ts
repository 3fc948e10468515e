import { selectPatternProgress } from '@/db/selectors/patterns';
import { selectProjects } from '@/db/selectors/projects';
import {
  createTestDatabase,
  createTestGrid,
  createTestProject,
  createTestUsage,
  getColourId,
} from '@test/factories';

import { updatePatternProgress } from '../patternProgress';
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

test("a rewritten swap measures deltaE from the pattern's own colour", async () => {
  const { getProject, swapCodes } = await createFixture();
  swapCodes('A1', 'A4');
  const [expectedSwap] = getProject().swaps;
  swapCodes('A4', 'H7');
  swapCodes('H7', 'A4');
  expect(getProject().swaps).toEqual([expectedSwap]);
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

  const undo = removeSwap(database, getProject(), getProject().swaps[0]);
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A1: 2, A2: 1 }));

  undo();
  expect(getProject().plannedUsage).toEqual(createTestUsage({ A3: 2, A2: 1 }));
});

describe('highlights', () => {
  async function createHighlightedFixture(codes: string[]) {
    const fixture = await createFixture();
    const { database } = fixture;
    const [patternId] = database.getTables().pattern.keys();
    updatePatternProgress(database, patternId, {
      highlights: codes.map((code) => getColourId(code)),
    });
    const getHighlights = () => selectPatternProgress(database.getTables(), patternId).highlights;
    return { ...fixture, getHighlights };
  }

  test('follow successive swaps', async () => {
    const { swapCodes, getHighlights } = await createHighlightedFixture(['A1']);
    swapCodes('A1', 'A3');
    swapCodes('A3', 'A4');
    expect(getHighlights()).toEqual([getColourId('A4')]);
  });

  test('merge with that of the substitute until the swap is undone', async () => {
    const { swapCodes, getHighlights } = await createHighlightedFixture(['A1', 'A2']);
    const undo = swapCodes('A1', 'A2');
    expect(getHighlights()).toEqual([getColourId('A2')]);

    undo();
    expect(getHighlights()).toEqual([getColourId('A1'), getColourId('A2')]);
  });

  test.each([
    ['return to the original colour', 'A3', 'A1'],
    ['stay on a substitute that is still used', 'A2', 'A2'],
  ])('%s when the swap is removed', async (_, substituteCode, expectedCode) => {
    const { database, getProject, swapCodes, getHighlights } = await createHighlightedFixture([
      'A1',
    ]);
    swapCodes('A1', substituteCode);
    removeSwap(database, getProject(), getProject().swaps[0]);
    expect(getHighlights()).toEqual([getColourId(expectedCode)]);
  });
});
