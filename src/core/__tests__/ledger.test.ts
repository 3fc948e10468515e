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
