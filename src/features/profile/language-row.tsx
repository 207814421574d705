import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { updatePreferences, usePreferences } from '@/lib/preferences';
import { LANGUAGE_NAMES } from '@/locales/catalogs';
import { useText } from '@/locales/use-text';

const LANGUAGES = ['system', 'en', 'hi'] as const;

export function LanguageRow(): ReactElement {
  const { profile } = useText();
  const language = usePreferences((preferences) => preferences.language);
  const [isOpen, setIsOpen] = useState(false);
  const labels = { system: profile.deviceLanguage, ...LANGUAGE_NAMES };
  return (
    <>
      <Row icon="translate" title={profile.language} subtitle={labels[language]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={profile.language}
          options={LANGUAGES.map((value) => ({ value, label: labels[value] }))}
          value={language}
          onSelect={(selectedLanguage) => updatePreferences({ language: selectedLanguage })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
