import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/settings';

import * as en from './locales/en';
import * as ja from './locales/ja';
import * as ko from './locales/ko';
import * as zh from './locales/zh';
import type { Translation } from './translation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Language, { translation: Translation<typeof en> }> = {
  en: { translation: { ...en } },
  zh: { translation: { ...zh } },
  ja: { translation: { ...ja } },
  ko: { translation: { ...ko } },
};

/** Each in its own language, so that a user can find theirs from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  zh: '简体中文',
  en: 'English',
  ja: '日本語',
  ko: '한국어',
};

/** Returns the first of the device's preferred languages that the app has. */
export function findSupportedLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code): code is Language => code !== null && code in resources) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text; HTML output escapes for itself.
  interpolation: { escapeValue: false },
});
