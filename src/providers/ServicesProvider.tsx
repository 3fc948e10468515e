import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createPublicClient } from '@/services/api/client';
import {
  createSessionManager,
  type SessionManager,
  type SessionState,
} from '@/services/auth/sessionManager';
import type { AppServices } from '@/services/types';

import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext<
  AppServices & { sessionManager: SessionManager }
>('ServicesContext');

export { useServices };

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>) {
  const [value] = useState(() => ({
    ...services,
    sessionManager: createSessionManager(services.storage, createPublicClient(services.apiUrl)),
  }));
  useEffect(() => void value.sessionManager.loadSession(), [value]);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useServices().sessionManager.store, selector);
}
