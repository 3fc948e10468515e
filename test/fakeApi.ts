import { createHash, randomUUID } from 'node:crypto';

import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { isEqual, sortBy } from 'es-toolkit';

import { FREE_ENTITLEMENT, type Entitlement } from '@/core/entitlement';
import { getRecordKey, type StoredRecord, type SyncRecord } from '@/core/records';
import { createPublicClient } from '@/services/api/client';
import type { Session, User } from '@/services/auth/sessionManager';

import { TEST_CODE } from '../dev/testUsers';

export const FAKE_API_URL = 'https://api.invalid';

export interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

type Request = InternalAxiosRequestConfig;

/** Replaces or wraps a route's behaviour. `handleRequest` runs the normal one. */
type RouteOverride = (
  handleRequest: () => Promise<Reply>,
  request: Request,
) => Promise<Reply> | Reply;

interface FakeAccount {
  user: User;
  records: Map<string, StoredRecord>;
  lastRevision: number;
  media: Map<string, Uint8Array>;
  entitlement: Entitlement;
}

const UNAUTHORISED: Reply = { status: 401, data: { code: 'unauthorized' } };
const NOT_FOUND: Reply = { status: 404, data: { code: 'notFound' } };

/** Throws for an error status, as axios's own adapters do. */
export function createResponse(config: Request, { status, data, headers = {} }: Reply) {
  const response: AxiosResponse = { status, statusText: '', data, headers, config };
  if (status < 400) return response;
  throw new AxiosError(`status ${status}`, undefined, config, undefined, response);
}

export function throwNetworkError(): never {
  throw new AxiosError('simulated network failure', AxiosError.ERR_NETWORK);
}

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  return createHash('sha256').update(bytes).digest('hex');
}

function createJsonReply(body: unknown): Reply {
  return { status: 200, data: JSON.stringify(body) };
}

function storeRecord(account: FakeAccount, record: SyncRecord) {
  const stored = account.records.get(getRecordKey(record));
  if (stored && stored.updatedAt >= record.updatedAt) {
    const isResend = stored.updatedAt === record.updatedAt && isEqual(stored.data, record.data);
    return { status: isResend ? 'applied' : 'superseded', record: stored, error: null };
  }
  const newRecord = { ...record, revision: ++account.lastRevision };
  account.records.set(getRecordKey(record), newRecord);
  return { status: 'applied', record: newRecord, error: null };
}

function readPage(account: FakeAccount, since: number, pageSize: number) {
  const changedRecords = [...account.records.values()].filter(({ revision }) => revision > since);
  const records = sortBy(changedRecords, ['revision']).slice(0, pageSize);
  const cursor = records.at(-1)?.revision ?? since;
  return { records, cursor, hasMore: changedRecords.length > pageSize };
}

async function storeImage(account: FakeAccount, form: FormData) {
  const bytes = new Uint8Array(await (form.get('file') as Blob).arrayBuffer());
  const key = await computeSha256(bytes);
  account.media.set(key, bytes);
  return { key };
}

/** The API in memory, behind an axios adapter. Every address signs in with `TEST_CODE`. */
export function createFakeApi() {
  const accounts = new Map<string, FakeAccount>();
  const accessTokens = new Map<string, FakeAccount>();
  const refreshTokens = new Map<string, FakeAccount>();
  const api = {
    publicClient: createPublicClient(FAKE_API_URL, sendRequest),
    accounts,
    accessTokens,
    refreshTokens,
    /** The path of every request so far. */
    requestedPaths: [] as string[],
    overrides: {} as Record<string, RouteOverride | undefined>,
    isOffline: false,
    pageSize: 1000,
    isValidRecord: (_record: SyncRecord) => true,
    getAccount,
    countRequests: (path: string): number =>
      api.requestedPaths.filter((requestedPath) => requestedPath === path).length,
  };

  /** Creates the account if `email` has none. */
  function getAccount(email: string): FakeAccount {
    const account = accounts.get(email) ?? {
      user: { id: randomUUID(), email },
      records: new Map(),
      lastRevision: 0,
      media: new Map(),
      entitlement: FREE_ENTITLEMENT,
    };
    accounts.set(email, account);
    return account;
  }

  function issueSession(account: FakeAccount): Reply {
    const session: Session = {
      accessToken: randomUUID(),
      refreshToken: randomUUID(),
      user: account.user,
    };
    accessTokens.set(session.accessToken, account);
    refreshTokens.set(session.refreshToken, account);
    return createJsonReply(session);
  }

  function deleteAccount(account: FakeAccount): Reply {
    for (const index of [accounts, accessTokens, refreshTokens]) {
      for (const [key, value] of index) if (value === account) index.delete(key);
    }
    return { status: 204 };
  }

  function pushRecords(account: FakeAccount, records: SyncRecord[]): Reply {
    const rejection = { status: 'rejected', record: null, error: { code: 'invalidData' } };
    const results = records.map((record) =>
      api.isValidRecord(record) ? storeRecord(account, record) : rejection,
    );
    return createJsonReply({ results });
  }

  function handleAuthRequest({ url, data }: Request): Reply {
    const { email, code, refreshToken } = JSON.parse(data);
    switch (url) {
      case '/auth/email/request':
        return { status: 204 };
      case '/auth/email/verify':
        if (code !== TEST_CODE) return { status: 400, data: { code: 'invalidCode' } };
        return issueSession(getAccount(email));
      case '/auth/refresh': {
        const account = refreshTokens.get(refreshToken);
        return account ? issueSession(account) : UNAUTHORISED;
      }
      case '/auth/sign-out':
        refreshTokens.delete(refreshToken);
        return { status: 204 };
      default:
        return NOT_FOUND;
    }
  }

  async function handleRequest(request: Request): Promise<Reply> {
    const { url = '', data, params, headers } = request;
    if (url.startsWith('/auth/')) return handleAuthRequest(request);
    const account = accessTokens.get(String(headers.getAuthorization()).replace('Bearer ', ''));
    if (!account) return UNAUTHORISED;
    switch (url) {
      case '/sync/push':
        return pushRecords(account, JSON.parse(data).records);
      case '/sync/pull':
        return createJsonReply(readPage(account, params.since, api.pageSize));
      case '/entitlement':
        return createJsonReply(account.entitlement);
      case '/account':
        return deleteAccount(account);
      case '/media':
        return createJsonReply(await storeImage(account, data));
      default: {
        const bytes = account.media.get(url.replace('/media/', ''));
        return bytes ? { status: 200, data: bytes.buffer } : NOT_FOUND;
      }
    }
  }

  async function sendRequest(request: Request): Promise<AxiosResponse> {
    const path = request.url ?? '';
    api.requestedPaths.push(path);
    if (api.isOffline) throwNetworkError();
    const runRoute = () => handleRequest(request);
    return createResponse(request, await (api.overrides[path]?.(runRoute, request) ?? runRoute()));
  }

  return api;
}

/** Resolves, once the API has handled a request to `path`, with a function that sends the reply. */
export function holdNextResponse(api: ReturnType<typeof createFakeApi>, path: string) {
  return new Promise<() => void>((resolve) => {
    api.overrides[path] = async (handleRequest) => {
      api.overrides[path] = undefined;
      const reply = await handleRequest();
      return new Promise((deliver) => resolve(() => deliver(reply)));
    };
  });
}
