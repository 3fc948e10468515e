import type { BillingPeriod, Entitlement, PaidTier } from '@/core/entitlement';

export interface Offer {
  tier: PaidTier;
  period: BillingPeriod;
  /** Formatted by the store in the user's currency. */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' | 'pending' };

/** A method rejects when the store or the server fails. */
export interface Billing {
  /** Returns no offers where purchases are not available. */
  getOffers(): Promise<Offer[]>;
  getEntitlement(): Promise<Entitlement>;
  purchase(tier: PaidTier, period: BillingPeriod): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
}
