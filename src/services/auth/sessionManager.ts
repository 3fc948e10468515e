import { noop } from 'es-toolkit';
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
  /** The user whose session the server ended. Their local data opens again after signing in. */
  expiredUser: User | null;
}

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** For the routes that need no token. */
  publicClient: ApiClient;
  loadSession(): Promise<void>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** Clears the session, and revokes it on the server if that can be reached. */
  signOut(): Promise<void>;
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
    expiredUser: null,
  }));
  const pendingRefreshes = new Map<Session, Promise<void>>();

  async function loadSession(): Promise<void> {
    const session = await readStoredSession(storage).catch(() => null);
    store.setState({ session, isLoaded: true });
  }

  const writeSession = (session: Session) => storage.setItem(SESSION_KEY, JSON.stringify(session));

  async function saveSession(session: Session): Promise<void> {
    await writeSession(session);
    store.setState({ session, expiredUser: null });
  }

  async function clearSession(expiredUser: User | null = null): Promise<void> {
    store.setState({ session: null, expiredUser });
    await storage.removeItem(SESSION_KEY);
  }

  async function signOut(): Promise<void> {
    const refreshToken = store.getState().session?.refreshToken;
    if (refreshToken) publicClient.post('/auth/sign-out', { refreshToken }).catch(noop);
    await clearSession();
  }

  async function refreshSession(session: Session): Promise<void> {
    const isStillCurrent = () => store.getState().session === session;
    try {
      const { refreshToken } = session;
      const response = await publicClient.post<Session>('/auth/refresh', { refreshToken });
      if (!isStillCurrent()) return;
      // The state changes first, so a sign-out during the write holds and a full disk still syncs.
      store.setState({ session: response.data });
      await writeSession(response.data).catch(noop);
    } catch (error) {
      if (getResponseStatus(error) === 401 && isStillCurrent()) await clearSession(session.user);
      throw error;
    } finally {
      pendingRefreshes.delete(session);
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
        const session = getSession();
        if (session.accessToken === rejectedToken) {
          const refresh = pendingRefreshes.get(session) ?? refreshSession(session);
          pendingRefreshes.set(session, refresh);
          await refresh;
        }
        return getSession().accessToken;
      },
    };
  }

  return {
    store,
    publicClient,
    loadSession,
    saveSession,
    clearSession,
    signOut,
    createTokenSource,
  };
}
