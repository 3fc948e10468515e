import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';

import type { PermissionName, PermissionService } from './types';

/** Null where none is needed: Android's photo picker gives access to the chosen photo by itself. */
function getSystemPermission(name: PermissionName): Permission | null {
  if (Platform.OS === 'ios') {
    return name === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
  }
  return name === 'camera' ? PERMISSIONS.ANDROID.CAMERA : null;
}

async function hasAccess(
  name: PermissionName,
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
): Promise<boolean> {
  const permission = getSystemPermission(name);
  if (!permission) return true;
  const status = await getStatus(permission);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const devicePermissions: PermissionService = {
  isGranted: (name) => hasAccess(name, check),
  request: (name) => hasAccess(name, request),
  openSettings,
};
