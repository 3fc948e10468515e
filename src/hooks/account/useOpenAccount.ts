import { addNetworkStateListener } from 'expo-network';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';
import { openAccount, type Account } from '@/services/account';

/** Returns null while the local data loads. A failure to load goes to the error boundary. */
export function useOpenAccount(userId: string): Account | null {
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    const opening = openAccount(services, services.sessionManager, userId);
    opening.then(setAccount, setLoadError);
    return () => void opening.then(({ close }) => close(), setLoadError);
  }, [services, userId]);

  useEffect(() => {
    if (!account) return;
    const subscriptions = [
      AppState.addEventListener('change', (state) => state === 'active' && account.sync.syncNow()),
      addNetworkStateListener(({ isConnected }) => isConnected && account.sync.syncNow()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [account]);

  if (loadError) throw loadError;
  return account;
}
