import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiSchemas } from '@/core/records';
import type { KeyValueStorage } from '@/db/storage';

import type { ApiClient, TokenSource } from '../api/client';
import { getResponseStatus } from '../api/errors';

export type Session = ApiSchemas['Session'];
export type User = Session['user'];

export interface SessionState {
  isLoaded: boolean;
  session: Session | null;
  /** The server ended the last session. Its local data opens again after signing in. */
  wasExpired: boolean;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** For the routes that need no token. */
  publicClient: ApiClient;
  loadSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** The source throws once `userId` is no longer the signed-in user. */
  createTokenSource(userId: string): TokenSource;
}

const SESSION_KEY = 'session';

export async function readStoredSession(storage: KeyValueStorage): Promise<Session | null> {
  return JSON.parse((await storage.getItem(SESSION_KEY)) ?? 'null') as Session | null;
}

export function createSessionManager(
  storage: KeyValueStorage,
  publicClient: ApiClient,
): SessionManager {
  const store = createStore<SessionState>(() => ({
    isLoaded: false,
    session: null,
    wasExpired: false,
  }));
  let pendingRefresh: Promise<void> | null = null;

  async function loadSession(): Promise<void> {
    try {
      store.setState({ session: await readStoredSession(storage) });
    } finally {
      store.setState({ isLoaded: true });
    }
  }

  async function saveSession(session: Session): Promise<void> {
    await storage.setItem(SESSION_KEY, JSON.stringify(session));
    store.setState({ session, wasExpired: false });
  }

  async function clearSession(wasExpired = false): Promise<void> {
    store.setState({ session: null, wasExpired });
    await storage.removeItem(SESSION_KEY);
  }

  async function refreshSession(session: Session): Promise<void> {
    const isStillCurrent = () => store.getState().session === session;
    try {
      const { refreshToken } = session;
      const response = await publicClient.post<Session>('/auth/refresh', { refreshToken });
      if (isStillCurrent()) await saveSession(response.data);
    } catch (error) {
      if (getResponseStatus(error) === 401 && isStillCurrent()) await clearSession(true);
      throw error;
    }
  }

  function createTokenSource(userId: string): TokenSource {
    function getSession(): Session {
      const { session } = store.getState();
      if (session?.user.id !== userId) throw new Error(`user ${userId} is not signed in`);
      return session;
    }
    return {
      getAccessToken: () => getSession().accessToken,
      async refreshAccessToken(rejectedToken) {
        if (getSession().accessToken === rejectedToken) {
          pendingRefresh ??= refreshSession(getSession()).finally(() => (pendingRefresh = null));
          await pendingRefresh;
        }
        return getSession().accessToken;
      },
    };
  }

  return { store, publicClient, loadSession, saveSession, clearSession, createTokenSource };
}
