import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Languages from 'lucide-react-native/icons/languages';
import Package from 'lucide-react-native/icons/package';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateSettings } from '@/actions/settings';
import { selectSettings } from '@/db/selectors/settings';
import { useDatabase, useTables } from '@/hooks/useDatabase';
import { useFormatters } from '@/hooks/useFormatters';
import { LANGUAGE_NAMES } from '@/i18n';

import { RowGroup } from '../components/Card';
import { Section } from '../components/Section';
import { formatBoardSize, PreferenceSheet, type SheetName } from './PreferenceSheet';
import { SettingsRow } from './SettingsRow';

export function PreferencesSection() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const database = useDatabase();
  const settings = useTables(selectSettings);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const { language, defaultBoardSize, defaultLowThreshold } = settings;
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <SettingsRow
          icon={Languages}
          title={t('settings.language')}
          trailing={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
          onPress={() => setSheetName('language')}
        />
        <SettingsRow
          icon={Grid3x3}
          title={t('settings.boardSize')}
          trailing={formatBoardSize(defaultBoardSize)}
          onPress={() => setSheetName('boardSize')}
        />
        <SettingsRow
          icon={TrendingDown}
          title={t('settings.lowThreshold')}
          trailing={formatNumber(defaultLowThreshold)}
          onPress={() => setSheetName('lowThreshold')}
        />
        <SettingsRow
          icon={Package}
          title={t('settings.bags')}
          onPress={() => router.push('/settings/bags')}
        />
      </RowGroup>
      {sheetName && (
        <PreferenceSheet
          name={sheetName}
          settings={settings}
          onChange={(values) => updateSettings(database, values)}
          onNavigate={setSheetName}
        />
      )}
    </Section>
  );
}
