import { changeStockCounts } from '@/actions/stock';
import {
  groupBySeries,
  sortStockEntries,
  splitSearchResults,
  type StockEntry,
} from '@/core/stockView';
import { addTestStock, createTestDatabase, getColourId } from '@test/factories';

import {
  selectBrands,
  selectOwnBrands,
  selectOwnEntries,
  selectStockEntries,
} from '../stockEntries';

const getCodes = (entries: readonly StockEntry[]) => entries.map(({ colour }) => colour.code);

async function createStockedTables() {
  const database = await createTestDatabase();
  addTestStock(database, { A10: 300, A2: 500, C8: 100, F5: 400, H7: 200 });
  return database.getTables();
}

test.each([
  ['code', ['A2', 'A10', 'C8', 'F5', 'H7']],
  ['mostBeads', ['A2', 'F5', 'A10', 'H7', 'C8']],
  ['fewestBeads', ['C8', 'H7', 'A10', 'F5', 'A2']],
  ['hue', ['A10', 'A2', 'C8', 'F5', 'H7']],
] as const)('sorts by %s', async (order, expectedCodes) => {
  expect(getCodes(sortStockEntries(selectOwnEntries(await createStockedTables()), order))).toEqual(
    expectedCodes,
  );
});

test('groups by series', async () => {
  const series = groupBySeries(selectOwnEntries(await createStockedTables()));
  expect(series.map(({ prefix }) => prefix)).toEqual(['A', 'C', 'F', 'H']);
});

test('the only stocked brand is the only own brand and the default one', async () => {
  const database = await createTestDatabase();
  changeStockCounts(database, { [getColourId('19001', 'Perler')]: 10 }, 'add');
  expect(selectOwnBrands(database.getTables())).toEqual(['Perler']);
  expect(selectBrands(database.getTables())[0]).toBe('Perler');
});

test.each([
  [['H7', 'H8', 'H07'], ['H7'], ['H8']],
  [['H07'], [], ['H07']],
])('of the search results %j, lists %j and offers %j', async (codes, listedCodes, offeredCodes) => {
  const results = selectStockEntries(await createStockedTables()).filter(({ colour }) =>
    codes.includes(colour.code),
  );
  const { entries, catalogueEntries } = splitSearchResults(results, {
    brands: ['MARD'],
    level: 'inStock',
    favouritesOnly: false,
  });
  expect([getCodes(entries), getCodes(catalogueEntries)]).toEqual([listedCodes, offeredCodes]);
});
