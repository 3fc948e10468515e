import { formatStockCsv } from '@/core/colourList/formatColourList';
import { parseColourList } from '@/core/colourList/parseColourList';
import { MAX_BEAD_COUNT } from '@/core/limits';
import { DEFAULT_SETTINGS } from '@/core/settings';
import type { Database } from '@/db/database';
import { selectVisibleColours } from '@/db/selectors/colours';
import { selectStats } from '@/db/selectors/stats';
import { selectLedgers, selectStockCounts } from '@/db/selectors/stock';
import { selectOwnEntries } from '@/db/selectors/stockEntries';
import {
  addTestStock,
  createTestDatabase,
  createTestUsage,
  CUSTOM_COLOUR,
  getColourId,
} from '@test/factories';

import { addCustomColour } from '../customColours';
import { recordPurchase } from '../shopping';
import { changeStockCounts, importStock, updateStockItem } from '../stock';

const getCounts = (database: Database) => selectStockCounts(database.getTables());
const getOwnEntries = (database: Database) => selectOwnEntries(database.getTables());

function parseText(database: Database, text: string) {
  const colours = selectVisibleColours(database.getTables());
  return parseColourList(text, { colours, defaultBrand: 'MARD', settings: DEFAULT_SETTINGS });
}

describe('counts', () => {
  test.each([
    ['add', { A1: 130, A2: 50, A3: 30 }],
    ['set', { A1: 30, A3: 30 }],
  ] as const)('%s applies to every colour', async (mode, expectedCounts) => {
    const database = await createTestDatabase();
    addTestStock(database, { A1: 100, A2: 50 });
    changeStockCounts(database, createTestUsage({ A1: 30, A2: 0, A3: 30 }), mode);
    expect(getCounts(database)).toEqual(createTestUsage(expectedCounts));
  });

  test('a count stops at the limit', async () => {
    const database = await createTestDatabase();
    addTestStock(database, { A1: 100 });
    changeStockCounts(database, createTestUsage({ A1: MAX_BEAD_COUNT }), 'add');
    expect(getCounts(database)).toEqual(createTestUsage({ A1: MAX_BEAD_COUNT }));
  });

  test('setting the present count writes no change', async () => {
    const database = await createTestDatabase();
    addTestStock(database, { A1: 100 });
    changeStockCounts(database, createTestUsage({ A1: 100 }), 'set');
    expect(database.getTables().stockChange.size).toBe(1);
  });

  test.each([
    [20, true],
    [21, false],
  ])('with a threshold of 20, a count of %i gives isLow = %s', async (count, isLow) => {
    const database = await createTestDatabase();
    addTestStock(database, { A1: count });
    updateStockItem(database, getColourId('A1'), { lowThreshold: 20 });
    expect(getOwnEntries(database)).toMatchObject([{ isLow }]);
  });

  test('a second call of undo deducts nothing', async () => {
    const database = await createTestDatabase();
    addTestStock(database, { A1: 100 });
    const undo = changeStockCounts(database, createTestUsage({ A1: 30 }), 'add');
    undo();
    undo();
    expect(getCounts(database)).toEqual(createTestUsage({ A1: 100 }));
  });

  test('an undone addition leaves no colour in the collection', async () => {
    const database = await createTestDatabase();
    const undo = changeStockCounts(database, createTestUsage({ A1: 1000, A2: 1000 }), 'add');
    undo();
    expect(getOwnEntries(database)).toEqual([]);
  });

  test('a colour that runs out later stays in the collection as low', async () => {
    let now = new Date('2026-03-01');
    const database = await createTestDatabase({ getNow: () => now });
    addTestStock(database, { A1: 1000 });
    now = new Date('2026-03-02');
    changeStockCounts(database, createTestUsage({ A1: 0 }), 'set');
    expect(getOwnEntries(database)).toMatchObject([{ count: 0, isLow: true }]);
  });
});

describe.each([
  ['purchase', (database: Database) => recordPurchase(database, createTestUsage({ A1: 500 }))],
  ['import', (database: Database) => importStock(database, parseText(database, 'A1 500'), 'add')],
])('an undone %s', (reason, addStock) => {
  async function createUndoneAddition() {
    const database = await createTestDatabase();
    const undo = addStock(database);
    undo();
    return database;
  }

  test('is reversed with the same reason', async () => {
    const database = await createUndoneAddition();
    expect(selectLedgers(database.getTables()).get(getColourId('A1'))).toMatchObject([
      { change: { reason, delta: 500 }, isReversal: false },
      { change: { reason, delta: -500 }, isReversal: true },
    ]);
  });

  test('leaves no colour in the collection', async () => {
    expect(getOwnEntries(await createUndoneAddition())).toEqual([]);
  });

  test('is not counted as consumption', async () => {
    const database = await createUndoneAddition();
    expect(selectStats(database.getTables(), 7, database.getNow()).beadCount).toBe(0);
  });
});

describe('import and export', () => {
  test('an import is one write, and undo removes its counts and colours', async () => {
    const database = await createTestDatabase();
    const undo = importStock(
      database,
      parseText(database, 'code,count,hex\nA1,5,\nK1,6,#123456'),
      'add',
    );
    expect(getOwnEntries(database).map(({ count }) => count)).toEqual([5, 6]);
    expect(database.store.getState().pendingWriteCount).toBe(1);

    undo();
    expect(getOwnEntries(database)).toEqual([]);
  });

  test('an export imports into another account as the same stock', async () => {
    const database = await createTestDatabase();
    addCustomColour(database, CUSTOM_COLOUR, 40);
    changeStockCounts(
      database,
      {
        [getColourId('H7')]: 1200,
        [getColourId('H7', 'Hama')]: 3,
        [getColourId('19001', 'Perler')]: 4,
      },
      'add',
    );
    ['=1+1', "'=quoted", '-5', 'Total', 'a,"b"', '薄荷'].forEach((text, index) =>
      addCustomColour(
        database,
        { ...CUSTOM_COLOUR, brand: '@home', code: text, name: text },
        index,
      ),
    );
    const otherDatabase = await createTestDatabase();

    importStock(
      otherDatabase,
      parseText(otherDatabase, formatStockCsv(getOwnEntries(database))),
      'set',
    );

    expect(getOwnEntries(otherDatabase)).toEqual(getOwnEntries(database));
  });

  test('an export escapes formulae', async () => {
    const database = await createTestDatabase();
    addCustomColour(database, { ...CUSTOM_COLOUR, name: '=SUM(D:D)' }, 1);
    expect(formatStockCsv(getOwnEntries(database))).toContain(`"'=SUM(D:D)"`);
  });
});
