import { noop } from 'es-toolkit';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentTier, type Entitlement } from '@/core/entitlement';
import { useAccount } from '@/providers/accountContext';
import { showToast } from '@/providers/toasts';
import { isNetworkError } from '@/services/api/errors';
import type { Offer } from '@/services/billing/billing';

import { useSyncState } from '../account/useSyncState';

export type OffersNotice = 'unavailable' | 'offline' | 'offersFailed';
export type PurchaseNotice =
  'offline' | 'pending' | 'cancelled' | 'purchaseFailed' | 'restoreFailed' | 'nothingToRestore';

interface OffersState {
  /** Null until the store has answered. */
  offers: Offer[] | null;
  offersNotice: OffersNotice | null;
}

export function useOffers(): OffersState & { loadOffers(): void } {
  const { billing } = useAccount();
  const isOffline = useSyncState((state) => state.failure === 'offline');
  const [state, setState] = useState<OffersState>({ offers: null, offersNotice: null });

  const loadOffers = useCallback(() => {
    billing.getOffers().then(
      (offers) => setState({ offers, offersNotice: offers.length > 0 ? null : 'unavailable' }),
      (error: unknown) =>
        setState({ offers: [], offersNotice: isNetworkError(error) ? 'offline' : 'offersFailed' }),
    );
  }, [billing]);
  useEffect(loadOffers, [loadOffers, isOffline]);

  return { ...state, loadOffers };
}

/** Calls `onActivated` once a purchase or a restore has given the account a paid tier. */
export function usePurchase(onActivated: () => void) {
  const { t } = useTranslation();
  const { billing, database } = useAccount();
  const [activeRequest, setActiveRequest] = useState<'purchase' | 'restore' | null>(null);
  const [purchaseNotice, setPurchaseNotice] = useState<PurchaseNotice | null>(null);

  function applyEntitlement(entitlement: Entitlement): void {
    // If the write fails, the next sync stores the Entitlement again.
    database.updateMetadata({ entitlement }).catch(noop);
    const tier = getCurrentTier(entitlement, database.getNow());
    if (tier === 'free') return setPurchaseNotice('nothingToRestore');
    showToast({ message: t('paywall.activated', { tier: t(`paywall.tiers.${tier}`) }) });
    onActivated();
  }

  async function runRequest(name: 'purchase' | 'restore', request: () => Promise<void>) {
    if (activeRequest) return;
    setActiveRequest(name);
    setPurchaseNotice(null);
    await request().catch((error: unknown) =>
      setPurchaseNotice(isNetworkError(error) ? 'offline' : `${name}Failed`),
    );
    setActiveRequest(null);
  }

  const purchaseOffer = ({ tier, period }: Offer) =>
    runRequest('purchase', async () => {
      const result = await billing.purchase(tier, period);
      if (result.status === 'purchased') applyEntitlement(result.entitlement);
      else setPurchaseNotice(result.status);
    });
  const restorePurchases = () =>
    runRequest('restore', async () => applyEntitlement(await billing.restore()));

  return { activeRequest, purchaseNotice, purchaseOffer, restorePurchases };
}
