import { usePreferences, type Preferences } from '@/lib/preferences';

import { catalogs, type Catalog } from './catalogs';

function selectCatalog({ language }: Preferences): Catalog {
  return catalogs[language === 'system' ? 'en' : language];
}

/** Returns the catalog of the user's language, and renders again when the language changes. */
export function useText(): Catalog {
  return usePreferences(selectCatalog);
}

/** Returns the catalog of the user's language to code that runs outside React. */
export function getText(): Catalog {
  return selectCatalog(usePreferences.getState());
}
