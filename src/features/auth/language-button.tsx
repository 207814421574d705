import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { updatePreferences } from '@/lib/preferences';
import { LANGUAGE_NAMES } from '@/locales/catalogs';
import { useLanguage } from '@/locales/use-text';

/** Switches to the other language in one tap. */
export function LanguageButton(): ReactElement {
  const otherLanguage = useLanguage() === 'en' ? 'hi' : 'en';
  return (
    <Button
      variant="link"
      icon="translate"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => updatePreferences({ language: otherLanguage })}
    />
  );
}
