import { API_PORT_OFFSET } from '../../dev/apiUrl';

/** `APP_PORT=8081` points the tests at a running `npm run dev` instead of servers of their own. */
const APP_PORT = Number(process.env.APP_PORT ?? 8181);
const API_PORT = APP_PORT - API_PORT_OFFSET;

export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const OWN_SERVERS = [
  {
    command: 'poetry -C server run python -m dev --temporary',
    env: { API_PORT: String(API_PORT) },
    url: `${API_URL}/health`,
    gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 10_000 },
  },
  {
    command: `npm run export --workspace dev && serve dev/dist --single --no-request-logging --listen tcp://127.0.0.1:${APP_PORT}`,
    env: { NO_UPDATE_CHECK: '1' } as Record<string, string>,
    url: APP_URL,
    timeout: 600_000,
  },
];

export const WEB_SERVERS = process.env.APP_PORT ? [] : OWN_SERVERS;
