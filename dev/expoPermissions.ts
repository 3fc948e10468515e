import { Camera } from 'expo-camera';
import {
  getMediaLibraryPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import type { PermissionService } from '@/services/device/types';

const PERMISSION_CALLS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  photos: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
};

/** Stands in for react-native-permissions, which Expo Go and browsers do not have. */
export const expoPermissions: PermissionService = {
  isGranted: async (name) => (await PERMISSION_CALLS[name].get()).granted,
  request: async (name) => (await PERMISSION_CALLS[name].request()).granted,
  openSettings,
};
