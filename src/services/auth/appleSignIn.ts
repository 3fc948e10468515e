import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { ApiClient } from '../api/client';
import type { Session } from './sessionManager';

/** Apple posts only to an HTTPS address, so the server's callback route redirects here. */
export const APPLE_RETURN_URL = 'pegwise://auth/apple';
const AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize';
const CANCELLATION_ERROR = 'user_cancelled_authorize';

/** Returns null if the user cancels. */
export async function signInWithApple(
  client: ApiClient,
  clientId: string,
): Promise<Session | null> {
  // Apple gets only the nonce's hash, so an app that intercepts the token cannot redeem it.
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const request = new AuthRequest({
    clientId,
    redirectUri: client.getUri({ url: '/auth/apple/callback' }),
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  });
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
  // `promptAsync` would wait for `redirectUri`, which never reaches the app.
  const browserResult = await openAuthSessionAsync(url, APPLE_RETURN_URL);
  if (browserResult.type !== 'success') return null;

  const result = request.parseReturnUrl(browserResult.url);
  if (!('params' in result) || result.params.error === CANCELLATION_ERROR) return null;
  if (result.error) throw result.error;
  const body = { identityToken: result.params.id_token, nonce };
  return (await client.post<Session>('/auth/apple', body)).data;
}
