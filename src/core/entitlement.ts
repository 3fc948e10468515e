import { MAX_HIGHLIGHT_COUNT } from './limits';
import type { ApiSchemas } from './records';

export type Entitlement = ApiSchemas['Entitlement'];
export type Tier = Entitlement['tier'];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = Entitlement['period'];

// Both are in ascending order.
export const TIERS: readonly Tier[] = ['free', 'vip', 'svip'];
const BILLING_PERIODS: readonly BillingPeriod[] = ['month', 'year', 'lifetime'];

interface TierLimits {
  activeProjects: number;
  dailyRecognitions: number;
  highlights: number;
  sharing: boolean;
  ironGuide: boolean;
  statsDays: number;
}

export type LimitName = keyof TierLimits;

const FREE_LIMITS: TierLimits = {
  activeProjects: 3,
  dailyRecognitions: 1,
  highlights: 2,
  sharing: false,
  ironGuide: false,
  statsDays: 30,
};

const VIP_LIMITS: TierLimits = {
  ...FREE_LIMITS,
  activeProjects: Infinity,
  dailyRecognitions: Infinity,
  highlights: MAX_HIGHLIGHT_COUNT,
  sharing: true,
};

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: FREE_LIMITS,
  vip: VIP_LIMITS,
  svip: { ...VIP_LIMITS, ironGuide: true, statsDays: Infinity },
};

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free', period: 'lifetime', expiresAt: null };

export function getCurrentTier({ tier, expiresAt }: Entitlement, now: Date): Tier {
  return expiresAt !== null && Date.parse(expiresAt) <= now.getTime() ? 'free' : tier;
}

/** `amount` is the total that the user would reach; a limit that is a switch ignores it. */
export function isWithinLimit(tier: Tier, limitName: LimitName, amount = 1): boolean {
  const limit = TIER_LIMITS[tier][limitName];
  return typeof limit === 'boolean' ? limit : amount <= limit;
}

/** True for a higher tier than the current one, or for the same tier over a longer period. */
export function isUpgrade(
  entitlement: Entitlement,
  now: Date,
  { tier, period }: Pick<Entitlement, 'tier' | 'period'>,
): boolean {
  const tierDifference = TIERS.indexOf(tier) - TIERS.indexOf(getCurrentTier(entitlement, now));
  return tierDifference === 0
    ? BILLING_PERIODS.indexOf(period) > BILLING_PERIODS.indexOf(entitlement.period)
    : tierDifference > 0;
}
