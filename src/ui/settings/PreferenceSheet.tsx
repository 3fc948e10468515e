import { union } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { MAX_BEAD_COUNT, MAX_PATTERN_SIZE } from '@/core/limits';
import type { SettingsData } from '@/core/records';
import { STANDARD_BOARD_SIZES, type Language } from '@/core/settings';
import { LANGUAGE_NAMES } from '@/i18n';

import { createIntegerSchema } from '../components/fieldSchemas';
import { InputSheet } from '../components/InputSheet';
import { OptionSheet } from '../components/OptionSheet';

export type SheetName = 'language' | 'boardSize' | 'customBoardSize' | 'lowThreshold';

interface PreferenceSheetProps {
  name: SheetName;
  settings: SettingsData;
  onChange: (values: Partial<SettingsData>) => void;
  /** Null closes the sheet. */
  onNavigate: (name: SheetName | null) => void;
}

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

export function formatBoardSize(size: number): string {
  return `${size} × ${size}`;
}

export function PreferenceSheet({ name, settings, onChange, onNavigate }: PreferenceSheetProps) {
  const { t } = useTranslation();
  const closeSheet = () => onNavigate(null);
  const boardSizeOptions = union(STANDARD_BOARD_SIZES, [settings.defaultBoardSize]).map((size) => ({
    value: size,
    label: formatBoardSize(size),
  }));

  switch (name) {
    case 'language':
      return (
        <OptionSheet
          title={t('settings.language')}
          options={[{ value: null, label: t('settings.deviceLanguage') }, ...LANGUAGE_OPTIONS]}
          value={settings.language}
          onChange={(language) => onChange({ language })}
          onClose={closeSheet}
        />
      );
    case 'boardSize':
      return (
        <OptionSheet
          title={t('settings.boardSize')}
          options={[...boardSizeOptions, { value: null, label: t('settings.otherBoardSize') }]}
          value={settings.defaultBoardSize}
          onChange={(size) =>
            size === null ? onNavigate('customBoardSize') : onChange({ defaultBoardSize: size })
          }
          onClose={closeSheet}
        />
      );
    case 'customBoardSize':
      return (
        <InputSheet
          title={t('settings.boardSize')}
          hint={t('settings.boardSizeHint')}
          inputMode="numeric"
          initialText={String(settings.defaultBoardSize)}
          schema={createIntegerSchema(t, 1, MAX_PATTERN_SIZE)}
          onSubmit={(defaultBoardSize) => onChange({ defaultBoardSize })}
          onClose={closeSheet}
        />
      );
    case 'lowThreshold':
      return (
        <InputSheet
          title={t('settings.lowThreshold')}
          hint={t('settings.lowThresholdHint')}
          inputMode="numeric"
          initialText={String(settings.defaultLowThreshold)}
          schema={createIntegerSchema(t, 0, MAX_BEAD_COUNT)}
          onSubmit={(defaultLowThreshold) => onChange({ defaultLowThreshold })}
          onClose={closeSheet}
        />
      );
  }
}
