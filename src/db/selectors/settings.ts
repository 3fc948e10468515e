import { SETTINGS_ID } from '@/core/recordIds';
import type { SettingsData } from '@/core/records';
import { DEFAULT_SETTINGS } from '@/core/settings';

import type { Tables } from '../tables';

export function selectSettings(tables: Tables): SettingsData {
  return tables.settings.get(SETTINGS_ID) ?? DEFAULT_SETTINGS;
}
