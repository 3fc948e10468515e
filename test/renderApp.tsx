import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import Constants from 'expo-constants';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import type { Tier } from '@/core/entitlement';
import { ServicesProvider } from '@/providers/ServicesProvider';
import { createProductionServices } from '@/services/productionServices';

import { createTestDatabase, TEST_USER_ID } from './factories';

/** Leaves a session in AsyncStorage, and returns its database for the test to fill and flush. */
export async function createCachedAccount(tier: Tier = 'svip') {
  const user = { id: TEST_USER_ID, email: 'test@example.com' };
  await AsyncStorage.clear();
  await AsyncStorage.setItem(
    'session',
    JSON.stringify({ accessToken: 'access', refreshToken: 'refresh', user }),
  );
  const database = await createTestDatabase({ storage: AsyncStorage });
  await database.updateMetadata({
    lastSyncedAt: new Date().toISOString(),
    entitlement: { tier, period: 'lifetime', expiresAt: null },
  });
  return database;
}

/** Renders the real routes with the production services, on a device without a network. */
export function renderApp(initialUrl: string) {
  axios.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  Object.assign(Constants.expoConfig ?? {}, { extra: { apiUrl: 'https://api.invalid' } });
  const services = createProductionServices();
  const wrapper = ({ children }: PropsWithChildren) => (
    <ServicesProvider services={services}>{children}</ServicesProvider>
  );
  return renderRouter('./app', { initialUrl, wrapper });
}
