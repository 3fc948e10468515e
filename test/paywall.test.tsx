import { fireEvent, screen } from 'expo-router/testing-library';

import { paywall } from '@/i18n/locales/en';

import { createCachedAccount, renderApp } from './renderApp';

test('the production paywall sells nothing, and Restore needs the server', async () => {
  await createCachedAccount('free');
  await renderApp('/paywall');
  expect(await screen.findByText(paywall.notices.unavailable)).toBeOnTheScreen();
  expect(screen.queryByText(/^Get VIP/)).toBeNull();

  await fireEvent.press(screen.getByText(paywall.restore));

  expect(await screen.findByText(paywall.notices.offline)).toBeOnTheScreen();
});
