import { usePreferences, type Preferences } from '@/lib/preferences';

import { catalogs, type Catalog, type Language } from './catalogs';
import { useDeviceLanguage } from './device-language';

function resolveLanguage(preference: Preferences['language'], deviceLanguage: Language): Language {
  return preference === 'system' ? deviceLanguage : preference;
}

/** Returns the language that the user chose, or else the device's. */
export function useLanguage(): Language {
  const preference = usePreferences((preferences) => preferences.language);
  return resolveLanguage(preference, useDeviceLanguage());
}

/** Returns the catalog of the user's language, and renders again when the language changes. */
export function useText(): Catalog {
  return catalogs[useLanguage()];
}

/** Returns the catalog of the user's language to code that runs outside React. */
export function getText(): Catalog {
  return catalogs[resolveLanguage(usePreferences.getState().language, useDeviceLanguage.getState())];
}
