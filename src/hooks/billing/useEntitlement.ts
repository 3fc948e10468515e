import { router } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

import { getCurrentTier, isWithinLimit, type LimitName, type Tier } from '@/core/entitlement';
import { selectActiveProjectCount } from '@/db/selectors/projects';

import { useDatabase, useDatabaseState } from '../useDatabase';

/** An action that a limit stopped. The paywall runs it after a purchase that lifts the limit. */
export interface BlockedAction {
  limitName: LimitName;
  amount?: number;
  run(): void;
}

export const blockedActionStore = createStore<{ blockedAction: BlockedAction | null }>(() => ({
  blockedAction: null,
}));

/** One timeout until `expiresAt` would overflow after 24 days, and pause while the device sleeps. */
const EXPIRY_CHECK_INTERVAL_MS = 5000;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, EXPIRY_CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

export function useTier(): Tier {
  const { getNow } = useDatabase();
  const entitlement = useDatabaseState((state) => state.entitlement);
  return useSyncExternalStore(subscribeToClock, () => getCurrentTier(entitlement, getNow()));
}

/** Returns a function that runs an action if the user's tier allows it, else opens the paywall. */
export function useLimitGuard(): (action: BlockedAction) => void {
  const database = useDatabase();
  return useCallback(
    (action) => {
      const tier = getCurrentTier(database.store.getState().entitlement, database.getNow());
      if (isWithinLimit(tier, action.limitName, action.amount)) return action.run();
      blockedActionStore.setState({ blockedAction: action });
      // Unlike `push`, `navigate` opens one paywall for a double press.
      router.navigate('/paywall');
    },
    [database],
  );
}

/** `useLimitGuard` for any action that gives the user one more active project. */
export function useProjectLimitGuard(): (run: () => void) => void {
  const database = useDatabase();
  const runWithinLimit = useLimitGuard();
  return (run) => {
    const amount = selectActiveProjectCount(database.getTables()) + 1;
    runWithinLimit({ limitName: 'activeProjects', amount, run });
  };
}
