import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/ui/components/Header';
import { Screen } from '@/ui/components/Screen';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return <Screen isTab header={<TabHeader title={t('common.tabs.settings')} />} />;
}
