import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, fireEvent, screen } from 'expo-router/testing-library';

import { account, sharing } from '@/i18n/locales/en';
import { requestEmailCode, verifyEmailCode } from '@/services/auth/emailSignIn';
import { deviceFiles } from '@/services/device/files';

import { redirectSystemPath } from '../app/+native-intent';
import { createCachedAccount, renderApp } from './renderApp';

jest.mock('@/services/auth/emailSignIn', () => ({
  ...jest.requireActual('@/services/auth/emailSignIn'),
  requestEmailCode: jest.fn(),
  verifyEmailCode: jest.fn(),
}));

const ANDROID_URI = 'content://downloads/document/primary%3ADownload%2FFox+1.pegwise.zip?a=1&b=2';
const IOS_URI = 'file:///private/var/Inbox/Autumn%20fox%20%E7%8B%90.pegwise.zip';

const getSize = jest.spyOn(deviceFiles, 'getSize').mockResolvedValue(0);

configure({ asyncUtilTimeout: 30_000 });
beforeEach(() => getSize.mockClear());

test.each([ANDROID_URI, IOS_URI])('opens the import screen with exactly %s', async (uri) => {
  await createCachedAccount();

  await renderApp(redirectSystemPath({ path: uri, initial: true }) ?? '');

  await screen.findByText(sharing.problems.unreadable);
  expect(getSize).toHaveBeenCalledWith(uri);
});

test('keeps the file through sign-in', async () => {
  await createCachedAccount();
  const session = JSON.parse((await AsyncStorage.getItem('session')) ?? '');
  await AsyncStorage.removeItem('session');
  jest.mocked(requestEmailCode).mockResolvedValue(undefined);
  jest.mocked(verifyEmailCode).mockResolvedValue(session);
  await renderApp(redirectSystemPath({ path: IOS_URI, initial: true }) ?? '');

  await fireEvent.changeText(await screen.findByLabelText(account.emailLabel), 'test@example.com');
  await fireEvent.press(screen.getByText(account.sendCode));
  await fireEvent.changeText(await screen.findByLabelText(account.code.label), '123456');

  await screen.findByText(sharing.problems.unreadable);
  expect(getSize).toHaveBeenCalledWith(IOS_URI);
});

test('returns a link to one of the app’s screens unchanged', () => {
  expect(redirectSystemPath({ path: 'pegwise://projects', initial: false })).toBe(
    'pegwise://projects',
  );
});

test('the link that ends Apple sign-in causes no navigation', () => {
  expect(
    redirectSystemPath({ path: 'pegwise://auth/apple?state=1&id_token=2', initial: false }),
  ).toBeNull();
});
