import { SETTINGS_ID } from '@/core/recordIds';
import type { SettingsData } from '@/core/records';
import type { Database } from '@/db/database';
import { selectSettings } from '@/db/selectors/settings';

export function updateSettings(database: Database, values: Partial<SettingsData>): void {
  const data = { ...selectSettings(database.getTables()), ...values };
  database.write([{ type: 'settings', id: SETTINGS_ID, data }]);
}
