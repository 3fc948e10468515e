import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { deviceFiles } from '@/services/device/files';
import { deviceSharing } from '@/services/device/sharing';

import { getApiUrl } from './apiUrl';

export function createExpoGoServices() {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing; start the app with npm run dev');
  return {
    apiUrl: getApiUrl(hostUri),
    storage: AsyncStorage,
    files: deviceFiles,
    sharing: deviceSharing,
  };
}
