import { create, isAxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 10_000;

export interface TokenSource {
  getAccessToken(): string;
  /** Returns a token other than `rejectedToken`. Parallel calls share one refresh request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

export function createPublicClient(apiUrl: string, adapter?: AxiosAdapter): ApiClient {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
}

/** Returns a client that sends the bearer token and, on a 401, refreshes it and retries once. */
export function createAuthorisedClient(publicClient: ApiClient, tokens: TokenSource): ApiClient {
  const client = publicClient.create();
  client.interceptors.request.use((config) => {
    config.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    return config;
  });
  client.interceptors.response.use(undefined, async (error: unknown) => {
    if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
    const { config } = error;
    const rejectedToken = String(config.headers.getAuthorization()).replace('Bearer ', '');
    config.headers.setAuthorization(`Bearer ${await tokens.refreshAccessToken(rejectedToken)}`);
    return publicClient.request(config);
  });
  return client;
}
