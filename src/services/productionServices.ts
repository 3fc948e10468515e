import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { createServerBilling } from './billing/serverBilling';
import { deviceFiles } from './device/files';
import { devicePermissions } from './device/permissions';
import { deviceSharing } from './device/sharing';
import type { AppServices } from './types';

export function createProductionServices(): AppServices {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config; build with API_URL set');
  }
  return {
    apiUrl,
    storage: AsyncStorage,
    files: deviceFiles,
    permissions: devicePermissions,
    sharing: deviceSharing,
    createBilling: createServerBilling,
  };
}
