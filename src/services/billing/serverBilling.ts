import type { Entitlement } from '@/core/entitlement';

import type { ApiClient } from '../api/client';
import type { Billing } from './billing';

/** Billing without a store: it sells nothing and reads the Entitlement that an operator granted. */
export function createServerBilling(apiClient: ApiClient): Billing {
  const getEntitlement = async () => (await apiClient.get<Entitlement>('/entitlement')).data;
  return {
    getOffers: async () => [],
    getEntitlement,
    restore: getEntitlement,
    purchase: (tier, period) =>
      Promise.reject(new Error(`no offer exists for tier ${tier} and period ${period}`)),
  };
}
