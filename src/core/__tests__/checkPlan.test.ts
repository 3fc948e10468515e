import { checkPlan, computeReservedCounts, computeShortfalls } from '../plan';

const project = { inPlan: true, status: 'inProgress' as const, plannedUsage: { red: 150 } };

test('a paused project still reserves its beads', () => {
  expect(computeReservedCounts([project, { ...project, status: 'paused' }])).toEqual({ red: 300 });
});

test('a completed project reserves nothing', () => {
  expect(computeReservedCounts([{ ...project, status: 'completed' }])).toEqual({});
});

test('a project outside the plan reserves nothing', () => {
  expect(computeReservedCounts([{ ...project, inPlan: false }])).toEqual({});
});

test('shortfalls omit the colours that stock covers', () => {
  expect(computeShortfalls({ red: 150, blue: 10 }, { red: 100, blue: 10 })).toEqual({ red: 50 });
});

test.each([
  [0, 'missing'],
  [149, 'short'],
  [150, 'ok'],
])('a need of 150 with %i in stock is %s', (stockCount, expectedStatus) => {
  expect(checkPlan(project, { red: 150 }, { red: stockCount })[0].status).toBe(expectedStatus);
});

test('a project outside the plan is checked as if it had joined', () => {
  const [row] = checkPlan({ ...project, inPlan: false }, { red: 100 }, { red: 200 });
  expect(row).toMatchObject({ reservedCount: 250, shortfall: 50 });
});
