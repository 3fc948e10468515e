import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponseHeaders,
} from 'axios';

export type ApiClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 10_000;

export interface TokenSource {
  getAccessToken(): string;
  /** Returns a token other than `rejectedToken`. Parallel calls share one refresh request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** A proxy's maintenance page must not be stored as a session or taken for a finished upload. */
function rejectHtmlPage(data: unknown, headers: AxiosResponseHeaders, status?: number): unknown {
  if (status === 200 && headers.has('content-type', /html/)) {
    throw new Error('the response has status 200 and an HTML body, expected an API response');
  }
  return data;
}

export function createPublicClient(apiUrl: string, adapter?: AxiosAdapter): ApiClient {
  const transformResponse = [rejectHtmlPage, axios.defaults.transformResponse ?? []].flat();
  return axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, adapter, transformResponse });
}

/**
 * Returns a client that sends the bearer token and, on a 401, refreshes it and retries once.
 * `signal` cancels all of its requests.
 */
export function createAuthorisedClient(
  publicClient: ApiClient,
  tokens: TokenSource,
  signal?: AbortSignal,
): ApiClient {
  const client = publicClient.create({ signal });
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
