import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './browser/services';
import { createExpoGoServices } from './expoGoServices';
import { expoPermissions } from './expoPermissions';
import { createFakeBilling } from './fakeBilling';
import { TestLogins } from './TestLogins';

registerApp({
  ...(Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices()),
  permissions: expoPermissions,
  createBilling: createFakeBilling,
  SignInFooter: TestLogins,
});
