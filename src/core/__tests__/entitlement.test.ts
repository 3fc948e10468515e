import {
  FREE_ENTITLEMENT,
  getCurrentTier,
  isUpgrade,
  isWithinLimit,
  TIERS,
  type Entitlement,
} from '../entitlement';

const EXPIRY_TIME = new Date('2027-01-01T00:00:00Z');
const EARLIER_TIME = new Date(EXPIRY_TIME.getTime() - 1);
const YEARLY_VIP: Entitlement = {
  tier: 'vip',
  period: 'year',
  expiresAt: EXPIRY_TIME.toISOString(),
};

test('a tier lapses at expiresAt', () => {
  expect(getCurrentTier(YEARLY_VIP, EARLIER_TIME)).toBe('vip');
  expect(getCurrentTier(YEARLY_VIP, EXPIRY_TIME)).toBe('free');
});

test.each([
  ['activeProjects', 3, ['free', 'vip', 'svip']],
  ['activeProjects', 4, ['vip', 'svip']],
  ['dailyRecognitions', 1, ['free', 'vip', 'svip']],
  ['dailyRecognitions', 2, ['vip', 'svip']],
  ['highlights', 2, ['free', 'vip', 'svip']],
  ['highlights', 3, ['vip', 'svip']],
  ['highlights', 5, ['vip', 'svip']],
  ['highlights', 6, []],
  ['statsDays', 30, ['free', 'vip', 'svip']],
  ['statsDays', 31, ['svip']],
] as const)('%s = %i is within the limit of %j', (limitName, amount, expectedTiers) => {
  expect(TIERS.filter((tier) => isWithinLimit(tier, limitName, amount))).toEqual(expectedTiers);
});

test.each([
  ['sharing', ['vip', 'svip']],
  ['ironGuide', ['svip']],
] as const)('%s is available to %j', (limitName, expectedTiers) => {
  expect(TIERS.filter((tier) => isWithinLimit(tier, limitName))).toEqual(expectedTiers);
});

test.each([
  ['vip', 'month', false],
  ['vip', 'year', false],
  ['vip', 'lifetime', true],
  ['svip', 'month', true],
] as const)('from yearly VIP, %s for a %s is an upgrade: %s', (tier, period, expected) => {
  expect(isUpgrade(YEARLY_VIP, EARLIER_TIME, { tier, period })).toBe(expected);
});

test('the smallest offer is an upgrade from a free or lapsed Entitlement', () => {
  const offer = { tier: 'vip', period: 'month' } as const;

  expect(isUpgrade(FREE_ENTITLEMENT, EXPIRY_TIME, offer)).toBe(true);
  expect(isUpgrade(YEARLY_VIP, EXPIRY_TIME, offer)).toBe(true);
});
