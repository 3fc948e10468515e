import '@expo/metro-runtime';
import './browser/phoneStyles.css';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { readStoredSession } from '@/services/auth/sessionManager';

import { createBrowserServices } from './browser/services';
import { createExpoGoServices } from './expoGoServices';
import { expoPermissions } from './expoPermissions';
import { createFakeBilling } from './fakeBilling';
import { TestLogins } from './TestLogins';

const platformServices = Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices();
const readEmail = async () => (await readStoredSession(platformServices.storage))?.user.email ?? '';

registerApp({
  ...platformServices,
  permissions: expoPermissions,
  createBilling: (apiClient) => createFakeBilling(apiClient, readEmail),
  SignInFooter: TestLogins,
});
