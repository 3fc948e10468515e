import type { ApiClient } from '@/services/api/client';
import type { Billing } from '@/services/billing/billing';
import { createServerBilling } from '@/services/billing/serverBilling';

export function createFakeBilling(apiClient: ApiClient): Billing {
  return createServerBilling(apiClient);
}
