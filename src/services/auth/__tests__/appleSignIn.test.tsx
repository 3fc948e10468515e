import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createFakeApi, FAKE_API_URL } from '@test/fakeApi';

import { signInWithApple } from '../appleSignIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) => crypto.hash(algorithm, text),
  };
});

/** `getReturnQuery` receives the request's state and plays the part of Apple and the callback. */
async function runAppleSignIn(getReturnQuery: (state: string) => string) {
  const api = createFakeApi();
  let appleParameters: Record<string, string> = {};
  let requestBody: Record<string, string> = {};
  api.overrides['/auth/apple'] = (_handleRequest, { data }) => {
    requestBody = JSON.parse(data);
    return { status: 200, data: { accessToken: 'access' } };
  };
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    appleParameters = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${returnUrl}?${getReturnQuery(appleParameters.state)}` };
  });
  const session = await signInWithApple(api.publicClient, 'app.pegwise.web');
  return { session, appleParameters, requestBody };
}

test("asks Apple to post its token to the server's callback", async () => {
  const { appleParameters } = await runAppleSignIn((state) => `state=${state}&id_token=token`);

  expect(appleParameters).toMatchObject({
    client_id: 'app.pegwise.web',
    redirect_uri: `${FAKE_API_URL}/auth/apple/callback`,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
  });
});

test('sends the nonce to the server and only its hash to Apple', async () => {
  const result = await runAppleSignIn((state) => `state=${state}&id_token=token`);
  const { identityToken, nonce } = result.requestBody;

  expect(identityToken).toBe('token');
  expect(result.appleParameters.nonce).toBe(createHash('sha256').update(nonce).digest('hex'));
  expect(result.session).toEqual({ accessToken: 'access' });
});

test('refuses a response with another state', async () => {
  await expect(runAppleSignIn(() => 'state=other&id_token=token')).rejects.toThrow('state');
});

test("returns null when the user cancels on Apple's page", async () => {
  const result = await runAppleSignIn((state) => `state=${state}&error=user_cancelled_authorize`);

  expect(result.session).toBeNull();
});

test('returns null when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await signInWithApple(createFakeApi().publicClient, 'app.pegwise.web')).toBeNull();
});
