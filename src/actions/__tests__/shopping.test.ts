import {
  selectLowItems,
  selectPurchaseItems,
  selectShortItems,
  type ShoppingItem,
} from '@/db/selectors/shopping';
import type { Tables } from '@/db/tables';
import { formatShoppingText } from '@/i18n/shoppingText';
import {
  addTestStock,
  createTestDatabase,
  createTestProject,
  createTestUsage,
  getColourId,
} from '@test/factories';

import { recordPurchase, setItemChecked } from '../shopping';
import { savePackaging } from '../stock';

async function createFixture() {
  const database = await createTestDatabase();
  addTestStock(database, { A2: 100, B1: 30, B2: 900 });
  createTestProject(database, { manualUsage: createTestUsage({ A10: 1200, A2: 150, B2: 10 }) });
  const summariseItems = (selectItems: (tables: Tables) => ShoppingItem[] = selectShortItems) =>
    selectItems(database.getTables()).map(({ colour, neededCount, bought }) => [
      colour.code,
      neededCount,
      bought,
    ]);
  return { database, summariseItems };
}

test('offers a bag of each low colour that has no shortfall', async () => {
  const { summariseItems } = await createFixture();
  expect(summariseItems(selectLowItems)).toEqual([['B1', 1000, false]]);
});

test('a purchase covers every shortfall until an item is checked', async () => {
  const { database, summariseItems } = await createFixture();
  expect(summariseItems(selectPurchaseItems)).toEqual([
    ['A2', 50, false],
    ['A10', 1200, false],
  ]);

  setItemChecked(database, getColourId('B1'), true);
  expect(summariseItems(selectPurchaseItems)).toEqual([['B1', 1000, true]]);
});

test('buying too few leaves the rest on the list, unchecked', async () => {
  const { database, summariseItems } = await createFixture();
  setItemChecked(database, getColourId('A10'), true);
  recordPurchase(database, createTestUsage({ A2: 50, A10: 1000 }));
  expect(summariseItems()).toEqual([['A10', 200, false]]);
});

test('undoing a purchase restores the list and its checkboxes', async () => {
  const { database, summariseItems } = await createFixture();
  setItemChecked(database, getColourId('A2'), true);
  const expectedItems = summariseItems();
  const undo = recordPurchase(database, createTestUsage({ A2: 1000 }));
  undo();
  expect(summariseItems()).toEqual(expectedItems);
});

test('the text for a seller groups by brand and counts bags of the brand', async () => {
  const { database } = await createFixture();
  createTestProject(database, { manualUsage: { [getColourId('H18', 'Hama')]: 1 } });
  savePackaging(database, { brand: 'MARD', bagSize: 500, beadsPerGram: 100 });
  expect(formatShoppingText(selectShortItems(database.getTables()), 'en').split('\n')).toEqual([
    'Hama 5 mm',
    'H18 Black: 1 bead (1 bag)',
    '',
    'MARD 2.6 mm',
    'A2 Cream: 50 beads (1 bag)',
    'A10 Orange: 1,200 beads (3 bags)',
  ]);
});
