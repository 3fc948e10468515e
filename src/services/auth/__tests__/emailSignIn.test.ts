import { account } from '@/i18n/locales/en';
import { createFakeApi, throwNetworkError, type Reply } from '@test/fakeApi';

import { extractCode, verifyEmailCode } from '../emailSignIn';
import { describeAccountError } from '../errorMessages';

function describeFailure(getReply: () => Reply) {
  const api = createFakeApi();
  api.overrides['/auth/email/verify'] = getReply;
  return verifyEmailCode(api.publicClient, 'test@example.com', '123456').catch(
    describeAccountError,
  );
}

test.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['１２３４５６', '123456'],
  ['1234567', '123456'],
  ['Within 10 minutes, enter 123456.', '123456'],
  ['no digits', ''],
])('extracts from %j the code %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test.each(['invalidCode', 'codeExpired', 'tooManyAttempts', 'mailUnavailable'] as const)(
  'describes %s with its own message',
  async (code) => {
    expect(await describeFailure(() => ({ status: 400, data: { code } }))).toBe(
      account.errors[code],
    );
  },
);

test('describes a rate limit with its delay rounded up to minutes', async () => {
  const message = await describeFailure(() => ({ status: 429, headers: { 'retry-after': '61' } }));

  expect(message).toBe('Too many requests. Try again in 2 min.');
});

test('describes a request without a response as offline', async () => {
  expect(await describeFailure(throwNetworkError)).toBe(account.errors.offline);
});

test("describes a proxy's error page with the general message", async () => {
  expect(await describeFailure(() => ({ status: 502, data: '<html>' }))).toBe(
    account.errors.unknown,
  );
});
