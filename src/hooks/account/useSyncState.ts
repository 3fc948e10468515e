import { useStore } from 'zustand';

import { useAccount } from '@/providers/accountContext';
import type { SyncState } from '@/services/sync/syncEngine';

export function useSyncState<Value>(selector: (state: SyncState) => Value): Value {
  return useStore(useAccount().sync.store, selector);
}
