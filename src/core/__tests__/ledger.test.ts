import { computeLedger, type StockChange } from '../stock';

function createChange(id: string, day: number, delta: number): StockChange {
  return {
    id,
    colourId: 'colour',
    delta,
    reason: 'manual',
    projectId: null,
    at: `2027-01-0${day}T00:00:00.000Z`,
  };
}

const getCounts = (changes: StockChange[]) =>
  computeLedger(changes).map((entry) => entry.countAfter);

test('applies changes in order of time', () => {
  expect(getCounts([createChange('a', 2, -30), createChange('b', 1, 100)])).toEqual([100, 70]);
});

test('orders changes of equal time by id', () => {
  expect(getCounts([createChange('b', 1, 100), createChange('a', 1, -30)])).toEqual([0, 100]);
});

test('records what a deduction could not take as its deficit', () => {
  const ledger = computeLedger([createChange('a', 1, 100), createChange('b', 2, -120)]);
  expect(ledger[1]).toMatchObject({ countAfter: 0, deficit: 20 });
});

test('a deficit does not reduce a later purchase', () => {
  expect(getCounts([createChange('a', 1, -20), createChange('b', 2, 50)])).toEqual([0, 50]);
});

describe('isReversal', () => {
  const purchase: StockChange = { ...createChange('a', 1, 100), reason: 'purchase' };

  test.each([
    ['purchase', 1, -100, true],
    ['manual', 1, -100, true],
    ['projectComplete', 1, -100, false],
    ['manual', 1, -99, false],
    ['manual', 2, -100, false],
  ] as const)('after a purchase, for %s on day %i of %i is %s', (reason, day, delta, expected) => {
    const ledger = computeLedger([purchase, { ...createChange('b', day, delta), reason }]);
    expect(ledger[1].isReversal).toBe(expected);
  });

  test('is false for a purchase that is repeated after its reversal', () => {
    const reversal = { ...purchase, id: 'b', delta: -100 };
    const ledger = computeLedger([purchase, reversal, { ...purchase, id: 'c' }]);
    expect(ledger[2].isReversal).toBe(false);
  });
});
