import { useLocales, type Locale } from 'expo-localization';
import { useLayoutEffect } from 'react';

import type { Language } from '@/core/settings';
import { findSupportedLanguage, i18n } from '@/i18n';

export function findDeviceLanguage(locales: readonly Locale[]): Language {
  return findSupportedLanguage(locales.map((locale) => locale.languageCode));
}

/** Shows the app in `chosenLanguage`, or in the device's language when that is null. */
export function useAppLanguage(chosenLanguage: Language | null): void {
  const locales = useLocales();
  const language = chosenLanguage ?? findDeviceLanguage(locales);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
