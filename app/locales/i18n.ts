import { LANGUAGES, type Language } from '@aydede/core/text';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const LANGUAGE_KEY = 'language';

export const LANGUAGE_OPTIONS = [
  { value: 'tr', label: 'Türkçe' },
  { value: 'en', label: 'English' },
] as const;

export const i18n = createInstance().use(initReactI18next);

export async function initializeI18n(): Promise<void> {
  const preferredCodes = [
    await AsyncStorage.getItem(LANGUAGE_KEY),
    ...getLocales().map((locale) => locale.languageCode),
  ];
  const [language = 'en'] = preferredCodes.flatMap((code) =>
    LANGUAGES.filter((supported) => supported === code),
  );
  await i18n.init({
    lng: language,
    resources: { en, tr },
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
}

export function getLanguage(): Language {
  return i18n.language as Language;
}

/** Returns the current language and re-renders the caller when it changes. */
export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export async function setLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
