import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import type { BillingPeriod, Entitlement, PaidTier } from '@/core/entitlement';
import type { ApiClient } from '@/services/api/client';
import type { Billing, Offer, PurchaseResult } from '@/services/billing/billing';
import { createServerBilling } from '@/services/billing/serverBilling';

const OFFERS: Offer[] = [
  { tier: 'vip', period: 'month', price: '£1.99' },
  { tier: 'vip', period: 'year', price: '£14.99' },
  { tier: 'vip', period: 'lifetime', price: '£34.99' },
  { tier: 'svip', period: 'month', price: '£2.99' },
  { tier: 'svip', period: 'year', price: '£22.99' },
  { tier: 'svip', period: 'lifetime', price: '£49.99' },
];

const PERIOD_DURATIONS: Record<BillingPeriod, Duration | null> = {
  month: { months: 1 },
  year: { years: 1 },
  lifetime: null,
};
const EXPIRING_DURATION: Duration = { seconds: 30 };
const APPROVAL_DELAY_MS = 30_000;

/**
 * A store that charges nothing. The start of the signed-in address selects what a purchase does:
 * `cancel` cancels it, `fail` fails it, `pending` approves it after 30 s, and `expire` ends it
 * after 30 s. For any other address it succeeds.
 */
export function createFakeBilling(apiClient: ApiClient, readEmail: () => Promise<string>): Billing {
  const serverBilling = createServerBilling(apiClient);
  let pendingPurchase: { entitlement: Entitlement; approvalTime: number } | null = null;

  const storeEntitlement = (entitlement: Entitlement) =>
    apiClient.put('/dev/entitlement', entitlement);

  async function getEntitlement(): Promise<Entitlement> {
    if (pendingPurchase && Date.now() >= pendingPurchase.approvalTime) {
      await storeEntitlement(pendingPurchase.entitlement);
      pendingPurchase = null;
    }
    return serverBilling.getEntitlement();
  }

  async function purchase(tier: PaidTier, period: BillingPeriod): Promise<PurchaseResult> {
    const email = await readEmail();
    if (email.startsWith('cancel')) return { status: 'cancelled' };
    if (email.startsWith('fail')) throw new Error(`simulated store failure for ${email}`);
    const duration = email.startsWith('expire') ? EXPIRING_DURATION : PERIOD_DURATIONS[period];
    const expiresAt = duration && add(new Date(), duration).toISOString();
    const entitlement = { tier, period, expiresAt };
    if (email.startsWith('pending')) {
      pendingPurchase = { entitlement, approvalTime: Date.now() + APPROVAL_DELAY_MS };
      return { status: 'pending' };
    }
    await storeEntitlement(entitlement);
    return { status: 'purchased', entitlement };
  }

  return {
    // The request makes this fail offline, as a store's would.
    getOffers: () => getEntitlement().then(() => OFFERS),
    getEntitlement,
    purchase,
    restore: getEntitlement,
  };
}
