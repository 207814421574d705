import { getLocales, useLocales, type Locale } from 'expo-localization';
import { useEffect } from 'react';
import { create } from 'zustand';

import { catalogs, type Language } from './catalogs';

/** Returns the first of the device's preferred `locales` that has a catalog, or English. */
function findLanguage(locales: Locale[]): Language {
  const languageCodes = locales.map(({ languageCode }) => languageCode ?? '');
  return languageCodes.find((code): code is Language => code in catalogs) ?? 'en';
}

// A store, because `useLocales` in every component would add a native call and a listener to each.
export const useDeviceLanguage = create<Language>(() => findLanguage(getLocales()));

/** Keeps `useDeviceLanguage` current: Android changes the language without restarting the app. */
export function useDeviceLanguageSync(): void {
  const language = findLanguage(useLocales());
  useEffect(() => useDeviceLanguage.setState(language), [language]);
}
