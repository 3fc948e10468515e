import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import {
  getCurrentTier,
  isUpgrade,
  isWithinLimit,
  TIERS,
  type BillingPeriod,
  type PaidTier,
  type Tier,
} from '@/core/entitlement';

import { useDatabase, useDatabaseState } from '../useDatabase';
import { useOffers, usePurchase } from './useBilling';
import { blockedActionStore, useTier, type BlockedAction } from './useEntitlement';

/** iOS drops a share sheet or picker that is presented while the paywall is still sliding away. */
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 600 : 0;

function allowsAction(tier: Tier, { limitName, amount }: BlockedAction): boolean {
  return isWithinLimit(tier, limitName, amount);
}

/** Takes the action that opened the paywall, and runs it on closing if the tier then allows it. */
function useBlockedAction(): BlockedAction | null {
  const database = useDatabase();
  const [blockedAction] = useState(blockedActionStore.getState().blockedAction);
  useEffect(() => {
    blockedActionStore.setState({ blockedAction: null });
    return () => {
      const tier = getCurrentTier(database.store.getState().entitlement, database.getNow());
      if (blockedAction && allowsAction(tier, blockedAction)) {
        setTimeout(blockedAction.run, DISMISSAL_DURATION_MS);
      }
    };
  }, [blockedAction, database]);
  return blockedAction;
}

/** Calls `onFinished`, which must be stable, when the user has what they came for. */
export function usePaywall(onFinished: () => void) {
  const { getNow } = useDatabase();
  const entitlement = useDatabaseState((state) => state.entitlement);
  const currentTier = useTier();
  const [initialTier] = useState(currentTier);
  const blockedAction = useBlockedAction();
  const isVipEnough = blockedAction ? allowsAction('vip', blockedAction) : currentTier === 'free';
  const [selectedTier, selectTier] = useState<PaidTier>(isVipEnough ? 'vip' : 'svip');
  const [selectedPeriod, selectPeriod] = useState<BillingPeriod>('year');
  const [wasActivated, setWasActivated] = useState(false);
  const { offers, ...offersState } = useOffers();
  const purchaseState = usePurchase(() => setWasActivated(true));

  // Watching the tier also covers a pending purchase that is approved while the paywall is open.
  const wasUpgraded = wasActivated || TIERS.indexOf(currentTier) > TIERS.indexOf(initialTier);
  const isFinished = blockedAction ? allowsAction(currentTier, blockedAction) : wasUpgraded;
  useEffect(() => {
    if (isFinished) onFinished();
  }, [isFinished, onFinished]);

  const tierOffers = (offers ?? []).filter(
    (offer) => offer.tier === selectedTier && isUpgrade(entitlement, getNow(), offer),
  );
  return {
    ...offersState,
    ...purchaseState,
    limitName: blockedAction?.limitName,
    currentTier,
    selectedTier,
    selectTier,
    isLoadingOffers: offers === null,
    tierOffers,
    selectedOffer: tierOffers.find((offer) => offer.period === selectedPeriod) ?? tierOffers.at(0),
    selectPeriod,
  };
}
