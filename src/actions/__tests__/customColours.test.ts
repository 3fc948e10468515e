import { selectColourLookup } from '@/db/selectors/colours';
import { selectProjects } from '@/db/selectors/projects';
import { selectStockCounts } from '@/db/selectors/stock';
import { selectOwnEntries } from '@/db/selectors/stockEntries';
import { createTestDatabase, createTestProject, CUSTOM_COLOUR, getColourId } from '@test/factories';

import { addCustomColour, deleteCustomColour, updateCustomColour } from '../customColours';
import { updateStockItem } from '../stock';

async function createFixture() {
  const database = await createTestDatabase();
  const colourId = addCustomColour(database, CUSTOM_COLOUR, 40);
  return { database, colour: selectColourLookup(database.getTables())(colourId) };
}

test('deleting zeroes the count, and undo restores both', async () => {
  const { database, colour } = await createFixture();
  const result = deleteCustomColour(database, colour);
  expect(selectStockCounts(database.getTables())).toEqual({});
  expect(selectOwnEntries(database.getTables())).toEqual([]);

  if ('undo' in result) result.undo();
  expect(selectOwnEntries(database.getTables())).toMatchObject([{ colour, count: 40 }]);
});

test('a colour on either side of a swap cannot be deleted', async () => {
  const { database, colour } = await createFixture();
  for (const [fromColourId, toColourId] of [
    [colour.id, getColourId('A1')],
    [getColourId('A1'), colour.id],
  ]) {
    createTestProject(database, {
      manualUsage: { [fromColourId]: 5 },
      swaps: [{ fromColourId, toColourId, deltaE: 1 }],
    });
  }
  expect(deleteCustomColour(database, colour)).toEqual({
    blockingProjects: selectProjects(database.getTables()),
  });
  expect(selectStockCounts(database.getTables())).toEqual({ [colour.id]: 40 });
});

test('a new code takes the count and the favourite mark with it', async () => {
  const { database, colour } = await createFixture();
  updateStockItem(database, colour.id, { favourite: true });
  updateCustomColour(database, colour, { ...CUSTOM_COLOUR, code: 'K2' });
  expect(selectOwnEntries(database.getTables())).toMatchObject([
    { colour: { code: 'K2' }, count: 40, favourite: true },
  ]);
});
