import { useState, type ReactElement } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { Row } from '@/components/ui/row';
import { updatePreferences, usePreferences } from '@/lib/preferences';
import { useText } from '@/locales/use-text';

const THEMES = [
  { value: 'system', icon: 'brightness-auto' },
  { value: 'light', icon: 'light-mode' },
  { value: 'dark', icon: 'dark-mode' },
] as const;

export function ThemeRow(): ReactElement {
  const { profile } = useText();
  const theme = usePreferences((preferences) => preferences.theme);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row icon="contrast" title={profile.theme} subtitle={profile.themes[theme]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={profile.theme}
          options={THEMES.map((option) => ({ ...option, label: profile.themes[option.value] }))}
          value={theme}
          onSelect={(selectedTheme) => updatePreferences({ theme: selectedTheme })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
