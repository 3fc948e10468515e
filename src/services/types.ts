import type { ComponentType } from 'react';

import type { KeyValueStorage } from '@/db/storage';

import type { ApiClient } from './api/client';
import type { Billing } from './billing/billing';
import type { FileService, PermissionService, SharingService } from './device/types';

/** What an entry point hands to `registerApp`. */
export interface AppServices {
  apiUrl: string;
  storage: KeyValueStorage;
  files: FileService;
  permissions: PermissionService;
  sharing: SharingService;
  createBilling(apiClient: ApiClient): Billing;
  /** Shown below the sign-in form. */
  SignInFooter?: ComponentType;
}
